/** Each usual ending of a street's name, as maps write it and as only people do. */
const ENDINGS = [
  { plain: 'gate', mapped: ['gate', 'gata', 'gaten', 'gt'], typed: ['g', 'street'] },
  { plain: 'vei', mapped: ['vei', 'veien', 'veg', 'vegen'], typed: ['vn', 'v', 'road'] },
  { plain: 'plass', mapped: ['plass', 'plassen'], typed: ['pl'] },
  { plain: 'alle', mapped: ['alle', 'alleen'], typed: [] },
  { plain: 'torg', mapped: ['torg', 'torget', 'torv', 'torvet'], typed: [] },
];

const MAPPED_FORMS = ENDINGS.flatMap(({ plain, mapped }) => mapped.map(form => ({ plain, form })));
const ALL_FORMS = ENDINGS.flatMap(({ plain, mapped, typed }) =>
  [...mapped, ...typed].map(form => ({ plain, form })),
);

interface SplitWord {
  /** Empty when the word is only the ending. */
  stem: string;
  /** In its plain form. */
  ending: string;
}

function listSplits(word: string, forms: typeof ALL_FORMS): SplitWord[] {
  return forms
    .filter(({ form }) => word.endsWith(form))
    .map(({ plain, form }) => ({ stem: word.slice(0, -form.length), ending: plain }));
}

export function splitMappedEnding(word: string): SplitWord | undefined {
  return listSplits(word, MAPPED_FORMS)[0];
}

export function isStreetEnding(word: string): boolean {
  return ALL_FORMS.some(({ form }) => form === word);
}

/**
 * `words` with one street ending set apart and in its plain form, for each word that may have one.
 * "Storgata", "Storgaten" and "Storgt" all become "stor gate".
 */
export function listPlainEndingReadings(words: string[]): { text: string; parts: string[] }[] {
  return words.flatMap((word, index) =>
    listSplits(word, ALL_FORMS)
      .filter(({ ending }) => ending !== word)
      .map(({ stem, ending }) => ({
        text: [...words.slice(0, index), stem, ending, ...words.slice(index + 1)].join(' '),
        parts: [stem, ending],
      })),
  );
}
