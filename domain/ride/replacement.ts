import type { Ride } from '../booking/booking';
import type { CancelReason } from '../booking/cancellation';
import { isOnWater } from '../booking/fleet';

export const MAX_REPLACEMENTS = 2;

/** Whether a driver's cancel for `reason` is followed by a search for another driver. */
export function shouldReplaceRide(
  { serviceCode, cancelledDriverIds }: Pick<Ride, 'serviceCode' | 'cancelledDriverIds'>,
  reason: CancelReason,
): boolean {
  const isWeatherBound = reason === 'conditions' && isOnWater(serviceCode);
  if (reason === 'rider_absent' || isWeatherBound) return false;
  return cancelledDriverIds.length < MAX_REPLACEMENTS;
}
