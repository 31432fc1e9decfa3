import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// NetInfo polls a third-party URL unless this runs before its first listener.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Reports each connectivity change until the returned function is called. An unknown state counts as online. */
export function subscribeToOfflineState(listener: (isOffline: boolean) => void): () => void {
  const unsubscribeFromNetInfo = NetInfo.addEventListener((state) => listener(state.isConnected === false));
  // The state can be stale after a phone call. `refresh` notifies the listener above.
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') void NetInfo.refresh();
  });
  return () => {
    unsubscribeFromNetInfo();
    appStateSubscription.remove();
  };
}

export async function fetchIsOffline(): Promise<boolean> {
  return (await NetInfo.fetch()).isConnected === false;
}
