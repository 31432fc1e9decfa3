import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ScreenHeader } from './ScreenHeader';
import { useAccent } from '@/hooks/useAccent';
import { accents, colors } from '@/styles/colors';
import { radii, spacing } from '@/styles/layout';

const STEP_NUMBERS = [1, 2, 3];

/** The header of a step on the urgent or care path: Back and the progress. */
export function StepHeader({ step }: { step: number }) {
  const { t } = useTranslation();
  const backgroundColor = accents[useAccent()];
  return (
    <ScreenHeader>
      <View
        accessible
        role="img"
        aria-label={t('common.step', { step, total: STEP_NUMBERS.length })}
        style={styles.progress}
      >
        {STEP_NUMBERS.map((stepNumber) => (
          <View key={stepNumber} style={[styles.segment, stepNumber <= step && { backgroundColor }]} />
        ))}
      </View>
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', gap: spacing.xs },
  segment: {
    width: spacing.xl,
    height: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.cardBorder,
  },
});
