import { runInThisContext } from 'node:vm';
import { renderHook } from '@testing-library/react-native';
import { useDateFormatter } from './useDateFormatter';
import { DisplayProvider } from './useDisplay';
import { applyLocale } from '@/services/i18n';

// A test file's `process.env` is a copy. Only the real one changes Node's time zone.
const { env } = runInThisContext('process');
const originalTimeZone = env.TZ;

beforeAll(() => {
  env.TZ = 'Pacific/Honolulu';
});

afterAll(() => {
  if (originalTimeZone === undefined) delete env.TZ;
  else env.TZ = originalTimeZone;
});

async function formatDateIn(locale, isoDate) {
  await applyLocale(locale);
  return renderHook(useDateFormatter, { wrapper: DisplayProvider }).result.current.formatDate(isoDate);
}

it('formats a date as the same calendar day west of UTC', async () => {
  expect(new Date('2025-01-15').getDate()).toBe(14);
  expect(await formatDateIn('en', '2025-01-15')).toBe('Jan 15, 2025');
});

it('uses Filipino month names', async () => {
  expect(await formatDateIn('fil', '2025-01-15')).toMatch(/Ene/);
});
