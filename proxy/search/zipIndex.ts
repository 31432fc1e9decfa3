import { SpatialIndex, type Neighbor } from './spatialIndex';
import type { Coordinates } from '@/domain/geo/distance';
import { getZipRecords, type ZipRecord } from '@/domain/geo/zipTable';

export const zipIndex = new SpatialIndex(getZipRecords());

/** Parsed providers refer to these records' strings instead of holding copies. */
export const zipRecordsByZip: ReadonlyMap<string, ZipRecord> = new Map(
  getZipRecords().map((record) => [record.zip, record]),
);

/** Yields the ZIPs whose centroid is within `radiusMi`, by distance and then by ZIP. */
export function* iterateNearestZips(origin: Coordinates, radiusMi: number): Generator<Neighbor<ZipRecord>> {
  for (const ring of zipIndex.iterateRings(origin, radiusMi)) {
    yield* ring.sort((a, b) => a.distanceMi - b.distanceMi || Number(a.item.zip) - Number(b.item.zip));
  }
}
