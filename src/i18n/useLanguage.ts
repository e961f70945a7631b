import { useTranslation } from 'react-i18next';
import type { Language } from '@domain/shared/language';

export function useLanguage(): Language {
  return useTranslation().i18n.language === 'nb' ? 'nb' : 'en';
}
