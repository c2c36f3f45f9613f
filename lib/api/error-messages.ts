import { ApiError, NetworkError, UserFacingError, type ErrorCode } from './errors';

export const ONE_FACE_MESSAGE = 'Show one face clearly';

const GENERIC_MESSAGE = 'Something went wrong. Please try again.';

const NETWORK_MESSAGES: Record<NetworkError['reason'], string> = {
  unreachable: "You're offline. Check your connection and try again.",
  timeout: 'This is taking too long. Please try again.',
};

const API_MESSAGES: Record<ErrorCode, string> = {
  // General
  invalid_request: "Something you entered isn't valid. Check it and try again.",
  unauthenticated: 'Your session has ended. Please sign in again.',
  forbidden: "You don't have access to this.",
  not_found: 'This is no longer available.',
  payload_too_large: 'That is too large to send.',
  unsupported_media_type: "That type of file isn't supported.",
  rate_limited: 'Too many tries. Wait a few minutes, then try again.',
  internal_error: GENERIC_MESSAGE,
  service_unavailable: 'Splitframe is unavailable right now. Please try again shortly.',

  // Sign-in
  invalid_code: 'Wrong or expired code. Check it, or ask for a new one.',
  mail_unavailable: "We couldn't send the email. Check the address and try again.",

  // Media
  invalid_signature: 'This link has expired. Refresh and try again.',
  invalid_image: "We couldn't read that image. Use a JPEG or PNG.",

  // Events
  photographer_role_required: 'Switch to photographer mode in Profile first.',
  event_closed: 'This event is closed.',
  currency_locked: "The currency can't change after the first sale.",

  // Runs
  impossible_run: "Its date, distance or time isn't possible for a run.",
  run_deleted: 'This run was deleted on another phone.',

  // Uploads
  event_not_open: 'Photos can only be added to an open event.',
  upload_offset_mismatch: 'The upload was interrupted. Please try again.',

  // Search
  no_face_found: ONE_FACE_MESSAGE,
  multiple_faces_found: ONE_FACE_MESSAGE,

  // Alerts
  too_many_alerts: 'You have reached the limit for alerts. Delete one to add another.',
};

/** Returns what to tell the user about any failure. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof UserFacingError) return error.message;
  if (error instanceof NetworkError) return NETWORK_MESSAGES[error.reason];
  // A newer server can send a code that this version of the app does not know.
  if (error instanceof ApiError) return API_MESSAGES[error.code] ?? GENERIC_MESSAGE;
  return GENERIC_MESSAGE;
}
