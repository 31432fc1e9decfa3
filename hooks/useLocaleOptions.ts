import { useTranslation } from 'react-i18next';
import { NATIVE_LANGUAGE_NAMES } from '@/constants/languages';
import type { Locale } from '@/domain/enums';

/** Names each locale in its own script, and in the current language where that differs. */
export function useLocaleOptions<Value extends Locale>(locales: readonly Value[]) {
  const { t } = useTranslation();
  return locales.map((value) => {
    const locale: Locale = value;
    const label = NATIVE_LANGUAGE_NAMES[locale];
    const translatedName = t(`languages.${locale}`);
    return { value, label, description: translatedName === label ? undefined : translatedName };
  });
}
