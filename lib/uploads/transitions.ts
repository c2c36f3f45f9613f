import { getErrorMessage } from '@/lib/api/error-messages';
import { ApiError, hasErrorCode, NetworkError } from '@/lib/api/errors';
import type { Schemas } from '@/lib/api/types';
import type { UploadRow } from '@/lib/database/schema/uploads';
import { PHOTO_FAILURE_MESSAGES } from '@/lib/photos/failure-messages';

export type UploadChanges = Partial<UploadRow>;

/** The delay before each automatic retry. After the last one, the upload waits for Retry. */
const RETRY_DELAYS_MS = [2000, 6000, 18_000];

export const MANUAL_RETRY: UploadChanges = {
  status: 'queued',
  failureCount: 0,
  nextAttemptAtMs: 0,
  failureMessage: null,
  isRetryable: false,
};

/** The server refused for a reason that an immediate retry cannot change, such as a closed event. */
function isRefusal(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    error.status < 500 &&
    !['upload_offset_mismatch', 'rate_limited'].includes(error.code)
  );
}

/** The event takes no uploads from this user, so every upload to it would fail alike. */
export function isEventRefusal(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    ['event_closed', 'event_not_open', 'forbidden'].includes(error.code)
  );
}

/** `error` may mean that the server cannot be reached at all. */
export function isPossibleOutage(error: unknown): boolean {
  return error instanceof NetworkError || (error instanceof ApiError && error.status >= 500);
}

/**
 * Returns the next state of an upload whose transfer threw `error`. `wasInterrupted` means that
 * the queue cancelled the transfer or cannot reach the server.
 */
export function getTransferFailureChanges(
  upload: UploadRow,
  error: unknown,
  { wasInterrupted, nowMs }: { wasInterrupted: boolean; nowMs: number },
): UploadChanges {
  // Time offline, paused or signed out uses up no retries.
  if (wasInterrupted || (error instanceof ApiError && error.status === 401)) {
    return { status: 'queued', nextAttemptAtMs: nowMs + 1000 };
  }
  if (hasErrorCode(error, 'payload_too_large')) {
    return {
      status: 'failed',
      failureMessage: 'The file is over 60 MB. Set the upload size to 4,000 px, then retry.',
      isRetryable: true,
    };
  }
  if (hasErrorCode(error, 'pro_required') || hasErrorCode(error, 'preset_not_found')) {
    return {
      status: 'failed',
      failureMessage: 'Your Style is no longer available. Retry uploads without it.',
      isRetryable: true,
      presetId: null,
    };
  }
  const delayMs = RETRY_DELAYS_MS[upload.failureCount];
  if (delayMs === undefined || isRefusal(error)) {
    return { status: 'failed', failureMessage: getErrorMessage(error), isRetryable: true };
  }
  return {
    status: 'queued',
    failureCount: upload.failureCount + 1,
    nextAttemptAtMs: nowMs + delayMs,
  };
}

/** Returns the next state of an upload from the server's `photo`, or null while it is processing. */
export function getProcessingChanges(photo: Schemas['Photo'] | undefined): UploadChanges | null {
  if (!photo) return { status: 'failed', failureMessage: 'This photo was deleted from the event.' };
  if (photo.failureReason === 'processingError') {
    return {
      status: 'failed',
      failureMessage: "We couldn't process this photo.",
      isRetryable: true,
      photoId: null,
      sentBytes: 0,
      confirmedBytes: 0,
    };
  }
  if (photo.failureReason)
    return { status: 'failed', failureMessage: PHOTO_FAILURE_MESSAGES[photo.failureReason] };
  return photo.status === 'onSale' ? { status: 'onSale' } : null;
}

/** The local copy is deleted once the photo is on sale or has been refused for good. */
export function needsLocalCopy({ status, isRetryable }: UploadChanges): boolean {
  return status === 'failed' ? Boolean(isRetryable) : status !== 'onSale';
}
