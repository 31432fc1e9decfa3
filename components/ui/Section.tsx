import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { CardTitle } from './CardTitle';
import { Text } from './Text';
import { commonStyles } from '@/styles/common';
import { spacing } from '@/styles/layout';

interface SectionProps extends PropsWithChildren {
  title: string;
  description?: string;
  onLayout?: ViewProps['onLayout'];
}

export function Section({ title, description, onLayout, children }: SectionProps) {
  return (
    <View onLayout={onLayout} style={[commonStyles.stack, styles.section]}>
      <View>
        <CardTitle>{title}</CardTitle>
        {description !== undefined && <Text variant="small">{description}</Text>}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.sm },
});
