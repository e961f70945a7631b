import { distanceM, shifted } from '@domain/shared/geometry';
import { expect, setDevice, test } from '../fixtures';
import { routeCommand } from '../support/commands';
import {
  bookingsOf,
  button,
  confirmButton,
  openPicker,
  PICKUP,
  placeAddressByHand,
  searchFor,
  serviceRow,
  shown,
} from '../support/ride';

const INLAND = { lat: 59.917, lng: 10.7275 };
const FLAAM = { lat: 60.8631, lng: 7.1141 };

async function confirmAndGetBooking(world, rider, page) {
  await confirmButton(page).click();
  await expect(shown(page, /^Finding a /)).toBeVisible();
  const [booking] = await bookingsOf(world, rider);
  return booking;
}

test('an address that search cannot find is placed by hand, and keeps its text as a favourite and on the booking', async ({
  world,
}) => {
  const rider = await world.rider();
  const page = await world.open(rider);
  await button(page, 'Where to?').click();
  await placeAddressByHand(page, 'Thereses gate 20', 'Majorstuen');
  await button(page, 'Save as a favourite').click();
  await button(page, 'Save').click();
  await button(page, 'Take me here').click();
  await expect(button(page, /To: Thereses gate 20, Change places$/)).toBeVisible();
  await expect(shown(page, 'Pin placed by hand')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Thereses gate 20').click();
  const { dropoff } = await confirmAndGetBooking(world, rider, page);
  expect(dropoff).toMatchObject({
    label: expect.stringMatching(/^Thereses gate 20/),
    placedByHand: true,
  });
  expect(distanceM(dropoff, { lat: 59.9295, lng: 10.715 })).toBeLessThan(700);
});

test('a pin is moved with buttons, and is booked with the name that arrives after it is chosen', async ({
  world,
}) => {
  const rider = await world.rider();
  const page = await world.open(rider);
  await routeCommand(page, 'locatePoint', async route => {
    await serviceRow(page, 'Taxi').waitFor();
    const result = { label: 'Parkveien 45', inNorway: true };
    await route.fulfill({ json: { result: { result, now: Date.now() } } });
  });
  await button(page, 'Where to?').click();
  await button(page, 'Choose on map').click();
  const atStart = page.getByText('Aker Brygge', { exact: true }).filter({ visible: true });
  await expect(atStart).toBeVisible();
  await button(page, /north/i).click();
  await expect(atStart).toBeHidden();
  await button(page, 'Take me here').click();

  await expect(shown(page, 'To: Parkveien 45')).toBeVisible();
  expect((await confirmAndGetBooking(world, rider, page)).dropoff.label).toBe('Parkveien 45');
});

test('a typed pickup is asked for again, and a distant end shows its town', async ({ world }) => {
  const page = await world.open(await world.rider());
  await button(page, /change pickup$/).click();
  const pickupField = page.getByRole('textbox', { name: 'Pickup' });
  await pickupField.fill('Storgata 1');
  await pickupField.press('Enter');
  await searchFor(page, 'Destination', 'Bryggen Bergen', 'Bryggen');

  await expect(pickupField).toBeFocused();
  await button(page, /^Use 'Storgata 1'/).click();
  await button(page, 'Pick me up here').click();
  await expect(button(page, /^From: Storgata 1, To: Bryggen, Bergen/)).toBeVisible();
});

test('a new trip has no old note, and its pickup follows the rider', async ({ world }) => {
  const rider = await world.rider();
  const page = await openPicker(world, rider);
  await button(page, 'Note to the driver').click();
  await page.getByRole('textbox').fill('By the clock tower');
  await button(page, 'Done').click();
  await button(page, 'Back').click();
  await button(page, 'Cabin').click();

  const position = shifted(PICKUP, 1500, 0);
  await setDevice(page, { position });
  await expect(shown(page, 'You have moved')).toBeVisible();
  const { note, pickup } = await confirmAndGetBooking(world, rider, page);
  expect(note).toBe('');
  expect(distanceM(pickup, position)).toBeLessThan(1);
});

test('a taxi chosen after a quay was accepted comes to the rider, not to the quay', async ({
  world,
}) => {
  const rider = await world.rider();
  const page = await openPicker(world, rider, { position: INLAND });
  await expect(serviceRow(page, 'Yacht')).toBeInViewport({ ratio: 1 });
  await serviceRow(page, 'Boat').click();
  await expect(shown(page, /^Board at .* m from your pickup/)).toBeVisible();
  await serviceRow(page, 'Taxi').click();
  expect(await confirmAndGetBooking(world, rider, page)).toMatchObject({
    serviceCode: 'taxi',
    pickup: INLAND,
  });
});

test('six people with a child seat and a stop get the taxi that fits', async ({ world }) => {
  const [rider, driver] = await Promise.all([world.rider(), world.driver()]);
  await world.db
    .doc(`vehicles/${driver.vehicle.id}`)
    .update({ seats: 7, features: ['child_seat', 'wheelchair'] });
  const page = await openPicker(world, rider);
  await button(page, /^Passengers and needs/).click();
  for (let count = 1; count < 6; count++) await button(page, 'Passengers: more').click();
  await page.getByRole('checkbox', { name: 'Child seat' }).click();
  await page.getByRole('checkbox', { name: 'Wheelchair access' }).click();
  await button(page, 'Done').click();
  await expect(serviceRow(page, 'Limo')).toContainText('No vehicle has');
  await button(page, 'Add a stop').click();
  await searchFor(page, 'Stop 1', 'grefsen', 'Grefsen');
  await expect(shown(page, 'Via Grefsen · 6 passengers · Child seat')).toBeVisible();

  await driver.moveTo(INLAND);
  const party = { passengers: 6, needs: ['child_seat', 'wheelchair'] };
  expect(await confirmAndGetBooking(world, rider, page)).toMatchObject({
    ...party,
    serviceCode: 'taxi',
    stops: [{ label: 'Grefsen' }],
  });
  expect(await driver.nextOffer()).toMatchObject(party);
});

test('at Flåm, Home offers a fjord tour, which is booked as a boat ride with stops', async ({
  world,
}) => {
  const rider = await world.rider();
  const page = await world.open(rider, { position: FLAAM });
  await button(page, /^Nærøyfjord from Flåm, Boat tour/).click();
  await expect(serviceRow(page, 'Boat')).toBeChecked();
  expect(await confirmAndGetBooking(world, rider, page)).toMatchObject({
    serviceCode: 'boat',
    stops: [{ label: 'Aurlandsfjorden' }, { label: 'Nærøyfjorden' }],
    dropoff: { label: 'Gudvangen ferjekai' },
  });
});

test('a recent place is booked by its Norwegian name after a switch of language', async ({
  world,
}) => {
  const rider = await world.rider();
  const page = await world.open(rider);
  await button(page, 'Where to?').click();
  await searchFor(page, 'Destination', 'royal palace', 'Royal Palace');
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('radio', { name: /Norsk/ }).click();
  await page.reload();

  await button(page, /^Slottet,/)
    .first()
    .click();
  await button(page, /^Bekreft/).click();
  await expect(shown(page, 'Finner en sjåfør')).toBeVisible();
  expect((await bookingsOf(world, rider))[0].dropoff.label).toBe('Slottet');
});
