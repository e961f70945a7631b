import { AggregateField, type Query } from 'firebase-admin/firestore';
import { driverProfileSchema } from '@domain/account/driverProfile';
import { getWeekStart, type WorkSummary, type WorkTotal } from '@domain/history/workSummary';
import { dayOf, startOfDay } from '@domain/shared/time';
import { parseDocument } from '../core/documents';
import type { Caller } from '../core/module';
import type { Services } from '../core/services';
import { queryEndedJobs, requireDriverRole } from './endedJobs';

/** An aggregation is billed as one read for each 1,000 jobs. */
async function sumJobs(queries: Query[]): Promise<WorkTotal> {
  const fields = { jobCount: AggregateField.count(), amountOre: AggregateField.sum('finalOre') };
  const totals = await Promise.all(
    queries.map(async query =>
      (await query.where('finalOre', '>', 0).aggregate(fields).get()).data(),
    ),
  );
  return {
    jobCount: totals.reduce((sum, { jobCount }) => sum + jobCount, 0),
    amountOre: totals.reduce((sum, { amountOre }) => sum + amountOre, 0),
  };
}

export async function getWorkSummary(services: Services, { uid }: Caller): Promise<WorkSummary> {
  await requireDriverRole(services, uid);
  const { db, clock } = services;
  const now = clock.now();
  const [today, week, profile] = await Promise.all([
    sumJobs(queryEndedJobs(db, uid, startOfDay(dayOf(now)))),
    sumJobs(queryEndedJobs(db, uid, getWeekStart(now))),
    db.doc(`driverProfiles/${uid}`).get(),
  ]);
  const rating = parseDocument(services, driverProfileSchema, profile)?.rating ?? null;
  return { today, week, rating };
}
