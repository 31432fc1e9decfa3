const TABLE_NAMES = ['boundaries', 'cities', 'largestCities', 'zips'];

/** Imports a fresh copy of the module and records each table that it evaluates. */
function importGeoModule() {
  const loadedTables = [];
  jest.resetModules();
  for (const name of TABLE_NAMES) {
    jest.doMock(`./tables/${name}.json`, () => {
      loadedTables.push(name);
      return jest.requireActual(`./tables/${name}.json`);
    });
  }
  return { geo: jest.requireActual('./index'), loadedTables };
}

describe('table loading', () => {
  it('loads no table at import', () => {
    expect(importGeoModule().loadedTables).toEqual([]);
  });

  it('loads no table for an empty query', () => {
    const { geo, loadedTables } = importGeoModule();
    geo.findLocations('');
    expect(loadedTables).toEqual([]);
  });

  it('loads only the boundaries for a position', () => {
    const { geo, loadedTables } = importGeoModule();
    geo.resolveStateCode({ lat: 39.739, lon: -104.99 });
    expect(loadedTables).toEqual(['boundaries']);
  });

  it.each(TABLE_NAMES)('keeps the %s table in ASCII, which Hermes stores at one byte a character', (name) => {
    expect(JSON.stringify(jest.requireActual(`./tables/${name}.json`)).match(/[^ -~]/g)).toBeNull();
  });
});
