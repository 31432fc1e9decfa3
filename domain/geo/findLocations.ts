import { findCitiesWithState, suggestCities } from './citySearch';
import { type CityRecord, MAX_RESULT_COUNT } from './cityTable';
import type { Coordinates } from './distance';
import { createNameKey, splitWords } from './nameKey';
import { type ParsedLocationQuery, parseLocationQuery } from './parseLocationQuery';
import { findZipRecord, findZipRecordsByPrefix, ZIP_LENGTH, type ZipRecord } from './zipTable';

export interface SearchLocation extends Coordinates {
  label: string;
  stateCode: string;
}

type LocationQueryKind = 'empty' | 'partialZip' | 'zip' | 'city';

/** The longest city name and state name together. */
const MAX_CITY_AND_STATE_WORD_COUNT = 10;
/** A word that can end the street part of an address: a street type, a quadrant or a number. */
const STREET_END =
  /^(ave|avenue|blvd|boulevard|cir|ct|dr|drive|hwy|ln|lane|pkwy|pl|rd|road|st|street|way|[ns][ew]|\d\w*)$/;

function createZipLocation({ zip, city, stateCode, lat, lon }: ZipRecord): SearchLocation {
  return { label: `${city}, ${stateCode} ${zip}`, stateCode, lat, lon };
}

function createCityLocation({ name, stateCode, lat, lon }: CityRecord): SearchLocation {
  return { label: `${name}, ${stateCode}`, stateCode, lat, lon };
}

/**
 * Finds the city and state that end an address. The city must follow a comma or the end of a street, so that the
 * misspelled "Nort Bend OR" does not become Bend, nor "12 Madison Ct" a town in Connecticut.
 */
function findAddressCities(segments: string[][]): CityRecord[] {
  const words = segments.flat();
  const followsComma = segments.flatMap((segment) => segment.map((_, index) => index === 0));
  for (let index = Math.max(1, words.length - MAX_CITY_AND_STATE_WORD_COUNT); index < words.length; index++) {
    const followsStreet = index > 1 && STREET_END.test(words[index - 1] ?? '');
    const cities = followsComma[index] || followsStreet ? findCitiesWithState(words.slice(index)) : [];
    if (cities.length > 0) return cities;
  }
  return [];
}

function findCities(segments: string[][]): CityRecord[] {
  const words = segments.flat();
  const exactMatches = findCitiesWithState(words);
  if (exactMatches.length > 0) return exactMatches;
  const suggestions = suggestCities(words);
  return suggestions.length > 0 ? suggestions : findAddressCities(segments);
}

/** Matches "96813 Honolulu". The city or state must be the ZIP's own, which tells it from a house number. */
function findLeadingZip([firstWord = '', ...words]: string[]): ZipRecord | undefined {
  const record = findZipRecord(firstWord);
  if (!record) return undefined;
  const { city, stateCode } = record;
  const matchingKeys = [city, stateCode, `${city} ${stateCode}`].map((text) =>
    createNameKey(splitWords(text)),
  );
  return matchingKeys.includes(createNameKey(words)) ? record : undefined;
}

function findCityLocations(segments: string[][]): SearchLocation[] {
  const zipRecord = findLeadingZip(segments.flat());
  return zipRecord ? [createZipLocation(zipRecord)] : findCities(segments).map(createCityLocation);
}

function findZipLocations({ segments, zipDigits }: ParsedLocationQuery): SearchLocation[] {
  const zipRecord = findZipRecord(zipDigits);
  const cities = [...findCitiesWithState(segments.flat()), ...findAddressCities(segments)].slice(0, 1);
  if (!zipRecord) return cities.map(createCityLocation);
  // A ZIP outside the typed state is probably mistyped. Returning both makes the user choose.
  const conflictingCities = cities.filter(({ stateCode }) => stateCode !== zipRecord.stateCode);
  return [createZipLocation(zipRecord), ...conflictingCities.map(createCityLocation)];
}

function classifyParsedQuery({ segments, zipDigits }: ParsedLocationQuery): LocationQueryKind {
  if (zipDigits.length >= ZIP_LENGTH) return 'zip';
  if (segments.length > 0) return 'city';
  return zipDigits === '' ? 'empty' : 'partialZip';
}

/** Classifies the form of the query. It reads no table, so a "zip" or "city" may not exist. */
export function classifyLocationQuery(locationQuery: string): LocationQueryKind {
  return classifyParsedQuery(parseLocationQuery(locationQuery));
}

/** Returns at most five locations for a ZIP, a city or an address, best first. */
export function findLocations(locationQuery: string): SearchLocation[] {
  const query = parseLocationQuery(locationQuery);
  switch (classifyParsedQuery(query)) {
    case 'empty':
      return [];
    case 'partialZip':
      return findZipRecordsByPrefix(query.zipDigits, MAX_RESULT_COUNT).map(createZipLocation);
    case 'zip':
      return findZipLocations(query);
    case 'city':
      return findCityLocations(query.segments);
  }
}
