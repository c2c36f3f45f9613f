import type { ByteReader } from '../bytes';
import { OPERATIONS, PROPERTIES, RESPONSES } from '../codes';
import { readDateTime, type DeviceInfo } from '../datasets';
import { PtpResponseError } from '../errors';
import type { PtpClient } from '../ptp-client';
import type { CameraDriver, ChunkHandler } from './driver';

const RANGE_SIZE_BYTES = 1024 * 1024;

/** Reads an object with `operationCode`, whose parameters are a handle, an offset and a length. */
export async function readObjectRanges(
  client: PtpClient,
  {
    operationCode,
    handle,
    sizeBytes,
  }: { operationCode: number; handle: number; sizeBytes: number },
  handleChunk: ChunkHandler,
): Promise<void> {
  let offset = 0;
  while (offset < sizeBytes) {
    const length = Math.min(RANGE_SIZE_BYTES, sizeBytes - offset);
    const bytes = await client.runOperation(operationCode, handle, offset, length);
    if (bytes.length === 0) throw new PtpResponseError(operationCode, RESPONSES.incompleteTransfer);
    await handleChunk(bytes);
    // A camera may return fewer bytes than requested.
    offset += bytes.length;
  }
}

/** PTP without vendor operations. The other drivers extend it. */
export function createStandardDriver(client: PtpClient, device: DeviceInfo): CameraDriver {
  async function readProperty(propertyCode: number): Promise<ByteReader | null> {
    return device.propertyCodes.includes(propertyCode) ? client.readProperty(propertyCode) : null;
  }

  return {
    // Some cameras, such as Fujifilm's, do not send ObjectAdded for every frame.
    listingIntervalMs: 1000,

    pollObjects: async () => client.takeAddedHandles().map((handle) => ({ handle })),

    async readObject({ handle, isBuffered }, sizeBytes, handleChunk) {
      const operationCode = OPERATIONS.getPartialObject;
      // Only a whole read frees a buffered object.
      if (isBuffered || !device.operationCodes.includes(operationCode)) {
        return handleChunk(await client.runOperation(OPERATIONS.getObject, handle));
      }
      return readObjectRanges(client, { operationCode, handle, sizeBytes }, handleChunk);
    },

    getBatteryPercent: async () =>
      (await readProperty(PROPERTIES.batteryLevel))?.readUint8() ?? null,

    async getClockTime() {
      const reader = await readProperty(PROPERTIES.dateTime);
      return (reader && readDateTime(reader)) || null;
    },
  };
}
