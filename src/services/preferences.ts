import { z } from 'zod';
import { create } from 'zustand';
import { languageSchema } from '@domain/shared/language';
import { deviceLanguage } from '@/i18n';
import { mirrorToDevice } from './deviceStorage';

const schema = z.object({
  /** Used until someone signs in, when their own language takes over. */
  language: languageSchema,
  appearance: z.enum(['system', 'light', 'dark']),
});

/** Choices that belong to the device, and so outlast a sign-out. */
export const usePreferences = create<z.infer<typeof schema>>(() => ({
  language: deviceLanguage(),
  appearance: 'system',
}));

export function loadPreferences(): Promise<() => void> {
  return mirrorToDevice(usePreferences, 'fjordvei/preferences', { version: 1, schema });
}
