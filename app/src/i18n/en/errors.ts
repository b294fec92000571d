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
  rate_limited: 'Too many attempts. Wait a few minutes and try again.',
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
  place_name_taken: 'You already have a place with this name.',

  // Media

  // Dogs
  invalid_chip: 'A chip number has 15 digits.',
  chip_taken: 'Another of your dogs has this chip number.',
  too_many_dogs: 'An account holds at most {{limit, number}} dogs.',
  too_many_groups: 'An account holds at most {{limit, number}} groups.',
  group_name_taken: 'You already have a group with this name.',

  // Pedigree

  // Care

  // Breeding

  // Teams

  // Outings

  // Meets

  // Social

  // Transfer
};
