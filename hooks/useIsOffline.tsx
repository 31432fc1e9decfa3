import { createContext, use, useEffect, useState, type PropsWithChildren } from 'react';
import { subscribeToOfflineState } from '@/services/connectivity';

const OfflineContext = createContext(false);

/** Subscribes at launch, so that the state is known before a screen starts a search. */
export function ConnectivityProvider({ children }: PropsWithChildren) {
  const [isOffline, setIsOffline] = useState(false);
  useEffect(() => subscribeToOfflineState(setIsOffline), []);
  return <OfflineContext value={isOffline}>{children}</OfflineContext>;
}

export function useIsOffline(): boolean {
  return use(OfflineContext);
}
