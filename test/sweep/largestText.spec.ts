import type { Locator, Page } from '@playwright/test';
import { expect, setOffline, test } from '../e2e/fixtures';
import { button, shown, TRIP, TWO_KM_AWAY } from '../e2e/support/ride';
import { createRiderWithFavourites } from './scenarios/steps';

const LARGEST_TEXT = { fontScale: 3.6 };
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];
const MAP_BUTTONS = ['Zoom in', 'Zoom out', 'Show more'];

/** Each control is fully in the viewport without scrolling, uncovered, and at least 56 pt tall. */
async function expectReachable(page: Page, controls: Locator[]) {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const control of controls) {
      await expect(control).toBeInViewport({ ratio: 0.99 });
      await control.click({ trial: true });
      expect((await control.boundingBox())!.height).toBeGreaterThanOrEqual(56);
    }
  }
}

test('check 11: at the largest text size, every Home control is visible and 56 pt tall', async ({
  world,
}) => {
  const page = await world.open(await createRiderWithFavourites(world), LARGEST_TEXT);
  const controls = [
    ...['Where to?', /change pickup$/, 'Show my position', 'Hytta', ...MAP_BUTTONS].map(name =>
      button(page, name),
    ),
    ...['Rides', 'Rentals', 'Trips', 'Profile'].map(name => page.getByRole('tab', { name })),
  ];

  const heading = page.getByRole('heading', { name: 'Worth the trip' });
  await expect(heading).toHaveCSS('font-size', '67.8px');
  await expectReachable(page, controls);

  await setOffline(page, true);
  await expect(shown(page, 'You are offline')).toBeVisible();
  await expectReachable(page, controls);
});

test('check 11: at the largest text size, every Trip Live control is visible and 56 pt tall', async ({
  world,
}) => {
  const [rider, driver] = await Promise.all([world.rider(), world.driver({ at: TWO_KM_AWAY })]);
  await rider.book(TRIP);
  await driver.accept();
  const page = await world.open(rider, LARGEST_TEXT);
  const controls = ['Back', 'Call', 'Safety', 'Cancel', 'Recentre the map', ...MAP_BUTTONS].map(
    name => button(page, name),
  );

  await expectReachable(page, controls);

  await setOffline(page, true);
  await expect(shown(page, 'Reconnecting')).toBeVisible();
  await expectReachable(page, controls);
});
