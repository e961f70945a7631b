import type { Rental } from '../booking/booking';

export function listVehicleIds({
  vehicleId,
  extraVehicles,
}: Pick<Rental, 'vehicleId' | 'extraVehicles'>): string[] {
  return [vehicleId, ...extraVehicles.map(({ id }) => id)];
}
