import { expect, test } from '../e2e/fixtures';
import { bookingsOf, button, confirmButton, shown, TRIP, TWO_KM_AWAY } from '../e2e/support/ride';
import { createRiderWithFavourites, getLongNoticeToast, sendLongNotice } from './scenarios/steps';

const SMALL_PHONE = { viewport: { width: 320, height: 568 } };

test('from a favourite chip, a ride is booked in two taps without scrolling', async ({ world }) => {
  const rider = await createRiderWithFavourites(world);
  const page = await world.open(rider, SMALL_PHONE);
  await expect(shown(page, 'From: Aker Brygge')).toBeVisible();

  for (const control of [button(page, 'Hytta'), confirmButton(page)]) {
    await expect(control).toBeInViewport({ ratio: 0.99 });
    await control.click();
  }

  await expect(shown(page, 'Finding a driver')).toBeVisible();
  expect(await bookingsOf(world, rider)).toMatchObject([
    { state: 'searching', serviceCode: 'taxi' },
  ]);
});

test('Home leaves at least 200 pt of map on a small phone', async ({ world }) => {
  const page = await world.open(await createRiderWithFavourites(world), SMALL_PHONE);
  await expect(button(page, 'Hytta')).toBeInViewport({ ratio: 0.99 });
  await expect(button(page, 'Show more')).toBeVisible();

  // The attribution is at the bottom edge of the visible map.
  expect((await page.getByTestId('map-attribution').boundingBox())!.y).toBeGreaterThanOrEqual(200);
});

test('a toast appears below the status banner of Trip Live', async ({ world }) => {
  const [rider, driver] = await Promise.all([world.rider(), world.driver({ at: TWO_KM_AWAY })]);
  await rider.book(TRIP);
  await driver.accept();
  const page = await world.open(rider, SMALL_PHONE);
  const etaRect = (await page.getByTestId('eta').boundingBox())!;

  await sendLongNotice(world, rider);

  await expect
    .poll(async () => (await getLongNoticeToast(page).boundingBox())?.y)
    .toBeGreaterThan(etaRect.y + etaRect.height);
});
