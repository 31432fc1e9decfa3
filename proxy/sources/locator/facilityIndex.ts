import { linkSharedPhoneGroups, type Provider } from '../../search/provider';
import { SpatialIndex } from '../../search/spatialIndex';

export interface FacilityIndex {
  withCoordinates: SpatialIndex<Provider>;
  /** Indexed by the ZIP's centroid. */
  withoutCoordinates: SpatialIndex<Provider>;
}

export function buildFacilityIndex(providers: Provider[]): FacilityIndex {
  // The query for one region can return a site of its neighbor.
  const uniqueProviders = [
    ...new Map(providers.map((provider) => [provider.snapshot.id, provider])).values(),
  ];
  linkSharedPhoneGroups(uniqueProviders);
  return {
    withCoordinates: new SpatialIndex(uniqueProviders.filter(({ snapshot }) => snapshot.lat !== null)),
    withoutCoordinates: new SpatialIndex(uniqueProviders.filter(({ snapshot }) => snapshot.lat === null)),
  };
}
