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
