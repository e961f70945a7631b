import { expect, it } from 'vitest';
import { parseKroner, takeBackSchema } from './forms';

it.each([
  ['350', 35_000],
  [' 1 200 ', 120_000],
  ['349,50', 34_950],
  ['19.9', 1990],
  ['Kr. 350,-', 35_000],
  ['350 NOK', 35_000],
  ['1.200', null],
  ['1,200', null],
  ['-50', null],
  ['', null],
])('reads "%s" as %s øre', (text, ore) => {
  expect(parseKroner(text)).toBe(ore);
});

it('asks for an amount within the deposit and a reason, but only when some is kept', () => {
  const faults = (keeping: boolean, amount: string, reason: string) =>
    takeBackSchema(50_000)
      .safeParse({ keeping, amount, reason })
      .error?.issues.flatMap(({ path }) => path) ?? [];
  expect(faults(false, '', '')).toEqual([]);
  expect(faults(true, '500', 'Flat tyre')).toEqual([]);
  expect(faults(true, '500,01', ' ')).toEqual(['amount', 'reason']);
  expect(faults(true, '0', 'Flat tyre')).toEqual(['amount']);
});
