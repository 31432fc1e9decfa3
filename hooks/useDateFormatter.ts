import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useDisplay } from './useDisplay';
import { loadLocaleModule } from '@/locales';

export function useDateFormatter() {
  const { locale, datePattern } = loadLocaleModule(useDisplay().locale).dateFormat;
  return {
    /** Formats a `YYYY-MM-DD` date as the same calendar day in every time zone. */
    formatDate: (isoDate: string) => format(parseISO(isoDate), datePattern, { locale }),
    formatTime: (date: Date) => format(date, 'p', { locale }),
    formatWeekday: (date: Date) => format(date, 'EEE', { locale }),
  };
}
