import { expect, it } from 'vitest';
import { findPaintName, translateColour } from './vehicleColours';

it('translates a colour in both directions', () => {
  expect(translateColour('Black', 'nb')).toBe('Svart');
  expect(translateColour('Grønn', 'en')).toBe('Green');
});

it('ignores case and surrounding whitespace', () => {
  expect(translateColour(' BLÅ ', 'en')).toBe('Blue');
});

it('returns an unknown colour unchanged', () => {
  expect(translateColour('Midnattsblå', 'en')).toBe('Midnattsblå');
});

it.each([
  [' BLACK ', 'black'],
  ['Sort metallic', 'black'],
  ['Dark blue', 'blue'],
  ['Mørkeblå', 'blue'],
  ['Hvit/rød', 'white'],
  ['Multicoloured', null],
  ['', null],
])('finds the paint for "%s"', (colour, expected) => {
  expect(findPaintName(colour)).toBe(expected);
});
