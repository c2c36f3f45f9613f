import { ApiError, NetworkError, UserFacingError, type ErrorCode } from './errors';

export const ONE_FACE_MESSAGE = 'Show one face clearly';
export const PAYMENTS_UNAVAILABLE_MESSAGE =
  "Payments aren't available right now. You haven't been charged, and your cart is saved.";
export const BILLING_UNAVAILABLE_MESSAGE = "Subscriptions aren't available right now.";
export const PRESET_TOO_LARGE_MESSAGE =
  'This file is too large. A preset can have 2 MB, and a LUT 65 points and 12 MB.';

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
  invalid_join_code: "That code doesn't match an event. Ask its owner for the current one.",

  // Presets
  preset_unsupported_type: 'Choose a Lightroom preset (.xmp or .lrtemplate) or a .cube LUT.',
  preset_too_large: PRESET_TOO_LARGE_MESSAGE,
  preset_malformed: 'This file is damaged or incomplete. Export the preset again.',
  preset_not_develop: "This isn't a develop preset. Export one from Lightroom's Presets panel.",
  preset_no_effect:
    "None of this preset's settings can be applied. Camera profiles, masks and grain aren't supported.",
  preset_not_found: 'That preset has been deleted.',
  too_many_presets: 'You can keep 50 presets. Delete one to import another.',

  // Runs
  impossible_run: "Its date, distance or time isn't possible for a run.",
  challenge_not_open: 'This challenge is not open. Check the date on your phone.',
  run_deleted: 'This run was deleted on another phone.',

  // Community
  club_membership_required:
    'Only members can post in this club. Join it, or post to your followers.',
  post_image_not_found: "One of your photos didn't arrive. Please try again.",
  post_run_not_found:
    "This run couldn't be synced, or has been deleted. Remove it to post the rest.",

  // Uploads
  event_not_open: 'Photos can only be added to an open event.',
  upload_offset_mismatch: 'The upload was interrupted. Please try again.',

  // Search
  no_face_found: ONE_FACE_MESSAGE,
  multiple_faces_found: ONE_FACE_MESSAGE,

  // Alerts
  too_many_alerts: 'You have reached the limit for alerts. Delete one to add another.',

  // Orders
  payments_unavailable: PAYMENTS_UNAVAILABLE_MESSAGE,
  cart_changed: "A price or a photo has just changed. You haven't been charged. Check your cart.",
  already_purchased: "You already own one of these photos, so we've taken it out of your cart.",
  payment_in_progress:
    "A payment for one of these photos is still being confirmed. You'll find it under Orders.",

  // Withdrawals
  below_minimum_withdrawal: 'That is below the minimum withdrawal.',
  insufficient_balance: 'That is more than your available balance.',
  invalid_iban: "That IBAN isn't valid. Check it for typos.",
  bank_code_required: 'Enter your bank code, or use an IBAN.',
  destination_required: 'We still owe you money. Close this and tell us where to send it.',
  withdrawal_already_requested:
    'Your earlier request went through. Check your withdrawals before making another.',

  // Subscription
  billing_unavailable: BILLING_UNAVAILABLE_MESSAGE,
  pro_required: 'This needs Splitframe Pro.',
  trial_already_used:
    "You've already had your free trial. If you're subscribed, restore your purchase.",
  purchase_not_found: "We couldn't find a subscription for this account.",
};

/** Returns what to tell the user about any failure. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof UserFacingError) return error.message;
  if (error instanceof NetworkError) return NETWORK_MESSAGES[error.reason];
  // A newer server can send a code that this version of the app does not know.
  if (error instanceof ApiError) return API_MESSAGES[error.code] ?? GENERIC_MESSAGE;
  return GENERIC_MESSAGE;
}
