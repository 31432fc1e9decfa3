import { groupBySharedPhone, type Provider } from '../../search/provider';
import { SpatialIndex } from '../../search/spatialIndex';
import type { Coordinates } from '@/domain/geo/distance';

interface IndexEntry extends Coordinates {
  provider: Provider;
  /** The shared-phone group that includes `provider`. */
  group: Provider[];
}

export interface FacilityIndex {
  withCoordinates: SpatialIndex<IndexEntry>;
  /** Indexed by the ZIP's centroid. */
  withoutCoordinates: SpatialIndex<IndexEntry>;
}

export function buildFacilityIndex(providers: Provider[]): FacilityIndex {
  // The query for one region can return a site of its neighbor.
  const providersById = new Map(providers.map((provider) => [provider.snapshot.id, provider]));
  const entries = groupBySharedPhone(providersById.values()).flatMap((group) =>
    group.map((provider) => ({ lat: provider.lat, lon: provider.lon, provider, group })),
  );
  return {
    withCoordinates: new SpatialIndex(entries.filter(({ provider }) => provider.snapshot.lat !== null)),
    withoutCoordinates: new SpatialIndex(entries.filter(({ provider }) => provider.snapshot.lat === null)),
  };
}
