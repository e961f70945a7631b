import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { z } from 'zod';
import type { User } from './user';

export const MAX_NAME_LENGTH = 80;
export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
const MAX_EMAIL_LENGTH = 254;
const MAX_TYPED_PHONE_LENGTH = 40;

/** The Profile screen's text sizes, which multiply the system's. */
export const TEXT_SCALES = { normal: 1, large: 1.25, largest: 1.5 } as const;

/** The messages of the account schemas are these codes, which the app translates. */
export const FIELD_PROBLEMS = [
  'name_missing',
  'too_long',
  'phone_invalid',
  'email_invalid',
  'password_missing',
  'password_short',
] as const;

function toErrorMessage(code: (typeof FIELD_PROBLEMS)[number]): string {
  return code;
}

/** Text as one line with single spaces, and with å as one character however it was typed. */
export function singleLine(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

export function nameOfAtMost(length: number): z.ZodString {
  return z
    .string()
    .overwrite(singleLine)
    .min(1, toErrorMessage('name_missing'))
    .max(length, toErrorMessage('too_long'));
}

/** Takes a number as people type it, Norwegian unless it has a country code, and gives E.164. */
const phoneSchema = z
  .string()
  .max(MAX_TYPED_PHONE_LENGTH, toErrorMessage('phone_invalid'))
  .transform((typed, context) => {
    const number = parsePhoneNumberFromString(typed, 'NO');
    if (number?.isValid()) return String(number.number);
    context.addIssue(toErrorMessage('phone_invalid'));
    return z.NEVER;
  });

export function formatPhone(stored: string): string {
  return parsePhoneNumberFromString(stored, 'NO')?.formatInternational() ?? stored;
}

// Norwegian domain names may hold æøå, which zod's default pattern refuses.
const EMAIL = /^[\w'+%-]+(\.[\w'+%-]+)*@([\p{L}\d-]+\.)+[\p{L}\d-]{2,}$/u;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, { error: toErrorMessage('email_invalid'), abort: true })
  .regex(EMAIL, toErrorMessage('email_invalid'));

const passwordSchema = z.string().max(MAX_PASSWORD_LENGTH, toErrorMessage('too_long'));

export const signInSchema = z.object({
  email: emailSchema,
  password: passwordSchema.min(1, toErrorMessage('password_missing')),
});
export type Credentials = z.infer<typeof signInSchema>;

export const signUpSchema = z.object({
  email: emailSchema,
  password: passwordSchema.min(MIN_PASSWORD_LENGTH, toErrorMessage('password_short')),
});

/** What a rider gives at the first sign-in. */
export const contactSchema = z.object({ name: nameOfAtMost(MAX_NAME_LENGTH), phone: phoneSchema });

export const detailsSchema = contactSchema.extend({ receiptEmail: emailSchema });

/** The fields of a User that its owner may write. */
export type ProfileEdit = Partial<
  Pick<User, 'name' | 'phone' | 'receiptEmail' | 'textScale' | 'language'>
>;

type Details = z.output<typeof detailsSchema>;

/** The fields of `edited` that differ from `original`. */
export function getChangedDetails(original: Details, edited: Details): ProfileEdit {
  const fields = detailsSchema.keyof().options.filter(field => edited[field] !== original[field]);
  return Object.fromEntries(fields.map(field => [field, edited[field]]));
}
