import { promise as createQueue } from 'fastq';
import { zipIndex } from '../../search/zipIndex';
import { SourceClient, type SourceOptions } from '../sourceClient';
import { waitWithDeadline } from '../waitWithDeadline';
import type { Facility } from './facility';
import { buildFacilityIndex, type FacilityIndex } from './facilityIndex';
import { RegionStore } from './regionStore';
import { REGIONS } from './regions';
import type { Coordinates } from '@/domain/geo/distance';

const DEFAULT_REQUEST_TIMEOUT_MS = 60_000;
const REFRESH_CHECK_INTERVAL_MS = 5000;
const REFRESH_CONCURRENCY = 3;
/** A facility inside the radius can belong to a ZIP whose centroid is outside it. */
const ZIP_CENTROID_MARGIN_MI = 15;

/** The treatment locator's facilities for the whole country, held in memory. */
export class LocatorSource {
  private readonly client: SourceClient;
  private readonly stores: RegionStore[];
  private readonly refreshQueue = createQueue((store: RegionStore) => store.refresh(), REFRESH_CONCURRENCY);
  private refreshTimer: ReturnType<typeof setInterval> | undefined;
  private indexedFacilities: (Facility[] | null)[] = [];
  private indexes: Partial<Record<keyof Facility, FacilityIndex>> = {};

  constructor({ url, logger, requestTimeoutMs = DEFAULT_REQUEST_TIMEOUT_MS }: SourceOptions) {
    this.client = new SourceClient(url, requestTimeoutMs);
    this.stores = REGIONS.map((region) => new RegionStore(region, this.client, logger));
  }

  /** Fetches each region that has no data or is due for its daily refresh. */
  async refreshRegions(): Promise<void> {
    await Promise.all(this.stores.map((store) => this.refreshQueue.push(store)));
  }

  /** Calls `refreshRegions` in the background, now and periodically, until `close`. */
  startRefreshing(): void {
    void this.refreshRegions();
    this.refreshTimer = setInterval(() => {
      if (this.refreshQueue.idle()) void this.refreshRegions();
    }, REFRESH_CHECK_INTERVAL_MS);
  }

  /** Waits, until `deadlineAt`, for the regions that the circle touches. Returns whether all have data. */
  async loadArea(origin: Coordinates, radiusMi: number, deadlineAt: number): Promise<boolean> {
    const now = Date.now();
    const emptyStores = this.stores.filter((store) => !store.getFacilities(now));
    if (emptyStores.length === 0) return true;

    const nearbyZips = zipIndex.findWithin(origin, radiusMi + ZIP_CENTROID_MARGIN_MI);
    const stateCodes = new Set(nearbyZips.map(({ item }) => item.stateCode));
    const requiredStores = emptyStores.filter((store) => stateCodes.has(store.region.stateCode));
    await waitWithDeadline(Promise.all(requiredStores.map((store) => store.refresh())), deadlineAt);
    return requiredStores.every((store) => store.getFacilities(now));
  }

  /** Returns a path's index, which is rebuilt on first use after a region loads or expires. */
  getIndex(path: keyof Facility): FacilityIndex {
    const now = Date.now();
    if (this.stores.some((store, index) => store.getFacilities(now) !== this.indexedFacilities[index])) {
      this.indexedFacilities = this.stores.map((store) => store.getFacilities(now));
      this.indexes = {};
    }
    this.indexes[path] ??= buildFacilityIndex(
      this.indexedFacilities
        .flatMap((facilities) => facilities ?? [])
        .flatMap((facility) => facility[path] ?? []),
    );
    return this.indexes[path];
  }

  close(): void {
    clearInterval(this.refreshTimer);
    this.refreshQueue.kill();
    this.client.close();
  }
}
