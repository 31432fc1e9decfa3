import { useState, type PropsWithChildren } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { Icon } from './Icon';
import type { IconName } from './iconSet';
import { useAccent } from '@/hooks/useAccent';
import { useDisplay } from '@/hooks/useDisplay';
import { useFontStyle } from '@/hooks/useFontStyle';
import { accents, textColors } from '@/styles/colors';
import { commonStyles } from '@/styles/common';
import { sizes, spacing } from '@/styles/layout';

interface TextFieldProps extends PropsWithChildren<Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'>> {
  accessibilityLabel: string;
  icon: IconName;
  onFocusChange?: (isFocused: boolean) => void;
}

/** `children` render at the end of the field, for a clear button. */
export function TextField({ icon, onFocusChange, children, ...inputProps }: TextFieldProps) {
  const accent = useAccent();
  const { isLargeText } = useDisplay();
  const fontStyle = useFontStyle('body');
  const [isFocused, setIsFocused] = useState(false);

  function updateFocus(nextIsFocused: boolean): void {
    setIsFocused(nextIsFocused);
    onFocusChange?.(nextIsFocused);
  }

  return (
    <View style={[commonStyles.field, styles.field, isFocused && { borderColor: accents[accent] }]}>
      {!isLargeText && <Icon name={icon} color={accent} />}
      <TextInput
        {...inputProps}
        autoComplete="off"
        keyboardAppearance="dark"
        placeholderTextColor={textColors.secondary}
        selectionColor={accents[accent]}
        onFocus={() => updateFocus(true)}
        onBlur={() => updateFocus(false)}
        // A line height misplaces the baseline of a single-line input on iOS.
        style={[styles.input, fontStyle, !inputProps.multiline && { lineHeight: undefined }]}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: 'row', alignItems: 'center', paddingStart: spacing.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: spacing.md,
    color: textColors.heading,
  },
});
