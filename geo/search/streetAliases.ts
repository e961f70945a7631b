import { splitMappedEnding } from './streetEndings';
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
const REGNAL_GENITIVE = /(?<=[a-zà-ž] )([IV]+|\d)[.'’]?s(?= )/;

/** Words of a street's name with their abbreviations. Either may be mapped, and either typed. */
// prettier-ignore
const ABBREVIATIONS: [full: string, short: string][] = [
  ['sankt', 'st'], ['doktor', 'dr'], ['professor', 'prof'], ['kaptein', 'kapt'], ['gamle', 'gml'],
  ['nordre', 'ndr'], ['søndre', 'sdr'], ['christian', 'chr'], ['thorvald', 'thv'], ['waldemar', 'wdm'],
];

/** Other spellings of a street's name. `name` itself is not among them. */
export function listStreetAliases(name: string): string[] {
  const spellings = listRegnalSpellings(name)
    .flatMap(spelling => [spelling, spelling.replace(/aa/gi, 'å')])
    .map(wordsOf)
    .flatMap(words => [words, words.map(swapAbbreviation)])
    .flatMap(words => [words, ...listEndingSpellings(words)]);
  const aliases = new Set(spellings.map(words => words.join(' ')));
  aliases.delete(wordsOf(name).join(' '));
  return [...aliases];
}

function listRegnalSpellings(name: string): string[] {
  const numeral = REGNAL_GENITIVE.exec(name)?.[1] ?? '';
  const spellings = REGNAL_NUMBERS.find(candidates => candidates.includes(numeral));
  return spellings?.map(spelling => name.replace(REGNAL_GENITIVE, `${spelling}s`)) ?? [name];
}

function swapAbbreviation(word: string): string {
  const pair = ABBREVIATIONS.find(forms => forms.includes(word));
  return pair?.find(form => form !== word) ?? word;
}

/** "Nord-Åsvegen" gives "nord ås vei" and "nordås vei". */
function listEndingSpellings(words: string[]): string[][] {
  const parts = splitMappedEnding(words.at(-1) ?? '');
  if (!parts) return [];
  const stems = [...words.slice(0, -1), parts.stem].filter(Boolean);
  if (stems.length === 0) return [];
  return [
    [...stems, parts.ending],
    [stems.join(''), parts.ending],
  ];
}
