import { useState, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { NavigationRow, type NavigationRowProps } from './NavigationRow';
import { commonStyles } from '@/styles/common';

type DisclosureProps = PropsWithChildren<Omit<NavigationRowProps, 'onPress' | 'isExpanded'>>;

export function Disclosure({ children, ...rowProps }: DisclosureProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View style={commonStyles.stack}>
      <NavigationRow {...rowProps} isExpanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} />
      {isExpanded && children}
    </View>
  );
}
