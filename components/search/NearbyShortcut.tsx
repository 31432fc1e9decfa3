import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getAccentTint } from '@/styles/colors';
import { commonStyles } from '@/styles/common';
import { radii, sizes, spacing } from '@/styles/layout';

export function NearbyShortcut({ onPress }: { onPress: () => void }) {
  const label = useTranslation().t('urgent.nearbyTitle');
  return (
    <Touchable accessibilityLabel={label} onPress={onPress} style={[commonStyles.row, styles.shortcut]}>
      <Icon name="mapPin" color="urgent" size={sizes.iconSmall} />
      <Text variant="captionStrong" color="urgent">
        {label}
      </Text>
      <Icon name="arrowDown" color="urgent" size={sizes.iconSmall} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  shortcut: {
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    borderWidth: sizes.border,
    borderColor: getAccentTint('urgent', 'border'),
  },
});
