import fc from 'fast-check';
import { expect, it } from 'vitest';
import { MINUTE } from '../shared/time';
import { getBookingReference, parseBookingReference } from './reference';

const CREATED_AT = Date.UTC(2027, 1, 1, 9);

it('keeps the reference that receipts have already stated', () => {
  expect(getBookingReference({ id: 'ride', createdAt: CREATED_AT })).toBe('3HQW-WYCF');
});

it('parses any reference to the minute in which its booking was made', () => {
  const instants = fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2083, 0) });
  fc.assert(
    fc.property(fc.string(), instants, (id, createdAt) => {
      const reference = getBookingReference({ id, createdAt });
      expect(parseBookingReference(reference)).toEqual({
        reference,
        createdFrom: createdAt - (createdAt % MINUTE),
      });
    }),
    { seed: 1 },
  );
});

it('gives similar ids of one minute different references', () => {
  const references = Array.from({ length: 30 }, (_, index) =>
    getBookingReference({ id: `ride-${index}`, createdAt: CREATED_AT }),
  );
  expect(new Set(references).size).toBe(30);
});

it.each(['3H01-W7K2', '3h01w7k2', ' 3HOl – W7K2. ', '#3hoI w7 k2'])(
  'reads %j as 3H01-W7K2',
  text => {
    expect(parseBookingReference(text)?.reference).toBe('3H01-W7K2');
  },
);

it.each(['', '3H01-W7K', '3H01-W7K22', '3H01-W7KÅ'])('rejects %j', text => {
  expect(parseBookingReference(text)).toBeNull();
});
