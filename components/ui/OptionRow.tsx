import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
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
}

/** A checkbox or radio button whose whole row is the touch target and carries the accessibility state. */
export function OptionRow({ role, label, description, isChecked, onPress }: OptionRowProps) {
  const accent = useAccent();
  const indicatorColor = isChecked ? accents[accent] : textColors.secondary;
  const isTicked = role === 'checkbox' && isChecked;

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
        isChecked && { borderColor: accents[accent], backgroundColor: getAccentTint(accent, 'decoration') },
      ]}
    >
      <View
        style={[
          commonStyles.centered,
          styles.indicator,
          styles[role],
          { borderColor: indicatorColor },
          isTicked && { backgroundColor: indicatorColor },
        ]}
      >
        {isTicked && <Icon name="tick" color="onAccent" size={sizes.iconSmall} isBold />}
        {role === 'radio' && isChecked && (
          <View style={[styles.radioDot, { backgroundColor: indicatorColor }]} />
        )}
      </View>
      <View style={role === 'radio' ? [commonStyles.wrappingRow, styles.inlineText] : styles.text}>
        <Text variant="bodyStrong" color="heading">
          {label}
        </Text>
        {description !== undefined && <Text variant="small">{description}</Text>}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md, paddingHorizontal: spacing.md, borderRadius: radii.control },
  indicator: {
    width: sizes.indicator,
    height: sizes.indicator,
    borderWidth: sizes.indicatorBorder,
  },
  checkbox: { borderRadius: radii.checkbox },
  radio: { borderRadius: radii.full },
  radioDot: { width: sizes.indicator / 2, height: sizes.indicator / 2, borderRadius: radii.full },
  text: { flexShrink: 1 },
  inlineText: { flex: 1, justifyContent: 'space-between', rowGap: 0 },
});
