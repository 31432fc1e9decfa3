import type { SearchPlan } from '../../search/searchPlan';
import { iterateNearestZips } from '../../search/zipIndex';
import { waitWithDeadline } from '../waitWithDeadline';
import type { Area } from './areaCache';
import { getQueryKey } from './queries';
import type { RegisterSource } from './registerSource';

const MAX_REQUESTS_IN_FLIGHT = 16;
/** After this many failures a search sends no more requests and reads only the cache. */
const MAX_FAILURE_COUNT = 8;

/** Loads ZIP areas for one search. While it waits for one ZIP, it fetches ahead for the next nearest. */
export class AreaLoader {
  private readonly pendingLoads = new Map<string, Promise<void>>();
  private readonly failedKeys = new Set<string>();
  private unloadedZips: Set<string> | undefined;

  constructor(
    private readonly register: RegisterSource,
    private readonly scope: Pick<SearchPlan, 'origin' | 'radiusMi' | 'deadlineAt'>,
  ) {}

  /** Returns the area, which is incomplete after a failure or the deadline. Call it nearest ZIP first. */
  async loadArea(zip: string): Promise<Area> {
    const { cache } = this.register;
    const { deadlineAt } = this.scope;
    while (Date.now() < deadlineAt) {
      const missingKeys = cache.findMissingQueries(zip).map(getQueryKey);
      if (missingKeys.every((key) => this.failedKeys.has(key))) break;
      this.startRequests(zip);
      if (this.isFailureLimitReached() && !missingKeys.some((key) => this.pendingLoads.has(key))) break;
      await waitWithDeadline(Promise.race(this.pendingLoads.values()), deadlineAt);
    }
    return cache.getArea(zip) ?? cache.assembleArea(zip);
  }

  private isFailureLimitReached(): boolean {
    return this.failedKeys.size >= MAX_FAILURE_COUNT;
  }

  /** Fills the free request slots with the missing queries of `requiredZip`, then of the nearest ZIPs. */
  private startRequests(requiredZip: string): void {
    if (this.isFailureLimitReached()) return;
    const { origin, radiusMi } = this.scope;
    this.unloadedZips ??= new Set(Array.from(iterateNearestZips(origin, radiusMi), ({ item }) => item.zip));

    for (const zip of [requiredZip, ...this.unloadedZips]) {
      const queries = this.register.cache.findMissingQueries(zip);
      if (queries.length === 0) this.unloadedZips.delete(zip);
      for (const query of queries) {
        if (this.pendingLoads.size >= MAX_REQUESTS_IN_FLIGHT) return;
        const key = getQueryKey(query);
        if (this.pendingLoads.has(key) || this.failedKeys.has(key)) continue;
        const load = this.register.loadPage(query).then((isLoaded) => {
          this.pendingLoads.delete(key);
          if (!isLoaded) this.failedKeys.add(key);
        });
        this.pendingLoads.set(key, load);
      }
    }
  }
}
