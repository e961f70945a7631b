import Fuse from 'fuse.js';

const SHORTLIST = 24;

export interface Likeness {
  maxErrors: number;
  /** False when the typed text may be only the start of the word. */
  whole: boolean;
}

/** Gives the positions of the words that are within some wrong, missing or extra letters. */
export type TypoFinder = (typed: string, likeness: Likeness) => number[];

/** fuse.js finds a pattern anywhere in a text. The marks tie it to the word's ends. */
const marked = (word: string, whole = true) => `^${word}${whole ? '$' : ''}`;

function letterPairs(text: string): Set<number> {
  const pairs = new Set<number>();
  for (let at = 1; at < text.length; at++) {
    pairs.add((text.charCodeAt(at - 1) << 8) | text.charCodeAt(at));
  }
  return pairs;
}

/**
 * fuse.js reads every word that it is given, so it is given only the few that share the most
 * letter pairs with the typed one.
 */
export function createTypoFinder(words: readonly string[]): TypoFinder {
  const wordsWithPair = new Map<number, number[]>();
  words.forEach((word, position) => {
    for (const pair of letterPairs(marked(word))) {
      const holders = wordsWithPair.get(pair);
      if (holders) holders.push(position);
      else wordsWithPair.set(pair, [position]);
    }
  });

  function shortlist(typed: string, { maxErrors, whole }: Likeness): number[] {
    const pairs = letterPairs(marked(typed, whole));
    const needed = Math.max(1, pairs.size - 2 * maxErrors); // An error spoils at most two pairs.
    const shared = new Uint8Array(words.length);
    const candidates: number[] = [];
    for (const pair of pairs) {
      for (const position of wordsWithPair.get(pair) ?? []) {
        if (++shared[position]! !== needed) continue;
        const extra = words[position]!.length - typed.length;
        if (extra >= -maxErrors && (!whole || extra <= maxErrors)) candidates.push(position);
      }
    }
    return candidates.sort((a, b) => shared[b]! - shared[a]!).slice(0, SHORTLIST);
  }

  return (typed, likeness) => {
    const positions = shortlist(typed, likeness);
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
