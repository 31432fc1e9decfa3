import { StyleSheet, View } from 'react-native';
import { DIRECTIONAL_ICONS, ICONS, type IconName } from './iconSet';
import { useDisplay } from '@/hooks/useDisplay';
import { foregroundColors, type ForegroundColor } from '@/styles/colors';
import { sizes } from '@/styles/layout';

interface IconProps {
  name: IconName;
  color: ForegroundColor;
  size?: number;
  isBold?: boolean;
}

export function Icon({ name, color, size = sizes.icon, isBold }: IconProps) {
  const { isRtl } = useDisplay();
  const Glyph = ICONS[name];
  return (
    <View aria-hidden style={isRtl && DIRECTIONAL_ICONS.includes(name) && styles.mirrored}>
      <Glyph size={size} color={foregroundColors[color]} {...(isBold && { strokeWidth: sizes.boldStroke })} />
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
