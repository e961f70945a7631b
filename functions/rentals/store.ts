import type { Firestore, Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { rentalSchema, type Rental } from '@domain/booking/booking';
import type { ServiceType } from '@domain/booking/fleet';
import { endOf, type Period } from '@domain/rental/period';
import { calculateRentalFare } from '@domain/rental/terms';
import { HOUR, SECOND, stepsBetween } from '@domain/shared/time';
import type { Source } from '../core/transact';

/** Firestore's limit on the values of one `in` filter. */
const IDS_PER_QUERY = 30;

/** The fields of a rental that follow from its period and quantity. */
export type Terms = Pick<
  Rental,
  'scheduledFor' | 'rentalHours' | 'endsAt' | 'estDurationS' | 'quantity' | 'quoteOre' | 'fareLines'
>;

export function buildTerms(
  tariff: ServiceType,
  { start, hours, quantity }: Period & { quantity: number },
): Terms {
  const { totalOre, lines } = calculateRentalFare(tariff, { hours, quantity });
  return {
    scheduledFor: start,
    rentalHours: hours,
    endsAt: endOf({ start, hours }),
    estDurationS: (hours * HOUR) / SECOND,
    quantity,
    quoteOre: totalOre,
    fareLines: lines,
  };
}

/** Only rentals are `confirmed` or `active`. */
export function queryRentals(db: Firestore, state: 'confirmed' | 'active'): Query {
  return db.collection('bookings').where('state', '==', state);
}

export async function readRentals({ tx }: Source, query: Query): Promise<Rental[]> {
  const { docs } = await (tx ? tx.get(query) : query.get());
  return docs.map(document => rentalSchema.parse(document.data()));
}

export function listStationRentals(
  source: Source,
  stationId: string,
  state: 'confirmed' | 'active',
): Promise<Rental[]> {
  return readRentals(source, queryRentals(source.db, state).where('stationId', '==', stationId));
}

/** The documents of `query` whose `vehicleId` is one of `vehicleIds`, however many those are. */
export async function readByVehicle(
  { tx }: Source,
  query: Query,
  vehicleIds: readonly string[],
): Promise<QueryDocumentSnapshot[]> {
  const snapshots = await Promise.all(
    stepsBetween(0, vehicleIds.length, IDS_PER_QUERY)
      .map(index => query.where('vehicleId', 'in', vehicleIds.slice(index, index + IDS_PER_QUERY)))
      .map(chunkQuery => (tx ? tx.get(chunkQuery) : chunkQuery.get())),
  );
  return snapshots.flatMap(({ docs }) => docs);
}
