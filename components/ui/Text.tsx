import { Text as NativeText, StyleSheet, type StyleProp, type TextStyle } from 'react-native';
import { useDisplay } from '@/hooks/useDisplay';
import { useFontStyle } from '@/hooks/useFontStyle';
import { useMaxFontScale } from '@/hooks/useMaxFontScale';
import { foregroundColors, type ForegroundColor } from '@/styles/colors';
import type { TextVariant } from '@/styles/typography';
import { isolateLtr, isolatePhoneNumbers, spellOutNumbers } from '@/utils/text';

interface TextProps {
  children: string;
  variant?: TextVariant;
  color?: ForegroundColor;
  isHeading?: boolean;
  isCentered?: boolean;
  /** Marks text that is left-to-right in every locale, such as an address or a provider's name. */
  isLtr?: boolean;
  style?: StyleProp<TextStyle>;
}

/** The only text primitive. It keeps phone numbers in order in Arabic and has them spoken digit by digit. */
export function Text({
  children,
  variant = 'body',
  color = 'body',
  isHeading,
  isCentered,
  isLtr,
  style,
}: TextProps) {
  const { isRtl, fontScale } = useDisplay();
  const fontStyle = useFontStyle(variant);
  const maxFontScale = useMaxFontScale(variant);
  const spokenText = spellOutNumbers(children);
  const isolateText = isLtr ? isolateLtr : isolatePhoneNumbers;

  return (
    <NativeText
      // React Native keeps the old bounds when the font scale changes; a new key remeasures the text.
      key={fontScale}
      role={isHeading ? 'heading' : undefined}
      aria-label={spokenText === children ? undefined : spokenText}
      maxFontSizeMultiplier={maxFontScale}
      style={[
        isCentered ? styles.centered : styles.startAligned,
        fontStyle,
        { color: foregroundColors[color], writingDirection: isRtl ? 'rtl' : 'ltr' },
        style,
      ]}
    >
      {isRtl ? isolateText(children) : children}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  // React Native resolves 'left' to the start edge in a right-to-left layout.
  startAligned: { textAlign: 'left', flexShrink: 1, minWidth: 0 },
  centered: { textAlign: 'center', flexShrink: 1, minWidth: 0 },
});
