import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { colors } from '@/styles/colors';
import { commonStyles } from '@/styles/common';
import { radii, sizes, spacing } from '@/styles/layout';

export function ListingSkeleton({ cardCount }: { cardCount: number }) {
  const label = useTranslation().t('search.loading');
  useAnnouncement(label);
  return (
    <View accessible role="progressbar" aria-label={label} style={commonStyles.stack}>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} style={commonStyles.stack}>
          <View style={[styles.block, styles.tag]} />
          <View style={[styles.block, styles.name]} />
          <View style={[styles.block, styles.address]} />
          <View style={commonStyles.compactRow}>
            <View style={[styles.block, styles.button]} />
            <View style={[styles.block, styles.button]} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: radii.checkbox, backgroundColor: colors.neutralSurface },
  tag: { width: '30%', height: spacing.xl },
  name: { width: '75%', height: spacing.xl },
  address: { width: '55%', height: spacing.lg },
  button: { flex: 1, height: sizes.touchTarget, borderRadius: radii.control },
});
