import { findPrefixRange } from './binarySearch';
import { getCityRecord } from './cityTable';
import type { Coordinates } from './distance';
import {
  COORDINATES_WIDTH,
  decodeCoordinates,
  decodeInteger,
  encodeCoordinates,
  encodeInteger,
  INTEGER_WIDTH,
} from './tableEncoding';
import { loadZipTable } from './tableLoaders';

export interface ZipRecord extends Coordinates {
  zip: string;
  city: string;
  stateCode: string;
}

// Fixed-width rows, sorted by ZIP: ZIP, coordinates, index into the city table.
export const ZIP_LENGTH = 5;
const CITY_INDEX_OFFSET = ZIP_LENGTH + COORDINATES_WIDTH;
const ROW_WIDTH = CITY_INDEX_OFFSET + INTEGER_WIDTH;

let cachedRecords: ZipRecord[] | undefined;

export function encodeZipTable(rows: (Coordinates & { zip: string; cityIndex: number })[]): string {
  return rows.map((row) => row.zip + encodeCoordinates(row) + encodeInteger(row.cityIndex)).join('');
}

function getRowCount(): number {
  return loadZipTable().length / ROW_WIDTH;
}

function getZip(index: number): string {
  return loadZipTable().slice(index * ROW_WIDTH, index * ROW_WIDTH + ZIP_LENGTH);
}

function getZipRecord(index: number): ZipRecord {
  const row = loadZipTable().slice(index * ROW_WIDTH, (index + 1) * ROW_WIDTH);
  const { name, stateCode } = getCityRecord(decodeInteger(row, CITY_INDEX_OFFSET));
  return { zip: row.slice(0, ZIP_LENGTH), city: name, stateCode, ...decodeCoordinates(row, ZIP_LENGTH) };
}

/** Returns the first `limit` records whose ZIP starts with `prefix`, in ZIP order. */
export function findZipRecordsByPrefix(prefix: string, limit: number): ZipRecord[] {
  const { start, end } = findPrefixRange(getRowCount(), getZip, prefix);
  return Array.from({ length: Math.min(limit, end - start) }, (_, offset) => getZipRecord(start + offset));
}

/** Returns the record of a five-digit ZIP, or undefined when the table has none. */
export function findZipRecord(zip: string): ZipRecord | undefined {
  return zip.length === ZIP_LENGTH ? findZipRecordsByPrefix(zip, 1)[0] : undefined;
}

/** Returns every record, in ZIP order. The first call decodes the whole table, so the app does not use it. */
export function getZipRecords(): readonly ZipRecord[] {
  cachedRecords ??= findZipRecordsByPrefix('', Infinity);
  return cachedRecords;
}
