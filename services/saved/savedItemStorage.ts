import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { savedItemSchema, type SavedItem } from '@/domain/savedItem';

const FORMAT_VERSION = 1;

/** Each item has its own key, so that no write can damage another item. */
const KEY_PREFIX = 'saved/';

const recordSchema = z.object({ formatVersion: z.literal(FORMAT_VERSION), item: savedItemSchema });

async function listItemKeys(): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
}

async function readItem(key: string): Promise<SavedItem> {
  return recordSchema.parse(JSON.parse((await AsyncStorage.getItem(key)) ?? '')).item;
}

/** Leaves an unreadable record in storage and counts it. Rejects when the keys cannot be listed. */
export async function readSavedItems(): Promise<{ items: SavedItem[]; unreadableCount: number }> {
  const results = await Promise.allSettled((await listItemKeys()).map(readItem));
  const items = results.flatMap((result) => (result.status === 'fulfilled' ? [result.value] : []));
  return { items, unreadableCount: results.length - items.length };
}

export async function writeSavedItem(item: SavedItem): Promise<void> {
  await AsyncStorage.setItem(KEY_PREFIX + item.id, JSON.stringify({ formatVersion: FORMAT_VERSION, item }));
}

export async function deleteSavedItem(itemId: string): Promise<void> {
  await AsyncStorage.removeItem(KEY_PREFIX + itemId);
}

export async function deleteAllSavedItems(): Promise<void> {
  await AsyncStorage.multiRemove(await listItemKeys());
}
