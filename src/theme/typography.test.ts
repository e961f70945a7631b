import { expect, it } from 'vitest';
import { combineTextScales, typeStyle } from './typography';

it('multiplies the system and profile scales, within 1 and 3.6', () => {
  expect(combineTextScales(1.5, 1.2)).toBeCloseTo(1.8);
  expect(combineTextScales(0.8, 1)).toBe(1);
  expect(combineTextScales(3.1, 1.5)).toBe(3.6);
});

it('scales body text in full and keeps titles above it', () => {
  expect(typeStyle('body', 1).fontSize).toBe(18);
  expect(typeStyle('body', 3.6).fontSize).toBeCloseTo(64.8);
  expect(typeStyle('title', 3.6).fontSize).toBeCloseTo(74.8);
});
