import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CallButton } from './CallButton';
import { Text } from '@/components/ui/Text';
import { EMERGENCY_NUMBER } from '@/constants/hotlines';
import { AccentContext } from '@/hooks/useAccent';
import { useDisplay } from '@/hooks/useDisplay';
import { colors, getAccentTint } from '@/styles/colors';
import { commonStyles } from '@/styles/common';
import { spacing } from '@/styles/layout';

const MIN_TEXT_WIDTH = 150;

export function EmergencyBanner({ reason }: { reason: 'general' | 'injury' | 'panic' | 'overdose' }) {
  const { t } = useTranslation();
  const { isLargeText } = useDisplay();
  return (
    <AccentContext value="emergency">
      <View
        style={[
          commonStyles.card,
          isLargeText ? commonStyles.compactStack : commonStyles.wrappingRow,
          styles.banner,
        ]}
      >
        <View style={!isLargeText && styles.text}>
          <Text variant="smallStrong" color="heading">
            {t(`emergency.${reason}.title`)}
          </Text>
          <Text variant="small">{t(`emergency.${reason}.description`)}</Text>
        </View>
        <CallButton isFilled target={{ phone: EMERGENCY_NUMBER }} style={styles.button} />
      </View>
    </AccentContext>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingVertical: spacing.md,
    borderColor: getAccentTint('emergency', 'border'),
    backgroundColor: colors.emergencySurface,
  },
  // The text takes the free space in a shared row; the button fills its own row after a wrap.
  text: { flexGrow: 100, flexBasis: MIN_TEXT_WIDTH },
  button: { flexGrow: 1, paddingHorizontal: spacing.md },
});
