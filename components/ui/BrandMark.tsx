import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { MARK_PIN_PATH, MARK_STAR_PATH, MARK_STROKE_WIDTH, MARK_VIEW_BOX } from '@/constants/mark';
import { foregroundColors, type ForegroundColor } from '@/styles/colors';

export function BrandMark({ size, color }: { size: number; color: ForegroundColor }) {
  const paint = foregroundColors[color];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={MARK_VIEW_BOX}>
        <Path
          d={MARK_PIN_PATH}
          fill="none"
          stroke={paint}
          strokeWidth={MARK_STROKE_WIDTH}
          strokeLinejoin="round"
        />
        <Path d={MARK_STAR_PATH} fill={paint} />
      </Svg>
    </View>
  );
}
