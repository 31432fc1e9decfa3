import { useTranslation } from 'react-i18next';
import { SearchError } from './SearchError';
import { SearchProgress } from './SearchProgress';
import { LifelineCallButton } from '@/components/crisis/LifelineCallButton';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { RetryButton } from '@/components/ui/RetryButton';
import { StatusView } from '@/components/ui/StatusView';
import { MAX_RADIUS_MI } from '@/constants/search';
import { hasEligibleListing } from '@/domain/listingNotes';
import type { UrgentCriteria } from '@/domain/searchCriteria';
import { useExternalActions } from '@/hooks/useExternalActions';
import type { ListingSearch } from '@/hooks/useListingSearch';

function EmergencyRoomButton({ isFilled }: { isFilled?: boolean }) {
  const { t } = useTranslation();
  const { findEmergencyRoom } = useExternalActions();
  return (
    <Button isFilled={isFilled} icon="map" label={t('urgent.emergencyRoom')} onPress={findEmergencyRoom} />
  );
}

/** The state of the nearby search, shown between the location field and the listings. */
export function NearbyStatus({ search, criteria }: { search: ListingSearch; criteria: UrgentCriteria }) {
  const { t } = useTranslation();
  const { status, listings } = search;

  if (status === 'offline') {
    return (
      <Notice isAlert icon="offline" title={t('search.offline')} description={t('urgent.offlineDescription')}>
        {criteria.location !== null && <RetryButton onPress={search.retrySearch} />}
      </Notice>
    );
  }
  if (status === 'unreachable' || status === 'rateLimited') {
    return (
      <SearchError failure={status} search={search}>
        <EmergencyRoomButton />
      </SearchError>
    );
  }
  if (status === 'success' && listings.length === 0) {
    return (
      <StatusView
        icon="building"
        title={t('urgent.emptyTitle', { miles: MAX_RADIUS_MI })}
        description={t('urgent.emptyDescription')}
      >
        <EmergencyRoomButton isFilled />
        <LifelineCallButton />
      </StatusView>
    );
  }
  return (
    <>
      <SearchProgress search={search} callAheadDescription={t('urgent.callAheadDescription')} />
      {status === 'success' && !hasEligibleListing(listings, criteria.flags) && (
        <Notice
          icon="building"
          title={t('urgent.restrictedTitle')}
          description={t('urgent.emptyDescription')}
        >
          <EmergencyRoomButton />
        </Notice>
      )}
    </>
  );
}
