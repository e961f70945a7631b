import { test as base } from '@playwright/test';
import { openWorld, type World } from './support/world';

export { expect } from '@playwright/test';
export { setDevice, setOffline } from './support/phone';

/** Each test starts from the sample data, with no driver online and the clock at the real time. */
export const test = base.extend<{ world: World }>({
  async world({ browser }, use) {
    const world = await openWorld(browser);
    await use(world);
    await world.close();
  },
});
