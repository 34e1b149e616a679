const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
const APOSTROPHES = /['`´ʼ‘’]/g;

/** Whitespace, control characters and ASCII, Latin-1, general and CJK punctuation, except `%`. */
const SEPARATORS = /[\s\0-$&-/:-@[-`{-¿\u2000-\u206f\u3000-\u3003]+/g;

/** Letters that have a plain equivalent but no Unicode decomposition. */
const LETTER_EQUIVALENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
};
const LETTERS_WITH_EQUIVALENT = new RegExp(`[${Object.keys(LETTER_EQUIVALENTS).join('')}]`, 'g');

/**
 * Returns `text` in lower case without accents and apostrophes, as words separated by one space.
 * Other punctuation separates words. `%`, emoji and non-Latin letters are kept.
 */
export function normalizeSearchText(text: string): string {
  return text
    .replace(APOSTROPHES, '')
    .normalize('NFD')
    .replace(COMBINING_ACCENTS, '')
    .toLowerCase()
    .replace(LETTERS_WITH_EQUIVALENT, (letter) => LETTER_EQUIVALENTS[letter] ?? letter)
    .replace(SEPARATORS, ' ')
    .trim();
}
