import KDBush from 'kdbush';
import {
  calculateDistanceMi,
  MILES_PER_DEGREE,
  RADIANS_PER_DEGREE,
  type Coordinates,
} from '@/domain/geo/distance';

/** The outer radius of each ring, as a fraction of the search radius. */
const RING_FRACTIONS = [1 / 16, 1 / 8, 1 / 4, 1 / 2, 1];
/** Covers the rounding of distances to 0.1 mile. */
const BOUNDING_BOX_MARGIN_MI = 0.1;

export interface Neighbor<Item> {
  item: Item;
  distanceMi: number;
}

/** Finds items by distance. It does not wrap at the 180th meridian, which is over 100 miles from any ZIP. */
export class SpatialIndex<Item extends Coordinates> {
  private readonly tree: KDBush;

  constructor(private readonly items: readonly Item[]) {
    this.tree = new KDBush(items.length);
    for (const item of items) {
      this.tree.add(item.lon, item.lat);
    }
    this.tree.finish();
  }

  /** Returns, unsorted, the items whose rounded distance is at most `radiusMi`. */
  findWithin(origin: Coordinates, radiusMi: number): Neighbor<Item>[] {
    return this.findInRing(origin, -1, radiusMi);
  }

  private findInRing(
    origin: Coordinates,
    innerMi: number,
    outerMi: number,
    predicate?: (item: Item) => boolean,
  ): Neighbor<Item>[] {
    const { lat, lon } = origin;
    const latSpan = (outerMi + BOUNDING_BOX_MARGIN_MI) / MILES_PER_DEGREE;
    const lonSpan = latSpan / Math.cos(Math.min(90, Math.abs(lat) + latSpan) * RADIANS_PER_DEGREE);
    const neighbors: Neighbor<Item>[] = [];
    for (const index of this.tree.range(lon - lonSpan, lat - latSpan, lon + lonSpan, lat + latSpan)) {
      const item = this.items[index];
      if (!item || predicate?.(item) === false) continue;
      const distanceMi = calculateDistanceMi(origin, item);
      if (distanceMi > innerMi && distanceMi <= outerMi) neighbors.push({ item, distanceMi });
    }
    return neighbors;
  }

  /**
   * Yields the items within `radiusMi` that pass `predicate` in concentric rings, innermost first, so that
   * a caller in a dense area can stop early. Items at the same rounded distance are in the same ring.
   */
  *iterateRings(
    origin: Coordinates,
    radiusMi: number,
    predicate?: (item: Item) => boolean,
  ): Generator<Neighbor<Item>[]> {
    let innerMi = -1;
    for (const fraction of RING_FRACTIONS) {
      const outerMi = radiusMi * fraction;
      yield this.findInRing(origin, innerMi, outerMi, predicate);
      innerMi = outerMi;
    }
  }
}
