/** The camera answered an operation with a response other than OK. */
export class PtpResponseError extends Error {
  constructor(
    operationCode: number,
    readonly responseCode: number,
  ) {
    super(
      `Operation 0x${operationCode.toString(16)} received response 0x${responseCode.toString(16)}`,
    );
    this.name = 'PtpResponseError';
  }
}

export type ConnectionFailure = 'noCamera' | 'permissionDenied' | 'pairingRejected' | 'cameraBusy';

/** No connection was opened, for a known `reason`. */
export class CameraConnectionError extends Error {
  constructor(readonly reason: ConnectionFailure) {
    super(`The camera connection failed: ${reason}`);
    this.name = 'CameraConnectionError';
  }
}

export function hasResponseCode(error: unknown, ...responseCodes: number[]): boolean {
  return error instanceof PtpResponseError && responseCodes.includes(error.responseCode);
}
