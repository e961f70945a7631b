import type { Language } from '../shared/language';

const COLOUR_NAMES = [
  { paint: 'black', en: 'Black', nb: 'Svart' },
  { paint: 'black', en: 'Black', nb: 'Sort' },
  { paint: 'white', en: 'White', nb: 'Hvit' },
  { paint: 'grey', en: 'Grey', nb: 'Grå' },
  { paint: 'grey', en: 'Gray', nb: 'Grå' },
  { paint: 'silver', en: 'Silver', nb: 'Sølv' },
  { paint: 'blue', en: 'Blue', nb: 'Blå' },
  { paint: 'red', en: 'Red', nb: 'Rød' },
  { paint: 'green', en: 'Green', nb: 'Grønn' },
  { paint: 'yellow', en: 'Yellow', nb: 'Gul' },
  { paint: 'orange', en: 'Orange', nb: 'Oransje' },
  { paint: 'brown', en: 'Brown', nb: 'Brun' },
] as const;

export type PaintName = (typeof COLOUR_NAMES)[number]['paint'];

/** `colour` is the operator's free text in either language. An unknown name is returned as is. */
export function translateColour(colour: string, language: Language): string {
  const normalised = colour.trim().toLowerCase();
  const names = COLOUR_NAMES.find(({ en, nb }) =>
    [en, nb].some(name => name.toLowerCase() === normalised),
  );
  return names?.[language] ?? colour;
}

/** The first known colour that `colour` names, also as in "Dark blue" or "Mørkeblå". */
export function findPaintName(colour: string): PaintName | null {
  for (const word of colour.toLowerCase().split(/[^a-zæøå]+/)) {
    const names = COLOUR_NAMES.find(
      ({ en, nb }) => word === en.toLowerCase() || word.endsWith(nb.toLowerCase()),
    );
    if (names) return names.paint;
  }
  return null;
}
