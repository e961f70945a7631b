import { expect } from '@playwright/test';
import { encodePath } from '@domain/shared/geometry';
import { HOUR, MINUTE } from '@domain/shared/time';
import { completeRide, openTab, startRide } from '../../e2e/accounts/steps';
import { setOffline } from '../../e2e/support/phone';
import { button, shown, TRIP } from '../../e2e/support/ride';
import type { Scenario } from '../runScenario';
import { closeSheet, getOfflineBanner, getRadio, getSheet, tapButton } from './steps';

const MAJORSTUEN = { label: 'Bogstadveien 64', lat: 59.9293, lng: 10.7155, placedByHand: true };

export const visitTrips: Scenario = async (world, captureState) => {
  const rider = await world.rider();
  const { bookingId } = await completeRide(world, rider);
  await rider.call('rateTrip', {
    bookingId,
    stars: 5,
    tags: ['scenic'],
    comment: 'Fin tur langs fjorden.',
  });
  const { pickup, dropoff, estDistanceM } = await world.booking(bookingId);
  await world.db.doc(`bookings/${bookingId}`).update({
    stops: [MAJORSTUEN],
    passengers: 3,
    replacesBookingId: 'cancelled',
    drivenPath: encodePath([pickup, MAJORSTUEN, dropoff]),
    fareChange: { reason: 'longer', distanceM: estDistanceM * 2, detourReason: 'diversion' },
  });
  await rider.book({ ...TRIP, serviceCode: 'yacht', scheduledFor: (await world.now()) + 5 * HOUR });

  await world.advanceClock(2 * MINUTE);
  const unpaid = await startRide(world, rider);
  await world.controls.planPayments({ capture: Array(4).fill('decline'), authorise: ['decline'] });
  await unpaid.driver.complete(unpaid.bookingId);
  await expect
    .poll(() => world.advanceClock(5 * MINUTE).then(() => world.booking(unpaid.bookingId)))
    .toMatchObject({ paymentStatus: 'due' });

  const page = await world.open(rider);
  await captureState('home-payment-due', button(page, 'Pay now'));
  await openTab(page, 'Trips');
  await captureState('trips-upcoming', button(page, /Scheduled/));
  await tapButton(page, /Scheduled/);
  await captureState('trips-detail-upcoming', button(page, /^Cancel/));
  await tapButton(page, 'Back');

  await getRadio(page, 'Past').click();
  await captureState('trips-past', button(page, /Completed/));
  await setOffline(page, true);
  await captureState('trips-offline', getOfflineBanner(page));
  await setOffline(page, false);
  await tapButton(page, /Completed/);
  await captureState('trips-detail', shown(page, 'Receipt sent'));
  await button(page, 'Report a problem').scrollIntoViewIfNeeded();
  await captureState('trips-detail-help', button(page, 'Report a problem'));
  await tapButton(page, 'Report a problem');
  await getRadio(page, 'Safety').click();
  await tapButton(page, 'Send report');
  await captureState('trips-report', shown(page, 'Tell us what happened'));
  await closeSheet(page);
  await tapButton(page, 'Back');
  await tapButton(page, /Payment due/);
  await captureState('trips-detail-due', button(page, 'Pay now'));
  await tapButton(page, 'Pay now');
  await captureState('trips-pay', getSheet(page, 'Choose card'));
};
