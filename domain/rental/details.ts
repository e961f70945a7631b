import { z } from 'zod';
import type { Language } from '../shared/language';

const MAX_TEXT_LENGTH = 2000;
const MAX_EXTRA_PHOTOS = 10;

export type LocalizedText = Record<Language, string>;

const LANGUAGE_KEYS: Record<string, Language> = {
  en: 'en',
  english: 'en',
  nb: 'nb',
  no: 'nb',
  norsk: 'nb',
};

function normalizeLanguageKeys(value: unknown): unknown {
  if (typeof value === 'string') return { en: value, nb: value };
  if (typeof value !== 'object' || value === null) return value;
  return Object.fromEntries(
    Object.entries(value).map(([key, text]) => [
      LANGUAGE_KEYS[key.trim().toLowerCase()] ?? key,
      text,
    ]),
  );
}

const textSchema = z.string().trim().max(MAX_TEXT_LENGTH).default('');

/** One text, or a map by language in which either language stands in for a missing one. */
export const localizedTextSchema = z
  .preprocess(normalizeLanguageKeys, z.strictObject({ en: textSchema, nb: textSchema }).nullable())
  .transform((text): LocalizedText | null =>
    text?.en || text?.nb ? { en: text.en || text.nb, nb: text.nb || text.en } : null,
  )
  .default(null);

export const EQUIPMENT_NAMES = {
  life_jackets: { en: 'Life jackets', nb: 'Redningsvester' },
  child_life_jackets: { en: 'Life jackets for children', nb: 'Redningsvester til barn' },
  fuel_included: { en: 'Fuel included', nb: 'Drivstoff inkludert' },
  chart_plotter: { en: 'Chart plotter', nb: 'Kartplotter' },
  vhf_radio: { en: 'VHF radio', nb: 'VHF-radio' },
  anchor: { en: 'Anchor', nb: 'Anker' },
  swim_ladder: { en: 'Swim ladder', nb: 'Badestige' },
  fishing_gear: { en: 'Fishing gear', nb: 'Fiskeutstyr' },
  toilet: { en: 'Toilet', nb: 'Toalett' },
  galley: { en: 'Galley', nb: 'Bysse' },
  heating: { en: 'Heating', nb: 'Varme' },
  lights: { en: 'Lights', nb: 'Lys' },
  helmet: { en: 'Helmet', nb: 'Hjelm' },
  lock: { en: 'Lock', nb: 'Lås' },
  basket: { en: 'Basket', nb: 'Kurv' },
  child_seat: { en: 'Child seat', nb: 'Barnesete' },
  repair_kit: { en: 'Repair kit', nb: 'Lappesaker' },
} satisfies Record<string, LocalizedText>;
export type Equipment = keyof typeof EQUIPMENT_NAMES;
export const EQUIPMENT_CODES = Object.keys(EQUIPMENT_NAMES) as Equipment[];

/** Equal for spellings that differ in case, separators, å or an English plural. */
function toComparisonKey(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z]/g, '')
    .replace(/aa/g, 'a')
    .replace(/s$/, '');
}

function findEquipment(text: string): Equipment | undefined {
  return EQUIPMENT_CODES.find(code =>
    [code, ...Object.values(EQUIPMENT_NAMES[code])].some(
      name => toComparisonKey(name) === toComparisonKey(text),
    ),
  );
}

/** A list that was typed as an array, or as one text with `separator` between its items. */
function createListSchema(separator: RegExp): z.ZodType<string[]> {
  return z
    .union([z.string(), z.array(z.string())], 'Expected a text or an array of texts')
    .transform(value => [value].flat().flatMap(text => text.split(separator)))
    .transform(items => items.map(item => item.trim()).filter(Boolean));
}

const equipmentSchema = z.enum(EQUIPMENT_CODES);
const photoUrlSchema = z.string().regex(/^(https:\/\/|data:image\/)/i, 'Expected an https address');

/** What the operator may add to `vehicles/{id}` for a rental vehicle's page. */
export const vehicleDetailFields = {
  description: localizedTextSchema,
  /** Shown after `photoUrl`. */
  photoUrls: createListSchema(/[,;]?\s+|[,;](?=https:)/)
    .pipe(z.array(photoUrlSchema).max(MAX_EXTRA_PHOTOS))
    .default([]),
  equipment: createListSchema(/[,;\n]|\s(?:and|og)\s/i)
    .transform(items => [...new Set(items.map(item => findEquipment(item) ?? item))])
    .pipe(z.array(equipmentSchema))
    .default([]),
};
