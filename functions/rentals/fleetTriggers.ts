import type { Rental } from '@domain/booking/booking';
import { findBooking } from '../bookings/store';
import type { Trigger } from '../core/module';
import type { Services } from '../core/services';
import { isDriverActive } from '../fleet/fleet';
import { findRentalVehicle } from './fleet';
import { listReservations } from './slots';
import { listStationRentals, queryRentals, readRentals } from './store';
import { enqueueReviews } from './watch';

function listWithdrawnRentals({ db }: Services): Promise<Rental[]> {
  return readRentals({ db }, queryRentals(db, 'confirmed').where('isWithdrawn', '==', true));
}

/** A bike that is added or restored can also serve the withdrawn rentals of its station. */
async function reviewVehicleRentals(services: Services, vehicleId: string): Promise<void> {
  const fromNow = { from: services.clock.now(), until: Number.MAX_SAFE_INTEGER };
  const [vehicle, reservations, withdrawn] = await Promise.all([
    findRentalVehicle(services, vehicleId),
    listReservations(services, [vehicleId], fromNow),
    listWithdrawnRentals(services),
  ]);
  const booked = await Promise.all(
    reservations.map(({ bookingId }) => findBooking(services, bookingId, 'rental')),
  );
  const affected = [
    ...booked.flatMap(rental => (rental?.state === 'confirmed' ? rental : [])),
    ...withdrawn.filter(({ stationId }) => stationId === vehicle?.stationId),
  ];
  await enqueueReviews(services, affected);
}

async function reviewStationRentals(services: Services, stationId: string): Promise<void> {
  await enqueueReviews(services, await listStationRentals(services, stationId, 'confirmed'));
}

/** Every rating writes the profile, so an active host costs no read of their bookings. */
async function reviewHostRentals(services: Services, hostId: string): Promise<void> {
  const rentals = (await isDriverActive(services, hostId))
    ? (await listWithdrawnRentals(services)).filter(({ driverId }) => driverId === hostId)
    : await readRentals(
        services,
        queryRentals(services.db, 'confirmed').where('driverId', '==', hostId),
      );
  await enqueueReviews(services, rentals);
}

/** Has the rentals reviewed that an edit in the operator's console may affect. */
export const fleetTriggers: Record<string, Trigger> = {
  onRentalVehicle: { collection: 'vehicles', run: reviewVehicleRentals },
  onRentalStation: { collection: 'rentalStations', run: reviewStationRentals },
  onRentalHost: { collection: 'driverProfiles', run: reviewHostRentals },
};
