import type { Language } from '@domain/shared/language';

/** Each in its own tongue, so that it can be found from the other. */
export const LANGUAGE_NAMES: Record<Language, string> = { nb: 'Norsk', en: 'English' };
