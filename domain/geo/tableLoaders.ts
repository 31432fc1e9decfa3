 

export function loadZipTable(): string {
  return require('./tables/zips.json') as string;
}

export function loadCityTable(): string {
  return require('./tables/cities.json') as string;
}
