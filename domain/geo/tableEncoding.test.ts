import * as fc from 'fast-check';
import { decodeCoordinates, decodeInteger, encodeCoordinates, encodeInteger } from './tableEncoding';

const MAX_INTEGER = 728_999;
const integer = fc.nat(MAX_INTEGER);

describe('table encoding', () => {
  it('decodes an encoded integer', () => {
    fc.assert(
      fc.property(integer, (value) => decodeInteger(encodeInteger(value), 0) === value),
      { seed: 1 },
    );
  });

  it('preserves the order of integers in text', () => {
    fc.assert(
      fc.property(integer, integer, (first, second) => {
        expect(encodeInteger(first) < encodeInteger(second)).toBe(first < second);
      }),
      { seed: 1 },
    );
  });

  it.each([-1, 0.5, NaN, MAX_INTEGER + 1])('rejects the integer %p', (value) => {
    expect(() => encodeInteger(value)).toThrow(`value=${value}`);
  });

  it('rounds coordinates to 3 decimals', () => {
    const text = encodeCoordinates({ lat: -14.27611, lon: -170.66389 });
    expect(decodeCoordinates(text, 0)).toEqual({ lat: -14.276, lon: -170.664 });
  });
});
