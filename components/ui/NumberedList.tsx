import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { useAccent } from '@/hooks/useAccent';
import { getAccentTint } from '@/styles/colors';
import { commonStyles } from '@/styles/common';
import { radii, sizes, spacing } from '@/styles/layout';

export function NumberedList({ items }: { items: string[] }) {
  const accent = useAccent();
  return (
    <View style={commonStyles.compactStack}>
      {items.map((item, index) => (
        <View key={item} accessible style={[commonStyles.row, styles.item]}>
          <View
            style={[
              commonStyles.centered,
              styles.marker,
              { backgroundColor: getAccentTint(accent, 'overlay') },
            ]}
          >
            <Text variant="captionStrong" color={accent} isCentered>
              {String(index + 1)}
            </Text>
          </View>
          <Text>{item}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { alignItems: 'flex-start' },
  marker: {
    minWidth: sizes.indicator,
    minHeight: sizes.indicator,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
  },
});
