import type { Language } from '@domain/shared/language';
import { i18n } from '@/i18n';

/** A raw translation key, or a placeholder that was not interpolated with a proper value. */
const UNRESOLVED = /^[a-z]\w*([.:]\w+)+$|\{\{|\b(undefined|NaN)\b|\[object /;

const splitWords = (text: string) => text.toLowerCase().match(/\p{L}{3,}/gu) ?? [];

function flattenResources(tree: object | string): string[] {
  return typeof tree === 'string' ? [tree] : Object.values(tree).flatMap(flattenResources);
}

function getVocabulary(language: Language): Set<string> {
  const strings = flattenResources(i18n.getDataByLanguage(language)!);
  return new Set(strings.flatMap(text => splitWords(text.replace(/\{\{.*?\}\}/g, ''))));
}

const ENGLISH_WORDS = getVocabulary('en');
const NORWEGIAN_WORDS = getVocabulary('nb');

/** Requires a majority of English-only words, so that a name such as "Tesla Model Y" passes. */
function isEnglish(text: string): boolean {
  const words = splitWords(text.replace(/\S+@\S+/g, ''));
  const englishWords = words.filter(word => ENGLISH_WORDS.has(word) && !NORWEGIAN_WORDS.has(word));
  return englishWords.length > words.length / 2;
}

export function findUntranslated(strings: string[], language: Language): string[] {
  return strings
    .map(text => text.replace(/[\u00AD\u200B]/g, ''))
    .filter(text => UNRESOLVED.test(text) || (language === 'nb' && isEnglish(text)))
    .map(text => `untranslated: ${text}`);
}
