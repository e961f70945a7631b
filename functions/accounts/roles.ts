import { driverProfileSchema } from '@domain/account/driverProfile';
import type { User } from '@domain/account/user';
import { queryOpenBookingsOfDriver } from '../bookings/store';
import { checked } from '../core/documents';
import type { Services } from '../core/services';
import { transact, type Work } from '../core/transact';
import { findUser, userRef } from './users';

export async function rolesOf(work: Work, uid: string): Promise<User['roles']> {
  const document = await work.tx.get(work.db.doc(`driverProfiles/${uid}`));
  return checked(work, driverProfileSchema, document)?.active ? ['rider', 'driver'] : ['rider'];
}

/** They are not cancelled automatically, since a typing error in the profile also removes the role. */
async function logOpenBookings({ db, log }: Services, uid: string): Promise<void> {
  const { docs } = await queryOpenBookingsOfDriver(db, uid).select().get();
  if (docs.length === 0) return;
  const bookingIds = docs.map(({ id }) => id).join(', ');
  log.error(
    `Driver ${uid} lost the role with open bookings: ${bookingIds}. Close them or reactivate the driver.`,
  );
}

/** Makes the driver role follow the operator's `driverProfiles`. A former driver goes offline. */
export async function syncDriverRole(services: Services, uid: string): Promise<void> {
  const lostRole = await transact(services, async work => {
    const user = await findUser(work, uid);
    const roles = await rolesOf(work, uid);
    if (!user || user.roles.join() === roles.join()) return false;
    work.tx.update(userRef(work.db, uid), { roles });
    if (roles.includes('driver')) return false;
    work.tx.delete(work.db.doc(`driverStatus/${uid}`));
    return true;
  });
  if (lostRole) await logOpenBookings(services, uid);
}
