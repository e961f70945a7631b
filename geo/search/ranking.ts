import { distanceM, type Point } from '@domain/shared/geometry';
import type { MatchType } from '@domain/shared/places';
import type { Place } from '../places/place';

/** Within about this distance, one place is as near as another. */
const NEARBY_M = 10_000;

export interface Match<Row> {
  row: Row;
  /** How far the typed text is from the name: see `COST`. */
  cost: number;
  type: MatchType;
  pull: number;
}

/** Orders matches best first. Matches from several searches can be merged with it. */
export function byRank(a: Match<unknown>, b: Match<unknown>): number {
  return a.cost - b.cost || b.pull - a.pull;
}

/** Like gravity: size over the square of the distance. */
function getRankingWeight(place: Place, near: Point | undefined): number {
  return near ? place.size / (1 + distanceM(place, near) / NEARBY_M) ** 2 : place.size;
}

export interface Ranking<Row> {
  best: Match<Row>[];
  offer(row: Row, cost: number, type: MatchType): void;
}

/** Keeps the best few of the rows offered, each at its lowest cost. */
export function createRanking<Row extends Place>(limit: number, near?: Point): Ranking<Row> {
  const best: Match<Row>[] = [];

  function offer(row: Row, cost: number, type: MatchType) {
    const last = best[limit - 1];
    if (last && cost > last.cost) return;
    const match = { row, cost, type, pull: getRankingWeight(row, near) };
    if (last && byRank(match, last) >= 0) return;

    const earlier = best.find(other => other.row === row);
    if (!earlier) best.push(match);
    else if (cost < earlier.cost) Object.assign(earlier, match);
    best.sort(byRank).splice(limit);
  }

  return { best, offer };
}
