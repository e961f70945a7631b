import { isOnWater, type RentalCode } from '../booking/fleet';
import { countPeakOverlap, getHeldSpan, type HeldPeriod } from './period';

/** What one rider may have rented at the same instant. */
export const MAX_BIKES = 8;
export const MAX_BOATS = 2;

type Counted = HeldPeriod & { serviceCode: RentalCode; quantity: number };

/** Whether `rental` and the rider's `others` exceed a limit at some instant of `rental`. */
export function exceedsRiderLimit(rental: Counted, others: readonly Counted[]): boolean {
  const isBoat = isOnWater(rental.serviceCode);
  const spans = others
    .filter(other => isOnWater(other.serviceCode) === isBoat)
    .flatMap(other => Array.from({ length: other.quantity }, () => getHeldSpan(other)));
  const peakCount = rental.quantity + countPeakOverlap(spans, getHeldSpan(rental));
  return peakCount > (isBoat ? MAX_BOATS : MAX_BIKES);
}
