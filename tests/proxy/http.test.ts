import { buildCareRequest, buildRow, buildUrgentRequest, serveRows, WALK_IN } from './support/builders';
import { advanceClock, closeTestProxies, MINUTE_MS, startTestProxy } from './support/testProxy';
import { MAX_PAGE } from '@/constants/search';
import directoryBundle from '@/content/directory-bundle.json';
import { parseConfig } from '@/proxy/config';

const JSON_HEADERS = { 'Content-Type': 'application/json' };

afterEach(async () => {
  jest.restoreAllMocks();
  await closeTestProxies();
});

function startProxy(options = {}) {
  return startTestProxy({ locatorHandler: serveRows([buildRow({ labels: { EMS: WALK_IN } })]), ...options });
}

it.each([
  [{ lat: 91 }, ['lat']],
  [{ concerns: ['private text'], radiusMi: 7 }, ['radiusMi', 'concerns']],
  [{ concerns: [] }, ['concerns']],
  [{ providerTypes: undefined }, ['providerTypes']],
  [{ path: 'private text' }, ['path']],
  [{ page: 0 }, ['page']],
  [{ page: MAX_PAGE + 1 }, ['page']],
])('answers 400 to %j and names only the fields', async (overrides, fields) => {
  const proxy = await startProxy();
  expect(await proxy.search(buildCareRequest(overrides))).toEqual({
    status: 400,
    error: 'Bad Request',
    fields,
  });
});

it.each([
  [400, 'malformed JSON', { method: 'POST', url: '/search', headers: JSON_HEADERS, payload: '{"private' }],
  [400, 'no body', { method: 'POST', url: '/search' }],
  [400, 'a malformed URL', { method: 'GET', url: '/%zzprivate' }],
  [404, 'a search by GET', { method: 'GET', url: '/search?concerns=private' }],
  [413, 'a body over 4 KB', { method: 'POST', url: '/search', payload: { note: 'private'.repeat(600) } }],
  [
    415,
    'a form body',
    { method: 'POST', url: '/search', headers: { 'Content-Type': 'text/private' }, payload: 'a=1' },
  ],
])('answers %i to %s, uncacheable and with no echo', async (status, _description, request) => {
  const response = await (await startProxy()).server.inject(request);

  expect([response.statusCode, response.headers['cache-control']]).toEqual([status, 'no-store']);
  expect(response.body).not.toContain('private');
});

it('marks a search response uncacheable and sends no CORS header', async () => {
  const { server } = await startProxy();
  const { headers } = await server.inject({
    method: 'POST',
    url: '/search',
    payload: buildUrgentRequest(),
    headers: { Origin: 'https://site.example' },
  });

  expect(headers['cache-control']).toBe('no-store');
  expect(headers).not.toHaveProperty('access-control-allow-origin');
});

it('serves the bundle and a manifest with its version', async () => {
  const { server } = await startProxy();
  expect((await server.inject('/bundle/directory-bundle.json')).json()).toEqual(directoryBundle);
  expect((await server.inject('/bundle/manifest.json')).json()).toEqual({ version: directoryBundle.version });
});

it('answers 500 to an unexpected error without logging or sending its message', async () => {
  const proxy = await startProxy();
  jest.spyOn(proxy.locator, 'getIndex').mockImplementation(() => {
    throw new TypeError('lat=21.31\n    at zip 96813');
  });

  expect(await proxy.search(buildUrgentRequest())).toEqual({ status: 500, error: 'Internal Server Error' });
  expect(proxy.logLines).toContainEqual(
    expect.objectContaining({ errorName: 'TypeError', stackFrames: expect.any(Array) }),
  );
  expect(JSON.stringify(proxy.logLines)).not.toMatch(/21\.31|96813/);
});

describe('the rate limit', () => {
  async function getStatuses(proxy, requestOptions) {
    const statuses = [];
    for (const options of requestOptions) {
      statuses.push((await proxy.search(buildUrgentRequest(), options)).status);
    }
    return statuses;
  }
  const forwardFor = (address) => ({ remoteAddress: '10.0.0.1', headers: { 'X-Forwarded-For': address } });

  it('by default lets six people at one address each search every two seconds', async () => {
    const proxy = await startProxy({ rateLimitPerMinute: parseConfig({}).RATE_LIMIT_PER_MINUTE });
    expect(new Set(await getStatuses(proxy, Array(6 * 30).fill({})))).toEqual(new Set([200]));
  });

  it('answers 429 over the limit and lifts after a minute', async () => {
    const proxy = await startProxy({ rateLimitPerMinute: 2 });
    expect(await getStatuses(proxy, [{}, {}, {}])).toEqual([200, 200, 429]);
    advanceClock(MINUTE_MS + 1000);
    expect(await getStatuses(proxy, [{}])).toEqual([200]);
  });

  it('does not apply to the bundle', async () => {
    const proxy = await startProxy({ rateLimitPerMinute: 1 });
    await getStatuses(proxy, [{}, {}]);
    expect((await proxy.server.inject('/bundle/manifest.json')).statusCode).toBe(200);
  });

  it('counts clients separately behind a trusted load balancer', async () => {
    const proxy = await startProxy({ rateLimitPerMinute: 1, trustedProxies: ['10.0.0.0/8'] });
    expect(await getStatuses(proxy, ['203.0.113.1', '203.0.113.2', '203.0.113.1'].map(forwardFor))).toEqual([
      200, 200, 429,
    ]);
  });

  it('ignores X-Forwarded-For by default', async () => {
    const proxy = await startProxy({ rateLimitPerMinute: 1 });
    expect(await getStatuses(proxy, ['203.0.113.1', '203.0.113.2'].map(forwardFor))).toEqual([200, 429]);
  });
});
