import { lazy } from '../lazy';
import { COST } from './costs';
import { createTypoFinder, swapsOf } from './typos';
import { spellingsOf } from './words';

/** The fewest letters in which each kind of slip is looked for. Shorter words are too alike. */
const MIN_LETTERS = { halfTypedTypo: 5, twoTypos: 8 };
/** fuse.js cuts a pattern above 32 characters into parts, and lets any part match. */
const MAX_LETTERS = 30;

/** The words that a typed word may stand for. */
export interface Meanings {
  ids: number[];
  /** By word id; `COST.none` for every other word. */
  costs: Uint8Array;
}

export interface Vocabulary {
  has(typed: string): boolean;
  hasStart(typed: string): boolean;
  meaningsOf(typed: string, allowTypos: boolean): Meanings;
}

/** A word's id is its position in `words`. */
export function createVocabulary(words: readonly string[]): Vocabulary {
  const entries = words
    .flatMap((word, id) => spellingsOf(word).map(spelling => ({ spelling, id })))
    .sort((a, b) => (a.spelling < b.spelling ? -1 : Number(a.spelling > b.spelling)));
  const spellings = entries.map(entry => entry.spelling);
  const wordIds = entries.map(entry => entry.id);
  const typoFinder = lazy(() => createTypoFinder(spellings));

  /** Where the spellings that start with the text begin. */
  function positionOf(text: string): number {
    let low = 0;
    let high = spellings.length;
    while (low < high) {
      const middle = (low + high) >> 1;
      if (spellings[middle]! < text) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  function meaningsOf(typed: string, allowTypos: boolean): Meanings {
    const ids: number[] = [];
    const costs = new Uint8Array(words.length).fill(COST.none);

    function offer(position: number, cost: number) {
      const id = wordIds[position]!;
      if (costs[id] === COST.none) ids.push(id);
      costs[id] = Math.min(costs[id]!, cost);
    }
    function offerTypos(maxErrors: number, whole: boolean, cost: number) {
      for (const position of typoFinder()(typed, { maxErrors, whole })) offer(position, cost);
    }

    for (let at = positionOf(typed); spellings[at]?.startsWith(typed); at++) {
      if (spellings[at] !== typed) offer(at, COST.halfTyped);
      else offer(at, words[wordIds[at]!] === typed ? COST.exact : COST.respelled);
    }

    const { length } = typed;
    // A wrong digit is another house, and no slip to forgive.
    if (!allowTypos || length > MAX_LETTERS || /\d/.test(typed)) {
      return { ids, costs };
    }
    const mayBeHalfTyped = length >= MIN_LETTERS.halfTypedTypo && ids.length === 0;
    for (const swapped of swapsOf(typed)) {
      for (let at = positionOf(swapped); spellings[at]?.startsWith(swapped); at++) {
        if (spellings[at] === swapped) offer(at, COST.typo);
        else if (mayBeHalfTyped) offer(at, COST.typo + COST.halfTyped);
      }
    }
    offerTypos(1, true, COST.typo);
    if (mayBeHalfTyped) offerTypos(1, false, COST.typo + COST.halfTyped);
    if (length >= MIN_LETTERS.twoTypos && ids.length === 0) offerTypos(2, true, COST.twoTypos);
    return { ids, costs };
  }

  return {
    has: typed => spellings[positionOf(typed)] === typed,
    hasStart: typed => spellings[positionOf(typed)]?.startsWith(typed) ?? false,
    meaningsOf,
  };
}
