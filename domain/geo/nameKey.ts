/** Apostrophes, the ʻokina, and the zero-width and bidirectional marks that pasted text carries. */
const IGNORED_CHARACTERS = /['`´‘’ʻʼ＇\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const ARABIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
/** Letters of every script are word characters, so that a name in another script is not an empty query. */
const WORD_SEPARATOR = /[^\p{L}\p{N}]+/u;

const WORD_EXPANSIONS = new Map([
  ['st', 'saint'],
  ['ste', 'sainte'],
  ['ft', 'fort'],
  ['mt', 'mount'],
  ['hts', 'heights'],
  ['n', 'north'],
  ['s', 'south'],
  ['e', 'east'],
  ['w', 'west'],
]);

/** Removes accents and converts compatibility characters, such as full-width letters, to their plain forms. */
export function removeDiacritics(text: string): string {
  return text.normalize('NFKD').replace(/[\u0300-\u036f]/g, '');
}

/** Both Arabic digit blocks start at a multiple of 16. Unicode normalization leaves them unchanged. */
function convertArabicDigit(digit: string): string {
  return String(digit.charCodeAt(0) % 16);
}

/** Returns lower-case text with ASCII digits and without accents, apostrophes or invisible characters. */
export function normalizeText(text: string): string {
  return removeDiacritics(text.replace(IGNORED_CHARACTERS, ''))
    .replace(ARABIC_DIGITS, convertArabicDigit)
    .toLowerCase();
}

export function splitWords(text: string): string[] {
  return normalizeText(text)
    .split(WORD_SEPARATOR)
    .filter((word) => word !== '');
}

/** Returns the key that all spellings of a name share: "St. Louis" and "saint louis" give "saintlouis". */
export function createNameKey(words: string[]): string {
  return words.map((word) => WORD_EXPANSIONS.get(word) ?? word).join('');
}
