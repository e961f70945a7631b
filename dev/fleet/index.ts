import { noteServerTime } from '@/services/serverClock';
import { adminAuth, writeDocuments } from '../admin';
import { connectControls } from '../controls';
import { FLEET } from '../sample/fleet';
import { createLogin, driverDocuments } from '../sample/people';
import { workShift } from './driver';
import { subscribeToPreorders } from './preorders';

async function hireMissingDrivers(): Promise<void> {
  const { users } = await adminAuth().getUsers(FLEET.map(({ uid }) => ({ uid })));
  for (const [index, driver] of FLEET.entries()) {
    if (users.some(({ uid }) => uid === driver.uid)) continue;
    await writeDocuments(driverDocuments(driver, [driver.vehicle], index));
    await createLogin(driver);
  }
}

/** Puts the simulated drivers online. They go offline when stopped. */
export async function startFleet(): Promise<{ stop(): Promise<void> }> {
  await hireMissingDrivers();
  const stopClock = connectControls().onClock(ms => noteServerTime(Date.now() + ms, Date.now()));
  const preorders = subscribeToPreorders();
  const closing = new AbortController();
  const shifts = FLEET.map(driver =>
    workShift(driver, preorders, closing.signal).catch((error: unknown) =>
      console.warn(`The simulated driver ${driver.uid} has stopped. ${String(error)}`),
    ),
  );
  return {
    async stop() {
      closing.abort();
      stopClock();
      preorders.unsubscribe();
      await Promise.all(shifts);
    },
  };
}
