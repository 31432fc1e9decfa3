import { findNearbyPolygons } from './boundaryTable';
import type { Coordinates } from './distance';
import { type BoundingBox, calculatePolygonDistanceMi, isInsideBox } from './polygon';

/** The boundaries are simplified: they cut off shores and omit bridges and small islands. */
const COAST_TOLERANCE_MI = 10;
/** Covers the simplification error along a border river, without reaching the city on its other bank. */
const BORDER_TOLERANCE_MI = 0.3;
/** At least COAST_TOLERANCE_MI of longitude, up to Alaska's north coast. */
const SEARCH_MARGIN_DEGREES = 0.5;

/** Areas where another country is within COAST_TOLERANCE_MI of a state. */
const BORDER_ZONES: BoundingBox[] = [
  { south: 54.6, west: -132.5, north: 55.0, east: -129.5 }, // Dixon Entrance
  { south: 55.0, west: -130.2, north: 56.5, east: -129.5 }, // Portland Canal
  { south: 59.4, west: -139.5, north: 60.6, east: -134 }, // White Pass
  { south: 60.3, west: -141.1, north: 70, east: -140 }, // Yukon
  { south: 65.6, west: -169.3, north: 66, east: -168.98 }, // Big Diomede
  { south: 48.25, west: -125.1, north: 49.2, east: -123.05 }, // Vancouver Island and the Gulf Islands
  { south: 49, west: -123.3, north: 49.6, east: -95 }, // 49th parallel
  { south: 47.95, west: -95.2, north: 49.6, east: -89.2 }, // Minnesota
  { south: 45.85, west: -84.7, north: 46.7, east: -83.2 }, // St. Marys River
  { south: 41.95, west: -83.2, north: 43.3, east: -82.2 }, // Detroit and St. Clair rivers
  { south: 41.67, west: -82.78, north: 41.95, east: -82.5 }, // Pelee Island
  { south: 42.8, west: -79.3, north: 43.35, east: -78.9 }, // Niagara River
  { south: 44.05, west: -76.7, north: 45.2, east: -74.5 }, // St. Lawrence River
  { south: 44.55, west: -74.5, north: 47.7, east: -66.6 }, // Quebec and New Brunswick
  { south: 32.3, west: -117.4, north: 32.56, east: -117 }, // Tijuana
  { south: 25.8, west: -117, north: 32.8, east: -97.8 }, // California to Texas
  { south: 25.6, west: -97.8, north: 26.06, east: -96.9 }, // Matamoros
  { south: 18.37, west: -64.8, north: 18.6, east: -64.4 }, // Tortola and Jost Van Dyke
  { south: 18.2, west: -64.65, north: 18.37, east: -64.4 }, // Norman and Peter islands
];

/** Returns the code of the state or territory at a position, or null outside the US. */
export function resolveStateCode(position: Coordinates): string | null {
  const [nearest] = findNearbyPolygons(position, SEARCH_MARGIN_DEGREES)
    .map(({ stateCode, edges }) => ({ stateCode, distanceMi: calculatePolygonDistanceMi(position, edges) }))
    .sort((first, second) => first.distanceMi - second.distanceMi);
  const isNearBorder = BORDER_ZONES.some((zone) => isInsideBox(position, zone));
  const toleranceMi = isNearBorder ? BORDER_TOLERANCE_MI : COAST_TOLERANCE_MI;
  return nearest && nearest.distanceMi <= toleranceMi ? nearest.stateCode : null;
}
