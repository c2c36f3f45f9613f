import { ByteReader } from '../bytes';
import { OBJECT_ADDED_EVENT } from '../codes';
import type { DeviceInfo } from '../datasets';
import type { PtpClient } from '../ptp-client';
import type { CameraDriver, CameraObject } from './driver';
import { createStandardDriver } from './standard';

export const NIKON_OPERATIONS = { getEvent: 0x90c7, getEventEx: 0x941c };

const OBJECT_ADDED_IN_MEMORY_EVENT = 0xc101;
const DEFAULT_MEMORY_HANDLE = 0xffff_0001;
const EXTENDED_ENTRIES_OFFSET = 4;

/** An entry of GetEvent has one parameter. An entry of GetEventEx counts its parameters. */
function parseEvents(bytes: Uint8Array, isExtended: boolean): CameraObject[] {
  if (bytes.length === 0) return [];
  const reader = new ByteReader(bytes);
  const eventCount = reader.readUint16();
  if (isExtended && eventCount > 0) reader.skipToOffset(EXTENDED_ENTRIES_OFFSET);

  const objects: CameraObject[] = [];
  for (let index = 0; index < eventCount; index++) {
    const eventCode = reader.readUint16();
    const parameterCount = isExtended ? reader.readUint16() : 1;
    const [handle = 0] = Array.from({ length: parameterCount }, () => reader.readUint32());
    if (eventCode === OBJECT_ADDED_EVENT) objects.push({ handle });
    if (eventCode === OBJECT_ADDED_IN_MEMORY_EVENT) {
      objects.push({ handle: handle || DEFAULT_MEMORY_HANDLE, isBuffered: true, isOnlyCopy: true });
    }
  }
  return objects;
}

export function createNikonDriver(client: PtpClient, device: DeviceInfo): CameraDriver {
  const standardDriver = createStandardDriver(client, device);
  const isExtended = device.operationCodes.includes(NIKON_OPERATIONS.getEventEx);
  const operationCode = isExtended ? NIKON_OPERATIONS.getEventEx : NIKON_OPERATIONS.getEvent;
  return {
    ...standardDriver,
    listingIntervalMs: 15_000,
    pollObjects: async () => [
      ...parseEvents(await client.runOperation(operationCode), isExtended),
      ...(await standardDriver.pollObjects()),
    ],
  };
}
