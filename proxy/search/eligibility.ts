import { CONCERNS, PAYMENTS, PROVIDER_TYPES, type Concern } from '@/domain/enums';
import type { ListingSnapshot } from '@/domain/listing';
import type { CareSearchRequest } from '@/domain/searchRequest';

/** One bit each. A search can test thousands of providers, and a mask makes that one field read each. */
const TRAITS: readonly string[] = [...CONCERNS, ...PROVIDER_TYPES, ...PAYMENTS, 'acceptsMinors'];

function toMask(traits: readonly string[]): number {
  return traits.reduce((mask, trait) => mask | (1 << TRAITS.indexOf(trait)), 0);
}

/** Encodes the care searches that return a provider. One that lists no payments passes any payment filter. */
export function createEligibilityMask(
  { kind, payments, restrictions }: ListingSnapshot,
  eligibleConcerns: readonly Concern[],
): number {
  const isForAdults = restrictions.includes('adultsOnly') || restrictions.includes('seniorsOnly');
  return (
    toMask(eligibleConcerns) |
    toMask(PROVIDER_TYPES.filter((providerType) => providerType === kind)) |
    toMask(payments.length > 0 ? payments : PAYMENTS) |
    toMask(isForAdults ? [] : ['acceptsMinors'])
  );
}

/** Returns a test for one of the concerns, one of the provider types, one of the payments, and the age. */
export function createEligibilityCheck(request: CareSearchRequest): (eligibilityMask: number) => boolean {
  const concernMask = toMask(request.concerns);
  const providerTypeMask = toMask(request.providerTypes);
  const paymentMask = toMask(request.payments.length > 0 ? request.payments : PAYMENTS);
  const ageMask = toMask(request.flags.includes('minor') ? ['acceptsMinors'] : []);
  return (mask) =>
    (mask & concernMask) !== 0 &&
    (mask & providerTypeMask) !== 0 &&
    (mask & paymentMask) !== 0 &&
    (mask & ageMask) === ageMask;
}
