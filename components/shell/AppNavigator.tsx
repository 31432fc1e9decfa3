import { Stack, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useDisplay } from '@/hooks/useDisplay';
import { useShowFeedback } from '@/hooks/useFeedback';
import { useIsMotionReduced } from '@/hooks/useIsMotionReduced';
import { colors } from '@/styles/colors';

export function AppNavigator() {
  const isMotionReduced = useIsMotionReduced();
  const showFeedback = useShowFeedback();
  const pathname = usePathname();
  const { isRtl } = useDisplay();
  // iOS mirrors its slide in a right-to-left layout by itself.
  const slideAnimation = isRtl && Platform.OS === 'android' ? 'slide_from_left' : 'slide_from_right';

  // Feedback refers to the screen that caused it.
  useEffect(() => () => showFeedback(null), [pathname, showFeedback]);

  return (
    <Stack
      screenOptions={{
        headerShown: false,
        animation: isMotionReduced ? 'fade' : slideAnimation,
        contentStyle: { backgroundColor: colors.background },
      }}
    />
  );
}
