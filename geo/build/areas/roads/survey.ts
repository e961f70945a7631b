import { pathLengthM } from '@domain/shared/geometry';
import { DRIVING } from '@geo/routing/mesh/ways';
import type { Feature, Restriction, Way } from '../features';
import type { NodeTable, Run } from '../nodes';
import {
  barrierAccess,
  ferryRules,
  statedSeconds,
  streetRules,
  type Access,
  type RoadRules,
} from './rules';

/** A mistyped duration must not make a ferry the fastest thing on the map. */
const FASTEST_FERRY_KMH = 60;

export interface Road {
  wayId: number;
  run: Run;
  rules: RoadRules;
}

/** Gathers what the extracts say about driving. */
export class RoadSurvey {
  readonly roads: Road[] = [];
  readonly restrictions: Restriction[] = [];
  readonly barriers = new Map<number, Access>();
  readonly signals = new Set<number>();
  /** Where a road or a ferry is known to go on beyond the data. */
  readonly cuts = new Set<number>();
  /** Where a road goes on as a path or a closed road, and so truly ends for cars. */
  readonly pathEnds = new Set<number>();

  constructor(readonly nodes: NodeTable) {}

  add(feature: Feature): void {
    if (feature.type === 'restriction') this.restrictions.push(feature);
    if (feature.type === 'way' && feature.tags.route === 'ferry') this.addFerry(feature);
    else if (feature.type === 'way' && feature.tags.highway) this.addStreet(feature);
    if (feature.type !== 'node') return;
    if (feature.tags.barrier) this.barriers.set(feature.node, barrierAccess(feature.tags));
    if (feature.tags.highway === 'traffic_signals') this.signals.add(feature.node);
  }

  private addStreet({ id, tags, runs, cutAt }: Way): void {
    const rules = streetRules(tags);
    for (const run of runs) {
      if (rules) this.roads.push({ wayId: id, run, rules });
      else this.pathEnds.add(run[0]!).add(run.at(-1)!);
    }
    if (rules && tags.highway !== 'service') for (const node of cutAt) this.cuts.add(node);
  }

  private addFerry({ id, tags, runs, cutAt }: Way): void {
    const [run = []] = runs;
    const seconds = statedSeconds(tags);
    const kmh = seconds
      ? Math.min((3.6 * pathLengthM(run.map(this.nodes.point))) / seconds, FASTEST_FERRY_KMH)
      : DRIVING.ferry.countryKmh;
    const rules = ferryRules(tags, kmh);
    if (!rules) return;
    if (cutAt.length === 0) this.roads.push({ wayId: id, run, rules });
    // Half a crossing leads nowhere, so the streets end at its quay.
    else for (const node of runs.flat()) this.cuts.add(node);
  }
}
