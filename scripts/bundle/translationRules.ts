import { LOCALES, type Locale } from '@/domain/enums';
import type { DirectoryBundle } from '@/domain/lines/bundle';
import { TEXT_KEY_FIELDS, type BundleIssue } from '@/domain/lines/bundleRules';
import type { CrisisLine } from '@/domain/lines/crisisLine';
import { findPlaceholderNames } from '@/domain/lines/placeholders';

/** Three digits in any script, which may be separated. An age has two at most. */
const PHONE_DIGITS_PATTERN = /\p{Nd}{3}|\p{Nd}[-. ]\p{Nd}[-. ]\p{Nd}/u;

const MARKUP_PATTERN = /\p{Cc}|<\/?[a-z][^>]*>|&#?\w+;|\*\*|`|\]\(/iu;

/** Names are proper nouns and need English only. */
function listTranslatableKeys({ descriptionKey, eligibilityKey }: CrisisLine): string[] {
  return eligibilityKey === null ? [descriptionKey] : [descriptionKey, eligibilityKey];
}

/** Lists what each translation of `text` must repeat: its placeholders and its numbers, such as ages. */
function formatInvariants(text: string): string {
  const placeholders = findPlaceholderNames(text).map((name) => `{{${name}}}`);
  return [...placeholders, ...(text.match(/\d+/g) ?? [])].sort().join(', ') || 'none';
}

function describeTextFault(line: CrisisLine, text: string, englishText: string): string | null {
  const words = text.split(/[^A-Za-z\d]+/);
  const hasKeyword = words.some(
    (word) => word === line.smsKeyword || word === line.spanishAccess?.smsKeyword,
  );
  if (hasKeyword || PHONE_DIGITS_PATTERN.test(text)) {
    return 'contains a phone number or SMS keyword; use a placeholder such as {{phone}}';
  }
  if (text.split(/[{}]/).length - 1 !== findPlaceholderNames(text).length * 4) {
    return 'contains an unmatched brace; write a placeholder as {{phone}}';
  }
  const [actual, expected] = [formatInvariants(text), formatInvariants(englishText)];
  return actual === expected
    ? null
    : `placeholders and numbers (${actual}) differ from English (${expected}); correct or delete this translation`;
}

/** The app shows text as it is written, so pasted formatting would appear on a card. */
export function findMarkupIssues({ translations }: DirectoryBundle): BundleIssue[] {
  const message = 'contains HTML, Markdown, a line break or a control character; use plain text';
  return LOCALES.flatMap((locale) =>
    Object.entries(translations[locale] ?? {})
      .filter(([, text]) => MARKUP_PATTERN.test(text))
      .map(([key]) => ({ path: ['translations', locale, key], message })),
  );
}

export function findTranslationIssues({ lines, translations }: DirectoryBundle): BundleIssue[] {
  return lines.flatMap((line) =>
    listTranslatableKeys(line).flatMap((key) =>
      LOCALES.flatMap((locale) => {
        const text = translations[locale]?.[key];
        const message = text && describeTextFault(line, text, translations.en[key] ?? '');
        return message ? [{ path: ['translations', locale, key], message }] : [];
      }),
    ),
  );
}

/** Returns each description and eligibility key that lacks a translation, with the locales that lack it. */
export function findMissingTranslations({ lines, translations }: DirectoryBundle): Map<string, Locale[]> {
  const entries = lines
    .flatMap(listTranslatableKeys)
    .map((key) => [key, LOCALES.filter((locale) => translations[locale]?.[key] === undefined)] as const);
  return new Map(entries.filter(([, locales]) => locales.length > 0));
}

/** Returns the keys, in any locale, that no line refers to. */
export function findUnusedKeys({ lines, translations }: DirectoryBundle): string[] {
  const usedKeys = new Set(lines.flatMap((line) => TEXT_KEY_FIELDS.map((field) => line[field])));
  const keys = new Set(LOCALES.flatMap((locale) => Object.keys(translations[locale] ?? {})));
  return [...keys].filter((key) => !usedKeys.has(key));
}
