export type Rect = Pick<DOMRect, 'left' | 'top' | 'right' | 'bottom'>;

/** Allows for rounding and for glyphs that overhang their line box. */
const TOLERANCE_PX = 2;

export const getWidth = (rect: Rect) => rect.right - rect.left;
export const getHeight = (rect: Rect) => rect.bottom - rect.top;

export function getViewportRect(): Rect {
  return { left: 0, top: 0, right: innerWidth, bottom: innerHeight };
}

export const fitsHorizontally = (inner: Rect, outer: Rect) =>
  inner.left >= outer.left - TOLERANCE_PX && inner.right <= outer.right + TOLERANCE_PX;
export const fitsVertically = (inner: Rect, outer: Rect) =>
  inner.top >= outer.top - TOLERANCE_PX && inner.bottom <= outer.bottom + TOLERANCE_PX;

export function getIntersection(a: Rect, b: Rect): Rect {
  return {
    left: Math.max(a.left, b.left),
    top: Math.max(a.top, b.top),
    right: Math.min(a.right, b.right),
    bottom: Math.min(a.bottom, b.bottom),
  };
}

export function areOverlapping(a: Rect, b: Rect): boolean {
  const intersection = getIntersection(a, b);
  return getWidth(intersection) > TOLERANCE_PX && getHeight(intersection) > TOLERANCE_PX;
}
