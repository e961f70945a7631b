import { expect, it } from 'vitest';
import { getRevealOffset, getSnapPoints, sheetHeights } from './sheetHeights';

const phone = {
  area: 700,
  handle: 100,
  content: 900,
  peek: 200,
  minPeek: 0,
  mapClearance: 220,
  topClearance: 60,
};

it('shows the peek when collapsed and fills the room when expanded', () => {
  expect(sheetHeights(phone)).toEqual([300, 640]);
});

it('grows no further than its content', () => {
  expect(sheetHeights({ ...phone, content: 300 })).toEqual([300, 400]);
});

it('has one height when nearly everything shows already', () => {
  expect(sheetHeights({ ...phone, content: 210 })).toEqual([310]);
});

it('gives up the peek for the map, but never the handle', () => {
  expect(sheetHeights({ ...phone, area: 400 })).toEqual([180, 340]);
  expect(sheetHeights({ ...phone, area: 400, handle: 250 })).toEqual([250, 340]);
});

it('covers the map clearance to keep minPeek visible', () => {
  expect(sheetHeights({ ...phone, area: 400, minPeek: 120 })).toEqual([220, 340]);
});

it('converts heights to percentages of the area', () => {
  expect(getSnapPoints(400, 100, 300)).toEqual(['25%', '75%']);
});

it('returns two distinct snap points for a single height', () => {
  expect(getSnapPoints(400, 100)).toEqual(['25%', '25.25%']);
});

it.each([
  ['is in view', { top: 120, bottom: 180 }, 100],
  ['lies below', { top: 300, bottom: 360 }, 160],
  ['lies above', { top: 20, bottom: 80 }, 20],
  ['is taller than the view', { top: 150, bottom: 500 }, 150],
])('scrolls as little as it can to a range that %s', (_case, range, expectedOffset) => {
  expect(getRevealOffset(range, 100, 200)).toBe(expectedOffset);
});
