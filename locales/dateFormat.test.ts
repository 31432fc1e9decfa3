import { runInThisContext } from 'node:vm';
import { renderHook } from '@testing-library/react-native';
import { LOCALES, type Locale } from '@/domain/enums';
import { useDateFormatter } from '@/hooks/useDateFormatter';

const mockUseDisplay = jest.fn();
jest.mock('@/hooks/useDisplay', () => ({ useDisplay: () => mockUseDisplay() }));

const EXPECTED_FORMATS: Record<Locale, { date: string; time: string; weekday: string }> = {
  en: { date: 'Jan 15, 2025', time: '3:05 PM', weekday: 'Wed' },
  es: { date: '15 de enero de 2025', time: '3:05 p.m.', weekday: 'mié' },
  'zh-Hans': { date: '2025年1月15日', time: '下午 3:05', weekday: '周三' },
  'zh-Hant': { date: '2025年1月15日', time: '下午 3:05', weekday: '週三' },
  ru: { date: '15 января 2025 г.', time: '15:05', weekday: 'ср' },
  vi: { date: '15 tháng 1, 2025', time: '15:05', weekday: 'Thứ 4' },
  fil: { date: 'Ene 15, 2025', time: '3:05 PM', weekday: 'Miyerkoles' },
  ko: { date: '2025년 1월 15일', time: '오후 3:05', weekday: '수' },
  ar: { date: '15 يناير 2025', time: '3:05 م', weekday: 'الأربعاء' },
  ht: { date: '15 janvye 2025', time: '3:05 PM', weekday: 'mèk.' },
};

function renderDateFormatter(locale: Locale) {
  mockUseDisplay.mockReturnValue({ locale });
  return renderHook(useDateFormatter).result.current;
}

describe.each(LOCALES)('the %s date format', (locale) => {
  const wednesdayAfternoon = new Date(2025, 0, 15, 15, 5);
  const expected = EXPECTED_FORMATS[locale];

  it('formats a date with the month name', () => {
    expect(renderDateFormatter(locale).formatDate('2025-01-15')).toBe(expected.date);
  });

  it('formats a time in Latin digits', () => {
    expect(renderDateFormatter(locale).formatTime(wednesdayAfternoon)).toBe(expected.time);
  });

  it('formats a weekday', () => {
    expect(renderDateFormatter(locale).formatWeekday(wednesdayAfternoon)).toBe(expected.weekday);
  });
});

describe('with TZ=Pacific/Honolulu', () => {
  // Jest gives each test file a copy of `process.env`. Only the original changes the time zone of `Date`.
  const processEnv: NodeJS.ProcessEnv = runInThisContext('process.env');
  const originalTimeZone = processEnv.TZ;

  beforeAll(() => {
    processEnv.TZ = 'Pacific/Honolulu';
  });

  afterAll(() => {
    if (originalTimeZone === undefined) delete processEnv.TZ;
    else processEnv.TZ = originalTimeZone;
  });

  it('runs in a time zone where midnight UTC is the previous day', () => {
    expect(new Date('2025-01-15').getDate()).toBe(14);
  });

  it.each(LOCALES)('formats 2025-01-15 as January 15 in %s', (locale) => {
    expect(renderDateFormatter(locale).formatDate('2025-01-15')).toBe(EXPECTED_FORMATS[locale].date);
  });
});
