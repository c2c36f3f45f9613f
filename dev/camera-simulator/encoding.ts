/** The responder's side of PTP's datasets. gphoto2 checks these independently of the app's parsers. */
import { format } from 'date-fns';
import { encodeUint16, encodeUint32 } from '@/lib/ptp/bytes';

export interface CameraFile {
  handle: number;
  parentHandle: number;
  filename: string;
  formatCode: number;
  captureTime: string;
  bytes: Uint8Array;
}

export interface CameraIdentity {
  manufacturer: string;
  model: string;
  extensionId: number;
  operationCodes: number[];
  propertyCodes: number[];
}

export const STORAGE_ID = 0x0001_0001;
export const FORMAT_CODES = { undefined: 0x3000, directory: 0x3001, jpeg: 0x3801 };

export function formatCameraTime(timeMs: number): string {
  return format(timeMs, "yyyyMMdd'T'HHmmss");
}

export function encodeUtf16(text: string): number[] {
  return [...`${text}\0`].flatMap((character) => encodeUint16(character.charCodeAt(0)));
}

export function encodeString(text: string): number[] {
  return text ? [text.length + 1, ...encodeUtf16(text)] : [0];
}

export function encodeArray(values: number[], encodeValue: (value: number) => number[]): number[] {
  return [...encodeUint32(values.length), ...values.flatMap((value) => encodeValue(value))];
}

export function encodeDeviceInfo(identity: CameraIdentity): number[] {
  const eventCodes = [0x4002];
  const formatCodes = [FORMAT_CODES.jpeg];
  return [
    ...encodeUint16(100), // Standard version
    ...encodeUint32(identity.extensionId),
    ...encodeUint16(100), // Extension version and description
    ...encodeString(''),
    ...encodeUint16(0), // Functional mode
    ...[
      identity.operationCodes,
      eventCodes,
      identity.propertyCodes,
      formatCodes,
      formatCodes,
    ].flatMap((codes) => encodeArray(codes, encodeUint16)),
    ...[identity.manufacturer, identity.model, '1.0', '0000012345'].flatMap(encodeString),
  ];
}

export function encodeStorageInfo(): number[] {
  return [
    ...[4, 2, 0].flatMap(encodeUint16), // Removable, hierarchical, writable
    ...[0, 16, 0, 8].flatMap(encodeUint32), // 64-bit capacity and free space
    ...encodeUint32(9999), // Free space in images
    ...['Card 1', 'SD'].flatMap(encodeString),
  ];
}

export function encodeObjectInfo(file: CameraFile): number[] {
  return [
    ...encodeUint32(STORAGE_ID),
    ...encodeUint16(file.formatCode),
    ...encodeUint16(0), // Protection
    ...encodeUint32(file.bytes.length),
    ...encodeUint16(0), // Thumbnail format
    ...[0, 0, 0, 0, 0, 0].flatMap(encodeUint32), // Thumbnail size, both dimensions, bit depth
    ...encodeUint32(file.parentHandle),
    ...encodeUint16(file.formatCode === FORMAT_CODES.directory ? 1 : 0), // Association type
    ...[0, 0].flatMap(encodeUint32), // Association description, sequence number
    ...[file.filename, file.captureTime, file.captureTime, ''].flatMap(encodeString),
  ];
}
