import { z } from 'zod';

/** Format version 1 stored an intent as a string: its kind, or `extend:<hours>`. */
function migrateIntent(stored: unknown): unknown {
  if (typeof stored !== 'string') return stored;
  const hours = /^extend:(\d+)$/.exec(stored)?.[1];
  return hours ? { kind: 'extend', hours: Number(hours) } : { kind: stored };
}

/** What an attempt's holds are for. */
export const paymentIntentSchema = z.preprocess(
  migrateIntent,
  z.discriminatedUnion('kind', [
    /** `settle` is the rider's payment of what the holds did not cover, and `rest` the server's own. */
    z.object({ kind: z.enum(['confirm', 'renew', 'new_card', 'settle', 'rest']) }),
    z.object({ kind: z.literal('extend'), hours: z.int() }),
    /** A changed booking: `change` adds to its holds, and `rebook` replaces them. */
    z.object({ kind: z.enum(['change', 'rebook']), requestHash: z.string() }),
  ]),
);
export type PaymentIntent = z.infer<typeof paymentIntentSchema>;
