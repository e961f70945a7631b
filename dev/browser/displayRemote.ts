import type { Language } from '@domain/shared/language';
import { i18n } from '@/i18n';
import { usePreferences } from '@/services/preferences';
import { useDevice } from '../standIns/device';

export interface DisplaySettings {
  fontScale: number;
  language: Language;
  appearance: 'light' | 'dark';
}

/** `window.fjordveiDisplay` in the browser. */
export interface DisplayRemote {
  set(settings: DisplaySettings): Promise<void>;
}

/** Lets tests change text scale, theme and language without leaving the current screen. */
export function connectDisplayToPage(): void {
  const fjordveiDisplay: DisplayRemote = {
    async set({ fontScale, language, appearance }) {
      if (fontScale !== useDevice.getState().fontScale) useDevice.setState({ fontScale });
      if (appearance !== usePreferences.getState().appearance) {
        usePreferences.setState({ appearance });
      }
      if (language !== i18n.language) await i18n.changeLanguage(language);
    },
  };
  Object.assign(window, { fjordveiDisplay });
  i18n.on('languageChanged', language => {
    document.documentElement.lang = language;
  });
}
