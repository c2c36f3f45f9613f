import type { TetherSetup } from '@/lib/database/schema/tether';
import { encodeUint16, encodeUint32 } from '@/lib/ptp/bytes';
import { encodeArray, encodeObjectInfo, STORAGE_ID, type CameraFile } from './encoding';

/** The data phase, a refusal's response code, or nothing for a plain OK. */
export type OperationResult = ArrayLike<number> | number | void;
export type Operations = Record<number, (parameters: number[]) => OperationResult>;
export type CameraBrand = TetherSetup['brand'];

/** What one brand adds to standard PTP, with the state of one session. */
export interface VendorSession {
  operations: Operations;
  announceFile(file: CameraFile): void;
}

interface StandardSession {
  operations: Operations;
  readRange(parameters: number[]): OperationResult;
  sendEvent(eventCode: number, parameter: number): void;
}

interface Vendor {
  manufacturer: string;
  model: string;
  extensionId: number;
  filenamePrefix: string;
  rawExtension: string;
  propertyCodes: number[];
  openSession(standard: StandardSession): VendorSession;
}

export const BATTERY_PERCENT = 82;
export const INVALID_OBJECT_HANDLE = 0x2009;
export const STORE_NOT_AVAILABLE = 0x2013;

function encodeCanonRecord(eventCode: number, body: number[]): number[] {
  return [...[8 + body.length, eventCode].flatMap(encodeUint32), ...body];
}

function openCanonSession(standard: StandardSession): VendorSession {
  const records: number[][] = [];
  let isEventModeOn = false;
  return {
    operations: {
      ...standard.operations,
      0x9107: standard.readRange,
      // RemoteRelease, by which other clients recognise an EOS body.
      0x910f: () => {},
      0x9114: () => {},
      0x9115([mode]) {
        isEventModeOn = mode === 1;
        // The first poll reports properties, such as this aperture.
        records.push(encodeCanonRecord(0xc189, [0xd101, 0x20].flatMap(encodeUint32)));
      },
      0x9116: () => [...records.splice(0).flat(), ...encodeCanonRecord(0, [])],
      0x911d: () => {},
    },
    announceFile({ handle, formatCode, bytes, parentHandle, filename }) {
      if (!isEventModeOn) return;
      const fields = [handle, STORAGE_ID, formatCode, 0, 0, bytes.length, parentHandle, 0];
      const name = [...filename.padEnd(16, '\0')].map((character) => character.charCodeAt(0));
      records.push(encodeCanonRecord(0xc181, [...fields.flatMap(encodeUint32), ...name]));
    },
  };
}

function openNikonSession(standard: StandardSession): VendorSession {
  const entries: number[][] = [];
  return {
    operations: {
      ...standard.operations,
      0x90c7: () => [...encodeUint16(entries.length), ...entries.splice(0).flat()],
    },
    announceFile: ({ handle }) => entries.push([...encodeUint16(0x4002), ...encodeUint32(handle)]),
  };
}

/** A read-only, unsigned 16-bit property without a form. */
function encodeSonyProperty(propertyCode: number, value: number): number[] {
  return [...[propertyCode, 4].flatMap(encodeUint16), 0, 1, ...[0, value].flatMap(encodeUint16), 0];
}

function openSonySession(standard: StandardSession): VendorSession {
  const filesInMemory: CameraFile[] = [];
  let handshakePhase = 0;
  return {
    operations: {
      ...standard.operations,
      0x1007: () => STORE_NOT_AVAILABLE,
      0x1008: () => (filesInMemory[0] ? encodeObjectInfo(filesInMemory[0]) : INVALID_OBJECT_HANDLE),
      0x1009: () => filesInMemory.shift()?.bytes ?? INVALID_OBJECT_HANDLE,
      0x9201([phase = 0]) {
        handshakePhase = phase;
        return new Uint8Array(8);
      },
      0x9202: () => [
        ...encodeUint16(0x12c),
        ...encodeArray([0xd215, 0xd218, 0xd222], encodeUint16),
        ...encodeArray([], encodeUint16), // Controls
      ],
      // SetControlDeviceB, by which other clients recognise PC Remote mode.
      0x9207: () => {},
      0x9209: () => [
        ...[3, 0].flatMap(encodeUint32),
        ...encodeSonyProperty(0xd215, filesInMemory.length && 0x8000 + filesInMemory.length),
        ...encodeSonyProperty(0xd218, BATTERY_PERCENT),
        ...encodeSonyProperty(0xd222, 0x11),
      ],
    },
    announceFile(file) {
      if (handshakePhase !== 3) return;
      filesInMemory.push(file);
      standard.sendEvent(0xc201, 0xffff_c001);
    },
  };
}

export const VENDORS: Record<CameraBrand, Vendor> = {
  canon: {
    manufacturer: 'Canon Inc.',
    model: 'Canon EOS R6',
    extensionId: 0x0b,
    filenamePrefix: 'IMG_',
    rawExtension: 'CR3',
    propertyCodes: [0x5001],
    openSession: openCanonSession,
  },
  nikon: {
    manufacturer: 'Nikon Corporation',
    model: 'Nikon Z 8',
    extensionId: 0x0a,
    filenamePrefix: 'DSC_',
    rawExtension: 'NEF',
    propertyCodes: [0x5001, 0x5011],
    openSession: openNikonSession,
  },
  sony: {
    manufacturer: 'Sony Corporation',
    model: 'Sony ILCE-7M4',
    extensionId: 0x11,
    filenamePrefix: 'DSC0',
    rawExtension: 'ARW',
    propertyCodes: [],
    openSession: openSonySession,
  },
  other: {
    manufacturer: 'Splitframe',
    model: 'Simulated camera',
    extensionId: 0,
    filenamePrefix: 'PICT',
    rawExtension: 'DNG',
    propertyCodes: [0x5001, 0x5011],
    openSession: ({ operations, sendEvent }) => ({
      operations,
      announceFile: ({ handle }) => sendEvent(0x4002, handle),
    }),
  },
};
