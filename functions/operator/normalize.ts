import type { z } from 'zod';

type Fields = Record<string, unknown>;

/** Other names for a vehicle's features, as `toCode` spells them. */
const SYNONYMS = new Map(
  Object.entries({
    child_seat: ['childseat', 'child_seats', 'barnesete', 'barneseter', 'barnestol'],
    wheelchair: ['wheel_chair', 'wheelchair_access', 'rullestol', 'plass_til_rullestol'],
    pet: [
      'pets',
      'room_for_a_pet',
      'dyr',
      'kjæledyr',
      'kjaeledyr',
      'plass_til_dyr',
      'plass_til_kjæledyr',
    ],
  }).flatMap(([code, names]) => names.map(name => [name, code])),
);

const LIST_SEPARATOR = /[,;/\n]|\s(?:and|og)\s/i;

/** "Boat rental" becomes `boat_rental`, and "Barnesete" `child_seat`. */
function toCode(value: unknown): string {
  const code = String(value)
    .trim()
    .toLowerCase()
    .replace(/[\s-]+/g, '_');
  return SYNONYMS.get(code) ?? code;
}

/** Each code once, from items that may themselves be lists typed as text. */
function toCodeList(items: unknown[]): string[] {
  const codes = items.flatMap(item => String(item).split(LIST_SEPARATOR)).map(toCode);
  return [...new Set(codes.filter(Boolean))];
}

/** "1.2.2027" becomes "2027-02-01". Other text is unchanged. */
function toIsoDay(text: string): string {
  return text.replace(
    /^(\d{1,2})[./](\d{1,2})[./](\d{4})$/,
    (_match, day: string, month: string, year: string) =>
      `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`,
  );
}

/** NaN if `text` is ambiguous. In an amount, "58,00" and "1.000" could be kroner or øre. */
function parseNumber(fieldName: string, text: string): number {
  const pattern = fieldName.endsWith('Ore') ? /^(\d+|\d{1,3}(\s\d{3})+)$/ : /^\d+([.,]\d+)?$/;
  return pattern.test(text) ? Number(text.replace(/\s/g, '').replace(',', '.')) : NaN;
}

/** The possible meanings of `value`, the most literal first. `undefined` omits the field. */
function listCandidates(fieldName: string, value: unknown): unknown[] {
  if (Array.isArray(value)) return [value, toCodeList(value)];
  if (typeof value === 'number') return [value, String(value)];
  if (typeof value !== 'string') return [value];

  const text = value.trim();
  const code = toCode(value);
  if (text === '') return [text, undefined];
  if (code === 'true' || code === 'false') return [text, code === 'true'];
  return [text, code, parseNumber(fieldName, text), toCodeList([text]), toIsoDay(text)];
}

/** Converts each value to its first meaning that the schema accepts. Other values are unchanged. */
export function normalizeFields({ shape }: z.ZodObject, fields: Fields): Fields {
  const normalized = { ...fields };
  for (const [name, fieldSchema] of Object.entries(shape)) {
    const accepted = listCandidates(name, fields[name]).filter(
      candidate => fieldSchema.safeParse(candidate).success,
    );
    if (accepted.length > 0) normalized[name] = accepted[0];
    if (normalized[name] === undefined) delete normalized[name];
  }
  return normalized;
}
