import { router, type ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { AppNavigator } from '@/components/shell/AppNavigator';
import { AppShell } from '@/components/shell/AppShell';
import { CrashScreen } from '@/components/shell/CrashScreen';
import { BundleProvider } from '@/hooks/useBundle';
import { ConnectivityProvider } from '@/hooks/useIsOffline';
import { useLaunch } from '@/hooks/useLaunch';
import { SavedItemsProvider } from '@/hooks/useSavedItems';
import { SearchSessionProvider } from '@/hooks/useSearchSession';

void SplashScreen.preventAutoHideAsync();

/** Puts Home under a deep-linked screen, so that Back always leads somewhere. */
export const unstable_settings = { anchor: 'index' };

export function ErrorBoundary({ retry }: ErrorBoundaryProps) {
  // `retry` alone would render a deep-linked screen again, and fail again.
  function restartAtHome(): void {
    router.replace('/');
    void retry();
  }

  return (
    <AppShell>
      <CrashScreen onRestart={restartAtHome} />
    </AppShell>
  );
}

export default function RootLayout() {
  if (!useLaunch()) return null;
  return (
    <AppShell>
      <ConnectivityProvider>
        <BundleProvider>
          <SavedItemsProvider>
            <SearchSessionProvider>
              <AppNavigator />
            </SearchSessionProvider>
          </SavedItemsProvider>
        </BundleProvider>
      </ConnectivityProvider>
    </AppShell>
  );
}
