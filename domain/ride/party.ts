import { z } from 'zod';
import { VEHICLE_FEATURES, type Vehicle, type VehicleFeature } from '../booking/fleet';

export const MAX_PASSENGERS = 50;

/** Who travels, and what they need of the vehicle. */
export interface TravelParty {
  passengers: number;
  needs: VehicleFeature[];
}

/** The known features among `needs`, each once and in a fixed order. */
export function normalizeNeeds(needs: readonly string[]): VehicleFeature[] {
  return VEHICLE_FEATURES.filter(feature => needs.includes(feature));
}

/** A `TravelParty` as bookings and offers store it. */
export const partyFields = {
  passengers: z.int().default(1),
  needs: z.array(z.string()).default([]).transform(normalizeNeeds),
};

/** Whether `vehicle` is active, of the ride's service, and has its seats and features. */
export function canTakeRide(
  vehicle: Pick<Vehicle, 'active' | 'serviceCode' | 'seats' | 'features'>,
  ride: TravelParty & Pick<Vehicle, 'serviceCode'>,
): boolean {
  return (
    vehicle.active &&
    vehicle.serviceCode === ride.serviceCode &&
    vehicle.seats >= ride.passengers &&
    ride.needs.every(need => vehicle.features.includes(need))
  );
}
