import { useTranslation } from 'react-i18next';
import { ListingSkeleton } from '@/components/listings/ListingSkeleton';
import { Notice } from '@/components/ui/Notice';
import { RetryButton } from '@/components/ui/RetryButton';
import type { ListingSearch } from '@/hooks/useListingSearch';

const SKELETON_CARD_COUNT = 3;

interface SearchProgressProps {
  search: ListingSearch;
  callAheadDescription: string;
}

/** What precedes the listings while they load and once they have: the reminder and the partial notice. */
export function SearchProgress({ search, callAheadDescription }: SearchProgressProps) {
  const { t } = useTranslation();
  const isLoading = search.status === 'loading';
  if (!isLoading && search.listings.length === 0) return null;
  return (
    <>
      <Notice icon="callAhead" title={t('search.callAhead')} description={callAheadDescription} />
      {isLoading && <ListingSkeleton cardCount={SKELETON_CARD_COUNT} />}
      {search.partial && (
        <Notice
          isAlert
          icon="warning"
          title={t('search.partial')}
          description={t('search.partialDescription')}
        >
          <RetryButton onPress={search.retrySearch} />
        </Notice>
      )}
    </>
  );
}
