import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { commonStyles } from '@/styles/common';
import { joinParts } from '@/utils/text';

interface CardLinkProps {
  name: string;
  description: string;
  isDescriptionLtr?: boolean;
  onPress: () => void;
}

/** The name on a card, which opens its detail screen. */
export function CardLink({ name, description, isDescriptionLtr, onPress }: CardLinkProps) {
  return (
    <Touchable
      accessibilityLabel={joinParts([name, description], '. ')}
      onPress={onPress}
      style={commonStyles.compactRow}
    >
      <View style={styles.text}>
        <Text variant="cardTitle" color="heading" isLtr>
          {name}
        </Text>
        <Text variant="small" isLtr={isDescriptionLtr}>
          {description}
        </Text>
      </View>
      <Icon name="forward" color="link" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, gap: 2 },
});
