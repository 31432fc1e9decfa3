import * as fc from 'fast-check';
import { getCityCount, getCityRecord } from './cityTable';
import { STATE_NAMES } from './states';
import { getZipRecords } from './zipTable';
import { classifyLocationQuery, findLocations } from './index';

const RUN_OPTIONS = { seed: 1, numRuns: 400 };

const city = fc.nat(getCityCount() - 1).map(getCityRecord);
const zipRecord = fc.nat(getZipRecords().length - 1).map((index) => getZipRecords()[index]);
const addressFragment = fc.constantFrom(
  'st',
  'new',
  'york',
  'la',
  'TX',
  'usa',
  'box',
  '96813',
  '٩',
  '1',
  '-',
  '#',
  ',',
  ' ',
  '\n',
  '\u200f',
);
const anyQuery = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ maxLength: 400, size: 'max' }),
  fc.string({ unit: addressFragment }),
  fc.array(addressFragment).map((fragments) => fragments.join(' ')),
);

function findLabels(locationQuery) {
  return findLocations(locationQuery).map(({ label }) => label);
}

function assertProperty(arbitrary, assertValue) {
  fc.assert(fc.property(arbitrary, assertValue), RUN_OPTIONS);
}

describe('findLocations properties', () => {
  it('finds only that city from its label', () => {
    assertProperty(city, ({ name, stateCode, lat, lon }) => {
      const label = `${name}, ${stateCode}`;
      expect(findLocations(label)).toEqual([{ label, stateCode, lat, lon }]);
    });
  });

  it('finds only that city from its lower-case name and state name', () => {
    assertProperty(city, ({ name, stateCode }) => {
      expect(findLabels(`${name} ${STATE_NAMES[stateCode]}`.toLowerCase())).toEqual([
        `${name}, ${stateCode}`,
      ]);
    });
  });

  it('has a suggestion after every keystroke of a label', () => {
    assertProperty(fc.tuple(city, fc.nat()), ([{ name, stateCode }, keystrokeIndex]) => {
      const label = `${name}, ${stateCode}`;
      expect(findLabels(label.slice(0, 1 + (keystrokeIndex % label.length)))).not.toEqual([]);
    });
  });

  it('finds only that ZIP from an address with any house number', () => {
    assertProperty(fc.tuple(zipRecord, fc.nat(99_999)), ([{ zip, city: name, stateCode }, houseNumber]) => {
      const label = `${name}, ${stateCode} ${zip}`;
      expect(findLabels(`${houseNumber} Main St, ${label}`)).toEqual([label]);
    });
  });

  it('returns at most five distinct locations for any text', () => {
    assertProperty(anyQuery, (locationQuery) => {
      const labels = findLabels(locationQuery);
      expect(labels).toEqual([...new Set(labels)].slice(0, 5));
    });
  });

  it('finds each result of any text again from its label', () => {
    assertProperty(anyQuery, (locationQuery) => {
      const locations = findLocations(locationQuery);
      expect(locations.flatMap(({ label }) => findLocations(label))).toEqual(locations);
    });
  });

  it('ignores surrounding spaces and bidirectional marks', () => {
    assertProperty(fc.string({ unit: addressFragment }), (locationQuery) => {
      const wrappedQuery = ` \u2066${locationQuery}\u2069 `;
      expect([classifyLocationQuery(wrappedQuery), findLabels(wrappedQuery)]).toEqual([
        classifyLocationQuery(locationQuery),
        findLabels(locationQuery),
      ]);
    });
  });
});
