import { router, useFocusEffect, type Href } from 'expo-router';
import { useCallback, useRef } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 700;

/** Returns navigation functions that ignore the second tap of a double tap. */
export function useGuardedRouter() {
  const lastNavigationTime = useRef(0);

  useFocusEffect(
    useCallback(() => {
      lastNavigationTime.current = 0;
    }, []),
  );

  function runOnce(navigate: () => void): void {
    if (Math.abs(Date.now() - lastNavigationTime.current) < DOUBLE_TAP_INTERVAL_MS) return;
    lastNavigationTime.current = Date.now();
    navigate();
  }

  return {
    pushRoute: (href: Href) => runOnce(() => router.push(href)),
    replaceRoute: (href: Href) => runOnce(() => router.replace(href)),
    goBack: () => runOnce(() => (router.canGoBack() ? router.back() : router.replace('/'))),
    goHome: () => runOnce(() => router.dismissTo('/')),
  };
}
