import { driverProfileSchema } from '../../domain/account/driverProfile';
import type { User } from '../../domain/user';
import { checked } from '../core/documents';
import type { Services } from '../core/services';
import { transact, type Work } from '../core/transact';
import { findUser, userRef } from './users';

export async function rolesOf(work: Work, uid: string): Promise<User['roles']> {
  const document = await work.tx.get(work.db.doc(`driverProfiles/${uid}`));
  return checked(work, driverProfileSchema, document)?.active ? ['rider', 'driver'] : ['rider'];
}

/** Makes the driver role follow the operator's `driverProfiles`. A former driver goes offline. */
export function syncDriverRole(services: Services, uid: string): Promise<void> {
  return transact(services, async work => {
    const user = await findUser(work, uid);
    const roles = await rolesOf(work, uid);
    if (!user || user.roles.join() === roles.join()) return;
    work.tx.update(userRef(work.db, uid), { roles });
    if (!roles.includes('driver')) work.tx.delete(work.db.doc(`driverStatus/${uid}`));
  });
}
