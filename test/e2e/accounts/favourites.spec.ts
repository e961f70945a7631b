import { expect, setOffline, test } from '../fixtures';
import { doubleTapAndDropReply } from '../support/commands';
import { openHomeWithFavourite } from '../support/ride';
import type { Rider } from '../support/actors';
import type { World } from '../support/world';
import { button, confirmSheet, field, openFromProfile, text, TRIP } from './steps';

async function labelsOf(world: World, { uid }: Rider) {
  const { docs } = await world.db.collection(`users/${uid}/places`).get();
  return docs.map(place => place.get('label'));
}

test('check 1: a starred search result is listed in Favourites and becomes a Home chip', async ({
  world,
}) => {
  const rider = await world.rider();
  const page = await world.open(rider);
  await button(page, 'Where to?').click();
  await page.getByRole('textbox', { name: 'Destination' }).fill('Bryggen Bergen');
  await button(page, 'Save Bryggen as a favourite').click();
  await expect(button(page, 'Remove Bryggen from favourites')).toBeVisible();
  await button(page, 'Back').click();

  await expect(button(page, 'Bryggen')).toBeVisible();
  await openFromProfile(page, 'Favourites');
  await expect(text(page, 'Bryggen, Bergen')).toBeVisible();
  await expect.poll(() => labelsOf(world, rider)).toEqual(['Bryggen']);
});

test('edits made offline survive a restart, are sent later, and a refused one is told of', async ({
  world,
}) => {
  const rider = await world.rider();
  const add = (id: string, label: string) =>
    rider.call('editFavourite', { action: 'add', ...TRIP.dropoff, id, label, address: 'Grefsen' });
  await add('a', 'Hjem');
  await add('b', 'Jobb');
  await add('c', 'Kaia');
  const page = await world.open(rider);
  await openFromProfile(page, 'Favourites');
  await expect(button(page, 'Rename Kaia')).toBeVisible();

  await setOffline(page, true);
  await button(page, 'Rename Hjem').click();
  await field(page, 'Name').fill(' JOBB');
  await confirmSheet(page, 'Save');
  await expect(text(page, 'You already have a favourite with that name.')).toBeVisible();
  await field(page, 'Name').fill('Heime');
  await confirmSheet(page, 'Save');
  await button(page, 'Rename Jobb').click();
  await field(page, 'Name').fill('Hytta');
  await confirmSheet(page, 'Save');
  await button(page, 'Delete Kaia').click();
  await confirmSheet(page, 'Delete');

  await page.reload();
  await expect(button(page, 'Heime')).toBeVisible();
  await expect(button(page, 'Kaia')).toBeHidden();
  await add('d', 'hytta');
  await setOffline(page, false);
  await expect(text(page, 'The favourite Hytta was not saved')).toBeVisible();
  await expect.poll(() => labelsOf(world, rider)).toEqual(['Heime', 'Jobb', 'hytta']);
  await expect(button(page, 'Jobb')).toBeVisible();
});

test('deletes a favourite once, through a double tap and a lost reply', async ({ world }) => {
  const rider = await world.rider();
  const page = await openHomeWithFavourite(world, rider);
  await openFromProfile(page, 'Favourites');
  await button(page, 'Delete Cabin').click();
  await doubleTapAndDropReply(page, 'editFavourite', button(page, 'Delete'));
  await expect(text(page, 'No favourites yet')).toBeVisible();
  expect(await labelsOf(world, rider)).toEqual([]);
});
