import { StyleSheet, View } from 'react-native';
import type { RadioGroupProps } from './RadioGroup';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAccent } from '@/hooks/useAccent';
import { accents } from '@/styles/colors';
import { commonStyles } from '@/styles/common';
import { radii, spacing } from '@/styles/layout';

export function SegmentedControl<Value extends number>({
  accessibilityLabel,
  options,
  selectedValue,
  onChange,
}: RadioGroupProps<Value>) {
  const backgroundColor = accents[useAccent()];
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={[commonStyles.card, styles.control]}>
      {options.map(({ value, label }) => (
        <Touchable
          key={value}
          role="radio"
          accessibilityLabel={label}
          isChecked={value === selectedValue}
          onPress={() => onChange(value)}
          style={[commonStyles.centered, styles.segment, value === selectedValue && { backgroundColor }]}
        >
          <Text variant="bodyStrong" color={value === selectedValue ? 'onAccent' : 'heading'} isCentered>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.xs },
  segment: { flexGrow: 1, paddingHorizontal: spacing.xs, borderRadius: radii.control },
});
