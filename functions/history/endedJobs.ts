import type { Firestore, Query } from 'firebase-admin/firestore';
import { CommandError } from '@domain/errors';
import { hasDriverRole } from '../bookings/store';
import type { Services } from '../core/services';
import { ANONYMOUS_JOBS } from './anonymousJobs';

export async function requireDriverRole(services: Services, uid: string): Promise<void> {
  if (!(await hasDriverRole(services, uid))) throw new CommandError('not_allowed');
}

/** For each collection, the jobs of a driver or host that ended at `since` or later, latest first. */
export function queryEndedJobs(db: Firestore, driverId: string, since = 0): Query[] {
  return ['bookings', ANONYMOUS_JOBS].map(collection =>
    db
      .collection(collection)
      .where('driverId', '==', driverId)
      .where('endedAt', '>=', since)
      .orderBy('endedAt', 'desc'),
  );
}
