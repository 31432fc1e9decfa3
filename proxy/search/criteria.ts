import { SERVICE_BY_CONCERN } from '../sources/locator/attributes';
import { createEligibilityCheck } from './eligibility';
import type { Provider } from './provider';
import type { CareSearchRequest, SearchRequest } from '@/domain/searchRequest';

export interface Criteria {
  isMatch: (provider: Provider) => boolean;
  /** Null when the search names nothing that the locator can confirm. */
  isConfirmed: ((provider: Provider) => boolean) | null;
}

function hasCommonValue(first: readonly string[], second: readonly string[]): boolean {
  return first.some((value) => second.includes(value));
}

function createConfirmationCheck({
  concerns,
  payments,
  language,
}: CareSearchRequest): Criteria['isConfirmed'] {
  const confirmableConcerns = concerns.filter((concern) => concern in SERVICE_BY_CONCERN);
  const hasOtherLanguage = language !== '' && language !== 'en';
  if (confirmableConcerns.length === 0 && payments.length === 0 && !hasOtherLanguage) return null;

  return ({ snapshot, listedConcerns }) =>
    (!hasOtherLanguage || snapshot.languages.includes(language)) &&
    (confirmableConcerns.length === 0 || hasCommonValue(confirmableConcerns, listedConcerns)) &&
    (payments.length === 0 || hasCommonValue(payments, snapshot.payments));
}

export function createCriteria(request: SearchRequest): Criteria {
  if (request.path === 'urgent') return { isMatch: () => true, isConfirmed: null };
  const isEligible = createEligibilityCheck(request);
  return {
    isMatch: (provider) => isEligible(provider.eligibilityMask),
    isConfirmed: createConfirmationCheck(request),
  };
}
