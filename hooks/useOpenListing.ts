import { useGuardedRouter } from './useGuardedRouter';
import { useSearchSession, type SelectedListing } from './useSearchSession';

/** Returns a function that opens the detail screen. The listing travels in memory, never in the route. */
export function useOpenListing(): (selectedListing: SelectedListing) => void {
  const { selectListing } = useSearchSession();
  const { pushRoute } = useGuardedRouter();
  return (selectedListing) => {
    selectListing(selectedListing);
    pushRoute('/listing');
  };
}
