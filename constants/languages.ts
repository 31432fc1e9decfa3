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
  /** The sound of `phrase` in the speaker's script. A Cantonese aid uses the characters' Cantonese readings. */
  pronunciation: string;
}

export const INTERPRETER_PHRASES: Record<InterpreterLocale, InterpreterPhrase[]> = {
  'zh-Hans': [
    { phrase: 'Mandarin interpreter, please.', pronunciation: '曼德林 因特普瑞特，普利兹（用普通话念）' },
    { phrase: 'Cantonese interpreter, please.', pronunciation: '虔顿尼士 烟他披打，披利士（用粤语念）' },
  ],
  'zh-Hant': [
    { phrase: 'Mandarin interpreter, please.', pronunciation: '曼德林 因特普瑞特，普利茲（用國語唸）' },
    { phrase: 'Cantonese interpreter, please.', pronunciation: '虔頓尼士 煙他披打，披利士（用粵語唸）' },
  ],
  ru: [{ phrase: 'Russian interpreter, please.', pronunciation: 'Рашн интёрпритэр, плиз' }],
  vi: [{ phrase: 'Vietnamese interpreter, please.', pronunciation: 'Việt-na-mi-zờ in-tớ-prơ-tờ, pờ-li-zờ' }],
  fil: [{ phrase: 'Tagalog interpreter, please.', pronunciation: 'Ta-GA-log in-TER-pre-ter, plis' }],
  ko: [{ phrase: 'Korean interpreter, please.', pronunciation: '코리언 인터프리터, 플리즈' }],
  ar: [{ phrase: 'Arabic interpreter, please.', pronunciation: 'آرَبِك إنتيربرِتَر، بليز' }],
  ht: [
    { phrase: 'Haitian Creole interpreter, please.', pronunciation: 'Hey-chenn Kri-yòl in-tè-pre-tè, pliz' },
  ],
};
