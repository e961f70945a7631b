import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { z } from 'zod';
import { addDays, dayOf, daySchema, MINUTE } from '@domain/shared/time';
import type { Services } from '../core/services';
import { transact } from '../core/transact';
import { enqueue } from '../jobs/job';

/** How long after midnight a day counts as over, so that its last transactions have committed. */
const DAY_END_DELAY_MS = 5 * MINUTE;
/** After an outage, no more days than this are caught up. */
const MAX_MISSED_DAYS = 31;

/** `schedules/daily`: the first day whose jobs have not been enqueued. */
const scheduleSchema = z.object({ nextDay: daySchema });

function readNextDay(document: DocumentSnapshot): string | null {
  return document.exists ? scheduleSchema.parse(document.data()).nextDay : null;
}

/** Enqueues the jobs of each day that has ended, once however often and concurrently it is called. */
export async function enqueueDailyJobs(services: Services): Promise<void> {
  const ref = services.db.doc('schedules/daily');
  const today = dayOf(services.clock.now() - DAY_END_DELAY_MS);
  if (readNextDay(await ref.get()) === today) return;

  await transact(services, async context => {
    const nextDay = readNextDay(await context.tx.get(ref));
    if (nextDay !== null && nextDay >= today) return;
    context.tx.set(ref, { nextDay: today });
    if (nextDay === null) return;

    const recentDays = Array.from({ length: MAX_MISSED_DAYS }, (_, index) =>
      addDays(today, -1 - index),
    );
    for (const day of recentDays.filter(recentDay => recentDay >= nextDay)) {
      enqueue(context, { kind: 'mailDailySummary', day });
    }
    enqueue(context, { kind: 'deleteExpiredDocuments' });
  });
}
