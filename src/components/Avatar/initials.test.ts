import { expect, it } from 'vitest';
import { initialsOf } from './initials';

it.each([
  ['Kari Nordmann', 'KN'],
  ['  åse  marie ødegård ', 'ÅØ'],
  ['Ola', 'O'],
  ['', ''],
])('gives the initials of "%s"', (name, initials) => {
  expect(initialsOf(name)).toBe(initials);
});
