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
import type { Services } from '../core/services';
import { releaseUnsuitableVehicle, revokeVehicleStatuses } from '../rides';
import { normalizeFields } from './normalize';

const SCHEMAS = {
  serviceTypes: strictTariffSchema,
  vehicles: vehicleSchema.extend(vehicleDetailFields),
  rentalStations: stationSchema,
  driverProfiles: driverProfileSchema,
};

type ConsoleCollection = keyof typeof SCHEMAS;
export const CONSOLE_COLLECTIONS = Object.keys(SCHEMAS) as ConsoleCollection[];

async function checkVehicleReferences(
  services: Services,
  document: DocumentSnapshot,
): Promise<void> {
  const { db, log } = services;
  const { path } = document.ref;
  const profile = await db.doc(`driverProfiles/${document.get('driverId')}`).get();
  if (!profile.exists) log.error(`${path} is left out. driverId: there is no ${profile.ref.path}`);

  const isRental = rentalCodeSchema.safeParse(document.get('serviceCode')).success;
  const vehicle = isRental && parseDocument(services, rentalVehicleSchema, document);
  if (!vehicle) return;
  const { stationId, serviceCode } = vehicle;
  const station = await db.doc(`rentalStations/${stationId}`).get();
  if (!parseDocument(services, stationSchema, station)?.serviceCodes.includes(serviceCode)) {
    log.error(
      `${path} is left out. stationId: there is no ${station.ref.path} that offers ${serviceCode}`,
    );
  }
}

/** Normalizes a console document in place, then logs invalid fields and dangling references. */
export async function validateDocument(
  services: Services,
  collection: ConsoleCollection,
  id: string,
): Promise<void> {
  const { db, log } = services;
  const ref = db.collection(collection).doc(id);
  const schema = SCHEMAS[collection];
  // Queries and security rules match stored values exactly, so normalizing on read is not enough.
  await db.runTransaction(async tx => {
    const stored = (await tx.get(ref)).data() ?? {};
    const normalized = normalizeFields(schema, stored);
    if (!isDeepStrictEqual(normalized, stored)) tx.set(ref, normalized);
  });

  if (collection === 'vehicles') {
    await revokeVehicleStatuses(services, id);
    await releaseUnsuitableVehicle(services, id);
  }

  const document = await ref.get();
  if (!parseDocument(services, schema, document)) return;
  for (const name of Object.keys(document.data() ?? {})) {
    if (!(name in schema.shape)) log.error(`${ref.path} has an unknown field: ${name}`);
  }
  if (collection === 'vehicles') await checkVehicleReferences(services, document);
  if (collection === 'driverProfiles' && !(await findUser(services, id))) {
    log.error(`${ref.path} is left out. id: no user has this uid`);
  }
}
