export function loadZipTable(): string {
  return require('./tables/zips.json') as string;
}

export function loadCityTable(): string {
  return require('./tables/cities.json') as string;
}

export function loadBoundaryTable(): string {
  return require('./tables/boundaries.json') as string;
}

/** Returns, by state code, the city table indexes of the state's largest cities, largest first. */
export function loadLargestCityIndexes(): Record<string, number[]> {
  return require('./tables/largestCities.json') as Record<string, number[]>;
}
