import { randomUUID } from 'expo-crypto';
import { deleteAllSavedItems, deleteSavedItem, readSavedItems, writeSavedItem } from './savedItemStorage';
import { findSavedItem, savedContentSchema, type SavedContent, type SavedItem } from '@/domain/savedItem';
import { createStore } from '@/utils/store';
import { raceWithTimeout } from '@/utils/timeout';

/** A read that never settles would otherwise block every later operation. */
const READ_TIMEOUT_MS = 5000;

interface SavedItemsState {
  status: 'loading' | 'loaded' | 'readFailed';
  /** Newest first. */
  items: SavedItem[];
  unreadableCount: number;
  /** Items whose latest note is in memory only, because its write failed. */
  unwrittenItemIds: string[];
}

/**
 * The saved items and their storage operations, which run one at a time in call order.
 * An operation rejects when storage fails, except where its comment says otherwise.
 */
export function createSavedItemStore() {
  const { getState, updateState, subscribe } = createStore<SavedItemsState>({
    status: 'loading',
    items: [],
    unreadableCount: 0,
    unwrittenItemIds: [],
  });
  let lastOperation: Promise<unknown> = Promise.resolve();

  function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => undefined);
    return result;
  }

  function getItem(itemId: string): SavedItem | undefined {
    return getState().items.find(({ id }) => id === itemId);
  }

  function addItems(newItems: SavedItem[]): void {
    const items = [...getState().items, ...newItems].sort(
      (a, b) => Date.parse(b.savedAt) - Date.parse(a.savedAt),
    );
    updateState({ items });
  }

  function setNoteUnwritten(itemId: string, isUnwritten: boolean): void {
    const otherIds = getState().unwrittenItemIds.filter((id) => id !== itemId);
    updateState({ unwrittenItemIds: isUnwritten ? [...otherIds, itemId] : otherIds });
  }

  async function readIntoState(): Promise<void> {
    const result = await raceWithTimeout(readSavedItems(), READ_TIMEOUT_MS);
    if (result === null) throw new Error(`Reading the saved items timed out: timeoutMs=${READ_TIMEOUT_MS}`);
    const { items, unreadableCount } = result;
    // An item that is already in memory can hold a newer note than storage does.
    addItems(items.filter(({ id }) => getItem(id) === undefined));
    updateState({ status: 'loaded', unreadableCount });
  }

  /** Never rejects; a failure sets `status`. */
  function loadItems(): Promise<void> {
    return enqueueOperation(readIntoState).catch(() => updateState({ status: 'readFailed' }));
  }

  /** Stores `item` unless its listing or line is already saved. */
  function insertItem(item: SavedItem): Promise<void> {
    return enqueueOperation(async () => {
      if (getState().status !== 'loaded') await readIntoState();
      if (findSavedItem(getState().items, item)) return;
      await writeSavedItem(item);
      addItems([item]);
    });
  }

  function saveContent(content: SavedContent): Promise<void> {
    return insertItem({
      ...savedContentSchema.parse(content),
      id: randomUUID(),
      note: '',
      savedAt: new Date().toISOString(),
    });
  }

  /** Updates the note in memory at once. Never rejects; a failure sets `unwrittenItemIds`. */
  function updateNote(itemId: string, note: string): Promise<void> {
    updateState({ items: getState().items.map((item) => (item.id === itemId ? { ...item, note } : item)) });
    return enqueueOperation(async () => {
      const item = getItem(itemId);
      if (item) await writeSavedItem(item);
      setNoteUnwritten(itemId, false);
    }).catch(() => setNoteUnwritten(itemId, true));
  }

  async function retryUnwrittenNotes(): Promise<void> {
    const { items, unwrittenItemIds } = getState();
    await Promise.all(
      items.filter(({ id }) => unwrittenItemIds.includes(id)).map(({ id, note }) => updateNote(id, note)),
    );
  }

  function removeItem(itemId: string): Promise<void> {
    return enqueueOperation(async () => {
      await deleteSavedItem(itemId);
      updateState({ items: getState().items.filter(({ id }) => id !== itemId) });
      setNoteUnwritten(itemId, false);
    });
  }

  function removeAllItems(): Promise<void> {
    return enqueueOperation(async () => {
      await deleteAllSavedItems();
      updateState({ items: [], unreadableCount: 0, unwrittenItemIds: [] });
    });
  }

  return {
    getState,
    subscribe,
    loadItems,
    insertItem,
    saveContent,
    updateNote,
    retryUnwrittenNotes,
    removeItem,
    removeAllItems,
  };
}

export type SavedItemStore = ReturnType<typeof createSavedItemStore>;
