import { shifted } from '@domain/shared/geometry';
import { MINUTE } from '@domain/shared/time';
import { TrackRecorder } from '../tracks';
import { confirmSheet } from './accounts/steps';
import {
  CITY_TRIP,
  getHeading,
  goOnline,
  openDriverApp,
  OSLO_S,
  pickUpRider,
  replayTrack,
  takeJob,
} from './driverSteps';
import { expect, setDevice, setOffline, test } from './fixtures';
import { doubleTapAndDropReply } from './support/commands';
import { button, PICKUP, shown, TWO_KM_AWAY } from './support/ride';

const PALACE = { label: 'Slottet', lat: 59.917, lng: 10.7276 };
const BISLETT = { label: 'Bislett', lat: 59.925, lng: 10.7333 };

test('a job survives restarts, and its steps wait for a signal with the detour as it was', async ({
  world,
}) => {
  const { page, getBooking } = await takeJob(world, { note: 'By the clock tower' });
  await setOffline(page, true);
  await page.reload();
  await expect(shown(page, 'By the clock tower')).toBeVisible();

  await pickUpRider(page);
  const detour = new TrackRecorder({ seed: 1, start: PICKUP }).drive([BISLETT, OSLO_S]);
  await replayTrack(world, page, detour.track);
  await button(page, 'Completed').click();
  await page.getByRole('radio', { name: /^The rider asked for it/ }).click();
  await confirmSheet(page, 'Complete the trip');
  await setDevice(page, { position: TWO_KM_AWAY });
  await page.reload();
  await expect(shown(page, 'The trip is saved')).toBeVisible();
  expect((await getBooking()).state).toBe('driver_arriving');

  await setOffline(page, false);
  await expect(shown(page, 'Trip completed')).toBeVisible();
  const { fareChange } = await getBooking();
  expect(fareChange).toMatchObject({ reason: 'longer', detourReason: 'rider_request' });
  expect(fareChange.distanceM / detour.trueDistanceM).toBeCloseTo(1, 1);
});

test('each button of a job survives a double tap and a lost reply', async ({ world }) => {
  const [{ page }, rider] = await Promise.all([
    openDriverApp(world, { position: PICKUP }),
    world.rider(),
  ]);
  await goOnline(page);
  // All within 300 m, so that no step asks a question.
  const stop = { label: 'Kiosk', ...shifted(PICKUP, 120, 0) };
  const dropoff = { label: 'Hotel', ...shifted(PICKUP, 240, 0) };
  await rider.book({ ...CITY_TRIP, stops: [stop], dropoff });

  await doubleTapAndDropReply(page, 'acceptOffer', button(page, 'Accept'));
  await doubleTapAndDropReply(page, 'markArrived', button(page, 'Arrived'));
  await doubleTapAndDropReply(page, 'startTrip', button(page, 'Started'));
  await doubleTapAndDropReply(page, 'passStop', button(page, 'Stop reached'));
  await doubleTapAndDropReply(page, 'completeTrip', button(page, 'Completed'));
  await expect(shown(page, 'Trip completed')).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
});

test('the driver is led from stop to stop without a signal', async ({ world }) => {
  const { page, getBooking } = await takeJob(world, { stops: [PALACE, BISLETT], dropoff: PICKUP });
  await setOffline(page, true);
  await pickUpRider(page);

  for (const [index, position] of [PALACE, BISLETT].entries()) {
    await expect(getHeading(page, `To stop ${index + 1} of 2`)).toBeVisible();
    await setDevice(page, { position });
    await button(page, 'Stop reached').click();
  }
  await expect(button(page, 'Completed')).toBeVisible();

  await setOffline(page, false);
  await expect.poll(getBooking).toMatchObject({ state: 'in_progress', passedStopCount: 2 });
});

test("the driver is told of the rider's new destination", async ({ world }) => {
  const { page, rider, bookingId } = await takeJob(world);
  await pickUpRider(page);

  const change = { bookingId, dropoff: BISLETT };
  const { options } = await rider.call('quoteRide', change);
  await rider.call('changeRide', { ...change, seenPriceOre: options[0].fare.totalOre });
  await expect(shown(page, 'The rider changed the trip')).toBeVisible();
  await button(page, 'Got it').click();

  await button(page, 'Completed').click();
  await expect(page.getByRole('dialog')).toContainText('1.6 km from Bislett');
});

test('arriving far from the pickup asks first, and does not let the rider count as absent', async ({
  world,
}) => {
  const { page, getBooking } = await takeJob(world);

  await button(page, 'Arrived').click();
  await expect(page.getByRole('dialog')).toContainText('2.0 km from Aker Brygge');
  expect((await getBooking()).state).toBe('driver_arriving');
  await confirmSheet(page, 'Yes, continue');
  await expect(getHeading(page, 'At the pickup')).toBeVisible();

  await button(page, 'Cancel ride').click();
  await expect(page.getByRole('radio', { name: /^The rider is not here/ })).toBeDisabled();
  await expect(button(page.getByRole('dialog'), 'Cancel ride')).toBeDisabled();
});

test('the rider counts as absent after five minutes at the pickup', async ({ world }) => {
  const { page, getBooking } = await takeJob(world);
  const absentOption = page.getByRole('radio', { name: /^The rider is not here/ });
  await setDevice(page, { position: PICKUP });
  await button(page, 'Arrived').click();
  await expect(shown(page, 'The rider has been told')).toBeVisible();
  await button(page, 'Cancel ride').click();
  await expect(absentOption).toBeDisabled();

  await world.advanceClock(5 * MINUTE);
  await expect(shown(page, 'Waited 5 min')).toBeVisible();
  await absentOption.click();
  await doubleTapAndDropReply(page, 'cancelJob', button(page.getByRole('dialog'), 'Cancel ride'));
  await expect(shown(page, 'The ride is cancelled')).toBeVisible();
  expect(await getBooking()).toMatchObject({
    state: 'cancelled_by_driver',
    cancelReason: 'rider_absent',
  });
});

test('steps that the server refuses are dropped and shown', async ({ world }) => {
  const { page, rider, bookingId } = await takeJob(world);
  await setOffline(page, true);
  await page.reload();
  await pickUpRider(page);
  await rider.call('cancelRide', { bookingId, seenFeeOre: 0 });

  await setOffline(page, false);
  await expect(shown(page, 'Not recorded: Arrived, Started')).toBeVisible();
});

test('the driver is told when the rider cancels, and stays online', async ({ world }) => {
  const { page, rider, bookingId } = await takeJob(world);

  await rider.call('cancelRide', { bookingId, seenFeeOre: 0 });
  await expect(page.getByText('The rider cancelled').first()).toBeVisible();
  await button(page, 'Done').click();
  await expect(button(page, 'Done')).toBeHidden();
  await expect(page.getByRole('switch', { name: 'Online' })).toBeChecked();
});
