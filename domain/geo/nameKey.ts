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

/** Splits text into lower-case words. An apostrophe or ʻokina does not end a word. */
export function splitWords(text: string): string[] {
  return removeDiacritics(text.replace(/['`´‘’ʻʼ]/g, ''))
    .toLowerCase()
    .split(/[^\p{L}\p{N}]+/u)
    .filter((word) => word !== '');
}

/** Returns the key that all spellings of a name share: "St. Louis" and "saint louis" give "saintlouis". */
export function createNameKey(words: string[]): string {
  return words.map((word) => WORD_EXPANSIONS.get(word) ?? word).join('');
}
