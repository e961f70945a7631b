import { expect, type Locator, type Page } from '@playwright/test';
import { SECOND } from '@domain/shared/time';
import { getTomorrowMorning, setServerTime } from '../e2e/support/clock';
import type { World } from '../e2e/support/world';
import { applyConfig, DEFAULT_CONFIG } from './displayConfigs';
import { injectChecks, waitForStableLayout } from './violations';

export interface ScreenState {
  name: string;
  page: Page;
  /** Shows the state's toast again, since a toast times out before all configs are visited. */
  showToast?: () => Promise<void>;
}

/** Waits until `readyLocator` is visible, then hands the page to the sweep or the screenshots. */
export type CaptureState = (
  name: string,
  readyLocator: Locator,
  triggerToast?: () => Promise<void>,
) => Promise<void>;

/** Drives the app through a user flow, calling `captureState` at each screen and state. */
export type Scenario = (world: World, captureState: CaptureState) => Promise<void>;

const CLOCK_RESET_INTERVAL_MS = 4 * SECOND;

/** Keeps resetting the server's clock, so that no offer or search expires while `action` runs. */
async function runWithClockPaused(world: World, action: () => Promise<void>): Promise<void> {
  const pausedAt = await world.now();
  let lastReset = Promise.resolve();
  const timer = setInterval(() => {
    lastReset = setServerTime(world, pausedAt);
  }, CLOCK_RESET_INTERVAL_MS);
  try {
    await action();
  } finally {
    clearInterval(timer);
    await lastReset;
  }
}

export async function runScenario(
  scenario: Scenario,
  world: World,
  onState: (state: ScreenState) => Promise<void>,
): Promise<void> {
  await setServerTime(world, getTomorrowMorning());

  await scenario(world, async (name, readyLocator, triggerToast) => {
    const page = readyLocator.page();
    async function waitUntilReady(): Promise<void> {
      await triggerToast?.();
      await expect(readyLocator, name).toBeVisible();
    }

    await waitUntilReady();
    await runWithClockPaused(world, async () => {
      await injectChecks(page);
      await onState({ name, page, showToast: triggerToast && waitUntilReady });
      await applyConfig(page, DEFAULT_CONFIG);
      await waitForStableLayout(page, 1);
    });
    if (!triggerToast) await expect(readyLocator, `${name} after all configs`).toBeVisible();
  });
}
