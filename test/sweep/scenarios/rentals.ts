import { HOUR, MINUTE } from '@domain/shared/time';
import { field, openTab } from '../../e2e/accounts/steps';
import { routeCommand } from '../../e2e/support/commands';
import { setOffline } from '../../e2e/support/phone';
import { button, shown } from '../../e2e/support/ride';
import type { Scenario } from '../runScenario';
import { handOverRental, bookRental } from '../../e2e/rentalSteps';
import { closeSheet, getSpinner, getRadio, getSheet, suspendRequests, tapButton } from './steps';

export const visitRentalSearch: Scenario = async (world, captureState) => {
  const page = await world.open(await world.rider());
  const abortRequests = await suspendRequests(page, 'rentalAvailability');
  await openTab(page, 'Rentals');
  await getRadio(page, /^Boat/).waitFor();
  await captureState('rentals-loading', getSpinner(page));
  abortRequests();
  await captureState('rentals-error', button(page, 'Try again'));
  await page.unrouteAll();
  await page.reload();
  await openTab(page, 'Rentals');
  await captureState('rentals', button(page, /^Terna/));

  await tapButton(page, 'All stations');
  await captureState('rentals-stations', getRadio(page, 'List'));
  await field(page, 'Search by name or town').fill('Qxzw');
  await captureState('rentals-stations-empty', shown(page, 'No station matches'));
  await getRadio(page, 'Map').click();
  await captureState('rentals-stations-map', button(page, 'Next station'));
  await tapButton(page, 'Back');
  await tapButton(page, /^Today, 10:30/);
  await captureState('rentals-time', button(page, 'Done'));
  await tapButton(page, 'Back');

  await getRadio(page, /^Bike/).click();
  await tapButton(page, /^Buddy M1/);
  await tapButton(page, 'Next photo');
  await tapButton(page, 'Bikes: more');
  await captureState('rental-form-bike', shown(page, '2 / 3'));
  await tapButton(page, 'Switch');
  await captureState('rental-form-switch', getSheet(page, 'Choose another bike'));
  await closeSheet(page);
  await tapButton(page, /Change card$/);
  await captureState('rental-form-card', getSheet(page, 'Choose card'));
  await closeSheet(page);
  await tapButton(page, 'Back');

  await getRadio(page, /^Yacht/).click();
  await tapButton(page, /^Solgang/);
  await captureState('rental-form-yacht', button(page, 'Confirm'));
  await tapButton(page, 'Confirm');
  await captureState('rental-form-licence', shown(page, 'This boat has a licence requirement'));
  await getRadio(page, 'I have a boating licence').click();
  await world.controls.planPayments({ authorise: ['approve', 'decline'] });
  await tapButton(page, 'Confirm');
  await captureState('rental-form-declined', shown(page, 'declined for the deposit'));
  await closeSheet(page);

  const otherRider = await world.rider();
  await routeCommand(page, 'confirmRental', async route => {
    await bookRental(world, otherRider, 'Solgang', { declaration: 'boating_licence' });
    await route.continue();
  });
  await tapButton(page, 'Confirm');
  await captureState('rental-form-clash', shown(page, 'Someone just booked'));
  await closeSheet(page);
  await captureState('rental-form-taken', shown(page, 'is taken at that time'));

  await tapButton(page, /^Today, 10:30/);
  await tapButton(page, /choose another day$/);
  await captureState('rentals-days', shown(page, 'days ahead'));
  await closeSheet(page);
  await getRadio(page, '23:00').click();
  await tapButton(page, 'Done');
  await captureState('rental-form-dark', shown(page, 'navigation lights'));
};

export const visitBookedRental: Scenario = async (world, captureState) => {
  const [rider, nextRider, host] = await Promise.all([world.rider(), world.rider(), world.host()]);
  const bookingId = await bookRental(world, rider, 'Terna');
  const { endsAt, vehicleId } = await world.booking(bookingId);
  const nextBookingId = await bookRental(world, nextRider, 'Terna', { start: endsAt });

  const page = await world.open(rider);
  await openTab(page, 'Rentals');
  await captureState('rentals-booked', shown(page, 'Nearest free time'));
  await tapButton(page, /^Your rental/);
  await captureState('rental-confirmed', page.getByTestId('pickup-code'));
  await tapButton(page, /^Change rental/);
  await tapButton(page, 'Hours: fewer');
  await captureState('rental-change', shown(page, 'Back by'));
  await tapButton(page, 'Back');
  await tapButton(page, /^Add another/);
  await tapButton(page, /^Terna/);
  await captureState('rental-form-own', button(page, 'Change that rental'));
  await tapButton(page, 'Back');
  await tapButton(page, /^Your rental/);
  const vehicle = world.db.doc(`vehicles/${vehicleId}`);
  await vehicle.update({ active: false });
  await captureState('rental-withdrawn', button(page, 'Take Stilla instead'));
  await vehicle.update({ active: true });
  await page.getByTestId('pickup-code').waitFor();
  await tapButton(page, 'Cancel rental');
  await captureState('rental-cancel', getSheet(page, 'Cancel this rental?'));
  await closeSheet(page);

  await handOverRental(host, bookingId);
  await world.advanceClock(HOUR);
  await captureState('rental-active', shown(page, 'Time left'));
  await tapButton(page, 'Extend');
  await captureState('rental-extend-taken', shown(page, 'cannot be extended'));
  await closeSheet(page);
  await world.advanceClock(HOUR + 45 * MINUTE);
  await shown(page, 'Come back now').waitFor();
  await setOffline(page, true);
  await captureState('rental-overdue', shown(page, 'Reconnecting'));
  await setOffline(page, false);

  const nextRiderPage = await world.open(nextRider);
  await openTab(nextRiderPage, 'Rentals');
  await tapButton(nextRiderPage, /^Your rental/);
  await captureState('rental-delayed', shown(nextRiderPage, 'The previous renter is late'));
  await host.call('cancelHosting', { bookingId: nextBookingId, reason: 'conditions' });
  await captureState('rental-cancelled', button(nextRiderPage, 'Rent again'));
  await nextRiderPage.close();

  await tapButton(page, 'Extend');
  await captureState('rental-extend', shown(page, 'Extra cost'));
  await closeSheet(page);
  const depositKept = { amountOre: 350_00, reason: 'Mistet en fender' };
  await host.call('takeBackRental', { bookingId, lateHours: 1, depositKept });
  await captureState('rental-returned', shown(page, 'Mistet en fender'));
};
