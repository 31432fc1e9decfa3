import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDoubleTapGuard } from './useDoubleTapGuard';
import { useSavedItems } from './useSavedItems';
import { findSavedItem, type SavedContent, type SavedItem } from '@/domain/savedItem';

/** Returns the props of a button that saves `content`, or removes it when it is already saved. */
export function useSaveButton(content: SavedContent) {
  const { t } = useTranslation();
  const { items, saveContent, restoreItem, removeItem } = useSavedItems();
  const runOnce = useDoubleTapGuard();
  const savedItem = findSavedItem(items, content);
  // Saving again after an accidental removal brings the note back.
  const removedItem = useRef<SavedItem | null>(null);

  function toggleSaved(): void {
    if (savedItem) {
      removedItem.current = savedItem;
      removeItem(savedItem);
    } else if (removedItem.current?.note) {
      restoreItem(removedItem.current);
    } else {
      saveContent(content);
    }
  }

  return {
    icon: savedItem ? 'bookmarkFilled' : 'bookmark',
    label: t(savedItem ? 'saved.isSaved' : 'saved.save'),
    accessibilityLabel: t(savedItem ? 'saved.unsave' : 'saved.save'),
    onPress: () => runOnce(toggleSaved),
  } as const;
}
