import { StyleSheet, View } from 'react-native';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import type { Listing, ListingSnapshot } from '@/domain/listing';
import { useAccent } from '@/hooks/useAccent';
import { useListingLabels } from '@/hooks/useListingLabels';
import { commonStyles } from '@/styles/common';

/** The kind of a listing, and its distance when it comes from a search. */
export function ListingSummaryRow({ listing }: { listing: Listing | ListingSnapshot }) {
  const accent = useAccent();
  const { formatKind, formatDistance } = useListingLabels();
  return (
    <View style={[commonStyles.wrappingRow, styles.row]}>
      <Tag accent={accent} label={formatKind(listing)} />
      {'distanceMi' in listing && (
        <Text variant="smallStrong" color="heading">
          {formatDistance(listing)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between' },
});
