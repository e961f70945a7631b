import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { driverProfileSchema } from '@domain/account/driverProfile';
import type { Booking } from '@domain/booking/booking';
import { CommandError } from '@domain/errors';
import type { ServiceCode, ServiceType, Vehicle } from '@domain/booking/fleet';
import { strictTariffSchema } from '@domain/booking/tariff';
import { parseDocument } from '../core/documents';
import type { Services } from '../core/services';
import { createSingleFlight } from '../core/singleFlight';
import { parseUser } from '../users/users';

export type Reader = Pick<Services, 'db' | 'log'>;

const shareRead = createSingleFlight<DocumentSnapshot[]>();

/** Those of the services that are on offer, in the order asked for. */
export async function activeTariffs(
  reader: Reader,
  codes: readonly ServiceCode[],
): Promise<ServiceType[]> {
  const { db } = reader;
  const documents = await shareRead(db, codes.join(), () =>
    db.getAll(...codes.map(code => db.doc(`serviceTypes/${code}`))),
  );
  return documents.flatMap(document => {
    const tariff = parseDocument(reader, strictTariffSchema, document);
    return tariff?.active ? [tariff] : [];
  });
}

export async function activeTariff(reader: Reader, code: ServiceCode): Promise<ServiceType> {
  const [tariff] = await activeTariffs(reader, [code]);
  if (!tariff) throw new CommandError('service_inactive');
  return tariff;
}

/** What a rider sees of a driver or host. Null for one who gets no new work. */
export async function driverSummary(reader: Reader, uid: string): Promise<Booking['driver']> {
  const { db } = reader;
  const [profileDocument, userDocument] = await db.getAll(
    db.doc(`driverProfiles/${uid}`),
    db.doc(`users/${uid}`),
  );
  const profile = parseDocument(reader, driverProfileSchema, profileDocument);
  const user = parseUser(userDocument);
  if (!profile?.active || !user) return null;
  return { name: user.name, phone: user.phone, photoUrl: profile.photoUrl, rating: profile.rating };
}

export async function isDriverActive(reader: Reader, uid: string): Promise<boolean> {
  const document = await reader.db.doc(`driverProfiles/${uid}`).get();
  return parseDocument(reader, driverProfileSchema, document)?.active ?? false;
}

export function vehicleSummary(vehicle: Vehicle): NonNullable<Booking['vehicle']> {
  const { id, driverId, active, features, ...summary } = vehicle;
  return summary;
}
