import type { Page } from '@playwright/test';
import { writeDocuments } from '../../dev/admin';
import { SAMPLE_PEOPLE } from '../../dev/sample';
import { readDatabaseFixture, readDeviceFixture } from '../fixtures/readFixture';
import { openFromProfile, openTab } from './accounts/steps';
import { expect, setOffline, test } from './fixtures';
import { actAs } from './support/actors';
import { button, shown } from './support/ride';
import type { World } from './support/world';

const DATABASE = readDatabaseFixture('v1/device/firestore');
const TRACK_END = { lat: 59.915557, lng: 10.733535 };
const TRACK_LENGTH_M = 640;

/** Starts today's app offline on a device that version 1.0.0 left, at the time of the recording. */
async function openUpgradedApp(
  world: World,
  role: keyof typeof SAMPLE_PEOPLE,
  fixtureName: string = role,
): Promise<Page> {
  const user = await actAs(SAMPLE_PEOPLE[role]);
  const page = await world.open(user, { position: TRACK_END });
  await user.close();
  await setOffline(page, true);

  const offsetMs = DATABASE.recordedAt - Date.now();
  await world.advanceClock(offsetMs);
  await writeDocuments(DATABASE.documents);
  await page.addInitScript(
    device => {
      const getRealTime = Date.now;
      Date.now = () => getRealTime() + device.offsetMs;
      // Only the sign-in and the device stand-in's state remain from the first load.
      for (const key of Object.keys(localStorage)) {
        if (!/^(firebase:|fjordvei-dev\/)/.test(key)) localStorage.removeItem(key);
      }
      for (const [key, value] of device.entries) localStorage.setItem(key, value);
    },
    { offsetMs, entries: readDeviceFixture(`v1/device/${fixtureName}`) },
  );
  await page.reload();
  return page;
}

/** The fare is below the quote only if the stored track has reached the server. */
async function expectFareFromTrack(world: World): Promise<void> {
  await expect
    .poll(() => world.booking('live-ride'))
    .toMatchObject({ state: 'completed', fareChange: { reason: 'shorter' } });
  const { fareLines } = await world.booking('live-ride');
  const chargedM = fareLines.find(line => line.kind === 'distance')?.quantity;
  expect(chargedM).toBeGreaterThan(0.9 * TRACK_LENGTH_M);
  expect(chargedM).toBeLessThan(1.1 * TRACK_LENGTH_M);
}

test("a rider's trips, pickup code and cards from version 1.0.0 open offline", async ({
  world,
}) => {
  const page = await openUpgradedApp(world, 'rider');
  await expect(shown(page, 'EX 10001')).toBeVisible();
  await button(page, 'Back').click();

  await openTab(page, 'Trips');
  await expect(button(page, /Scheduled, Aker Brygge, Grefsen/)).toBeVisible();
  await button(page, /Boat rental/).click();
  await expect(page.getByTestId('pickup-code')).toHaveText('5425');
  await button(page, 'Back').click();
  await page.getByRole('radio', { name: 'Past' }).click();
  await expect(button(page, /Completed, Aker Brygge, Oslo S/)).toBeVisible();

  await openFromProfile(page, 'Payment methods');
  await expect(shown(page, /Mastercard.*4444/)).toBeVisible();
});

test("a rider's places and settings from version 1.0.0 open offline, and unsent edits are sent", async ({
  world,
}) => {
  const page = await openUpgradedApp(world, 'rider');
  const expectedLabels = ['Bryggen', 'Heime på Grefsen', 'Jobb'];
  await button(page, 'Back').click();
  for (const label of expectedLabels) await expect(button(page, label)).toBeVisible();
  await expect(button(page, 'Kaia')).toBeHidden();
  await expect(shown(page, 'Recent places')).toBeVisible();
  await expect(button(page, /^Bryggen, .*Bergen/)).toBeVisible();
  await openTab(page, 'Profile');
  await expect(shown(page, 'Åse Eksempel')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();

  await setOffline(page, false);
  const user = world.db.doc('users/sample-rider');
  const places = user.collection('places').orderBy('label');
  await expect
    .poll(async () => (await places.get()).docs.map(place => place.get('label')))
    .toEqual(expectedLabels);
  await expect.poll(async () => (await user.get()).get('name')).toBe('Åse Eksempel');
});

test("a host's list from version 1.0.0 opens offline", async ({ world }) => {
  const page = await openUpgradedApp(world, 'host');
  await openTab(page, 'Rentals');
  await expect(shown(page, 'Terna')).toBeVisible();
  await expect(shown(page, 'Kari Eksempel')).toBeVisible();
});

test('a trip begun in version 1.0.0 opens offline and completes with its track', async ({
  world,
}) => {
  const page = await openUpgradedApp(world, 'driver', 'driverMidTrip');
  await expect(page.getByRole('heading', { name: 'On the trip' })).toBeVisible();
  await expect(shown(page, 'Kari Eksempel')).toBeVisible();

  await setOffline(page, false);
  await button(page, 'Completed').click();
  await button(page, 'Yes, continue').click();
  await expectFareFromTrack(world);
});

test('a Completed that version 1.0.0 had not sent reaches the server with its track', async ({
  world,
}) => {
  const page = await openUpgradedApp(world, 'driver', 'driverUnsentCompleted');
  await expect(shown(page, 'The trip is saved')).toBeVisible();

  await setOffline(page, false);
  await expectFareFromTrack(world);
});
