import { calculateDistanceMi } from './distance';
import { STATE_NAMES } from './states';
import { findZipRecord, getZipRecords } from './zipTable';

describe('findZipRecord', () => {
  it('returns the city, state and centroid', () => {
    expect(findZipRecord('96813')).toEqual({
      zip: '96813',
      city: 'Honolulu',
      stateCode: 'HI',
      lat: 21.318,
      lon: -157.852,
    });
  });

  it.each([
    ['00501', 'NY'],
    ['00802', 'VI'],
    ['00901', 'PR'],
    ['20001', 'DC'],
    ['96799', 'AS'],
    ['96860', 'HI'],
    ['96910', 'GU'],
    ['96950', 'MP'],
    ['99950', 'AK'],
  ])('assigns %s to %s', (zip, stateCode) => {
    expect(findZipRecord(zip)?.stateCode).toBe(stateCode);
  });

  it.each(['00000', '99999', '', '9681', '968130', '09012'])('returns undefined for %p', (zip) => {
    expect(findZipRecord(zip)).toBeUndefined();
  });

  it.each(['99505', '99506'])('locates the corrected ZIP %s near Anchorage', (zip) => {
    expect(calculateDistanceMi(findZipRecord(zip), { lat: 61.218, lon: -149.9 })).toBeLessThan(15);
  });
});

describe('getZipRecords', () => {
  it('covers exactly the states of STATE_NAMES', () => {
    expect(new Set(getZipRecords().map(({ stateCode }) => stateCode))).toEqual(
      new Set(Object.keys(STATE_NAMES)),
    );
  });

  it('lists each ZIP once, in ascending order', () => {
    const zips = getZipRecords().map(({ zip }) => zip);
    expect(zips).toEqual([...new Set(zips)].sort());
  });
});
