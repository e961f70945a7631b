import type { z } from 'zod';

type Fields = Record<string, unknown>;

/** "Boat rental" becomes `boat_rental`. */
function toCode(value: unknown): string {
  return String(value)
    .trim()
    .toLowerCase()
    .replace(/[\s-]+/g, '_');
}

/** NaN if `text` is ambiguous. In an amount, "58,00" and "1.000" could be kroner or øre. */
function parseNumber(fieldName: string, text: string): number {
  const pattern = fieldName.endsWith('Ore') ? /^(\d+|\d{1,3}(\s\d{3})+)$/ : /^\d+([.,]\d+)?$/;
  return pattern.test(text) ? Number(text.replace(/\s/g, '').replace(',', '.')) : NaN;
}

/** The possible meanings of `value`, the most literal first. `undefined` omits the field. */
function listCandidates(fieldName: string, value: unknown): unknown[] {
  if (Array.isArray(value)) return [value, value.map(toCode)];
  if (typeof value === 'number') return [value, String(value)];
  if (typeof value !== 'string') return [value];

  const text = value.trim();
  const code = toCode(value);
  if (text === '') return [text, undefined];
  if (code === 'true' || code === 'false') return [text, code === 'true'];
  return [text, code, parseNumber(fieldName, text), text.split(/[,;]/).map(toCode)];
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
