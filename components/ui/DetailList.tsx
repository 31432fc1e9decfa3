import { StyleSheet, View } from 'react-native';
import { CopyButton } from './CopyButton';
import { Icon } from './Icon';
import { Text } from './Text';
import type { IconName } from './iconSet';
import { useAccent } from '@/hooks/useAccent';
import { colors } from '@/styles/colors';
import { commonStyles } from '@/styles/common';
import { sizes, spacing } from '@/styles/layout';

export interface DetailEntry {
  icon: IconName;
  label: string;
  /** An entry whose value is empty is skipped. */
  value: string;
  isLtr?: boolean;
  /** Adds a button that copies this text. */
  copyableText?: string;
}

interface DetailListProps {
  entries: DetailEntry[];
  /** Emphasizes the labels, for values that are paragraphs. */
  isProse?: boolean;
}

export function DetailList({ entries, isProse }: DetailListProps) {
  const accent = useAccent();
  return (
    <View style={[commonStyles.card, styles.list]}>
      {entries
        .filter(({ value }) => value !== '')
        .map(({ icon, label, value, isLtr, copyableText }, index) => (
          <View key={index} style={[commonStyles.row, styles.entry, index > 0 && styles.dividedEntry]}>
            <Icon name={icon} color={accent} />
            <View accessible style={commonStyles.fill}>
              <Text variant={isProse ? 'bodyStrong' : 'caption'} color={isProse ? 'heading' : 'secondary'}>
                {label}
              </Text>
              <Text variant={isProse ? 'small' : 'body'} color={isProse ? 'body' : 'heading'} isLtr={isLtr}>
                {value}
              </Text>
            </View>
            {copyableText !== undefined && <CopyButton text={copyableText} />}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { paddingVertical: spacing.xs },
  entry: { alignItems: 'flex-start', paddingVertical: spacing.md },
  dividedEntry: { borderTopWidth: sizes.border, borderTopColor: colors.noticeBorder },
});
