import { Checkbox } from 'expo-checkbox';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAccent } from '@/hooks/useAccent';
import { accents, getAccentTint, textColors } from '@/styles/colors';
import { commonStyles } from '@/styles/common';
import { radii, sizes, spacing } from '@/styles/layout';
import { joinParts } from '@/utils/text';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface OptionRowProps extends Omit<Option<unknown>, 'value'> {
  role: 'checkbox' | 'radio';
  isChecked: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A checkbox or radio button whose whole row is the touch target and carries the accessibility state. */
export function OptionRow({ role, label, description, isChecked, onPress, style }: OptionRowProps) {
  const accent = useAccent();
  const indicatorColor = isChecked ? accents[accent] : textColors.secondary;

  return (
    <Touchable
      role={role}
      accessibilityLabel={joinParts([label, description ?? null], '. ')}
      isChecked={isChecked}
      onPress={onPress}
      style={[
        commonStyles.card,
        commonStyles.row,
        styles.row,
        isChecked && { borderColor: accents[accent], backgroundColor: getAccentTint(accent, 'surface') },
        style,
      ]}
    >
      <View
        aria-hidden
        style={[commonStyles.centered, styles.indicator, styles[role], { borderColor: indicatorColor }]}
      >
        {role === 'checkbox' && (
          // The library's tick is white, so it needs a darker fill than the pastel accent.
          <Checkbox
            value={isChecked}
            color={isChecked ? getAccentTint(accent, 'border') : 'transparent'}
            style={styles.tick}
          />
        )}
        {role === 'radio' && isChecked && (
          <View style={[styles.radioDot, { backgroundColor: indicatorColor }]} />
        )}
      </View>
      <View style={styles.text}>
        <Text variant="bodyStrong" color="heading">
          {label}
        </Text>
        {description !== undefined && <Text variant="small">{description}</Text>}
      </View>
    </Touchable>
  );
}

const TICK_SIZE = sizes.indicator - 2 * sizes.indicatorBorder;

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md, paddingHorizontal: spacing.md, borderRadius: radii.control },
  indicator: {
    width: sizes.indicator,
    height: sizes.indicator,
    borderWidth: sizes.indicatorBorder,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  checkbox: { borderRadius: radii.checkbox },
  radio: { borderRadius: radii.full },
  tick: { width: TICK_SIZE, height: TICK_SIZE, borderWidth: 0 },
  radioDot: { width: sizes.indicator / 2, height: sizes.indicator / 2, borderRadius: radii.full },
  text: { flexShrink: 1 },
});
