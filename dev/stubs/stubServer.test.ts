import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import directoryBundle from '@/content/directory-bundle.json';
import { directoryBundleSchema } from '@/domain/lines/bundle';
import {
  buildCareRequest,
  buildRow,
  buildUrgentRequest,
  getCoordinates,
  getNames,
  WALK_IN,
} from '@/tests/proxy/support/builders';
import { create as createAxiosInstance } from 'axios';
import { startStubServer } from './stubServer';

let stubServer;
let client;

beforeAll(async () => {
  stubServer = await startStubServer({ slowDelayMs: 600_000, searchTimeoutMs: 50_000 });
  client = createAxiosInstance({ baseURL: stubServer.url });
});
afterEach(() => stubServer.setMode('normal'));
afterAll(() => stubServer.close());

async function search(request, config) {
  return (await client.post('/search', request, config)).data;
}

describe('the fixtures', () => {
  it.each(['96813', '78701', '10001', '80202'])(
    'give %s several urgent listings and more than a page of care',
    async (zip) => {
      expect((await search(buildUrgentRequest(getCoordinates(zip)))).listings.length).toBeGreaterThanOrEqual(
        5,
      );
      expect((await search(buildCareRequest(getCoordinates(zip)))).hasMore).toBe(true);
    },
  );

  it('give 79843 eating disorder care within 50 miles and none within 5', async () => {
    const request = buildCareRequest({ ...getCoordinates('79843'), concerns: ['eatingDisorders'] });
    expect((await search({ ...request, radiusMi: 5 })).listings).toEqual([]);
    expect((await search({ ...request, radiusMi: 50 })).listings[0].matchedConcerns).toEqual([
      'eatingDisorders',
    ]);
  });

  it('give 59501 no urgent listing', async () => {
    expect(await search(buildUrgentRequest(getCoordinates('59501')))).toMatchObject({
      listings: [],
      partial: false,
    });
  });

  it('use only fictional phone numbers', async () => {
    const responses = [await search(buildUrgentRequest()), await search(buildCareRequest())];
    const phones = responses.flatMap(({ listings }) => listings.map((listing) => listing.phone.slice(0, -2)));
    expect(new Set(phones)).toEqual(new Set(['+180855501']));
  });
});

describe('with warm caches', () => {
  beforeAll(() => search(buildCareRequest()));

  it('stopped mode drops app requests and still serves /dev/mode', async () => {
    await client.put('/dev/mode', { mode: 'stopped' });
    await expect(search(buildCareRequest())).rejects.toMatchObject({ code: 'ECONNRESET' });
    await expect(client.get('/bundle/manifest.json')).rejects.toMatchObject({ code: 'ECONNRESET' });
    expect((await client.get('/dev/mode')).data).toEqual({ mode: 'stopped', dataLabel: 'Sample listings' });
  });

  it('slow mode holds a search until the client times out', async () => {
    stubServer.setMode('slow');
    await expect(search(buildCareRequest(), { timeout: 500 })).rejects.toMatchObject({
      code: 'ECONNABORTED',
    });
  });

  it('partial mode returns only locator listings, and normal mode recovers', async () => {
    stubServer.setMode('partial');
    const { partial, listings } = await search(buildCareRequest());
    expect([partial, new Set(listings.map((listing) => listing.source))]).toEqual([
      true,
      new Set(['locator']),
    ]);

    stubServer.setMode('normal');
    expect((await search(buildCareRequest())).partial).toBe(false);
  });
});

it.each([
  ['newerBundle', true],
  ['malformedBundle', false],
])('%s mode publishes a higher version whose validity is %s', async (mode, isValid) => {
  stubServer.setMode(mode);
  const manifest = (await client.get('/bundle/manifest.json')).data;
  const bundle = (await client.get('/bundle/directory-bundle.json')).data;

  expect(manifest.version).toBeGreaterThan(directoryBundle.version);
  expect([bundle.version, directoryBundleSchema.safeParse(bundle).success]).toEqual([
    manifest.version,
    isValid,
  ]);
});

it('rejects an unknown mode', async () => {
  await expect(client.put('/dev/mode', { mode: 'unknown' })).rejects.toMatchObject({ status: 400 });
});

it('records the requests of the app', async () => {
  await search(buildUrgentRequest());
  expect(stubServer.requests.at(-1)).toMatchObject({
    method: 'POST',
    url: '/search',
    body: buildUrgentRequest(),
  });
});

it("allows the browser preview's cross-origin request headers", async () => {
  const { headers } = await client.options('/search', {
    headers: {
      Origin: 'http://localhost:8081',
      'Access-Control-Request-Method': 'POST',
      'Access-Control-Request-Headers': 'cache-control,content-type',
    },
  });
  expect(headers).toMatchObject({
    'access-control-allow-origin': '*',
    'access-control-allow-headers': 'cache-control,content-type',
  });
});

it('replays a recorded locator response', async () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'locator-data-'));
  const locatorDataPath = path.join(directory, 'response.json');
  writeFileSync(
    locatorDataPath,
    JSON.stringify({ rows: [buildRow({ name1: 'Recorded', labels: { EMS: WALK_IN } })] }),
  );
  const replayServer = await startStubServer({ locatorDataPath });
  try {
    expect(getNames(await search(buildUrgentRequest(), { baseURL: replayServer.url }))).toEqual(['Recorded']);
  } finally {
    await replayServer.close();
    rmSync(directory, { recursive: true });
  }
});
