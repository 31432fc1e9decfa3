import { isRtlLocale } from '@/domain/locale';
import { useLocale } from '@/hooks/useLocale';
import { textColors } from '@/styles/colors';
import { commonStyles } from '@/styles/common';
import { spacing } from '@/styles/layout';
import { useSyncExternalStore, type PropsWithChildren } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { buildPreviewCss } from './previewCss';
import { externalActionStore, usePreviewFontScale } from './previewServices';

/** Supplies the `dir` attribute and CSS that the browser needs, and displays what a phone would open. */
export function PreviewFrame({ children }: PropsWithChildren) {
  const locale = useLocale();
  const fontScale = usePreviewFontScale();
  const { target } = useSyncExternalStore(externalActionStore.subscribe, externalActionStore.getState);
  const htmlAttributes = { dir: isRtlLocale(locale) ? 'rtl' : 'ltr', lang: locale };

  return (
    <>
      <style>{buildPreviewCss(fontScale)}</style>
      {target !== null && (
        <Pressable
          role="button"
          style={styles.banner}
          onPress={() => externalActionStore.updateState({ target: null })}
        >
          <Text style={styles.bannerText}>
            A phone would open: <Text testID="external-target">{target}</Text> (tap to close)
          </Text>
        </Pressable>
      )}
      <View {...htmlAttributes} id="preview-frame" style={commonStyles.fill}>
        {children}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  banner: { padding: spacing.sm, backgroundColor: textColors.heading },
  bannerText: { color: textColors.onAccent, textAlign: 'center' },
});
