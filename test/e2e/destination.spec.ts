import { RIDE_TARIFFS } from '../../dev/sample/tariffs';
import { expect, test } from './fixtures';
import { routeCommand } from './support/commands';
import {
  button,
  confirmButton,
  openPicker,
  searchFor,
  serviceRow,
  shown,
  TRIP,
} from './support/ride';

test('check 2: a favourite opens the Service Picker, with the formula’s price in each row', async ({
  world,
}) => {
  const rider = await world.rider();
  const page = await openPicker(world, rider);

  const { options } = await rider.call('quoteRide', TRIP);
  expect(options.map(option => option.serviceCode)).toEqual(['taxi', 'limo', 'boat', 'yacht']);
  for (const { serviceCode, distanceM, durationS } of options) {
    const { minFareOre, baseOre, perKmOre, perMinOre } = RIDE_TARIFFS[serviceCode];
    const ore = Math.max(
      minFareOre,
      baseOre + (perKmOre * distanceM) / 1000 + (perMinOre * durationS) / 60,
    );
    await expect(serviceRow(page, serviceCode)).toContainText(
      `NOK ${Math.round(ore / 100).toLocaleString('en')}`,
    );
  }

  await button(page, /^Price details.*an estimate/).click();
  await expect(page.getByRole('dialog')).toContainText('Base fareNOK 58');
});

test('check 3: a pickup in Sweden is outside the service area', async ({ world }) => {
  const page = await world.open(await world.rider(), { locationPermission: 'denied' });
  await button(page, /^Enter your pickup/).click();
  await searchFor(page, 'Pickup', 'Strömstad', 'Strömstad');
  await expect(shown(page, 'Outside service area')).toBeVisible();
  await searchFor(page, 'Destination', 'halden', 'Halden');

  await expect(button(page, 'Change places')).toBeVisible();
  await expect(shown(page, 'Outside service area')).toBeVisible();
  await expect(confirmButton(page)).toBeDisabled();

  await button(page, 'Change places').click();
  await searchFor(page, 'Pickup', 'HALDEN', 'Halden');
  await expect(shown(page, 'Pickup and destination are the same place')).toBeVisible();
  await expect(confirmButton(page)).toBeDisabled();

  await button(page, 'Change places').click();
  await searchFor(page, 'Destination', 'sarpsbrog', 'Sarpsborg');
  await expect(confirmButton(page)).toBeEnabled();
  await button(page, /^From: Halden, To: Sarpsborg/).click();
  await button(page, 'Swap pickup and destination').click();
  await expect(button(page, /^From: Sarpsborg, To: Halden/)).toBeVisible();
});

test('a car-free island is reached by water, from the quay that the picker offers', async ({
  world,
}) => {
  const page = await world.open(await world.rider(), { position: { lat: 59.917, lng: 10.7275 } });
  await button(page, 'Where to?').click();
  await searchFor(page, 'Destination', 'hovedoya', 'Hovedøya');
  await expect(serviceRow(page, 'Taxi')).toContainText('Not reachable by road');
  await expect(serviceRow(page, 'Boat')).toContainText('Not reachable by water');
  await expect(serviceRow(page, 'Boat')).toContainText('Go from Aker Brygge');
  await expect(confirmButton(page)).toBeDisabled();

  await serviceRow(page, 'Boat').click();
  await expect(serviceRow(page, 'Boat')).toBeChecked();
  await expect(confirmButton(page)).toBeEnabled();
});

test('with the functions out of reach, search offers a retry and Confirm stays disabled', async ({
  world,
}) => {
  const page = await world.open(await world.rider());
  await routeCommand(page, 'searchPlaces', route => route.abort());
  await routeCommand(page, 'quoteRide', route => route.abort());
  await button(page, 'Where to?').click();
  await page.getByRole('textbox', { name: 'Destination' }).fill('Drammen');
  await expect(shown(page, 'Search is not answering')).toBeVisible();

  await button(page, /^Drammen,/)
    .first()
    .click();
  await expect(shown(page, 'We could not reach Fjordvei')).toBeVisible();
  await expect(confirmButton(page)).toBeDisabled();

  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expect(confirmButton(page)).toBeEnabled();
});
