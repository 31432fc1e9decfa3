import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import type { TimeZone } from './crisisLine';

// A "local time" here is a time zone's date and time, encoded as if it were a UTC timestamp.

const FORMATTED_TIME_PATTERN = /(\d+)\D+(\d+)\D+(\d{4})\D+(\d+):(\d+)\s*([AP]M)?/;

const formatterCache = new Map<TimeZone, Intl.DateTimeFormat>();

function getFormatter(timeZone: TimeZone): Intl.DateTimeFormat {
  const formatter =
    formatterCache.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  formatterCache.set(timeZone, formatter);
  return formatter;
}

/**
 * Returns the local time of `timestamp`, truncated to the minute. It parses the output of `format` in either
 * hour cycle, because Hermes delegates to the platform, where `formatToParts` and `hourCycle` are unreliable.
 */
export function toLocalTime(timestamp: number, timeZone: TimeZone): number {
  const formattedTime = getFormatter(timeZone).format(timestamp);
  const match = FORMATTED_TIME_PATTERN.exec(formattedTime);
  if (!match) {
    throw new Error(`Unexpected date format: timeZone=${timeZone}, formattedTime=${formattedTime}`);
  }
  const [, month, day, year, hour, minute, dayPeriod] = match;
  const hourOfDay = (Number(hour) % (dayPeriod ? 12 : 24)) + (dayPeriod === 'PM' ? 12 : 0);
  return Date.UTC(Number(year), Number(month) - 1, Number(day), hourOfDay, Number(minute));
}

function getUtcOffset(timestamp: number, timeZone: TimeZone): number {
  return toLocalTime(timestamp, timeZone) - (timestamp - (timestamp % millisecondsInMinute));
}

/**
 * Returns the first timestamp at which the local time is `localTime`. For a time that the start of
 * daylight saving time skips, returns the timestamp of the transition.
 */
export function toTimestamp(localTime: number, timeZone: TimeZone): number {
  const previousOffset = getUtcOffset(localTime - millisecondsInDay, timeZone);
  const nextOffset = getUtcOffset(localTime + millisecondsInDay, timeZone);
  if (previousOffset === nextOffset) {
    return localTime - previousOffset;
  }
  const transitionTimestamp = localTime - (localTime % millisecondsInHour) - previousOffset;
  const candidates = [localTime - previousOffset, localTime - nextOffset];
  return (
    candidates.find((candidate) => toLocalTime(candidate, timeZone) === localTime) ?? transitionTimestamp
  );
}
