import type { Browser, BrowserContextOptions, Page } from '@playwright/test';
import { APP_URL } from '../../../dev/run/app';
import {
  DEVICE_STORAGE_KEY,
  type DeviceCalls,
  type DeviceRemote,
  type DeviceState,
} from '../../../dev/standIns/deviceState';
import type { Language } from '@domain/shared/language';
import { FIREBASE_OPTIONS } from '../../../dev/emulator/ports';
import type { Actor } from './actors';
import { acquireContext } from './contextPool';

declare const fjordveiDev: DeviceRemote;

export interface PhoneOptions extends Partial<DeviceState> {
  /** The phone's own. Someone who is signed in reads the language of their account. */
  language?: Language;
  theme?: 'light' | 'dark';
  viewport?: { width: number; height: number };
  /** Anything else about the browser, such as `timezoneId` or `reducedMotion`. */
  context?: BrowserContextOptions;
}

/** The entry that Firebase Auth would have left in localStorage after a sign-in. */
function storedSession({ firebase }: Actor): { name: string; value: string } {
  const appName = '[DEFAULT]';
  const value = JSON.stringify({ ...firebase.auth.currentUser?.toJSON(), appName });
  return { name: `firebase:authUser:${FIREBASE_OPTIONS.apiKey}:${appName}`, value };
}

/** Opens the app with storage of its own, signed in as `user` if there is one. */
export async function openPhone(
  browser: Browser,
  user: Actor | null,
  options: PhoneOptions = {},
): Promise<Page> {
  const { language = user?.language, theme = 'light', viewport, context, ...device } = options;
  const localStorage = [{ name: DEVICE_STORAGE_KEY, value: JSON.stringify(device) }];
  if (user) localStorage.push(storedSession(user));
  const phone = await acquireContext(browser, {
    viewport: viewport ?? { width: 390, height: 844 },
    locale: language === 'nb' ? 'nb-NO' : 'en-GB',
    timezoneId: 'Europe/Oslo',
    colorScheme: theme,
    reducedMotion: 'reduce',
    // Chromium takes a page that was reloaded offline for a public one, barred from loopback.
    permissions: ['local-network-access'],
    ...context,
  });
  await phone.setStorageState({ cookies: [], origins: [{ origin: APP_URL, localStorage }] });
  const page = await phone.newPage();
  await page.goto(APP_URL);
  return page;
}

/** Changes the phone's position, permissions or system text size while the app runs. */
export function setDevice(page: Page, change: Partial<DeviceState>): Promise<void> {
  return page.evaluate(state => fjordveiDev.set(state), change);
}

export function getDeviceCalls(page: Page): Promise<DeviceCalls> {
  return page.evaluate(() => fjordveiDev.getCalls());
}

/** Cuts or restores the network. As on a phone, the app and its map still load without it. */
export async function setOffline(page: Page, offline: boolean): Promise<void> {
  const phone = page.context();
  const appFiles = `${APP_URL}/**`;
  if (offline) {
    await phone.route(appFiles, async route => route.fulfill({ response: await route.fetch() }));
  }
  await phone.setOffline(offline);
  if (!offline) await phone.unrouteAll({ behavior: 'wait' });
}
