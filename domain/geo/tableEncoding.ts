import type { Coordinates } from './distance';

// Each table is one ASCII string, which Hermes stores at one byte a character and loads without parsing.
// Integers are fixed-width and base 90, written with the characters from "#" to "|".
const RADIX = 90;
const ZERO_CHAR_CODE = 35;
const UNITS_PER_DEGREE = 1000;
const LAT_OFFSET = 90 * UNITS_PER_DEGREE;
const LON_OFFSET = 180 * UNITS_PER_DEGREE;

export const INTEGER_WIDTH = 3;
export const COORDINATES_WIDTH = 2 * INTEGER_WIDTH;

export function encodeInteger(value: number): string {
  if (!Number.isInteger(value) || value < 0 || value >= RADIX ** INTEGER_WIDTH) {
    throw new RangeError(`Integer does not fit a table field: value=${value}`);
  }
  const digits = [Math.floor(value / RADIX ** 2), Math.floor(value / RADIX) % RADIX, value % RADIX];
  return String.fromCharCode(...digits.map((digit) => digit + ZERO_CHAR_CODE));
}

export function decodeInteger(text: string, offset: number): number {
  let value = 0;
  for (let index = offset; index < offset + INTEGER_WIDTH; index++) {
    value = value * RADIX + text.charCodeAt(index) - ZERO_CHAR_CODE;
  }
  return value;
}

/** Encodes coordinates rounded to 3 decimals (about 100 m). */
export function encodeCoordinates({ lat, lon }: Coordinates): string {
  return (
    encodeInteger(Math.round(lat * UNITS_PER_DEGREE) + LAT_OFFSET) +
    encodeInteger(Math.round(lon * UNITS_PER_DEGREE) + LON_OFFSET)
  );
}

export function decodeCoordinates(text: string, offset: number): Coordinates {
  return {
    lat: (decodeInteger(text, offset) - LAT_OFFSET) / UNITS_PER_DEGREE,
    lon: (decodeInteger(text, offset + INTEGER_WIDTH) - LON_OFFSET) / UNITS_PER_DEGREE,
  };
}
