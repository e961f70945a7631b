import type { Point } from '@domain/shared/geometry';
import { lazy } from '../../lazy';
import { gapM, toXy } from '../../routing/mesh/plane';
import { openTerrain, type Terrain } from '../../routing/mesh/terrain';
import { afloat } from '../../routing/mesh/water';
import { CellGrid } from './cellGrid';
import type { Feature } from './features';
import type { NodeTable } from './nodes';

/** A quay this near the base's water lies on it. So does one in a cell beside the true coast. */
const WATERSIDE_M = 400;
const GRID = new CellGrid({ lat: 0.0025, lng: 0.005 });

/** The water router would take a marina on a small lake for one on the nearest fjord. */
export class WatersideSurvey {
  private readonly coastCells = new Set<number>();
  private readonly getTerrain: () => Terrain;

  constructor(
    private readonly nodes: NodeTable,
    packDir: string,
  ) {
    this.getTerrain = lazy(() => openTerrain(packDir));
  }

  add(feature: Feature): void {
    if (feature.type !== 'way' || feature.tags.natural !== 'coastline') return;
    for (const node of feature.runs.flat())
      this.coastCells.add(GRID.getCell(this.nodes.point(node)));
  }

  isNavigable = (point: Point): boolean => {
    const water = afloat(this.getTerrain().mesh, toXy(point));
    if (!water) return false;
    if (gapM(water, toXy(point)) <= WATERSIDE_M) return true;
    return GRID.listCellsAround(GRID.getCell(point), 1).some(cell => this.coastCells.has(cell));
  };
}
