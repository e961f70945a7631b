import type { Tags } from '@geo/build/areas/pbf';
import type { RoadOptions } from '@geo/types';
import { packOf } from './pack';
import { Sketch, type Spot } from './sketch';

export const STREET = { highway: 'residential' };
/** The lengths in metres of the two ways from `HOME` to `WORK`. */
export const [DIRECT, ROUND] = [1000, 1600];
export const HOME: Spot = [0, 0];
export const A: Spot = [200, 0];
export const MIDDLE: Spot = [500, 0];
export const B: Spot = [800, 0];
export const WORK: Spot = [1000, 0];
export const ABOVE_A: Spot = [200, 300];
const ABOVE_B: Spot = [800, 300];

/**        ┌───────┐
 *  HOME ─ A ───── B ─ WORK   with the given tags on the direct link from A to B. */
export function drawTwoWays(linkTags: Tags = {}) {
  const map = new Sketch();
  const ways = {
    home: map.way(STREET, HOME, A),
    link: map.way({ ...STREET, ...linkTags }, A, MIDDLE, B),
    work: map.way(STREET, B, WORK),
    round: map.way(STREET, A, ABOVE_A, ABOVE_B, B),
  };
  return { map, ...ways };
}

/** Builds a pack of `map`, with wide bounds, and routes between its spots. */
export function openRouter(map: Sketch) {
  const { geo } = packOf(map.toPbf({ bounds: map.boxOf([-2000, -2000], [9000, 2000]) }));
  const getRoute = (from: Spot, to: Spot, options?: RoadOptions) =>
    geo.road(map.at(from), map.at(to), options);
  /** To the nearest 10 m. */
  const getLength = (from: Spot, to: Spot, options?: RoadOptions) =>
    10 * Math.round(getRoute(from, to, options)!.distanceM / 10);
  const getLengthsBothWays = (options?: RoadOptions) => [
    getLength(HOME, WORK, options),
    getLength(WORK, HOME, options),
  ];
  return { geo, getRoute, getLength, getLengthsBothWays };
}
