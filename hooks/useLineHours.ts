import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useTranslation } from 'react-i18next';
import { useDateFormatter } from './useDateFormatter';
import { CHANNELS, WEEKDAYS, type CrisisLine, type Schedule, type Weekday } from '@/domain/lines/crisisLine';
import { joinParts } from '@/utils/text';

/** Returns a local date with the given weekday and `HH:mm` time, for formatting. January 7, 2024 is a Sunday. */
function createReferenceDate(weekday: Weekday, time = '12:00'): Date {
  const [hours, minutes] = time.split(':').map(Number);
  return new Date(2024, 0, 7 + WEEKDAYS.indexOf(weekday), hours, minutes);
}

function areConsecutive(days: Weekday[]): boolean {
  const dayIndexes = days.map((day) => WEEKDAYS.indexOf(day));
  return dayIndexes.every((dayIndex, index) => dayIndex - index === dayIndexes[0]);
}

/** Formats a line's hours in the user's language. */
export function useLineHours() {
  const { t } = useTranslation();
  const { formatTime, formatWeekday } = useDateFormatter();

  function formatDays(days: Weekday[]): string {
    if (WEEKDAYS.every((day) => days.includes(day))) return t('line.everyDay');
    const dayNames = days.map((day) => formatWeekday(createReferenceDate(day)));
    return days.length > 2 && areConsecutive(days)
      ? [dayNames[0], dayNames.at(-1)].join('–')
      : dayNames.join(', ');
  }

  /** Uses the line's own time zone by name, so it needs no time zone calculation. */
  function formatSchedule(schedule: Schedule): string {
    if (schedule === '24/7') return t('line.allHours');
    const intervals = schedule.intervals.map(({ days, opens, closes }) => {
      const times = [opens, closes].map((time) => formatTime(createReferenceDate('sun', time)));
      return `${formatDays(days)} ${times.join('–')}`;
    });
    return `${intervals.join('; ')} (${t(`timeZones.${schedule.timeZone}`)})`;
  }

  /** Returns one row of text for each distinct schedule, labelled with its channels. */
  function formatWrittenHours({ schedules, hours }: CrisisLine): string {
    const channelNamesByHours = new Map<string, string[]>();
    for (const channel of CHANNELS) {
      const schedule = schedules[channel];
      if (schedule === null) continue;
      const scheduleText = formatSchedule(schedule);
      channelNamesByHours.set(scheduleText, [
        ...(channelNamesByHours.get(scheduleText) ?? []),
        t(`contact.${channel}`),
      ]);
    }
    const rows = [...channelNamesByHours].map(([scheduleText, channelNames]) =>
      t('common.labelledValue', { label: joinParts(channelNames), value: scheduleText }),
    );
    return rows.length > 0 ? rows.join('\n') : hours;
  }

  /** Formats `nextOpening` in the device's time zone. */
  function formatNextOpening(nextOpening: Date, now: Date): string {
    const time = formatTime(nextOpening);
    const dayCount = differenceInCalendarDays(nextOpening, now);
    if (dayCount === 0) return t('line.closedUntilToday', { time });
    if (dayCount === 1) return t('line.closedUntilTomorrow', { time });
    return t('line.closedUntilDay', { day: formatWeekday(nextOpening), time });
  }

  return { formatWrittenHours, formatNextOpening };
}
