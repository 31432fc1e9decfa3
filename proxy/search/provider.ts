import type { Concern } from '@/domain/enums';
import type { Coordinates } from '@/domain/geo/distance';
import type { ListingSnapshot } from '@/domain/listing';

/** A source's record in the form that searches read. `lat` and `lon` fall back to the ZIP's centroid. */
export interface Provider extends Coordinates {
  snapshot: ListingSnapshot;
  zip: string;
  /** The concerns for which a search returns this provider. */
  eligibleConcerns: readonly Concern[];
  /** The subset of `eligibleConcerns` that the source explicitly lists. */
  listedConcerns: readonly Concern[];
}

/** Groups the providers of one source that a search collapses into one listing. */
export function groupBySharedPhone(providers: Iterable<Provider>): Provider[][] {
  const groups = new Map<string, Provider[]>();
  for (const provider of providers) {
    const { kind, phone, restrictions } = provider.snapshot;
    const key = `${kind} ${phone} ${provider.zip} ${restrictions.join()}`;
    const group = groups.get(key);
    if (group) {
      group.push(provider);
    } else {
      groups.set(key, [provider]);
    }
  }
  return [...groups.values()];
}
