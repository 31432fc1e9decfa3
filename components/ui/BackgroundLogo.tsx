import { StyleSheet, View } from 'react-native';
import { BrandMark } from './BrandMark';

const LOGO_SIZE = 124;

export function BackgroundLogo() {
  return (
    <View style={styles.logo}>
      <BrandMark size={LOGO_SIZE} color="heading" />
    </View>
  );
}

const styles = StyleSheet.create({
  logo: {
    position: 'absolute',
    end: -LOGO_SIZE / 6,
    bottom: -LOGO_SIZE / 4,
    opacity: 0.06,
    transform: [{ rotate: '15deg' }],
    pointerEvents: 'none',
  },
});
