import { useState } from 'react';
import { View } from 'react-native';
import { NavigationRow } from './NavigationRow';
import { RadioGroup, type RadioGroupProps } from './RadioGroup';
import type { IconName } from './iconSet';
import { commonStyles } from '@/styles/common';

interface DropdownProps<Value> extends Omit<RadioGroupProps<Value>, 'accessibilityLabel'> {
  icon: IconName;
  title: string;
}

/** A single choice that expands in line, because a modal picker would cover the crisis bar. */
export function Dropdown<Value extends string>({
  icon,
  title,
  options,
  selectedValue,
  onChange,
}: DropdownProps<Value>) {
  const [isExpanded, setIsExpanded] = useState(false);

  const selectedOption = options.find(({ value }) => value === selectedValue);

  function selectValue(value: Value): void {
    onChange(value);
    setIsExpanded(false);
  }

  return (
    <View style={commonStyles.compactStack}>
      <NavigationRow
        icon={icon}
        title={title}
        description={selectedOption?.description ?? selectedOption?.label}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <RadioGroup
          accessibilityLabel={title}
          options={options}
          selectedValue={selectedValue}
          onChange={selectValue}
        />
      )}
    </View>
  );
}
