import { boundsOf, type Area, type Bounds } from '../../mapPack';
import { isInside, type Border } from '../../places/border';
import { cornersOf, grown, overlapOf } from './box';
import { outsideNorway, type Extract } from './extracts';
import type { Feature } from './features';
import type { NodeTable } from './nodes';
import { refusal } from './pbf';
import { streetRules } from './roads/rules';

/** An area reaches at most this far beyond its streets, whatever its file says. */
const OUTSKIRTS_DEGREES = 0.1;

/** Finds out what each extract covers, since not every file says so. */
export class Coverage {
  private readonly streetBounds = new Map<Extract, Bounds>();
  private readonly inNorway = new Set<Extract>();

  constructor(
    private readonly nodes: NodeTable,
    private readonly border: Border,
  ) {}

  add(feature: Feature): void {
    if (feature.type !== 'way' || !streetRules(feature.tags)) return;
    const { extract, runs } = feature;
    const points = runs.flatMap(run => cornersOf(this.nodes.getBounds(run)));
    const sofar = this.streetBounds.get(extract);
    this.streetBounds.set(extract, boundsOf(sofar ? points.concat(cornersOf(sofar)) : points));
    if (!this.inNorway.has(extract) && isInside(this.border, this.nodes.point(runs[0]![0]!)))
      this.inNorway.add(extract);
  }

  areaOf(extract: Extract): Area {
    const { file, statedBounds } = extract;
    const bounds = this.streetBounds.get(extract);
    if (!bounds)
      throw refusal(file, 'holds no streets. It may be truncated, or filtered too hard.');
    if (!this.inNorway.has(extract)) throw outsideNorway(file);
    const stated = statedBounds && overlapOf(statedBounds, grown(bounds, OUTSKIRTS_DEGREES));
    return { bounds: stated ?? bounds };
  }
}
