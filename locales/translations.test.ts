import { loadLocaleModule } from '.';
import { LIFELINE } from '@/constants/hotlines';
import directoryBundle from '@/content/directory-bundle.json';
import { LOCALES, type Locale } from '@/domain/enums';

type StringsByKey = Record<string, string>;

const PLACEHOLDER_PATTERN = /\{\{.*?\}\}/g;
/** Matches three or more digits, except the interpreter service's language count. */
const PHONE_NUMBER_PATTERN = /(?<!\d)(?!240(?![\d-]))\d{3,}/;
const NON_LATIN_DIGIT_PATTERN = /(?![0-9])\p{Nd}/u;
const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;
const SENTENCE_MIN_WORD_COUNT = 3;
/** Proper names that a translation may keep in English. */
const ENGLISH_NAMES = ['American Sign Language'];
const TRANSLATED_LOCALES = LOCALES.filter((locale) => locale !== 'en');
const SMS_KEYWORDS = [
  LIFELINE.spanishAccess.smsKeyword,
  ...directoryBundle.lines.flatMap(({ smsKeyword }) => smsKeyword ?? []),
];

function flattenStrings(node: object, keyPrefix = ''): [string, string][] {
  return Object.entries(node).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string' ? [[keyPrefix + key, value]] : flattenStrings(value, `${keyPrefix}${key}.`),
  );
}

function loadStrings(locale: Locale): StringsByKey {
  return Object.fromEntries(flattenStrings(loadLocaleModule(locale).translation));
}

function loadNativeStrings(locale: Locale): StringsByKey {
  return Object.fromEntries(flattenStrings(jest.requireActual(`./native/${locale}.json`)));
}

function findKeys(strings: StringsByKey, predicate: (text: string, key: string) => boolean): string[] {
  return Object.keys(strings).filter((key) => predicate(strings[key], key));
}

function listPlaceholdersByKey(strings: StringsByKey): Record<string, string[]> {
  return Object.fromEntries(
    Object.entries(strings).map(([key, text]) => [key, [...(text.match(PLACEHOLDER_PATTERN) ?? [])].sort()]),
  );
}

/** Returns the sentences of `text` that have at least `SENTENCE_MIN_WORD_COUNT` words besides placeholders. */
function listSentences(text: string): string[] {
  return text.split(/(?<=[.?!])\s/).filter((sentence) => {
    const words = sentence.replace(PLACEHOLDER_PATTERN, '').match(/[a-z']+/gi) ?? [];
    return words.length >= SENTENCE_MIN_WORD_COUNT && !ENGLISH_NAMES.includes(sentence);
  });
}

describe.each(LOCALES)('the %s strings', (locale) => {
  const strings = { ...loadStrings(locale), ...loadNativeStrings(locale) };

  it('are not empty', () => {
    expect(findKeys(strings, (text) => text.trim() === '')).toEqual([]);
  });

  it('contain no phone number', () => {
    expect(findKeys(strings, (text) => PHONE_NUMBER_PATTERN.test(text))).toEqual([]);
  });

  it('contain no SMS keyword', () => {
    const keywordPattern = new RegExp(`\\b(${SMS_KEYWORDS.join('|')})\\b`);

    expect(findKeys(strings, (text) => keywordPattern.test(text))).toEqual([]);
  });

  it('use only Latin digits', () => {
    expect(findKeys(strings, (text) => NON_LATIN_DIGIT_PATTERN.test(text))).toEqual([]);
  });

  it('have no plural form', () => {
    expect(findKeys(strings, (_text, key) => PLURAL_SUFFIX_PATTERN.test(key))).toEqual([]);
  });
});

describe.each(TRANSLATED_LOCALES)('the %s translation', (locale) => {
  const englishStrings = { ...loadStrings('en'), ...loadNativeStrings('en') };
  const strings = { ...loadStrings(locale), ...loadNativeStrings(locale) };

  it('has the same keys as English', () => {
    expect(Object.keys(strings).sort()).toEqual(Object.keys(englishStrings).sort());
  });

  it('has the same placeholders as English', () => {
    expect(listPlaceholdersByKey(strings)).toEqual(listPlaceholdersByKey(englishStrings));
  });

  it('leaves no sentence in English', () => {
    const untranslatedKeys = findKeys(englishStrings, (englishText, key) =>
      listSentences(englishText).some((sentence) => strings[key].includes(sentence)),
    );

    expect(untranslatedKeys).toEqual([]);
  });
});

describe('the ar translation', () => {
  it('starts no Arabic string with a Latin letter', () => {
    const keys = findKeys(loadStrings('ar'), (text) => /^[a-z].*\p{Script=Arabic}/iu.test(text));

    expect(keys).toEqual([]);
  });
});
