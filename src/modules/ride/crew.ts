import type { Ride } from '@domain/booking/booking';
import { isOnWater } from '@domain/booking/fleet';

/** What to call the one at the wheel. */
export function getCrewRole({ serviceCode }: Pick<Ride, 'serviceCode'>): 'driver' | 'skipper' {
  return isOnWater(serviceCode) ? 'skipper' : 'driver';
}
