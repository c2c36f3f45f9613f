import { encodeUint32 } from '@/lib/ptp/bytes';
import {
  encodeArray,
  encodeDeviceInfo,
  encodeObjectInfo,
  encodeStorageInfo,
  encodeString,
  FORMAT_CODES,
  formatCameraTime,
  STORAGE_ID,
  type CameraFile,
} from './encoding';
import {
  BATTERY_PERCENT,
  INVALID_OBJECT_HANDLE,
  STORE_NOT_AVAILABLE,
  VENDORS,
  type CameraBrand,
  type OperationResult,
  type Operations,
  type VendorSession,
} from './vendors';

export type ImageQuality = 'JPEG' | 'RAW+JPEG' | 'RAW' | 'HEIF';
export type CameraFault =
  'none' | 'permissionDenied' | 'pairingPending' | 'pairingRejected' | 'transferRefused' | 'noCard';

/** The camera's end of one connection. */
export interface Responder {
  handleOperation(
    operationCode: number,
    parameters: number[],
  ): { responseCode: number; data?: ArrayLike<number> };
  close(): void;
}

const OK = 0x2001;
const SESSION_NOT_OPEN = 0x2003;
const OPERATION_NOT_SUPPORTED = 0x2005;
const ACCESS_DENIED = 0x200f;
const SESSIONLESS_OPERATIONS = [0x1001, 0x1002];
const ROOT_PARENT = 0xffff_ffff;
const UNDECODABLE_BYTES = new Uint8Array(2048);

/** A PTP camera with one card. It has no operation that deletes a file or changes a setting. */
export class SimulatedCamera {
  imageQuality: ImageQuality = 'JPEG';
  fault: CameraFault = 'none';
  clockOffsetMs = 0;

  private readonly files = new Map<number, CameraFile>();
  private readonly sessions = new Set<VendorSession>();
  private readonly directoryHandle: number;
  private shotCount = 0;

  constructor(public brand: CameraBrand) {
    const rootDirectory = this.writeFile('DCIM', FORMAT_CODES.directory, new Uint8Array(), 0);
    this.directoryHandle = this.writeFile(
      '100SPLIT',
      FORMAT_CODES.directory,
      new Uint8Array(),
      rootDirectory.handle,
    ).handle;
  }

  /** Writes one shot to the card in the selected quality, and tells every connection. */
  shootFrame(jpeg: Uint8Array): void {
    const { filenamePrefix, rawExtension } = VENDORS[this.brand];
    const stem = `${filenamePrefix}${String(++this.shotCount % 10_000).padStart(4, '0')}`;
    const extensions = {
      JPEG: ['JPG'],
      'RAW+JPEG': [rawExtension, 'JPG'],
      RAW: [rawExtension],
      HEIF: ['HIF'],
    };
    for (const extension of extensions[this.imageQuality]) {
      const file =
        extension === 'JPG'
          ? this.writeFile(`${stem}.JPG`, FORMAT_CODES.jpeg, jpeg)
          : this.writeFile(`${stem}.${extension}`, FORMAT_CODES.undefined, UNDECODABLE_BYTES);
      this.sessions.forEach((session) => session.announceFile(file));
    }
  }

  openResponder(sendEvent: (eventCode: number, parameter: number) => void): Responder {
    const vendor = VENDORS[this.brand];
    const session: VendorSession = vendor.openSession({
      operations: {
        0x1001: () =>
          encodeDeviceInfo({
            ...vendor,
            operationCodes: Object.keys(session.operations).map(Number),
          }),
        0x1002: () => void this.sessions.add(session),
        0x1003: () => void this.sessions.delete(session),
        ...this.createCardOperations(),
      },
      readRange: (parameters) => this.readRange(parameters),
      sendEvent,
    });

    return {
      handleOperation: (operationCode, parameters) => {
        const runOperation = session.operations[operationCode];
        if (!runOperation) return { responseCode: OPERATION_NOT_SUPPORTED };
        if (!this.sessions.has(session) && !SESSIONLESS_OPERATIONS.includes(operationCode)) {
          return { responseCode: SESSION_NOT_OPEN };
        }
        const result = runOperation(parameters) ?? OK;
        return typeof result === 'number'
          ? { responseCode: result }
          : { responseCode: OK, data: result };
      },
      close: () => this.sessions.delete(session),
    };
  }

  private createCardOperations(): Operations {
    return {
      0x1004: () => encodeArray([STORAGE_ID], encodeUint32),
      0x1005: encodeStorageInfo,
      0x1007: ([, , parentHandle = 0]) => this.listHandles(parentHandle),
      0x1008: ([handle = 0]) => this.readFile(handle, encodeObjectInfo),
      0x1009: ([handle = 0]) => this.readFile(handle, (file) => file.bytes),
      0x1015: ([propertyCode]) =>
        propertyCode === 0x5001 ? [BATTERY_PERCENT] : encodeString(this.getClockTime()),
      0x101b: (parameters) => this.readRange(parameters),
    };
  }

  private listHandles(parentHandle: number): OperationResult {
    if (this.fault === 'noCard') return STORE_NOT_AVAILABLE;
    const handles = [...this.files.values()]
      .filter((file) => parentHandle === 0 || (file.parentHandle || ROOT_PARENT) === parentHandle)
      .map((file) => file.handle);
    return encodeArray(handles, encodeUint32);
  }

  private readRange([handle = 0, offset = 0, length = 0]: number[]): OperationResult {
    return this.readFile(handle, (file) => file.bytes.subarray(offset, offset + length));
  }

  private readFile(
    handle: number,
    encodeFile: (file: CameraFile) => ArrayLike<number>,
  ): OperationResult {
    if (this.fault === 'transferRefused') return ACCESS_DENIED;
    const file = this.files.get(handle);
    return file ? encodeFile(file) : INVALID_OBJECT_HANDLE;
  }

  private writeFile(
    filename: string,
    formatCode: number,
    bytes: Uint8Array,
    parentHandle = this.directoryHandle,
  ): CameraFile {
    const handle = this.files.size + 1;
    const file = {
      handle,
      parentHandle,
      filename,
      formatCode,
      bytes,
      captureTime: this.getClockTime(),
    };
    this.files.set(handle, file);
    return file;
  }

  private getClockTime(): string {
    return formatCameraTime(Date.now() + this.clockOffsetMs);
  }
}
