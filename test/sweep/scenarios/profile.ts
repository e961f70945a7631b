import type { Page } from '@playwright/test';
import { field, openFromProfile, openTab, refuseNextCall } from '../../e2e/accounts/steps';
import { setOffline } from '../../e2e/support/phone';
import { ACROSS_THE_FJORD, button, shown } from '../../e2e/support/ride';
import { urlOf } from '../../../dev/emulator/ports';
import type { Scenario } from '../runScenario';
import { closeSheet, getSheet, tapButton, tapSheetButton } from './steps';

export const visitProfile: Scenario = async (world, captureState) => {
  const rider = await world.rider({ card: false });
  const page = await world.open(rider);
  await openTab(page, 'Trips');
  await captureState('trips-empty', shown(page, 'Nothing planned'));
  await openTab(page, 'Profile');
  await captureState('profile', button(page, 'Favourites'));

  await tapButton(page, /^Full name/);
  await captureState('profile-details', getSheet(page, 'Your details'));
  await field(page, 'Phone number').fill('12');
  await tapSheetButton(page, 'Save');
  await tapSheetButton(page, 'Close');
  await captureState('profile-unsaved', button(page, 'Keep editing'));
  await closeSheet(page, 'Discard');
  await tapButton(page, 'Sign out');
  await captureState('profile-sign-out', getSheet(page, 'Sign out?'));
  await closeSheet(page);
  await tapButton(page, 'Delete account');
  await captureState('profile-delete', getSheet(page, 'Delete your account?'));
  await refuseNextCall(page, 'deleteAccount', 'recent_sign_in_required');
  await tapSheetButton(page, 'Delete for good');
  await captureState('profile-delete-password', field(page, 'Password'));
  await closeSheet(page);
  await tapButton(page, 'Data credits');
  await captureState('profile-credits', shown(page, 'built from open data'));
  await tapButton(page, 'Back');

  await tapButton(page, 'Favourites');
  await captureState('favourites-empty', shown(page, 'No favourites yet'));
  const cabin = { ...ACROSS_THE_FJORD, label: 'Hytta', address: ACROSS_THE_FJORD.label };
  await rider.call('editFavourite', { action: 'add', id: 'cabin', ...cabin });
  await captureState('favourites', button(page, 'Rename Hytta'));
  await tapButton(page, 'Rename Hytta');
  await captureState('favourites-rename', getSheet(page, 'Rename favourite'));
  await closeSheet(page);
  await tapButton(page, 'Delete Hytta');
  await captureState('favourites-delete', getSheet(page, 'Delete favourite?'));
  await closeSheet(page);
  await tapButton(page, 'Back');

  await tapButton(page, 'Payment methods');
  await captureState('cards-empty', shown(page, 'No cards yet'));
  for (const card of [/^Visa 4242/, /^Mastercard/]) {
    await tapButton(page, 'Add card');
    await tapSheetButton(page, card);
  }
  await captureState('cards', button(page, 'Make default'));
  await tapButton(page, /^Remove Visa/);
  await captureState('cards-remove', getSheet(page, 'Remove this card?'));
};

async function reloadWithoutStore(page: Page, uid: string, store: string) {
  await page.evaluate(key => localStorage.removeItem(key), `fjordvei/users/${uid}/${store}`);
  await page.reload();
}

/** Trips, favourites and cards share these states. */
export const visitUncachedLists: Scenario = async (world, captureState) => {
  const rider = await world.rider();
  const page = await world.open(rider);
  await button(page, 'Where to?').waitFor();
  await setOffline(page, true);
  await reloadWithoutStore(page, rider.uid, 'trips');
  await openTab(page, 'Trips');
  await captureState('trips-never-loaded', shown(page, 'This will load when'));
  await openTab(page, 'Rentals');
  await captureState('rentals-offline', shown(page, 'Rent by the hour'));

  await page.route(`${urlOf('firestore')}/**`, route => route.abort());
  await setOffline(page, false);
  await reloadWithoutStore(page, rider.uid, 'favourites');
  await openFromProfile(page, 'Favourites');
  await captureState('favourites-error', button(page, 'Try again'));

  await reloadWithoutStore(page, rider.uid, 'session');
  await captureState('sign-in-opening', button(page, 'Use another account'));
};
