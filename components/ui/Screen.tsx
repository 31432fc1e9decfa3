import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BackgroundDecoration } from './BackgroundDecoration';
import { AccentContext } from '@/hooks/useAccent';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { MaxFontScaleContext } from '@/hooks/useMaxFontScale';
import { colors, type Accent } from '@/styles/colors';
import { commonStyles } from '@/styles/common';
import { contentColumn, sizes, spacing } from '@/styles/layout';
import { maxFontScales } from '@/styles/typography';

export interface ScreenProps extends PropsWithChildren {
  accent: Accent;
  header: ReactNode;
  /** Stays above the crisis bar, except while the keyboard needs the room. */
  footer?: ReactNode;
}

/** The frame of every screen. `children` provide their own scrolling. */
export function Screen({ accent, header, footer, children }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();

  return (
    <AccentContext value={accent}>
      <View style={[styles.screen, { paddingTop: insets.top }]}>
        <BackgroundDecoration />
        <MaxFontScaleContext value={maxFontScales.persistentBar}>
          <View testID="screen-header" style={[commonStyles.wrappingRow, styles.header]}>
            {header}
          </View>
        </MaxFontScaleContext>
        <View style={commonStyles.fill}>{children}</View>
        {footer !== undefined && !isKeyboardVisible && (
          <MaxFontScaleContext value={maxFontScales.persistentBar}>
            <View testID="screen-footer" style={[commonStyles.compactStack, styles.footer]}>
              {footer}
            </View>
          </MaxFontScaleContext>
        )}
      </View>
    </AccentContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    ...contentColumn,
    justifyContent: 'space-between',
    rowGap: 0,
    minHeight: sizes.largeControl,
    paddingVertical: spacing.xs,
  },
  footer: { ...contentColumn, paddingVertical: spacing.md },
});
