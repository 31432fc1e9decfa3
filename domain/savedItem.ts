import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';
import { listingSnapshotSchema } from './listing';

export const MAX_NOTE_LENGTH = 500;
const STALE_AGE_DAYS = 90;

/** Parsing a `Listing` with this schema drops every field that depends on the search. */
export const savedContentSchema = z.discriminatedUnion('refType', [
  z.object({ refType: z.literal('listing'), snapshot: listingSnapshotSchema }),
  z.object({
    refType: z.literal('line'),
    /** Only `id` is read back: the active bundle supplies the numbers, so a stale one is never dialed. */
    snapshot: z.looseObject({ id: z.string() }),
    /** Identifies the line after a bundle update removes it. */
    name: z.string(),
  }),
]);

export const savedItemSchema = savedContentSchema.and(
  z.object({ id: z.string(), note: z.string(), savedAt: z.iso.datetime() }),
);

export type SavedContent = z.infer<typeof savedContentSchema>;
export type SavedItem = z.infer<typeof savedItemSchema>;

export function findSavedItem(
  items: SavedItem[],
  { refType, snapshot }: SavedContent,
): SavedItem | undefined {
  return items.find((item) => item.refType === refType && item.snapshot.id === snapshot.id);
}

export function isSavedItemStale({ savedAt }: SavedItem, now: Date): boolean {
  return addDays(parseISO(savedAt), STALE_AGE_DAYS) < now;
}
