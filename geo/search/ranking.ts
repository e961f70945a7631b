import type { MatchType } from '@domain/shared/places';

/** Within about this distance, one place is as near as another. */
const NEARBY_M = 10_000;

export interface Match<Row> {
  row: Row;
  /** How far the typed text is from the name: see `COST`. */
  cost: number;
  /** Orders matches of equal cost: see `getRankingWeight`. */
  weight: number;
  type: MatchType;
  /** A street far from the rider, in a town that the text does not name. */
  isDistant: boolean;
}

/** Orders matches best first. Matches from several searches can be merged with it. */
export function byRank(a: Match<unknown>, b: Match<unknown>): number {
  return a.cost - b.cost || b.weight - a.weight;
}

/** `size` over the square of the distance from the rider. */
export function getRankingWeight(size: number, distanceM: number): number {
  return size / (1 + distanceM / NEARBY_M) ** 2;
}

/** Keeps the best `limit` of the rows offered, each at its lowest cost. */
export class Ranking<Row> {
  readonly best: Match<Row>[] = [];

  constructor(private readonly limit: number) {}

  /** A match that costs more than this is not kept. */
  getCostLimit(): number {
    return this.best[this.limit - 1]?.cost ?? Infinity;
  }

  offer(match: Match<Row>): void {
    const { best, limit } = this;
    const last = best[limit - 1];
    if (last && byRank(match, last) >= 0) return;

    const index = best.findIndex(other => other.row === match.row);
    if (index < 0) best.push(match);
    else if (match.cost < best[index]!.cost) best[index] = match;
    best.sort(byRank).splice(limit);
  }
}
