/** A smaller step between the two heights is not worth a button. */
const SMALLEST_STEP = 24;

interface Measures {
  /** The room between the top of the map and the footer. */
  area: number;
  handle: number;
  content: number;
  peek: number;
  minPeek: number;
  mapClearance: number;
  topClearance: number;
}

/** The collapsed height, then the expanded one if there is more to show. The handle always fits. */
export function sheetHeights({
  area,
  handle,
  content,
  peek,
  minPeek,
  mapClearance,
  topClearance,
}: Measures): [number] | [number, number] {
  const showing = (wanted: number, clearance: number): number =>
    Math.max(handle, Math.min(handle + wanted, area - clearance));
  const collapsed = Math.max(
    showing(Math.min(peek, content), mapClearance),
    showing(Math.min(minPeek, content), topClearance),
  );
  const expanded = showing(content, topClearance);
  return expanded - collapsed < SMALLEST_STEP ? [expanded] : [collapsed, expanded];
}

/**
 * Always two distinct snap points, since BottomSheet resets its index when they coincide.
 * Percentages stay distinct when the container shrinks before `area` is measured again.
 */
export function getSnapPoints(area: number, low: number, high = low + 1): (number | string)[] {
  if (area === 0) return [low, high];
  return [Math.min(low, area - 1), high].map(height => `${(100 * height) / area}%`);
}

/** The scroll offset nearest to `offset` that shows `range`, or its top if it does not fit. */
export function getRevealOffset(
  range: { top: number; bottom: number },
  offset: number,
  visibleHeight: number,
): number {
  return Math.max(0, Math.min(range.top, Math.max(offset, range.bottom - visibleHeight)));
}
