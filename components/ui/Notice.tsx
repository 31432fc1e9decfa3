import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import type { IconName } from './iconSet';
import { useAccent } from '@/hooks/useAccent';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { commonStyles } from '@/styles/common';

interface NoticeProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  description: string;
  /** An alert uses the warning color and is announced when it appears. */
  isAlert?: boolean;
}

export function Notice({ icon, title, description, isAlert, children }: NoticeProps) {
  const accent = useAccent();
  useAnnouncement(isAlert ? title : null);
  return (
    <View style={[commonStyles.notice, commonStyles.stack]}>
      <View style={[commonStyles.row, styles.message]}>
        <Icon name={icon} color={isAlert ? 'warning' : accent} />
        <View style={commonStyles.fill}>
          <Text variant="smallStrong" color="heading">
            {title}
          </Text>
          <Text variant="small">{description}</Text>
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'flex-start' },
});
