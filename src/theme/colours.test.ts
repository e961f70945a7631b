import { describe, expect, it } from 'vitest';
import { darkColours, lightColours } from './colours';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map(start => parseInt(hex.slice(start, start + 2), 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(first, second) {
  const [darker, lighter] = [luminance(first), luminance(second)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const grounds = ['background', 'surface', 'well', 'primaryTint', 'warningTint', 'dangerTint'];
const pairs = [
  ...['text', 'textMuted', 'primary', 'warning', 'danger'].flatMap(ink =>
    grounds.map(ground => [ink, ground]),
  ),
  ['onPrimary', 'primary'],
  ['onHero', 'hero'],
  ['onHeroMuted', 'hero'],
];

it('measures contrast as WCAG does', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#767676', '#FFFFFF')).toBeCloseTo(4.54, 2);
});

describe.each([
  ['light', lightColours],
  ['dark', darkColours],
])('the %s theme', (_name, colours) => {
  it.each(pairs)('shows %s on %s at 7:1', (ink, ground) => {
    expect(contrast(colours[ink], colours[ground])).toBeGreaterThanOrEqual(7);
  });

  it.each(['outline', 'star'])('shows %s at 3:1 on every ground', ink => {
    for (const ground of grounds) {
      expect(contrast(colours[ink], colours[ground])).toBeGreaterThanOrEqual(3);
    }
  });
});
