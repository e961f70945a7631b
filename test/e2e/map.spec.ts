import { expect, test } from './fixtures';
import { button } from './support/ride';

const drawn = page => expect(page.locator('[data-map-drawn=true]').last()).toBeVisible();

test.use({ mapTiles: true });

test('the map draws from the pack, and can be dragged, recentred, held and tapped', async ({
  world,
}) => {
  const page = await world.open(await world.rider());
  const middle = (page.viewportSize().width - 56) / 2;
  const markerX = async () => Math.round((await page.getByTestId('me-marker').boundingBox()).x);
  await expect(page.getByTestId('me-marker')).toBeInViewport();
  await drawn(page);
  await expect.poll(markerX).toBe(middle);

  await page.mouse.move(100, 60);
  await page.mouse.down();
  await page.mouse.move(40, 60, { steps: 3 });
  await page.mouse.up();
  await expect.poll(markerX).toBeLessThan(middle - 30);
  await button(page, 'Show my position').click();
  await expect.poll(markerX).toBe(middle);

  await page.mouse.move(100, 60);
  await page.mouse.down();
  const sheet = page.getByRole('dialog', { name: 'Save as favourite' });
  await expect(sheet).toBeVisible();
  await page.mouse.up();
  await button(sheet, 'Close').click();

  await button(page, 'Where to?').click();
  await button(page, 'Choose on map').click();
  const underPin = page.getByRole('status').filter({ hasText: 'Aker Brygge', visible: true });
  await expect(underPin).toBeVisible();
  await drawn(page);
  await page.mouse.click(30, 200);
  await expect(underPin).toBeHidden();
  await expect(button(page, 'Take me here')).toBeEnabled();
});
