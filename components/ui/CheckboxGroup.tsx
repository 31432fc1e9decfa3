import { View } from 'react-native';
import { Grid } from './Grid';
import { OptionRow, type Option } from './OptionRow';
import { commonStyles } from '@/styles/common';

interface CheckboxGroupProps<Value> {
  options: Option<Value>[];
  selectedValues: Value[];
  /** Receives the selected values in the order of `options`. */
  onChange: (selectedValues: Value[]) => void;
  /** Puts short options side by side. */
  isCompact?: boolean;
}

export function CheckboxGroup<Value extends string>({
  options,
  selectedValues,
  onChange,
  isCompact,
}: CheckboxGroupProps<Value>) {
  function toggleValue(toggledValue: Value): void {
    const isSelectedAfterToggle = (value: Value) =>
      selectedValues.includes(value) !== (value === toggledValue);
    onChange(options.map(({ value }) => value).filter(isSelectedAfterToggle));
  }

  const rows = options.map(({ value, ...option }) => (
    <OptionRow
      key={value}
      {...option}
      role="checkbox"
      isChecked={selectedValues.includes(value)}
      onPress={() => toggleValue(value)}
    />
  ));
  return isCompact ? (
    <Grid columnCount={2}>{rows}</Grid>
  ) : (
    <View style={commonStyles.compactStack}>{rows}</View>
  );
}
