import { pathLengthM } from '@domain/shared/geometry';
import type { Geo } from '@geo/types';
import { AKER_BRYGGE, flatGeo } from '../server/harness/flatGeo';
import { createStreetPath } from '../tracks';

const SPEED_M_PER_S = 10;

/** A street grid. Routes from the eastern half of town count as estimates. */
export function createStreetGeo(): Geo {
  return {
    ...flatGeo(),
    road(from, to) {
      const path = createStreetPath(from, to, 1);
      const distanceM = pathLengthM(path);
      const estimated = from.lng > AKER_BRYGGE.lng;
      return { path, distanceM, durationS: distanceM / SPEED_M_PER_S, estimated };
    },
  };
}
