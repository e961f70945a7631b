import { driverProfileSchema } from '@domain/account/driverProfile';
import type { User } from '@domain/account/user';
import { queryOpenBookingsOfDriver } from '../bookings/store';
import { parseDocument } from '../core/documents';
import type { Services } from '../core/services';
import { transact, type TransactionContext } from '../core/transact';
import { releaseWithdrawnDriver } from '../rides';
import { findUser, userRef } from '../users/users';

export async function rolesOf(context: TransactionContext, uid: string): Promise<User['roles']> {
  const document = await context.tx.get(context.db.doc(`driverProfiles/${uid}`));
  return parseDocument(context, driverProfileSchema, document)?.active
    ? ['rider', 'driver']
    : ['rider'];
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
  const lostRole = await transact(services, async context => {
    const user = await findUser(context, uid);
    const roles = await rolesOf(context, uid);
    if (!user || user.roles.join() === roles.join()) return false;
    context.tx.update(userRef(context.db, uid), { roles });
    if (roles.includes('driver')) return false;
    context.tx.delete(context.db.doc(`driverStatus/${uid}`));
    return true;
  });
  if (lostRole) await logOpenBookings(services, uid);
  await releaseWithdrawnDriver(services, uid);
}
