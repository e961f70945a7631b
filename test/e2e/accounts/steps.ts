import type { Page } from '@playwright/test';
import type { CommandName } from '@domain/commands';
import type { ErrorCode } from '@domain/errors';
import { expect } from '../fixtures';
import type { Rider } from '../support/actors';
import { routeCommand } from '../support/commands';
import type { World } from '../support/world';

export const TRIP = {
  pickup: { label: 'Aker Brygge', lat: 59.9106, lng: 10.7277 },
  dropoff: { label: 'Grefsen', lat: 59.955, lng: 10.78 },
};

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
export const field = (page: Page, label: string) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });
export const text = (page: Page, words: string | RegExp) =>
  page.getByText(words).filter({ visible: true });
export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();
export const confirmSheet = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true }).click();

export async function openFromProfile(page: Page, row: string | RegExp) {
  await openTab(page, 'Profile');
  await button(page, row).click();
}

export async function signIn(page: Page, login: { email: string; password: string }) {
  await field(page, 'Email').fill(login.email);
  await field(page, 'Password').fill(login.password);
  await button(page, 'Sign in').click();
}

export async function mailTo(world: World, address: string, number = 1) {
  await expect.poll(async () => (await world.inbox.mails(address)).length).toBe(number);
  return (await world.inbox.mails(address))[number - 1];
}

export async function startRide(world: World, rider: Rider) {
  const driver = await world.driver({ at: TRIP.pickup });
  const bookingId = await rider.book(TRIP);
  await driver.accept();
  await driver.pickUp(bookingId, TRIP.pickup);
  return { driver, bookingId };
}

export async function completeRide(world: World, rider: Rider) {
  const ride = await startRide(world, rider);
  await ride.driver.complete(ride.bookingId);
  return ride;
}

/** Answers the next call of the command with the error that the server would send. */
export function refuseNextCall(page: Page, name: CommandName, code: ErrorCode) {
  const json = { error: { status: 'FAILED_PRECONDITION', message: code, details: { code } } };
  return routeCommand(page, name, route => route.fulfill({ status: 400, json }), 1);
}
