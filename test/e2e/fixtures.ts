import { test as base } from '@playwright/test';
import { openWorld, type World } from './support/world';

export { expect } from '@playwright/test';
export { setDevice, setOffline } from './support/phone';

/** Each test starts from the sample data, with no driver online and the clock at the real time. */
export const test = base.extend<{ mapTiles: boolean; world: World }>({
  // Software rendering of tiles dominates the run time. Markers and map buttons render without it.
  mapTiles: [false, { option: true }],
  async world({ browser, mapTiles }, use) {
    const world = await openWorld(browser, { mapTiles });
    await use(world);
    await world.close();
  },
});
