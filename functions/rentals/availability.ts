import type { CommandRequest } from '@domain/commands';
import { availabilityWindow, mergeSpans, type Listing } from '@domain/rental/availability';
import type { Span } from '@domain/rental/period';
import type { VehicleSpan } from '@domain/rental/pool';
import { requireOwnedBooking } from '../bookings/store';
import { driverSummary } from '../fleet/fleet';
import type { Services } from '../core/services';
import type { Caller } from '../core/module';
import { listBlocks } from './blockStore';
import { findFleet } from './fleet';
import { listOutSpans } from './moves';
import { listReservations } from './slots';
import { queryRentals, readRentals } from './store';

/** An overdue vehicle is not offered for the next start, though its own renter may still extend. */
async function listOverdueSpans({ db, clock }: Services, { uid }: Caller): Promise<VehicleSpan[]> {
  const now = clock.now();
  const overdue = await readRentals({ db }, queryRentals(db, 'active').where('endsAt', '<=', now));
  return overdue
    .filter(({ riderId }) => riderId !== uid)
    .flatMap(rental => listOutSpans(rental, now));
}

/** What anyone may see of each host who takes new work. The phone number comes with a booking. */
async function activeHosts(
  services: Services,
  ids: readonly string[],
): Promise<Map<string, Listing['host']>> {
  const hosts = new Map<string, Listing['host']>();
  await Promise.all(
    [...new Set(ids)].map(async id => {
      const host = await driverSummary(services, id);
      if (host) hosts.set(id, { name: host.name, photoUrl: host.photoUrl, rating: host.rating });
    }),
  );
  return hosts;
}

function mergeSpansOf(id: string, spans: readonly VehicleSpan[]): Span[] {
  return mergeSpans(spans.filter(({ vehicleId }) => vehicleId === id));
}

export async function rentalAvailability(
  services: Services,
  caller: Caller,
  { stationId, day, bookingId }: CommandRequest<'rentalAvailability'>,
): Promise<{ vehicles: Listing[] }> {
  const [fleet, overdue] = await Promise.all([
    findFleet(services, stationId),
    listOverdueSpans(services, caller),
    bookingId && requireOwnedBooking(services, caller, 'rider', bookingId, 'rental'),
  ]);
  if (!fleet) return { vehicles: [] };

  const vehicleIds = fleet.vehicles.map(({ id }) => id);
  const hostIds = fleet.vehicles.map(({ driverId }) => driverId);
  const [hosts, reservations, blocks] = await Promise.all([
    activeHosts(services, hostIds),
    listReservations(services, vehicleIds, availabilityWindow(day)),
    listBlocks(services, vehicleIds),
  ]);

  const booked = reservations.filter(reservation => reservation.bookingId !== bookingId);
  const spans = [...booked, ...overdue, ...blocks];
  const vehicles = fleet.vehicles.flatMap(vehicle => {
    const host = hosts.get(vehicle.driverId);
    const taken = mergeSpansOf(vehicle.id, spans);
    return host ? [{ ...vehicle, host, taken, blocked: mergeSpansOf(vehicle.id, blocks) }] : [];
  });
  return { vehicles };
}
