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
import { advanceClock, closeTestProxies, MINUTE_MS, startTestProxy } from './support/testProxy';
import { sendJson } from '@/dev/stubs/sourceStub';

/** Short enough for a hang to end quickly, and long enough for a one-row response on a slow machine. */
const REQUEST_TIMEOUT_MS = 1500;
const FACILITY_ROW = buildRow({ name1: 'Facility', labels: { EMS: WALK_IN } });
const healthyHandlers = {
  locatorStub: serveRows([FACILITY_ROW]),
  registerStub: serveRecords([buildRecord()]),
};

function sendStatus(status) {
  return (_params, response) => sendJson(response, { error: 'Failure' }, status);
}

function sendBody(body) {
  return (_params, response) => response.end(typeof body === 'string' ? body : JSON.stringify(body));
}

function leaveRequestPending() {}

function sendSlowly(_params, response) {
  const timer = setInterval(() => response.write(' '), 50);
  response.on('close', () => clearInterval(timer));
}

function dropConnection(_params, response) {
  response.writeHead(200, { 'Content-Length': 1000 }).write('{"rows":[', () => response.destroy());
}

const COMMON_FAULTS = [
  ['refuses the connection', null],
  ['hangs', leaveRequestPending],
  ['throttles its response', sendSlowly],
  ['drops the connection', dropConnection],
  ['answers 403', sendStatus(403)],
  ['answers 429', sendStatus(429)],
  ['answers 500', sendStatus(500)],
  ['redirects', (_params, response) => response.writeHead(302, { Location: '/' }).end()],
  ['sends HTML', sendBody('<html>Maintenance</html>')],
  ['sends truncated JSON', sendBody('{"page":1,"results":[{"name1":"Sam')],
  ['changes its envelope', sendBody({ data: [] })],
];
const LOCATOR_FAULTS = [
  ...COMMON_FAULTS,
  ['returns zero rows for a state', sendBody({ page: 1, totalPages: 0, recordCount: 0, rows: null })],
  ['renames a row field', serveRows([{ ...FACILITY_ROW, name1: undefined, name: 'Facility' }])],
  ['renames the phone field', serveRows([{ ...FACILITY_ROW, phone: undefined }])],
  ['renames the services field', serveRows([{ ...FACILITY_ROW, services: undefined }])],
  ['reports endless pages', sendBody({ page: 1, totalPages: 1e9, recordCount: 1, rows: [FACILITY_ROW] })],
];
const REGISTER_FAULTS = [
  ...COMMON_FAULTS,
  [
    'reports an error with HTTP 200',
    sendBody({ Errors: [{ field: 'generic', number: '04', description: 'Invalid' }] }),
  ],
  ['rejects every taxonomy', sendBody({ Errors: [{ number: '14' }] })],
  ['renames a record field', serveRecords(Array(2).fill({ ...buildRecord(), addresses: undefined }))],
];

afterEach(async () => {
  jest.restoreAllMocks();
  await closeTestProxies();
});

function startHealthyProxy(options = {}) {
  return startTestProxy({
    locatorHandler: healthyHandlers.locatorStub,
    registerHandler: healthyHandlers.registerStub,
    sourceOptions: { requestTimeoutMs: REQUEST_TIMEOUT_MS },
    ...options,
  });
}

describe.each([
  ['locatorStub', LOCATOR_FAULTS, 'Maya Sample'],
  ['registerStub', REGISTER_FAULTS, 'Facility'],
])('when %s', (stubName, faults, otherSourceName) => {
  it.each(faults)('%s, a care search is partial until the source recovers', async (_description, handler) => {
    const proxy = await startHealthyProxy();
    const stub = proxy[stubName];
    stub.handler = handler;
    if (!handler) await stub.stop();
    const request = buildCareRequest({ radiusMi: 5 });

    expect(await proxy.search(request)).toMatchObject({
      status: 200,
      partial: true,
      listings: [{ name: otherSourceName }],
    });

    stub.handler = healthyHandlers[stubName];
    await stub.restart();
    advanceClock(2 * MINUTE_MS);
    expect(await proxy.search(request)).toMatchObject({
      partial: false,
      listings: [{ name: 'Maya Sample' }, { name: 'Facility' }],
    });
  });

  it('outlasts the search timeout, the search answers with the other source', async () => {
    const proxy = await startHealthyProxy({
      searchTimeoutMs: 2000,
      sourceOptions: { requestTimeoutMs: 600_000 },
    });
    proxy[stubName].handler = leaveRequestPending;

    expect(await proxy.search(buildCareRequest())).toMatchObject({
      partial: true,
      listings: [{ name: otherSourceName }],
    });
  });
});

it('skips one bad row or record and keeps the rest', async () => {
  const proxy = await startHealthyProxy({
    locatorHandler: serveRows([{ name1: 7 }, null, FACILITY_ROW]),
    registerHandler: serveRecords([{ number: 7 }, null, buildRecord()]),
  });
  expect(await proxy.search(buildCareRequest())).toMatchObject({
    partial: false,
    listings: [{ name: 'Maya Sample' }, { name: 'Facility' }],
  });
});

it('answers 503 when both sources are down', async () => {
  const proxy = await startHealthyProxy({
    locatorHandler: sendStatus(500),
    registerHandler: sendStatus(500),
  });
  expect(await proxy.search(buildCareRequest())).toEqual({ status: 503, error: 'Service Unavailable' });
});

it('answers 503 to an urgent search when the locator is down', async () => {
  const proxy = await startHealthyProxy({ locatorHandler: sendStatus(500) });
  expect((await proxy.search(buildUrgentRequest())).status).toBe(503);
});

it('answers 503, not an empty page, when one source is down and the other has no match', async () => {
  const proxy = await startHealthyProxy({ registerHandler: sendStatus(500) });
  expect((await proxy.search(buildCareRequest({ concerns: ['eatingDisorders'] }))).status).toBe(503);
});

it('is not partial when only a source that the search does not need is down', async () => {
  const withoutLocator = await startHealthyProxy({ locatorHandler: sendStatus(500) });
  const withoutRegister = await startHealthyProxy({ registerHandler: sendStatus(500) });

  expect((await withoutLocator.search(buildCareRequest({ providerTypes: ['therapist'] }))).partial).toBe(
    false,
  );
  expect((await withoutRegister.search(buildUrgentRequest())).partial).toBe(false);
});

it('is partial when one of the states that the circle touches is down', async () => {
  const kansasCity = getCoordinates('64112');
  const row = { ...FACILITY_ROW, latitude: String(kansasCity.lat), longitude: String(kansasCity.lon) };
  const kansasId = '35';
  const locatorHandler = (params, response) =>
    (params.get('limitValue') === kansasId ? sendStatus(500) : serveRows([row]))(params, response);
  const proxy = await startHealthyProxy({ locatorHandler });

  const response = await proxy.search(buildUrgentRequest(kansasCity));

  expect([response.partial, getNames(response)]).toEqual([true, ['Facility']]);
});

it('treats a rejection of the clinic term alone as no results for that term', async () => {
  const registerHandler = (params, response) =>
    (params.get('taxonomy_description') === 'Mental Health'
      ? sendBody({ Errors: [{ number: '14' }] })
      : healthyHandlers.registerStub)(params, response);
  const proxy = await startHealthyProxy({ registerHandler });
  expect((await proxy.search(buildCareRequest())).partial).toBe(false);
});
