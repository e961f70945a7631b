import { shifted } from '@domain/shared/geometry';
import { MINUTE, SECOND } from '@domain/shared/time';
import { confirmSheet, openTab } from './accounts/steps';
import { CITY_TRIP, goOnline, openDriverApp, OSLO_S } from './driverSteps';
import { expect, setDevice, test } from './fixtures';
import { doubleTapAndDropReply } from './support/commands';
import { getDeviceCalls } from './support/phone';
import { button, PICKUP, shown, TRIP, TWO_KM_AWAY } from './support/ride';

test('a driver is online only with location permission, and the screen stays awake meanwhile', async ({
  world,
}) => {
  const { page, getStatus } = await openDriverApp(world, { locationPermission: 'denied' });
  const getHolds = () => page.evaluate('fjordveiDev.holds()');

  await page.getByRole('switch', { name: 'Offline' }).click();
  await expect(page.getByText('Location is off')).toBeVisible();
  expect(await getStatus()).toBeUndefined();

  await setDevice(page, { locationPermission: 'granted' });
  await goOnline(page);
  expect(await getStatus()).toMatchObject({ online: true, serviceCode: 'taxi', ...TWO_KM_AWAY });
  expect(await getHolds()).toEqual({ screenAwake: true, background: true });

  await setDevice(page, { locationPermission: 'denied' });
  await expect(page.getByRole('switch', { name: 'Offline' })).toBeVisible();
  await expect.poll(getStatus).toMatchObject({ online: false });
  expect(await getHolds()).toEqual({ screenAwake: false, background: false });
});

test('a driver goes online with the chosen vehicle, and offline when it is withdrawn', async ({
  world,
}) => {
  const { driver, page, getStatus } = await openDriverApp(world);
  const limo = world.db.doc(`vehicles/${driver.uid}-second`);
  await limo.set({ ...driver.vehicle, id: limo.id, serviceCode: 'limo', plateOrName: 'EL 70000' });

  await page.getByRole('radio', { name: /EL 70000/ }).click();
  await goOnline(page);
  expect(await getStatus()).toMatchObject({ vehicleId: limo.id, serviceCode: 'limo' });

  await limo.update({ active: false });
  await expect.poll(getStatus).toMatchObject({ online: false });
});

test('leaving driver mode ends the shift and clears the position', async ({ world }) => {
  const { page, getStatus } = await openDriverApp(world);
  await goOnline(page);

  await openTab(page, 'Profile');
  await button(page, /^Switch to/).click();
  await expect.poll(getStatus).toMatchObject({ online: false });
  for (const field of ['lat', 'lng', 'geohash'])
    expect(await getStatus()).not.toHaveProperty(field);
});

test('an offer sounds once, and counts down truly on a phone whose clock is ten minutes behind', async ({
  world,
}) => {
  const [{ page }, rider] = await Promise.all([openDriverApp(world), world.rider()]);
  await page.addInitScript(`{ const now = Date.now; Date.now = () => now() - ${10 * MINUTE}; }`);
  await page.reload();
  await goOnline(page);
  await openTab(page, 'Profile');

  const { quoteOre } = await world.booking(await rider.book(CITY_TRIP));
  await expect(page.getByRole('timer')).toHaveText(/^2\d s$/);
  for (const text of ['Aker Brygge', 'Oslo S', 'Taxi', `NOK ${quoteOre / 100}`]) {
    await expect(page.getByText(text, { exact: true })).toBeVisible();
  }

  await world.advanceClock(30 * SECOND);
  await expect(page.getByText('The offer is no longer open')).toBeVisible();
  await expect(page.getByText('Waiting for offers')).toBeVisible();
  expect((await getDeviceCalls(page)).offerSoundCount).toBe(1);
});

test('an offer shows the party, its needs, stops and note, with both ends in view at double text', async ({
  world,
}) => {
  const display = { viewport: { width: 360, height: 640 }, fontScale: 2 };
  const [{ page, driver }, rider] = await Promise.all([
    openDriverApp(world, display),
    world.rider(),
  ]);
  await world.db
    .doc(`vehicles/${driver.vehicle.id}`)
    .update({ seats: 7, features: ['child_seat'] });
  await goOnline(page);

  await rider.book({
    ...TRIP,
    stops: [OSLO_S],
    passengers: 6,
    needs: ['child_seat'],
    note: 'With skis',
  });
  for (const { label } of [TRIP.pickup, TRIP.dropoff]) {
    await expect(shown(page, label)).toBeInViewport({ ratio: 1 });
  }
  for (const text of ['Via Oslo S', /^6 pas/, 'Child seat', 'With skis']) {
    await expect(shown(page, text)).toBeVisible();
  }
  await expect(page.getByTestId('map')).toBeVisible();
});

test('a declined offer goes to the next driver, and signing out ends the shift', async ({
  world,
}) => {
  const [{ page, getStatus }, rider] = await Promise.all([openDriverApp(world), world.rider()]);
  await goOnline(page);
  const next = await world.driver({ at: shifted(PICKUP, 3000, 0) });
  const bookingId = await rider.book(CITY_TRIP);

  await doubleTapAndDropReply(page, 'declineOffer', button(page, 'Decline'));
  expect(await next.nextOffer()).toMatchObject({ bookingId });

  await openTab(page, 'Profile');
  await button(page, 'Sign out').click();
  await confirmSheet(page, 'Sign out');
  await expect.poll(getStatus).toMatchObject({ online: false });
});

test('a host with no ride vehicle opens on the Rentals tab', async ({ world }) => {
  const page = await world.open(await world.host());
  await openTab(page, 'Profile');
  await button(page, 'Switch to driver mode').click();

  await expect(page.getByRole('tab', { name: 'Rentals', selected: true })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Drive' })).toBeHidden();
});
