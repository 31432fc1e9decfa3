/* eslint-disable @typescript-eslint/no-require-imports -- `require` defers evaluation until a locale is selected. */
import type { LocaleModule } from './types';
import type { Locale } from '@/domain/enums';

const moduleLoaders: Record<Locale, () => unknown> = {
  en: (): unknown => require('./en'),
  es: (): unknown => require('./es'),
  'zh-Hans': (): unknown => require('./zh-Hans'),
  'zh-Hant': (): unknown => require('./zh-Hant'),
  ru: (): unknown => require('./ru'),
  vi: (): unknown => require('./vi'),
  fil: (): unknown => require('./fil'),
  ko: (): unknown => require('./ko'),
  ar: (): unknown => require('./ar'),
  ht: (): unknown => require('./ht'),
};

export function loadLocaleModule(locale: Locale): LocaleModule {
  return moduleLoaders[locale]() as LocaleModule;
}
