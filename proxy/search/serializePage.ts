import { LRUCache } from 'lru-cache';
import { TIERS, type Match } from './ranking';
import type { ResultPage } from './runSearch';
import type { Concern } from '@/domain/enums';
import type { ListingSnapshot } from '@/domain/listing';

/**
 * The JSON members of recently returned snapshots, without the braces. Copying and serializing each
 * snapshot for every response took three quarters of a warm search's time.
 */
const membersBySnapshot = new LRUCache<ListingSnapshot, string>({ max: 10_000 });

function serializeMembers(snapshot: ListingSnapshot): string {
  let members = membersBySnapshot.get(snapshot);
  if (members === undefined) {
    members = JSON.stringify(snapshot).slice(1, -1);
    membersBySnapshot.set(snapshot, members);
  }
  return members;
}

/** Returns the JSON of a `Listing`. Source text occurs only in the snapshot, which `JSON.stringify` escapes. */
function serializeListing(
  { provider, tier, distanceMi, sharedPhoneCount }: Match,
  concerns: Concern[],
): string {
  const matchedConcerns = concerns.filter((concern) => provider.listedConcerns.includes(concern));
  return (
    `{${serializeMembers(provider.snapshot)}` +
    `,"distanceMi":${tier === TIERS.unknownDistance ? 'null' : distanceMi}` +
    `,"isDistanceApproximate":${String(provider.snapshot.source === 'register')}` +
    `,"matchedConcerns":${matchedConcerns.length === 0 ? '[]' : JSON.stringify(matchedConcerns)}` +
    `,"isConfirmedMatch":${String(tier === TIERS.confirmed)}` +
    `,"sharedPhoneCount":${sharedPhoneCount}}`
  );
}

/** Returns the JSON of a `SearchResponse` to a search for `concerns`. */
export function serializePage({ matches, page, hasMore, partial }: ResultPage, concerns: Concern[]): string {
  const uniqueConcerns = [...new Set(concerns)];
  const listings = matches.map((match) => serializeListing(match, uniqueConcerns)).join();
  return `{"listings":[${listings}],"page":${page},"hasMore":${String(hasMore)},"partial":${String(partial)}}`;
}
