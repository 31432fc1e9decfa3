import { Backoff } from '../backoff';
import { describeFailure, type SourceClient, type SourceOptions } from '../sourceClient';
import type { Facility } from './facility';
import { fetchRegion } from './fetchRegion';
import type { Region } from './regions';

const DAY_MS = 24 * 60 * 60 * 1000;
const REFRESH_AGE_MS = DAY_MS;
const MAX_AGE_MS = 7 * DAY_MS;
const INITIAL_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * 60 * 1000;

/** Holds one region's facilities and decides when they are fetched again. */
export class RegionStore {
  private facilities: Facility[] | null = null;
  private loadedAt = -Infinity;
  private pendingLoad: Promise<void> | null = null;
  private readonly backoff = new Backoff(INITIAL_RETRY_DELAY_MS, MAX_RETRY_DELAY_MS);

  constructor(
    readonly region: Region,
    private readonly client: SourceClient,
    private readonly logger: SourceOptions['logger'],
  ) {}

  /** Returns null when the region has never loaded or its data is too old to serve at the time `now`. */
  getFacilities(now: number): Facility[] | null {
    return now - this.loadedAt <= MAX_AGE_MS ? this.facilities : null;
  }

  /** Fetches the region if that is due, or joins the fetch in progress. A failure keeps the previous data. */
  async refresh(): Promise<void> {
    if (Date.now() - this.loadedAt < REFRESH_AGE_MS || this.backoff.isWaiting()) return;
    this.pendingLoad ??= this.load().finally(() => {
      this.pendingLoad = null;
    });
    await this.pendingLoad;
  }

  private async load(): Promise<void> {
    const logFields = { source: 'locator', region: this.region.stateCode };
    try {
      this.facilities = await fetchRegion(this.client, this.region);
      this.loadedAt = Date.now();
      this.backoff.recordSuccess();
      this.logger.info({ ...logFields, facilityCount: this.facilities.length }, 'Source loaded');
    } catch (error) {
      this.backoff.recordFailure();
      this.logger.warn({ ...logFields, reason: describeFailure(error) }, 'Source failed');
    }
  }
}
