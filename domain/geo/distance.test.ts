import * as fc from 'fast-check';
import { calculateDistanceMi } from './distance';

const coordinates = fc.record({
  lat: fc.double({ min: -90, max: 90, noNaN: true }),
  lon: fc.double({ min: -180, max: 180, noNaN: true }),
});

describe('calculateDistanceMi', () => {
  it('rounds one degree of latitude to 69.1 miles', () => {
    expect(calculateDistanceMi({ lat: 40, lon: -105 }, { lat: 41, lon: -105 })).toBe(69.1);
  });

  it('shortens a degree of longitude with latitude', () => {
    expect(calculateDistanceMi({ lat: 60, lon: -150 }, { lat: 60, lon: -149 })).toBe(34.5);
  });

  it('takes the short way across the antimeridian', () => {
    expect(calculateDistanceMi({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 })).toBe(69.1);
  });

  it('returns 0 for the same point', () => {
    fc.assert(
      fc.property(coordinates, (point) => calculateDistanceMi(point, point) === 0),
      { seed: 1 },
    );
  });

  it('returns half the circumference for antipodal points', () => {
    fc.assert(
      fc.property(coordinates, ({ lat, lon }) => {
        expect(calculateDistanceMi({ lat, lon }, { lat: -lat, lon: lon + 180 })).toBe(12436.9);
      }),
      { seed: 1 },
    );
  });
});
