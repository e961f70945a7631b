import type { Page } from '@playwright/test';
import { addDays, dayOf, HOUR, MINUTE, norwegianClock, stepsOn } from '@domain/shared/time';
import { DEV_CLOCK } from '../../../dev/functions/documents';
import type { World } from './world';

/** 10:05 tomorrow, when every rental station is open. */
export function getTomorrowMorning(): number {
  const hours = stepsOn(addDays(dayOf(Date.now()), 1), HOUR);
  return hours.find(time => norwegianClock(time).hour() === 10)! + 5 * MINUTE;
}

export async function setServerTime(world: World, time: number): Promise<void> {
  await world.db.doc(DEV_CLOCK).set({ offsetMs: time - Date.now() });
}

/** Runs in the page. The offset is in sessionStorage, so that it survives a reload. */
function installClockOffset() {
  if ('hasClockOffset' in window) return;
  Object.assign(window, { hasClockOffset: true });
  const getRealTime = Date.now;
  Date.now = () => getRealTime() + Number(sessionStorage.clockOffsetMs ?? 0);
}

/** Makes the page's `Date.now` add `sessionStorage.clockOffsetMs`. */
export async function installDeviceClock(page: Page): Promise<void> {
  await page.addInitScript(installClockOffset);
  await page.evaluate(installClockOffset);
}

export async function advanceDeviceClock(page: Page, durationMs: number): Promise<void> {
  await installDeviceClock(page);
  await page.evaluate(ms => {
    sessionStorage.clockOffsetMs = Number(sessionStorage.clockOffsetMs ?? 0) + ms;
  }, durationMs);
}
