import { View } from 'react-native';
import { OptionRow, type Option } from './OptionRow';
import { commonStyles } from '@/styles/common';

export interface RadioGroupProps<Value> {
  accessibilityLabel: string;
  options: Option<Value>[];
  selectedValue: Value;
  onChange: (value: Value) => void;
}

export function RadioGroup<Value extends string>({
  accessibilityLabel,
  options,
  selectedValue,
  onChange,
}: RadioGroupProps<Value>) {
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={commonStyles.compactStack}>
      {options.map(({ value, ...option }) => (
        <OptionRow
          key={value}
          {...option}
          role="radio"
          isChecked={value === selectedValue}
          onPress={() => onChange(value)}
        />
      ))}
    </View>
  );
}
