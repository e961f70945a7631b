import { RIDE_CODES } from '@domain/booking/fleet';
import accounts from '../accounts.json';
import { writeDocuments, type Documents } from '../admin';
import {
  cardDocument,
  createLogin,
  driverDocuments,
  buildUserDocuments,
  type Person,
} from './people';
import { sampleRentals } from './rentals';
import { RIDE_TARIFFS } from './tariffs';
import { sampleVehicle } from './vehicles';

function person(role: string, name: string): Person {
  const login = accounts.find(account => account.role === role);
  if (!login) throw new Error(`dev/accounts.json has no ${role}.`);
  return { uid: `sample-${role}`, email: login.email, password: login.password, name };
}

export const SAMPLE_PEOPLE = {
  rider: person('rider', 'Kari Eksempel'),
  driver: person('driver', 'Ola Eksempel'),
  host: person('host', 'Ingrid Eksempel'),
};

export function sampleDocuments(): Documents {
  const { rider, driver, host } = SAMPLE_PEOPLE;
  const vehicles = RIDE_CODES.map((code, index) => sampleVehicle(driver.uid, code, index + 1));
  return {
    ...Object.fromEntries(RIDE_CODES.map(code => [`serviceTypes/${code}`, RIDE_TARIFFS[code]])),
    ...sampleRentals(host.uid),
    ...buildUserDocuments(rider, ['rider']),
    ...cardDocument(rider),
    ...driverDocuments(driver, vehicles),
    ...driverDocuments(host, [], 1),
  };
}

/** Fills empty emulators with prices, stations, vehicles and the logins in accounts.json. */
export async function addSampleData(): Promise<void> {
  await Promise.all(Object.values(SAMPLE_PEOPLE).map(createLogin));
  await writeDocuments(sampleDocuments());
}
