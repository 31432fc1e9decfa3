import { LOCALES, type Locale } from '../enums';
import type { CrisisLine } from './crisisLine';
import { findPlaceholderNames, getPlaceholderValue } from './placeholders';
import { LIFELINE, RELAY_NUMBER } from '@/constants/hotlines';

export const TEXT_KEY_FIELDS = ['nameKey', 'descriptionKey', 'eligibilityKey'] as const;

const LIFELINE_URL_PATTERN = /^https:\/\/([a-z\d-]+\.)*988lifeline\.org\//;

interface BundleContent {
  lines: CrisisLine[];
  translations: Partial<Record<Locale, Record<string, string>>>;
}

export interface BundleIssue {
  /** The location of the invalid value, from the root of the bundle. */
  path: PropertyKey[];
  message: string;
}

function findDuplicateIdIssues(lines: CrisisLine[]): BundleIssue[] {
  const ids = lines.map((line) => line.id);
  return ids.flatMap((id, index) =>
    ids.indexOf(id) === index ? [] : [{ path: ['lines', index, 'id'], message: 'expected a unique id' }],
  );
}

/** The 988 entry must agree with the compiled constants that the crisis bar uses. */
function findLifelineIssues(lines: CrisisLine[]): BundleIssue[] {
  const index = lines.findIndex((line) => line.id === LIFELINE.lineId);
  const line = lines[index];
  if (!line) {
    return [{ path: ['lines'], message: `expected a line with id "${LIFELINE.lineId}"` }];
  }
  const createIssue = (field: string, expectedValue: string) => ({
    path: ['lines', index, ...field.split('.')],
    message: `expected ${expectedValue}, which is fixed for this line`,
  });
  const fixedFields: [field: string, actual: unknown, expected: unknown][] = [
    ['phone', line.phone, LIFELINE.number],
    ['phoneMenuKey', line.phoneMenuKey, null],
    ['alternatePhones', line.alternatePhones, []],
    ['tty', line.tty, RELAY_NUMBER],
    ['sms', line.sms, LIFELINE.number],
    ['smsKeyword', line.smsKeyword, null],
    ['spanishAccess.phoneMenuKey', line.spanishAccess?.phoneMenuKey, LIFELINE.spanishAccess.phoneMenuKey],
    ['spanishAccess.smsKeyword', line.spanishAccess?.smsKeyword, LIFELINE.spanishAccess.smsKeyword],
    ['states', line.states, []],
  ];
  // Only the domain is fixed, so that installed apps still accept updates after the chat page moves.
  const chatUrls = { chatUrl: line.chatUrl, 'spanishAccess.chatUrl': line.spanishAccess?.chatUrl };
  return [
    ...fixedFields
      .filter(([, actual, expected]) => JSON.stringify(actual) !== JSON.stringify(expected))
      .map(([field, , expected]) => createIssue(field, JSON.stringify(expected))),
    ...Object.entries(chatUrls)
      .filter(([, url]) => !LIFELINE_URL_PATTERN.test(url ?? ''))
      .map(([field]) => createIssue(field, 'a URL on 988lifeline.org')),
  ];
}

function findTextIssues({ translations }: BundleContent, line: CrisisLine, index: number): BundleIssue[] {
  return TEXT_KEY_FIELDS.flatMap((field) => {
    const key = line[field];
    if (key === null) {
      return [];
    }
    if (translations.en?.[key] === undefined) {
      return [{ path: ['lines', index, field], message: 'expected a key that exists in translations.en' }];
    }
    return LOCALES.flatMap((locale) =>
      findPlaceholderNames(translations[locale]?.[key] ?? '')
        .filter((name) => getPlaceholderValue(line, name) === null)
        .map((name) => ({
          path: ['translations', locale, key],
          message: `line "${line.id}" has no value for placeholder {{${name}}}`,
        })),
    );
  });
}

/** Applies the rules that span several fields of a bundle. */
export function findBundleIssues(bundle: BundleContent): BundleIssue[] {
  return [
    ...findDuplicateIdIssues(bundle.lines),
    ...findLifelineIssues(bundle.lines),
    ...bundle.lines.flatMap((line, index) => findTextIssues(bundle, line, index)),
  ];
}
