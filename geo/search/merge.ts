import { distanceM } from '@domain/shared/geometry';
import type { Place } from '../places/place';
import { COST } from './costs';
import { byRank, type Match } from './ranking';
import { DEFAULT_LIMIT } from './search';

/** Two sources can put one street, quay or hospital this far apart. */
const DUPLICATE_RADIUS_M = 1500;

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
  const maxCost = all[0]!.cost + COST.typo - COST.alias;
  return removeDuplicates(all.filter(({ cost }) => cost < maxCost)).slice(0, limit);
}

/** Keeps the first match of each place. */
export function removeDuplicates(matches: Match<Place>[]): Match<Place>[] {
  return matches.filter(
    ({ row }, index) => matches.findIndex(other => isDuplicate(other.row, row)) === index,
  );
}

function isDuplicate(a: Place, b: Place): boolean {
  if (a.name.toLowerCase() !== b.name.toLowerCase()) return false;
  // A street may also be listed as a square or a sight.
  const isStreet = a.kind === 'street' || b.kind === 'street';
  // Restaurants of one chain share a name.
  const isSameKind =
    a.kind === b.kind && a.kind !== 'restaurant' && a.municipality === b.municipality;
  return distanceM(a, b) < (isStreet || isSameKind ? DUPLICATE_RADIUS_M : 1);
}
