import type { Language } from '../shared/language';

const COLOUR_NAMES: Record<Language, string>[] = [
  { en: 'Black', nb: 'Svart' },
  { en: 'Black', nb: 'Sort' },
  { en: 'White', nb: 'Hvit' },
  { en: 'Grey', nb: 'Grå' },
  { en: 'Gray', nb: 'Grå' },
  { en: 'Silver', nb: 'Sølv' },
  { en: 'Blue', nb: 'Blå' },
  { en: 'Red', nb: 'Rød' },
  { en: 'Green', nb: 'Grønn' },
  { en: 'Yellow', nb: 'Gul' },
  { en: 'Orange', nb: 'Oransje' },
  { en: 'Brown', nb: 'Brun' },
];

/** `colour` is the operator's free text in either language. An unknown name is returned as is. */
export function translateColour(colour: string, language: Language): string {
  const normalised = colour.trim().toLowerCase();
  const names = COLOUR_NAMES.find(entry =>
    Object.values(entry).some(name => name.toLowerCase() === normalised),
  );
  return names?.[language] ?? colour;
}
