import { isInside, type Border } from '../../places/border';
import { cornersOf, grown } from './box';
import { CellGrid } from './cellGrid';
import type { Way } from './features';
import type { NodeTable } from './nodes';

/** About 2 km each way. The border is coarse, and roads such as the E6 by the Tana follow it. */
const GRID = new CellGrid({ lat: 0.02, lng: 0.04 });
const MARGIN_DEGREES = 0.01;

/** Tells whether a way is in Norway or within a few kilometres of it. A ferry needs both ends. */
export function createDomesticWayTest(border: Border, nodes: NodeTable): (way: Way) => boolean {
  const resultsByCell = new Map<number, boolean>();

  function isNearNorway(node: number): boolean {
    const cell = GRID.getCell(nodes.point(node));
    if (!resultsByCell.has(cell)) {
      const box = GRID.getBounds(cell);
      const corners = [box, grown(box, MARGIN_DEGREES)].flatMap(cornersOf);
      const isNear = corners.some(corner => isInside(border, corner));
      resultsByCell.set(cell, isNear);
    }
    return resultsByCell.get(cell)!;
  }

  return ({ tags, runs }) => {
    const ends = [runs[0]![0]!, runs.at(-1)!.at(-1)!];
    return tags.route === 'ferry' ? ends.every(isNearNorway) : ends.some(isNearNorway);
  };
}
