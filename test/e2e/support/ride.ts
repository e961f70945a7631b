import { expect, type Page } from '@playwright/test';
import { AKER_BRYGGE } from '../../../dev/standIns/deviceState';
import { shifted } from '@domain/shared/geometry';
import { DAY, HOUR } from '@domain/shared/time';
import type { Rider } from './actors';
import type { PhoneOptions } from './phone';
import type { World } from './world';

export const PICKUP = { label: 'Aker Brygge', ...AKER_BRYGGE };
export const ACROSS_THE_FJORD = { label: 'Nesoddtangen brygge', lat: 59.87089, lng: 10.65728 };
export const TRIP = { pickup: PICKUP, dropoff: ACROSS_THE_FJORD };
export const TWO_KM_AWAY = shifted(AKER_BRYGGE, 2000, 0);

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
export const confirmButton = (page: Page) => button(page, /^Confirm/);
export const serviceRow = (page: Page, service: string) =>
  page.getByRole('radio', { name: new RegExp(`^${service},`, 'i') });
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true }).first();

export async function searchFor(page: Page, field: string, text: string, result: string) {
  await page.getByRole('textbox', { name: field }).fill(text);
  await button(page, new RegExp(`^${result},`))
    .first()
    .click();
}

/** Saves `ACROSS_THE_FJORD` as the favourite "Cabin", then opens the app as `rider`. */
export async function openHomeWithFavourite(world: World, rider: Rider, options?: PhoneOptions) {
  const { label: address, lat, lng } = ACROSS_THE_FJORD;
  await rider.call('editFavourite', {
    action: 'add',
    id: 'cabin',
    label: 'Cabin',
    address,
    lat,
    lng,
  });
  return world.open(rider, options);
}

/** Taps the favourite's chip on Home, which opens the Service Picker for `TRIP`. */
export async function openPicker(world: World, rider: Rider, options?: PhoneOptions) {
  const page = await openHomeWithFavourite(world, rider, options);
  await button(page, 'Cabin').click();
  await expect(serviceRow(page, 'Taxi')).toBeChecked();
  return page;
}

export async function bookingsOf(world: World, rider: Rider) {
  const { docs } = await world.db.collection('bookings').where('riderId', '==', rider.uid).get();
  return docs.map(document => document.data());
}

/** The start of an hour, two days ahead. */
export async function getPreorderTime(world: World) {
  return Math.ceil((await world.now()) / HOUR) * HOUR + 2 * DAY;
}

/** From Place Search: keeps `text` as the destination's label, with the pin on the place `nearby`. */
export async function placeAddressByHand(page: Page, text: string, nearby: string) {
  await page.getByRole('textbox', { name: 'Destination' }).fill(text);
  await button(page, new RegExp(`^Use '${text}'`)).click();
  await button(page, 'Find a place nearby').click();
  await searchFor(page, 'Town, district or landmark', nearby, nearby);
}
