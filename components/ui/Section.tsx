import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardTitle } from './CardTitle';
import { Text } from './Text';
import { commonStyles } from '@/styles/common';
import { spacing } from '@/styles/layout';

interface SectionProps extends PropsWithChildren {
  title: string;
  description?: string;
}

export function Section({ title, description, children }: SectionProps) {
  return (
    <View style={[commonStyles.stack, styles.section]}>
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
