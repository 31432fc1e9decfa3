import { createContext, useMemo, type PropsWithChildren } from 'react';
import { Dimensions, Platform } from 'react-native';
import { useLocale } from './useLocale';
import { useRequiredContext } from './useRequiredContext';
import { useServices } from './useServices';
import type { Locale } from '@/domain/enums';
import { isRtlLocale } from '@/domain/locale';
import { areFontsLoaded } from '@/services/fonts';

const TABLET_MIN_SHORTEST_SIDE = 600;
const LARGE_TEXT_MIN_FONT_SCALE = 1.35;
const LOCALES_WITHOUT_INTER_GLYPHS: Locale[] = ['ar', 'ko', 'zh-Hans', 'zh-Hant'];

interface Display {
  locale: Locale;
  isRtl: boolean;
  isTablet: boolean;
  fontScale: number;
  isLargeText: boolean;
  usesSystemFont: boolean;
}

const DisplayContext = createContext<Display | null>(null);

function isTabletDevice(): boolean {
  const { width, height } = Dimensions.get('screen');
  return (Platform.OS === 'ios' && Platform.isPad) || Math.min(width, height) >= TABLET_MIN_SHORTEST_SIDE;
}

export function DisplayProvider({ children }: PropsWithChildren) {
  const locale = useLocale();
  const { useFontScale } = useServices();
  const fontScale = useFontScale();
  const display = useMemo(
    () => ({
      locale,
      isRtl: isRtlLocale(locale),
      isTablet: isTabletDevice(),
      fontScale,
      isLargeText: fontScale >= LARGE_TEXT_MIN_FONT_SCALE,
      usesSystemFont: LOCALES_WITHOUT_INTER_GLYPHS.includes(locale) || !areFontsLoaded(),
    }),
    [locale, fontScale],
  );
  return <DisplayContext value={display}>{children}</DisplayContext>;
}

export function useDisplay(): Display {
  return useRequiredContext(DisplayContext, 'DisplayProvider');
}
