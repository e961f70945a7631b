import type { Firestore } from 'firebase-admin/firestore';
import type { Rental } from '@domain/booking/booking';
import type { ServiceType } from '@domain/booking/fleet';
import { activeTariff, type Reader } from '../fleet/fleet';
import { buildPoolFields, requirePool, type Pool, type PoolFields } from './fleet';

/** What the operator's documents say about renting one vehicle. It is the same for every rider. */
export interface RentalOffer {
  pool: Pool;
  tariff: ServiceType;
  poolFields: PoolFields;
}

type VehicleAtStation = Pick<Rental, 'stationId' | 'vehicleId'>;

const pendingReads = new WeakMap<Firestore, Map<string, Promise<RentalOffer>>>();

async function readOffer(reader: Reader, vehicle: VehicleAtStation): Promise<RentalOffer> {
  const pool = await requirePool(reader, vehicle);
  const [tariff, poolFields] = await Promise.all([
    activeTariff(reader, pool.vehicle.serviceCode),
    buildPoolFields(reader, pool),
  ]);
  return { pool, tariff, poolFields };
}

/** Concurrent calls for one vehicle share one read. Nothing is kept once it has settled. */
export function requireOffer(reader: Reader, vehicle: VehicleAtStation): Promise<RentalOffer> {
  const reads = pendingReads.get(reader.db) ?? new Map<string, Promise<RentalOffer>>();
  const key = `${vehicle.stationId}/${vehicle.vehicleId}`;
  const read = reads.get(key) ?? readOffer(reader, vehicle).finally(() => reads.delete(key));
  pendingReads.set(reader.db, reads.set(key, read));
  return read;
}
