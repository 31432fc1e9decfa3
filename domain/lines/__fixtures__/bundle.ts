import type { DirectoryBundle } from '../bundle';
import type { CrisisLine } from '../crisisLine';
import { LIFELINE, RELAY_NUMBER } from '@/constants/hotlines';

/** Returns a valid national voice line with a fictional number. */
export function createLine(overrides: Partial<CrisisLine> = {}): CrisisLine {
  return {
    id: 'sample-line',
    nameKey: 'sample.name',
    descriptionKey: 'sample.description',
    eligibilityKey: null,
    category: 'crisis',
    phone: '+18005550100',
    phoneMenuKey: null,
    alternatePhones: [],
    tty: null,
    sms: null,
    smsKeyword: null,
    chatUrl: null,
    spanishAccess: null,
    hasInterpreters: false,
    audiences: ['all'],
    situations: ['suicidal'],
    concerns: [],
    states: [],
    hours: '24/7',
    schedules: { call: '24/7', text: null, chat: null },
    languages: [],
    verificationStatus: 'unverified',
    verifiedAt: '2027-01-11',
    verifiedSourceUrl: 'https://example.org/',
    ...overrides,
  };
}

export function createLifeline(overrides: Partial<CrisisLine> = {}): CrisisLine {
  return createLine({
    id: LIFELINE.lineId,
    phone: LIFELINE.number,
    tty: RELAY_NUMBER,
    sms: LIFELINE.number,
    chatUrl: LIFELINE.chatUrl,
    spanishAccess: LIFELINE.spanishAccess,
    ...overrides,
  });
}

/** Returns a valid English-only bundle of 988 and one sample line. */
export function createBundle(overrides: Partial<DirectoryBundle> = {}): DirectoryBundle {
  return {
    version: 1,
    publishedAt: '2027-01-11',
    lines: [createLifeline(), createLine()],
    translations: { en: { 'sample.name': 'Sample Line', 'sample.description': 'Sample support.' } },
    ...overrides,
  };
}
