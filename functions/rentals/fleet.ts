import type { Rental } from '@domain/booking/booking';
import { CommandError } from '@domain/errors';
import { rentalVehicleSchema, type RentalVehicle } from '@domain/rental/availability';
import { stationSchema, type Station } from '@domain/rental/station';
import { parseDocument } from '../core/documents';
import { driverSummary, vehicleSummary } from '../fleet/fleet';
import type { Services } from '../core/services';

/** The fields of a rental that follow from its vehicle. */
type Assignment = Pick<Rental, 'vehicleId' | 'vehicle' | 'driverId' | 'visibleToDriver' | 'driver'>;

/** Null for a station that takes no new work. */
export async function findStation(services: Services, id: string): Promise<Station | null> {
  const document = await services.db.doc(`rentalStations/${id}`).get();
  const station = parseDocument(services, stationSchema, document);
  return station?.active ? station : null;
}

export function isForRent(vehicle: RentalVehicle, station: Station): boolean {
  return vehicle.active && station.serviceCodes.includes(vehicle.serviceCode);
}

/** The two, once it is clear that this vehicle is for rent at this station. */
export async function vehicleAtStation(
  services: Services,
  { stationId, vehicleId }: Pick<Rental, 'stationId' | 'vehicleId'>,
): Promise<{ station: Station; vehicle: RentalVehicle }> {
  const [station, document] = await Promise.all([
    findStation(services, stationId),
    services.db.doc(`vehicles/${vehicleId}`).get(),
  ]);
  if (!station) throw new CommandError('station_inactive');
  if (document.exists && document.get('stationId') !== stationId) {
    throw new CommandError('vehicle_elsewhere');
  }
  const vehicle = parseDocument(services, rentalVehicleSchema, document);
  if (!vehicle || !isForRent(vehicle, station)) throw new CommandError('vehicle_inactive');
  return { station, vehicle };
}

export async function assignmentOf(
  services: Services,
  vehicle: RentalVehicle,
  riderId: string,
): Promise<Assignment> {
  const { id: vehicleId, driverId } = vehicle;
  if (driverId === riderId) throw new CommandError('own_vehicle');
  const driver = await driverSummary(services, driverId);
  if (!driver) throw new CommandError('vehicle_inactive');
  return {
    vehicleId,
    vehicle: vehicleSummary(vehicle),
    driverId,
    visibleToDriver: driverId,
    driver,
  };
}
