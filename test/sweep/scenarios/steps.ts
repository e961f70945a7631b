import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { CommandName } from '@domain/commands';
import type { Actor, Rider } from '../../e2e/support/actors';
import { routeCommand } from '../../e2e/support/commands';
import type { PhoneOptions } from '../../e2e/support/phone';
import { button, shown } from '../../e2e/support/ride';
import type { World } from '../../e2e/support/world';

const FAVOURITES = [
  { id: 'cabin', label: 'Hytta', address: 'Nesoddtangen brygge', lat: 59.87089, lng: 10.65728 },
  { id: 'home', label: 'Hjem', address: 'Grefsen', lat: 59.955, lng: 10.78 },
];

const LONG_NOTICE_TITLE = 'Det du har leid, er ikke tilbake';

export const getRadio = (page: Page, name: string | RegExp) =>
  page.getByRole('radio', { name, exact: true });
export const getSheet = (page: Page, name: string | RegExp) => page.getByRole('dialog', { name });
export const getSpinner = (page: Page, name = 'Loading') =>
  page.getByRole('progressbar', { name }).first();
export const getToast = (page: Page) => page.getByTestId('toasts').getByRole('status');
export const getLongNoticeToast = (page: Page) =>
  getToast(page).filter({ hasText: LONG_NOTICE_TITLE });
export const getOfflineBanner = (page: Page) => shown(page, 'You are offline');

export const tapButton = (page: Page, name: string | RegExp) => button(page, name).first().click();

export async function tapSheetButton(page: Page, name: string | RegExp) {
  await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}

export async function closeSheet(page: Page, buttonName = 'Close') {
  await tapSheetButton(page, buttonName);
  await page.locator('[aria-modal]').waitFor({ state: 'detached' });
}

/** Keeps requests for `command` pending. Returns a function that aborts them and all later ones. */
export async function suspendRequests(page: Page, command: CommandName): Promise<() => void> {
  let abortRequests = () => {};
  const aborted = new Promise<void>(resolve => {
    abortRequests = resolve;
  });
  await routeCommand(page, command, route => aborted.then(() => route.abort()));
  return abortRequests;
}

export async function createRiderWithFavourites(world: World): Promise<Rider> {
  const rider = await world.rider();
  for (const favourite of FAVOURITES) {
    await rider.call('editFavourite', { action: 'add', ...favourite });
  }
  return rider;
}

/** Writes a notice as long as the longest that the server sends. The app shows it as a toast. */
export async function sendLongNotice(world: World, rider: Rider) {
  const notice = world.db.collection(`users/${rider.uid}/notices`).doc();
  await notice.set({
    id: notice.id,
    event: 'delayed',
    bookingId: randomUUID(),
    title: LONG_NOTICE_TITLE,
    body: 'Båtleie, Aker Brygge, 10. jan. 2027, 12:30. Forrige leietaker er sen. Under Turer kan du velge noe annet, eller avbestille gratis.',
    createdAt: await world.now(),
  });
}

export async function openDriverMode(world: World, driver: Actor, options?: PhoneOptions) {
  const page = await world.open(driver, options);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await tapButton(page, 'Switch to driver mode');
  await page.getByRole('tab', { name: 'Trips' }).waitFor({ state: 'hidden' });
  return page;
}
