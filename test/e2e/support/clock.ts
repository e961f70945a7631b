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
