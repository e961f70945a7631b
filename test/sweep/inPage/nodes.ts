import type { Rect } from './rects';

/** A text node or a control, whether or not it is scrolled into view. */
export interface MeasuredNode {
  element: HTMLElement;
  name: string;
  /** One rect for a control, one per word for a text. */
  rects: Rect[];
}

interface MeasuredText extends MeasuredNode {
  /** Words that wrap onto a second line without a hyphen. */
  splitWords: string[];
}

interface PageNodes {
  texts: MeasuredText[];
  controls: MeasuredNode[];
  ariaLabels: string[];
}

const CONTROL_ROLES = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch'];
const CONTROL_SELECTOR = [
  'a, button, input, textarea',
  ...CONTROL_ROLES.map(role => `[role=${role}]`),
].join();
export const TOAST_SELECTOR = '[data-testid=toasts]';
const ATTRIBUTION_SELECTOR = '[data-testid=map-attribution]';
/** A run of characters with no line break opportunity. `\p{Co}` excludes icon glyphs. */
const WORD = /[^ \n\u00AD\u200B\p{Pd}\p{Co}/]+/gu;

/** The open modal, or else the app's root. */
export function getTopLayer(): HTMLElement {
  return [...document.querySelectorAll<HTMLElement>('main, [aria-modal=true]')].at(-1)!;
}

/** Navigators keep inactive screens mounted, in full-width `aria-hidden` containers. */
function isVisible(element: Element): boolean {
  const hiddenAncestor = element.parentElement?.closest('[aria-hidden=true]');
  if (hiddenAncestor?.clientWidth === innerWidth) return false;
  if (!element.checkVisibility({ opacityProperty: true })) return false;
  return !hiddenAncestor || isVisible(hiddenAncestor);
}

function getRangeRects(node: Node, start: number, end: number): DOMRect[] {
  const range = new Range();
  range.setStart(node, start);
  range.setEnd(node, end);
  return [...range.getClientRects()];
}

function measureText(node: Text): MeasuredText {
  const rects: Rect[] = [];
  const splitWords: string[] = [];
  for (const { 0: word, index } of node.data.matchAll(WORD)) {
    const wordRects = getRangeRects(node, index, index + word.length);
    rects.push(...wordRects);
    if (wordRects.length < 2) continue;
    // The first rect can be the soft hyphen that ends the previous line.
    const firstLetter = getRangeRects(node, index, index + 1).at(-1)!;
    if (wordRects.at(-1)!.top > firstLetter.top + firstLetter.height / 2) splitWords.push(word);
  }
  return { element: node.parentElement!, name: node.data, rects, splitWords };
}

/** An input scrolls its own value, so there are no rects to check. */
function measureInput(element: HTMLInputElement): MeasuredText {
  return { element, name: element.value || element.placeholder, rects: [], splitWords: [] };
}

export function collectNodes(includesToast: boolean): PageNodes {
  const layer = getTopLayer();
  const isIncluded = (element: Element) =>
    isVisible(element) && (includesToast || !element.closest(TOAST_SELECTOR));
  const queryVisible = <Match extends HTMLElement>(selector: string) =>
    [...layer.querySelectorAll<Match>(selector)].filter(isIncluded);

  const texts = queryVisible<HTMLInputElement>('input, textarea').map(measureInput);
  const walker = document.createTreeWalker(layer, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const element = walker.currentNode.parentElement!;
    if (!isIncluded(element) || element.matches(ATTRIBUTION_SELECTOR)) continue;
    const text = measureText(walker.currentNode as Text);
    if (text.rects.length > 0) texts.push(text);
  }

  return {
    texts,
    controls: queryVisible(CONTROL_SELECTOR).map(element => ({
      element,
      name: (element.ariaLabel ?? element.innerText).match(WORD)?.join(' ') ?? '',
      rects: [element.getBoundingClientRect()],
    })),
    ariaLabels: queryVisible('[aria-label]').map(element => element.ariaLabel!),
  };
}

export function getSelfAndAncestors(element: HTMLElement): HTMLElement[] {
  const elements: HTMLElement[] = [];
  for (let current = element; current !== document.body; current = current.parentElement!) {
    elements.push(current);
  }
  return elements;
}
