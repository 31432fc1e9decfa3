import type { PropsWithChildren } from 'react';
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { sizes } from '@/styles/layout';
import { spellOutNumbers } from '@/utils/text';

interface TouchableProps extends PropsWithChildren {
  accessibilityLabel: string;
  onPress: () => void;
  accessibilityHint?: string;
  role?: 'button' | 'link' | 'checkbox' | 'radio';
  isChecked?: boolean;
  isExpanded?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a name, a pressed state and the minimum target size. */
export function Touchable({
  accessibilityLabel,
  role = 'button',
  isChecked,
  isExpanded,
  style,
  ...props
}: TouchableProps) {
  return (
    <Pressable
      {...props}
      role={role}
      aria-label={spellOutNumbers(accessibilityLabel)}
      aria-checked={isChecked}
      aria-expanded={isExpanded}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
  pressed: { opacity: 0.65 },
});
