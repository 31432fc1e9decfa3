import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 700;

export type RunOnce = (action: () => void) => void;

/** Returns a function that runs its action unless the call is the second tap of a double tap. */
export function useDoubleTapGuard(): RunOnce {
  const lastTapTime = useRef(0);

  useFocusEffect(
    useCallback(() => {
      lastTapTime.current = 0;
    }, []),
  );

  return useCallback((action) => {
    if (Math.abs(Date.now() - lastTapTime.current) < DOUBLE_TAP_INTERVAL_MS) return;
    lastTapTime.current = Date.now();
    action();
  }, []);
}
