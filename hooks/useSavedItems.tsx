import { createContext, useEffect, useState, useSyncExternalStore, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useShowFeedback, type Feedback } from './useFeedback';
import { useRequiredContext } from './useRequiredContext';
import type { SavedContent, SavedItem } from '@/domain/savedItem';
import { createSavedItemStore, type SavedItemStore } from '@/services/saved/savedItemStore';

const SavedItemStoreContext = createContext<SavedItemStore | null>(null);

export function SavedItemsProvider({ children }: PropsWithChildren) {
  const [store] = useState(createSavedItemStore);

  useEffect(() => {
    void store.loadItems();
    const subscription = AppState.addEventListener('change', () => void store.retryUnwrittenNotes());
    return () => subscription.remove();
  }, [store]);

  return <SavedItemStoreContext value={store}>{children}</SavedItemStoreContext>;
}

/** Returns the saved items, with actions that report their outcome to the user. */
export function useSavedItems() {
  const { t } = useTranslation();
  const showFeedback = useShowFeedback();
  const store = useRequiredContext(SavedItemStoreContext, 'SavedItemsProvider');
  const state = useSyncExternalStore(store.subscribe, store.getState);

  function reportOutcome(operation: Promise<void>, successFeedback: Feedback): void {
    operation.then(
      () => showFeedback(successFeedback),
      () => showFeedback({ kind: 'error', message: t('saved.writeFailed') }),
    );
  }

  const savedFeedback: Feedback = { kind: 'confirmation', message: t('saved.savedConfirmation') };

  function restoreItem(item: SavedItem): void {
    reportOutcome(store.insertItem(item), savedFeedback);
  }

  function removeItem(item: SavedItem): void {
    reportOutcome(store.removeItem(item.id), {
      kind: 'confirmation',
      message: t('saved.removedConfirmation'),
      action: { label: t('saved.undo'), onPress: () => restoreItem(item) },
    });
  }

  return {
    ...state,
    restoreItem,
    removeItem,
    saveContent: (content: SavedContent) => reportOutcome(store.saveContent(content), savedFeedback),
    removeAllItems: () =>
      reportOutcome(store.removeAllItems(), {
        kind: 'confirmation',
        message: t('saved.clearedConfirmation'),
      }),
    updateNote: (itemId: string, note: string) => void store.updateNote(itemId, note),
    reloadItems: () => void store.loadItems(),
  };
}
