import { COST } from './costs';
import type { Vocabulary } from './vocabulary';

/** With fewer letters than these, joining and splitting find too many names. */
const MIN_JOINED = 4;
const MIN_PART = 3;

export interface Respacing {
  words: string[];
  extraCost: number;
}

/**
 * Other ways to read the words if one space went wrong: one too many ("lille hammer"), missing
 * ("akerbrygge"), misplaced ("akerb rygge") or hit as a letter ("akernbrygge").
 */
export function respacingsOf(words: string[], vocabulary: Vocabulary): Respacing[] {
  const found: Respacing[] = [];

  function replace(at: number, count: number, parts: string[], extraCost: number) {
    found.push({ words: [...words.slice(0, at), ...parts, ...words.slice(at + count)], extraCost });
  }

  function splitsOf(text: string, skipped: number): string[][] {
    const splits: string[][] = [];
    for (let cut = MIN_PART; cut + skipped + MIN_PART <= text.length; cut++) {
      const [head, tail] = [text.slice(0, cut), text.slice(cut + skipped)];
      if (vocabulary.has(head) && vocabulary.hasStart(tail)) splits.push([head, tail]);
    }
    return splits;
  }

  words.forEach((word, at) => {
    if (/\d/.test(word)) return;
    for (const parts of splitsOf(word, 0)) replace(at, 1, parts, COST.respaced);
    for (const parts of splitsOf(word, 1)) replace(at, 1, parts, COST.typo);

    const joined = word + (words[at + 1] ?? '');
    if (joined === word || joined.length < MIN_JOINED) return;
    if (vocabulary.hasStart(joined)) replace(at, 2, [joined], COST.respaced);
    for (const parts of splitsOf(joined, 0)) {
      if (parts[0] !== word) replace(at, 2, parts, COST.typo);
    }
  });
  return found;
}
