import { formats } from '@domain/shared/format';
import { HOUR } from '@domain/shared/time';
import { expect, setOffline, test } from '../fixtures';
import { doubleTapAndDropReply } from '../support/commands';
import { button, completeRide, field, mailTo, openTab, startRide, text, TRIP } from './steps';

test('check 7: Completed opens Rate Trip, four stars are saved, and a second rating is refused', async ({
  world,
}) => {
  const rider = await world.rider();
  const { driver, bookingId } = await startRide(world, rider);
  const page = await world.open(rider);
  await expect(text(page, driver.name).first()).toBeVisible();
  await driver.complete(bookingId);

  await expect(page.getByRole('heading', { name: 'Rate your trip' })).toBeVisible();
  await expect(button(page, 'Submit')).toBeDisabled();
  await page.getByRole('radio', { name: '4 stars' }).click();
  await page.getByRole('checkbox', { name: 'Scenic' }).click();
  await field(page, 'Comment (optional)').fill('Fin tur!');
  await button(page, 'Skip').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Submit').click();
  await expect(button(page, 'Where to?')).toBeVisible();

  const again = rider.call('rateTrip', { bookingId, stars: 1, tags: [], comment: '' });
  await expect(again).rejects.toThrow('already_rated');
  const rating = await world.db.doc(`ratings/${bookingId}`).get();
  expect(rating.data()).toMatchObject({ stars: 4, tags: ['scenic'], comment: 'Fin tur!' });
  await openTab(page, 'Trips');
  await button(page, /Completed/).click();
  await expect(text(page, '4 stars')).toBeVisible();
  await expect(button(page, 'Rate this trip')).toBeHidden();
});

test('check 8: the receipt arrives by mail, and the trip shows "Receipt sent"', async ({
  world,
}) => {
  const rider = await world.rider();
  const { driver, bookingId } = await completeRide(world, rider);
  const { fareLines, finalOre, endedAt } = await world.booking(bookingId);
  const { money, dateTime } = formats.en;

  const receipt = await mailTo(world, rider.email);
  const route = ['From: Aker Brygge', 'To: Grefsen', dateTime(endedAt!)];
  const crew = [driver.name, driver.vehicle.model, driver.vehicle.plateOrName];
  const fare = [...fareLines.map(line => money(line.amountOre)), `Total: ${money(finalOre!)}`];
  for (const fact of [...route, ...crew, ...fare])
    expect(receipt.text).toContain(fact.replace(/\s/g, ' '));

  const page = await world.open(rider);
  await openTab(page, 'Trips');
  await button(page, /Completed/).click();
  await expect(text(page, 'Receipt sent')).toBeVisible();
  await doubleTapAndDropReply(page, 'resendReceipt', button(page, 'Resend receipt'));
  expect((await mailTo(world, rider.email, 2)).text).toBe(receipt.text);
});

test('check 10: offline, Home shows a banner, Confirm is disabled, and Trips loads after a restart', async ({
  world,
}) => {
  const rider = await world.rider();
  await completeRide(world, rider);
  await rider.book({ ...TRIP, scheduledFor: (await world.now()) + 2 * HOUR });
  await rider.call('editFavourite', {
    action: 'add',
    ...TRIP.dropoff,
    id: 'a',
    label: 'Hjem',
    address: 'Grefsen',
  });
  const page = await world.open(rider);
  await button(page, 'Hjem').click();
  await expect(button(page, /^Confirm/)).toBeEnabled();
  await setOffline(page, true);
  await expect(button(page, /^Confirm/)).toBeDisabled();

  await page.reload();
  await expect(text(page, 'You are offline')).toBeVisible();
  await button(page, 'Hjem').click();
  await expect(button(page, /^Confirm/)).toBeDisabled();
  await openTab(page, 'Trips');
  await expect(button(page, /Scheduled, Aker Brygge, Grefsen/)).toBeVisible();
  await page.getByRole('radio', { name: 'Past' }).click();
  await button(page, /Completed, Aker Brygge, Grefsen/).click();
  await expect(text(page, 'Base fare')).toBeVisible();
});

test('cancels an upcoming ride from its details, and pages through a long past', async ({
  world,
}) => {
  const rider = await world.rider();
  const bookingId = await rider.book({ ...TRIP, scheduledFor: (await world.now()) + 2 * HOUR });
  const page = await world.open(rider);
  await openTab(page, 'Trips');
  await button(page, /Scheduled/).click();
  await button(page, /^Cancel/).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Cancel/ })
    .click();
  await expect(text(page, /^Cancelled$/)).toBeVisible();
  await button(page, 'Back').click();

  // They all end in the same millisecond, so a cursor on time alone would skip the second page.
  const cancelled = await world.booking(bookingId);
  const batch = world.db.batch();
  for (let n = 10; n < 32; n++) {
    const id = `${bookingId}-${n}`;
    batch.set(world.db.doc(`bookings/${id}`), {
      ...cancelled,
      id,
      dropoff: { ...TRIP.dropoff, label: `Stop ${n}` },
    });
  }
  await batch.commit();
  // The list renders in batches, which move the button until the page's last row is there.
  await button(page, /Stop 12/).waitFor();
  await button(page, 'Show more').click();
  await expect(button(page, /Stop 10/)).toBeVisible();
  await expect(button(page, 'Show more')).toBeHidden();
});

for (const pushPermission of ['granted', 'denied'] as const) {
  test(`shows an event in the app once, with push ${pushPermission}`, async ({ world }) => {
    const rider = await world.rider();
    const { driver, bookingId } = await startRide(world, rider);
    const page = await world.open(rider, { pushPermission });
    await expect(text(page, driver.name).first()).toBeVisible();
    await driver.complete(bookingId);

    await expect(text(page, 'Receipt emailed')).toBeVisible();
    const user = world.db.doc(`users/${rider.uid}`);
    await expect.poll(async () => (await user.collection('notices').get()).size).toBe(0);
    expect((await user.collection('pushTokens').get()).size).toBe(
      pushPermission === 'granted' ? 1 : 0,
    );
    const { state } = JSON.parse(
      await page.evaluate(key => localStorage[key], `fjordvei/users/${rider.uid}/notices`),
    );
    expect(state.waiting).toEqual([]);
    expect(state.receivedIds.filter(id => id.startsWith('receipt_sent'))).toHaveLength(1);
  });
}
