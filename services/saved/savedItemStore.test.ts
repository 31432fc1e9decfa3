import AsyncStorage from '@react-native-async-storage/async-storage';
import * as fc from 'fast-check';
import { createSavedItemStore } from './savedItemStore';
import { createListing, createSavedListing } from '@/tests/support/builders';
import {
  failStorage,
  READ_METHODS,
  readStorage,
  readStoredItems,
  restoreStorage,
  WRITE_METHODS,
} from '@/tests/support/storage';

const PROPERTY_OPTIONS = { seed: 988 };
const ITEMS = ['a', 'b', 'c'].map((id) => createSavedListing({ id }));
const [FIRST_ITEM] = ITEMS;

const OPERATIONS = {
  insert: (store, { item }) => store.insertItem(item),
  edit: (store, { item, note }) => store.updateNote(item.id, note),
  remove: (store, { item }) => store.removeItem(item.id),
  removeAll: (store) => store.removeAllItems(),
  reload: (store) => store.loadItems(),
};

const stepsArbitrary = fc.array(
  fc.record({
    operation: fc.constantFrom(...Object.keys(OPERATIONS), 'insert', 'edit'),
    item: fc.constantFrom(...ITEMS),
    note: fc.string({ unit: 'grapheme' }),
    isAwaited: fc.boolean(),
    failingMethods: fc.constantFrom([], [], READ_METHODS, WRITE_METHODS),
  }),
  { maxLength: 30, size: 'max' },
);

function getNotesById(items) {
  return Object.fromEntries(items.map(({ id, note }) => [id, note]));
}

async function resetStorage() {
  restoreStorage();
  await AsyncStorage.clear();
}

beforeEach(resetStorage);

it('stores what it shows after any overlapping operations and storage failures', async () => {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    await resetStorage();
    const store = createSavedItemStore();
    const outcomes = [];
    for (const step of steps) {
      restoreStorage();
      failStorage(step.failingMethods);
      outcomes.push(Promise.allSettled([OPERATIONS[step.operation](store, step)]));
      if (step.isAwaited) await outcomes.at(-1);
    }
    await Promise.all(outcomes);
    restoreStorage();
    await store.retryUnwrittenNotes();

    const storedItems = await readStoredItems();
    expect(getNotesById(storedItems)).toEqual(getNotesById(store.getState().items));
    expect(store.getState().items).toHaveLength(storedItems.length);
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

it('stores the last of any rapid edits', async () => {
  const property = fc.asyncProperty(
    fc.array(fc.string({ unit: 'binary' }), { minLength: 1 }),
    async (notes) => {
      const store = createSavedItemStore();
      await store.insertItem(FIRST_ITEM);
      await Promise.all(notes.map((note) => store.updateNote(FIRST_ITEM.id, note)));

      expect(await readStoredItems()).toEqual([{ ...FIRST_ITEM, note: notes.at(-1) }]);
    },
  );
  await fc.assert(property, PROPERTY_OPTIONS);
});

it('keeps the note of an item that is saved again before the first read', async () => {
  await createSavedItemStore().insertItem({ ...FIRST_ITEM, note: 'call Monday' });
  await createSavedItemStore().saveContent({ refType: 'listing', snapshot: createListing({ id: 'a' }) });

  expect(await readStoredItems()).toEqual([{ ...FIRST_ITEM, note: 'call Monday' }]);
});

it('leaves a record of a later format version in storage', async () => {
  const json = JSON.stringify({ formatVersion: 2, item: FIRST_ITEM });
  await AsyncStorage.setItem('saved/later', json);
  const store = createSavedItemStore();
  await store.loadItems();

  expect(store.getState()).toMatchObject({ status: 'loaded', items: [], unreadableCount: 1 });
  expect(await readStorage()).toEqual({ 'saved/later': json });
});

it('removes no setting with all items', async () => {
  await AsyncStorage.setItem('settings/uiLanguage', 'value');
  const store = createSavedItemStore();
  await store.insertItem(FIRST_ITEM);
  await store.removeAllItems();

  expect(await readStorage()).toEqual({ 'settings/uiLanguage': 'value' });
});
