import { collection, getDocsFromServer, query, where } from 'firebase/firestore';
import { idSchema } from '@domain/shared/fields';
import { RENTAL_CODES, type RentalCode, type ServiceType } from '@domain/booking/fleet';
import { pickupCodeSchema } from '@domain/rental/booking';
import { stationSchema, type Station } from '@domain/rental/station';
import { tariffSchema } from '@domain/booking/tariff';
import type { FirebaseClient } from '@/services/firebase';
import { listenToQuery, parseDocs, type Unsubscribe } from '@/services/listen';

export type RentalTariff = ServiceType & { code: RentalCode };

/** What the operator offers for rent, and where. */
export interface Catalogue {
  tariffs: RentalTariff[];
  stations: Station[];
}

export async function readCatalogue({ db }: FirebaseClient): Promise<Catalogue> {
  const [typeDocs, stationDocs] = await Promise.all([
    getDocsFromServer(query(collection(db, 'serviceTypes'), where('kind', '==', 'rental'))),
    getDocsFromServer(collection(db, 'rentalStations')),
  ]);
  const types = parseDocs(typeDocs.docs, tariffSchema);
  const stations = parseDocs(stationDocs.docs, stationSchema).filter(({ active }) => active);
  const tariffs = RENTAL_CODES.flatMap(code => {
    const type = types.find(each => each.code === code);
    const offered = stations.some(({ serviceCodes }) => serviceCodes.includes(code));
    return type?.active && offered ? [{ ...type, code }] : [];
  });
  return { tariffs, stations };
}

/** The codes of a rider's open rentals, by booking id. */
export function listenToPickupCodes(
  { db }: FirebaseClient,
  riderId: string,
  onData: (codes: Record<string, string>) => void,
): Unsubscribe {
  const codes = collection(db, 'users', riderId, 'pickupCodes');
  return listenToQuery(codes, pickupCodeSchema.extend({ id: idSchema }), {
    onData: found => onData(Object.fromEntries(found.map(({ id, code }) => [id, code]))),
  });
}
