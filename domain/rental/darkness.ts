import { getTimes } from 'suncalc';
import { isOnWater, type RentalCode } from '../booking/fleet';
import type { Point } from '../shared/geometry';

export type Darkness =
  { kind: 'polar_night' } | { kind: 'after_sunset' | 'before_sunrise'; at: number };

/** Why the sun is below the horizon at that point and instant, or null while it is up. */
export function findDarkness({ lat, lng }: Point, instant: number): Darkness | null {
  const { sunrise, sunset, alwaysDown } = getTimes(new Date(instant), lat, lng);
  if (alwaysDown) return { kind: 'polar_night' };
  if (sunset && instant > sunset.getTime()) return { kind: 'after_sunset', at: sunset.getTime() };
  if (sunrise && instant < sunrise.getTime()) {
    return { kind: 'before_sunrise', at: sunrise.getTime() };
  }
  return null;
}

/** Only a boat's renter is warned. */
export function findReturnDarkness(
  serviceCode: RentalCode,
  station: Point,
  returnAt: number,
): Darkness | null {
  return isOnWater(serviceCode) ? findDarkness(station, returnAt) : null;
}
