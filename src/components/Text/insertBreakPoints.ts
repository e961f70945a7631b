import { hyphenateSync as hyphenateEnglish } from 'hyphen/en-us';
import { hyphenateSync as hyphenateNorwegian } from 'hyphen/nb';
import type { Language } from '@domain/shared/language';

const SOFT_HYPHEN = '\u00AD';
const ZERO_WIDTH_SPACE = '\u200B';
/** A no-break space, unless it is a thousands separator between two digits. */
const UNIT_SEPARATOR = /(\D)\u00A0|\u00A0(?=\D)/g;
/** Latin letters, including the Nordic and Sámi ones. */
const LETTER_RUN = /[a-zà-öø-ž]+/gi;
/** `maxLength` is a low estimate, so a syllable may exceed it by this much and still fit. */
const LENGTH_TOLERANCE = 2;

/** The fallback for a name in which the hyphenation patterns find no break. */
function splitInHalves(segment: string, maxLength: number): string[] {
  if (segment.length <= maxLength) return [segment];
  const middle = Math.floor(segment.length / 2);
  return [segment.slice(0, middle), segment.slice(middle)].flatMap(half =>
    splitInHalves(half, maxLength),
  );
}

function hyphenateWord(word: string, maxLength: number, language: Language): string {
  if (word.length <= maxLength) return word;
  // English text contains Norwegian place names, which the English patterns leave too long.
  return (language === 'en' ? hyphenateEnglish(word) : word)
    .split(SOFT_HYPHEN)
    .flatMap(segment =>
      segment.length > maxLength ? hyphenateNorwegian(segment).split(SOFT_HYPHEN) : segment,
    )
    .flatMap(segment => splitInHalves(segment, maxLength + LENGTH_TOLERANCE))
    .join(SOFT_HYPHEN);
}

/** Inserts line break opportunities into each word of `text` that exceeds `maxLength` characters. */
export function insertBreakPoints(text: string, maxLength: number, language: Language): string {
  return text.replace(/[^ \n]+/g, token => {
    if (token.length <= maxLength) return token;
    // A visible hyphen would change an email address.
    if (token.includes('@')) return token.replace(/[@.]/g, `${ZERO_WIDTH_SPACE}$&`);
    return token
      .replace(UNIT_SEPARATOR, '$1 ')
      .replace(LETTER_RUN, word => hyphenateWord(word, maxLength, language));
  });
}
