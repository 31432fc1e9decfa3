import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { useDisplay } from '@/hooks/useDisplay';
import { commonStyles } from '@/styles/common';

interface ButtonRowProps {
  /** Null entries are skipped. */
  buttons: (ButtonProps | null)[];
}

/** Buttons that share a row, wrap when their labels do not fit, and stack at large font scales. */
export function ButtonRow({ buttons }: ButtonRowProps) {
  const { isLargeText } = useDisplay();
  return (
    <View style={isLargeText ? commonStyles.compactStack : [commonStyles.wrappingRow, styles.row]}>
      {buttons.map(
        (button, index) => button && <Button key={index} {...button} style={!isLargeText && styles.button} />,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  button: { flexGrow: 1, maxWidth: '100%' },
});
