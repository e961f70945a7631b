import { z } from 'zod';
import { languageSchema } from '@domain/shared/language';
import { deviceLanguage } from '@/i18n';
import { createPersistedStore } from './persistedStore';

const schema = z.object({
  /** Used until someone signs in, when their own language takes over. */
  language: languageSchema,
  appearance: z.enum(['system', 'light', 'dark']),
});

/** Choices that belong to the device, and so outlast a sign-out. */
export const usePreferences = createPersistedStore(
  'preferences',
  { version: 1, schema },
  { language: deviceLanguage(), appearance: 'system' },
);
