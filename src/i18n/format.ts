import { formats, type Format } from '@domain/shared/format';
import { useLanguage } from './useLanguage';

export function useFormat(): Format {
  return formats[useLanguage()];
}
