import Flatbush from 'flatbush';
import { DEGREE_M, RADIANS } from '@domain/shared/geometry';
import { boundsOf } from '@geo/mapPack';
import { UNITS_PER_DEGREE, type HouseArrays } from '@geo/places/addressTable';
import { toPoint, toXy } from '@geo/routing/mesh/plane';
import type { NodeTable } from '../nodes';
import { projectOntoLines } from './segments';
import type { SurveyedStreet } from './streets';

/** A house further than this from its own street is reached by the nearest road. */
const MAX_ACCESS_DISTANCE_M = 250;

export function packHouses(streets: SurveyedStreet[], nodes: NodeTable): HouseArrays {
  const houseCount = streets.reduce((sum, { houses }) => sum + houses.length, 0);
  const arrays: HouseArrays = {
    lats: new Int32Array(houseCount),
    lngs: new Int32Array(houseCount),
    accessNorthM: new Int16Array(houseCount),
    accessEastM: new Int16Array(houseCount),
    streetStarts: Uint32Array.from([...streets.map(({ street }) => street.firstHouse), houseCount]),
    streetBounds: indexStreetBounds(streets),
  };

  for (const { street, houses, ways } of streets) {
    const lines = ways
      .filter(way => way.isAccess)
      .map(({ run }) => run.map(node => toXy(nodes.point(node))));
    houses.forEach((house, index) => {
      const row = street.firstHouse + index;
      arrays.lats[row] = Math.round(house.lat * UNITS_PER_DEGREE);
      arrays.lngs[row] = Math.round(house.lng * UNITS_PER_DEGREE);

      const projection = projectOntoLines(toXy(house), lines);
      if (!projection || projection.distanceM > MAX_ACCESS_DISTANCE_M) return;
      const { lat, lng } = toPoint(projection.point);
      arrays.accessNorthM[row] = Math.round((lat - house.lat) * DEGREE_M);
      arrays.accessEastM[row] = Math.round((lng - house.lng) * DEGREE_M * Math.cos(lat * RADIANS));
    });
  }
  return arrays;
}

function indexStreetBounds(streets: SurveyedStreet[]): Uint8Array {
  if (streets.length === 0) return new Uint8Array();
  const index = new Flatbush(streets.length);
  for (const { street, houses } of streets)
    index.add(...boundsOf(houses.length > 0 ? houses : [street]));
  index.finish();
  return new Uint8Array(index.data);
}
