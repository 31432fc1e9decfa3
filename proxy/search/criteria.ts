import { SERVICE_BY_CONCERN } from '../sources/locator/attributes';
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

function isCareMatch(request: CareSearchRequest, { snapshot, eligibleConcerns }: Provider): boolean {
  const { kind, payments, restrictions } = snapshot;
  return (
    request.providerTypes.some((providerType) => providerType === kind) &&
    hasCommonValue(request.concerns, eligibleConcerns) &&
    (request.payments.length === 0 || payments.length === 0 || hasCommonValue(request.payments, payments)) &&
    !(request.flags.includes('minor') && hasCommonValue(restrictions, ['adultsOnly', 'seniorsOnly']))
  );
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
  return {
    isMatch: (provider) => isCareMatch(request, provider),
    isConfirmed: createConfirmationCheck(request),
  };
}
