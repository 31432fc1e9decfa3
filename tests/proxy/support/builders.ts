import { createLocatorStub } from '@/dev/stubs/locatorStub';
import { sendJson } from '@/dev/stubs/sourceStub';
import { findZipRecord } from '@/domain/geo/zipTable';

/** Honolulu: a search here touches one state and few ZIP prefixes. */
export const HOME_ZIP = '96813';

export function getCoordinates(zip) {
  const { lat, lon } = findZipRecord(zip);
  return { lat, lon };
}

export function buildUrgentRequest(overrides = {}) {
  return {
    path: 'urgent',
    situations: ['suicidal'],
    forWhom: 'self',
    flags: [],
    ...getCoordinates(HOME_ZIP),
    radiusMi: 50,
    page: 1,
    ...overrides,
  };
}

export function buildCareRequest(overrides = {}) {
  return {
    path: 'care',
    concerns: ['depression'],
    providerTypes: ['therapist', 'psychiatrist', 'clinic'],
    payments: [],
    language: '',
    forWhom: 'self',
    flags: [],
    ...getCoordinates(HOME_ZIP),
    radiusMi: 25,
    page: 1,
    ...overrides,
  };
}

export const WALK_IN = 'Psychiatric emergency walk-in services';
export const MOBILE = 'Psychiatric emergency mobile/off-site services';

let phoneSequence = 0;

/** Returns a different fictional number on each of 100 consecutive calls. */
function createPhone() {
  phoneSequence = (phoneSequence + 1) % 100;
  return `808-555-01${String(phoneSequence).padStart(2, '0')}`;
}

/** Builds an outpatient mental health row `distanceMi` north of `HOME_ZIP`. `labels` is keyed by category. */
export function buildRow({ labels = {}, distanceMi = 1, ...overrides } = {}) {
  const { lat, lon } = getCoordinates(HOME_ZIP);
  return {
    name1: 'Sample Center',
    name2: null,
    street1: '1 Sample Street',
    street2: null,
    city: 'Honolulu',
    state: 'HI',
    zip: HOME_ZIP,
    phone: createPhone(),
    intake1: null,
    latitude: String(lat + distanceMi / 69.094),
    longitude: String(lon),
    services: Object.entries({ TC: 'Mental health treatment', SET: 'Outpatient', ...labels }).map(
      ([f2, f3]) => ({ f1: 'Title', f2, f3 }),
    ),
    ...overrides,
  };
}

export function buildAddress(overrides = {}) {
  return {
    address_purpose: 'LOCATION',
    country_code: 'US',
    address_1: '1 OFFICE ST',
    city: 'HONOLULU',
    state: 'HI',
    postal_code: `${HOME_ZIP}1234`,
    telephone_number: createPhone(),
    ...overrides,
  };
}

export function buildRecord({ codes = ['1041C0700X'], basic = {}, ...overrides } = {}) {
  return {
    number: '9000000001',
    enumeration_type: 'NPI-1',
    basic: { first_name: 'MAYA', last_name: 'SAMPLE', status: 'A', last_updated: '2024-05-06', ...basic },
    addresses: [buildAddress()],
    taxonomies: codes.map((code) => ({ code, desc: null })),
    ...overrides,
  };
}

/** Answers the query for any state with `rows`. */
export function serveRows(rows) {
  return createLocatorStub(() => rows);
}

/** Answers every register query with `results`. */
export function serveRecords(results) {
  return (_params, response) => sendJson(response, { result_count: results.length, results });
}

export function getNames(response) {
  return response.listings.map((listing) => listing.name);
}
