import { useShowFeedback } from './useFeedback';
import type { Locale } from '@/domain/enums';
import { applyLocale, i18n } from '@/services/i18n';
import { writeSetting } from '@/services/settingsStorage';

/** Returns a function that applies a locale at once and stores it. */
export function useChangeLocale(): (locale: Locale) => void {
  const showFeedback = useShowFeedback();
  return (locale) => {
    showFeedback(null);
    applyLocale(locale)
      .then(() => writeSetting('uiLanguage', locale))
      .catch(() => showFeedback({ kind: 'error', message: i18n.t('language.writeFailed') }));
  };
}
