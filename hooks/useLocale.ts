import { useTranslation } from 'react-i18next';
import type { Locale } from '@/domain/enums';
import { selectLocale } from '@/domain/locale';
import { i18n } from '@/services/i18n';

export function useLocale(): Locale {
  return selectLocale([useTranslation(undefined, { i18n }).i18n.language]);
}
