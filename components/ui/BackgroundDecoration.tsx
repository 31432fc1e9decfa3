import { StyleSheet, View } from 'react-native';
import { useAccent } from '@/hooks/useAccent';
import { getAccentTint } from '@/styles/colors';
import { commonStyles } from '@/styles/common';
import { radii } from '@/styles/layout';

export function BackgroundDecoration() {
  const backgroundColor = getAccentTint(useAccent(), 'decoration');
  return (
    <View style={commonStyles.decorationLayer}>
      <View style={[styles.circle, styles.topCircle, { backgroundColor }]} />
      <View style={[styles.circle, styles.bottomCircle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { position: 'absolute', borderRadius: radii.full },
  topCircle: { width: 280, height: 280, top: -90, end: -80 },
  bottomCircle: {
    width: 240,
    height: 240,
    bottom: 0,
    start: -90,
    backgroundColor: getAccentTint('lifeline', 'faint'),
  },
});
