import type { Criteria } from './criteria';
import type { Coordinates } from '@/domain/geo/distance';

/** What one search needs from each source. */
export interface SearchPlan {
  origin: Coordinates;
  radiusMi: number;
  criteria: Criteria;
  /** The number of matches that fills every page up to the requested one, plus one for `hasMore`. */
  minimumCount: number;
  /** The epoch time in milliseconds after which the search no longer waits for a source. */
  deadlineAt: number;
}
