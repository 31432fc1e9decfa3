/** An exponential delay between attempts, from `initialDelayMs` up to `maxDelayMs`. */
export class Backoff {
  private failureCount = 0;
  private retryAt = 0;

  constructor(
    private readonly initialDelayMs: number,
    private readonly maxDelayMs: number,
  ) {}

  isWaiting(): boolean {
    return Date.now() < this.retryAt;
  }

  /** Ignored during a delay, when the outcome belongs to a request that started before it. */
  recordFailure(): void {
    if (this.isWaiting()) return;
    this.retryAt = Date.now() + Math.min(this.maxDelayMs, this.initialDelayMs * 2 ** this.failureCount);
    this.failureCount += 1;
  }

  /** Ignored during a delay, like `recordFailure`. */
  recordSuccess(): void {
    if (!this.isWaiting()) this.failureCount = 0;
  }
}
