import { expect, test } from 'vitest';
import { mergeRanges } from './positions';

const parseRanges = text => text.split(' ').map(range => range.split('-'));

test.each([
  ['disjoint', 'u4x-u4y u40-u48', 'u40-u48 u4x-u4y'],
  ['touching', 'u48-u4h u40-u48', 'u40-u4h'],
  ['identical', 'u40-u48 u40-u48', 'u40-u48'],
  ['nested', 'u40-u4~ u4x0-u4xh', 'u40-u4~'],
])('mergeRanges with %s ranges', (_, ranges, expected) => {
  expect(mergeRanges(parseRanges(ranges))).toEqual(parseRanges(expected));
});
