import type { Language } from '@domain/shared/language';

export type Wording<Code extends string> = Record<Code, Record<Language, string>>;
