import { AreaLoader } from '../sources/register/areaLoader';
import type { RegisterSource } from '../sources/register/registerSource';
import type { Provider } from './provider';
import { toCollapsedMatch, TIERS, type Match, type SourceResult } from './ranking';
import type { SearchPlan } from './searchPlan';
import { iterateNearestZips } from './zipIndex';

/**
 * Reads ZIP areas nearest first until `minimumCount` matches precede every unread ZIP. The criteria decide
 * only where it stops. They never reach the loader, which chooses the requests and their order.
 */
export async function searchRegister(register: RegisterSource, plan: SearchPlan): Promise<SourceResult> {
  const { origin, radiusMi, criteria, minimumCount } = plan;
  const loader = new AreaLoader(register, plan);
  const matches: Match[] = [];
  let isPartial = false;
  let previousDistanceMi = 0;

  for (const { item, distanceMi } of iterateNearestZips(origin, radiusMi)) {
    if (matches.length >= minimumCount && distanceMi > previousDistanceMi) break;
    previousDistanceMi = distanceMi;

    const area = register.cache.getArea(item.zip) ?? (await loader.loadArea(item.zip));
    isPartial ||= !area.isComplete;
    const toMatch = (provider: Provider): Match | null =>
      criteria.isMatch(provider) ? { provider, tier: TIERS.standard, distanceMi, sharedPhoneCount: 0 } : null;
    // A provider that follows `minimumCount` matches of its own ZIP cannot be on the requested page.
    const maxMatchCount = matches.length + minimumCount;
    for (const provider of area.providers) {
      const match = toCollapsedMatch(provider, toMatch);
      if (match) matches.push(match);
      if (matches.length === maxMatchCount) break;
    }
  }
  return { matches, isPartial };
}
