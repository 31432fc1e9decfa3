import type { AppServices } from '@/services/appServices';
import type { FileStorage } from '@/services/fileStorage';
import { createStore } from '@/utils/store';
import { useSyncExternalStore } from 'react';
import type { View } from 'react-native';

const FILE_KEY_PREFIX = 'file/';
const DEFAULT_ROOT_FONT_SIZE = 16;

/** The last thing that a phone would have opened. The preview displays it and opens nothing. */
export const externalActionStore = createStore<{ target: string | null }>({ target: null });

function subscribeToResize(listener: () => void): () => void {
  window.addEventListener('resize', listener);
  return () => window.removeEventListener('resize', listener);
}

function getRootFontScale(): number {
  return parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_ROOT_FONT_SIZE;
}

/** Treats the browser's font size setting as the phone's font scale. */
export function usePreviewFontScale(): number {
  return useSyncExternalStore(subscribeToResize, getRootFontScale);
}

function displayTarget(target: string): Promise<void> {
  externalActionStore.updateState({ target });
  return Promise.resolve();
}

const localFileStorage: FileStorage = {
  readFile: (fileName) => {
    const content = localStorage.getItem(FILE_KEY_PREFIX + fileName);
    return content === null
      ? Promise.reject(new Error(`File not found: fileName=${fileName}`))
      : Promise.resolve(content);
  },
  writeFile: (fileName, content) =>
    Promise.resolve().then(() => localStorage.setItem(FILE_KEY_PREFIX + fileName, content)),
  deleteFile: (fileName) => Promise.resolve().then(() => localStorage.removeItem(FILE_KEY_PREFIX + fileName)),
  listFileNames: () =>
    Promise.resolve(
      Object.keys(localStorage)
        .filter((key) => key.startsWith(FILE_KEY_PREFIX))
        .map((key) => key.slice(FILE_KEY_PREFIX.length)),
    ),
};

function focusElement(view: View): void {
  // A browser has one focus for the keyboard and the screen reader, so typing takes precedence.
  if (document.activeElement?.matches('input, textarea')) return;
  const element = view as unknown as HTMLElement;
  element.tabIndex = -1;
  element.focus({ preventScroll: true });
}

/** Replacements for the phone capabilities that a browser lacks. */
export const previewServices: Omit<AppServices, 'proxyUrl'> = {
  fileStorage: localFileStorage,
  openUrl: displayTarget,
  openWebPage: displayTarget,
  shareText: displayTarget,
  moveAccessibilityFocus: focusElement,
  useFontScale: usePreviewFontScale,
};
