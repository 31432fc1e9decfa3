import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { IconName } from './iconSet';
import { commonStyles } from '@/styles/common';
import { spacing } from '@/styles/layout';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  icon?: IconName;
  role?: 'button' | 'link';
}

export function TextButton({ label, accessibilityLabel = label, icon, ...props }: TextButtonProps) {
  return (
    <Touchable {...props} accessibilityLabel={accessibilityLabel} style={[commonStyles.row, styles.button]}>
      {icon && <Icon name={icon} color="link" />}
      <Text variant="bodyStrong" color="link">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { gap: spacing.xs, maxWidth: '100%' },
});
