import { setDevice, setOffline } from '../../e2e/support/phone';
import {
  button,
  confirmButton,
  getPreorderTime,
  searchFor,
  serviceRow,
  shown,
  TRIP,
} from '../../e2e/support/ride';
import type { Scenario } from '../runScenario';
import {
  closeSheet,
  getSpinner,
  getToast,
  getOfflineBanner,
  getRadio,
  createRiderWithFavourites,
  getSheet,
  suspendRequests,
  tapButton,
} from './steps';

/** Central Oslo, too far from a quay for a water pickup. */
const INLAND = { lat: 59.917, lng: 10.7275 };

export const visitPlaceSearch: Scenario = async (world, captureState) => {
  const page = await world.open(await world.rider({ card: false }), { position: INLAND });
  const searchField = page.getByRole('textbox', { name: 'Destination' });
  await captureState('home-new-rider', shown(page, 'Worth the trip'));
  await tapButton(page, 'Where to?');
  await captureState('search', searchField);
  await searchField.fill('Bryggen');
  await captureState('search-results', button(page, 'Save Bryggen as a favourite'));

  const abortRequests = await suspendRequests(page, 'searchPlaces');
  await searchField.fill('Qxzw');
  await captureState('search-loading', getSpinner(page));
  abortRequests();
  await captureState('search-error', button(page, 'Try again'));
  await page.unrouteAll();
  await searchField.fill('Qxzq');
  await captureState('search-empty', shown(page, 'We could not find it'));

  await searchField.fill('Thereses gate 20');
  await tapButton(page, /^Use 'Thereses gate 20'/);
  await captureState(
    'search-on-map',
    page.getByRole('button', { name: 'Take me here', disabled: false }),
  );
  await tapButton(page, 'Find a place nearby');
  await page.getByRole('textbox', { name: 'Town, district or landmark' }).fill('Majorstuen');
  await captureState('search-jump', button(page, /^Majorstuen,/).first());
  await closeSheet(page);
  await tapButton(page, 'Save as a favourite');
  await captureState('search-save-place', getSheet(page, 'Save as favourite'));
  await closeSheet(page);
  await tapButton(page, 'Back');

  await searchFor(page, 'Destination', 'Hovedøya', 'Hovedøya');
  await captureState('picker-unreachable', serviceRow(page, 'Boat'));
  await serviceRow(page, 'Boat').click();
  await captureState('picker-via-quay', shown(page, 'Board at'));
  await tapButton(page, 'Back');
  await setDevice(page, { locationPermission: 'denied' });
  await page.reload();
  await captureState('home-no-location', button(page, /^Enter your pickup/));
  await captureState('home-toast', getToast(page), () =>
    page.getByTestId('map').getByRole('button').last().dispatchEvent('click'),
  );
  await tapButton(page, /^Enter your pickup/);
  await searchFor(page, 'Pickup', 'Strömstad', 'Strömstad');
  await captureState('search-outside', shown(page, 'Outside service area'));
  await searchFor(page, 'Destination', 'Halden', 'Halden');
  await captureState('picker-outside', button(page, 'Change places'));
};

export const visitServicePicker: Scenario = async (world, captureState) => {
  const page = await world.open(await createRiderWithFavourites(world));
  await captureState('home', button(page, 'Hytta'));
  await setOffline(page, true);
  await captureState('home-offline', getOfflineBanner(page));
  await tapButton(page, 'Hytta');
  await captureState('picker-offline', confirmButton(page));

  const abortRequests = await suspendRequests(page, 'quoteRide');
  await setOffline(page, false);
  await captureState('picker-loading', getSpinner(page, 'Working out prices'));
  abortRequests();
  await captureState('picker-error', button(page, 'Try again'));
  await world.driver({ at: INLAND });
  await world.driver({ at: { lat: 59.925, lng: 10.71 }, serviceCode: 'limo' });
  await world.driver({ at: { lat: 59.903, lng: 10.72 }, serviceCode: 'boat' });
  await page.unrouteAll();
  await tapButton(page, 'Try again');
  await captureState('picker', serviceRow(page, 'Taxi'));
  await tapButton(page, 'Show more');
  await captureState('picker-expanded', button(page, 'Show less'));

  await tapButton(page, /^Price details/);
  await captureState('picker-price', getSheet(page, 'Price details'));
  await closeSheet(page);
  await tapButton(page, 'Note to the driver');
  await captureState('picker-note', getSheet(page, 'Note to the driver'));
  await closeSheet(page);
  await tapButton(page, 'Show less');
  await tapButton(page, /^Passengers and needs/);
  await tapButton(page, 'Passengers: more');
  await captureState('picker-party', getSheet(page, 'Passengers and needs'));
  await closeSheet(page);

  await getRadio(page, 'Schedule').click();
  await captureState('schedule', button(page, 'Use this time'));
  await tapButton(page, /choose another day$/);
  await captureState('schedule-days', getSheet(page, 'Choose a day'));
  await closeSheet(page);
  await getRadio(page, '10:00').click();
  await captureState('schedule-too-soon', shown(page, 'at least 30 minutes ahead'));
  await getRadio(page, '14:30').click();
  await tapButton(page, 'Use this time');
  await world.controls.planPayments({ authorise: ['decline'] });
  await tapButton(page, /^Confirm/);
  await captureState('picker-declined', shown(page, 'The card was declined'));
  await tapButton(page, /^Confirm/);
  await captureState('ride-booked', shown(page, 'Your ride is booked'));
};

export const visitRideChange: Scenario = async (world, captureState) => {
  const [rider, driver] = await Promise.all([world.rider(), world.driver({ at: INLAND })]);
  const bookingId = await rider.book({ ...TRIP, scheduledFor: await getPreorderTime(world) });
  await driver.call('reserveRide', { bookingId, vehicleId: driver.vehicle.id });
  const page = await world.open(rider);
  await tapButton(page, /Reserved by/);
  await captureState('ride-reserved', shown(page, 'A driver has reserved your ride'));
  await tapButton(page, /^Change the route/);
  await tapButton(page, 'Return to the pickup');
  await captureState('ride-change-route', button(page, 'Remove Stop 1'));
  await tapButton(page, 'Show the price');
  await captureState('ride-change-price', shown(page, 'New price'));

  await page.reload();
  await tapButton(page, /Boat tour/);
  await captureState('picker-tour', serviceRow(page, 'Boat'));
};
