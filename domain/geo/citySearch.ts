import {
  type CityRecord,
  comparePopulation,
  findCitiesByName,
  findLargestCities,
  getLargestStateCities,
  MAX_RESULT_COUNT,
} from './cityTable';
import { createNameKey } from './nameKey';
import { findStateCode, findStateCodesByPrefix, MAX_STATE_WORD_COUNT } from './stateQuery';

/** Nicknames, by name key, with the name key and state that they stand for. */
const CITY_NICKNAMES = new Map<string, [nameKey: string, stateCode: string]>([
  ['atl', ['atlanta', 'GA']],
  ['filadelfia', ['philadelphia', 'PA']],
  ['la', ['losangeles', 'CA']],
  ['newyorkcity', ['newyork', 'NY']],
  ['nola', ['neworleans', 'LA']],
  ['nuevayork', ['newyork', 'NY']],
  ['nyc', ['newyork', 'NY']],
  ['okc', ['oklahomacity', 'OK']],
  ['philly', ['philadelphia', 'PA']],
  ['sf', ['sanfrancisco', 'CA']],
  ['slc', ['saltlakecity', 'UT']],
  ['thebronx', ['bronx', 'NY']],
  ['vegas', ['lasvegas', 'NV']],
]);

/** A smaller city named like a state, such as Wyoming, MI, is listed after that state's largest cities. */
const MAJOR_CITY_POPULATION = 100_000;

/** Returns the first MAX_RESULT_COUNT distinct cities. */
function takeDistinctCities(cities: CityRecord[]): CityRecord[] {
  const citiesById = new Map(cities.map((city) => [city.stateCode + city.name, city]));
  return [...citiesById.values()].slice(0, MAX_RESULT_COUNT);
}

/** Returns the cities whose whole name or nickname the words spell, largest first. */
function findNamedCities(words: string[]): CityRecord[] {
  const nameKey = createNameKey(words);
  const cities = findCitiesByName(nameKey);
  const nickname = CITY_NICKNAMES.get(nameKey);
  if (!nickname) return cities;
  const [fullNameKey, stateCode] = nickname;
  return [...findCitiesByName(fullNameKey).filter((city) => city.stateCode === stateCode), ...cities];
}

/** The last word can be an abbreviation or unfinished: "st" starts both St. Louis and Stockton. */
function findCompletions(words: string[], stateCode?: string): CityRecord[] {
  const keyPrefixes = new Set([
    createNameKey(words),
    createNameKey(words.slice(0, -1)) + words.slice(-1).join(''),
  ]);
  return [...keyPrefixes].flatMap((prefix) => findLargestCities(prefix, stateCode)).sort(comparePopulation);
}

/** Returns every way to read the last words as a state, the longest state first. */
function splitCityAndState(words: string[]): { cityWords: string[]; stateWords: string[] }[] {
  const splitCount = Math.min(MAX_STATE_WORD_COUNT, words.length - 1);
  return Array.from({ length: splitCount }, (_, offset) => {
    const stateIndex = words.length - splitCount + offset;
    return { cityWords: words.slice(0, stateIndex), stateWords: words.slice(stateIndex) };
  });
}

/** Returns the cities that the words name in full together with their state. */
export function findCitiesWithState(words: string[]): CityRecord[] {
  return splitCityAndState(words).flatMap(({ cityWords, stateWords }) => {
    const stateCode = findStateCode(stateWords);
    return stateCode === undefined
      ? []
      : findNamedCities(cityWords).filter((city) => city.stateCode === stateCode);
  });
}

/** Matches "springfield m" (an unfinished state) and "san fran ca" (an unfinished city). */
function findCitiesWithPartialState(words: string[]): CityRecord[] {
  return splitCityAndState(words).flatMap(({ cityWords, stateWords }) => {
    const stateCodes = findStateCodesByPrefix(stateWords);
    if (stateCodes.length === 0) return [];
    const stateCode = findStateCode(stateWords);
    return [
      ...findNamedCities(cityWords).filter((city) => stateCodes.includes(city.stateCode)),
      ...(stateCode === undefined ? [] : findCompletions(cityWords, stateCode)),
    ];
  });
}

/** The words name a state, and may also name or start a city: "texas", "washington", "la". */
function suggestForState(words: string[], stateCode: string): CityRecord[] {
  const stateCities = getLargestStateCities(stateCode);
  const namesakes = findNamedCities(words).slice(0, 1);
  const candidates = [...stateCities, ...findCompletions(words)].sort(comparePopulation);
  // The namesake and the state's largest city are always listed, so that both readings stay visible.
  const otherCities = takeDistinctCities([...namesakes, ...stateCities.slice(0, 1), ...candidates])
    .slice(namesakes.length)
    .sort(comparePopulation);
  return namesakes.some((city) => city.population >= MAJOR_CITY_POPULATION)
    ? [...namesakes, ...otherCities]
    : [...otherCities, ...namesakes];
}

/** Returns the cities that an unfinished query may mean, best first. */
export function suggestCities(words: string[]): CityRecord[] {
  const stateCode = findStateCode(words);
  if (stateCode !== undefined) return suggestForState(words, stateCode);

  const partialMatches = [...findCompletions(words), ...findCitiesWithPartialState(words)];
  return takeDistinctCities([...findNamedCities(words), ...partialMatches.sort(comparePopulation)]);
}
