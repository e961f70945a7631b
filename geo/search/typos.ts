import Fuse from 'fuse.js';
import { packByKey } from './packedLists';

const SHORTLIST = 24;
const LETTER_COUNT = 31;
const PAIR_COUNT = LETTER_COUNT ** 2;
/** Longer words are indexed as this long. */
const MAX_LENGTH = 32;

export interface Likeness {
  maxErrors: number;
  /** False when the typed text may be only the start of the word. */
  whole: boolean;
}

/** Gives the positions of the words that are within some wrong, missing or extra letters. */
export type TypoFinder = (typed: string, likeness: Likeness) => number[];

/** fuse.js finds a pattern anywhere in a text. The marks tie it to the word's ends. */
const marked = (word: string, whole = true) => `^${word}${whole ? '$' : ''}`;

/** Numbers a to z, æ, ø and å from 1, and gives all digits one number. 0 is a word's end. */
function getLetterNumber(word: string, index: number): number {
  const code = word.charCodeAt(index);
  return code >= 97 && code <= 122 ? code - 96 : 28 + 'æøå'.indexOf(word[index]!);
}

/** Visits each two neighbouring letters, as a number below `PAIR_COUNT`. */
function forEachLetterPair(word: string, whole: boolean, visit: (pair: number) => void): void {
  let previous = 0;
  for (let index = 0; index < word.length; index++) {
    const letter = getLetterNumber(word, index);
    visit(previous * LETTER_COUNT + letter);
    previous = letter;
  }
  if (whole) visit(previous * LETTER_COUNT);
}

/**
 * fuse.js reads every word that it is given, so it is given only the few that share the most
 * letter pairs with the typed one.
 */
export function createTypoFinder(words: readonly string[]): TypoFinder {
  const getKey = (pair: number, length: number) =>
    pair * (MAX_LENGTH + 1) + Math.min(length, MAX_LENGTH);
  // Keyed by length too, so that the words of a range of lengths are contiguous.
  const postings = packByKey(PAIR_COUNT * (MAX_LENGTH + 1), visit =>
    words.forEach((word, index) =>
      forEachLetterPair(word, true, pair => visit(getKey(pair, word.length), index)),
    ),
  );

  function listCandidates(typed: string, { maxErrors, whole }: Likeness): number[] {
    const pairs = new Set<number>();
    forEachLetterPair(typed, whole, pair => pairs.add(pair));
    // An error changes at most two pairs.
    const minSharedCount = Math.max(1, pairs.size - 2 * maxErrors);
    const maxLength = whole ? typed.length + maxErrors : MAX_LENGTH;
    const sharedCounts = new Uint8Array(words.length);
    const candidates: number[] = [];
    for (const pair of pairs) {
      const start = postings[getKey(pair, typed.length - maxErrors)]!;
      const end = postings[getKey(pair, maxLength) + 1]!;
      for (let index = start, previous = -1; index < end; index++) {
        const word = postings[index]!;
        if (word !== previous && ++sharedCounts[word]! === minSharedCount) candidates.push(word);
        previous = word;
      }
    }
    return candidates.sort((a, b) => sharedCounts[b]! - sharedCounts[a]!).slice(0, SHORTLIST);
  }

  return (typed, likeness) => {
    const positions = listCandidates(typed, likeness);
    const pattern = marked(typed, likeness.whole);
    const fuse = new Fuse(
      positions.map(position => marked(words[position]!)),
      {
        // The score is then errors ÷ length, with each skipped first letter as one error.
        distance: pattern.length,
        threshold: (likeness.maxErrors + 0.5) / pattern.length,
        ignoreLocation: likeness.whole,
        isCaseSensitive: true,
        shouldSort: false,
      },
    );
    return fuse.search(pattern).map(hit => positions[hit.refIndex]!);
  };
}

/** The word with each two neighbouring letters swapped: one slip, which fuse.js counts as two. */
export function swapsOf(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, at) => word.slice(0, at) + word[at + 1] + word[at] + word.slice(at + 2),
  );
}
