import type { Ride } from '@domain/booking/booking';
import { calculateRideFare } from '@domain/booking/fare';
import type { ServiceType } from '@domain/booking/fleet';
import type { RoutedTrip } from './tripRouting';

export type PricedTrip = RoutedTrip & Pick<Ride, 'quoteOre' | 'fareLines'>;

export function priceTrip(tariff: ServiceType, trip: RoutedTrip): PricedTrip {
  const { totalOre, lines } = calculateRideFare(tariff, {
    distanceM: trip.estDistanceM,
    durationS: trip.estDurationS,
  });
  return { ...trip, quoteOre: totalOre, fareLines: lines };
}
