import axe from 'axe-core';
import { getContrastRatio, isOnImage } from './contrast';
import { hasIncompleteLabel } from './labels';
import { findOverlappingPairs, isClipped, isMapMarker } from './layout';
import { collectNodes, getTopLayer, type MeasuredNode } from './nodes';
import { getHeight, getWidth } from './rects';

export { waitForStableLayout } from './waitForStableLayout';

// Not imported from the theme, so that lowering a value there fails the sweep.
const MIN_FONT_SIZE = 18;
const MIN_TARGET_SIZE = 56;
const MIN_CONTRAST_RATIO = 7;

const getFontSize = ({ element }: MeasuredNode) => parseFloat(getComputedStyle(element).fontSize);
const getTargetSize = ({ rects: [rect] }: MeasuredNode) =>
  Math.round(Math.min(getWidth(rect), getHeight(rect)));

function checkRule(rule: string, nodes: MeasuredNode[], violates: (node: MeasuredNode) => boolean) {
  return nodes.filter(violates).map(({ name }) => `${rule}: ${name}`);
}

/** Returns the top layer's violations, and its texts and labels for the translation check. */
export function checkPage(includesToast: boolean): { violations: string[]; strings: string[] } {
  const { texts, controls, ariaLabels } = collectNodes(includesToast);
  const staticTexts = texts.filter(({ rects }) => rects.length > 0);
  // Markers move with the map, under other controls and off the screen.
  const fixedControls = controls.filter(control => !isMapMarker(control));
  // An email address may wrap anywhere, since a hyphen would change it.
  const hyphenatedTexts = texts.filter(({ name }) => !name.includes('@'));

  const violations = [
    ...checkRule('small text', texts, text => getFontSize(text) < MIN_FONT_SIZE),
    ...checkRule('small target', controls, control => getTargetSize(control) < MIN_TARGET_SIZE),
    ...checkRule('unnamed control', controls, ({ name }) => name === ''),
    ...checkRule('incomplete label', controls, hasIncompleteLabel),
    ...checkRule('low contrast', texts, text => getContrastRatio(text) < MIN_CONTRAST_RATIO),
    ...checkRule('text on image', staticTexts, isOnImage),
    ...checkRule('clipped', staticTexts, text => isClipped(text, getHeight(text.rects[0]))),
    ...checkRule('clipped', fixedControls, control => isClipped(control, MIN_TARGET_SIZE)),
    ...findOverlappingPairs([...staticTexts, ...fixedControls]).map(
      ([a, b]) => `overlap: ${a.name} | ${b.name}`,
    ),
    ...hyphenatedTexts.flatMap(({ splitWords }) => splitWords.map(word => `split word: ${word}`)),
  ];
  return { violations, strings: [...texts.map(({ name }) => name), ...ariaLabels] };
}

export async function runAxe(): Promise<string[]> {
  const { violations } = await axe.run(getTopLayer(), {
    resultTypes: ['violations'],
    selectors: false,
    rules: {
      // `checkPage` enforces a higher ratio, in every config.
      'color-contrast': { enabled: false },
      // Fails on soft hyphens and on partly scrolled controls. `hasIncompleteLabel` replaces it.
      'label-content-name-mismatch': { enabled: false },
    },
  });
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `axe ${id}: ${html}`));
}
