import type { Rental } from '../booking/booking';

const numericCollator = new Intl.Collator('nb', { numeric: true });

export function listVehicleIds({
  vehicleId,
  extraVehicles,
}: Pick<Rental, 'vehicleId' | 'extraVehicles'>): string[] {
  return [vehicleId, ...extraVehicles.map(({ id }) => id)];
}

/** Orders "#2" before "#10". */
export function compareByNumber(a: { plateOrName: string }, b: { plateOrName: string }): number {
  return numericCollator.compare(a.plateOrName, b.plateOrName);
}

export function sharesVehicle(a: Rental, b: Rental): boolean {
  return listVehicleIds(a).some(id => listVehicleIds(b).includes(id));
}
