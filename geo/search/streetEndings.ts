/** Each usual ending of a street's name, and the ways that it is written and shortened. */
const ENDINGS: [plain: string, written: RegExp][] = [
  ['gate', /(gate|gata|gaten|gt|g|street)$/],
  ['vei', /(vei|veien|veg|vegen|vn|v|road)$/],
  ['plass', /(plass|plassen|pl)$/],
  ['alle', /(alle|alleen)$/],
  ['torg', /(torg|torget|torv|torvet)$/],
];

/**
 * The words with one street ending set apart and in its plain form, for each word that may have
 * one. "Storgata", "Storgaten" and "Storgt" all become "stor gate".
 */
export function withPlainEnding(words: string[]): string[][] {
  return words.flatMap((word, at) =>
    ENDINGS.filter(([plain, written]) => word !== plain && written.test(word)).map(
      ([plain, written]) => [
        ...words.slice(0, at),
        ...[word.replace(written, ''), plain].filter(Boolean),
        ...words.slice(at + 1),
      ],
    ),
  );
}
