import { pathLengthM } from '@domain/shared/geometry';
import { lazy } from '@geo/lazy';
import { DRIVING } from '@geo/routing/mesh/ways';
import type { Feature, FerryRoute, Restriction, Way } from '../features';
import { createInterner } from '../interner';
import type { NodeTable, Run } from '../nodes';
import { UnionFind } from '../unionFind';
import { parseBarrier, type Barrier } from './access';
import { parseDurationS } from './duration';
import { ferryRules, streetRules, type RoadRules } from './rules';

/** A duration that gives a speed outside this range is mistyped, as "40:00" for 40 minutes is. */
const FERRY_KMH = { min: 0.5, max: 60 };

export interface Road {
  wayId: number;
  run: Run;
  rules: RoadRules;
}

/** Gathers what the extracts say about driving. */
export class RoadSurvey {
  readonly roads: Road[] = [];
  readonly restrictions: Restriction[] = [];
  /** Only those that hold up some vehicle at some time. */
  readonly barriers = new Map<number, Barrier>();
  readonly signals = new Set<number>();
  /** Where a road or a ferry is known to go on beyond the data. */
  readonly cuts = new Set<number>();
  /** Where a road goes on as a path or a closed road, and so truly ends for cars. */
  readonly pathEnds = new Set<number>();
  /** The nodes that roads, paths and piers join on foot. Every node is read before any way. */
  readonly getWalkableSets = lazy(() => new UnionFind(this.nodes.count));
  private readonly internRules = createInterner<RoadRules>();

  constructor(readonly nodes: NodeTable) {}

  add(feature: Feature): void {
    if (feature.type === 'restriction') this.restrictions.push(feature);
    if (feature.type === 'way') this.addWay(feature);
    if (feature.type !== 'node') return;
    if (feature.tags.highway === 'traffic_signals') this.signals.add(feature.node);
    if (!feature.tags.barrier) return;
    const barrier = parseBarrier(feature.tags);
    const isAlwaysOpen = barrier.car === 'open' && barrier.taxi === 'open' && !barrier.closedSeason;
    if (!isAlwaysOpen) this.barriers.set(feature.node, barrier);
  }

  private addWay(way: Way): void {
    const { tags, runs } = way;
    if (tags.route === 'ferry') return this.addFerry(way);
    if (tags.highway) this.addStreet(way);
    if (!tags.highway && tags.man_made !== 'pier' && tags.man_made !== 'quay') return;
    const walkable = this.getWalkableSets();
    for (const run of runs) for (const node of run) walkable.union(run[0]!, node);
  }

  private addStreet({ id, tags, runs, cutAt }: Way): void {
    const rules = streetRules(tags);
    for (const run of runs) {
      if (rules) this.roads.push({ wayId: id, run, rules: this.internRules(rules) });
      else this.pathEnds.add(run[0]!).add(run.at(-1)!);
    }
    if (rules && !rules.isService) for (const node of cutAt) this.cuts.add(node);
  }

  private getFerryRules({ tags, runs }: FerryRoute): RoadRules | undefined {
    const lengthM = runs.reduce((sum, run) => sum + pathLengthM(run.map(this.nodes.point)), 0);
    const statedKmh = (3.6 * lengthM) / (parseDurationS(tags.duration ?? '') ?? NaN);
    const isPlausible = statedKmh >= FERRY_KMH.min && statedKmh <= FERRY_KMH.max;
    return ferryRules(tags, isPlausible ? statedKmh : DRIVING.ferry.countryKmh);
  }

  private addFerry({ id, tags, runs, cutAt, ferryRoutes = [{ tags, runs }] }: Way): void {
    // The way's own tags come before a relation's, whose duration is for all its members.
    const rules = ferryRoutes
      .map(route => ({ tags: { ...route.tags, ...tags }, runs: tags.duration ? runs : route.runs }))
      .map(route => this.getFerryRules(route))
      .find(Boolean);
    if (!rules) return;
    if (cutAt.length === 0) this.roads.push({ wayId: id, run: runs[0]!, rules });
    // Half a crossing leads nowhere, so the streets end at its quay.
    else for (const node of runs.flat()) this.cuts.add(node);
  }
}
