import {
  PROVIDER_TYPES,
  SERVICE_LANGUAGES,
  type AudienceFlag,
  type Concern,
  type ForWhom,
  type Locale,
  type Payment,
  type ProviderType,
  type RadiusMi,
  type Situation,
} from './enums';
import type { SearchLocation } from './geo';
import type { CareSearchRequest, UrgentSearchRequest } from './searchRequest';
import { DEFAULT_RADIUS_MI, MAX_RADIUS_MI } from '@/constants/search';

/** `label` is null for the device's position. */
export type SelectedLocation = Omit<SearchLocation, 'label'> & { label: string | null };

export interface UrgentCriteria {
  situation: Situation | null;
  forWhom: ForWhom;
  flags: AudienceFlag[];
  location: SelectedLocation | null;
}

export interface CareCriteria {
  concerns: Concern[];
  providerTypes: ProviderType[];
  payments: Payment[];
  language: CareSearchRequest['language'];
  radiusMi: RadiusMi;
  isForMinor: boolean;
  location: SelectedLocation | null;
}

/** A search request without its page number. */
export type SearchQuery = Omit<UrgentSearchRequest, 'page'> | Omit<CareSearchRequest, 'page'>;

export const UNFILTERED_CARE_CRITERIA: Pick<CareCriteria, 'providerTypes' | 'payments'> = {
  providerTypes: [...PROVIDER_TYPES],
  payments: [],
};

export const INITIAL_URGENT_CRITERIA: UrgentCriteria = {
  situation: null,
  forWhom: 'self',
  flags: [],
  location: null,
};

/** The sources list one Chinese, so `zh-Hans` stands for both scripts. */
export const LANGUAGE_CHOICES = SERVICE_LANGUAGES.filter((language) => language !== 'zh-Hant');

/**
 * Only Spanish is preselected as the language of service. Few facilities list the other languages, so
 * requesting one would usually leave no confirmed match, even for the chosen payment.
 */
export function createInitialCareCriteria(locale: Locale): CareCriteria {
  return {
    ...UNFILTERED_CARE_CRITERIA,
    concerns: [],
    language: locale === 'es' ? 'es' : '',
    radiusMi: DEFAULT_RADIUS_MI,
    isForMinor: false,
    location: null,
  };
}

export function hasCareFilters({ payments, providerTypes }: CareCriteria): boolean {
  return payments.length > 0 || providerTypes.length < PROVIDER_TYPES.length;
}

/** Returns null until the criteria are complete. */
export function buildUrgentQuery({
  situation,
  forWhom,
  flags,
  location,
}: UrgentCriteria): SearchQuery | null {
  if (situation === null || location === null) return null;
  const { lat, lon } = location;
  return { path: 'urgent', situations: [situation], forWhom, flags, lat, lon, radiusMi: MAX_RADIUS_MI };
}

/** Returns null until the criteria are complete. */
export function buildCareQuery({ location, isForMinor, ...criteria }: CareCriteria): SearchQuery | null {
  if (location === null || criteria.concerns.length === 0 || criteria.providerTypes.length === 0) return null;
  const { lat, lon } = location;
  return { path: 'care', ...criteria, forWhom: 'self', flags: isForMinor ? ['minor'] : [], lat, lon };
}
