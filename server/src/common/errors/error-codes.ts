/** Every error code of the API, with its HTTP status. The app has a text for each. */
export const ERROR_STATUSES = {
  validation_failed: 400,
  malformed_request: 400,
  unauthenticated: 401,
  forbidden: 403,
  not_found: 404,
  action_not_allowed: 409,
  conflict: 409,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,

  wrong_sign_in_code: 401,
  sign_in_code_expired: 401,
  profile_incomplete: 403,
  account_suspended: 403,
  user_blocked: 403,
  user_deleted: 409,
  deletion_blocked: 409,
  balance_outstanding: 409,
  mail_unavailable: 503,

  photo_unreadable: 400,
  photo_not_found: 400,
  photo_too_large: 413,
  photo_storage_unavailable: 503,

  route_too_short: 400,
  outside_france: 400,
  no_road: 400,
  alert_limit_reached: 409,
  vehicle_missing: 409,

  draft_limit_reached: 409,

  own_parcel: 403,
  parcel_unavailable: 409,
  parcel_reserved: 409,
  offer_already_pending: 409,
  offer_unavailable: 409,
  offer_date_passed: 409,
  reservation_expired: 409,
  refund_changed: 409,
  payout_account_missing: 409,
  nothing_to_pay_out: 409,

  wrong_handover_code: 422,
  handover_locked: 423,
  handover_blocked: 423,
  handover_after_cancellation: 409,

  agent_only: 403,
  agent_is_party: 403,
  dispute_already_settled: 409,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

/** Why one field of a request was refused. */
export const FIELD_ERROR_CODES = [
  'required',
  'invalid',
  'too_small',
  'too_large',
  'too_short',
  'too_long',
  'invalid_email',
  'invalid_phone',
  'unknown_place',
  'outside_france',
  'no_road',
  'date_in_past',
  'date_too_far',
  'date_outside_window',
  'window_reversed',
  'urgent_window_too_long',
  'same_address',
  'pin_too_far',
  'hours_outside_window',
  'load_too_heavy',
] as const;
