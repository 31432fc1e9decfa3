import { useTranslation } from 'react-i18next';
import { useDateFormatter } from './useDateFormatter';
import type { ServiceLanguage } from '@/domain/enums';
import type { Listing, ListingSnapshot } from '@/domain/listing';

/** Formats the fields of a listing in the user's language. */
export function useListingLabels() {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();

  function formatKind({ kind, services }: ListingSnapshot): string {
    const isNursePractitioner = kind === 'psychiatrist' && services.includes('psychiatricNursePractitioner');
    return isNursePractitioner ? t('services.psychiatricNursePractitioner') : t(`kinds.${kind}`);
  }

  function formatDistance({ distanceMi, isDistanceApproximate }: Listing): string {
    if (distanceMi === null) return t('listing.distanceUnknown');
    return isDistanceApproximate
      ? t('listing.approximateMiles', { miles: Math.max(1, Math.round(distanceMi)) })
      : t('listing.miles', { miles: distanceMi.toFixed(1) });
  }

  function formatSource({ source, dataDate }: ListingSnapshot): string {
    return t(`listing.${source}Source`, { date: formatDate(dataDate) });
  }

  /** A provider speaks Chinese; the two scripts are a distinction of the interface only. */
  function formatLanguage(language: ServiceLanguage): string {
    return t(`languages.${language === 'zh-Hans' || language === 'zh-Hant' ? 'zh' : language}`);
  }

  function formatLanguages(languages: ServiceLanguage[]): string[] {
    return [...new Set(languages.map(formatLanguage))];
  }

  return { formatKind, formatDistance, formatSource, formatLanguage, formatLanguages };
}
