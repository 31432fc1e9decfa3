import type { Locale } from '@/domain/enums';

/** Each language's name in its own script. */
export const NATIVE_LANGUAGE_NAMES: Record<Locale, string> = {
  en: 'English',
  es: 'Español',
  'zh-Hans': '简体中文',
  'zh-Hant': '繁體中文',
  ru: 'Русский',
  vi: 'Tiếng Việt',
  fil: 'Filipino',
  ko: '한국어',
  ar: 'العربية',
  ht: 'Kreyòl ayisyen',
};

export type InterpreterLocale = Exclude<Locale, 'en' | 'es'>;

interface InterpreterPhrase {
  /** Stays English in every locale, because the user says it to an English-speaking counselor. */
  phrase: string;
  /** The sound of `phrase` in the speaker's script. */
  pronunciation: string;
}

export const INTERPRETER_PHRASES: Record<InterpreterLocale, InterpreterPhrase[]> = {
  'zh-Hans': [
    { phrase: 'Mandarin interpreter, please.', pronunciation: '曼德林 因特普瑞特，普利兹（普通话）' },
    { phrase: 'Cantonese interpreter, please.', pronunciation: '坎托尼兹 因特普瑞特，普利兹（粤语）' },
  ],
  'zh-Hant': [
    { phrase: 'Mandarin interpreter, please.', pronunciation: '曼德林 因特普瑞特，普利茲（國語）' },
    { phrase: 'Cantonese interpreter, please.', pronunciation: '坎托尼茲 因特普瑞特，普利茲（粵語）' },
  ],
  ru: [{ phrase: 'Russian interpreter, please.', pronunciation: 'Рашен интёрпритер, плиз' }],
  vi: [{ phrase: 'Vietnamese interpreter, please.', pronunciation: 'Vi-ét-na-mi in-tơ-prơ-tơ, pờ-li' }],
  fil: [{ phrase: 'Tagalog interpreter, please.', pronunciation: 'Ta-ga-log in-TER-pre-ter, plis' }],
  ko: [{ phrase: 'Korean interpreter, please.', pronunciation: '코리언 인터프리터, 플리즈' }],
  ar: [{ phrase: 'Arabic interpreter, please.', pronunciation: 'آرابِك إنتِربرِتَر، بليز' }],
  ht: [{ phrase: 'Haitian Creole interpreter, please.', pronunciation: 'Eychenn Kriyòl inntèpretè, pliz' }],
};
