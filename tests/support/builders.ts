import { listingSnapshotSchema } from '@/domain/listing';

/** The time at which each app test starts: a Wednesday noon in the machine's time zone. */
export const START_TIME = new Date(2027, 0, 13, 12);

/** Returns a fictional walk-in listing in Honolulu. */
export function createListing(overrides = {}) {
  return {
    id: 'loc-sample',
    source: 'locator',
    name: 'Sample Center',
    kind: 'walkIn',
    address: '1 Sample St, Honolulu, HI 96813',
    directionsAddress: '1 Sample St, Honolulu, HI 96813',
    stateCode: 'HI',
    lat: 21.31,
    lon: -157.86,
    phone: '+18085550100',
    phoneExtension: null,
    services: ['walkIn'],
    payments: ['medicaid'],
    languages: ['en'],
    restrictions: [],
    dataDate: '2025-01-15',
    distanceMi: 1.2,
    isDistanceApproximate: false,
    matchedConcerns: [],
    isConfirmedMatch: false,
    sharedPhoneCount: 0,
    ...overrides,
  };
}

/** Returns one listing for each name, which is also its id. */
export function createListings(names, overrides = {}) {
  return names.map((name) => createListing({ id: name, name, ...overrides }));
}

export function createSearchResponse(listings, overrides = {}) {
  return { listings, page: 1, hasMore: false, partial: false, ...overrides };
}

export function createSavedListing(listingOverrides = {}, itemOverrides = {}) {
  const snapshot = listingSnapshotSchema.parse(createListing(listingOverrides));
  const savedAt = START_TIME.toISOString();
  return { id: `item-${snapshot.id}`, refType: 'listing', snapshot, note: '', savedAt, ...itemOverrides };
}
