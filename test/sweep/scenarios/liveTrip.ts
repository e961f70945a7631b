import { runDueJobs } from '../../../dev/functions/runDueJobs';
import { shifted } from '@domain/shared/geometry';
import { getSearchStartTime } from '@domain/ride/schedule';
import { MINUTE } from '@domain/shared/time';
import { setOffline } from '../../e2e/support/phone';
import { button, getPreorderTime, PICKUP, shown, TRIP, TWO_KM_AWAY } from '../../e2e/support/ride';
import type { Scenario } from '../runScenario';
import {
  closeSheet,
  getRadio,
  getSheet,
  getLongNoticeToast,
  sendLongNotice,
  tapButton,
} from './steps';

export const visitLiveTrip: Scenario = async (world, captureState) => {
  const rider = await world.rider();
  const page = await world.open(rider);
  await rider.book({ ...TRIP, serviceCode: 'boat', note: 'Ved klokketårnet, med ski' });
  await captureState('ride-searching', shown(page, 'Finding a skipper'));
  await world.advanceClock(3 * MINUTE);
  await captureState('ride-no-driver', shown(page, 'No skipper was available'));

  const skipper = await world.driver({ serviceCode: 'boat', at: shifted(PICKUP, -1500, -1200) });
  await tapButton(page, 'Try again');
  await tapButton(page, /^Confirm/);
  const boatBookingId = await skipper.accept();
  await captureState('ride-boat', shown(page, 'Your skipper is on the way'));
  await tapButton(page, 'Safety');
  await captureState('ride-safety', getSheet(page, 'Safety'));
  await closeSheet(page);
  await skipper.call('cancelJob', { bookingId: boatBookingId, reason: 'conditions' });
  await captureState('ride-cancelled', button(page, 'Try again'));
  await tapButton(page, 'Close');

  const driver = await world.driver({ at: TWO_KM_AWAY });
  const bookingId = await rider.book(TRIP);
  await driver.accept();
  await captureState('ride-arriving', shown(page, 'Your driver is on the way'));
  // Toasts are queued in order, so the earlier steps' notices must be sent before the long one.
  await runDueJobs();
  await captureState('ride-toast', getLongNoticeToast(page), () => sendLongNotice(world, rider));
  await tapButton(page, 'Back');
  await captureState('home-ride-under-way', button(page, /^Your ride is under way/));
  await tapButton(page, /^Your ride is under way/);
  await setOffline(page, true);
  await captureState('ride-reconnecting', shown(page, 'Reconnecting'));
  await setOffline(page, false);

  await world.advanceClock(3 * MINUTE);
  await driver.moveTo(PICKUP);
  await driver.call('markArrived', { bookingId, position: PICKUP });
  await tapButton(page, 'Show more');
  await captureState('ride-arrived', shown(page, 'Your driver has arrived'));
  await tapButton(page, 'Show less');
  await tapButton(page, 'Cancel');
  await captureState('ride-cancel', getSheet(page, 'Cancel this ride?'));
  await closeSheet(page);

  await driver.moveTo(PICKUP);
  await driver.call('startTrip', { bookingId, position: PICKUP });
  await captureState('ride-aboard', button(page, 'Help'));
  await tapButton(page, 'Help');
  await captureState('ride-help', getSheet(page, 'Help'));
  await closeSheet(page);

  await driver.complete(bookingId);
  await captureState('ride-rate', shown(page, 'Tap a star'));
  await getRadio(page, '4 stars').click();
  await page.getByRole('checkbox', { name: 'Scenic' }).click();
  await page.getByRole('textbox').fill('Fin tur langs fjorden!');
  await captureState('ride-rated', shown(page, /^Good$/));
};

export const visitFailedPreorder: Scenario = async (world, captureState) => {
  const rider = await world.rider();
  const scheduledFor = await getPreorderTime(world);
  await rider.book({ ...TRIP, serviceCode: 'limo', scheduledFor });
  await world.advanceClock(getSearchStartTime(scheduledFor) - MINUTE - (await world.now()));
  const driver = await world.driver({ at: TWO_KM_AWAY });
  const bookingId = await rider.book(TRIP);
  await driver.accept();
  const page = await world.open(rider);
  await button(page, 'Safety').waitFor();

  await driver.call('cancelJob', { bookingId, reason: 'vehicle_problem' });
  await world.advanceClock(0);
  await world.advanceClock(MINUTE);
  await captureState('ride-replaced-and-other', button(page, /^Your ride at/));
  await tapButton(page, /^Your ride at/);
  await rider.call('cancelRide', { bookingId, seenFeeOre: 0 });
  await world.advanceClock(3 * MINUTE);
  await captureState('ride-failed-preorder', button(page, /^Call /));
};

export const visitDeclinedReplacement: Scenario = async (world, captureState) => {
  const [rider, driver] = await Promise.all([world.rider(), world.driver({ at: TWO_KM_AWAY })]);
  const bookingId = await rider.book(TRIP);
  await driver.accept();
  const page = await world.open(rider);
  await button(page, 'Safety').waitFor();

  await world.controls.planPayments({ authorise: ['decline'] });
  await driver.call('cancelJob', { bookingId, reason: 'vehicle_problem' });
  await captureState('ride-replacement-declined', shown(page, /your card was declined/));
};
