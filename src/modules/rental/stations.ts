import { distanceM, type Point } from '@domain/shared/geometry';
import type { Station } from '@domain/rental/station';
import { spellingsOf, wordsOf } from '@geo/search/words';

/** Nearest first, or by name when the rider's position is not known. */
export function sortStations(stations: readonly Station[], from: Point | null): Station[] {
  return [...stations].sort((a, b) =>
    from ? distanceM(from, a) - distanceM(from, b) : a.name.localeCompare(b.name, 'nb'),
  );
}

/** Keeps the stations where each typed word begins a word of the name or the town. */
export function searchStations(stations: readonly Station[], text: string): Station[] {
  const typed = wordsOf(text);
  return stations.filter(({ name, town }) => {
    const known = wordsOf(`${name} ${town}`).flatMap(word => spellingsOf(word));
    return typed.every(word => known.some(each => each.startsWith(word)));
  });
}
