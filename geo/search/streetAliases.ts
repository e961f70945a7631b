import { withPlainEnding } from './streetEndings';
import { wordsOf } from './words';

/** The spellings of each regnal number, without the genitive s. */
const REGNAL_NUMBERS = [
  ['I', '1', 'den første'],
  ['II', '2', 'den andre'],
  ['III', '3', 'den tredje'],
  ['IV', '4', 'den fjerde'],
  ['V', '5', 'den femte'],
  ['VI', '6', 'den sjette'],
  ['VII', '7', 'den syvende', 'den sjuende'],
];
/** "IVs", "VII's" or "5.s" between a monarch's name and the street ending. */
const REGNAL_GENITIVE = /(?<=\p{L} )([IV]+|\d)[.'’]?s(?= )/u;

/** Other spellings of a street's name. `name` itself is not among them. */
export function listStreetAliases(name: string): string[] {
  const spellings = listRegnalSpellings(name)
    .flatMap(spelling => [
      spelling,
      spelling.replace(/^St\.? /, 'Sankt '),
      spelling.replace(/^Sankt /, 'St '),
      spelling.replace(/aa/gi, 'å'),
    ])
    .map(wordsOf)
    .flatMap(words => [words, normalizeEnding(words)]);
  const aliases = new Set(spellings.map(words => words.join(' ')));
  aliases.delete(wordsOf(name).join(' '));
  return [...aliases];
}

function listRegnalSpellings(name: string): string[] {
  const numeral = REGNAL_GENITIVE.exec(name)?.[1] ?? '';
  const spellings = REGNAL_NUMBERS.find(candidates => candidates.includes(numeral));
  return spellings?.map(spelling => name.replace(REGNAL_GENITIVE, `${spelling}s`)) ?? [name];
}

function normalizeEnding(words: string[]): string[] {
  const [ending = words.slice(-1)] = withPlainEnding(words.slice(-1));
  return [...words.slice(0, -1), ...ending];
}
