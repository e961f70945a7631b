import type { Page } from '@playwright/test';
import { buildSync } from 'esbuild';
import type { Language } from '@domain/shared/language';
import { fromRoot } from '../../scripts/root';
import type * as InPage from './inPage';
import { findUntranslated } from './translations';

declare const sweep: typeof InPage;

const [IN_PAGE_BUNDLE] = buildSync({
  entryPoints: [fromRoot('test/sweep/inPage/index.ts')],
  bundle: true,
  globalName: 'globalThis.sweep',
  write: false,
}).outputFiles;

/** Logged by Chromium and Firestore when a scenario goes offline or has a request rejected. */
const EXPECTED_NETWORK_ERROR =
  /^Failed to load resource: (net::|.* status of (400|409))|Could not reach Cloud Firestore/;

/** The number of frames without a DOM mutation after which every animation has ended. */
export const ANIMATION_END_FRAME_COUNT = 12;

export async function injectChecks(page: Page): Promise<void> {
  if (await page.evaluate(() => typeof sweep === 'undefined')) {
    await page.addScriptTag({ content: IN_PAGE_BUNDLE.text });
  }
}

export function waitForStableLayout(page: Page, frameCount: number): Promise<void> {
  return page.evaluate(count => sweep.waitForStableLayout(count), frameCount);
}

interface CheckOptions {
  language: Language;
  runsAxe: boolean;
  /** If false, a toast left over from an earlier step is ignored. */
  includesToast: boolean;
}

async function runChecks(page: Page, { language, ...flags }: CheckOptions, frameCount: number) {
  const { violations, strings, axeViolations } = await page.evaluate(
    async options => {
      await sweep.waitForStableLayout(options.frameCount);
      return {
        ...sweep.checkPage(options.includesToast),
        axeViolations: options.runsAxe ? await sweep.runAxe() : [],
      };
    },
    { ...flags, frameCount },
  );
  return [...new Set([...violations, ...findUntranslated(strings, language), ...axeViolations])];
}

/** Returns `rule: subject` strings. A violation counts if it persists after animations end. */
export async function findViolations(page: Page, options: CheckOptions): Promise<string[]> {
  const violations = await runChecks(page, options, 1);
  return violations.length === 0 ? [] : runChecks(page, options, ANIMATION_END_FRAME_COUNT);
}

export async function getConsoleErrors(page: Page): Promise<string[]> {
  const logged = (await page.consoleMessages()).filter(message => message.type() === 'error');
  const thrown = await page.pageErrors();
  return [...logged.map(message => message.text()), ...thrown.map(String)]
    .filter(text => !EXPECTED_NETWORK_ERROR.test(text))
    .map(text => `console error: ${text}`);
}
