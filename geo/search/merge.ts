import { distanceM } from '../../domain/geometry';
import type { Place } from '../places/place';
import { COST } from './costs';
import { byRank, type Match } from './ranking';
import { DEFAULT_LIMIT } from './search';

/** A street's middle can lie this far from the square or sight of the same name. */
const SAME_STREET_M = 1500;

/** One list of the matches among the bundled places and among those from extracts. */
export function mergeMatches(
  bundled: Match<Place>[],
  local: Match<Place>[],
  limit = DEFAULT_LIMIT,
): Match<Place>[] {
  if (local.length === 0) return bundled;
  // "Geiranger" in full is the village, however near a café of that name may be.
  const yielding = local.map(match =>
    match.cost < COST.halfTyped ? { ...match, cost: match.cost + 0.5 } : match,
  );
  const all = [...bundled, ...yielding].sort(byRank);
  return all
    .filter(({ cost }) => cost < all[0]!.cost + COST.typo - COST.alias)
    .filter(({ row }, at) => !all.slice(0, at).some(earlier => isSame(earlier.row, row)))
    .slice(0, limit);
}

function isSame(a: Place, b: Place): boolean {
  const reachM = a.kind === 'street' || b.kind === 'street' ? SAME_STREET_M : 1;
  return a.name.toLowerCase() === b.name.toLowerCase() && distanceM(a, b) < reachM;
}
