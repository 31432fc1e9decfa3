import { router, type Href } from 'expo-router';
import { useDoubleTapGuard } from './useDoubleTapGuard';

/** Returns navigation functions that ignore the second tap of a double tap. */
export function useGuardedRouter() {
  const runOnce = useDoubleTapGuard();
  return {
    pushRoute: (href: Href) => runOnce(() => router.push(href)),
    replaceRoute: (href: Href) => runOnce(() => router.replace(href)),
    goBack: () => runOnce(() => (router.canGoBack() ? router.back() : router.replace('/'))),
    goHome: () => runOnce(() => router.dismissTo('/')),
  };
}
