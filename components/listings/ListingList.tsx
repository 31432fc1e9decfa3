import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { PropsWithChildren, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListingCard } from './ListingCard';
import { PagingFooter } from './PagingFooter';
import { LabelledDivider } from '@/components/ui/LabelledDivider';
import type { Listing } from '@/domain/listing';
import { getResultNotes, type SearchContext } from '@/domain/listingNotes';
import type { ListingSearch } from '@/hooks/useListingSearch';
import { useNow } from '@/hooks/useNow';
import { commonStyles } from '@/styles/common';
import { contentColumn, spacing } from '@/styles/layout';

interface ListingListProps extends PropsWithChildren {
  search: ListingSearch;
  searchContext: SearchContext;
  listRef?: Ref<FlashListRef<Listing>>;
}

/** The scrolling content of a results screen: `children`, then the loaded listings and the paging row. */
export function ListingList({ search, searchContext, listRef, children }: ListingListProps) {
  const { t } = useTranslation();
  const now = useNow();
  const { listings } = search;

  return (
    <FlashList
      ref={listRef}
      data={listings}
      keyExtractor={({ id }) => id}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={<View style={[commonStyles.stack, styles.row]}>{children}</View>}
      ListFooterComponent={
        <View style={styles.row}>{listings.length > 0 && <PagingFooter search={search} />}</View>
      }
      renderItem={({ item, index }) => (
        <View style={[commonStyles.stack, styles.row]}>
          {listings[index - 1]?.isConfirmedMatch && !item.isConfirmedMatch && (
            <LabelledDivider label={t('care.moreOptions')} />
          )}
          <ListingCard
            listing={item}
            notes={getResultNotes(item, searchContext, now)}
            requestedLanguage={searchContext.language}
          />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: { ...contentColumn, paddingBottom: spacing.md },
});
