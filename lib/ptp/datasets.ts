import { ByteReader } from './bytes';

export interface DeviceInfo {
  operationCodes: number[];
  propertyCodes: number[];
  manufacturer: string;
  model: string;
  serialNumber: string;
}

export interface ObjectInfo {
  filename: string;
  sizeBytes: number;
  /** `YYYYMMDDThhmmss` on the camera's clock, which sorts as text. Empty if the camera omits it. */
  captureTime: string;
}

const DEVICE_INFO_DESCRIPTION_OFFSET = 8;
const OBJECT_INFO_OFFSETS = { size: 8, filename: 52 };

export function parseDeviceInfo(bytes: Uint8Array): DeviceInfo {
  const reader = new ByteReader(bytes).skipToOffset(DEVICE_INFO_DESCRIPTION_OFFSET);
  reader.readString(); // Vendor extension description
  reader.readUint16(); // Functional mode
  const operationCodes = reader.readArray(2);
  reader.readArray(2); // Events
  const propertyCodes = reader.readArray(2);
  reader.readArray(2); // Capture formats
  reader.readArray(2); // Image formats
  const manufacturer = reader.readString();
  const model = reader.readString();
  reader.readString(); // Firmware version
  return { operationCodes, propertyCodes, manufacturer, model, serialNumber: reader.readString() };
}

/** Reads a date string without its optional tenths and time zone. */
export function readDateTime(reader: ByteReader): string {
  return reader.readString().slice(0, 'YYYYMMDDThhmmss'.length);
}

export function parseObjectInfo(bytes: Uint8Array): ObjectInfo {
  const reader = new ByteReader(bytes);
  return {
    sizeBytes: reader.skipToOffset(OBJECT_INFO_OFFSETS.size).readUint32(),
    filename: reader.skipToOffset(OBJECT_INFO_OFFSETS.filename).readString(),
    captureTime: readDateTime(reader),
  };
}
