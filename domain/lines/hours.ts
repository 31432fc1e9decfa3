import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { WEEKDAYS, type Schedule, type WeeklySchedule } from './crisisLine';
import { toLocalTime, toTimestamp } from './timeZone';

type OpenStatus =
  { kind: 'always' } | { kind: 'open' } | { kind: 'closed'; nextOpening: Date } | { kind: 'unknown' };

/** Yesterday's interval can run overnight, and a daylight saving transition can skip one week's interval. */
const DAY_OFFSETS = Array.from({ length: 16 }, (_, index) => index - 1);

/** Converts "HH:mm" to milliseconds since midnight. */
function parseTimeOfDay(time: string): number {
  return Number(time.slice(0, 2)) * millisecondsInHour + Number(time.slice(3)) * millisecondsInMinute;
}

/** Lists the occurrences of the intervals around `localNow` as local times, earliest first. */
function listOccurrences({ intervals }: WeeklySchedule, localNow: number) {
  const today = localNow - (localNow % millisecondsInDay);
  return DAY_OFFSETS.flatMap((dayOffset) => {
    const midnight = today + dayOffset * millisecondsInDay;
    const weekday = WEEKDAYS[new Date(midnight).getUTCDay()];
    return intervals
      .filter(({ days }) => days.some((day) => day === weekday))
      .map(({ opens, closes }) => ({
        start: midnight + parseTimeOfDay(opens),
        end: midnight + parseTimeOfDay(closes) + (closes < opens ? millisecondsInDay : 0),
      }));
  }).sort((first, second) => first.start - second.start);
}

function calculateWeeklyStatus(schedule: WeeklySchedule, now: number): OpenStatus {
  for (const occurrence of listOccurrences(schedule, toLocalTime(now, schedule.timeZone))) {
    const start = toTimestamp(occurrence.start, schedule.timeZone);
    const end = toTimestamp(occurrence.end, schedule.timeZone);
    if (start < end && now < end) {
      return start <= now ? { kind: 'open' } : { kind: 'closed', nextOpening: new Date(start) };
    }
  }
  return { kind: 'unknown' };
}

/** Never throws: the status is `unknown` when `schedule` is null or the time zone calculation fails. */
export function getOpenStatus(schedule: Schedule | null, now: Date): OpenStatus {
  if (schedule === null) {
    return { kind: 'unknown' };
  }
  if (schedule === '24/7') {
    return { kind: 'always' };
  }
  try {
    return calculateWeeklyStatus(schedule, now.getTime());
  } catch {
    return { kind: 'unknown' };
  }
}
