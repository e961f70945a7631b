import fc from 'fast-check';
import { expect, it } from 'vitest';
import { favouriteAt, favouriteSchema, freeLabel, refusalOfEdit, withEdit } from './favourites';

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

it('knows a starred place by where it is, and not its neighbour', () => {
  expect(favouriteAt([place('Hjem')], { lat: 60.00001, lng: 5 })?.label).toBe('Hjem');
  expect(favouriteAt([place('Hjem')], { lat: 60.0001, lng: 5 })).toBeUndefined();
});
