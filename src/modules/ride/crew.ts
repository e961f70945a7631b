import type { Ride } from '@domain/booking/booking';

/** What to call the one at the wheel. */
export function crewOf(ride: Ride): 'driver' | 'skipper' {
  return ride.tariff.waterOnly ? 'skipper' : 'driver';
}
