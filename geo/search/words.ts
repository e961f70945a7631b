/** Swedish and Sami letters that stripping accents would miss or get wrong. */
const NEAREST_LETTER: Record<string, string> = { ä: 'æ', ö: 'ø', đ: 'd', ŋ: 'n', ŧ: 't' };

/** How people write the Norwegian letters on a keyboard without them. */
const WRITTEN_AS = { æ: ['ae', 'a'], ø: ['o', 'oe'], å: ['a', 'aa'] };

const simplify = (letter: string) =>
  NEAREST_LETTER[letter] ?? letter.normalize('NFD').replace(/[\u0300-\u036f'’]/g, '');

/** Lower-case words of a to å, and numbers. "10B" is two words, so it equals "10 B". */
export function wordsOf(text: string): string[] {
  const plain = text
    .normalize()
    .toLowerCase()
    .replace(/[^a-zæøå0-9 ]/g, simplify);
  return plain.match(/[a-zæøå]+|\d+/g) ?? [];
}

/** The word itself, then each way to write it without æ, ø or å. */
export function spellingsOf(word: string): string[] {
  let spellings = [word];
  for (const [letter, ways] of Object.entries(WRITTEN_AS)) {
    if (!word.includes(letter)) continue;
    spellings = spellings.flatMap(spelling => ways.map(way => spelling.replaceAll(letter, way)));
  }
  return spellings.length > 1 ? [word, ...spellings] : spellings;
}
