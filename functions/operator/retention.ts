import { DAY } from '@domain/shared/time';
import type { JobHandler } from '../core/module';
import type { Services } from '../core/services';
import { ledgerRef } from '../payments/bills';

/** A leap year, so that no period is shorter than stated. */
const YEAR = 366 * DAY;
const BATCH_SIZE = 500;

interface RetentionRule {
  collection: string;
  /** The time from which the period counts. A document without it is kept. */
  field: string;
  years: number;
  /** `field` is a Firestore timestamp, not epoch milliseconds. */
  isTimestamp?: boolean;
}

/** docs/operator.md states these periods. Shorter ones are enforced by their features' own jobs. */
export const RETENTION_RULES: RetentionRule[] = [
  { collection: 'reports', field: 'createdAt', years: 1 },
  { collection: 'operatorRequests', field: 'answeredAt', years: 1, isTimestamp: true },
  { collection: 'bookings', field: 'endedAt', years: 3 },
  { collection: 'anonymousJobs', field: 'endedAt', years: 3 },
  { collection: 'ratings', field: 'createdAt', years: 3 },
  // Bookkeeping records are kept for five years after the end of their financial year.
  { collection: 'receipts', field: 'issuedAt', years: 6 },
  { collection: 'ledgers', field: 'updatedAt', years: 6 },
];

/** Resolves to how many documents it deleted. */
async function deleteExpiredBatch({ db, clock }: Services, rule: RetentionRule): Promise<number> {
  const cutoff = clock.now() - rule.years * YEAR;
  const { docs } = await db
    .collection(rule.collection)
    .where(rule.field, '<', rule.isTimestamp ? new Date(cutoff) : cutoff)
    .limit(BATCH_SIZE)
    .select()
    .get();
  const batch = db.batch();
  for (const { ref } of docs) {
    batch.delete(ref);
    // Ledgers of format version 1 have no `updatedAt`.
    if (rule.collection === 'receipts') batch.delete(ledgerRef(db, ref.id));
  }
  if (docs.length > 0) await batch.commit();
  return docs.length;
}

/** Runs again at once for as long as a batch was full. */
export const deleteExpiredDocuments: JobHandler<'deleteExpiredDocuments'> = async services => {
  const counts = await Promise.all(RETENTION_RULES.map(rule => deleteExpiredBatch(services, rule)));
  if (counts.includes(BATCH_SIZE)) return services.clock.now();
};
