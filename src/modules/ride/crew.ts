import { isOnWater } from '@domain/booking/fleet';
import type { Ride } from '@domain/booking/booking';

/** What to call the one at the wheel. */
export function crewOf(ride: Ride): 'driver' | 'skipper' {
  return isOnWater(ride.tariff.code) ? 'skipper' : 'driver';
}
