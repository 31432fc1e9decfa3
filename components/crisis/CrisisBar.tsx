import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TabletNumber } from './TabletNumber';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { LIFELINE } from '@/constants/hotlines';
import { isInterpreterLocale } from '@/domain/locale';
import { useContactButtons } from '@/hooks/useContactButtons';
import { useDisplay } from '@/hooks/useDisplay';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { MaxFontScaleContext } from '@/hooks/useMaxFontScale';
import { colors } from '@/styles/colors';
import { commonStyles } from '@/styles/common';
import { contentColumn, sizes, spacing } from '@/styles/layout';
import { maxFontScales } from '@/styles/typography';

function useCaption(): string {
  const { t } = useTranslation();
  const { locale } = useDisplay();
  if (isInterpreterLocale(locale)) return t('crisisBar.interpreterCaption');
  const { phoneMenuKey: key, smsKeyword: keyword } = LIFELINE.spanishAccess;
  return locale === 'es' ? t('crisisBar.spanishCaption', { key, keyword }) : t('crisisBar.caption');
}

export function CrisisBar() {
  const { t } = useTranslation();
  const { locale } = useDisplay();
  const caption = useCaption();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const { call, text, chat } = useContactButtons().buildLifelineButtons(locale === 'es');
  const paddingBottom = isKeyboardVisible ? spacing.sm : Math.max(insets.bottom, spacing.md);

  return (
    <MaxFontScaleContext value={maxFontScales.persistentBar}>
      <View testID="crisis-bar" style={[styles.bar, { paddingBottom }]}>
        <View style={styles.content}>
          {!isKeyboardVisible && (
            <Text variant="caption" color="secondary" isCentered>
              {caption}
            </Text>
          )}
          <View style={[commonStyles.wrappingRow, styles.buttons]}>
            <TabletNumber phone={LIFELINE.number} />
            <Button
              {...call}
              isFilled
              label={t('contact.callNumber', { number: LIFELINE.number })}
              style={styles.button}
            />
            <Button {...text} style={styles.button} />
            <Button {...chat} style={styles.button} />
          </View>
        </View>
      </View>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingTop: spacing.sm,
    borderTopWidth: sizes.border,
    borderTopColor: colors.noticeBorder,
    backgroundColor: colors.backgroundInset,
  },
  content: { ...contentColumn, gap: spacing.sm },
  buttons: { alignItems: 'stretch' },
  button: { flexGrow: 1 },
});
