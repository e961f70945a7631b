import type { Place } from '../places/place';
import type { SearchOptions } from '../types';
import { createCatalogue, type Catalogue, type Entry } from './catalogue';
import { COST } from './costs';
import { createRanking, type Match, type Ranking } from './ranking';
import { respacingsOf } from './respacing';
import type { Meanings } from './vocabulary';
import { wordsOf } from './words';

export const DEFAULT_LIMIT = 10;
/** Well above the longest address. Longer text names no place. */
const MAX_WORDS = 16;
const MAX_CHARACTERS = 300;
/** The fewest letters of a word with a typo. Other words beside it make a guess safer. */
const MIN_TYPO_LETTERS = { alone: 3, amongOthers: 2 };

export type Search<Row> = (text: string, options?: SearchOptions) => Match<Row>[];

interface TypedWord extends Meanings {
  /** What the word costs when it is read as a filler, which fits every place. */
  fillerCost: number;
}

/** Indexes the rows for search as people type. docs/places.md tells how it ranks. */
export function createSearch<Row extends Place>(rows: readonly Row[]): Search<Row> {
  const catalogue = createCatalogue(rows);

  return (text, { near, limit = DEFAULT_LIMIT } = {}) => {
    const words = searchedWords(text);
    if (words.length === 0) return [];
    const ranking = createRanking<Row>(limit, near);
    const costAt = (rank: number) => ranking.best[rank]?.cost ?? Infinity;

    collect(catalogue, ranking, { words });
    // The text is a name in full, so guesses at slips would only be noise.
    if (costAt(0) <= COST.alias) return ranking.best;

    for (const respaced of respacingsOf(words, catalogue.vocabulary)) {
      collect(catalogue, ranking, respaced);
    }
    if (costAt(limit - 1) >= COST.typo) collect(catalogue, ranking, { words, allowTypos: true });
    return ranking.best;
  };
}

/** None, for a text too long to be a name. */
export function searchedWords(text: string): string[] {
  const words = text.length > MAX_CHARACTERS ? [] : wordsOf(text);
  return words.length > MAX_WORDS ? [] : words;
}

interface Reading {
  words: string[];
  extraCost?: number;
  allowTypos?: boolean;
}

/** Offers the ranking every place that fits one reading of the text. */
function collect<Row extends Place>(
  { vocabulary, entriesWith, fillers }: Catalogue<Row>,
  ranking: Ranking<Row>,
  { words, extraCost = 0, allowTypos = false }: Reading,
): void {
  const minLetters = words.length > 1 ? MIN_TYPO_LETTERS.amongOthers : MIN_TYPO_LETTERS.alone;
  // Longest first, so that the "s" of "s stavanger" doesn't take the word that "stavanger" needs.
  const typed = [...words]
    .sort((a, b) => b.length - a.length)
    .map(word => vocabulary.meaningsOf(word, allowTypos && word.length >= minLetters))
    .map(({ ids, costs }) => ({ ids, costs, fillerCost: cheapest(fillers, costs) }));

  for (const id of rarestMeanings(typed, entriesWith)) {
    for (const entry of entriesWith[id]!) {
      const score = scoreEntry(entry, typed);
      if (!score) continue;
      const isExact = score.isExact && extraCost < COST.typo;
      ranking.offer(entry.row, score.cost + extraCost, isExact ? 'exact' : 'partial');
    }
  }
}

/** Every word but a filler must fit, so the places with the rarest word are all there is to try. */
function rarestMeanings(typed: TypedWord[], entriesWith: unknown[][]): number[] {
  const [rarest] = typed
    .filter(word => word.fillerCost === COST.none)
    .map(({ ids }) => ({ ids, count: ids.reduce((sum, id) => sum + entriesWith[id]!.length, 0) }))
    .sort((a, b) => a.count - b.count);
  return rarest?.ids ?? [...new Set(typed.flatMap(word => word.ids))];
}

function cheapest(ids: number[], costs: Uint8Array): number {
  let least: number = COST.none;
  for (const id of ids) least = Math.min(least, costs[id]!);
  return least;
}

/** Null unless every typed word fits, and one is in the name or spells out a context word. */
function scoreEntry(
  { row, words, context, isAlias }: Entry<Place>,
  typed: TypedWord[],
): { cost: number; isExact: boolean } | null {
  let hasInexactWord = false;
  let total = 0;
  let takenBits = 0;
  let takenCount = 0;
  let namesContext = false;

  for (const { costs, fillerCost } of typed) {
    const inContext = cheapest(context, costs);
    namesContext ||= inContext <= COST.respelled;
    const outsideName = Math.min(inContext, fillerCost) + COST.context;

    let inName: number = COST.none;
    let position = 0;
    for (let at = 0; at < words.length; at++) {
      if (costs[words[at]!]! >= inName || takenBits & (1 << at)) continue;
      inName = costs[words[at]!]!;
      position = at;
    }
    if (Math.min(inName, outsideName) >= COST.none) return null;
    hasInexactWord ||= Math.min(inName, outsideName) >= COST.halfTyped;

    // "troms" is the start of Tromsø before it is the county.
    if (inName <= outsideName || (takenCount === 0 && inName === COST.halfTyped)) {
      total += inName;
      hasInexactWord ||= inName >= COST.halfTyped;
      takenBits |= 1 << position;
      takenCount++;
    } else {
      total += outsideName;
    }
  }

  if (takenCount === 0 && !namesContext) return null;
  if (takenCount === 0) total += COST.unnamed;
  else if (takenCount < words.length) total += COST.wordsLeft;
  // While a name is being typed, size alone decides: "gard" is Gardermoen.
  const isBeingTyped = total >= COST.halfTyped && total < COST.typo;
  if (isAlias && !isBeingTyped) total += COST.alias;
  if (row.foreign) total += COST.foreign;
  return { cost: total, isExact: !hasInexactWord && takenCount === words.length };
}
