import type { PlaceKind } from '@domain/shared/places';
import type { Place } from '../places/place';
import { packByKey, packLists, type PackedLists } from './packedLists';
import { spellingsOf, wordsOf } from './words';

/** What people add to any name: "Bryggen i Bergen", "Oslo city centre". They get the first word ids. */
export const FILLERS = wordsOf(
  'i på ved til in at to the sentrum kommune city centre center Norge Noreg Norway',
);

const KIND_WORDS: Partial<Record<PlaceKind, string>> = {
  airport: 'lufthavn lufthamn flyplass flyplassen airport',
  station: 'stasjon togstasjon jernbanestasjon sentralstasjon tog station train railway central',
  harbour:
    'havn hamn gjestehavn kai brygge ferjekai fergekai båt harbour harbor port quay pier marina ferry',
  hotel: 'hotell hotel',
  restaurant: 'restaurant',
};

/**
 * An entry is one of a row's names. Its context is the other words that may be typed with it: the
 * municipality, the kind and the row's other names.
 */
export interface IndexArrays {
  spellingWords: Uint32Array;
  /** 1 for a spelling without the word's æ, ø or å. */
  isRespelling: Uint8Array;
  /** By word id, the entries that have the word in their name. */
  namePostings: PackedLists;
  contextPostings: PackedLists;
  entryWords: PackedLists;
  entryContexts: Uint32Array;
  entryRows: Uint32Array;
  isAlias: Uint8Array;
  contextWords: PackedLists;
  rowLats: Float32Array;
  rowLngs: Float32Array;
  rowSizes: Float32Array;
  isForeign: Uint8Array;
}

export interface SearchIndex {
  /** Sorted. */
  spellings: string[];
  arrays: IndexArrays;
}

interface Entry {
  row: number;
  words: number[];
  context: number;
  isAlias: boolean;
}

/** `listVariants` gives further ways to write each name, which count as aliases. */
export function buildSearchIndex(
  rows: readonly Place[],
  listVariants: (name: string) => string[] = () => [],
): SearchIndex {
  const wordIds = new Map(FILLERS.map((word, id) => [word, id]));
  const contextIds = new Map<string, number>();
  const contexts: number[][] = [];
  const entries: Entry[] = [];

  function getWordId(word: string): number {
    if (!wordIds.has(word)) wordIds.set(word, wordIds.size);
    return wordIds.get(word)!;
  }

  /** Most streets of a town have the same context, and share it. */
  function getContextId(place: Place, otherNames: string[]): number {
    const { municipality, municipalityEn, keywords, kind } = place;
    const text = [municipality, municipalityEn, keywords, KIND_WORDS[kind], ...otherNames].join(
      ' ',
    );
    if (!contextIds.has(text)) {
      contextIds.set(text, contexts.length);
      contexts.push([...new Set(wordsOf(text))].map(getWordId));
    }
    return contextIds.get(text)!;
  }

  rows.forEach((place, row) => {
    const ownNames = place.nameEn ? [place.name, place.nameEn] : [place.name];
    const names = [...ownNames, ...(place.aliases ?? [])];
    for (const name of names) {
      const otherNames = names.filter(other => other !== name);
      const context = getContextId(place, otherNames);
      for (const variant of [name, ...listVariants(name)]) {
        const words = wordsOf(variant).map(getWordId);
        entries.push({ row, words, context, isAlias: !ownNames.includes(variant) });
      }
    }
  });

  const packPostings = (listWords: (entry: Entry) => number[]) =>
    packByKey(wordIds.size, visit =>
      entries.forEach((entry, index) => listWords(entry).forEach(word => visit(word, index))),
    );
  const spellings = [...wordIds]
    .flatMap(([word, id]) => spellingsOf(word).map(text => ({ text, word, id })))
    .sort((a, b) => (a.text < b.text ? -1 : Number(a.text > b.text)));

  return {
    spellings: spellings.map(({ text }) => text),
    arrays: {
      spellingWords: Uint32Array.from(spellings, ({ id }) => id),
      isRespelling: Uint8Array.from(spellings, ({ text, word }) => Number(text !== word)),
      namePostings: packPostings(({ words }) => words),
      contextPostings: packPostings(({ context }) => contexts[context]!),
      entryWords: packLists(entries.map(({ words }) => words)),
      entryContexts: Uint32Array.from(entries, ({ context }) => context),
      entryRows: Uint32Array.from(entries, ({ row }) => row),
      isAlias: Uint8Array.from(entries, ({ isAlias }) => Number(isAlias)),
      contextWords: packLists(contexts),
      rowLats: Float32Array.from(rows, ({ lat }) => lat),
      rowLngs: Float32Array.from(rows, ({ lng }) => lng),
      rowSizes: Float32Array.from(rows, ({ size }) => size),
      isForeign: Uint8Array.from(rows, ({ foreign }) => Number(foreign ?? false)),
    },
  };
}
