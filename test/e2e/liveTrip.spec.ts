import { shifted } from '@domain/shared/geometry';
import { MINUTE, SECOND } from '@domain/shared/time';
import { expect, setDevice, setOffline, test } from './fixtures';
import { advanceDeviceClock } from './support/clock';
import { doubleTapAndDropReply, routeCommand } from './support/commands';
import {
  ACROSS_THE_FJORD,
  button,
  confirmButton,
  openPicker,
  PICKUP,
  serviceRow,
  shown,
  TRIP,
  TWO_KM_AWAY,
} from './support/ride';

const marker = page => page.getByTestId('vehicle-marker');
const markerTop = async page => (await marker(page).boundingBox()).y;
const gapToPickup = async page =>
  (await page.getByTestId('pickup-marker').filter({ visible: true }).boundingBox()).y -
  (await markerTop(page));

async function acceptedRide(world, serviceCode = 'taxi', at = TWO_KM_AWAY) {
  const rider = await world.rider();
  const page = await world.open(rider);
  await expect(button(page, 'Where to?')).toBeVisible();
  const driver = await world.driver({ serviceCode, at });
  const bookingId = await rider.book({ ...TRIP, serviceCode });
  await driver.accept();
  return { page, driver, bookingId };
}

test('check 5: a driver 2 km away accepts, and the rider follows the car to the end of the trip', async ({
  world,
}) => {
  const driver = await world.driver({ name: 'Ola Eksempel' });
  const wheel = await world.open(driver, { position: TWO_KM_AWAY });
  await wheel.getByRole('tab', { name: 'Profile' }).click();
  await button(wheel, /driver mode/i).click();
  await wheel.getByRole('switch').click();
  await expect(shown(wheel, 'Waiting for offers')).toBeVisible();

  const page = await openPicker(world, await world.rider(), { mapTiles: true });
  await expect(serviceRow(page, 'Taxi')).toContainText(/In \d+ min/);
  await confirmButton(page).click();
  await button(wheel, 'Accept').click();

  await expect(shown(page, 'Your driver is on the way')).toBeVisible();
  for (const fact of ['Ola Eksempel', driver.vehicle.model, driver.vehicle.plateOrName]) {
    await expect(shown(page, fact)).toBeVisible();
  }
  await expect.poll(() => gapToPickup(page)).toBeGreaterThan(150);
  const [gap, eta] = [await gapToPickup(page), await page.getByTestId('eta').innerText()];
  await setDevice(wheel, { position: shifted(PICKUP, 600, 0) });
  await expect
    .poll(() => gapToPickup(page), { timeout: 5000, intervals: [100] })
    .toBeLessThan(gap - 20);
  await expect(page.getByTestId('eta')).not.toContainText(eta.split(' · ')[0]);

  await setDevice(wheel, { position: PICKUP });
  await button(wheel, 'Arrived').click();
  await expect(shown(page, 'Your driver has arrived')).toBeVisible();
  await expect(shown(page, /^Waits for you until \d\d:\d\d/)).toBeVisible();
  await button(wheel, 'Started').click();
  await expect(button(page, 'Help')).toBeVisible();
  await expect(button(page, 'Cancel')).toBeHidden();
  await setDevice(wheel, { position: ACROSS_THE_FJORD });
  await button(wheel, 'Completed').click();
  await expect(shown(page, 'How was it with Ola Eksempel?')).toBeVisible();
});

test('Trip Live outlasts a silent driver, a lost network and a restart', async ({ world }) => {
  const { page, driver, bookingId } = await acceptedRide(world);
  const reconnecting = page.getByText('Reconnecting');
  await expect(marker(page)).toBeVisible();
  await world.advanceClock(20 * SECOND);
  await expect(reconnecting).toBeVisible();
  await driver.moveTo(shifted(PICKUP, 1500, 0));
  await expect(reconnecting).toBeHidden();

  await setOffline(page, true);
  await page.reload();
  await expect(shown(page, driver.vehicle.plateOrName)).toBeVisible();
  await expect(marker(page)).toBeVisible();
  await expect(reconnecting).toBeVisible();

  await driver.pickUp(bookingId, PICKUP);
  await driver.complete(bookingId);
  await setOffline(page, false);
  await expect(shown(page, /^How was it with/)).toBeVisible();
});

test('the fee is shown before it is charged', async ({ world }) => {
  const { page, bookingId } = await acceptedRide(world);
  await expect(shown(page, 'Your driver is on the way')).toBeVisible();
  await button(page, 'Cancel').click();
  await expect(button(page, 'Cancel for free')).toBeVisible();

  // The free minutes run out while the command is on its way.
  await routeCommand(
    page,
    'cancelRide',
    route => world.advanceClock(2 * MINUTE).then(() => route.continue()),
    1,
  );
  await button(page, 'Cancel for free').click();
  await expect(shown(page, 'nothing was cancelled')).toBeVisible();
  await button(page, 'Cancel and pay NOK 50').click();
  await expect(button(page, 'Where to?')).toBeVisible();
  expect(await world.booking(bookingId)).toMatchObject({
    state: 'cancelled_by_rider',
    finalOre: 50_00,
  });
});

test('a cancel sheet that is open as the free minutes end asks again', async ({ world }) => {
  const { page, bookingId } = await acceptedRide(world);
  await expect(shown(page, 'Your driver is on the way')).toBeVisible();
  await button(page, 'Cancel').click();
  await expect(button(page, 'Cancel for free')).toBeVisible();

  await world.advanceClock(2 * MINUTE);
  await expect(shown(page, 'Cancelling is no longer free.')).toBeVisible();
  await button(page, 'Continue').click();
  await doubleTapAndDropReply(page, 'cancelRide', button(page, 'Cancel and pay NOK 50'));
  await expect(button(page, 'Where to?')).toBeVisible();
  expect((await world.booking(bookingId)).finalOre).toBe(50_00);
});

test('Safety dates an old fix, uses the driver’s only while aboard, and closes with the trip', async ({
  world,
}) => {
  const { page, driver, bookingId } = await acceptedRide(world);
  await button(page, 'Safety').click();
  await setDevice(page, { position: null });
  const threeMinutesOn = Date.now() + 3 * MINUTE;
  await advanceDeviceClock(page, 3 * MINUTE);
  await world.db.doc(`driverStatus/${driver.uid}`).update({ updatedAt: threeMinutesOn });
  await expect(shown(page, 'Measured 3 min ago')).toBeVisible();

  await driver.pickUp(bookingId, PICKUP);
  await expect(shown(page, 'Your position, from the driver')).toBeVisible();

  await driver.complete(bookingId);
  await expect(shown(page, /^How was it with/)).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('on water Safety offers coast radio, and a skipper’s cancel is explained', async ({
  world,
}) => {
  const { page, driver, bookingId } = await acceptedRide(world, 'boat', shifted(PICKUP, -500, 100));
  await button(page, 'Safety').click();
  await expect(shown(page, '59° 54.636′ north')).toBeVisible();
  await expect(button(page, /^Call 112/)).toBeVisible();
  await expect(button(page, /^Call 120/)).toBeVisible();

  await driver.call('cancelJob', { bookingId, reason: 'conditions' });
  await expect(shown(page, 'Your skipper cancelled')).toBeVisible();
  await expect(shown(page, 'were not safe. You have not been charged.')).toBeVisible();
  await button(page, 'Try again').click();
  await expect(serviceRow(page, 'Boat')).toBeChecked();
});
