import { classifyLocationQuery, findLocations } from './index';

function findLabels(locationQuery) {
  return findLocations(locationQuery).map(({ label }) => label);
}

describe('findLocations with a ZIP', () => {
  it('returns the label, state and centroid', () => {
    expect(findLocations('96813')).toEqual([
      { label: 'Honolulu, HI 96813', stateCode: 'HI', lat: 21.318, lon: -157.852 },
    ]);
  });

  it.each([
    ' 96813 ',
    '96813-1234',
    '96813-',
    '96813-12',
    '96813 1234',
    '968131234',
    '96813–1234',
    '9 6 8 1 3',
    '٩٦٨١٣',
    '۹۶۸۱۳',
    '９６８１３',
    '\u206696813\u2069',
    '968\u200f13',
    'ZIP 96813',
    '96813, USA',
    '96813 Honolulu',
    '96813 HI',
    '1301 Punchbowl St, Honolulu, HI 96813',
    '78701 Main St\nHonolulu HI 96813-1234\nUnited States',
  ])('reads %j as 96813', (locationQuery) => {
    expect(findLabels(locationQuery)).toEqual(['Honolulu, HI 96813']);
  });

  it('keeps leading zeros', () => {
    expect(findLabels('00901')).toEqual(['San Juan, PR 00901']);
  });

  it('suggests the first ZIPs that complete a prefix', () => {
    expect(findLabels('7870')).toEqual(
      ['78701', '78702', '78703', '78704', '78705'].map((zip) => `Austin, TX ${zip}`),
    );
  });

  it('offers both the ZIP and the city when their states differ', () => {
    expect(findLabels('Austin, TX 96813')).toEqual(['Honolulu, HI 96813', 'Austin, TX']);
  });

  it('uses the city of an address whose ZIP does not exist', () => {
    expect(findLabels('1 Main St, Austin, TX 00000')).toEqual(['Austin, TX']);
  });

  it('reads the end of a very long query', () => {
    expect(findLabels(`${'lorem ipsum '.repeat(100_000)}96813`)).toEqual(['Honolulu, HI 96813']);
  });
});

describe('findLocations with a city', () => {
  it.each([
    'austin tx',
    'Austin, Texas',
    'AUSTIN,TX',
    'austin, tex.',
    'Ａｕｓｔｉｎ，ＴＸ',
    'Austin، TX',
    '\u200fAustin, TX\u200e',
    'Austin, TX, U.S.A.',
    'Austin, TX 787',
    '12345 Main St, Austin, TX',
    '12345 Main St Austin TX',
    '1 Elm St Apt 4B Austin Texas',
  ])('reads %j as Austin, TX only', (locationQuery) => {
    expect(findLabels(locationQuery)).toEqual(['Austin, TX']);
  });

  it.each([
    ['st louis', 'St. Louis, MO'],
    ['Saint Louis', 'St. Louis, MO'],
    ['St. Louis', 'St. Louis, MO'],
    ['ft worth', 'Fort Worth, TX'],
    ['Mt. Vernon NY', 'Mount Vernon, NY'],
    ['mc allen', 'McAllen, TX'],
    ['N Las Vegas', 'North Las Vegas, NV'],
    ['winston salem', 'Winston-Salem, NC'],
    ['ofallon mo', "O'Fallon, MO"],
    ['Coeur d’Alene', "Coeur d'Alene, ID"],
    ['ʻEwa Beach', 'Ewa Beach, HI'],
    ['Mayagüez', 'Mayaguez, PR'],
    ['Hagåtña', 'Hagatna, GU'],
    ['new york', 'New York, NY'],
    ['nyc', 'New York, NY'],
    ['New York City, NY', 'New York, NY'],
    ['brooklyn', 'Brooklyn, NY'],
    ['washington dc', 'Washington, DC'],
    ['Washington, D.C.', 'Washington, DC'],
    ['Kansas City, Kansas', 'Kansas City, KS'],
    ['virginia beach', 'Virginia Beach, VA'],
    ['west new york', 'West New York, NJ'],
    ['port washington', 'Port Washington, NY'],
    ['charleston west virginia', 'Charleston, WV'],
    ['phila', 'Philadelphia, PA'],
    ['sain', 'St. Louis, MO'],
    ['san fran ca', 'San Francisco, CA'],
    ['portland m', 'Portland, ME'],
  ])('ranks %j as %s first', (locationQuery, expectedLabel) => {
    expect(findLabels(locationQuery)[0]).toBe(expectedLabel);
  });

  it('lists cities of one name largest first', () => {
    expect(findLabels('Springfield')).toEqual(
      ['MO', 'MA', 'IL', 'OR', 'OH'].map((code) => `Springfield, ${code}`),
    );
  });

  it('reads a last word as both an abbreviation and a prefix', () => {
    expect(findLabels('st')).toEqual(expect.arrayContaining(['St. Louis, MO', 'Stockton, CA']));
  });

  it('offers both Los Angeles and Louisiana for "la"', () => {
    expect(findLabels('la')).toEqual(expect.arrayContaining(['Los Angeles, CA', 'New Orleans, LA']));
  });

  it('keeps a small state among larger cities that start with its code', () => {
    expect(findLabels('me')).toEqual(expect.arrayContaining(['Memphis, TN', 'Portland, ME']));
  });

  it('suggests the largest cities of a state', () => {
    expect(findLabels('Texas')).toEqual(
      ['Houston', 'San Antonio', 'Dallas', 'Austin', 'Fort Worth'].map((name) => `${name}, TX`),
    );
  });

  it('lists a major city before the state of the same name', () => {
    expect(findLabels('washington').slice(0, 2)).toEqual(['Washington, DC', 'Seattle, WA']);
  });

  it('lists a small city after the state of the same name', () => {
    expect(findLocations('wyoming').map(({ stateCode }) => stateCode)).toEqual([
      'WY',
      'WY',
      'WY',
      'WY',
      'MI',
    ]);
  });
});

describe('findLocations with no match', () => {
  it.each([
    '',
    ' , ',
    '00000',
    '9681312345678',
    'zzzz',
    'USA',
    '北京',
    'constructor',
    'Honolulu, TX',
    'Tijuana, Mexico',
    'Paris, France',
    'Nort Bend OR',
    '12345 Main St',
    '12 Madison Ct',
    'PO Box 12345',
    '1 Main St #12345',
  ])('returns nothing for %j', (locationQuery) => {
    expect(findLocations(locationQuery)).toEqual([]);
  });
});

describe('classifyLocationQuery', () => {
  it.each([
    ['', 'empty'],
    [' ,\u200f', 'empty'],
    ['968', 'partialZip'],
    ['٩٦', 'partialZip'],
    ['96813', 'zip'],
    ['00000', 'zip'],
    ['96813-12', 'zip'],
    ['1 Main St, Austin, TX 78701', 'zip'],
    ['Austin, TX 787', 'city'],
    ['12345 Main St', 'city'],
    ['zzzz', 'city'],
    ['北京', 'city'],
  ])('classifies %j as %s', (locationQuery, expectedKind) => {
    expect(classifyLocationQuery(locationQuery)).toBe(expectedKind);
  });
});
