import { getSearchStartTime } from '@domain/ride/schedule';
import { formats } from '@domain/shared/format';
import { MINUTE } from '@domain/shared/time';
import { expect, test } from '../fixtures';
import { getTomorrowMorning, setServerTime } from '../support/clock';
import { doubleTap, doubleTapAndDropReply } from '../support/commands';
import {
  bookingsOf,
  button,
  confirmButton,
  getPreorderTime,
  openPicker,
  PICKUP,
  searchFor,
  serviceRow,
  shown,
  TRIP,
  TWO_KM_AWAY,
} from '../support/ride';

async function listStates(world, rider) {
  return (await bookingsOf(world, rider)).map(({ state }) => state).sort();
}

test('a second identical scheduled ride is booked only when the rider asks for another vehicle', async ({
  world,
}) => {
  await setServerTime(world, getTomorrowMorning());
  const rider = await world.rider();
  const page = await openPicker(world, rider);
  async function confirmForTomorrow() {
    await page.getByRole('radio', { name: 'Schedule' }).click();
    await button(page, /choose another day$/).click();
    await page
      .getByRole('dialog')
      .getByRole('radio', { name: /^Tomorrow/ })
      .click();
    // A closing dialog gives focus back to its button, which scrolls the page under a click.
    await expect(page.locator('[aria-modal]')).toHaveCount(0);
    await page.getByRole('radio', { name: '14:30' }).click();
    await expect(page.getByRole('radio', { name: '14:30' })).toBeChecked();
    await button(page, 'Use this time').click();
    await doubleTap(confirmButton(page));
  }
  await confirmForTomorrow();
  await button(page, 'Done').click();
  await button(page, 'Cabin').click();
  await confirmForTomorrow();

  await expect(shown(page, 'You have already booked this ride')).toBeVisible();
  expect(await listStates(world, rider)).toEqual(['scheduled']);
  await button(page, 'Book another vehicle').click();
  await expect(shown(page, 'No driver is reserved yet')).toBeVisible();
  expect(await listStates(world, rider)).toEqual(['scheduled', 'scheduled']);
});

test('the rider sees who has reserved a pre-order, and moves its time', async ({ world }) => {
  const [rider, driver] = await Promise.all([world.rider(), world.driver({ at: TWO_KM_AWAY })]);
  const scheduledFor = await getPreorderTime(world);
  const bookingId = await rider.book({ ...TRIP, scheduledFor });
  const page = await world.open(rider);
  await button(page, /No driver is reserved yet$/).click();
  await driver.call('reserveRide', { bookingId, vehicleId: driver.vehicle.id });
  await expect(page.getByRole('heading', { name: driver.vehicle.plateOrName })).toBeVisible();

  await button(page, 'Change the time').click();
  await button(page, '5 minutes later').click();
  await button(page, 'Use this time').click();
  await confirmButton(page).click();
  await expect(button(page, 'Change the time')).toBeVisible();
  expect((await world.booking(bookingId)).scheduledFor).toBe(scheduledFor + 5 * MINUTE);

  await driver.call('releaseRide', { bookingId });
  await expect(shown(page, 'No driver is reserved yet')).toBeVisible();
});

test('a new destination shows its price first, and a decline changes nothing', async ({
  world,
}) => {
  const [rider, driver] = await Promise.all([world.rider(), world.driver({ at: TWO_KM_AWAY })]);
  const bookingId = await rider.book(TRIP);
  await driver.pickUp(await driver.accept(), PICKUP);
  const booked = await world.booking(bookingId);
  const page = await world.open(rider);
  await button(page, /^Change the route/).click();
  await searchFor(page, 'Destination', 'hamar', 'Hamar');

  await world.controls.planPayments({ authorise: ['decline'] });
  await confirmButton(page).click();
  await expect(shown(page, 'The card was declined, so your ride is as it was')).toBeVisible();
  expect(await world.booking(bookingId)).toMatchObject({
    dropoff: booked.dropoff,
    quoteOre: booked.quoteOre,
  });

  const buttonText = await confirmButton(page).innerText();
  await doubleTapAndDropReply(page, 'changeRide', confirmButton(page));
  await expect(button(page, 'Safety')).toBeVisible();
  const changed = await world.booking(bookingId);
  expect(changed).toMatchObject({ dropoff: { label: 'Hamar' }, changeCount: 1 });
  expect(buttonText).toContain(formats.en.money(changed.quoteOre));
});

test('after a driver’s cancel the screen flows on to the next driver, and Cancel is free', async ({
  world,
}) => {
  const [rider, first, second] = await Promise.all([
    world.rider(),
    world.driver({ at: TWO_KM_AWAY }),
    world.driver({ name: 'Siri Eksempel' }),
  ]);
  const bookingId = await rider.book(TRIP);
  await first.accept();
  const page = await world.open(rider);
  await expect(shown(page, 'Your driver is on the way')).toBeVisible();
  const replacing = page
    .getByRole('status')
    .filter({ hasText: /^Your driver cancelled. Finding you another$/ });

  await second.moveTo(TWO_KM_AWAY);
  await first.call('cancelJob', { bookingId, reason: 'vehicle_problem' });
  await expect(replacing).toBeVisible();
  const replacementId = await second.accept();
  await expect(shown(page, /^Siri Eksempel$/)).toBeVisible();

  await second.call('cancelJob', { bookingId: replacementId, reason: 'other' });
  await expect(replacing).toBeVisible();
  await button(page, 'Cancel').click();
  await button(page, 'Cancel for free').click();
  await expect(button(page, 'Where to?')).toBeVisible();
  expect(await listStates(world, rider)).not.toContain('searching');
});

test('a pre-order that searches during another trip is a banner, and Try again keeps its time', async ({
  world,
}) => {
  const rider = await world.rider();
  const scheduledFor = await getPreorderTime(world);
  await rider.book({ ...TRIP, serviceCode: 'yacht', scheduledFor });
  await world.advanceClock(getSearchStartTime(scheduledFor) - 2 * MINUTE - (await world.now()));
  const driver = await world.driver({ at: TWO_KM_AWAY });
  await rider.book(TRIP);
  await driver.pickUp(await driver.accept(), PICKUP);
  const page = await world.open(rider, { viewport: { width: 320, height: 568 } });
  await expect(shown(page, 'You are on your way')).toBeVisible();

  await world.advanceClock(2 * MINUTE);
  const time = formats.en.time(scheduledFor);
  const banner = button(page, `Your ride at ${time}, Finding a skipper`);
  await expect(banner).toBeVisible();
  await expect(shown(page, 'You are on your way')).toBeVisible();

  await banner.click();
  await world.advanceClock(3 * MINUTE);
  await expect(button(page, /^Call [+\d]/)).toBeVisible();
  await button(page, 'Try again').click();
  await expect(confirmButton(page)).toContainText(time);
  await expect(confirmButton(page)).toBeDisabled();
  await expect(shown(page, 'at least 30 minutes ahead')).toBeVisible();
  await expect(serviceRow(page, 'Yacht')).toBeInViewport({ ratio: 1 });
});
