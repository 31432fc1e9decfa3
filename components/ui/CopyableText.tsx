import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { TextButton } from './TextButton';
import { useClipboard } from '@/hooks/useClipboard';
import { commonStyles } from '@/styles/common';
import { spacing } from '@/styles/layout';

export function CopyableText({ text }: { text: string }) {
  const { t } = useTranslation();
  const { isCopied, copyText } = useClipboard(text);
  return (
    <View style={[commonStyles.wrappingRow, styles.row]}>
      <Text variant="cardTitle" color="heading" isLtr>
        {text}
      </Text>
      <TextButton
        icon={isCopied ? 'check' : 'copy'}
        label={t(isCopied ? 'common.copied' : 'common.copy')}
        accessibilityLabel={t('common.labelledValue', { label: t('common.copy'), value: text })}
        onPress={copyText}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: spacing.lg, rowGap: 0 },
});
