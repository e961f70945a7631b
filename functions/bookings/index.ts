import type { ServerModule } from '../core/module';
import { redact } from './redact';

export { enqueueRedaction } from './redact';

/** What rides and rentals have in common. */
export const bookings: ServerModule = {
  commands: { ping: { run: async () => null, perMinute: 300 } },
  jobs: { redact: { run: redact } },
};
