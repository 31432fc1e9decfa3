import { StyleSheet, View } from 'react-native';
import { AccentOverlay } from './AccentOverlay';
import { BackgroundLogo } from './BackgroundLogo';
import { Icon } from './Icon';
import { IconBadge } from './IconBadge';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { IconName } from './iconSet';
import { AccentContext } from '@/hooks/useAccent';
import { useDisplay } from '@/hooks/useDisplay';
import { accents, getAccentTint, type Accent } from '@/styles/colors';
import { commonStyles } from '@/styles/common';
import { sizes, spacing } from '@/styles/layout';

interface NavigationTileProps {
  size: 'large' | 'medium' | 'small';
  accent: Accent;
  icon: IconName;
  title: string;
  description?: string;
  onPress: () => void;
}

const TITLE_VARIANTS = { large: 'section', medium: 'cardTitle', small: 'bodyStrong' } as const;

export function NavigationTile({ size, accent, icon, title, description, onPress }: NavigationTileProps) {
  const { isLargeText } = useDisplay();
  const borderColor = size === 'large' ? accents[accent] : getAccentTint(accent, 'border');

  return (
    <AccentContext value={accent}>
      <Touchable
        accessibilityLabel={title}
        accessibilityHint={description}
        onPress={onPress}
        style={[commonStyles.card, size === 'medium' && commonStyles.row, styles[size], { borderColor }]}
      >
        <AccentOverlay size={size} />
        {size === 'large' && <BackgroundLogo />}
        {size === 'large' && (
          <View style={[commonStyles.row, styles.largeIcons]}>
            <IconBadge icon={icon} />
            <Icon name="arrowForward" color={accent} size={sizes.iconLarge} />
          </View>
        )}
        {size === 'medium' && !isLargeText && <IconBadge icon={icon} />}
        {size === 'small' && <Icon name={icon} color={accent} size={sizes.iconLarge} />}
        <View style={size === 'medium' && commonStyles.fill}>
          <Text variant={TITLE_VARIANTS[size]} color="heading">
            {title}
          </Text>
          {description !== undefined && <Text variant="small">{description}</Text>}
        </View>
        {size === 'medium' && <Icon name="forward" color={accent} />}
      </Touchable>
    </AccentContext>
  );
}

const styles = StyleSheet.create({
  large: { gap: spacing.md },
  medium: { minHeight: 86 },
  small: { gap: spacing.xs, padding: spacing.md },
  largeIcons: { justifyContent: 'space-between' },
});
