export { classifyLocationQuery, findLocations, type SearchLocation } from './findLocations';
export { resolveStateCode } from './resolveStateCode';
