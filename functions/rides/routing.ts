import type { RideCode } from '@domain/booking/fleet';
import type { Point } from '@domain/shared/geometry';
import type { RoadOptions, Route } from '@geo/types';
import type { Services } from '../core/services';

/** The route that a vehicle of `serviceCode` takes, by default leaving now. */
export function findRoute(
  { geo, clock }: Pick<Services, 'geo' | 'clock'>,
  serviceCode: RideCode,
  from: Point,
  to: Point,
  options: Omit<RoadOptions, 'service'> = {},
): Route | null {
  switch (serviceCode) {
    case 'boat':
    case 'yacht':
      return geo().water(from, to, serviceCode);
    case 'taxi':
    case 'limo':
      return geo().road(from, to, { service: serviceCode, departureTime: clock.now(), ...options });
  }
}
