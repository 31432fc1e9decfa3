import {
  buildAddress,
  buildCareRequest,
  buildRecord,
  buildRow,
  getCoordinates,
  getNames,
  HOME_ZIP,
  serveRecords,
  serveRows,
} from './support/builders';
import { closeTestProxies, startTestProxy } from './support/testProxy';
import { searchResponseSchema } from '@/domain/listing';

afterEach(closeTestProxies);

async function searchRecords(records, requestOverrides = {}) {
  const locatorHandler = serveRows([buildRow({ distanceMi: 100 })]);
  const proxy = await startTestProxy({ locatorHandler, registerHandler: serveRecords(records) });
  return proxy.search(buildCareRequest(requestOverrides));
}

it('maps a record that several terms return to one listing at the centroid of its ZIP', async () => {
  const record = buildRecord({
    codes: ['2084P0804X', '2084N0400X'],
    basic: { last_name: "O'SAMPLE", credential: 'M.D.' },
    addresses: [buildAddress({ address_2: '3RD FLOOR', telephone_number: '808-555-0100' })],
  });

  const response = await searchRecords([record]);

  expect(searchResponseSchema.parse(response).listings).toEqual([
    {
      id: 'npi-9000000001-96813',
      source: 'register',
      name: "Maya O'Sample, MD",
      kind: 'psychiatrist',
      address: '1 Office St, 3rd Floor, Honolulu, HI 96813',
      directionsAddress: '1 Office St, Honolulu, HI 96813',
      stateCode: 'HI',
      ...getCoordinates(HOME_ZIP),
      phone: '+18085550100',
      phoneExtension: null,
      services: ['childPsychiatry'],
      payments: [],
      languages: [],
      restrictions: [],
      dataDate: '2024-05-06',
      distanceMi: 0,
      isDistanceApproximate: true,
      matchedConcerns: [],
      isConfirmedMatch: false,
      sharedPhoneCount: 0,
    },
  ]);
});

it('lists a psychiatric nurse practitioner as a prescriber, labelled as what they are', async () => {
  const { listings } = await searchRecords([buildRecord({ codes: ['363LP0808X'] })]);
  expect(listings).toMatchObject([{ kind: 'psychiatrist', services: ['psychiatricNursePractitioner'] }]);
});

it('lists an organization as a clinic', async () => {
  const record = buildRecord({
    enumeration_type: 'NPI-2',
    basic: { organization_name: 'SAMPLE CARE OF OAHU PLLC' },
  });
  expect((await searchRecords([record])).listings).toMatchObject([
    { kind: 'clinic', name: 'Sample Care of Oahu PLLC' },
  ]);
});

it('omits a credential that is the placeholder "--"', async () => {
  expect(getNames(await searchRecords([buildRecord({ basic: { credential: '--' } })]))).toEqual([
    'Maya Sample',
  ]);
});

it('uses the secondary practice location that lies in the area', async () => {
  const record = buildRecord({
    addresses: [buildAddress({ address_1: '9 REMOTE RD', postal_code: '100010000' })],
    practiceLocations: [buildAddress({ address_1: '2 NEARBY RD' })],
  });
  expect((await searchRecords([record])).listings).toMatchObject([
    { address: '2 Nearby Rd, Honolulu, HI 96813' },
  ]);
});

const MAILING_ADDRESS = buildAddress({ address_purpose: 'MAILING' });

it.each([
  ['is a neurologist', { codes: ['2084N0400X'] }],
  ['is a registered nurse', { codes: ['163WP0808X'] }],
  ['is deactivated', { basic: { status: 'D' } }],
  [
    'has only its mailing address in the area',
    { addresses: [MAILING_ADDRESS, buildAddress({ postal_code: '10001' })] },
  ],
  [
    'has a phone number only at its mailing address',
    { addresses: [MAILING_ADDRESS, buildAddress({ telephone_number: undefined })] },
  ],
  [
    'has a foreign postal code that resembles a nearby ZIP',
    { addresses: [buildAddress({ country_code: 'DE' })] },
  ],
])('omits a record that %s', async (_description, overrides) => {
  expect(await searchRecords([buildRecord(overrides)])).toMatchObject({
    status: 200,
    listings: [],
    partial: false,
  });
});

it.each([
  ['101YA0400X', 'substanceUse', true],
  ['101YA0400X', 'depression', false],
  ['2084P0800X', 'substanceUse', false],
  ['103TC0700X', 'eatingDisorders', true],
  ['1041C0700X', 'eatingDisorders', false],
  ['103TM1800X', 'autism', true],
  ['103TM1800X', 'anxiety', false],
  ['106H00000X', 'autism', false],
  ['106H00000X', 'perinatal', true],
])('decides whether taxonomy %s is listed for %s: %s', async (code, concern, isListed) => {
  const { listings } = await searchRecords([buildRecord({ codes: [code] })], { concerns: [concern] });
  expect(listings).toHaveLength(isListed ? 1 : 0);
});

it('claims only the requested concerns that a taxonomy explicitly lists', async () => {
  const record = buildRecord({ codes: ['101YA0400X', '101YM0800X'] });
  const { listings } = await searchRecords([record], { concerns: ['ptsd', 'substanceUse'] });
  expect(listings[0].matchedConcerns).toEqual(['substanceUse']);
});

it('keeps a record whatever the payment, language and age', async () => {
  const response = await searchRecords([buildRecord()], {
    payments: ['medicaid'],
    language: 'ko',
    flags: ['minor'],
  });
  expect(getNames(response)).toEqual(['Maya Sample']);
});

it('reads every ZIP that shares one point before it orders them', async () => {
  const [firstZip, secondZip] = ['20210', '20211'];
  const buildRecordIn = (postal_code, index, last_updated) =>
    buildRecord({
      number: String(9_000_000_000 + index),
      addresses: [buildAddress({ postal_code })],
      basic: { last_updated },
    });
  const olderRecords = Array.from({ length: 25 }, (_, index) => buildRecordIn(firstZip, index, '2020-01-01'));

  const { listings } = await searchRecords([...olderRecords, buildRecordIn(secondZip, 99, '2026-01-01')], {
    ...getCoordinates(firstZip),
    radiusMi: 5,
  });

  expect(listings[0]).toMatchObject({ id: `npi-9000000099-${secondZip}`, distanceMi: 0 });
});

it('collapses the records of one switchboard into the most recently updated', async () => {
  const addresses = [buildAddress()];
  const { listings } = await searchRecords([
    buildRecord({ number: '9000000001', addresses, basic: { last_updated: '2019-01-01' } }),
    buildRecord({ number: '9000000002', addresses, basic: { last_updated: '2026-01-01' } }),
    buildRecord({ number: '9000000003', addresses, codes: ['101YA0400X'] }),
  ]);
  expect(listings).toMatchObject([{ id: 'npi-9000000002-96813', sharedPhoneCount: 1 }]);
});
