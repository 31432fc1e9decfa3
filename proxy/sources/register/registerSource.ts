import { promise as createQueue } from 'fastq';
import { Backoff } from '../backoff';
import { describeFailure, SourceClient, SourceError, type SourceOptions } from '../sourceClient';
import { AreaCache } from './areaCache';
import { parsePage } from './parsePage';
import { getQueryKey, toRequestParams, type RegisterQuery } from './queries';

/** Longer than a search waits, so that a late response is in the cache when the user retries. */
const DEFAULT_REQUEST_TIMEOUT_MS = 15_000;
/** The bounds for all searches together. */
export const MAX_CONCURRENT_REQUESTS = 64;
const MAX_PENDING_REQUESTS = 1024;

const RATE_LIMIT_STATUSES = [403, 429];
const INITIAL_PAUSE_MS = 60_000;
const MAX_PAUSE_MS = 15 * 60_000;

interface RegisterOptions extends SourceOptions {
  maxCachedRecordCount?: number;
}

/** Fetches pages of the clinician register into a cache that all searches share. */
export class RegisterSource {
  readonly cache: AreaCache;
  private readonly client: SourceClient;
  private readonly logger: SourceOptions['logger'];
  private readonly pause = new Backoff(INITIAL_PAUSE_MS, MAX_PAUSE_MS);
  private readonly pendingLoads = new Map<string, Promise<boolean>>();
  private readonly queue = createQueue(
    (query: RegisterQuery) => this.fetchPage(query),
    MAX_CONCURRENT_REQUESTS,
  );

  constructor({
    url,
    logger,
    requestTimeoutMs = DEFAULT_REQUEST_TIMEOUT_MS,
    maxCachedRecordCount,
  }: RegisterOptions) {
    this.cache = new AreaCache(maxCachedRecordCount);
    this.client = new SourceClient(url, requestTimeoutMs);
    this.logger = logger;
  }

  /** Fetches a page into the cache, or joins the same fetch in progress. Returns whether it succeeded. */
  async loadPage(query: RegisterQuery): Promise<boolean> {
    const key = getQueryKey(query);
    let load = this.pendingLoads.get(key);
    if (!load) {
      if (this.pendingLoads.size >= MAX_PENDING_REQUESTS) return false;
      load = this.queue.push(query).finally(() => this.pendingLoads.delete(key));
      this.pendingLoads.set(key, load);
    }
    return load;
  }

  close(): void {
    this.client.close();
  }

  private async fetchPage(query: RegisterQuery): Promise<boolean> {
    if (this.pause.isWaiting()) return false;
    try {
      const body = await this.client.fetchJson(toRequestParams(query));
      this.cache.addPage(query, parsePage(body, query));
      this.pause.recordSuccess();
      return true;
    } catch (error) {
      if (error instanceof SourceError && RATE_LIMIT_STATUSES.some((status) => status === error.status)) {
        this.pause.recordFailure();
      }
      this.logger.warn({ source: 'register', reason: describeFailure(error) }, 'Source failed');
      return false;
    }
  }
}
