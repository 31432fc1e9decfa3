import { Redirect } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ListingList } from '@/components/listings/ListingList';
import { CareStatus } from '@/components/search/CareStatus';
import { CareSummary } from '@/components/search/CareSummary';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { TextButton } from '@/components/ui/TextButton';
import { buildCareQuery } from '@/domain/searchCriteria';
import { useGuardedRouter } from '@/hooks/useGuardedRouter';
import { useListingSearch } from '@/hooks/useListingSearch';
import { useClearSessionOnUnmount, useSearchSession } from '@/hooks/useSearchSession';

export default function CareResultsRoute() {
  const { t } = useTranslation();
  const { careCriteria: criteria, updateCareCriteria } = useSearchSession();
  const { pushRoute } = useGuardedRouter();
  const query = useMemo(() => buildCareQuery(criteria), [criteria]);
  const search = useListingSearch(query);
  useClearSessionOnUnmount();
  if (query === null || criteria.location === null) return <Redirect href="/care" />;

  const editSearch = () => pushRoute('/care/edit');
  return (
    <Screen
      accent="care"
      header={
        <ScreenHeader>
          <TextButton label={t('care.changeSearch')} onPress={editSearch} />
        </ScreenHeader>
      }
    >
      <ListingList
        // FlashList keeps its scroll position, so each search gets a new list that starts at the top.
        key={JSON.stringify(query)}
        search={search}
        searchContext={{ stateCode: criteria.location.stateCode, language: criteria.language }}
      >
        <CareSummary criteria={criteria} />
        <CareStatus
          search={search}
          criteria={criteria}
          onChange={updateCareCriteria}
          onEditSearch={editSearch}
        />
      </ListingList>
    </Screen>
  );
}
