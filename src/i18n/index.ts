import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import type { Language } from '@domain/shared/language';
import { account } from './account';
import { booking } from './booking';
import { common } from './common';
import { driver } from './driver';
import { favourites } from './favourites';
import { host } from './host';
import { map } from './map';
import { payment } from './payment';
import { profile } from './profile';
import { rental } from './rental';
import { ride } from './ride';
import { trips } from './trips';

const subjects = {
  account,
  booking,
  common,
  driver,
  favourites,
  host,
  map,
  payment,
  profile,
  rental,
  ride,
  trips,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [K in keyof typeof subjects]: (typeof subjects)[K]['en'] };
  }
}

function textsIn(language: Language): Record<string, object> {
  return Object.fromEntries(
    Object.entries(subjects).map(([subject, texts]) => [subject, texts[language]]),
  );
}

export function deviceLanguage(): Language {
  return /^(nb|nn|no)\b/.test(Intl.DateTimeFormat().resolvedOptions().locale) ? 'nb' : 'en';
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: textsIn('en'), nb: textsIn('nb') },
  lng: deviceLanguage(),
  fallbackLng: false,
  defaultNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false },
});
