import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { IconName } from './iconSet';
import { commonStyles } from '@/styles/common';
import { joinParts } from '@/utils/text';

export interface NavigationRowProps {
  icon: IconName;
  title: string;
  description?: string;
  onPress: () => void;
  /** Set for a row that expands instead of navigating. */
  isExpanded?: boolean;
}

function getTrailingIcon(isExpanded: boolean | undefined): IconName {
  if (isExpanded === undefined) return 'forward';
  return isExpanded ? 'collapse' : 'expand';
}

export function NavigationRow({ icon, title, description, onPress, isExpanded }: NavigationRowProps) {
  return (
    <Touchable
      accessibilityLabel={joinParts([title, description ?? null], '. ')}
      isExpanded={isExpanded}
      onPress={onPress}
      style={[commonStyles.notice, commonStyles.row]}
    >
      <Icon name={icon} color="link" />
      <View style={commonStyles.fill}>
        <Text variant="bodyStrong" color="heading">
          {title}
        </Text>
        {description !== undefined && <Text variant="small">{description}</Text>}
      </View>
      <Icon name={getTrailingIcon(isExpanded)} color="link" />
    </Touchable>
  );
}
