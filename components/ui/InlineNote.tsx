import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import type { IconName } from './iconSet';
import type { ForegroundColor } from '@/styles/colors';
import { sizes, spacing } from '@/styles/layout';

interface InlineNoteProps {
  icon: IconName;
  message: string;
  color?: ForegroundColor;
}

export function InlineNote({ icon, message, color = 'secondary' }: InlineNoteProps) {
  return (
    <View style={styles.note}>
      <View style={styles.icon}>
        <Icon name={icon} color={color} size={sizes.iconSmall} />
      </View>
      <Text variant="small" color={color}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: spacing.sm },
  icon: { paddingTop: 3 },
});
