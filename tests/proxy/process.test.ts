import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import {
  buildCareRequest,
  buildRecord,
  buildRow,
  buildUrgentRequest,
  getCoordinates,
  serveRecords,
  serveRows,
  WALK_IN,
} from './support/builders';
import { startRecordingStub } from './support/testProxy';

let outputDirectory;
let locatorStub;
let registerStub;
let proxyProcess;

beforeAll(() => {
  // Outside the repository, where the build cannot resolve node_modules.
  outputDirectory = mkdtempSync(path.join(tmpdir(), 'proxy-build-'));
  execFileSync('npm', ['run', 'build:proxy', '--', path.join(outputDirectory, 'proxy.cjs')]);
});
afterAll(() => rmSync(outputDirectory, { recursive: true }));

beforeEach(async () => {
  locatorStub = await startRecordingStub(
    serveRows([buildRow({ name1: 'Facility', labels: { EMS: WALK_IN } })]),
  );
  registerStub = await startRecordingStub(serveRecords([buildRecord()]));
});
afterEach(async () => {
  proxyProcess.kill('SIGKILL');
  await Promise.all([locatorStub.stop(), registerStub.stop()]);
});

function spawnProxy(environment = {}) {
  const env = {
    HOST: '127.0.0.1',
    PORT: '0',
    LOCATOR_URL: locatorStub.url,
    REGISTER_URL: registerStub.url,
    ...environment,
  };
  proxyProcess = spawn(process.execPath, ['proxy.cjs'], { cwd: outputDirectory, env });
  const lines = [];
  const stdout = createInterface({ input: proxyProcess.stdout }).on('line', (line) => lines.push(line));
  createInterface({ input: proxyProcess.stderr }).on('line', (line) => lines.push(line));
  return { lines, stdout, exit: once(proxyProcess, 'close') };
}

async function startProxy(environment) {
  const proxy = spawnProxy(environment);
  const [firstLine] = await once(proxy.stdout, 'line');
  const [url] = firstLine.match(/http:\/\/127\.0\.0\.1:\d+/);
  const search = (body) =>
    fetch(`${url}/search`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', 'X-Forwarded-For': '203.0.113.7' },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
  return { ...proxy, url, search };
}

it('runs the build with only Node and searches both sources', async () => {
  const proxy = await startProxy();
  const response = await proxy.search(buildCareRequest());
  expect(await response.json()).toMatchObject({
    partial: false,
    listings: [{ name: 'Maya Sample' }, { name: 'Facility' }],
  });
});

it('exits with status 1 and names an invalid setting', async () => {
  const proxy = spawnProxy({ RATE_LIMIT_PER_MINUTE: 'many' });
  expect(await proxy.exit).toEqual([1, null]);
  expect(proxy.lines.join('\n')).toContain('RATE_LIMIT_PER_MINUTE');
});

it('on SIGTERM answers the search in progress, cancels source requests and exits with status 0', async () => {
  locatorStub.handler = () => {};
  const proxy = await startProxy();
  const healthyHandler = registerStub.handler;
  const heldRequests = [];
  const firstRequest = new Promise((resolve) => {
    registerStub.handler = (...request) => resolve(heldRequests.push(request));
  });
  const pendingResponse = proxy.search(buildCareRequest({ providerTypes: ['therapist'] }));
  await firstRequest;

  proxyProcess.kill('SIGTERM');
  await once(proxy.stdout, 'line');
  registerStub.handler = healthyHandler;
  heldRequests.forEach((request) => healthyHandler(...request));

  const response = await pendingResponse;
  expect(await response.json()).toMatchObject({ listings: [{ name: 'Maya Sample' }] });
  expect(response.headers.get('Connection')).toBe('close');
  expect(await proxy.exit).toEqual([0, null]);
});

it('writes no body, coordinates, ZIP, client address or upstream URL to its output', async () => {
  const proxy = await startProxy({ TRUST_PROXY: '127.0.0.1', RATE_LIMIT_PER_MINUTE: '6' });
  const request = buildCareRequest({
    concerns: ['ptsd'],
    payments: ['medicaid'],
    lat: 21.311,
    lon: -157.846,
  });
  const statuses = [];
  const recordStatus = async (response) => statuses.push((await response).status);

  await recordStatus(proxy.search(request));
  await recordStatus(proxy.search(buildUrgentRequest({ situations: ['overdose'] })));
  await recordStatus(proxy.search({ ...request, radiusMi: 96813 }));
  await recordStatus(proxy.search({ ...request, note: 'ptsd '.repeat(1000) }));
  await recordStatus(proxy.search(JSON.stringify(request).slice(0, -1)));
  registerStub.handler = (params, response) => response.writeHead(500).end(`Failed: ${params}`);
  await recordStatus(proxy.search({ ...request, ...getCoordinates('80202') }));
  await recordStatus(proxy.search(request));
  await recordStatus(fetch(`${proxy.url}/search?zip=96813&concern=ptsd`));
  await once(connect(new URL(proxy.url).port, '127.0.0.1').end('ptsd 96813\r\n\r\n').resume(), 'close');
  proxyProcess.kill('SIGTERM');
  await proxy.exit;

  expect(statuses).toEqual([200, 200, 400, 413, 400, 503, 429, 404]);
  // The first line holds the proxy's own address.
  const entries = proxy.lines.slice(1).map((line) => JSON.parse(line));
  expect(entries.filter((entry) => 'status' in entry).map((entry) => entry.status)).toEqual(statuses);
  const fieldNames = new Set(entries.flatMap(Object.keys));
  expect(fieldNames).toEqual(
    new Set([
      'level',
      'time',
      'msg',
      'route',
      'status',
      'durationMs',
      'source',
      'region',
      'facilityCount',
      'reason',
    ]),
  );
  expect(JSON.stringify(entries.map(({ time, durationMs, ...textFields }) => textFields))).not.toMatch(
    /ptsd|overdose|medicaid|21\.3|157\.8|968|802|203\.0\.113|127\.0\.0\.1|http/,
  );
});
