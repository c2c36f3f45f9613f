import { waitForDelay } from '@/lib/background/timers';
import { ByteReader } from '../bytes';
import type { DeviceInfo } from '../datasets';
import { CameraConnectionError } from '../errors';
import type { PtpClient } from '../ptp-client';
import type { CameraDriver } from './driver';
import { createStandardDriver } from './standard';

export const SONY_OPERATIONS = {
  connect: 0x9201,
  getExtendedDeviceInfo: 0x9202,
  getAllProperties: 0x9209,
};

const SONY_PROPERTIES = { objectsInMemory: 0xd215, batteryLevel: 0xd218, destination: 0xd222 };
/** `objectsInMemory` is this flag plus a count once a frame can be read. */
const OBJECT_READY_FLAG = 0x8000;
const HOST_AND_CARD_DESTINATION = 0x11;
const MEMORY_HANDLE = 0xffff_c001;
const PROTOCOL_VERSION = 0x12c;
/** A version and an array count. */
const EMPTY_DEVICE_INFO_BYTE_COUNT = 6;
const MAX_HANDSHAKE_ATTEMPT_COUNT = 20;
const HANDSHAKE_RETRY_DELAY_MS = 100;

const STRING_TYPE = 0xffff;
const ARRAY_TYPE_FLAG = 0x4000;
const FORMS = { range: 1, enumeration: 2 };
/** Property codes start above this value, so a smaller one is the count of a second enumeration. */
const MAX_ENUMERATION_COUNT = 0x200;

/** Reads one value of `dataType`, and returns it if it is an integer. */
function readValue(reader: ByteReader, dataType: number): number | null {
  // Types 1 to 10 are signed and unsigned pairs of 1, 2, 4, 8 and 16 bytes.
  const byteCount = 2 ** Math.floor(((dataType & 0xff) - 1) / 2);
  if (dataType === STRING_TYPE) reader.readString();
  else if (dataType & ARRAY_TYPE_FLAG) reader.readArray(byteCount);
  else if (dataType > 0) return reader.readUint(byteCount);
  return null;
}

function skipForm(reader: ByteReader, dataType: number): void {
  function skipValues(valueCount: number): void {
    for (let index = 0; index < valueCount; index++) readValue(reader, dataType);
  }

  const form = reader.readUint8();
  if (form === FORMS.range) skipValues(3);
  if (form !== FORMS.enumeration) return;
  skipValues(reader.readUint16());
  if (reader.remainingByteCount >= 2 && reader.peekUint16() < MAX_ENUMERATION_COUNT) {
    skipValues(reader.readUint16());
  }
}

/** Returns the current value of each property, by its code. */
function parseProperties(bytes: Uint8Array): Map<number, number | null> {
  const reader = new ByteReader(bytes);
  const propertyCount = reader.readUint(8);
  const values = new Map<number, number | null>();
  for (let index = 0; index < propertyCount && reader.remainingByteCount > 0; index++) {
    const propertyCode = reader.readUint16();
    const dataType = reader.readUint16();
    reader.readBytes(2); // Writable and enabled flags
    readValue(reader, dataType); // Default value
    values.set(propertyCode, readValue(reader, dataType));
    skipForm(reader, dataType);
  }
  return values;
}

async function waitForExtendedDeviceInfo(client: PtpClient): Promise<void> {
  for (let attemptCount = 0; attemptCount < MAX_HANDSHAKE_ATTEMPT_COUNT; attemptCount++) {
    const data = await client.runOperation(
      SONY_OPERATIONS.getExtendedDeviceInfo,
      PROTOCOL_VERSION,
      1,
    );
    if (data.length > EMPTY_DEVICE_INFO_BYTE_COUNT) return;
    await waitForDelay(client.timers, HANDSHAKE_RETRY_DELAY_MS);
  }
  throw new CameraConnectionError('cameraBusy');
}

/** "PC Remote" mode: every frame passes through the camera's memory under one fixed handle. */
export async function openSonyDriver(client: PtpClient, device: DeviceInfo): Promise<CameraDriver> {
  await client.runOperation(SONY_OPERATIONS.connect, 1, 0, 0);
  await client.runOperation(SONY_OPERATIONS.connect, 2, 0, 0);
  await waitForExtendedDeviceInfo(client);
  await client.runOperation(SONY_OPERATIONS.connect, 3, 0, 0);

  const standardDriver = createStandardDriver(client, device);
  let isObjectAnnounced = false;

  async function fetchProperties(): Promise<Map<number, number | null>> {
    return parseProperties(await client.runOperation(SONY_OPERATIONS.getAllProperties));
  }

  return {
    ...standardDriver,
    listingIntervalMs: null,

    async pollObjects() {
      const properties = await fetchProperties();
      const isObjectReady =
        (properties.get(SONY_PROPERTIES.objectsInMemory) ?? 0) > OBJECT_READY_FLAG;
      const isNewObject = isObjectReady && !isObjectAnnounced;
      isObjectAnnounced = isObjectReady;
      const isOnlyCopy = properties.get(SONY_PROPERTIES.destination) !== HOST_AND_CARD_DESTINATION;
      return isNewObject ? [{ handle: MEMORY_HANDLE, isBuffered: true, isOnlyCopy }] : [];
    },

    async readObject(object, sizeBytes, handleChunk) {
      await standardDriver.readObject(object, sizeBytes, handleChunk);
      isObjectAnnounced = false;
    },

    async getBatteryPercent() {
      const percent = (await fetchProperties()).get(SONY_PROPERTIES.batteryLevel) ?? null;
      // An unknown level is -1, which reads as 255.
      return percent !== null && percent <= 100 ? percent : null;
    },
  };
}
