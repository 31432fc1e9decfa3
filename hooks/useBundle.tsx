import { createContext, use, useEffect, useState, type PropsWithChildren } from 'react';
import { useDisplay } from './useDisplay';
import { useServices } from './useServices';
import { getLineText, type DirectoryBundle } from '@/domain/lines/bundle';
import type { CrisisLine } from '@/domain/lines/crisisLine';
import { getBuiltInBundle } from '@/services/bundle/builtInBundle';
import { loadActiveBundle } from '@/services/bundle/bundleStorage';
import { downloadNewerBundle } from '@/services/bundle/bundleUpdate';
import { fetchIsOffline } from '@/services/connectivity';

const BundleContext = createContext<DirectoryBundle | null>(null);

/** Loads the stored bundle and checks for an update, both after the first screen has rendered. */
export function BundleProvider({ children }: PropsWithChildren) {
  const { proxyUrl, fileStorage } = useServices();
  const [bundle, setBundle] = useState<DirectoryBundle | null>(null);

  useEffect(() => {
    async function refreshBundle(): Promise<void> {
      const activeBundle = await loadActiveBundle(fileStorage);
      setBundle(activeBundle);
      if (await fetchIsOffline()) return;
      const newerBundle = await downloadNewerBundle({
        proxyUrl,
        fileStorage,
        activeVersion: activeBundle.version,
      });
      if (newerBundle !== null) setBundle(newerBundle);
    }
    void refreshBundle();
  }, [proxyUrl, fileStorage]);

  return <BundleContext value={bundle}>{children}</BundleContext>;
}

/** Returns the built-in bundle until storage has answered, so that lines never wait for I/O. */
export function useBundle(): DirectoryBundle {
  return use(BundleContext) ?? getBuiltInBundle();
}

export function useLine(lineId: string): CrisisLine | undefined {
  return useBundle().lines.find(({ id }) => id === lineId);
}

export function useLineText(line: CrisisLine) {
  return getLineText(useBundle(), line, useDisplay().locale);
}
