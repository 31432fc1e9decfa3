import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LocationField } from './LocationField';
import { NearbyShortcut } from './NearbyShortcut';
import { NearbyStatus } from './NearbyStatus';
import { LineCardList } from '@/components/crisis/LineCard';
import { NationalLinesSection } from '@/components/crisis/NationalLinesSection';
import { ListingList } from '@/components/listings/ListingList';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { MAX_RADIUS_MI } from '@/constants/search';
import type { Situation } from '@/domain/enums';
import { matchUrgentLines } from '@/domain/lines/matching';
import type { Listing } from '@/domain/listing';
import { buildUrgentQuery } from '@/domain/searchCriteria';
import { AccentContext } from '@/hooks/useAccent';
import { useBundle } from '@/hooks/useBundle';
import { useListingSearch } from '@/hooks/useListingSearch';
import { useLocationInput } from '@/hooks/useLocationInput';
import { useClearSessionOnUnmount, useSearchSession } from '@/hooks/useSearchSession';
import { useSectionScroll } from '@/hooks/useSectionScroll';
import { useServices } from '@/hooks/useServices';
import { commonStyles } from '@/styles/common';
import { spacing } from '@/styles/layout';

export function UrgentResultsScreen({ situation }: { situation: Situation }) {
  const { t } = useTranslation();
  const { moveAccessibilityFocus } = useServices();
  const { urgentCriteria: criteria, updateUrgentCriteria } = useSearchSession();

  const search = useListingSearch(useMemo(() => buildUrgentQuery(criteria), [criteria]));
  const { listRef, recordSectionOffset, scrollToSection } = useSectionScroll<Listing>();
  const locationInput = useLocationInput(criteria.location, (location) => {
    updateUrgentCriteria({ location });
    if (location !== null) scrollToSection();
  });
  const nearbyTitleRef = useRef<View>(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  useClearSessionOnUnmount();

  // The order is fixed when the screen opens, so that no card moves under the user's finger.
  const [openedAt] = useState(() => new Date());
  const stateCode = criteria.location?.stateCode ?? null;
  const { nationalLines, stateLines } = matchUrgentLines(
    useBundle().lines,
    { situation, flags: criteria.flags, stateCode },
    openedAt,
  );
  const isOverdose = situation === 'overdose';

  function jumpToNearby(): void {
    scrollToSection();
    if (nearbyTitleRef.current) moveAccessibilityFocus(nearbyTitleRef.current);
  }

  return (
    <Screen
      accent="urgent"
      header={<ScreenHeader>{!isOverdose && <NearbyShortcut onPress={jumpToNearby} />}</ScreenHeader>}
    >
      <View
        style={commonStyles.fill}
        onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
      >
        <ListingList listRef={listRef} search={search} searchContext={{ stateCode, language: '' }}>
          <NationalLinesSection situation={situation} forWhom={criteria.forWhom} lines={nationalLines} />
          <View
            onLayout={recordSectionOffset}
            // Without listings below it, the section needs the viewport's height to scroll to the top.
            style={[
              commonStyles.stack,
              styles.nearbySection,
              search.listings.length === 0 && { minHeight: viewportHeight },
            ]}
          >
            <View ref={nearbyTitleRef} accessible role="heading">
              <Text variant="section" color="heading">
                {t('urgent.nearbyTitle')}
              </Text>
            </View>
            {locationInput.locationQuery === '' && (
              <Text variant="small">{t('urgent.nearbyDescription', { miles: MAX_RADIUS_MI })}</Text>
            )}
            <LocationField
              input={locationInput}
              onFocusChange={(isFocused) => isFocused && scrollToSection()}
            />
            <LineCardList lines={stateLines} />
            {isOverdose && (
              <AccentContext value="emergency">
                <Notice
                  icon="warning"
                  title={t('urgent.overdoseWarning')}
                  description={t('urgent.overdoseWarningDescription')}
                />
              </AccentContext>
            )}
            <NearbyStatus search={search} criteria={criteria} />
          </View>
        </ListingList>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  nearbySection: { paddingTop: spacing.sm },
});
