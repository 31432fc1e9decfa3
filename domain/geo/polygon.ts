import { type Coordinates, MILES_PER_DEGREE, RADIANS_PER_DEGREE } from './distance';

export interface BoundingBox {
  south: number;
  west: number;
  north: number;
  east: number;
}

export type Edge = [start: Coordinates, end: Coordinates];

export function isInsideBox({ lat, lon }: Coordinates, box: BoundingBox, marginDegrees = 0): boolean {
  return (
    lat >= box.south - marginDegrees &&
    lat <= box.north + marginDegrees &&
    lon >= box.west - marginDegrees &&
    lon <= box.east + marginDegrees
  );
}

/** Casts a ray east from the point and counts the edges that it crosses. */
function isInsidePolygon(point: Coordinates, edges: Edge[]): boolean {
  const crossedEdges = edges.filter(([start, end]) => {
    if (start.lat > point.lat === end.lat > point.lat) return false;
    const fraction = (point.lat - start.lat) / (end.lat - start.lat);
    return point.lon < start.lon + fraction * (end.lon - start.lon);
  });
  return crossedEdges.length % 2 === 1;
}

/** Uses a flat projection centered on the point, which is accurate for nearby edges. */
function calculateEdgeDistanceMi(point: Coordinates, [start, end]: Edge): number {
  const lonScale = Math.cos(point.lat * RADIANS_PER_DEGREE);
  const pointX = (point.lon - start.lon) * lonScale;
  const pointY = point.lat - start.lat;
  const edgeX = (end.lon - start.lon) * lonScale;
  const edgeY = end.lat - start.lat;
  const squaredLength = edgeX ** 2 + edgeY ** 2;
  const projection = squaredLength === 0 ? 0 : (pointX * edgeX + pointY * edgeY) / squaredLength;
  const fraction = Math.min(1, Math.max(0, projection));
  return Math.hypot(pointX - fraction * edgeX, pointY - fraction * edgeY) * MILES_PER_DEGREE;
}

/** Returns the distance in miles from the point to the polygon, or 0 when the point is inside it. */
export function calculatePolygonDistanceMi(point: Coordinates, edges: Edge[]): number {
  if (isInsidePolygon(point, edges)) return 0;
  return Math.min(...edges.map((edge) => calculateEdgeDistanceMi(point, edge)));
}
