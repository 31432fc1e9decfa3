import type { LocatorSource } from '../sources/locator/locatorSource';
import type { RegisterSource } from '../sources/register/registerSource';
import { createCriteria } from './criteria';
import { compareMatches, type Match, type SourceResult } from './ranking';
import { searchLocator } from './searchLocator';
import type { SearchPlan } from './searchPlan';
import { searchRegister } from './searchRegister';
import { MAX_PAGE, MAX_RADIUS_MI, PAGE_SIZE } from '@/constants/search';
import type { SearchResponse } from '@/domain/listing';
import type { SearchRequest } from '@/domain/searchRequest';

export interface Sources {
  locator: LocatorSource;
  register: RegisterSource;
}

export interface ResultPage extends Omit<SearchResponse, 'listings'> {
  matches: Match[];
}

/** Searches the sources concurrently, so that a slow one takes no time from the other. */
function searchSources(request: SearchRequest, sources: Sources, plan: SearchPlan): Promise<SourceResult>[] {
  if (request.path === 'urgent') return [searchLocator(sources.locator, 'urgent', plan)];
  const registerResult = searchRegister(sources.register, plan);
  // Every locator listing on the care path is a clinic.
  return request.providerTypes.includes('clinic')
    ? [registerResult, searchLocator(sources.locator, 'care', plan)]
    : [registerResult];
}

/** Returns one page of matches from the data that the sources supply by `deadlineAt`. */
export async function runSearch(
  request: SearchRequest,
  sources: Sources,
  deadlineAt: number,
): Promise<ResultPage> {
  const endIndex = request.page * PAGE_SIZE;
  const results = await Promise.all(
    searchSources(request, sources, {
      origin: { lat: request.lat, lon: request.lon },
      radiusMi: request.path === 'urgent' ? MAX_RADIUS_MI : request.radiusMi,
      criteria: createCriteria(request),
      minimumCount: endIndex + 1,
      deadlineAt,
    }),
  );
  const matches = new Array<Match>().concat(...results.map((result) => result.matches)).sort(compareMatches);
  return {
    matches: matches.slice(endIndex - PAGE_SIZE, endIndex),
    page: request.page,
    hasMore: matches.length > endIndex && request.page < MAX_PAGE,
    partial: results.some((result) => result.isPartial),
  };
}
