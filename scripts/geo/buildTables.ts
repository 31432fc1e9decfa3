import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { createCityId, mergeCities } from './mergeCities';
import { readCities } from './readCities';
import { readZips } from './readZips';
import { encodeCityTable } from '@/domain/geo/cityTable';
import { encodeZipTable } from '@/domain/geo/zipTable';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../domain/geo/tables');

function writeTable(fileName: string, table: string, rowCount: number): void {
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), `${JSON.stringify(table)}\n`);
  console.log(`${fileName}: ${rowCount} rows, ${table.length} characters`);
}

const zips = readZips();
const cities = mergeCities(readCities(), zips);
const cityIndexById = new Map(cities.map((city, index) => [createCityId(city.name, city.stateCode), index]));
const zipRows = zips.map((zip) => {
  const cityIndex = cityIndexById.get(createCityId(zip.city, zip.stateCode));
  if (cityIndex === undefined) throw new Error(`ZIP has no city: zip=${zip.zip}, city=${zip.city}`);
  return { ...zip, cityIndex };
});

writeTable('cities.json', encodeCityTable(cities), cities.length);
writeTable('zips.json', encodeZipTable(zipRows), zipRows.length);
