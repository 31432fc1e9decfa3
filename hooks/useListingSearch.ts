import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from './useAnnouncement';
import { useIsOffline } from './useIsOffline';
import { useServices } from './useServices';
import type { SearchQuery } from '@/domain/searchCriteria';
import { createListingSearch, type ListingSearchState } from '@/services/listingSearch';

export interface ListingSearch extends Omit<ListingSearchState, 'status'> {
  status: ListingSearchState['status'] | 'offline';
  /** Sends the request even when the device reports that it is offline. */
  retrySearch: () => void;
  loadNextPage: () => void;
}

/**
 * Runs `query`, which must be memoized, and runs it again when the connection returns.
 * Loaded results stay when the connection drops, and are released with the calling screen.
 */
export function useListingSearch(query: SearchQuery | null): ListingSearch {
  const { t } = useTranslation();
  const { proxyUrl } = useServices();
  const isOffline = useIsOffline();

  const search = useMemo(() => createListingSearch(proxyUrl, query), [proxyUrl, query]);
  const state = useSyncExternalStore(search.subscribe, search.getState);

  useEffect(() => {
    if (!isOffline) void search.ensureFirstPage();
  }, [search, isOffline]);

  useAnnouncement(
    state.listings.length > 0 ? t('search.resultCount', { total: state.listings.length }) : null,
  );

  const isWaitingForConnection = isOffline && state.status !== 'loading' && state.status !== 'success';
  return {
    ...state,
    status: isWaitingForConnection ? 'offline' : state.status,
    retrySearch: () => void search.loadFirstPage(),
    loadNextPage: () => void search.loadNextPage(),
  };
}
