import {
  buildCareRequest,
  buildRow,
  buildUrgentRequest,
  getNames,
  MOBILE,
  serveRecords,
  serveRows,
  WALK_IN,
} from './support/builders';
import { closeTestProxies, startTestProxy } from './support/testProxy';
import { searchResponseSchema } from '@/domain/listing';

afterEach(closeTestProxies);

async function searchRows(rows, request) {
  const proxy = await startTestProxy({ locatorHandler: serveRows(rows), registerHandler: serveRecords([]) });
  return proxy.search(request);
}

async function getCareListing(rowOverrides) {
  const { listings } = await searchRows([buildRow(rowOverrides)], buildCareRequest());
  return listings[0];
}

it('maps a row to a listing that satisfies the response schema', async () => {
  const labels = {
    EMS: WALK_IN,
    PAY: 'Medicaid; Cash or self-payment',
    SL: 'Spanish',
    OL: 'Any Chinese Language; Farsi',
    AGE: 'Young Adults; Adults',
  };
  const row = buildRow({
    labels,
    street2: 'Suite 2',
    zip: '96813-1234',
    phone: '(808) 555-0100 x12',
    distanceMi: 2,
  });

  const response = await searchRows([row], buildUrgentRequest());

  expect(searchResponseSchema.parse(response).listings).toEqual([
    {
      id: expect.stringMatching(/^loc-[0-9a-f]{16}$/),
      source: 'locator',
      name: 'Sample Center',
      kind: 'walkIn',
      address: '1 Sample Street, Suite 2, Honolulu, HI 96813',
      directionsAddress: '1 Sample Street, Honolulu, HI 96813',
      stateCode: 'HI',
      lat: Number(row.latitude),
      lon: Number(row.longitude),
      phone: '+18085550100',
      phoneExtension: '12',
      services: ['walkIn', 'outpatient', 'mentalHealth'],
      payments: ['medicaid', 'selfPay'],
      languages: ['en', 'es', 'zh-Hans', 'zh-Hant'],
      restrictions: ['adultsOnly'],
      dataDate: new Date().toISOString().slice(0, 10),
      distanceMi: 2,
      isDistanceApproximate: false,
      matchedConcerns: [],
      isConfirmedMatch: false,
      sharedPhoneCount: 0,
    },
  ]);
});

it.each([
  [['stabilization'], { name2: 'Crisis Respite', labels: { EMS: `${WALK_IN}; ${MOBILE}` } }],
  [['stabilization'], { name1: 'County CSU' }],
  [['stabilization'], { name1: 'Sample Crisis', name2: 'Stabilization Program' }],
  [['walkIn'], { labels: { EMS: `${MOBILE};  ${WALK_IN} ` } }],
  [['mobileCrisis'], { labels: { EMS: MOBILE } }],
  [[], { labels: { EMS: 'Crisis intervention team; Psychiatric emergency onsite services' } }],
  [[], { name1: 'UCSUM Clinic' }],
])('lists the urgent kinds %j for the row %j', async (expectedKinds, overrides) => {
  const { listings } = await searchRows([buildRow(overrides)], buildUrgentRequest());
  expect(listings.map((listing) => listing.kind)).toEqual(expectedKinds);
});

it('gives a mobile-only team no directions address', async () => {
  const { listings } = await searchRows([buildRow({ labels: { EMS: MOBILE } })], buildUrgentRequest());
  expect(listings[0].directionsAddress).toBeNull();
});

it.each([
  [{ AGE: 'Seniors' }, ['seniorsOnly']],
  [{ AGE: 'Young Adults' }, ['adultsOnly']],
  [{ AGE: 'Children/Adolescents; Young Adults' }, ['youthOnly']],
  [{ AGE: 'Children/Adolescents; Seniors' }, []],
  [{ FOP: 'U.S. Department of Veterans Affairs' }, ['veteransOnly']],
  [{ PAY: 'U.S. Department of VA funds', SG: 'Veterans' }, []],
  [{ SN: 'Female' }, ['womenOnly']],
  [{ SN: 'Male' }, ['menOnly']],
  [{ SN: 'Female; Male' }, []],
  [{ EXCL: 'Opioid use disorder clients only' }, ['opioidOnly']],
  [{ EXCL: 'Alcohol use disorder clients only' }, ['alcoholOnly']],
])('maps the labels %j to the restrictions %j', async (labels, expectedRestrictions) => {
  expect((await getCareListing({ labels })).restrictions).toEqual(expectedRestrictions);
});

it('does not read Medicaid from a label that only contains the word', async () => {
  const listing = await getCareListing({
    labels: { PAY: 'State-financed health insurance plan other than Medicaid' },
  });
  expect(listing.payments).toEqual([]);
});

it.each([
  ['Council on Alcoholism and', 'Drug Abuse', 'Council on Alcoholism and Drug Abuse'],
  ['Sample Center', 'North Office', 'Sample Center - North Office'],
  ['Sample Center', 'Sample Center', 'Sample Center'],
  ['SAMPLE GROUP LLC', '', 'Sample Group LLC'],
])('joins the names %j and %j', async (name1, name2, expectedName) => {
  expect((await getCareListing({ name1, name2 })).name).toBe(expectedName);
});

it('uses the intake number when the main number is truncated', async () => {
  expect((await getCareListing({ phone: '575-', intake1: '808-555-0199' })).phone).toBe('+18085550199');
});

it.each([
  ['has no usable phone number', { phone: '' }],
  ['serves only DUI clients', { labels: { EXCL: 'Serves only DUI/DWI clients' } }],
  ['has null services', { services: null }],
  ['is not outpatient', { labels: { SET: 'Residential/24-hour residential' } }],
  ['is outside the radius', { distanceMi: 25.1 }],
  ['has no coordinates and a ZIP outside the radius', { latitude: null, longitude: null, zip: '96720' }],
])('omits a site that %s', async (_description, overrides) => {
  const rows = [buildRow({ name1: 'Omitted', ...overrides }), buildRow({ name1: 'Listed', distanceMi: 25 })];
  expect(getNames(await searchRows(rows, buildCareRequest()))).toEqual(['Listed']);
});

it('merges the rows of one site and unions their services', async () => {
  const rows = [
    buildRow({ name1: 'Sample Center, Inc.', latitude: null, longitude: null }),
    buildRow({ name1: 'SAMPLE CENTER INC', labels: { TC: 'Substance use treatment' } }),
  ];
  expect((await searchRows(rows, buildCareRequest())).listings).toMatchObject([
    { services: ['outpatient', 'mentalHealth', 'substanceUse'], distanceMi: 1, sharedPhoneCount: 0 },
  ]);
});

it('lists a site once when the queries of two states return it', async () => {
  const proxy = await startTestProxy({ locatorHandler: serveRows([buildRow({ labels: { EMS: WALK_IN } })]) });
  await proxy.locator.refreshRegions();
  expect((await proxy.search(buildUrgentRequest())).listings).toMatchObject([{ sharedPhoneCount: 0 }]);
});

it('reads every page of a state', async () => {
  const rows = [
    ...Array(2000).fill(buildRow()),
    buildRow({ name1: 'On page two', labels: { EMS: WALK_IN } }),
  ];
  expect(getNames(await searchRows(rows, buildUrgentRequest()))).toEqual(['On page two']);
});
