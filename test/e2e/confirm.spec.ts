import { MINUTE } from '@domain/shared/time';
import { expect, test } from './fixtures';
import { doubleTapAndDropReply, routeCommand } from './support/commands';
import { bookingsOf, button, confirmButton, openPicker, serviceRow, shown } from './support/ride';

const STEP = 5 * MINUTE;
const inOslo = instant =>
  new Date(instant).toLocaleTimeString('en-GB', { timeZone: 'Europe/Oslo', timeStyle: 'short' });

test('check 4: 10 minutes ahead is refused and 45 is scheduled, from New York with a slow clock', async ({
  world,
}) => {
  // The server runs over ten minutes ahead of the phone, and has just passed a five-minute mark.
  await world.advanceClock(3 * STEP - (Date.now() % STEP));
  const mark = Math.round((await world.now()) / STEP) * STEP;
  const rider = await world.rider();
  const page = await openPicker(world, rider, { context: { timezoneId: 'America/New_York' } });

  await shown(page, /^Schedule$/).click();
  for (let minutes = 40; minutes > 10; minutes -= 5)
    await button(page, '5 minutes earlier').click();
  await expect(button(page, 'Use this time')).toBeDisabled();
  await expect(shown(page, 'at least 30 minutes ahead')).toBeVisible();

  for (let minutes = 10; minutes < 45; minutes += 5) await button(page, '5 minutes later').click();
  await button(page, 'Use this time').click();
  await expect(shown(page, 'No driver is promised yet')).toBeVisible();
  await expect(confirmButton(page)).toContainText(inOslo(mark + 45 * MINUTE));
  await confirmButton(page).click();

  await expect(shown(page, 'No driver is reserved yet')).toBeVisible();
  await expect(shown(page, inOslo(mark + 45 * MINUTE))).toBeVisible();
  expect(await bookingsOf(world, rider)).toMatchObject([
    { state: 'scheduled', scheduledFor: mark + 45 * MINUTE },
  ]);
});

test('check 6: with no driver online the search ends after 3 minutes and the hold is released', async ({
  world,
}) => {
  const rider = await world.rider();
  const page = await openPicker(world, rider);
  await confirmButton(page).click();
  await expect(shown(page, 'Finding a driver')).toBeVisible();

  await world.advanceClock(3 * MINUTE);
  await expect(shown(page, 'No driver was available')).toBeVisible();
  await expect(shown(page, 'You have not been charged')).toBeVisible();
  await expect
    .poll(() => bookingsOf(world, rider))
    .toMatchObject([{ state: 'no_driver', paymentStatus: 'released' }]);
  expect((await world.controls.paymentCalls()).map(call => call.action)).toEqual([
    'authorise',
    'release',
  ]);

  await button(page, 'Try again').click();
  await expect(button(page, /4242, Change card$/)).toBeVisible();
  await confirmButton(page).click();
  await expect(shown(page, 'Finding a driver')).toBeVisible();
  await button(page, 'Cancel').click();
  await button(page, 'Cancel for free').click();
  await expect(button(page, 'Where to?')).toBeVisible();
  expect((await bookingsOf(world, rider)).map(each => each.state).sort()).toEqual([
    'cancelled_by_rider',
    'no_driver',
  ]);
});

test('a new card, a changed price, a decline and a time-out lose nothing of the booking', async ({
  world,
}) => {
  const rider = await world.rider({ card: false });
  const page = await openPicker(world, rider);
  await button(page, 'Note to the driver').click();
  await page.getByRole('textbox').fill('By the clock tower, with skis');
  await button(page, 'Done').click();
  await button(page, /^Add (a )?card/).click();
  await button(page, /Visa 4242/).click();
  await expect(confirmButton(page)).toBeEnabled();

  await world.db.doc('serviceTypes/taxi').update({ minFareOre: 2000_00 });
  await confirmButton(page).click();
  await expect(shown(page, 'The price has changed')).toBeVisible();
  await expect(confirmButton(page)).toContainText('NOK 2,000');

  await world.controls.planPayments({ authorise: ['decline', 'timeout_after'] });
  await confirmButton(page).click();
  await expect(shown(page, 'The card was declined')).toBeVisible();
  await confirmButton(page).click();
  await expect(shown(page, 'The bank did not answer in time')).toBeVisible();
  expect(await bookingsOf(world, rider)).toEqual([]);

  // This time the server books, and its answer is lost on the way.
  await doubleTapAndDropReply(page, 'confirmRide', confirmButton(page));
  await expect(shown(page, 'Finding a driver')).toBeVisible();
  expect(await bookingsOf(world, rider)).toMatchObject([
    { quoteOre: 2000_00, note: 'By the clock tower, with skis' },
  ]);
});

test('service and time are locked while Confirm is pending', async ({ world }) => {
  const page = await openPicker(world, await world.rider());
  await routeCommand(page, 'confirmRide', () => undefined);
  await confirmButton(page).click();
  await expect(serviceRow(page, 'Limo')).toBeDisabled();
  await expect(page.getByRole('radio', { name: 'Schedule' })).toBeDisabled();
});
