import type { Firestore } from 'firebase-admin/firestore';
import { writeDocuments, type Documents } from '../../../dev/admin';
import { devCardToken } from '../../../dev/functions/documents';
import { buildUserDocuments } from '../../../dev/sample/people';
import type { RideCode } from '@domain/booking/fleet';
import type { DriverStatus } from '@domain/ride/driverStatus';
import type { Point } from '@domain/shared/geometry';
import type { PaymentMethod, User } from '@domain/account/user';

interface World {
  db: Firestore;
  now: number;
}

export function put({ db }: Pick<World, 'db'>, documents: Documents): Promise<void> {
  return writeDocuments(documents, db);
}

function buildUserDocument(uid: string, roles: User['roles'], createdAt: number): Documents {
  return buildUserDocuments(
    { uid, name: `Test ${uid}`, email: `${uid}@example.com` },
    roles,
    createdAt,
  );
}

export function addCard(world: World, userId: string, id: string, last4 = '4242'): Promise<void> {
  const providerId = `${devCardToken('Visa', last4)}:${id}`;
  const isDefault = id === `${userId}-card`;
  const card: PaymentMethod = { id, userId, providerId, brand: 'Visa', last4, isDefault };
  return put(world, { [`paymentMethods/${id}`]: card });
}

/** A user whose default card is `<uid>-card`. */
export async function addRider(world: World, uid: string): Promise<void> {
  await put(world, buildUserDocument(uid, ['rider'], world.now));
  await addCard(world, uid, `${uid}-card`);
}

/** A user with the driver role, a profile and the vehicle `<uid>-vehicle`. */
export function driverDocuments(uid: string, serviceCode: RideCode, now: number): Documents {
  const car = { model: 'Volvo EX90', colour: 'Black', plateOrName: 'EK 12345', seats: 4 };
  return {
    ...buildUserDocument(uid, ['rider', 'driver'], now),
    [`driverProfiles/${uid}`]: { active: true },
    [`vehicles/${uid}-vehicle`]: { ...car, driverId: uid, serviceCode, electric: true },
  };
}

export function onlineAt(
  driverId: string,
  { lat, lng }: Point,
  serviceCode: RideCode,
  updatedAt: number,
): DriverStatus {
  const position = { lat, lng, heading: 0, updatedAt };
  return { driverId, online: true, vehicleId: `${driverId}-vehicle`, serviceCode, ...position };
}

/** The driver's app reports its position, now. */
export function sendPosition(
  world: World,
  uid: string,
  at: Point,
  serviceCode: RideCode = 'taxi',
): Promise<void> {
  return put(world, { [`driverStatus/${uid}`]: onlineAt(uid, at, serviceCode, world.now) });
}

/** A driver who is online at that point, or without one, a driver or host who is offline. */
export async function addDriver(
  world: World,
  uid: string,
  at?: Point,
  serviceCode: RideCode = 'taxi',
): Promise<void> {
  await put(world, driverDocuments(uid, serviceCode, world.now));
  if (at) await sendPosition(world, uid, at, serviceCode);
}
