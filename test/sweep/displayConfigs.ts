import type { Page } from '@playwright/test';
import type { DisplayRemote, DisplaySettings } from '../../dev/browser/displayRemote';

declare const fjordveiDisplay: DisplayRemote;

export interface DisplayConfig extends DisplaySettings {
  width: number;
  height: number;
}

export const DEFAULT_CONFIG: DisplayConfig = {
  width: 390,
  height: 844,
  fontScale: 1,
  language: 'en',
  appearance: 'light',
};

const OVERRIDES: Partial<DisplayConfig>[] = [
  { appearance: 'dark' },
  { language: 'nb' },
  { fontScale: 3.6 },
  { width: 320, height: 568 },
];

/** All 16 combinations in Gray code order: consecutive entries differ in one setting. */
const ALL_CONFIGS = OVERRIDES.reduce(
  (configs, override) => [
    ...configs,
    ...configs.toReversed().map(config => ({ ...config, ...override })),
  ],
  [DEFAULT_CONFIG],
);

export function getConfigName({ width, fontScale, language, appearance }: DisplayConfig): string {
  return `${width}-x${fontScale}-${language}-${appearance}`;
}

/** A pairwise covering set: each combination of any two settings occurs in one of these. */
export const COVERING_CONFIG_NAMES = [
  '390-x1-en-light',
  '390-x3.6-nb-dark',
  '320-x1-nb-dark',
  '320-x3.6-en-dark',
  '320-x3.6-nb-light',
];

/** The configs whose names match the regular expression FJORDVEI_DISPLAYS, or else `defaultNames`. */
export function selectConfigs(defaultNames: string[]): DisplayConfig[] {
  const pattern = new RegExp(process.env.FJORDVEI_DISPLAYS ?? defaultNames.join('|'));
  const configs = ALL_CONFIGS.filter(config => pattern.test(getConfigName(config)));
  if (configs.length === 0) {
    const names = ALL_CONFIGS.map(getConfigName).join(', ');
    throw new Error(`FJORDVEI_DISPLAYS=${pattern.source} matches none of: ${names}.`);
  }
  return configs;
}

/** Applies the config to the running app, which keeps its navigation and component state. */
export async function applyConfig(page: Page, { width, height, ...settings }: DisplayConfig) {
  if (page.viewportSize()?.width !== width) await page.setViewportSize({ width, height });
  await page.evaluate(value => fjordveiDisplay.set(value), settings);
}
