import { expect, type Page } from '@playwright/test';
import type { TrackPoint } from '@domain/ride/track';
import type { Point } from '@domain/shared/geometry';
import { SECOND } from '@domain/shared/time';
import type { DeviceRemote } from '../../dev/standIns/deviceState';
import { openTab } from './accounts/steps';
import { installDeviceClock } from './support/clock';
import { setDevice, type PhoneOptions } from './support/phone';
import { button, PICKUP, shown, TWO_KM_AWAY } from './support/ride';
import type { World } from './support/world';

declare const fjordveiDev: DeviceRemote;

export const OSLO_S = { label: 'Oslo S', lat: 59.9109, lng: 10.7528 };
export const CITY_TRIP = { pickup: PICKUP, dropoff: OSLO_S };
const FIX_INTERVAL_MS = 2 * SECOND;

export const getHeading = (page: Page, name: string) => page.getByRole('heading', { name });

export async function openDriverApp(world: World, options: PhoneOptions = {}) {
  const driver = await world.driver();
  const page = await world.open(driver, { position: TWO_KM_AWAY, ...options });
  await openTab(page, 'Profile');
  await button(page, 'Switch to driver mode').click();
  await expect(getHeading(page, 'Driver mode')).toBeVisible();
  const getStatus = async () => (await world.db.doc(`driverStatus/${driver.uid}`).get()).data();
  return { driver, page, getStatus };
}

export async function goOnline(page: Page) {
  await page.getByRole('switch', { name: 'Offline' }).click();
  await expect(shown(page, 'Waiting for offers')).toBeVisible();
}

/** Books `CITY_TRIP` with `changes`, and accepts it in the driver's app. */
export async function takeJob(world: World, changes = {}) {
  const [shift, rider] = await Promise.all([openDriverApp(world), world.rider()]);
  await goOnline(shift.page);
  const bookingId = await rider.book({ ...CITY_TRIP, ...changes });
  await button(shift.page, 'Accept').click();
  const getBooking = () => world.booking(bookingId);
  await expect.poll(getBooking).toMatchObject({ state: 'driver_arriving' });
  return { ...shift, rider, bookingId, getBooking };
}

export async function pickUpRider(page: Page, position: Point = PICKUP) {
  await setDevice(page, { position });
  await button(page, 'Arrived').click();
  await button(page, 'Started').click();
}

/** Feeds `track` to the GPS at once, and advances the device's and the server's clocks to match. */
export async function replayTrack(world: World, page: Page, track: readonly TrackPoint[]) {
  await installDeviceClock(page);
  await page.evaluate(
    ({ fixes, intervalMs }) => {
      for (const { lat, lng } of fixes) {
        sessionStorage.clockOffsetMs = Number(sessionStorage.clockOffsetMs ?? 0) + intervalMs;
        fjordveiDev.set({ position: { lat, lng } });
      }
    },
    { fixes: track, intervalMs: FIX_INTERVAL_MS },
  );
  await world.advanceClock(track.length * FIX_INTERVAL_MS);
}
