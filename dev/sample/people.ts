import type { DriverProfile } from '@domain/account/driverProfile';
import type { Vehicle } from '@domain/booking/fleet';
import type { Language } from '@domain/shared/language';
import type { PaymentMethod, User } from '@domain/account/user';
import { adminAuth, type Documents } from '../admin';
import { devCardToken } from '../functions/documents';
import { portrait } from './portrait';

export interface Person {
  uid: string;
  email: string;
  password: string;
  name: string;
  language?: Language;
}

/** Leaves a login that is already there as it is. */
export async function createLogin({ uid, email, password }: Person): Promise<void> {
  const { users } = await adminAuth().getUsers([{ uid }]);
  if (users.length === 0)
    await adminAuth().createUser({ uid, email, password, emailVerified: true });
}

export function buildUserDocuments(
  person: Omit<Person, 'password'>,
  roles: User['roles'],
  createdAt: number = Date.now(),
): Documents {
  const { uid, email, name, language = 'en' } = person;
  const contact = { name, phone: '+4740612345', email, receiptEmail: email };
  const user: User = {
    id: uid,
    authSubject: uid,
    ...contact,
    roles,
    textScale: 1,
    language,
    createdAt,
  };
  return { [`users/${uid}`]: user };
}

export function cardIdOf({ uid }: Person): string {
  return `${uid}-card`;
}

export function cardDocument(person: Person): Documents {
  const [id, brand, last4] = [cardIdOf(person), 'Visa', '4242'];
  const providerId = devCardToken(brand, last4);
  const card: PaymentMethod = { id, userId: person.uid, providerId, brand, last4, isDefault: true };
  return { [`paymentMethods/${id}`]: card };
}

/** A driver or host with ten ratings. `variant` picks the face and the mean, from 4.9 down. */
export function driverDocuments(
  person: Person,
  vehicles: readonly Vehicle[],
  variant = 0,
): Documents {
  const fours = 1 + (variant % 4);
  const stars = Array.from({ length: 10 }, (_, index) => (index < fours ? 4 : 5));
  const profile: DriverProfile = {
    id: person.uid,
    photoUrl: portrait(variant),
    active: true,
    rating: (50 - fours) / 10,
  };
  return {
    ...buildUserDocuments(person, ['rider', 'driver']),
    [`driverProfiles/${person.uid}`]: profile,
    [`ratingWindows/${person.uid}`]: { stars },
    ...Object.fromEntries(vehicles.map(vehicle => [`vehicles/${vehicle.id}`, vehicle])),
  };
}
