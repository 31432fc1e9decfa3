import {
  createContext,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
} from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useDoubleTapGuard, type RunOnce } from './useDoubleTapGuard';
import { useShowFeedback, type Feedback } from './useFeedback';
import { useRequiredContext } from './useRequiredContext';
import type { SavedContent, SavedItem } from '@/domain/savedItem';
import { createSavedItemStore, type SavedItemStore } from '@/services/saved/savedItemStore';

const SavedItemsContext = createContext<{ store: SavedItemStore; runRemovalOnce: RunOnce } | null>(null);

export function SavedItemsProvider({ children }: PropsWithChildren) {
  const [store] = useState(createSavedItemStore);
  // All cards share this guard, because a removal moves the next card's Remove button under the finger.
  const runRemovalOnce = useDoubleTapGuard();
  const contextValue = useMemo(() => ({ store, runRemovalOnce }), [store, runRemovalOnce]);

  useEffect(() => {
    void store.loadItems();
    const subscription = AppState.addEventListener('change', () => void store.retryUnwrittenNotes());
    return () => subscription.remove();
  }, [store]);

  return <SavedItemsContext value={contextValue}>{children}</SavedItemsContext>;
}

/** Returns the saved items, with actions that report their outcome to the user. */
export function useSavedItems() {
  const { t } = useTranslation();
  const showFeedback = useShowFeedback();
  const { store, runRemovalOnce } = useRequiredContext(SavedItemsContext, 'SavedItemsProvider');
  const state = useSyncExternalStore(store.subscribe, store.getState);

  /** A failure offers Retry, which after a failed Undo is the only way back to the removed note. */
  function runOperation(operation: () => Promise<void>, successFeedback: Feedback): void {
    const retryAction = { label: t('common.retry'), onPress: () => runOperation(operation, successFeedback) };
    operation().then(
      () => showFeedback(successFeedback),
      () => showFeedback({ kind: 'error', message: t('saved.writeFailed'), action: retryAction }),
    );
  }

  const savedFeedback: Feedback = { kind: 'confirmation', message: t('saved.savedConfirmation') };

  function restoreItem(item: SavedItem): void {
    runOperation(() => store.insertItem(item), savedFeedback);
  }

  function removeItem(item: SavedItem): void {
    runOperation(() => store.removeItem(item.id), {
      kind: 'confirmation',
      message: t('saved.removedConfirmation'),
      action: { label: t('saved.undo'), onPress: () => restoreItem(item) },
    });
  }

  return {
    ...state,
    restoreItem,
    removeItem: (item: SavedItem) => runRemovalOnce(() => removeItem(item)),
    saveContent: (content: SavedContent) => runOperation(() => store.saveContent(content), savedFeedback),
    removeAllItems: () =>
      runOperation(() => store.removeAllItems(), {
        kind: 'confirmation',
        message: t('saved.clearedConfirmation'),
      }),
    updateNote: (itemId: string, note: string) => void store.updateNote(itemId, note),
    reloadItems: () => void store.loadItems(),
  };
}
