import { createEligibilityMask } from './eligibility';
import type { Concern } from '@/domain/enums';
import type { Coordinates } from '@/domain/geo/distance';
import type { ListingSnapshot } from '@/domain/listing';

/** A source's record in the form that searches read. `lat` and `lon` fall back to the ZIP's centroid. */
export interface Provider extends Coordinates {
  snapshot: ListingSnapshot;
  zip: string;
  /** See `createEligibilityMask`. */
  eligibilityMask: number;
  /** The concerns that the source explicitly lists. */
  listedConcerns: readonly Concern[];
  /** The providers, this one included, that collapse into one listing. Null when there is no other. */
  sharedPhoneGroup: readonly Provider[] | null;
}

export interface ProviderConcerns {
  /** The concerns for which a search returns the provider. */
  eligibleConcerns: readonly Concern[];
  listedConcerns: readonly Concern[];
}

export function createProvider(
  snapshot: ListingSnapshot,
  { zip, lat, lon }: Coordinates & { zip: string },
  { eligibleConcerns, listedConcerns }: ProviderConcerns,
): Provider {
  const eligibilityMask = createEligibilityMask(snapshot, eligibleConcerns);
  return { snapshot, zip, lat, lon, eligibilityMask, listedConcerns, sharedPhoneGroup: null };
}

/** Sets `sharedPhoneGroup` on each of one source's providers. */
export function linkSharedPhoneGroups(providers: readonly Provider[]): void {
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
  for (const group of groups.values()) {
    for (const provider of group) provider.sharedPhoneGroup = group.length > 1 ? group : null;
  }
}
