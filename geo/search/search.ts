import { distanceM } from '@domain/shared/geometry';
import { DISTANT_PLACE_M } from '@domain/shared/places';
import type { Place } from '../places/place';
import type { SearchOptions } from '../types';
import { COST } from './costs';
import { getListLength, type PackedLists } from './packedLists';
import { getRankingWeight, Ranking, type Match } from './ranking';
import { respacingsOf } from './respacing';
import { scoreEntry, type TypedWord } from './scoring';
import { buildSearchIndex, FILLERS, type IndexArrays, type SearchIndex } from './searchIndex';
import { createVocabulary, type Tolerance, type Vocabulary } from './vocabulary';
import { wordsOf } from './words';

export const DEFAULT_LIMIT = 10;
/** Well above the longest address. Longer text names no place. */
const MAX_WORDS = 16;
const MAX_CHARACTERS = 300;
/** More one-letter words than this are not expanded, since each is the prefix of thousands. */
const MAX_INITIAL_COUNT = 3;
/** The fewest letters of a word with a typo. Other words beside it make a guess safer. */
const MIN_TYPO_LETTERS = { alone: 3, amongOthers: 2 };

export interface MatchOptions extends SearchOptions {
  /** The default is `typo`. */
  tolerance?: Tolerance;
  /** Words of the text that match only themselves, whatever `tolerance` is. */
  wholeWords?: string[];
  /** Adds `COST.distant` where it applies. For names that recur in every town. */
  prefersNearby?: boolean;
}

export type Search<Row> = (text: string, options?: MatchOptions) => Match<Row>[];

/** Indexes `rows` for search as people type. docs/places.md tells how it ranks. */
export function createSearch<Row extends Place>(rows: readonly Row[]): Search<Row> {
  return resolveRows(createIndexSearch(buildSearchIndex(rows)), index => rows[index]!);
}

export function resolveRows<Row>(
  search: Search<number>,
  getRow: (index: number) => Row,
): Search<Row> {
  return (text, options) =>
    search(text, options).map(match => ({ ...match, row: getRow(match.row) }));
}

/** Its matches hold the rows' indexes. */
export function createIndexSearch(index: SearchIndex): Search<number> {
  const { arrays } = index;
  const vocabulary = createVocabulary(index);

  return (text, options = {}) => {
    const {
      near,
      limit = DEFAULT_LIMIT,
      tolerance = 'typo',
      wholeWords = [],
      prefersNearby = false,
    } = options;
    const ranking = new Ranking<number>(limit);

    function collectMatches(words: string[], wordTolerance: Tolerance, extraCost = 0): void {
      const typed = lookUpWords(vocabulary, words, wordTolerance, wholeWords);
      forEachCandidate(arrays, typed, entry => {
        const score = scoreEntry(arrays, entry, typed);
        if (!score || score.cost + extraCost > ranking.getCostLimit()) return;
        const row = arrays.entryRows[entry]!;
        const awayM = near
          ? distanceM(near, { lat: arrays.rowLats[row]!, lng: arrays.rowLngs[row]! })
          : 0;
        const isDistant = prefersNearby && awayM > DISTANT_PLACE_M && !score.namesContext;
        ranking.offer({
          row,
          cost: score.cost + extraCost + (isDistant ? COST.distant : 0),
          weight: getRankingWeight(arrays.rowSizes[row]!, awayM),
          type: score.isExact && extraCost < COST.typo ? 'exact' : 'partial',
          isDistant,
        });
      });
    }

    const words = searchedWords(text);
    if (words.length === 0) return [];
    collectMatches(words, tolerance === 'word' ? 'word' : 'prefix');
    // The text is a name in full, so guesses at typos would only be noise.
    const lowestCost = ranking.best[0]?.cost ?? Infinity;
    if (tolerance === 'word' || lowestCost <= COST.alias) return ranking.best;

    for (const respaced of respacingsOf(words, vocabulary)) {
      collectMatches(respaced.words, 'prefix', respaced.extraCost);
    }
    if (tolerance === 'typo' && ranking.getCostLimit() >= COST.typo) collectMatches(words, 'typo');
    return ranking.best;
  };
}

/** None, for a text too long to be a name. */
export function searchedWords(text: string): string[] {
  const words = text.length > MAX_CHARACTERS ? [] : wordsOf(text);
  return words.length > MAX_WORDS ? [] : words;
}

function lookUpWords(
  vocabulary: Vocabulary,
  words: string[],
  tolerance: Tolerance,
  wholeWords: string[],
): TypedWord[] {
  const minLetters = words.length > 1 ? MIN_TYPO_LETTERS.amongOthers : MIN_TYPO_LETTERS.alone;
  const initials = words.filter(word => /^\D$/.test(word));
  const literalWords =
    initials.length > MAX_INITIAL_COUNT ? [...wholeWords, ...initials] : wholeWords;

  function getTolerance(word: string): Tolerance {
    if (literalWords.includes(word)) return 'word';
    return tolerance === 'typo' && word.length < minLetters ? 'prefix' : tolerance;
  }

  // Longest first, so that the "s" of "s stavanger" doesn't take the word that "stavanger" needs.
  const longestFirst = [...words].sort((a, b) => b.length - a.length);
  return longestFirst.map(word => {
    const { ids, costs } = vocabulary.findMeanings(word, getTolerance(word));
    return { ids, costs, fillerCost: Math.min(...costs.subarray(0, FILLERS.length)) };
  });
}

/** Every word but a filler must fit, so the entries with the rarest word are the only candidates. */
function forEachCandidate(
  { namePostings, contextPostings }: IndexArrays,
  typed: TypedWord[],
  visit: (entry: number) => void,
): void {
  const countEntries = ({ ids }: TypedWord) =>
    ids.reduce(
      (sum, id) => sum + getListLength(namePostings, id) + getListLength(contextPostings, id),
      0,
    );
  const [rarest] = typed
    .filter(word => word.fillerCost === COST.none)
    .map(word => ({ word, entryCount: countEntries(word) }))
    .sort((a, b) => a.entryCount - b.entryCount);

  function visitList(postings: PackedLists, id: number): void {
    for (let index = postings[id]!; index < postings[id + 1]!; index++) visit(postings[index]!);
  }

  for (const { ids, costs } of rarest ? [rarest.word] : typed) {
    for (const id of ids) {
      visitList(namePostings, id);
      // Part of a context word matches only beside another word.
      if ((rarest && typed.length > 1) || costs[id]! <= COST.respelled)
        visitList(contextPostings, id);
    }
  }
}
