import { StyleSheet, View } from 'react-native';
import { useAccent } from '@/hooks/useAccent';
import { getAccentTint } from '@/styles/colors';
import { radii } from '@/styles/layout';

const DIAMETERS = { small: 72, medium: 96, large: 140 } as const;

/** A translucent circle in the top end corner of a card, which clips it. */
export function AccentOverlay({ size }: { size: keyof typeof DIAMETERS }) {
  const diameter = DIAMETERS[size];
  const backgroundColor = getAccentTint(useAccent(), 'overlay');
  const geometry = { width: diameter, height: diameter, top: -diameter / 3, end: -diameter / 2.6 };
  return <View style={[styles.circle, geometry, { backgroundColor }]} />;
}

const styles = StyleSheet.create({
  circle: { position: 'absolute', borderRadius: radii.full, pointerEvents: 'none' },
});
