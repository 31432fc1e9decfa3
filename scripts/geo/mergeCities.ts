import type { CityRecord } from '@/domain/geo/cityTable';
import { calculateDistanceMi, type Coordinates } from '@/domain/geo/distance';
import { createNameKey, splitWords } from '@/domain/geo/nameKey';
import type { ZipRecord } from '@/domain/geo/zipTable';

const MAX_ZIP_TO_CITY_DISTANCE_MI = 25;
/** Ranks a postal city that has no population figure. */
const ASSUMED_POPULATION_PER_ZIP = 500;

/** Returns an id that sorts by name key, then by state. */
export function createCityId(name: string, stateCode: string): string {
  return `${createNameKey(splitWords(name))} ${stateCode}`;
}

function groupById<Row>(rows: Row[], getId: (row: Row) => string): Map<string, Row[]> {
  const groups = new Map<string, Row[]>();
  for (const row of rows) groups.set(getId(row), [...(groups.get(getId(row)) ?? []), row]);
  return groups;
}

/** Restores the capitals and punctuation that postal names lack. */
function formatName(name: string): string {
  return name
    .replace(/\b(Saint|St) /, 'St. ')
    .replace(/\b(Afb|Jber|Jbphh|Jbsa|Mcbh|Usaf)\b/, (acronym) => acronym.toUpperCase())
    .replace(/\bMc ?(\w)/, (_, initial: string) => `Mc${initial.toUpperCase()}`)
    .replace(/\b([DO]) (?=[A-Z][a-z])/, "$1'")
    .replace(/'S\b/, "'s");
}

/** Returns the ZIP with the least total distance to the others. */
function findCentralZip(zips: ZipRecord[]): ZipRecord {
  const sumDistances = (origin: Coordinates) =>
    zips.reduce((sum, zip) => sum + calculateDistanceMi(origin, zip), 0);
  return zips.reduce((best, zip) => (sumDistances(zip) < sumDistances(best) ? zip : best));
}

function createPostalCity(zips: ZipRecord[]): CityRecord {
  const { city, stateCode, lat, lon } = findCentralZip(zips);
  return { name: city, stateCode, lat, lon, population: zips.length * ASSUMED_POPULATION_PER_ZIP };
}

/**
 * Returns one city per name and state, sorted by id. `cities` must be sorted largest first.
 * Among cities of one name in one state, the one that has ZIPs under that name is kept.
 */
export function mergeCities(cities: CityRecord[], zips: ZipRecord[]): CityRecord[] {
  const citiesById = groupById(cities, (city) => createCityId(city.name, city.stateCode));
  const zipsById = groupById(zips, (zip) => createCityId(zip.city, zip.stateCode));

  return [...new Set([...citiesById.keys(), ...zipsById.keys()])].sort().map((id) => {
    const candidates = citiesById.get(id) ?? [];
    const cityZips = zipsById.get(id) ?? [];
    const cityNearZips = candidates.find((city) =>
      cityZips.some((zip) => calculateDistanceMi(city, zip) <= MAX_ZIP_TO_CITY_DISTANCE_MI),
    );
    const city = (cityZips.length === 0 ? candidates[0] : cityNearZips) ?? createPostalCity(cityZips);
    return { ...city, name: formatName(city.name) };
  });
}
