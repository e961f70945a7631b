import { distanceM, type Point } from '@domain/shared/geometry';
import type { Geo, Route } from '@geo/types';

export const AKER_BRYGGE = { label: 'Aker Brygge', lat: 59.91, lng: 10.728 };
export const NESODDTANGEN = { label: 'Nesoddtangen', lat: 59.871, lng: 10.657 };
export const GREFSEN = { label: 'Grefsen', lat: 59.955, lng: 10.78 };
export const KARLSTAD = { label: 'Karlstad', lat: 59.38, lng: 13.5 };
/** The centre of the only open water. */
export const MID_FJORD = { label: 'Oslofjorden', lat: 59.885, lng: 10.7 };

const FJORD_RADIUS_M = 1000;
const METRES_PER_SECOND = 10;

function straight(from: Point, to: Point): Route {
  const length = Math.round(distanceM(from, to));
  const durationS = Math.round(length / METRES_PER_SECOND);
  return { distanceM: length, durationS, estimated: false, path: [from, to] };
}

function inNorway({ lat, lng }: Point): boolean {
  return lat > 57.9 && lat < 71.3 && lng > 4 && lng < (lat > 68.5 ? 31 : 11.1 + (lat - 59) / 2);
}

/** A land of straight roads and two quays, so that a test can put a limit exactly at its edge. */
export function flatGeo(): Geo {
  return {
    search: () => [],
    locate: point => ({ label: 'Near Oslo', inNorway: inNorway(point) }),
    nameDistrict: ({ lat }) => (lat > 59.93 ? 'Nordre Aker, Oslo' : 'Sentrum, Oslo'),
    getOffshoreDistanceM: point => FJORD_RADIUS_M - distanceM(point, MID_FJORD),
    inNorway,
    harboursNear: (point, withinM) =>
      [AKER_BRYGGE, NESODDTANGEN]
        .filter(quay => distanceM(point, quay) <= withinM)
        .sort((a, b) => distanceM(point, a) - distanceM(point, b)),
    road: straight,
    water: straight,
  };
}
