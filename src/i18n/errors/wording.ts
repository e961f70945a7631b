import type { Language } from '../../../domain/language';

export type Wording<Code extends string> = Record<Code, Record<Language, string>>;
