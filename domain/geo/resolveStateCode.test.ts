import * as fc from 'fast-check';
import { STATE_NAMES } from './states';
import { findLocations, resolveStateCode } from './index';

describe('resolveStateCode', () => {
  it.each([
    ['Kansas City, Kansas', 39.114, -94.627, 'KS'],
    ['Kansas City, Missouri', 39.1, -94.579, 'MO'],
    ['Arlington', 38.881, -77.104, 'VA'],
    ['Navy Pier, Chicago', 41.892, -87.604, 'IL'],
    ['La Jolla', 32.847, -117.274, 'CA'],
    ['Treasure Island', 37.824, -122.371, 'CA'],
    ['the Seven Mile Bridge', 24.699, -81.19, 'FL'],
    ['Key West', 24.555, -81.78, 'FL'],
    ['Monhegan Island', 43.765, -69.317, 'ME'],
    ['Point Roberts', 48.985, -123.066, 'WA'],
    ['Utqiagvik', 71.291, -156.789, 'AK'],
    ['Adak', 51.88, -176.658, 'AK'],
    ['Attu, west of the antimeridian', 52.85, 173.18, 'AK'],
    ['Vieques', 18.149, -65.443, 'PR'],
    ['Cruz Bay', 18.331, -64.794, 'VI'],
    ['Rota', 14.153, 145.213, 'MP'],
    ['Calais, on the border river', 45.188, -67.278, 'ME'],
    ['downtown Detroit', 42.329, -83.04, 'MI'],
    ['downtown El Paso', 31.759, -106.487, 'TX'],
    ['San Ysidro', 32.552, -117.043, 'CA'],
  ])('resolves %s', (_name, lat, lon, expectedStateCode) => {
    expect(resolveStateCode({ lat, lon })).toBe(expectedStateCode);
  });

  it.each([
    ['downtown Tijuana', 32.533, -117.037],
    ['Mexicali', 32.645, -115.475],
    ['downtown Ciudad Juárez', 31.739, -106.487],
    ['Nuevo Laredo', 27.486, -99.507],
    ['Matamoros', 25.869, -97.503],
    ['downtown Windsor', 42.317, -83.039],
    ['Fort Erie', 42.902, -78.972],
    ['Victoria', 48.428, -123.366],
    ['rural Alberta', 49.05, -111],
    ['Road Town', 18.427, -64.621],
    ['Big Diomede', 65.78, -169.06],
    ['London', 51.507, -0.128],
    ['the Atlantic, 30 miles offshore', 39.2, -73.9],
    ['latitude and longitude 0', 0, 0],
    ['NaN', NaN, NaN],
  ])('returns null for %s', (_name, lat, lon) => {
    expect(resolveStateCode({ lat, lon })).toBeNull();
  });

  it.each(Object.keys(STATE_NAMES))('agrees with the city table on the largest city of %s', (stateCode) => {
    const city = findLocations(stateCode).find((location) => location.stateCode === stateCode);
    expect(resolveStateCode(city)).toBe(stateCode);
  });

  it('returns null or a known state for any numbers', () => {
    const northAmerica = fc.record({
      lat: fc.integer({ min: 15_000, max: 72_000 }).map((units) => units / 1000),
      lon: fc.integer({ min: -180_000, max: -60_000 }).map((units) => units / 1000),
    });
    const position = fc.oneof(northAmerica, fc.record({ lat: fc.double(), lon: fc.double() }));
    fc.assert(
      fc.property(position, (value) => {
        expect([null, ...Object.keys(STATE_NAMES)]).toContain(resolveStateCode(value));
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});
