import type { Rental } from '../booking/booking';
import type { Vehicle } from '../booking/fleet';

type Named = Pick<Vehicle, 'serviceCode' | 'model' | 'colour' | 'plateOrName'>;

/** While browsing, a boat goes by its name and a bike by its model. */
export function listingName({ serviceCode, model, plateOrName }: Named): string {
  return serviceCode === 'bike_rental' ? model : plateOrName;
}

/** "Terna" or "4 × DBS Classic". It omits the bikes' numbers, which can change until hand-over. */
export function formatRentalName({
  vehicle,
  quantity,
}: {
  vehicle: Named;
  quantity: number;
}): string {
  return quantity > 1 ? `${quantity} × ${listingName(vehicle)}` : listingName(vehicle);
}

/** "#1, #2, #3" for bikes, and the name for a boat. */
export function formatVehicleNumbers({
  vehicle,
  extraVehicles,
}: Pick<Rental, 'vehicle' | 'extraVehicles'>): string {
  return [vehicle, ...extraVehicles].map(({ plateOrName }) => plateOrName).join(', ');
}

/** "Pioner 14, Terna" or "2 × DBS Classic, #1, #2". */
export function formatRentalVehicles(rental: Rental): string {
  const model = rental.quantity > 1 ? formatRentalName(rental) : rental.vehicle.model;
  return `${model}, ${formatVehicleNumbers(rental)}`;
}

/** What the name leaves out. */
export function vehicleDescription({ serviceCode, model, colour }: Named): string {
  return (serviceCode === 'bike_rental' ? [colour] : [model, colour]).filter(Boolean).join(' · ');
}
