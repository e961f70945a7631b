import type { Rental } from '../booking/booking';

export function listVehicleIds({
  vehicleId,
  extraVehicles,
}: Pick<Rental, 'vehicleId' | 'extraVehicles'>): string[] {
  return [vehicleId, ...extraVehicles.map(({ id }) => id)];
}

export function sharesVehicle(a: Rental, b: Rental): boolean {
  return listVehicleIds(a).some(id => listVehicleIds(b).includes(id));
}
