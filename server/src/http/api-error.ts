import { z } from 'zod';

/** The HTTP status of every error code. Codes are stable: the app maps each to its own text. */
const ERROR_STATUSES = {
  // General
  invalid_request: 400,
  unauthenticated: 401,
  forbidden: 403,
  not_found: 404,
  payload_too_large: 413,
  unsupported_media_type: 415,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,

  // Sign-in
  invalid_code: 400,
  mail_unavailable: 503,

  // Media
  invalid_signature: 403,
  invalid_image: 422,

  // Events
  photographer_role_required: 403,
  event_closed: 409,
  currency_locked: 409,
  invalid_join_code: 422,

  // Presets
  preset_unsupported_type: 422,
  preset_too_large: 422,
  preset_malformed: 422,
  preset_not_develop: 422,
  preset_no_effect: 422,
  preset_not_found: 422,
  too_many_presets: 409,

  // Runs
  impossible_run: 422,
  run_deleted: 410,
  challenge_not_open: 409,

  // Community
  club_membership_required: 403,
  post_image_not_found: 422,
  post_run_not_found: 422,

  // Uploads
  event_not_open: 409,
  upload_offset_mismatch: 409,

  // Alerts
  too_many_alerts: 409,

  // Search
  no_face_found: 422,
  multiple_faces_found: 422,

  // Orders
  payments_unavailable: 503,
  cart_changed: 409,
  already_purchased: 409,
  payment_in_progress: 409,

  // Withdrawals
  below_minimum_withdrawal: 422,
  insufficient_balance: 422,
  invalid_iban: 422,
  bank_code_required: 422,
  destination_required: 422,
  withdrawal_already_requested: 409,

  // Subscription
  billing_unavailable: 503,
  pro_required: 402,
  trial_already_used: 409,
  purchase_not_found: 422,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

export const errorResponseSchema = z
  .object({
    code: z.enum(Object.keys(ERROR_STATUSES) as ErrorCode[]).meta({ id: 'ErrorCode' }),
    message: z.string(),
    requestId: z.string().optional(),
  })
  .meta({ id: 'ErrorResponse' });

export class ApiError extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
    this.name = 'ApiError';
    this.status = ERROR_STATUSES[code];
  }
}
