import { formatWrittenHours } from './writtenHours';
import { WEEKDAYS } from '@/domain/lines/crisisLine';

describe('formatWrittenHours', () => {
  it.each([
    [[...WEEKDAYS], '00:00', '12:00', 'Daily 12 AM-12 PM Hawaii time'],
    [['fri', 'wed', 'thu'], '09:15', '24:00', 'Wed-Fri 9:15 AM-12 AM Hawaii time'],
    [['mon', 'wed', 'fri'], '22:00', '02:00', 'Mon, Wed, Fri 10 PM-2 AM Hawaii time'],
  ])('formats %j from %s to %s', (days, opens, closes, expectedHours) => {
    const schedule = { timeZone: 'Pacific/Honolulu', intervals: [{ days, opens, closes }] };

    expect(formatWrittenHours(schedule)).toBe(expectedHours);
  });
});
