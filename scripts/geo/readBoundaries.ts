import { readFileSync } from 'node:fs';
import type { MultiPolygon, Polygon } from 'geojson';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import type { Coordinates } from '@/domain/geo/distance';
import { splitWords } from '@/domain/geo/nameKey';
import { findStateCode } from '@/domain/geo/stateQuery';

type StateTopology = Topology<{ states: GeometryCollection<{ name: string }> }>;

/** Returns one polygon per mainland or island. The source has no polygon with a hole. */
export function readBoundaries(): { stateCode: string; vertices: Coordinates[] }[] {
  const topology = JSON.parse(
    readFileSync(require.resolve('us-atlas/states-10m.json'), 'utf8'),
  ) as StateTopology;

  return feature(topology, topology.objects.states).features.flatMap((state) => {
    const stateCode = findStateCode(splitWords(state.properties.name));
    if (stateCode === undefined)
      throw new Error(`Boundary has an unknown state: name=${state.properties.name}`);
    const geometry = state.geometry as Polygon | MultiPolygon;
    const rings = geometry.type === 'Polygon' ? geometry.coordinates : geometry.coordinates.flat();
    return rings.map((ring) => ({
      stateCode,
      vertices: (ring as [number, number][]).map(([lon, lat]) => ({ lat, lon })),
    }));
  });
}
