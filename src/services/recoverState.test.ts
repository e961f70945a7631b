import { expect, test } from 'vitest';
import { z } from 'zod';
import { recoverState } from './recoverState';

const itemSchema = z.object({ id: z.string() });
const schema = z.object({
  list: z.array(itemSchema).nullable(),
  byId: z.record(z.string(), itemSchema),
  current: itemSchema.nullable(),
});
const initial = { list: null, byId: {}, current: null };
const stored = { list: [{ id: 'a' }], byId: { a: { id: 'a' } }, current: { id: 'a' } };

test('an invalid list entry is omitted, and the others are kept', () => {
  expect(recoverState(schema, { ...stored, list: [{ id: 7 }, { id: 'a' }] }, initial)).toEqual(
    stored,
  );
});

test('an invalid record entry is omitted, and the others are kept', () => {
  expect(recoverState(schema, { ...stored, byId: { ...stored.byId, b: {} } }, initial)).toEqual(
    stored,
  );
});

test('an invalid field takes its initial value, and the others are kept', () => {
  expect(recoverState(schema, { ...stored, current: { id: 7 } }, initial)).toEqual({
    ...stored,
    current: null,
  });
});

test('a field added since the state was stored takes its initial value', () => {
  expect(recoverState(schema, { list: stored.list }, initial)).toEqual({
    ...initial,
    list: stored.list,
  });
});
