/** Every code of a response or of a field. The app translates each one. */
const ERROR_CODES = [
  // Requests
  'invalid_request',
  'validation_failed',
  'unauthorized',
  'not_found',
  'body_too_large',
  'rate_limited',
  'service_unavailable',
  'internal_error',

  // Fields
  'required',
  'invalid',
  'too_short',
  'too_long',
  'too_small',
  'too_large',
  'too_many',
  'not_a_number',
  'not_an_integer',
  'invalid_characters',
  'invalid_date',
  'invalid_time',
  'date_in_future',

  // Accounts
  'invalid_email',
  'email_taken',
  'invalid_handle',
  'handle_taken',
  'invalid_credentials',
  'wrong_password',
  'invalid_code',
  'account_suspended',

  // Places
  'place_name_taken',
  'too_many_places',

  // Media
  'photo_too_large',
  'video_too_large',
  'certificate_too_large',
  'photo_unsupported',
  'video_unsupported',
  'certificate_unsupported',
  'too_many_pixels',
  'video_too_long',
  'file_damaged',
  'file_size_mismatch',
  'too_many_media',
  'media_quota_exceeded',
  'already_uploaded',
  'url_invalid',
  'url_expired',

  // Dogs
  'invalid_chip',
  'chip_taken',
  'too_many_dogs',
  'too_many_groups',
  'group_name_taken',

  // Pedigree
  'pedigree_loop',
  'wrong_sex',
  'sex_in_use',
  'changes_other_pedigrees',
  'too_many_ancestors',

  // Care
  'reminder_before_care',
  'date_in_past',

  // Breeding
  'not_a_female',
  'too_many_breeding_events',

  // Teams
  'unknown_handle',
  'already_member',
  'admin_cannot_leave',
  'too_many_teams',
  'too_many_members',

  // Outings
  'invalid_score',
  'end_before_start',
  'duplicate_dog',
  'dog_unavailable',
  'team_unavailable',
  'outing_conflict',

  // Meets
  'meet_in_past',
  'meet_cancelled',
  'meet_converted',
  'meet_not_held',
  'meet_not_cancelled',
  'too_many_meet_dogs',
  'admin_changed',

  // Transfer
  'import_too_large',
  'import_too_many_cells',
  'import_unreadable',
  'import_unbalanced_quote',
  'import_empty',
  'import_has_errors',
] as const;

export type ErrorCode = (typeof ERROR_CODES)[number];

export interface FieldError {
  code: ErrorCode;
  /** The bound that the value exceeded. */
  limit?: number;
}

/** Keyed by dotted path, such as `dogs.0.score`. */
export type FieldErrors = Record<string, FieldError>;

export interface ErrorBody {
  code: ErrorCode;
  message: string;
  fields?: FieldErrors;
  limit?: number;
}

export function isErrorCode(text: string): text is ErrorCode {
  return ERROR_CODES.some((code) => code === text);
}
