import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { createCityId, mergeCities } from './mergeCities';
import { readBoundaries } from './readBoundaries';
import { readCities } from './readCities';
import { readZips } from './readZips';
import { encodeBoundaryTable } from '@/domain/geo/boundaryTable';
import { comparePopulation, encodeCityTable, MAX_RESULT_COUNT } from '@/domain/geo/cityTable';
import { STATE_NAMES } from '@/domain/geo/states';
import { encodeZipTable } from '@/domain/geo/zipTable';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../domain/geo/tables');

function writeTable(fileName: string, table: unknown, rowCount: number): void {
  const json = `${JSON.stringify(table)}\n`;
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), json);
  console.log(`${fileName}: ${rowCount} rows, ${json.length} bytes`);
}

const polygons = readBoundaries();
const zips = readZips();
const cities = mergeCities(readCities(), zips).map((city, index) => ({ ...city, index }));
const cityIndexById = new Map(cities.map((city) => [createCityId(city.name, city.stateCode), city.index]));

const zipRows = zips.map((zip) => {
  const cityIndex = cityIndexById.get(createCityId(zip.city, zip.stateCode));
  if (cityIndex === undefined) throw new Error(`ZIP has no city: zip=${zip.zip}, city=${zip.city}`);
  return { ...zip, cityIndex };
});

const largestCityRows = Object.keys(STATE_NAMES).map((stateCode) => {
  const stateCities = cities.filter((city) => city.stateCode === stateCode).sort(comparePopulation);
  return [stateCode, stateCities.slice(0, MAX_RESULT_COUNT).map((city) => city.index)] as const;
});

writeTable('boundaries.json', encodeBoundaryTable(polygons), polygons.length);
writeTable('cities.json', encodeCityTable(cities), cities.length);
writeTable('largestCities.json', Object.fromEntries(largestCityRows), largestCityRows.length);
writeTable('zips.json', encodeZipTable(zipRows), zipRows.length);
