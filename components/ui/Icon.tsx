import { StyleSheet, View } from 'react-native';
import { DIRECTIONAL_ICONS, ICONS, type IconName } from './iconSet';
import { useDisplay } from '@/hooks/useDisplay';
import { foregroundColors, type ForegroundColor } from '@/styles/colors';
import { sizes } from '@/styles/layout';

interface IconProps {
  name: IconName;
  color: ForegroundColor;
  size?: number;
}

export function Icon({ name, color, size = sizes.icon }: IconProps) {
  const { isRtl } = useDisplay();
  const Glyph = ICONS[name];
  return (
    <View aria-hidden style={isRtl && DIRECTIONAL_ICONS.includes(name) && styles.mirrored}>
      <Glyph size={size} color={foregroundColors[color]} />
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
