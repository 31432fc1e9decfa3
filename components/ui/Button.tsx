import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { IconName } from './iconSet';
import { useAccent } from '@/hooks/useAccent';
import { useDisplay } from '@/hooks/useDisplay';
import { accents, colors, foregroundColors } from '@/styles/colors';
import { commonStyles } from '@/styles/common';
import { radii, sizes, spacing } from '@/styles/layout';

const LABEL_VARIANTS = { regular: 'bodyStrong', large: 'cardTitle', tile: 'captionStrong' } as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** Defaults to `label`. A card's button adds the name of its listing or line. */
  accessibilityLabel?: string;
  icon?: IconName;
  isFilled?: boolean;
  size?: 'regular' | 'large' | 'tile';
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  accessibilityLabel,
  icon,
  isFilled,
  size = 'regular',
  isBusy,
  style,
}: ButtonProps) {
  const accentColor = accents[useAccent()];
  const { isLargeText } = useDisplay();
  const color = isFilled ? 'onAccent' : 'heading';

  return (
    <Touchable
      accessibilityLabel={accessibilityLabel ?? label}
      onPress={onPress}
      style={[
        commonStyles.centered,
        styles.button,
        size !== 'regular' && styles[size],
        isFilled && { backgroundColor: accentColor, borderColor: accentColor },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={foregroundColors[color]} />}
      {icon && !isBusy && !isLargeText && <Icon name={icon} color={color} />}
      <Text variant={LABEL_VARIANTS[size]} color={color} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    gap: spacing.xs + spacing.xs / 2,
    padding: spacing.sm,
    borderRadius: radii.control,
    borderWidth: sizes.border,
    borderColor: colors.controlBorder,
    backgroundColor: colors.controlSurface,
  },
  large: { minHeight: sizes.largeControl },
  tile: {
    minHeight: sizes.largeControl,
    flexDirection: 'column',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
});
