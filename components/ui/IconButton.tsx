import { Icon } from './Icon';
import { Touchable } from './Touchable';
import type { IconName } from './iconSet';
import type { ForegroundColor } from '@/styles/colors';
import { commonStyles } from '@/styles/common';
import { sizes } from '@/styles/layout';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  color?: ForegroundColor;
}

export function IconButton({ icon, color = 'link', ...props }: IconButtonProps) {
  return (
    <Touchable {...props} style={commonStyles.centered}>
      <Icon name={icon} color={color} size={sizes.iconLarge} />
    </Touchable>
  );
}
