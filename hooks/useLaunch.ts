import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { loadFonts } from '@/services/fonts';
import { applyInitialLocale } from '@/services/i18n';
import { raceWithTimeout } from '@/utils/timeout';

const LAUNCH_TIMEOUT_MS = 2000;

/** Holds the splash screen until the locale and fonts load, fail or time out. Returns true from then on. */
export function useLaunch(): boolean {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    const launchTasks = Promise.allSettled([applyInitialLocale(), loadFonts()]);
    void raceWithTimeout(launchTasks, LAUNCH_TIMEOUT_MS).then(() => setIsReady(true));
  }, []);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady;
}
