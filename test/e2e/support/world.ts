import type { Browser, Page } from '@playwright/test';
import type { Firestore } from 'firebase-admin/firestore';
import { adminDb } from '../../../dev/admin';
import { connectControls, type Controls } from '../../../dev/controls';
import { runDueJobs } from '../../../dev/functions/runDueJobs';
import { inbox } from '../../../dev/mail/inbox';
import { SAMPLE_PEOPLE } from '../../../dev/sample';
import { bookingSchema, type Booking } from '@domain/booking/booking';
import { checkQueriesAreIndexed } from '../../emulator/indexes';
import { PROJECT_ID } from '../../../dev/emulator/ports';
import { actAs, newDriver, newRider, serverTime, type Actor } from './actors';
import { releaseContext } from './contextPool';
import { openPhone, type PhoneOptions } from './phone';
import { resetStack } from './reset';

/** One test's view of the running product. */
export interface World {
  rider: typeof newRider;
  driver: typeof newDriver;
  /** The host of every sample rental vehicle. */
  host(): Promise<Actor>;
  open(user: Actor | null, options?: PhoneOptions): Promise<Page>;
  booking(id: string): Promise<Booking>;
  /** The server's time. */
  now(): Promise<number>;
  /** Moves the server's clock on, and runs the jobs that fall due. */
  advanceClock(ms: number): Promise<void>;
  controls: Controls;
  inbox: typeof inbox;
  db: Firestore;
  close(): Promise<void>;
}

/** Resets the running stack. Closing the world closes every phone and session opened through it. */
export async function openWorld(
  browser: Browser,
  phoneDefaults: PhoneOptions = {},
): Promise<World> {
  await resetStack();
  const controls = connectControls();
  const db = adminDb();
  const opened: { close(): Promise<void> }[] = [];

  function closeLater<Someone extends Actor>(actor: Someone): Someone {
    opened.push(actor);
    return actor;
  }

  return {
    rider: options => newRider(options).then(closeLater),
    driver: options => newDriver(options).then(closeLater),
    host: () => actAs(SAMPLE_PEOPLE.host).then(closeLater),
    async open(user, options) {
      const page = await openPhone(browser, user, { ...phoneDefaults, ...options });
      opened.push({ close: () => releaseContext(page.context()) });
      return page;
    },
    booking: async id => bookingSchema.parse((await db.doc(`bookings/${id}`).get()).data()),
    now: serverTime,
    advanceClock: ms => controls.advanceClock(ms).then(runDueJobs),
    controls,
    inbox,
    db,
    async close() {
      await Promise.all(opened.map(part => part.close()));
      await checkQueriesAreIndexed(PROJECT_ID);
    },
  };
}
