import { type } from 'arktype';
import { isTimeZone } from '../calendar.ts';
import { createTextSchema, nameSchema } from '../fields.ts';
import { LANGUAGES } from '../language.ts';
import { rejectWith } from '../validation.ts';

// Excludes the separators and quotes that would let one value name several recipients.
const EMAIL_PATTERN = /^[\p{L}\p{N}.!#$%&'*+/=?^_`{|}~-]+@[\p{L}\p{N}-]+(\.[\p{L}\p{N}-]+)+$/u;

const emailSchema = createTextSchema(254)
  .pipe((text) => text.toLowerCase())
  .narrow((email, context) => EMAIL_PATTERN.test(email) || rejectWith(context, 'invalid_email'));

export function normalizeHandle(text: string): string {
  return text.trim().replace(/^@/, '').toLowerCase();
}

export const handleSchema = nameSchema
  .pipe(normalizeHandle)
  .narrow(
    (handle, context) =>
      /^[a-z0-9._-]{3,20}$/.test(handle) || rejectWith(context, 'invalid_handle'),
  );

const newPasswordSchema = type('10 <= string <= 200');
const passwordSchema = type('1 <= string <= 200');
const codeSchema = createTextSchema(20).pipe((text) => text.replace(/\s/g, ''));
const languageSchema = type.enumerated(...LANGUAGES);
const timeZoneSchema = type('string <= 64').narrow((name) => isTimeZone(name));

export const signUpInputSchema = type({
  '+': 'delete',
  email: emailSchema,
  password: newPasswordSchema,
  'language?': languageSchema,
  'timeZone?': timeZoneSchema,
});
export type SignUpInput = typeof signUpInputSchema.infer;

/** The body of a sign-in, and of a change of address. */
export const credentialsSchema = type({
  '+': 'delete',
  email: emailSchema,
  password: passwordSchema,
});
export type Credentials = typeof credentialsSchema.infer;

export const refreshTokenSchema = type({ '+': 'delete', refreshToken: '1 <= string <= 1000' });

export const codeInputSchema = type({ '+': 'delete', code: codeSchema });

export const passwordInputSchema = type({ '+': 'delete', password: passwordSchema });

export const passwordResetRequestSchema = type({ '+': 'delete', email: emailSchema });

export const passwordResetInputSchema = type({
  '+': 'delete',
  email: emailSchema,
  code: codeSchema,
  newPassword: newPasswordSchema,
});
export type PasswordResetInput = typeof passwordResetInputSchema.infer;

export const passwordChangeInputSchema = type({
  '+': 'delete',
  password: passwordSchema,
  newPassword: newPasswordSchema,
});
export type PasswordChangeInput = typeof passwordChangeInputSchema.infer;

export const profileSchema = type({
  '+': 'delete',
  handle: handleSchema,
  displayName: nameSchema,
});

export const accountUpdateSchema = profileSchema
  .merge({
    language: languageSchema,
    timeZone: timeZoneSchema,
    acceptsAllFollowers: 'boolean',
    allowsDogNaming: 'boolean',
    allowsSocialPush: 'boolean',
  })
  .partial()
  .onUndeclaredKey('delete');
export type AccountUpdate = typeof accountUpdateSchema.infer;
