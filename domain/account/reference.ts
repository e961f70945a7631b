import type { Booking } from '../booking/booking';
import { MINUTE } from '../shared/time';

// A reference is the minute in which a booking was made, then a hash of its id, in Crockford's
// Base32. Nothing is stored, so every booking has one, and a query on `createdAt` finds it.

const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const EPOCH = Date.UTC(2020, 0);
/** Enough for 63 years. */
const MINUTE_DIGITS = 5;
const HASH_DIGITS = 3;
const DIGITS_PATTERN = new RegExp(`^[${ALPHABET}]{${MINUTE_DIGITS + HASH_DIGITS}}$`);

export interface ParsedReference {
  /** As `getBookingReference` writes it. */
  reference: string;
  /** The start of the minute in which the booking was made. */
  createdFrom: number;
}

/** The last `length` digits of `value`. */
function encodeDigits(value: number, length: number): string {
  const digits = value.toString(ALPHABET.length).padStart(length, '0').slice(-length);
  return [...digits].map(digit => ALPHABET[parseInt(digit, ALPHABET.length)]).join('');
}

/** 32-bit FNV-1a. Changing it would change every reference on a receipt. */
function hashId(id: string): number {
  let hash = 0x811c9dc5;
  for (const character of id) hash = Math.imul(hash ^ character.charCodeAt(0), 0x01000193);
  return hash >>> 0;
}

function groupDigits(digits: string): string {
  return `${digits.slice(0, 4)}-${digits.slice(4)}`;
}

/** Such as "3HQZ-W7K2". */
export function getBookingReference({ id, createdAt }: Pick<Booking, 'id' | 'createdAt'>): string {
  const minute = Math.max(0, Math.floor((createdAt - EPOCH) / MINUTE));
  return groupDigits(encodeDigits(minute, MINUTE_DIGITS) + encodeDigits(hashId(id), HASH_DIGITS));
}

/** Ignores case, spaces and punctuation, and reads O as 0, and I and L as 1. */
export function parseBookingReference(text: string): ParsedReference | null {
  const digits = text
    .toUpperCase()
    .replace(/[\s\p{P}]/gu, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  if (!DIGITS_PATTERN.test(digits)) return null;
  const minute = [...digits.slice(0, MINUTE_DIGITS)].reduce(
    (value, digit) => value * ALPHABET.length + ALPHABET.indexOf(digit),
    0,
  );
  return { reference: groupDigits(digits), createdFrom: EPOCH + minute * MINUTE };
}
