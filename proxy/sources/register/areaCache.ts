import { LRUCache } from 'lru-cache';
import { linkSharedPhoneGroups, type Provider } from '../../search/provider';
import { compareProviders } from '../../search/ranking';
import type { RegisterPage } from './parsePage';
import { getQueryKey, LATER_PAGE_SKIPS, TERMS, ZIP_LENGTH, type RegisterQuery } from './queries';

const MAX_AGE_MS = 24 * 60 * 60 * 1000;
const SHORTEST_PREFIX_LENGTH = 3;
/** The bound of each of the two caches. They mostly refer to the same records. */
const DEFAULT_MAX_RECORD_COUNT = 100_000;

export interface Area {
  /** The providers of one ZIP, in result order. */
  providers: Provider[];
  /** False when a page that could hold more providers is missing. */
  isComplete: boolean;
}

interface CachedPage extends RegisterPage {
  expiresAt: number;
}

interface Coverage {
  pages: CachedPage[];
  missingQueries: RegisterQuery[];
}

/** Holds the register's pages, and the ZIP areas assembled from them, for 24 hours. */
export class AreaCache {
  private readonly pages: LRUCache<string, CachedPage>;
  private readonly areas: LRUCache<string, Area & { expiresAt: number }>;

  constructor(maxRecordCount = DEFAULT_MAX_RECORD_COUNT) {
    this.pages = new LRUCache({ maxSize: maxRecordCount });
    this.areas = new LRUCache({ maxSize: maxRecordCount });
  }

  addPage(query: RegisterQuery, page: RegisterPage): void {
    const cachedPage = { ...page, expiresAt: Date.now() + MAX_AGE_MS };
    this.pages.set(getQueryKey(query), cachedPage, { size: page.providers.length + 1 });
  }

  /** Returns a complete area that `assembleArea` built earlier. */
  getArea(zip: string): Area | undefined {
    const area = this.areas.get(zip);
    return area && area.expiresAt > Date.now() ? area : undefined;
  }

  /** Returns the queries that `zip` needs next. Their pages can reveal that it needs more. */
  findMissingQueries(zip: string): RegisterQuery[] {
    if (this.getArea(zip)) return [];
    return TERMS.flatMap((term) => this.findCoverage(zip, term).missingQueries);
  }

  /** Builds an area from the cached pages, and caches it when it is complete. */
  assembleArea(zip: string): Area {
    const coverages = TERMS.map((term) => this.findCoverage(zip, term));
    const pages = coverages.flatMap((coverage) => coverage.pages);
    // A provider appears once for each matching term and each of its offices in the ZIP.
    const providersById = new Map<string, Provider>();
    for (const page of pages) {
      for (const provider of page.providers) {
        if (provider.zip === zip && !providersById.has(provider.snapshot.id)) {
          providersById.set(provider.snapshot.id, provider);
        }
      }
    }

    const providers = [...providersById.values()].sort(compareProviders);
    linkSharedPhoneGroups(providers);
    const area = {
      providers,
      isComplete: coverages.every((coverage) => coverage.missingQueries.length === 0),
      expiresAt: Math.min(...pages.map((page) => page.expiresAt)),
    };
    if (area.isComplete) this.areas.set(zip, area, { size: providers.length + 1 });
    return area;
  }

  private getPage(query: RegisterQuery): CachedPage | undefined {
    const page = this.pages.get(getQueryKey(query));
    return page && page.expiresAt > Date.now() ? page : undefined;
  }

  /** Uses the shortest ZIP prefix whose first page is not full. Only a five-digit query is paged. */
  private findCoverage(zip: string, term: string): Coverage {
    for (let length = SHORTEST_PREFIX_LENGTH; length < ZIP_LENGTH; length += 1) {
      const query = { term, zipPrefix: zip.slice(0, length), skip: 0 };
      const page = this.getPage(query);
      if (!page) return { pages: [], missingQueries: [query] };
      if (!page.isFull) return { pages: [page], missingQueries: [] };
    }

    const coverage: Coverage = { pages: [], missingQueries: [] };
    for (const skip of [0, ...LATER_PAGE_SKIPS]) {
      const query = { term, zipPrefix: zip, skip };
      const page = this.getPage(query);
      if (page) {
        coverage.pages.push(page);
      } else {
        coverage.missingQueries.push(query);
      }
      // After a full first page, the later pages are requested together to save round trips.
      if (page ? !page.isFull : skip === 0) break;
    }
    return coverage;
  }
}
