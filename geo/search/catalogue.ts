import type { PlaceKind } from '@domain/shared/places';
import type { Place } from '../places/place';
import { createVocabulary, type Vocabulary } from './vocabulary';
import { wordsOf } from './words';

/** What people add to any name: "Bryggen i Bergen", "Oslo city centre, Norway". */
const FILLERS = wordsOf(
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

/** One of a place's names, as word ids. */
export interface Entry<Row> {
  row: Row;
  words: number[];
  /** Other words that may be typed with the name: municipality, kind, the place's other names. */
  context: number[];
  isAlias: boolean;
}

export interface Catalogue<Row> {
  vocabulary: Vocabulary;
  /** By word id, the entries with that word in their name or context. */
  entriesWith: Entry<Row>[][];
  fillers: number[];
}

export function createCatalogue<Row extends Place>(rows: readonly Row[]): Catalogue<Row> {
  const ids = new Map<string, number>();
  const entriesWith: Entry<Row>[][] = [];
  const contexts = new Map<string, number[]>();

  function idOf(word: string): number {
    let id = ids.get(word);
    if (id === undefined) ids.set(word, (id = entriesWith.push([]) - 1));
    return id;
  }

  /** Most streets of a town have the same context, and share one array. */
  function contextOf(row: Row, otherNames: string[]): number[] {
    const parts = [row.municipality, row.municipalityEn, row.keywords, KIND_WORDS[row.kind]];
    const text = [...parts, ...otherNames].join(' ');
    let context = contexts.get(text);
    if (!context) contexts.set(text, (context = [...new Set(wordsOf(text))].map(idOf)));
    return context;
  }

  for (const row of rows) {
    const ownNames = row.nameEn ? [row.name, row.nameEn] : [row.name];
    const names = [...ownNames, ...(row.aliases ?? [])];
    for (const name of names) {
      const entry = {
        row,
        words: wordsOf(name).map(idOf),
        context: contextOf(
          row,
          names.filter(other => other !== name),
        ),
        isAlias: !ownNames.includes(name),
      };
      for (const id of [...entry.words, ...entry.context]) {
        const holders = entriesWith[id]!;
        if (holders.at(-1) !== entry) holders.push(entry);
      }
    }
  }

  const fillers = FILLERS.map(idOf);
  return { vocabulary: createVocabulary([...ids.keys()]), entriesWith, fillers };
}
