import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CopyableText } from '@/components/ui/CopyableText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useCurrentFeedback, useShowFeedback } from '@/hooks/useFeedback';
import { MaxFontScaleContext } from '@/hooks/useMaxFontScale';
import { colors } from '@/styles/colors';
import { commonStyles } from '@/styles/common';
import { contentColumn, sizes, spacing } from '@/styles/layout';
import { maxFontScales } from '@/styles/typography';

/** Sits between the screen and the crisis bar, so it covers neither. */
export function FeedbackPanel() {
  const { t } = useTranslation();
  const feedback = useCurrentFeedback();
  const showFeedback = useShowFeedback();
  if (feedback === null) return null;

  return (
    <MaxFontScaleContext value={maxFontScales.persistentBar}>
      <View testID="feedback-panel" style={styles.panel}>
        <View style={[commonStyles.compactRow, styles.content]}>
          {feedback.kind === 'confirmation' && <Icon name="check" color="positive" />}
          {feedback.kind === 'error' && <Icon name="error" color="warning" />}
          <View style={[commonStyles.fill, feedback.kind === 'fallback' && styles.fallback]}>
            <Text variant="small" color="heading">
              {feedback.message}
            </Text>
            {feedback.kind === 'fallback' && <CopyableText text={feedback.copyableText} />}
          </View>
          {feedback.kind !== 'fallback' && feedback.action && <TextButton {...feedback.action} />}
          <IconButton
            icon="close"
            accessibilityLabel={t('common.close')}
            onPress={() => showFeedback(null)}
          />
        </View>
      </View>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  panel: {
    borderTopWidth: sizes.border,
    borderTopColor: colors.cardBorder,
    backgroundColor: colors.feedbackSurface,
  },
  content: { ...contentColumn, paddingEnd: spacing.xs, paddingVertical: spacing.xs },
  fallback: { paddingTop: spacing.sm },
});
