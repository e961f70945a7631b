import { z } from 'zod';
import { isInside, type Border } from '../../places/border';
import type { Mesh, Spot } from '../../routing/mesh/mesh';
import { gapM, toXy } from '../../routing/mesh/plane';
import type { Terrain } from '../../routing/mesh/terrain';
import { sailingLine } from '../../routing/mesh/water';
import { isOverland, OVERLAND } from '../../routing/mesh/ways';
import { choiceCell, DataError, latitudeCell, longitudeCell, readCsv } from '../csv';
import { layRoad } from './overland';
import type { Way } from './weave';

const linkSchema = z.object({
  name: z.string(),
  kind: choiceCell(['bridge', 'tunnel', 'ferry', ...OVERLAND]),
  fromLat: latitudeCell,
  fromLng: longitudeCell,
  toLat: latitudeCell,
  toLng: longitudeCell,
});
type Link = z.infer<typeof linkSchema>;

/** Well above the longest of each kind in Norway, to catch a slip in a coordinate. */
const LONGEST_KM: Record<Link['kind'], number> = {
  bridge: 10,
  tunnel: 30,
  ferry: 120,
  road: 100,
  trunk: 100,
  motorway: 100,
};
const FARTHEST_OFFSHORE_M = 1000;

/** Reads the operator's road links. Throws a DataError at a row that cannot be right. */
export function linkWays(file: string, terrain: Terrain, border: Border): Way[] {
  return readCsv(file, linkSchema).map(({ line, name, kind, ...link }) => {
    const refuse = (cause: string): never => {
      throw new DataError(file, line, `${name} ${cause}`);
    };
    const ashore = (lat: number, lng: number): Spot => {
      if (!isInside(border, { lat, lng })) refuse(`has an end outside Norway, at ${lat}, ${lng}`);
      const spot = terrain.mesh.snap(toXy({ lat, lng }), FARTHEST_OFFSHORE_M, 'land');
      return (
        spot ?? refuse(`has an end over ${FARTHEST_OFFSHORE_M} m from land, at ${lat}, ${lng}`)
      );
    };

    const from = ashore(link.fromLat, link.fromLng);
    const to = ashore(link.toLat, link.toLng);
    const km = gapM(from, to) / 1000;
    if (km === 0) refuse('starts and ends at the same point');
    if (km > LONGEST_KM[kind]) {
      refuse(`is ${Math.ceil(km)} km long, and a ${kind} can be at most ${LONGEST_KM[kind]} km`);
    }

    if (isOverland(kind)) {
      const road = layRoad(terrain, from, to);
      return {
        name,
        kind,
        line: road ?? refuse('crosses water. Give the crossing a row of its own.'),
      };
    }
    if (kind === 'ferry') {
      const crossing = sailingLine(terrain, from, to) ?? refuse('has no water between its ends');
      return { name, kind, line: [from, ...crossing, to] };
    }
    return { name, kind, line: [from, to] };
  });
}

/** For each body of the mesh, 1 when the links join it to the mainland, which is body 0. */
export function drivableBodies(mesh: Mesh, links: Way[]): Uint8Array {
  const pairs = links.map(({ line }) =>
    [line[0]!, line.at(-1)!].map(spot => mesh.bodyOf(spot.triangle)),
  );
  const reached = new Set([0]);
  for (const body of reached) {
    for (const pair of pairs) if (pair.includes(body)) pair.forEach(other => reached.add(other));
  }
  return mesh.arrays.wet.map((_, body) => Number(reached.has(body)));
}
