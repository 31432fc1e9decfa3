import type { Locale } from '../enums';
import { formatPhoneNumber } from '../phoneNumber';
import type { CrisisLine } from './crisisLine';
import { EMERGENCY_NUMBER } from '@/constants/hotlines';

const PLACEHOLDER_PATTERN = /\{\{(.*?)\}\}/g;
const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/** Returns null when `name` is unknown or `line` has no value for it. */
export function getPlaceholderValue(line: CrisisLine, name: string): string | null {
  const values = new Map([
    ['phone', line.phone],
    ['alternatePhone', line.alternatePhones[0]],
    ['sms', line.sms],
    ['smsKeyword', line.smsKeyword],
    ['emergencyNumber', EMERGENCY_NUMBER],
  ]);
  return values.get(name) ?? null;
}

export function findPlaceholderNames(text: string): string[] {
  return (text.match(PLACEHOLDER_PATTERN) ?? []).map((placeholder) => placeholder.slice(2, -2));
}

/** In Arabic, each value is isolated so that the digit groups of a number keep their order. */
export function fillPlaceholders(text: string, line: CrisisLine, locale: Locale): string {
  return text.replace(PLACEHOLDER_PATTERN, (placeholder, name: string) => {
    const value = formatPhoneNumber(getPlaceholderValue(line, name) ?? placeholder);
    return locale === 'ar' ? LEFT_TO_RIGHT_ISOLATE + value + POP_DIRECTIONAL_ISOLATE : value;
  });
}
