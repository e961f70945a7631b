import { getSelfAndAncestors, TOAST_SELECTOR, type MeasuredNode } from './nodes';
import {
  areOverlapping,
  fitsHorizontally,
  fitsVertically,
  getHeight,
  getIntersection,
  getViewportRect,
  type Rect,
} from './rects';

export const isMapMarker = ({ element }: MeasuredNode) =>
  element.closest('.maplibregl-marker') !== null;

const isScrollable = (element: Element) => /auto|scroll/.test(getComputedStyle(element).overflowY);

function hasVisibleBounds(element: Element): boolean {
  const { overflowX, backgroundColor, borderLeftWidth } = getComputedStyle(element);
  return (
    overflowX !== 'visible' || backgroundColor !== 'rgba(0, 0, 0, 0)' || borderLeftWidth !== '0px'
  );
}

/** True if `node` overflows a container, or is in a scroll view lower than `minScrollHeight`. */
export function isClipped(node: MeasuredNode, minScrollHeight: number): boolean {
  let { rects } = node;
  const fitsIn = (bounds: Rect) =>
    rects.every(rect => fitsHorizontally(rect, bounds) && fitsVertically(rect, bounds));

  for (const container of getSelfAndAncestors(node.element).filter(hasVisibleBounds)) {
    const bounds = container.getBoundingClientRect();
    if (isScrollable(container)) {
      if (getHeight(bounds) < minScrollHeight) return true;
      if (!rects.every(rect => fitsHorizontally(rect, bounds))) return true;
      rects = [bounds];
    }
    if (!fitsIn(bounds)) return true;
  }
  return !fitsIn(getViewportRect());
}

function addScrollContext(node: MeasuredNode) {
  const scrollView = getSelfAndAncestors(node.element.parentElement!).find(isScrollable);
  const scrollBounds = scrollView?.getBoundingClientRect() ?? getViewportRect();
  const visibleRects = node.rects.map(rect => getIntersection(rect, scrollBounds));
  return { ...node, scrollView, visibleRects, toastHost: node.element.closest(TOAST_SELECTOR) };
}

/**
 * Nodes in the same scroll view are compared in full, others by their visible rects. A toast
 * overlays the screen by design, so its nodes are compared only with each other.
 */
export function findOverlappingPairs(nodes: MeasuredNode[]): [MeasuredNode, MeasuredNode][] {
  const candidates = nodes.map(addScrollContext);
  return candidates.flatMap((a, index) =>
    candidates
      .slice(index + 1)
      .filter(b => {
        const key = a.scrollView === b.scrollView ? 'rects' : 'visibleRects';
        return a[key].some(rect => b[key].some(other => areOverlapping(rect, other)));
      })
      .filter(b => a.toastHost === b.toastHost)
      .filter(b => !a.element.contains(b.element) && !b.element.contains(a.element))
      .map((b): [MeasuredNode, MeasuredNode] => [a, b]),
  );
}
