import { getBookingReference } from '@domain/account/reference';
import { expect, test } from '../fixtures';
import { doubleTap, doubleTapAndDropReply } from '../support/commands';
import { confirmButton, serviceRow } from '../support/ride';
import type { World } from '../support/world';
import { button, completeRide, field, openTab, text } from './steps';

async function openCompletedTrip(world: World) {
  const rider = await world.rider();
  const { bookingId } = await completeRide(world, rider);
  const page = await world.open(rider);
  await openTab(page, 'Trips');
  await button(page, /Completed/).click();
  return { page, booking: await world.booking(bookingId) };
}

test('rates from trip detail through a double tap and a lost reply, and shows the rating', async ({
  world,
}) => {
  const { page } = await openCompletedTrip(world);
  await button(page, 'Rate this trip').click();
  await expect(button(page, 'Submit')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Rate this trip').click();
  await page.getByRole('radio', { name: '5 stars' }).click();
  await page.getByRole('checkbox', { name: 'Scenic' }).click();
  await field(page, 'Comment (optional)').fill('Fin tur!');

  await doubleTapAndDropReply(page, 'rateTrip', button(page, 'Submit'));
  await expect(text(page, 'We could not reach Fjordvei')).toBeVisible();
  await doubleTap(button(page, 'Submit'));
  await expect(text(page, 'Thank you for your rating')).toBeVisible();

  await openTab(page, 'Trips');
  await button(page, /Completed/).click();
  for (const expected of ['5 stars', 'Scenic', 'Fin tur!'])
    await expect(text(page, expected)).toBeVisible();
});

test('reports a lost item once, through a double tap and a lost reply', async ({ world }) => {
  const { page, booking } = await openCompletedTrip(world);
  const reference = getBookingReference(booking);
  await expect(text(page, reference)).toBeVisible();
  await button(page, 'Report a problem').click();
  await button(page, 'Send report').click();
  await expect(text(page, 'Choose what it is about.')).toBeVisible();
  await page.getByRole('radio', { name: 'Lost item' }).click();
  await field(page, 'What happened?').fill('En blå sekk i baksetet');

  await doubleTapAndDropReply(page, 'reportProblem', button(page, 'Send report'));
  await expect(text(page, 'We could not reach Fjordvei')).toBeVisible();
  await button(page, 'Send report').click();
  await expect(text(page, 'We have received your report')).toBeVisible();

  await world.advanceClock(0);
  const mails = await world.inbox.mails('operator@example.com');
  expect(mails.filter(({ subject }) => subject.includes(reference))).toMatchObject([
    { text: expect.stringContaining('En blå sekk i baksetet') },
  ]);
});

test('Book again opens the Service Picker for the same trip', async ({ world }) => {
  const { page } = await openCompletedTrip(world);
  await button(page, 'Book again').click();
  await expect(serviceRow(page, 'Taxi')).toBeChecked();
  await expect(text(page, 'Grefsen').first()).toBeVisible();
  await expect(confirmButton(page)).toBeEnabled();
});
