import type { enUS } from 'date-fns/locale/en-US';
import type { translation } from './en';

export type Translation = typeof translation;

export interface DateFormat {
  locale: typeof enUS;
  /** A date-fns pattern with the day, the month's name and the year. */
  datePattern: string;
}

export interface LocaleModule {
  translation: Translation;
  dateFormat: DateFormat;
}

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translation };
  }
}
