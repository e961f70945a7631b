import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  favouriteSchema,
  findFavourite,
  freeLabel,
  isEditApplied,
  refusalOfEdit,
  withEdit,
} from './favourites';

const place = (label: string, id = label) => ({ id, label, address: '', lat: 60, lng: 5 });

it('tells places of one name apart by municipality, then by number', () => {
  expect(freeLabel([], 'Vik', 'Sømna')).toBe('Vik');
  expect(freeLabel([place('VIK')], 'Vik', 'Sømna')).toBe('Vik, Sømna');
  expect(freeLabel([place('Vik'), place('Vik, Sømna')], 'Vik', 'Sømna')).toBe('Vik 2');
});

it('shortens a long name and keeps the municipality whole', () => {
  const name = 'Norsk Folkemuseum og Vikingtidsmuseet på Bygdøy';
  const first = freeLabel([], name, 'Oslo');
  expect(first).toBe('Norsk Folkemuseum og Vikingtidsmuseet p…');
  expect(freeLabel([place(first)], name, 'Oslo')).toBe('Norsk Folkemuseum og Vikingtidsmu…, Oslo');
});

it('finds an acceptable label for any name, twenty times over', () => {
  const text = fc.string({ unit: 'grapheme', maxLength: 80, size: 'max' });
  const starring = fc.property(text, text, (name, municipality) => {
    const places = [];
    for (let n = 0; n < 20; n++) {
      const added = favouriteSchema.parse(
        place(freeLabel(places, `Å${name}`, municipality), `${n}`),
      );
      expect(refusalOfEdit(places, { action: 'add', ...added })).toBeNull();
      expect(() => encodeURIComponent(added.label)).not.toThrow();
      places.push(added);
    }
  });
  fc.assert(starring, { seed: 7 });
});

it('gives the same list when an edit is applied twice', () => {
  const edits = [
    { action: 'add', ...place('Hytta') },
    { action: 'rename', id: 'Hjem', label: 'Heime' },
    { action: 'delete', id: 'Jobb' },
  ] as const;
  const once = edits.reduce(withEdit, [place('Hjem'), place('Jobb')]);
  expect(once.map(({ label }) => label)).toEqual(['Heime', 'Hytta']);
  expect(edits.reduce(withEdit, once)).toEqual(once);
});

const BRYGGEN = { ...place('Renamed'), address: 'Bryggen, Bergen' };

it.each([
  ['the place it was saved from', { label: 'Bryggen', lat: 60.00001 }, BRYGGEN],
  [
    'its name in another language',
    { label: 'Wharf', labels: { en: 'Wharf', nb: 'Bryggen' } },
    BRYGGEN,
  ],
  ['another place at the same position', { label: 'Bryggen kai' }, undefined],
  ['a neighbour of the same name', { label: 'Bryggen', lat: 60.0001 }, undefined],
])('matches a favourite by position and name: %s', (_title, fields, expected) => {
  expect(findFavourite([BRYGGEN], { lat: 60, lng: 5, ...fields })).toBe(expected);
});

it.each([
  { action: 'add', ...place('Hytta') },
  { action: 'rename', id: 'Hjem', label: 'Heime' },
  { action: 'delete', id: 'Hjem' },
] as const)('knows when the edit $action has been applied', edit => {
  const before = [place('Hjem')];
  expect([before, withEdit(before, edit)].map(list => isEditApplied(list, edit))).toEqual([
    false,
    true,
  ]);
});
