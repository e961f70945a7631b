import { distanceM } from '@domain/shared/geometry';
import type { Tour } from '@domain/shared/places';
import { isInside, type Border } from '../../places/border';
import { toXy } from '../../routing/mesh/plane';
import { openTerrain, type Terrain } from '../../routing/mesh/terrain';
import { sailingLine } from '../../routing/mesh/water';
import type { BuildContext } from '../../types';
import { DataError } from '../csv';
import { readBorder, readHarbours } from '../places';
import { getToursFile, readTours } from './list';

/** The drawn shore can be this far off. */
const SHORE_TOLERANCE_M = 200;
/** The server refuses a shorter leg. A longer one is taken for a mistyped coordinate. */
const LEG_LENGTH_M = { min: 50, max: 100_000 };

/** Stops the build unless a boat can sail every tour. Needs the routing data in `outDir`. */
export function checkTours({ dataDir, outDir }: BuildContext): void {
  const border = readBorder(dataDir);
  const terrain = openTerrain(outDir);
  for (const { line, place } of readTours(dataDir, readHarbours(dataDir))) {
    const error = validateStops(place.tour, border, terrain) ?? validateLegs(place.tour, terrain);
    if (error) throw new DataError(getToursFile(dataDir), line, error);
  }
}

function validateStops({ stops }: Tour, border: Border, { mesh }: Terrain): string | null {
  for (const { label, lat, lng } of stops) {
    if (isInside(border, { lat: lng, lng: lat }))
      return `${label} has lat and lng the wrong way round`;
    if (!isInside(border, { lat, lng })) return `${label} at ${lat}, ${lng} is outside Norway`;
    if (!mesh.snap(toXy({ lat, lng }), SHORE_TOLERANCE_M, 'water')) {
      return `${label} at ${lat}, ${lng} is on land`;
    }
  }
  return null;
}

function validateLegs({ pickup, stops, dropoff }: Tour, terrain: Terrain): string | null {
  let from = pickup;
  for (const to of [...stops, dropoff]) {
    const lengthM = distanceM(from, to);
    const ends = `${from.label} and ${to.label}`;
    if (lengthM < LEG_LENGTH_M.min) return `${ends} are under ${LEG_LENGTH_M.min} m apart`;
    if (lengthM > LEG_LENGTH_M.max) return `${ends} are over ${LEG_LENGTH_M.max / 1000} km apart`;
    if (!sailingLine(terrain, toXy(from), toXy(to))) return `no boat can sail between ${ends}`;
    from = to;
  }
  return null;
}
