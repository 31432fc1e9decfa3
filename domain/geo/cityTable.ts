import type { Coordinates } from './distance';
import {
  COORDINATES_WIDTH,
  decodeCoordinates,
  decodeInteger,
  encodeCoordinates,
  encodeInteger,
  INTEGER_WIDTH,
} from './tableEncoding';
import { loadCityTable } from './tableLoaders';

export interface CityRecord extends Coordinates {
  name: string;
  stateCode: string;
  population: number;
}

// One line per city, sorted by name key: state code, population, coordinates, name.
const POPULATION_OFFSET = 2;
const COORDINATES_OFFSET = POPULATION_OFFSET + INTEGER_WIDTH;
const NAME_OFFSET = COORDINATES_OFFSET + COORDINATES_WIDTH;
const POPULATION_UNIT = 20;

let cachedRows: string[] | undefined;

export function encodeCityTable(cities: CityRecord[]): string {
  return cities
    .map((city) => {
      const population = encodeInteger(Math.round(city.population / POPULATION_UNIT));
      return city.stateCode + population + encodeCoordinates(city) + city.name;
    })
    .join('\n');
}

function getRows(): string[] {
  cachedRows ??= loadCityTable().split('\n');
  return cachedRows;
}

export function getCityRecord(index: number): CityRecord {
  const row = getRows()[index];
  if (row === undefined) throw new RangeError(`City index is out of range: index=${index}`);
  return {
    name: row.slice(NAME_OFFSET),
    stateCode: row.slice(0, POPULATION_OFFSET),
    population: decodeInteger(row, POPULATION_OFFSET) * POPULATION_UNIT,
    ...decodeCoordinates(row, COORDINATES_OFFSET),
  };
}
