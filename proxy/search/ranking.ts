import type { Provider } from './provider';

/** The groups of a result list, in display order. */
export const TIERS = { confirmed: 0, standard: 1, unknownDistance: 2 } as const;
export type Tier = (typeof TIERS)[keyof typeof TIERS];

export interface Match {
  provider: Provider;
  tier: Tier;
  /** Measured to the ZIP's centroid when the source has no coordinates. */
  distanceMi: number;
  sharedPhoneCount: number;
}

export interface SourceResult {
  /** Unsorted. Includes the source's first `minimumCount` matches, or all when there are fewer. */
  matches: Match[];
  /** True when data that could change those matches was unavailable. */
  isPartial: boolean;
}

function compareStrings(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** Orders providers at the same distance by newest `dataDate`, then id. */
export function compareProviders({ snapshot: first }: Provider, { snapshot: second }: Provider): number {
  return compareStrings(second.dataDate, first.dataDate) || compareStrings(first.id, second.id);
}

export function compareMatches(first: Match, second: Match): number {
  return (
    first.tier - second.tier ||
    first.distanceMi - second.distanceMi ||
    compareProviders(first.provider, second.provider)
  );
}

/** Returns the provider's match with its `sharedPhoneCount`, or null when a match in its group precedes it. */
export function toCollapsedMatch(
  provider: Provider,
  toMatch: (provider: Provider) => Match | null,
): Match | null {
  const match = toMatch(provider);
  if (!match || !provider.sharedPhoneGroup) return match;
  for (const member of provider.sharedPhoneGroup) {
    const memberMatch = member === provider ? null : toMatch(member);
    if (!memberMatch) continue;
    if (compareMatches(memberMatch, match) < 0) return null;
    match.sharedPhoneCount += 1;
  }
  return match;
}
