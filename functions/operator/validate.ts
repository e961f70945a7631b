import { isDeepStrictEqual } from 'node:util';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { driverProfileSchema } from '@domain/account/driverProfile';
import { rentalCodeSchema, vehicleSchema } from '@domain/booking/fleet';
import { rentalVehicleSchema } from '@domain/rental/availability';
import { vehicleDetailFields } from '@domain/rental/details';
import { stationSchema } from '@domain/rental/station';
import { strictTariffSchema } from '@domain/booking/tariff';
import { findUser } from '../users/users';
import { parseDocument } from '../core/documents';
import type { Reader } from '../fleet/fleet';
import { revokeVehicleStatuses } from '../rides';
import { normalizeFields } from './normalize';

const SCHEMAS = {
  serviceTypes: strictTariffSchema,
  vehicles: vehicleSchema.extend(vehicleDetailFields),
  rentalStations: stationSchema,
  driverProfiles: driverProfileSchema,
};

type ConsoleCollection = keyof typeof SCHEMAS;
export const CONSOLE_COLLECTIONS = Object.keys(SCHEMAS) as ConsoleCollection[];

async function checkVehicleReferences(reader: Reader, document: DocumentSnapshot): Promise<void> {
  const { db, log } = reader;
  const { path } = document.ref;
  const profile = await db.doc(`driverProfiles/${document.get('driverId')}`).get();
  if (!profile.exists) log.error(`${path} is left out. driverId: there is no ${profile.ref.path}`);

  const isRental = rentalCodeSchema.safeParse(document.get('serviceCode')).success;
  const vehicle = isRental && parseDocument(reader, rentalVehicleSchema, document);
  if (!vehicle) return;
  const { stationId, serviceCode } = vehicle;
  const station = await db.doc(`rentalStations/${stationId}`).get();
  if (!parseDocument(reader, stationSchema, station)?.serviceCodes.includes(serviceCode)) {
    log.error(
      `${path} is left out. stationId: there is no ${station.ref.path} that offers ${serviceCode}`,
    );
  }
}

/** Normalizes a console document in place, then logs invalid fields and dangling references. */
export async function validateDocument(
  reader: Reader,
  collection: ConsoleCollection,
  id: string,
): Promise<void> {
  const { db, log } = reader;
  const ref = db.collection(collection).doc(id);
  const schema = SCHEMAS[collection];
  // Queries and security rules match stored values exactly, so normalizing on read is not enough.
  await db.runTransaction(async tx => {
    const stored = (await tx.get(ref)).data() ?? {};
    const normalized = normalizeFields(schema, stored);
    if (!isDeepStrictEqual(normalized, stored)) tx.set(ref, normalized);
  });

  if (collection === 'vehicles') await revokeVehicleStatuses(reader, id);

  const document = await ref.get();
  if (!parseDocument(reader, schema, document)) return;
  for (const name of Object.keys(document.data() ?? {})) {
    if (!(name in schema.shape)) log.error(`${ref.path} has an unknown field: ${name}`);
  }
  if (collection === 'vehicles') await checkVehicleReferences(reader, document);
  if (collection === 'driverProfiles' && !(await findUser(reader, id))) {
    log.error(`${ref.path} is left out. id: no user has this uid`);
  }
}
