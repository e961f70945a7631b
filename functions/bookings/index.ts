import type { ServerModule } from '../core/module';
import { enqueueRedaction, redact } from './redact';

/** What rides and rentals have in common. */
export const bookings: ServerModule = {
  commands: { ping: { run: async () => null, perMinute: 300 } },
  jobs: { redact: { run: redact } },
  effects: [enqueueRedaction],
};
