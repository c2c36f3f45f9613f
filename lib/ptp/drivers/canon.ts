import { ByteReader, decodeTerminatedText } from '../bytes';
import { OPERATIONS } from '../codes';
import type { DeviceInfo } from '../datasets';
import type { PtpClient } from '../ptp-client';
import type { CameraDriver, CameraObject } from './driver';
import { createStandardDriver, readObjectRanges } from './standard';

export const CANON_OPERATIONS = {
  getPartialObject: 0x9107,
  setRemoteMode: 0x9114,
  setEventMode: 0x9115,
  getEvent: 0x9116,
  transferComplete: 0x9117,
  keepDeviceOn: 0x911d,
};

/** ObjectAddedEx, and its successors with 64-bit sizes and long filenames. */
const OBJECT_ADDED_EVENTS = [0xc181, 0xc1a7, 0xc1b6];
const NAMED_TRANSFER_EVENTS = [0xc186, 0xc1a9];
const TRANSFER_EVENTS = [...NAMED_TRANSFER_EVENTS, 0xc1b8];
/** Counted from the event code, which follows the record's size. */
const TRANSFER_OFFSETS = { format: 0x08, size: 0x10, filename: 0x18 };
const RECORD_SIZE_BYTE_COUNT = 4;
const JPEG_FORMAT = 0x3801;
const KEEP_ALIVE_INTERVAL_MS = 10_000;

/** Other software can leave a camera set to send frames to the host instead of its card. */
function readTransferRequest(eventCode: number, record: ByteReader): CameraObject {
  const handle = record.readUint32();
  const isJpeg = record.skipToOffset(TRANSFER_OFFSETS.format).readUint16() === JPEG_FORMAT;
  const sizeBytes = record.skipToOffset(TRANSFER_OFFSETS.size).readUint32();
  const eventFilename = NAMED_TRANSFER_EVENTS.includes(eventCode)
    ? decodeTerminatedText(record.skipToOffset(TRANSFER_OFFSETS.filename).readBytes())
    : '';
  const filename = eventFilename || `IMG_${handle}.${isJpeg ? 'JPG' : 'CR3'}`;
  return {
    handle,
    info: { filename, sizeBytes, captureTime: '' },
    isBuffered: true,
    isOnlyCopy: true,
  };
}

function parseEventRecords(bytes: Uint8Array): CameraObject[] {
  const reader = new ByteReader(bytes);
  const objects: CameraObject[] = [];
  while (reader.remainingByteCount > 0) {
    const record = new ByteReader(reader.readBytes(reader.readUint32() - RECORD_SIZE_BYTE_COUNT));
    const eventCode = record.readUint32();
    if (eventCode === 0) break;
    if (OBJECT_ADDED_EVENTS.includes(eventCode)) objects.push({ handle: record.readUint32() });
    if (TRANSFER_EVENTS.includes(eventCode)) objects.push(readTransferRequest(eventCode, record));
  }
  return objects;
}

export async function openCanonDriver(
  client: PtpClient,
  device: DeviceInfo,
): Promise<CameraDriver> {
  await client.runOperation(CANON_OPERATIONS.setRemoteMode, 1);
  await client.runOperation(CANON_OPERATIONS.setEventMode, 1);
  const operationCode = device.operationCodes.includes(CANON_OPERATIONS.getPartialObject)
    ? CANON_OPERATIONS.getPartialObject
    : OPERATIONS.getPartialObject;
  const needsKeepAlive = device.operationCodes.includes(CANON_OPERATIONS.keepDeviceOn);
  let keepAliveAtMs = Date.now() + KEEP_ALIVE_INTERVAL_MS;

  return {
    ...createStandardDriver(client, device),
    listingIntervalMs: 15_000,

    async pollObjects() {
      if (needsKeepAlive && Date.now() >= keepAliveAtMs) {
        await client.runOperation(CANON_OPERATIONS.keepDeviceOn);
        keepAliveAtMs = Date.now() + KEEP_ALIVE_INTERVAL_MS;
      }
      return parseEventRecords(await client.runOperation(CANON_OPERATIONS.getEvent));
    },

    async readObject({ handle, isBuffered }, sizeBytes, handleChunk) {
      await readObjectRanges(client, { operationCode, handle, sizeBytes }, handleChunk);
      if (isBuffered) await client.runOperation(CANON_OPERATIONS.transferComplete, handle);
    },
  };
}
