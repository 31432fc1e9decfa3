import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { accents, colors, getAccentTint, type Accent } from '@/styles/colors';
import { radii, spacing } from '@/styles/layout';

interface TagProps {
  label: string;
  accent?: Accent;
  hasStatusDot?: boolean;
}

export function Tag({ label, accent, hasStatusDot }: TagProps) {
  return (
    <View style={[styles.tag, accent && { backgroundColor: getAccentTint(accent, 'surface') }]}>
      {accent && hasStatusDot && <View style={[styles.statusDot, { backgroundColor: accents[accent] }]} />}
      <Text variant="captionStrong" color={accent ?? 'body'}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    // Fully rounded on one line, and still a rounded rectangle when the label wraps.
    borderRadius: radii.card,
    backgroundColor: colors.neutralSurface,
  },
  statusDot: { width: spacing.sm, height: spacing.sm, borderRadius: radii.full },
});
