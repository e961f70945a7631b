import { lazy } from '../lazy';
import { COST } from './costs';
import { getListCount } from './packedLists';
import type { SearchIndex } from './searchIndex';
import { createTypoFinder, swapsOf } from './typos';

/** The fewest letters in which each kind of typo is looked for. Shorter words are too alike. */
const MIN_LETTERS = { halfTypedTypo: 5, twoTypos: 8 };
/** fuse.js cuts a pattern above 32 characters into parts, and lets any part match. */
const MAX_LETTERS = 30;
const CACHE_SIZE = 32;

/** What a typed word may match: only itself, also a word that it begins, or also with a typo. */
export type Tolerance = 'word' | 'prefix' | 'typo';

/** The words that a typed word may stand for. */
export interface Meanings {
  ids: number[];
  /** By word id; `COST.none` for every other word. */
  costs: Uint8Array;
}

export interface Vocabulary {
  has(typed: string): boolean;
  hasStart(typed: string): boolean;
  findMeanings(typed: string, tolerance: Tolerance): Meanings;
}

export function createVocabulary({ spellings, arrays }: SearchIndex): Vocabulary {
  const wordCount = getListCount(arrays.namePostings);
  const getTypoFinder = lazy(() => createTypoFinder(spellings));
  /** One address is read in several ways, which share most of their words. */
  const cache = new Map<string, Meanings>();

  /** The index of the first spelling that does not sort before `text`. */
  function findLowerBound(text: string): number {
    let low = 0;
    let high = spellings.length;
    while (low < high) {
      const middle = (low + high) >> 1;
      if (spellings[middle]! < text) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  function addMeaning({ ids, costs }: Meanings, spelling: number, cost: number): void {
    const id = arrays.spellingWords[spelling]!;
    if (costs[id] === COST.none) ids.push(id);
    costs[id] = Math.min(costs[id]!, cost);
  }

  function findLiteralMeanings(typed: string, allowPrefix: boolean): Meanings {
    const meanings: Meanings = { ids: [], costs: new Uint8Array(wordCount).fill(COST.none) };
    let index = findLowerBound(typed);
    for (; spellings[index] === typed; index++) {
      addMeaning(meanings, index, arrays.isRespelling[index] ? COST.respelled : COST.exact);
    }
    const end = allowPrefix ? findLowerBound(`${typed}\uffff`) : index;
    for (; index < end; index++) addMeaning(meanings, index, COST.halfTyped);
    return meanings;
  }

  function findMeaningsWithTypos(typed: string): Meanings {
    const meanings = findLiteralMeanings(typed, true);
    function addTypos(maxErrors: number, whole: boolean, cost: number): void {
      for (const index of getTypoFinder()(typed, { maxErrors, whole }))
        addMeaning(meanings, index, cost);
    }

    const mayBeHalfTyped = typed.length >= MIN_LETTERS.halfTypedTypo && meanings.ids.length === 0;
    for (const swapped of swapsOf(typed)) {
      for (let index = findLowerBound(swapped); spellings[index]?.startsWith(swapped); index++) {
        if (spellings[index] === swapped) addMeaning(meanings, index, COST.typo);
        else if (mayBeHalfTyped) addMeaning(meanings, index, COST.typo + COST.halfTyped);
        else break;
      }
    }
    addTypos(1, true, COST.typo);
    if (mayBeHalfTyped) addTypos(1, false, COST.typo + COST.halfTyped);
    if (typed.length >= MIN_LETTERS.twoTypos && meanings.ids.length === 0) {
      addTypos(2, true, COST.twoTypos);
    }
    return meanings;
  }

  function findMeanings(typed: string, tolerance: Tolerance): Meanings {
    const key = `${tolerance} ${typed}`;
    const cached = cache.get(key);
    if (cached) return cached;

    // A wrong digit is another house, not a typo.
    const allowTypos = tolerance === 'typo' && typed.length <= MAX_LETTERS && !/\d/.test(typed);
    const meanings = allowTypos
      ? findMeaningsWithTypos(typed)
      : findLiteralMeanings(typed, tolerance !== 'word');
    if (cache.size >= CACHE_SIZE) cache.clear();
    cache.set(key, meanings);
    return meanings;
  }

  return {
    has: typed => spellings[findLowerBound(typed)] === typed,
    hasStart: typed => spellings[findLowerBound(typed)]?.startsWith(typed) ?? false,
    findMeanings,
  };
}
