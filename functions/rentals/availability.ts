import { rentalSchema } from '@domain/booking/booking';
import type { CommandRequest } from '@domain/commands';
import {
  availabilityWindow,
  mergeSpans,
  rentalVehicleSchema,
  type Listing,
} from '@domain/rental/availability';
import { nextHalfHour } from '@domain/rental/period';
import { HALF_HOUR } from '@domain/shared/time';
import { parseDocuments } from '../core/documents';
import { driverSummary } from '../fleet/fleet';
import type { Services } from '../core/services';
import type { Caller } from '../core/module';
import { findStation, isForRent } from './fleet';
import { takenSpans, type TakenSpan } from './slots';

const overdueSchema = rentalSchema.pick({ riderId: true, vehicleId: true, endsAt: true });

/** An overdue vehicle is not offered for the next start, though its own renter may still extend. */
async function overdueSpans({ db, clock }: Services, { uid }: Caller): Promise<TakenSpan[]> {
  const now = clock.now();
  const { docs } = await db
    .collection('bookings')
    .where('state', '==', 'active')
    .where('endsAt', '<=', now)
    .select('riderId', 'vehicleId', 'endsAt')
    .get();
  return docs
    .map(document => overdueSchema.parse(document.data()))
    .filter(({ riderId }) => riderId !== uid)
    .map(({ vehicleId, endsAt }) => ({
      vehicleId,
      from: endsAt,
      until: nextHalfHour(now) + HALF_HOUR,
    }));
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

export async function rentalAvailability(
  services: Services,
  caller: Caller,
  { stationId, day }: CommandRequest<'rentalAvailability'>,
): Promise<{ vehicles: Listing[] }> {
  const { db } = services;
  const [station, documents, overdue] = await Promise.all([
    findStation(services, stationId),
    db.collection('vehicles').where('stationId', '==', stationId).get(),
    overdueSpans(services, caller),
  ]);
  const fleet = parseDocuments(services, rentalVehicleSchema, documents).filter(
    vehicle => station && isForRent(vehicle, station),
  );
  const [hosts, booked] = await Promise.all([
    activeHosts(
      services,
      fleet.map(({ driverId }) => driverId),
    ),
    takenSpans(
      db,
      fleet.map(({ id }) => id),
      availabilityWindow(day),
    ),
  ]);

  const spans = [...booked, ...overdue];
  const vehicles = fleet.flatMap(vehicle => {
    const host = hosts.get(vehicle.driverId);
    const taken = mergeSpans(spans.filter(({ vehicleId }) => vehicleId === vehicle.id));
    return host ? [{ ...vehicle, host, taken }] : [];
  });
  return { vehicles };
}
