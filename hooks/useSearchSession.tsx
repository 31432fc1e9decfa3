import { createContext, useCallback, useEffect, useMemo, useState, type PropsWithChildren } from 'react';
import { useDisplay } from './useDisplay';
import { useRequiredContext } from './useRequiredContext';
import type { Listing, ListingSnapshot } from '@/domain/listing';
import type { ListingNote } from '@/domain/listingNotes';
import {
  createInitialCareCriteria,
  INITIAL_URGENT_CRITERIA,
  type CareCriteria,
  type UrgentCriteria,
} from '@/domain/searchCriteria';

export interface SelectedListing {
  listing: Listing | ListingSnapshot;
  notes: ListingNote[];
}

interface SearchSession {
  urgentCriteria: UrgentCriteria;
  careCriteria: CareCriteria;
  selectedListing: SelectedListing | null;
  updateUrgentCriteria: (changes: Partial<UrgentCriteria>) => void;
  updateCareCriteria: (changes: Partial<CareCriteria>) => void;
  selectListing: (selectedListing: SelectedListing) => void;
  clearSession: () => void;
}

const SearchSessionContext = createContext<SearchSession | null>(null);

/** Holds the criteria and location in memory. They never reach storage or route parameters. */
export function SearchSessionProvider({ children }: PropsWithChildren) {
  const { locale } = useDisplay();
  const [urgentCriteria, setUrgentCriteria] = useState(INITIAL_URGENT_CRITERIA);
  const [careChanges, setCareChanges] = useState<Partial<CareCriteria>>({});
  const [selectedListing, selectListing] = useState<SelectedListing | null>(null);
  const careCriteria = useMemo(
    () => ({ ...createInitialCareCriteria(locale), ...careChanges }),
    [locale, careChanges],
  );

  const clearSession = useCallback(() => {
    setUrgentCriteria(INITIAL_URGENT_CRITERIA);
    setCareChanges({});
    selectListing(null);
  }, []);

  const session: SearchSession = {
    urgentCriteria,
    careCriteria,
    selectedListing,
    updateUrgentCriteria: (changes) => setUrgentCriteria((current) => ({ ...current, ...changes })),
    updateCareCriteria: (changes) => setCareChanges((current) => ({ ...current, ...changes })),
    selectListing,
    clearSession,
  };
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
