import type { Subject } from '../core/subject';
import { alignHolds } from '../payments/alignHolds';
import { payWithCard } from '../payments/payWithCard';
import { redact } from './redact';

/** What rides and rentals have in common. */
export const bookings: Subject<'ping' | 'payWithCard'> = {
  commands: {
    ping: { run: async () => null, perMinute: 300 },
    payWithCard: { run: payWithCard },
  },
  jobs: { holds: alignHolds, redact },
};
