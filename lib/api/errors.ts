import type { Schemas } from './types';

export type ErrorCode = Schemas['ErrorCode'];

/** The server refused a request. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'ApiError';
  }
}

/** No response arrived. */
export class NetworkError extends Error {
  constructor(readonly reason: 'unreachable' | 'timeout') {
    super(`The request failed: ${reason}`);
    this.name = 'NetworkError';
  }
}

/** A failure on the phone whose message is already written for the user. */
export class UserFacingError extends Error {
  override name = 'UserFacingError';
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

export function isOfflineError(error: unknown): boolean {
  return error instanceof NetworkError && error.reason === 'unreachable';
}
