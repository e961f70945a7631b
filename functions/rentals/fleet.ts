import type { QuerySnapshot } from 'firebase-admin/firestore';
import { rentalSchema, type Rental } from '@domain/booking/booking';
import { CommandError } from '@domain/errors';
import {
  getPoolKey,
  rentalVehicleSchema,
  selectPool,
  type RentalVehicle,
} from '@domain/rental/availability';
import { stationSchema, type Station } from '@domain/rental/station';
import { parseDocument, parseDocuments } from '../core/documents';
import { driverSummary, isDriverActive, type Reader } from '../fleet/fleet';

/** The vehicles that can serve one rental: a boat, or a station's identical bikes. */
export interface Pool {
  station: Station;
  /** Any one of `vehicles`. */
  vehicle: RentalVehicle;
  vehicles: RentalVehicle[];
}

/** The fields of a rental that follow from its pool. */
export type PoolFields = Pick<
  Rental,
  'stationId' | 'pickup' | 'vehicle' | 'driverId' | 'visibleToDriver' | 'driver'
>;

const numericCollator = new Intl.Collator('nb', { numeric: true });

/** Orders "#2" before "#10". */
export function compareByNumber(a: { plateOrName: string }, b: { plateOrName: string }): number {
  return numericCollator.compare(a.plateOrName, b.plateOrName);
}

function isForRent(vehicle: RentalVehicle, station: Station): boolean {
  const isOffered = station.active && station.serviceCodes.includes(vehicle.serviceCode);
  return isOffered && vehicle.active && vehicle.stationId === station.id;
}

export async function findRentalVehicle(reader: Reader, id: string): Promise<RentalVehicle | null> {
  const document = await reader.db.doc(`vehicles/${id}`).get();
  return rentalVehicleSchema.safeParse({ ...document.data(), id }).data ?? null;
}

function readStationVehicles({ db }: Reader, stationId: string): Promise<QuerySnapshot> {
  return db.collection('vehicles').where('stationId', '==', stationId).get();
}

function parseVehiclesForRent(
  reader: Reader,
  snapshot: QuerySnapshot,
  station: Station,
): RentalVehicle[] {
  return parseDocuments(reader, rentalVehicleSchema, snapshot)
    .filter(vehicle => isForRent(vehicle, station))
    .sort(compareByNumber);
}

/** A station and the vehicles that it rents out, or null if it takes no new work. */
export async function findFleet(
  reader: Reader,
  stationId: string,
): Promise<Omit<Pool, 'vehicle'> | null> {
  const [stationDocument, vehicleSnapshot] = await Promise.all([
    reader.db.doc(`rentalStations/${stationId}`).get(),
    readStationVehicles(reader, stationId),
  ]);
  const station = parseDocument(reader, stationSchema, stationDocument);
  if (!station?.active) return null;
  return { station, vehicles: parseVehiclesForRent(reader, vehicleSnapshot, station) };
}

/** The pool of `vehicleId`, once it is clear that the vehicle is for rent at `stationId`. */
export async function requirePool(
  reader: Reader,
  { stationId, vehicleId }: Pick<Rental, 'stationId' | 'vehicleId'>,
): Promise<Pool> {
  const { db } = reader;
  const [stationDocument, vehicleDocument] = await db.getAll(
    db.doc(`rentalStations/${stationId}`),
    db.doc(`vehicles/${vehicleId}`),
  );
  const station = parseDocument(reader, stationSchema, stationDocument);
  if (!station?.active) throw new CommandError('station_inactive');
  if (vehicleDocument?.exists && vehicleDocument.get('stationId') !== stationId) {
    throw new CommandError('vehicle_elsewhere');
  }
  const vehicle = parseDocument(reader, rentalVehicleSchema, vehicleDocument);
  if (!vehicle || !isForRent(vehicle, station)) throw new CommandError('vehicle_inactive');
  if (vehicle.serviceCode !== 'bike_rental') return { station, vehicle, vehicles: [vehicle] };

  const fleet = parseVehiclesForRent(reader, await readStationVehicles(reader, stationId), station);
  const vehicles = fleet.filter(other => getPoolKey(other) === getPoolKey(vehicle));
  return { station, vehicle, vehicles };
}

/** Null if none of the vehicles that could serve `rental` is for rent with an active host. */
export async function findBookedPool(reader: Reader, rental: Rental): Promise<Pool | null> {
  const fleet = await findFleet(reader, rental.stationId);
  const vehicles = selectPool(fleet?.vehicles ?? [], rental);
  const [vehicle] = vehicles;
  if (!fleet || !vehicle || vehicle.driverId === rental.riderId) return null;
  const hasHost = await isDriverActive(reader, vehicle.driverId);
  return hasHost ? { station: fleet.station, vehicle, vehicles } : null;
}

export async function buildPoolFields(
  reader: Reader,
  { station, vehicle }: Pool,
): Promise<PoolFields> {
  const { driverId } = vehicle;
  const driver = await driverSummary(reader, driverId);
  if (!driver) throw new CommandError('vehicle_inactive');
  return {
    stationId: station.id,
    pickup: { label: station.name, lat: station.lat, lng: station.lng },
    vehicle: rentalSchema.shape.vehicle.parse(vehicle),
    driverId,
    visibleToDriver: driverId,
    driver,
  };
}
