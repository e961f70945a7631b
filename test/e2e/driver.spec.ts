import { decodePath, shifted } from '@domain/shared/geometry';
import { MINUTE, SECOND } from '@domain/shared/time';
import { expect, setDevice, setOffline, test } from './fixtures';
import { button, PICKUP as pickup, TWO_KM_AWAY } from './support/ride';

const dropoff = { label: 'Oslo S', lat: 59.9109, lng: 10.7528 };

const heading = (page, name) => page.getByRole('heading', { name });

async function openDriverMode(world, options = {}) {
  const driver = await world.driver();
  const page = await world.open(driver, { position: TWO_KM_AWAY, ...options });
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByLabel(/driver mode/i).click();
  await expect(heading(page, 'Driver mode')).toBeVisible();
  const status = async () => (await world.db.doc(`driverStatus/${driver.uid}`).get()).data();
  return { driver, page, status };
}

async function goOnline(page) {
  await page.getByRole('switch', { name: 'Offline' }).click();
  await expect(page.getByText('Waiting for offers')).toBeVisible();
}

async function takeJob(world, trip = {}) {
  const [shift, rider] = await Promise.all([openDriverMode(world), world.rider()]);
  await goOnline(shift.page);
  const bookingId = await rider.book({ pickup, dropoff, ...trip });
  await button(shift.page, 'Accept').click();
  const state = async () => (await world.booking(bookingId)).state;
  await expect.poll(state).toBe('driver_arriving');
  return { ...shift, rider, bookingId, state };
}

test('a driver is online only with location permission, and the screen stays awake meanwhile', async ({
  world,
}) => {
  const { page, status } = await openDriverMode(world, { locationPermission: 'denied' });
  const holds = () => page.evaluate('fjordveiDev.holds()');

  await page.getByRole('switch', { name: 'Offline' }).click();
  await expect(page.getByText('Location is off')).toBeVisible();
  expect(await status()).toBeUndefined();

  await setDevice(page, { locationPermission: 'granted' });
  await goOnline(page);
  expect(await status()).toMatchObject({ online: true, serviceCode: 'taxi', ...TWO_KM_AWAY });
  expect(await holds()).toEqual({ screenAwake: true, background: true });

  await setDevice(page, { locationPermission: 'denied' });
  await expect(page.getByRole('switch', { name: 'Offline' })).toBeVisible();
  await expect.poll(status).toMatchObject({ online: false });
  expect(await holds()).toEqual({ screenAwake: false, background: false });
});

test('a driver goes online with the chosen vehicle, and offline when it is withdrawn', async ({
  world,
}) => {
  const { driver, page, status } = await openDriverMode(world);
  const limo = world.db.doc(`vehicles/${driver.uid}-second`);
  await limo.set({ ...driver.vehicle, id: limo.id, serviceCode: 'limo', plateOrName: 'EL 70000' });

  await page.getByRole('radio', { name: /EL 70000/ }).click();
  await goOnline(page);
  expect(await status()).toMatchObject({ vehicleId: limo.id, serviceCode: 'limo' });

  await limo.update({ active: false });
  await expect.poll(status).toMatchObject({ online: false });
});

test('an offer counts down truly on a phone whose clock is ten minutes behind', async ({
  world,
}) => {
  const [{ page }, rider] = await Promise.all([openDriverMode(world), world.rider()]);
  await page.addInitScript(`{ const now = Date.now; Date.now = () => now() - ${10 * MINUTE}; }`);
  await page.reload();
  await goOnline(page);
  await page.getByRole('tab', { name: 'Profile' }).click();

  const { quoteOre } = await world.booking(await rider.book({ pickup, dropoff }));
  await expect(page.getByRole('timer')).toHaveText(/^2\d s$/);
  for (const text of ['Aker Brygge', 'Oslo S', 'Taxi', `NOK ${quoteOre / 100}`]) {
    await expect(page.getByText(text, { exact: true })).toBeVisible();
  }

  await world.advanceClock(30 * SECOND);
  await expect(page.getByText('The offer is no longer open')).toBeVisible();
  await expect(page.getByText('Waiting for offers')).toBeVisible();
});

test('a declined offer goes to the next driver, and signing out ends the shift', async ({
  world,
}) => {
  const [{ page, status }, rider] = await Promise.all([openDriverMode(world), world.rider()]);
  await goOnline(page);
  const next = await world.driver({ at: shifted(pickup, 3000, 0) });
  const bookingId = await rider.book({ pickup, dropoff });

  await button(page, 'Decline').click();
  expect(await next.nextOffer()).toMatchObject({ bookingId });

  await page.getByRole('tab', { name: 'Profile' }).click();
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect.poll(status).toMatchObject({ online: false });
});

test('a job survives restarts, and Completed waits for a signal with the track as it was', async ({
  world,
}) => {
  const { page, bookingId, state } = await takeJob(world, { note: 'By the clock tower' });
  await page.reload();
  await expect(heading(page, 'To the pickup')).toBeVisible();
  await expect(page.getByText('Kari Eksempel')).toBeVisible();
  await expect(page.getByText('By the clock tower')).toBeVisible();

  await setDevice(page, { position: pickup });
  await button(page, 'Arrived').click();
  await button(page, 'Started').click();
  await expect(heading(page, 'On the trip')).toBeVisible();

  await setOffline(page, true);
  await expect(page.getByText('Reconnecting')).toBeVisible();
  const end = decodePath((await world.booking(bookingId)).path).at(-1);
  await setDevice(page, { position: end });
  await button(page, 'Completed').click();
  await expect(page.getByText('The trip is saved')).toBeVisible();
  await setDevice(page, { position: TWO_KM_AWAY });
  await page.reload();
  await expect(page.getByText('The trip is saved')).toBeVisible();
  expect(await state()).toBe('in_progress');

  await page.route('**/completeTrip', route => route.abort(), { times: 1 });
  const firstTry = page.waitForRequest('**/completeTrip');
  await setOffline(page, false);
  expect((await firstTry).postDataJSON().data.track.at(-1)).toMatchObject(end);
  await expect(page.getByText('Trip completed')).toBeVisible();
  expect(await state()).toBe('completed');
});

test('arriving far from the pickup asks first, and a cancel needs a reason', async ({ world }) => {
  const { page, bookingId, state } = await takeJob(world);
  const dialog = page.getByRole('dialog');

  await button(page, 'Arrived').click();
  await expect(dialog).toContainText('2.0 km from Aker Brygge');
  expect(await state()).toBe('driver_arriving');
  await button(dialog, 'Yes, continue').click();
  await expect(heading(page, 'At the pickup')).toBeVisible();

  await button(page, 'Cancel ride').click();
  await expect(button(dialog, 'Cancel ride')).toBeDisabled();
  await dialog.getByRole('radio', { name: 'The rider is not here' }).click();
  await button(dialog, 'Cancel ride').click();
  await expect(page.getByText('The ride is cancelled')).toBeVisible();
  expect(await world.booking(bookingId)).toMatchObject({
    state: 'cancelled_by_driver',
    cancelReason: 'rider_absent',
  });
});

test('the driver is told when the rider cancels, and stays online', async ({ world }) => {
  const { page, rider, bookingId } = await takeJob(world);

  await rider.call('cancelRide', { bookingId, seenFeeOre: 0 });
  await expect(page.getByText('The rider cancelled').first()).toBeVisible();
  await button(page, 'Done').click();
  await expect(button(page, 'Done')).toBeHidden();
  await expect(page.getByRole('switch', { name: 'Online' })).toBeChecked();
});
