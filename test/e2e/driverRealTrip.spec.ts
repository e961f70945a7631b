import { formats } from '@domain/shared/format';
import { shifted } from '@domain/shared/geometry';
import { createStreetPath, TrackRecorder } from '../tracks';
import { confirmSheet, mailTo } from './accounts/steps';
import { getHeading, goOnline, openDriverApp, pickUpRider, replayTrack } from './driverSteps';
import { expect, setOffline, test } from './fixtures';
import {
  bookingsOf,
  button,
  confirmButton,
  PICKUP,
  placeAddressByHand,
  shown,
} from './support/ride';

const ADDRESS = 'Thereses gate 20';

test('a new rider pays exactly the quote to a typed address, after a pickup with no signal, restarts and a winding drive', async ({
  world,
}) => {
  const [{ page: driverPage }, rider] = await Promise.all([
    openDriverApp(world),
    world.rider({ card: false }),
  ]);
  await goOnline(driverPage);

  const riderPage = await world.open(rider);
  await button(riderPage, 'Where to?').click();
  await placeAddressByHand(riderPage, ADDRESS, 'Bislett');
  await button(riderPage, 'Take me here').click();
  await button(riderPage, /^Add (a )?card/).click();
  await button(riderPage, /Visa 4242/).click();
  await expect(confirmButton(riderPage)).toBeEnabled();
  const confirmLabel = await confirmButton(riderPage).innerText();
  await confirmButton(riderPage).click();

  await expect(shown(driverPage, ADDRESS)).toBeVisible();
  await expect(shown(driverPage, 'Pin placed by hand')).toBeVisible();
  await button(driverPage, 'Accept').click();
  await expect(getHeading(driverPage, 'To the pickup')).toBeVisible();
  const [{ id: bookingId, quoteOre, dropoff }] = await bookingsOf(world, rider);
  expect(confirmLabel).toContain(formats.en.money(quoteOre));

  // One-way streets lead west of the straight line and past the address.
  const turningPoint = shifted(dropoff, 500, -700);
  const { track } = new TrackRecorder({ seed: 12, start: PICKUP, noiseM: 12 })
    .driveInTraffic(createStreetPath(PICKUP, turningPoint, 12))
    .driveInTraffic(createStreetPath(turningPoint, dropoff, 12));
  const restartIndex = Math.floor(track.length / 2);

  await setOffline(driverPage, true);
  await pickUpRider(driverPage);
  await replayTrack(world, driverPage, track.slice(0, restartIndex));
  await Promise.all([driverPage.reload(), riderPage.reload()]);
  await expect(button(driverPage, 'Search for the address')).toBeVisible();
  expect((await world.booking(bookingId)).startedAt).toBeNull();

  await setOffline(driverPage, false);
  await expect.poll(() => world.booking(bookingId)).toMatchObject({ state: 'in_progress' });
  await replayTrack(world, driverPage, track.slice(restartIndex));
  await button(driverPage, 'Completed').click();
  await driverPage.getByRole('radio', { name: /^Neither/ }).click();
  await confirmSheet(driverPage, 'Complete the trip');

  await expect(shown(riderPage, 'How was it with Ola Eksempel?')).toBeVisible();
  expect(await world.booking(bookingId)).toMatchObject({ finalOre: quoteOre, fareChange: null });
  expect((await mailTo(world, rider.email)).text).toContain(ADDRESS);
  await expect
    .poll(world.controls.paymentCalls)
    .toMatchObject([
      { action: 'addMethod' },
      { action: 'authorise', amountOre: quoteOre },
      { action: 'capture', amountOre: quoteOre },
    ]);
});
