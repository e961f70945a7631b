import { wordsOf } from '@geo/search/words';
import type { Tags } from '../pbf';

const MAX_NAME_LENGTH = 80;
/** Norwegian, then Northern, Lule, Southern, Skolt, Pite and Ume Sami, then Kven. */
const LANGUAGE_SUFFIXES = [
  '',
  ':no',
  ':nb',
  ':nn',
  ':se',
  ':smj',
  ':sma',
  ':sms',
  ':sje',
  ':sju',
  ':fkv',
];
const NAME_KEYS = new Set(
  ['name', 'alt_name', 'short_name', 'official_name', 'loc_name', 'old_name'].flatMap(key =>
    LANGUAGE_SUFFIXES.map(suffix => key + suffix),
  ),
);
/** Between alternatives, and between the languages of "Guovdageaidnu - Kautokeino". */
const NAME_SEPARATOR = /;| [-/] /;

/** Undefined for a name that could not be typed, or is too long to be one. */
export function cleanName(text: string | undefined): string | undefined {
  const name = text?.normalize().replace(/\s+/g, ' ').trim();
  return name && name.length <= MAX_NAME_LENGTH && wordsOf(name).length > 0 ? name : undefined;
}

/** The names in `tags` other than `tags.name`. Undefined when there are none. */
export function listAlternativeNames(tags: Tags): string[] | undefined {
  const names = Object.keys(tags)
    .flatMap(key => (NAME_KEYS.has(key) ? tags[key]!.split(NAME_SEPARATOR) : []))
    .filter(name => name !== tags.name)
    .flatMap(name => cleanName(name) ?? []);
  return names.length > 0 ? [...new Set(names)] : undefined;
}

/** Equal for names that differ only in case, accents, spaces or punctuation. */
export function getNameKey(name: string): string {
  return wordsOf(name).join('');
}
