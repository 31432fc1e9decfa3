import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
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

const MIN_WIDTH_WITH_ICONS = 360;
/** A tablet's window can be narrower than this in split view. */
const MIN_WIDTH_WITH_NUMBER = 600;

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
  // The three buttons always share one row. On a narrow screen their labels need the icons' width.
  const { width } = useWindowDimensions();
  const iconOverride = width < MIN_WIDTH_WITH_ICONS ? { icon: undefined } : {};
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
          <View style={[commonStyles.compactRow, styles.buttons]}>
            {width >= MIN_WIDTH_WITH_NUMBER && <TabletNumber phone={LIFELINE.number} />}
            <Button
              {...call}
              {...iconOverride}
              isFilled
              label={t('contact.callNumber', { number: LIFELINE.number })}
              style={styles.callButton}
            />
            <Button {...text} {...iconOverride} style={styles.button} />
            <Button {...chat} {...iconOverride} style={styles.button} />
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
  callButton: { flexGrow: 1, flexShrink: 1 },
  button: { flexGrow: 1 },
});
