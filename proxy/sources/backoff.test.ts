import { Backoff } from './backoff';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Records a failure and returns the length of the delay, after it has passed. */
function measureDelayMs(backoff) {
  const startTime = Date.now();
  backoff.recordFailure();
  while (backoff.isWaiting()) jest.advanceTimersByTime(100);
  return Date.now() - startTime;
}

it('doubles the delay up to maxDelayMs', () => {
  const backoff = new Backoff(100, 500);
  expect(Array.from({ length: 5 }, () => measureDelayMs(backoff))).toEqual([100, 200, 400, 500, 500]);
});

it('returns to initialDelayMs after a success', () => {
  const backoff = new Backoff(100, 500);
  measureDelayMs(backoff);
  backoff.recordSuccess();
  expect(measureDelayMs(backoff)).toBe(100);
});

it('ignores the outcomes of requests that were in flight when the delay began', () => {
  const backoff = new Backoff(100, 500);
  backoff.recordFailure();
  backoff.recordSuccess();
  expect([measureDelayMs(backoff), measureDelayMs(backoff)]).toEqual([100, 200]);
});
