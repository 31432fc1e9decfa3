import { postSearch, type SearchFailure, type SearchResult } from './searchClient';
import type { Listing } from '@/domain/listing';
import type { SearchQuery } from '@/domain/searchCriteria';
import { createStore } from '@/utils/store';

export interface ListingSearchState {
  status: 'idle' | 'loading' | 'success' | SearchFailure;
  nextPageStatus: 'idle' | 'loading' | SearchFailure;
  listings: Listing[];
  page: number;
  hasMore: boolean;
  partial: boolean;
}

const INITIAL_STATE: ListingSearchState = {
  status: 'idle',
  nextPageStatus: 'idle',
  listings: [],
  page: 0,
  hasMore: false,
  partial: false,
};

/** Holds the pages of one search in memory. It stays idle when `query` is null. */
export function createListingSearch(proxyUrl: string, query: SearchQuery | null) {
  const { getState, updateState, subscribe } = createStore(INITIAL_STATE);
  let latestRequestId = 0;

  /** Returns null when there is no query, or when a later request superseded this one. */
  async function fetchPage(
    page: number,
    pendingState: Partial<ListingSearchState>,
  ): Promise<SearchResult | null> {
    if (query === null) return null;
    const requestId = ++latestRequestId;
    updateState(pendingState);
    const result = await postSearch(proxyUrl, { ...query, page });
    return requestId === latestRequestId ? result : null;
  }

  async function loadFirstPage(): Promise<void> {
    const result = await fetchPage(1, { ...INITIAL_STATE, status: 'loading' });
    if (result === null) return;
    if (result.kind !== 'success') {
      updateState({ status: result.kind });
      return;
    }

    // With a source missing, an empty page does not show that nothing is nearby.
    const isInconclusive = result.response.partial && result.response.listings.length === 0;
    updateState({ ...result.response, status: isInconclusive ? 'unreachable' : 'success' });
  }

  async function loadNextPage(): Promise<void> {
    const { page, partial, listings, nextPageStatus } = getState();
    if (nextPageStatus === 'loading') return;
    const result = await fetchPage(page + 1, { nextPageStatus: 'loading' });
    if (result === null) return;
    if (result.kind !== 'success') {
      updateState({ nextPageStatus: result.kind });
      return;
    }

    if (result.response.partial !== partial) {
      // A source that failed or recovered can shift every page boundary. Page 1 is unchanged when the
      // proxy's cache covers it, and restarting there would make the next page unreachable.
      const firstPageResult = await fetchPage(1, {});
      if (firstPageResult === null) return;
      if (firstPageResult.kind === 'success' && firstPageResult.response.partial !== partial) {
        updateState({ ...firstPageResult.response, nextPageStatus: 'idle' });
        return;
      }
    }

    const loadedIds = new Set(listings.map(({ id }) => id));
    const newListings = result.response.listings.filter(({ id }) => !loadedIds.has(id));
    updateState({
      ...result.response,
      listings: [...listings, ...newListings],
      partial: partial || result.response.partial,
      nextPageStatus: 'idle',
    });
  }

  /** Loads the first page unless it is loading or loaded. */
  async function ensureFirstPage(): Promise<void> {
    const { status } = getState();
    if (status !== 'loading' && status !== 'success') await loadFirstPage();
  }

  return { getState, subscribe, loadFirstPage, loadNextPage, ensureFirstPage };
}
