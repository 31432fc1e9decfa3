import type { Coordinates } from './distance';
import { type BoundingBox, type Edge, isInsideBox } from './polygon';
import { COORDINATES_WIDTH, decodeCoordinates, encodeCoordinates } from './tableEncoding';
import { loadBoundaryTable } from './tableLoaders';

// One line per polygon: state code, southwest corner, northeast corner, vertices (the last repeats the first).
const SOUTHWEST_OFFSET = 2;
const NORTHEAST_OFFSET = SOUTHWEST_OFFSET + COORDINATES_WIDTH;
const VERTICES_OFFSET = NORTHEAST_OFFSET + COORDINATES_WIDTH;

export function encodeBoundaryTable(polygons: { stateCode: string; vertices: Coordinates[] }[]): string {
  return polygons
    .map(({ stateCode, vertices }) => {
      const lats = vertices.map(({ lat }) => lat);
      const lons = vertices.map(({ lon }) => lon);
      const southwest = { lat: Math.min(...lats), lon: Math.min(...lons) };
      const northeast = { lat: Math.max(...lats), lon: Math.max(...lons) };
      return stateCode + [southwest, northeast, ...vertices].map(encodeCoordinates).join('');
    })
    .join('\n');
}

function decodeBoundingBox(row: string): BoundingBox {
  const { lat: south, lon: west } = decodeCoordinates(row, SOUTHWEST_OFFSET);
  const { lat: north, lon: east } = decodeCoordinates(row, NORTHEAST_OFFSET);
  return { south, west, north, east };
}

function decodeEdges(row: string): Edge[] {
  const vertexCount = (row.length - VERTICES_OFFSET) / COORDINATES_WIDTH;
  const decodeVertex = (index: number) => decodeCoordinates(row, VERTICES_OFFSET + index * COORDINATES_WIDTH);
  return Array.from({ length: vertexCount - 1 }, (_, index) => [
    decodeVertex(index),
    decodeVertex(index + 1),
  ]);
}

/** Returns the polygons whose bounding box is within `marginDegrees` of the point. */
export function findNearbyPolygons(
  point: Coordinates,
  marginDegrees: number,
): { stateCode: string; edges: Edge[] }[] {
  return loadBoundaryTable()
    .split('\n')
    .filter((row) => isInsideBox(point, decodeBoundingBox(row), marginDegrees))
    .map((row) => ({ stateCode: row.slice(0, SOUTHWEST_OFFSET), edges: decodeEdges(row) }));
}
