import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { RetryButton } from '@/components/ui/RetryButton';
import { StatusView } from '@/components/ui/StatusView';
import type { ListingSearch } from '@/hooks/useListingSearch';
import type { SearchFailure } from '@/services/searchClient';
import { joinParts } from '@/utils/text';

interface SearchErrorProps extends PropsWithChildren {
  failure: SearchFailure | 'offline';
  search: ListingSearch;
}

/** `children` are further actions under Retry. */
export function SearchError({ failure, search, children }: SearchErrorProps) {
  const { t } = useTranslation();
  const description = joinParts([search.partial && t('search.partial'), t('search.lifelineStillWorks')], ' ');
  return (
    <StatusView
      icon={failure === 'rateLimited' ? 'clock' : 'offline'}
      title={t(`search.${failure}`)}
      description={description}
    >
      <RetryButton isFilled onPress={search.retrySearch} />
      {children}
    </StatusView>
  );
}
