import { createContext, useEffect, useMemo, useState, type PropsWithChildren } from 'react';
import { useRequiredContext } from './useRequiredContext';
import type { Listing, ListingSnapshot } from '@/domain/listing';
import type { ListingNote } from '@/domain/listingNotes';
import {
  INITIAL_CARE_CRITERIA,
  INITIAL_URGENT_CRITERIA,
  type CareCriteria,
  type UrgentCriteria,
} from '@/domain/searchCriteria';

export interface SelectedListing {
  listing: Listing | ListingSnapshot;
  notes: ListingNote[];
}

interface SearchSessionState {
  urgentCriteria: UrgentCriteria;
  careCriteria: CareCriteria;
  selectedListing: SelectedListing | null;
}

interface SearchSession extends SearchSessionState {
  updateUrgentCriteria: (changes: Partial<UrgentCriteria>) => void;
  updateCareCriteria: (changes: Partial<CareCriteria>) => void;
  selectListing: (selectedListing: SelectedListing) => void;
  clearSession: () => void;
}

const INITIAL_STATE: SearchSessionState = {
  urgentCriteria: INITIAL_URGENT_CRITERIA,
  careCriteria: INITIAL_CARE_CRITERIA,
  selectedListing: null,
};

const SearchSessionContext = createContext<SearchSession | null>(null);

/** Holds the criteria and location in memory. They never reach storage or route parameters. */
export function SearchSessionProvider({ children }: PropsWithChildren) {
  const [state, setState] = useState(INITIAL_STATE);

  const actions = useMemo<Omit<SearchSession, keyof SearchSessionState>>(
    () => ({
      updateUrgentCriteria: (changes) =>
        setState((current) => ({ ...current, urgentCriteria: { ...current.urgentCriteria, ...changes } })),
      updateCareCriteria: (changes) =>
        setState((current) => ({ ...current, careCriteria: { ...current.careCriteria, ...changes } })),
      selectListing: (selectedListing) => setState((current) => ({ ...current, selectedListing })),
      clearSession: () => setState(INITIAL_STATE),
    }),
    [],
  );

  const session = useMemo(() => ({ ...state, ...actions }), [state, actions]);
  return <SearchSessionContext value={session}>{children}</SearchSessionContext>;
}

export function useSearchSession(): SearchSession {
  return useRequiredContext(SearchSessionContext, 'SearchSessionProvider');
}

/** Clears the session when the calling screen leaves the stack, by Back, swipe or the hardware button. */
export function useClearSessionOnUnmount(): void {
  const { clearSession } = useSearchSession();
  useEffect(() => clearSession, [clearSession]);
}
