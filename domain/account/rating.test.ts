import { expect, it } from 'vitest';
import { shownRating, withStars } from './rating';

it('shows no rating below five', () => {
  expect(shownRating([5, 5, 5, 5])).toBeNull();
  expect(shownRating([5, 5, 5, 5, 4])).toBe(4.8);
});

it('rounds the mean half up to one decimal', () => {
  expect(shownRating([...Array(13).fill(4), ...Array(7).fill(5)])).toBe(4.4);
});

it('counts only the last hundred', () => {
  const given = [...Array(50).fill(1), ...Array(100).fill(5)];
  expect(shownRating(given.reduce(withStars, []))).toBe(5);
  expect(shownRating(given.slice(0, -2).reduce(withStars, []))).toBe(4.9);
});
