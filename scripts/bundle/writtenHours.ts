import { format, parse } from 'date-fns';
import { WEEKDAYS, type Schedule, type TimeZone, type Weekday } from '@/domain/lines/crisisLine';

const TIME_ZONE_NAMES: Record<TimeZone, string> = {
  'America/New_York': 'Eastern',
  'America/Chicago': 'Central',
  'America/Denver': 'Mountain',
  'America/Phoenix': 'Arizona',
  'America/Los_Angeles': 'Pacific',
  'America/Anchorage': 'Alaska',
  'Pacific/Honolulu': 'Hawaii',
  'America/Puerto_Rico': 'Atlantic',
};

function formatDays(days: Weekday[]): string {
  const sortedDays = WEEKDAYS.filter((day) => days.includes(day));
  if (sortedDays.length === WEEKDAYS.length) {
    return 'Daily';
  }
  const names = sortedDays.map((day) => day.charAt(0).toUpperCase() + day.slice(1));
  const isRange = sortedDays.length > 2 && WEEKDAYS.join().includes(sortedDays.join());
  return isRange ? [names[0], names.at(-1)].join('-') : names.join(', ');
}

function formatTime(time: string): string {
  const date = parse(time.replace('24:', '00:'), 'HH:mm', new Date(0));
  return format(date, 'h:mm a').replace(':00', '');
}

/** Returns `schedule` in English, in characters that any keyboard has: "Mon-Fri 10 AM-6 PM Pacific time". */
export function formatWrittenHours(schedule: Schedule): string {
  if (schedule === '24/7') {
    return schedule;
  }
  const intervals = schedule.intervals.map(
    ({ days, opens, closes }) => `${formatDays(days)} ${formatTime(opens)}-${formatTime(closes)}`,
  );
  return `${intervals.join('; ')} ${TIME_ZONE_NAMES[schedule.timeZone]} time`;
}
