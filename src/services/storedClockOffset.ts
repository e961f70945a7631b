import { z } from 'zod';
import { createPersistedStore, type Persisted } from './persistedStore';
import { onClockCorrected, restoreClockOffset, toServerTime } from './serverClock';

const store = createPersistedStore(
  'clock',
  { version: 1, schema: z.object({ offsetMs: z.number() }) },
  { offsetMs: 0 },
);

let unsubscribe: (() => void) | undefined;

/** Keeps `serverNow` right after a restart with no signal. */
export const storedClockOffset: Persisted = {
  async open(keyPrefix) {
    await store.open(keyPrefix);
    restoreClockOffset(store.getState().offsetMs);
    unsubscribe = onClockCorrected(() => store.setState({ offsetMs: toServerTime(0) }));
  },
  close() {
    unsubscribe?.();
    store.close();
  },
};
