import type { PropsWithChildren } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { AccentOverlay } from './AccentOverlay';
import { useAccent } from '@/hooks/useAccent';
import { getAccentTint } from '@/styles/colors';
import { commonStyles } from '@/styles/common';

interface CardProps extends PropsWithChildren {
  /** Adds the accent's border and corner overlay. */
  isAccented?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({ children, isAccented, style, testID }: CardProps) {
  const borderColor = getAccentTint(useAccent(), 'border');
  return (
    <View
      testID={testID}
      style={[commonStyles.card, commonStyles.compactStack, isAccented && { borderColor }, style]}
    >
      {isAccented && <AccentOverlay size="medium" />}
      {children}
    </View>
  );
}
