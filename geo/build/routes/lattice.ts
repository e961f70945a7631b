import type { Xy } from '../../routing/mesh/plane';

const SPACING_M = 3500;
const ROW_M = (SPACING_M * Math.sqrt(3)) / 2;
/** Rows and columns added beyond the border. */
const MARGIN = 3;

/** Evenly spread points, which keep the mesh's triangles small far from any shore. */
export interface Lattice {
  points: Xy[];
  covers(place: Xy): boolean;
}

export function latticeOver(border: Xy[]): Lattice {
  const rows = new Map<number, Set<number>>();
  for (const [row, crossings] of crossingsByRow(border)) {
    for (let near = row - MARGIN; near <= row + MARGIN; near++) {
      const columns = rows.get(near) ?? new Set();
      rows.set(near, columns);
      for (let at = 0; at < crossings.length; at += 2) {
        const first = Math.floor(crossings[at]! / SPACING_M) - MARGIN;
        const last = Math.floor(crossings[at + 1]! / SPACING_M) + MARGIN;
        for (let column = first; column <= last; column++) columns.add(column);
      }
    }
  }
  return {
    points: [...rows].flatMap(([row, columns]) =>
      [...columns].map(column => ({ x: (column + (row & 1) / 2) * SPACING_M, y: row * ROW_M })),
    ),
    covers: ({ x, y }) => rows.get(Math.round(y / ROW_M))?.has(Math.round(x / SPACING_M)) ?? false,
  };
}

/** Where the ring crosses each row, west to east: in, out, in, out. */
function crossingsByRow(ring: Xy[]): Map<number, number[]> {
  const rows = new Map<number, number[]>();
  ring.forEach((to, index) => {
    const from = ring.at(index - 1)!;
    const north = Math.max(from.y, to.y);
    for (let row = Math.ceil(Math.min(from.y, to.y) / ROW_M); row * ROW_M < north; row++) {
      const x = from.x + ((to.x - from.x) * (row * ROW_M - from.y)) / (to.y - from.y);
      rows.set(
        row,
        [...(rows.get(row) ?? []), x].sort((a, b) => a - b),
      );
    }
  });
  return rows;
}
