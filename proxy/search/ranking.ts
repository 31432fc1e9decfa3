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

/** Orders by tier, distance, newest `dataDate`, then id. */
export function compareMatches(first: Match, second: Match): number {
  return (
    first.tier - second.tier ||
    first.distanceMi - second.distanceMi ||
    compareStrings(second.provider.snapshot.dataDate, first.provider.snapshot.dataDate) ||
    compareStrings(first.provider.snapshot.id, second.provider.snapshot.id)
  );
}

/** Returns the first match of a shared-phone group with the count of its other matches, or null. */
export function collapseGroup(
  group: readonly Provider[],
  toMatch: (provider: Provider) => Match | null,
): Match | null {
  let firstMatch: Match | null = null;
  let matchCount = 0;
  for (const provider of group) {
    const match = toMatch(provider);
    if (!match) continue;
    matchCount += 1;
    if (!firstMatch || compareMatches(match, firstMatch) < 0) firstMatch = match;
  }
  if (firstMatch) firstMatch.sharedPhoneCount = matchCount - 1;
  return firstMatch;
}
