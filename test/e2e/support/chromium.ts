import { existsSync } from 'node:fs';
import type { LaunchOptions } from '@playwright/test';
import { SetupError } from '../../../scripts/command';
import { HOST } from '../../../dev/emulator/ports';
import { findProgram } from '../../../dev/emulator/prerequisites';

/** Chromium reads only the last `--disable-features`, so this list repeats Playwright's own. */
const DISABLED_FEATURES = [
  // The address bar's hidden pages, which take a second of CPU in each new browser context.
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  // Playwright's.
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'SuppressFullscreenFromUnfocusedView',
  'ThirdPartyStoragePartitioning',
];

/** The system's Chromium, able to reach nothing but this machine. */
export function launchOptions(extraArgs: string[] = []): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    findProgram('chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome');
  if (!executablePath || !existsSync(executablePath)) {
    throw new SetupError(
      'Chromium was not found. Install it, or set CHROMIUM_PATH to its program.',
    );
  }
  return {
    executablePath,
    args: [
      `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE ${HOST}`,
      '--no-proxy-server',
      '--disable-quic',
      // The headless shell would otherwise round glyph widths, and wrap text unlike the full browser.
      '--font-render-hinting=none',
      `--disable-features=${DISABLED_FEATURES.join()}`,
      // The map needs WebGL, which is drawn in software where there is no graphics card.
      '--enable-unsafe-swiftshader',
      '--disable-gpu',
      ...extraArgs,
    ],
  };
}
