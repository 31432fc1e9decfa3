import {
  buildAddress,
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
import { advanceClock, closeTestProxies, DAY_MS, MINUTE_MS, startTestProxy } from './support/testProxy';
import { createRegisterStub } from '@/dev/stubs/registerStub';
import { sendJson } from '@/dev/stubs/sourceStub';
import { MAX_CONCURRENT_REQUESTS } from '@/proxy/sources/register/registerSource';

const REGION_COUNT = 56;
const TERM_COUNT = 7;

const serveFacility = (name1) => serveRows([buildRow({ name1, labels: { EMS: WALK_IN } })]);
const sendStatus = (status) => (_params, response) => sendJson(response, {}, status);
const buildTherapistRequest = (overrides) => buildCareRequest({ providerTypes: ['therapist'], ...overrides });

afterEach(async () => {
  jest.restoreAllMocks();
  await closeTestProxies();
});

describe('the locator', () => {
  let proxy;
  beforeEach(async () => {
    proxy = await startTestProxy({ locatorHandler: serveFacility('Original') });
    await proxy.locator.refreshRegions();
  });

  it('receives one request a region, and none from a later search or refresh that day', async () => {
    await proxy.search(buildUrgentRequest());
    await proxy.locator.refreshRegions();
    expect(proxy.locatorStub.requests).toHaveLength(REGION_COUNT);
  });

  it('is fetched again after a day', async () => {
    await proxy.search(buildUrgentRequest());
    proxy.locatorStub.handler = serveFacility('Renamed');
    advanceClock(DAY_MS + MINUTE_MS);
    await proxy.locator.refreshRegions();
    expect(getNames(await proxy.search(buildUrgentRequest()))).toEqual(['Renamed']);
  });

  it('serves the previous data during an outage, for at most 7 days', async () => {
    proxy.locatorStub.handler = sendStatus(500);
    advanceClock(7 * DAY_MS - 2 * MINUTE_MS);
    await proxy.locator.refreshRegions();
    expect(await proxy.search(buildUrgentRequest())).toMatchObject({
      partial: false,
      listings: [{ name: 'Original' }],
    });

    advanceClock(4 * MINUTE_MS);
    expect((await proxy.search(buildUrgentRequest())).status).toBe(503);
  });

  it('is not retried during the backoff delay', async () => {
    proxy.locatorStub.handler = sendStatus(500);
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 8 * DAY_MS);
    await proxy.search(buildUrgentRequest());
    await proxy.search(buildUrgentRequest());
    expect(proxy.locatorStub.requests).toHaveLength(REGION_COUNT + 1);
  });
});

describe('the register', () => {
  it('receives each query once from concurrent searches', async () => {
    const proxy = await startTestProxy({ registerHandler: serveRecords([buildRecord()]) });
    await Promise.all(Array.from({ length: 5 }, () => proxy.search(buildTherapistRequest({ radiusMi: 5 }))));

    const queries = proxy.registerStub.requests.map(({ params }) => JSON.stringify(params));
    expect(queries).toEqual([...new Set(queries)]);
    expect(queries.length).toBeGreaterThanOrEqual(TERM_COUNT);
  });

  it('is served from the cache for 24 hours and no longer', async () => {
    const proxy = await startTestProxy({ registerHandler: serveRecords([buildRecord()]) });
    await proxy.search(buildTherapistRequest());
    proxy.registerStub.handler = serveRecords([buildRecord({ basic: { first_name: 'RENAMED' } })]);

    advanceClock(DAY_MS - 2 * MINUTE_MS);
    expect(getNames(await proxy.search(buildTherapistRequest()))).toEqual(['Maya Sample']);
    advanceClock(4 * MINUTE_MS);
    expect(getNames(await proxy.search(buildTherapistRequest()))).toEqual(['Renamed Sample']);
  });

  it('evicts the least recently used area at the record bound', async () => {
    const proxy = await startTestProxy({
      registerHandler: (params, response) => {
        const postal_code = `${params.get('postal_code').slice(0, 3)}01`;
        serveRecords([buildRecord({ addresses: [buildAddress({ postal_code })] })])(params, response);
      },
      sourceOptions: { maxCachedRecordCount: 20 },
    });
    const searchZip = (zip) => proxy.search(buildTherapistRequest({ ...getCoordinates(zip), radiusMi: 5 }));
    await searchZip('59501');
    expect(proxy.register.cache.findMissingQueries('59501')).toEqual([]);

    for (const prefix of [
      '593',
      '594',
      '596',
      '597',
      '598',
      '599',
      '825',
      '826',
      '828',
      '588',
      '575',
      '691',
    ]) {
      await searchZip(`${prefix}01`);
    }
    expect(proxy.register.cache.findMissingQueries('59501')).toHaveLength(TERM_COUNT);
  });

  it.each([403, 429])(
    'receives no request for any area after a %i, while cached areas still serve',
    async (status) => {
      const proxy = await startTestProxy({ registerHandler: serveRecords([buildRecord()]) });
      await proxy.search(buildTherapistRequest());
      proxy.registerStub.handler = sendStatus(status);
      await proxy.search(buildTherapistRequest({ ...getCoordinates('59501'), radiusMi: 5 }));
      const requestCount = proxy.registerStub.requests.length;

      expect((await proxy.search(buildTherapistRequest(getCoordinates('80202')))).status).toBe(503);
      expect(getNames(await proxy.search(buildTherapistRequest()))).toEqual(['Maya Sample']);
      expect(proxy.registerStub.requests).toHaveLength(requestCount);
    },
  );

  it('receives a bounded number of requests from a search while it fails', async () => {
    const proxy = await startTestProxy({ registerHandler: sendStatus(500) });
    await proxy.search(buildTherapistRequest({ ...getCoordinates('10001'), radiusMi: 50 }));
    expect(proxy.registerStub.requests.length).toBeLessThanOrEqual(24);
  });

  it('receives only the failed query when a partial search is retried', async () => {
    const healthyHandler = serveRecords([buildRecord()]);
    const proxy = await startTestProxy({
      registerHandler: (params, response) =>
        (params.get('taxonomy_description') === 'Counselor' && params.get('postal_code') === '968*'
          ? sendStatus(500)
          : healthyHandler)(params, response),
    });
    expect((await proxy.search(buildTherapistRequest())).partial).toBe(true);
    proxy.registerStub.handler = healthyHandler;
    proxy.registerStub.requests.length = 0;

    expect((await proxy.search(buildTherapistRequest())).partial).toBe(false);
    expect(proxy.registerStub.requests).toMatchObject([{ params: { taxonomy_description: 'Counselor' } }]);
  });

  it.each([
    ['one search', ['10001'], 16],
    ['all searches', ['10001', '60601', '90012', '02108', '19103', '20001'], MAX_CONCURRENT_REQUESTS],
  ])('has a bounded number of requests in flight for %s', async (_description, zips, expectedCount) => {
    const proxy = await startTestProxy({ registerHandler: () => {}, searchTimeoutMs: 2000 });
    await Promise.all(zips.map((zip) => proxy.search(buildTherapistRequest(getCoordinates(zip)))));
    expect(proxy.registerStub.requests).toHaveLength(expectedCount);
  });

  it('is not asked for distant ZIPs when the nearest fill the page', async () => {
    const proxy = await startTestProxy({ registerHandler: createRegisterStub() });
    await proxy.search(buildTherapistRequest({ ...getCoordinates('80202'), radiusMi: 50 }));

    const coloradoSpringsRequests = proxy.registerStub.requests.filter(({ params }) =>
      params.postal_code.startsWith('809'),
    );
    expect(coloradoSpringsRequests).toEqual([]);
  });
});
