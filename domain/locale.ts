import { LOCALES, type Locale } from './enums';
import type { InterpreterLocale } from '@/constants/languages';

const TRADITIONAL_CHINESE_REGIONS = ['tw', 'hk', 'mo'];

function matchLanguageTag(languageTag: string): Locale | undefined {
  const [language, ...subtags] = languageTag.toLowerCase().split(/[-_]/);
  if (language === 'zh' || language === 'yue') {
    if (subtags.includes('hans')) return 'zh-Hans';
    const isTraditional =
      language === 'yue' ||
      subtags.some((subtag) => subtag === 'hant' || TRADITIONAL_CHINESE_REGIONS.includes(subtag));
    return isTraditional ? 'zh-Hant' : 'zh-Hans';
  }
  if (language === 'tl') return 'fil';
  return LOCALES.find((locale) => locale === language);
}

/** Returns the first supported locale in the device's `languageTags`, or English. */
export function selectLocale(languageTags: string[]): Locale {
  return languageTags.map(matchLanguageTag).find((locale) => locale !== undefined) ?? 'en';
}

export function isRtlLocale(locale: Locale): boolean {
  return locale === 'ar';
}

/** 988 answers in English and Spanish. Every other language needs a phone interpreter. */
export function isInterpreterLocale(locale: Locale): locale is InterpreterLocale {
  return locale !== 'en' && locale !== 'es';
}
