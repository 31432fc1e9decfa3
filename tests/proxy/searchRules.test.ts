import {
  buildCareRequest,
  buildRecord,
  buildRow,
  buildUrgentRequest,
  getCoordinates,
  getNames,
  serveRecords,
  serveRows,
  WALK_IN,
} from './support/builders';
import { closeTestProxies, startTestProxy } from './support/testProxy';

const TRAUMA = 'Clients who have experienced trauma';

afterEach(closeTestProxies);

async function searchRows(rows, request, records = []) {
  const proxy = await startTestProxy({
    locatorHandler: serveRows(rows),
    registerHandler: serveRecords(records),
  });
  return proxy.search(request);
}

it('searches 50 miles on the urgent path, whatever radiusMi is', async () => {
  const rows = [49, 51].map((distanceMi) =>
    buildRow({ name1: `At ${distanceMi}`, distanceMi, labels: { EMS: WALK_IN } }),
  );
  expect(getNames(await searchRows(rows, buildUrgentRequest({ radiusMi: 5 })))).toEqual(['At 49']);
});

it('excludes a facility only when it lists payments and none is a chosen one', async () => {
  const rows = [
    buildRow({ name1: 'One chosen', labels: { PAY: 'Medicare; Cash or self-payment' } }),
    buildRow({ name1: 'None chosen', labels: { PAY: 'Private health insurance' } }),
    buildRow({ name1: 'None listed' }),
  ];
  const response = await searchRows(rows, buildCareRequest({ payments: ['medicaid', 'medicare'] }));
  expect(getNames(response)).toEqual(['One chosen', 'None listed']);
});

it('excludes adult and senior facilities for a minor', async () => {
  const rows = ['Adults', 'Seniors', 'Children/Adolescents'].map((AGE) =>
    buildRow({ name1: AGE, labels: { AGE } }),
  );
  expect(getNames(await searchRows(rows, buildCareRequest({ flags: ['minor'] })))).toEqual([
    'Children/Adolescents',
  ]);
});

it('does not list an addiction-only program for PTSD, even with a trauma program', async () => {
  const rows = [buildRow({ labels: { TC: 'Substance use treatment', SG: TRAUMA } })];
  expect((await searchRows(rows, buildCareRequest({ concerns: ['ptsd'] }))).listings).toEqual([]);
});

it('orders confirmed matches, then the rest by distance, then facilities without coordinates', async () => {
  const labels = { SG: TRAUMA, PAY: 'Medicaid', SL: 'Spanish' };
  const rows = [
    buildRow({ name1: 'No coordinates', labels, latitude: null, longitude: null }),
    buildRow({ name1: 'No Spanish', labels: { ...labels, SL: '' }, distanceMi: 2 }),
    buildRow({ name1: 'Confirmed', labels, distanceMi: 20 }),
  ];
  const request = buildCareRequest({ concerns: ['ptsd', 'grief'], payments: ['medicaid'], language: 'es' });

  expect((await searchRows(rows, request, [buildRecord()])).listings).toMatchObject([
    { name: 'Confirmed', isConfirmedMatch: true, matchedConcerns: ['ptsd'], distanceMi: 20 },
    { name: 'Maya Sample', isConfirmedMatch: false, matchedConcerns: [], distanceMi: 0 },
    { name: 'No Spanish', isConfirmedMatch: false, matchedConcerns: ['ptsd'], distanceMi: 2 },
    { name: 'No coordinates', isConfirmedMatch: false, distanceMi: null, lat: null },
  ]);
});

it('confirms nothing when the search names nothing that the locator can confirm', async () => {
  const { listings } = await searchRows([buildRow()], buildCareRequest({ language: 'en' }));
  expect(listings[0].isConfirmedMatch).toBe(false);
});

it('collapses facilities with one phone number unless their restrictions differ', async () => {
  const phone = '808-555-0100';
  const rows = [
    buildRow({ name1: 'Second', phone, distanceMi: 20 }),
    buildRow({ name1: 'First', phone, distanceMi: 1 }),
    buildRow({ name1: 'Restricted', phone, distanceMi: 2, labels: { SN: 'Female' } }),
    buildRow({ name1: 'Outside the radius', phone, distanceMi: 30 }),
  ];
  expect((await searchRows(rows, buildCareRequest())).listings).toMatchObject([
    { name: 'First', sharedPhoneCount: 1 },
    { name: 'Restricted', sharedPhoneCount: 0 },
  ]);
});

it.each([
  ['Paris', { lat: 48.857, lon: 2.352 }],
  ['the North Pole', { lat: 90, lon: 0 }],
  ['the 180th meridian', { lat: 0, lon: -180 }],
])('answers a search at %s with no listing and no upstream request', async (_name, origin) => {
  const proxy = await startTestProxy();
  const emptyResponse = { status: 200, listings: [], page: 1, hasMore: false, partial: false };

  expect(await proxy.search(buildUrgentRequest(origin))).toEqual(emptyResponse);
  expect(await proxy.search(buildCareRequest(origin))).toEqual(emptyResponse);
  expect([...proxy.locatorStub.requests, ...proxy.registerStub.requests]).toEqual([]);
});

it('loads a territory by distance and accepts that it has no rows', async () => {
  const proxy = await startTestProxy({ locatorHandler: serveRows([]) });

  expect(await proxy.search(buildUrgentRequest(getCoordinates('96799')))).toMatchObject({
    status: 200,
    partial: false,
  });
  expect(proxy.locatorStub.requests).toMatchObject([
    { params: { limitType: '2', sAddr: expect.stringMatching(/^-14\.\d+,-170\.\d+$/) } },
  ]);
});

it('waits for every state that the circle touches and for no other', async () => {
  const proxy = await startTestProxy({ locatorHandler: serveRows([buildRow()]) });

  await proxy.search(buildUrgentRequest({ lat: 36.8, lon: -109.3 }));

  const stateIds = proxy.locatorStub.requests.map(({ params }) => params.limitValue);
  const [utah, arizona, colorado, newMexico] = ['14', '21', '24', '43'];
  expect(stateIds.sort()).toEqual([utah, arizona, colorado, newMexico]);
});
