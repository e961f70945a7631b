import type { Rental } from '@domain/booking/booking';
import type { ServiceType } from '@domain/booking/fleet';
import { createSingleFlight } from '../core/singleFlight';
import { activeTariff, type Reader } from '../fleet/fleet';
import { buildPoolFields, requirePool, type Pool, type PoolFields } from './fleet';

/** What the operator's documents say about renting one vehicle. It is the same for every rider. */
export interface RentalOffer {
  pool: Pool;
  tariff: ServiceType;
  poolFields: PoolFields;
}

type VehicleAtStation = Pick<Rental, 'stationId' | 'vehicleId'>;

const shareRead = createSingleFlight<RentalOffer>();

async function readOffer(reader: Reader, vehicle: VehicleAtStation): Promise<RentalOffer> {
  const pool = await requirePool(reader, vehicle);
  const [tariff, poolFields] = await Promise.all([
    activeTariff(reader, pool.vehicle.serviceCode),
    buildPoolFields(reader, pool),
  ]);
  return { pool, tariff, poolFields };
}

export function requireOffer(reader: Reader, vehicle: VehicleAtStation): Promise<RentalOffer> {
  const key = `${vehicle.stationId}/${vehicle.vehicleId}`;
  return shareRead(reader.db, key, () => readOffer(reader, vehicle));
}
