import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import type { IconName } from './iconSet';
import { useAccent } from '@/hooks/useAccent';
import { getAccentTint } from '@/styles/colors';
import { commonStyles } from '@/styles/common';
import { radii, sizes } from '@/styles/layout';

export function IconBadge({ icon }: { icon: IconName }) {
  const accent = useAccent();
  return (
    <View
      style={[commonStyles.centered, styles.badge, { backgroundColor: getAccentTint(accent, 'overlay') }]}
    >
      <Icon name={icon} color={accent} size={sizes.iconLarge} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { width: sizes.iconBadge, height: sizes.iconBadge, borderRadius: radii.control },
});
