import { StyleSheet } from 'react-native';
import { colors } from './colors';
import { radii, sizes, spacing } from './layout';

export const commonStyles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  compactRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  stack: { gap: spacing.md },
  compactStack: { gap: spacing.sm },
  centered: { alignItems: 'center', justifyContent: 'center' },
  /** Covers its parent without receiving touches. */
  decorationLayer: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  card: {
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: colors.cardBorder,
    backgroundColor: colors.cardSurface,
    overflow: 'hidden',
  },
  notice: {
    padding: spacing.md,
    borderRadius: radii.control,
    borderWidth: sizes.border,
    borderColor: colors.noticeBorder,
    backgroundColor: colors.noticeSurface,
  },
  field: {
    borderRadius: radii.control,
    borderWidth: sizes.border,
    borderColor: colors.controlBorder,
    backgroundColor: colors.backgroundInset,
  },
});
