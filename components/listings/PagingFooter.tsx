import { useTranslation } from 'react-i18next';
import { ListingSkeleton } from './ListingSkeleton';
import { Button } from '@/components/ui/Button';
import { LabelledDivider } from '@/components/ui/LabelledDivider';
import { Notice } from '@/components/ui/Notice';
import { RetryButton } from '@/components/ui/RetryButton';
import type { ListingSearch } from '@/hooks/useListingSearch';

export function PagingFooter({
  search: { hasMore, partial, nextPageStatus, loadNextPage },
}: {
  search: ListingSearch;
}) {
  const { t } = useTranslation();
  if (!hasMore)
    return <LabelledDivider label={t(partial ? 'search.partialDescription' : 'search.endOfResults')} />;
  if (nextPageStatus === 'idle')
    return <Button icon="expand" label={t('search.showMore')} onPress={loadNextPage} />;
  if (nextPageStatus === 'loading') return <ListingSkeleton cardCount={1} />;
  return (
    <Notice
      isAlert
      icon="offline"
      title={t(`search.${nextPageStatus}`)}
      description={t('search.lifelineStillWorks')}
    >
      <RetryButton onPress={loadNextPage} />
    </Notice>
  );
}
