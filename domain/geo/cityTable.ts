import { findPrefixRange } from './binarySearch';
import type { Coordinates } from './distance';
import { createNameKey, splitWords } from './nameKey';
import {
  COORDINATES_WIDTH,
  decodeCoordinates,
  decodeInteger,
  encodeCoordinates,
  encodeInteger,
  INTEGER_WIDTH,
} from './tableEncoding';
import { loadCityTable, loadLargestCityIndexes } from './tableLoaders';

export interface CityRecord extends Coordinates {
  name: string;
  stateCode: string;
  population: number;
}

// One line per city, sorted by name key: population, state code, coordinates, name.
const STATE_OFFSET = INTEGER_WIDTH;
const COORDINATES_OFFSET = STATE_OFFSET + 2;
const NAME_OFFSET = COORDINATES_OFFSET + COORDINATES_WIDTH;
const POPULATION_UNIT = 20;

export const MAX_RESULT_COUNT = 5;

let cachedRows: string[] | undefined;

export function encodeCityTable(cities: CityRecord[]): string {
  return cities
    .map((city) => {
      const population = encodeInteger(Math.round(city.population / POPULATION_UNIT));
      return population + city.stateCode + encodeCoordinates(city) + city.name;
    })
    .join('\n');
}

export function getCityCount(): number {
  return getRows().length;
}

function getRows(): string[] {
  cachedRows ??= loadCityTable().split('\n');
  return cachedRows;
}

function decodeRow(row: string): CityRecord {
  return {
    name: row.slice(NAME_OFFSET),
    stateCode: row.slice(STATE_OFFSET, COORDINATES_OFFSET),
    population: decodeInteger(row, 0) * POPULATION_UNIT,
    ...decodeCoordinates(row, COORDINATES_OFFSET),
  };
}

export function getCityRecord(index: number): CityRecord {
  const row = getRows()[index];
  if (row === undefined) throw new RangeError(`City index is out of range: index=${index}`);
  return decodeRow(row);
}

export function getLargestStateCities(stateCode: string): CityRecord[] {
  return (loadLargestCityIndexes()[stateCode] ?? []).map(getCityRecord);
}

/** A space sorts before every key character, so the terminated key is a prefix of its own rows only. */
function terminateKey(nameKey: string): string {
  return `${nameKey} `;
}

function findRowsByKeyPrefix(keyPrefix: string): string[] {
  const getKey = (index: number) => terminateKey(createNameKey(splitWords(getCityRecord(index).name)));
  const { start, end } = findPrefixRange(getCityCount(), getKey, keyPrefix);
  return getRows().slice(start, end);
}

/** Returns the cities of one name in every state, largest first. */
export function findCitiesByName(nameKey: string): CityRecord[] {
  return findRowsByKeyPrefix(terminateKey(nameKey)).map(decodeRow).sort(comparePopulation);
}

export function comparePopulation(first: CityRecord, second: CityRecord): number {
  return second.population - first.population;
}

/** Returns the largest cities whose name key starts with `keyPrefix`, optionally in one state. */
export function findLargestCities(keyPrefix: string, stateCode = ''): CityRecord[] {
  // A row starts with its fixed-width population, so comparing rows as text ranks them without decoding.
  let largestRows: string[] = [];
  let thresholdRow = '';
  for (const row of findRowsByKeyPrefix(keyPrefix)) {
    if (row > thresholdRow && row.startsWith(stateCode, STATE_OFFSET)) {
      largestRows = [...largestRows, row].sort().reverse().slice(0, MAX_RESULT_COUNT);
      thresholdRow = largestRows[MAX_RESULT_COUNT - 1] ?? '';
    }
  }
  return largestRows.map(decodeRow);
}
