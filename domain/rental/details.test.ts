import { expect, it } from 'vitest';
import { EQUIPMENT_CODES, EQUIPMENT_NAMES, vehicleDetailFields } from './details';

const { description, equipment, photoUrls } = vehicleDetailFields;

it.each([
  [' Fin båt ', { en: 'Fin båt', nb: 'Fin båt' }],
  [
    { EN: 'Nice', no: 'Fin' },
    { en: 'Nice', nb: 'Fin' },
  ],
  [
    { en: 'Nice', nb: ' ' },
    { en: 'Nice', nb: 'Nice' },
  ],
  ['', null],
  [null, null],
  [undefined, null],
])('reads the description %o as %o', (typed, expected) => {
  expect(description.parse(typed)).toEqual(expected);
});

it.each([[['helmet', 'lock']], ['Helmets; LOCK,'], ['hjelm og lås'], ['Hjelm, laas, helmet']])(
  'reads the equipment %o',
  typed => {
    expect(equipment.parse(typed)).toEqual(['helmet', 'lock']);
  },
);

it.each(['en', 'nb'])('knows all equipment by its name in %s', language => {
  expect(equipment.parse(EQUIPMENT_CODES.map(code => EQUIPMENT_NAMES[code][language]))).toEqual(
    EQUIPMENT_CODES,
  );
});

it.each([' ', ', ', ',', '\n'])('splits photo addresses at %j', separator => {
  const urls = ['https://example.com/A-1.jpg?crop=1,2', 'https://example.com/b.jpg'];
  expect(photoUrls.parse(urls.join(separator))).toEqual(urls);
});

it.each([
  ['unknown equipment', equipment, 'jacuzzi'],
  ['a photo without https', photoUrls, 'http://example.com/a.jpg'],
  ['an unknown language', description, { sv: 'Fin båt' }],
])('refuses %s', (_name, schema, typed) => {
  expect(schema.safeParse(typed).success).toBe(false);
});
