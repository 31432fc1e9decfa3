import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { colors } from '@/styles/colors';
import { commonStyles } from '@/styles/common';
import { sizes } from '@/styles/layout';

export function LabelledDivider({ label }: { label: string }) {
  return (
    <View style={commonStyles.row}>
      <View style={styles.rule} />
      <Text variant="caption" color="secondary" isCentered>
        {label}
      </Text>
      <View style={styles.rule} />
    </View>
  );
}

const styles = StyleSheet.create({
  rule: { flex: 1, height: sizes.border, backgroundColor: colors.noticeBorder },
});
