import { encodeUint16, encodeUint32, type ByteReader } from './bytes';
import { OBJECT_ADDED_EVENT } from './codes';

export interface PtpRequest {
  operationCode: number;
  transactionId: number;
  parameters: number[];
}

export interface PtpResponse {
  responseCode: number;
  data: Uint8Array;
}

/** Carries one transaction at a time. It has no data-out phase, so it cannot set a property. */
export interface PtpTransport {
  /** True if the operating system opens and closes the PTP session. */
  isSessionManaged: boolean;
  /** The handles of ObjectAdded events, appended on arrival. The consumer removes them. */
  addedHandles: number[];
  runTransaction(request: PtpRequest): Promise<PtpResponse>;
  close(): void;
}

/** A code, a transaction ID and one parameter. */
const OBJECT_EVENT_BYTE_COUNT = 10;

// The fields after the packet type are the same over USB and PTP/IP.

export function encodeRequest({ operationCode, transactionId, parameters }: PtpRequest): number[] {
  return [...encodeUint16(operationCode), ...[transactionId, ...parameters].flatMap(encodeUint32)];
}

export function readResponseCode(response: ByteReader, request: PtpRequest): number {
  const responseCode = response.readUint16();
  const transactionId = response.readUint32();
  if (transactionId !== request.transactionId) {
    throw new Error(`Expected transactionId ${request.transactionId}, received ${transactionId}`);
  }
  return responseCode;
}

/** Returns the handle of an ObjectAdded event, and nothing for any other event. */
export function readAddedHandles(event: ByteReader): number[] {
  if (event.remainingByteCount < OBJECT_EVENT_BYTE_COUNT) return [];
  const eventCode = event.readUint16();
  event.readUint32(); // Transaction ID
  return eventCode === OBJECT_ADDED_EVENT ? [event.readUint32()] : [];
}
