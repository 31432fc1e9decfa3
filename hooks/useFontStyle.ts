import type { TextStyle } from 'react-native';
import { useDisplay } from './useDisplay';
import { ARABIC_LINE_HEIGHT_RATIO, fontFamilies, typography, type TextVariant } from '@/styles/typography';

export function useFontStyle(variant: TextVariant): TextStyle {
  const { locale, usesSystemFont } = useDisplay();
  const { fontSize, lineHeight, weight } = typography[variant];
  return {
    fontSize,
    lineHeight: locale === 'ar' ? Math.round(lineHeight * ARABIC_LINE_HEIGHT_RATIO) : lineHeight,
    ...(usesSystemFont ? { fontWeight: weight } : { fontFamily: fontFamilies[weight] }),
  };
}
