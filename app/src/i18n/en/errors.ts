import type { ErrorCode } from '@kennel/domain/errors';

/** `{{limit}}` is the bound that the server or the schema reported. */
export const errors: Record<ErrorCode | 'offline', string> = {
  // Requests
  offline: 'This needs a connection. Try again when you have a signal.',
  invalid_request: 'The request was not understood. Update the app and try again.',
  validation_failed: 'Check the highlighted fields.',
  unauthorized: 'Sign in again to continue.',
  not_found: 'Not available',
  body_too_large: 'This is too large to send.',
  rate_limited: 'Too many attempts. Try again later.',
  service_unavailable: 'The service is not answering. Try again in a moment.',
  internal_error: 'Something went wrong. Try again.',

  // Fields
  required: 'This is required.',
  invalid: 'This value is not valid.',
  too_short: 'Use at least {{limit, number}} characters.',
  too_long: 'Use at most {{limit, number}} characters.',
  too_small: 'The minimum is {{limit, number}}.',
  too_large: 'The maximum is {{limit, number}}.',
  too_many: 'Choose at most {{limit, number}}.',
  not_a_number: 'Enter a number, such as 12.',
  not_an_integer: 'Enter a whole number.',
  invalid_characters: 'This contains a character that cannot be saved. Type it again.',
  invalid_date: 'Choose a valid date.',
  invalid_time: 'Choose a valid time.',
  date_in_future: 'Choose today or an earlier date.',

  // Accounts
  invalid_email: 'Enter an address such as name@example.com.',
  email_taken: 'This address already has an account.',
  invalid_handle: 'Use 3 to 20 letters, digits, dots or dashes, without accents or spaces.',
  handle_taken: 'This handle is taken. Choose another.',
  invalid_credentials: 'Wrong e-mail or password.',
  wrong_password: 'Wrong password.',
  invalid_code: 'This code is wrong or has expired. Check it, or ask for a new one.',
  account_suspended: 'This account is suspended.',

  // Places
  too_many_places: 'An account holds at most {{limit, number}} saved places.',
  place_name_taken: 'You already have a place with this name.',

  // Media
  photo_too_large: 'This photo is too big. The limit is {{limit}} MB.',
  video_too_large: 'This video is too big. The limit is {{limit}} MB.',
  certificate_too_large: 'This PDF is too big. The limit is {{limit}} MB.',
  photo_unsupported: 'This file is not a JPEG, PNG, WebP or HEIC photo.',
  video_unsupported: 'This video’s format is not accepted. Use an MP4 or MOV from a phone.',
  certificate_unsupported: 'This file is not a PDF.',
  too_many_pixels: 'This photo is too big. The limit is {{limit}} megapixels.',
  video_too_long: 'This video is too long. Trim it to {{limit}} seconds.',
  file_damaged: 'This file is damaged or incomplete.',
  file_size_mismatch: 'The file did not arrive whole. Try again.',
  too_many_media: 'An outing holds up to {{limit}} photos and videos.',
  media_quota_exceeded: 'Your {{limit}} GB of storage is full. Remove some photos or videos.',
  already_uploaded: 'This file has already been sent.',
  url_invalid: 'This link is not valid.',
  url_expired: 'This link has expired. Try again.',

  // Dogs
  invalid_chip: 'A chip number has 15 digits.',
  chip_taken: 'Another of your dogs has this chip number.',
  too_many_dogs: 'An account holds at most {{limit, number}} dogs.',
  too_many_groups: 'An account holds at most {{limit, number}} groups.',
  group_name_taken: 'You already have a group with this name.',

  // Pedigree
  pedigree_loop: 'A dog cannot be its own ancestor. Choose another.',
  wrong_sex: 'A sire must be a male, and a dam a female.',
  sex_in_use: 'This dog is a parent in a pedigree, or has breeding records. Remove those first.',
  changes_other_pedigrees: 'This also changes the pedigrees of other dogs.',
  too_many_ancestors: 'An account holds at most {{limit, number}} ancestors.',

  // Care
  reminder_before_care: 'The reminder cannot come before the care. Choose a later date.',
  date_in_past: 'Choose today or a later date.',

  // Breeding
  not_a_female: 'Breeding is recorded on the female.',
  too_many_breeding_events: 'A female has at most {{limit, number}} breeding records.',

  // Teams
  unknown_handle: 'No hunter has this handle. Check the spelling.',
  already_member: 'This hunter is already in the team.',
  admin_cannot_leave: 'Make another member the admin before you leave.',
  too_many_teams: 'You can be in at most {{limit, number}} teams.',
  too_many_members: 'A team has at most {{limit, number}} members, invitations included.',

  // Outings
  invalid_score: 'Score must be 0–5',
  end_before_start: 'End time must be after start time.',
  duplicate_dog: 'A dog can be ticked only once.',
  dog_unavailable: 'This dog was deleted or is no longer shared. Untick it.',
  team_unavailable: 'You are no longer in this team.',
  outing_conflict: 'This outing was changed on another device.',

  // Meets
  meet_in_past: 'Choose today or a later date.',
  meet_cancelled: 'This meet has been cancelled.',
  meet_converted: 'This meet has already become a report.',
  meet_not_held: 'A meet can become a report on its day or later.',
  meet_not_cancelled: 'Cancel the meet first, so that the team is told.',
  admin_changed:
    'The team’s new admin now writes this meet’s report. Turn off “Sign as team” to keep yours as your own outing.',
  too_many_meet_dogs: 'A meet takes at most {{limit, number}} dogs in all.',

  // Transfer
  import_too_large: 'This file is too big. The limit is {{limit}} MB.',
  import_too_many_cells:
    'This file has too many rows or columns. Copy only the list of dogs to a new file.',
  import_unreadable:
    'This file is damaged, locked or in another format. Save it as Excel (.xlsx) or CSV.',
  import_unbalanced_quote:
    'This line has a misplaced quotation mark ("). Remove it and choose the file again.',
  import_empty: 'This file has no dogs. It needs a line of headings, then one line per dog.',
  import_has_errors: 'Nothing was imported: some lines need correcting.',
};
