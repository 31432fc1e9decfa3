import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CallButton } from './CallButton';
import { TabletNumber } from './TabletNumber';
import { Caption } from '@/components/ui/Caption';
import { Card } from '@/components/ui/Card';
import { NumberedList } from '@/components/ui/NumberedList';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { Text } from '@/components/ui/Text';
import { EMERGENCY_NUMBER } from '@/constants/hotlines';
import type { ForWhom } from '@/domain/enums';
import { AccentContext } from '@/hooks/useAccent';
import { useDisplay } from '@/hooks/useDisplay';
import { accents, colors } from '@/styles/colors';
import { spacing } from '@/styles/layout';

const STEP_KEYS = {
  self: ['overdose.self.getCompany', 'overdose.self.naloxone', 'overdose.self.stayOnCall'],
  other: [
    'overdose.other.naloxone',
    'overdose.other.position',
    'overdose.other.notBreathing',
    'overdose.other.stay',
  ],
} as const;

export function OverdoseCard({ forWhom }: { forWhom: ForWhom }) {
  const { t } = useTranslation();
  const { isLargeText } = useDisplay();
  return (
    <AccentContext value="emergency">
      <Card isAccented style={styles.card}>
        <ScreenTitle
          title={t('overdose.title')}
          subtitle={isLargeText ? undefined : t('overdose.description')}
        />
        <CallButton isFilled size="large" target={{ phone: EMERGENCY_NUMBER }} />
        <TabletNumber phone={EMERGENCY_NUMBER} />
        {/* At a large font scale the description follows the button, which then shows without scrolling. */}
        {isLargeText && <Text>{t('overdose.description')}</Text>}
        <NumberedList items={STEP_KEYS[forWhom].map((key) => t(key))} />
        <Caption>{t('overdose.source')}</Caption>
      </Card>
    </AccentContext>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, borderColor: accents.emergency, backgroundColor: colors.emergencySurface },
});
