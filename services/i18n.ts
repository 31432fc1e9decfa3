import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { I18nManager } from 'react-native';
import { readSetting } from './settingsStorage';
import { EMERGENCY_NUMBER, LIFELINE, RELAY_NUMBER } from '@/constants/hotlines';
import type { Locale } from '@/domain/enums';
import { isRtlLocale, selectLocale } from '@/domain/locale';
import { loadLocaleModule } from '@/locales';
import { raceWithTimeout } from '@/utils/timeout';

const SETTING_READ_TIMEOUT_MS = 1500;

export const i18n = createInstance();

// Initialized synchronously in English, so the crisis bar has labels even when the launch fails.
void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  resources: { en: { translation: loadLocaleModule('en').translation } },
  interpolation: {
    escapeValue: false,
    defaultVariables: { lifeline: LIFELINE.number, emergency: EMERGENCY_NUMBER, relay: RELAY_NUMBER },
  },
});

export async function applyLocale(locale: Locale): Promise<void> {
  i18n.addResourceBundle(locale, 'translation', loadLocaleModule(locale).translation);
  // These flags take effect at the next launch. The root view's `direction` covers the current one.
  I18nManager.allowRTL(isRtlLocale(locale));
  I18nManager.forceRTL(isRtlLocale(locale));
  await i18n.changeLanguage(locale);
}

/** Applies the stored locale or, when there is none, the best match in the device's language list. */
export async function applyInitialLocale(): Promise<void> {
  const storedLocale = await raceWithTimeout(readSetting('uiLanguage'), SETTING_READ_TIMEOUT_MS);
  await applyLocale(storedLocale ?? selectLocale(getLocales().map(({ languageTag }) => languageTag)));
}
