import type { FacilityIndex } from '../sources/locator/facilityIndex';
import type { LocatorSource } from '../sources/locator/locatorSource';
import type { Criteria } from './criteria';
import type { Provider } from './provider';
import { toCollapsedMatch, TIERS, type Match, type SourceResult, type Tier } from './ranking';
import type { SearchPlan } from './searchPlan';
import { calculateDistanceMi } from '@/domain/geo/distance';
import type { SearchRequest } from '@/domain/searchRequest';

function getTier(provider: Provider, criteria: Criteria): Tier {
  if (provider.snapshot.lat === null) return TIERS.unknownDistance;
  return criteria.isConfirmed?.(provider) ? TIERS.confirmed : TIERS.standard;
}

function findMatches(
  index: FacilityIndex,
  { origin, radiusMi, criteria, minimumCount }: SearchPlan,
): Match[] {
  function toMatch(provider: Provider): Match | null {
    const distanceMi = calculateDistanceMi(origin, provider);
    if (distanceMi > radiusMi || !criteria.isMatch(provider)) return null;
    return { provider, tier: getTier(provider, criteria), distanceMi, sharedPhoneCount: 0 };
  }

  const matches: Match[] = [];
  for (const tier of Object.values(TIERS)) {
    if (tier === TIERS.confirmed && !criteria.isConfirmed) continue;
    const rings = (
      tier === TIERS.unknownDistance ? index.withoutCoordinates : index.withCoordinates
    ).iterateRings(
      origin,
      radiusMi,
      (provider) => criteria.isMatch(provider) && getTier(provider, criteria) === tier,
    );
    for (const ring of rings) {
      for (const { item } of ring) {
        const match = toCollapsedMatch(item, toMatch);
        if (match) matches.push(match);
      }
      if (matches.length >= minimumCount) return matches;
    }
  }
  return matches;
}

export async function searchLocator(
  locator: LocatorSource,
  path: SearchRequest['path'],
  plan: SearchPlan,
): Promise<SourceResult> {
  const isLoaded = await locator.loadArea(plan.origin, plan.radiusMi, plan.deadlineAt);
  return { matches: findMatches(locator.getIndex(path), plan), isPartial: !isLoaded };
}
