import type { Browser, BrowserContext, BrowserContextOptions } from '@playwright/test';
import { APP_URL } from '../../../dev/run/app';

interface PoolEntry {
  context: BrowserContext;
  optionsKey: string;
  isIdle: boolean;
}

const entries: PoolEntry[] = [];

/**
 * An idle context with the same `options`, or else a new one. Under `--process-per-site` a context's
 * pages share one renderer, which then compiles the bundle once instead of once per test.
 * The caller replaces the storage. `page.clock` cannot be reset, so use `advanceDeviceClock`.
 */
export async function acquireContext(
  browser: Browser,
  options: BrowserContextOptions,
): Promise<BrowserContext> {
  const optionsKey = JSON.stringify(options);
  const reusable = entries.find(
    entry => entry.isIdle && entry.optionsKey === optionsKey && entry.context.browser() === browser,
  );
  if (reusable) {
    reusable.isIdle = false;
    return reusable.context;
  }
  const context = await browser.newContext(options);
  entries.push({ context, optionsKey, isIdle: false });
  // The renderer exits with its last page.
  const keepAlivePage = await context.newPage();
  await keepAlivePage.goto(`${APP_URL}/page.css`);
  return context;
}

/** Closes the app's pages, undoes `setOffline`, and returns `context` to the pool. */
export async function releaseContext(context: BrowserContext): Promise<void> {
  const [, ...appPages] = context.pages();
  // A route handler that is still waiting would throw when its page closes.
  for (const target of [context, ...appPages])
    await target.unrouteAll({ behavior: 'ignoreErrors' });
  await Promise.all(appPages.map(page => page.close()));
  await context.setOffline(false);
  const entry = entries.find(candidate => candidate.context === context);
  if (entry) entry.isIdle = true;
}
