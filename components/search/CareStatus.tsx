import { useTranslation } from 'react-i18next';
import type { CareFieldsProps } from './CareFilterFields';
import { ConcernHelplines } from './ConcernHelplines';
import { SearchError } from './SearchError';
import { SearchProgress } from './SearchProgress';
import { LineCard } from '@/components/crisis/LineCard';
import { Button } from '@/components/ui/Button';
import { StatusView } from '@/components/ui/StatusView';
import { REFERRAL_LINE_ID } from '@/constants/hotlines';
import { MAX_RADIUS_MI } from '@/constants/search';
import type { Concern } from '@/domain/enums';
import { hasCareFilters, UNFILTERED_CARE_CRITERIA } from '@/domain/searchCriteria';
import { useLine } from '@/hooks/useBundle';
import type { ListingSearch } from '@/hooks/useListingSearch';

interface CareStatusProps extends CareFieldsProps {
  search: ListingSearch;
  onEditSearch: () => void;
}

/** The referral line, for a search that has nothing to show, and then the concerns' own helplines. */
function FallbackHelplines({ concerns }: { concerns: Concern[] }) {
  const line = useLine(REFERRAL_LINE_ID);
  return (
    <>
      {line && <LineCard line={line} />}
      <ConcernHelplines concerns={concerns} excludedLineId={REFERRAL_LINE_ID} />
    </>
  );
}

/** The state of the care search, shown between its summary and the listings. */
export function CareStatus({ search, criteria, onChange, onEditSearch }: CareStatusProps) {
  const { t } = useTranslation();
  const { status, listings } = search;

  if (status === 'offline' || status === 'unreachable' || status === 'rateLimited') {
    return (
      <>
        <SearchError failure={status} search={search} />
        <FallbackHelplines concerns={criteria.concerns} />
      </>
    );
  }
  if (status !== 'success' || listings.length > 0) {
    return (
      <>
        <SearchProgress search={search} callAheadDescription={t('care.callAheadDescription')} />
        {listings.length > 0 && <ConcernHelplines concerns={criteria.concerns} />}
      </>
    );
  }
  if (criteria.radiusMi < MAX_RADIUS_MI) {
    const expandSearchRadius = () => onChange({ radiusMi: MAX_RADIUS_MI });
    return (
      <>
        <StatusView icon="map" title={t('care.emptyTitle')} description={t('care.emptyDescription')}>
          <Button
            isFilled
            label={t('care.expandRadius', { miles: MAX_RADIUS_MI })}
            onPress={expandSearchRadius}
          />
          <Button label={t('care.changeSearch')} onPress={onEditSearch} />
        </StatusView>
        <ConcernHelplines concerns={criteria.concerns} />
      </>
    );
  }
  const hasFilters = hasCareFilters(criteria);
  return (
    <>
      <StatusView icon="map" title={t('care.emptyTitle')} description={t('care.emptyAtMaxDescription')}>
        {hasFilters && (
          <Button
            isFilled
            label={t('care.removeFilters')}
            onPress={() => onChange(UNFILTERED_CARE_CRITERIA)}
          />
        )}
        <Button isFilled={!hasFilters} label={t('care.changeSearch')} onPress={onEditSearch} />
      </StatusView>
      <FallbackHelplines concerns={criteria.concerns} />
    </>
  );
}
