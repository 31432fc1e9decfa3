import { once } from 'node:events';
import { createServer } from 'node:http';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { REQUEST_TIMEOUT_MS } from '../httpClient';
import { getBuiltInBundle } from './builtInBundle';
import { loadActiveBundle, storeBundle } from './bundleStorage';
import { downloadNewerBundle } from './bundleUpdate';
import { createBundle, createLifeline, createLine } from '@/domain/lines/__fixtures__/bundle';
import { createMemoryFileStorage } from '@/tests/support/memoryFileStorage';

const MANIFEST_PATH = '/bundle/manifest.json';
const BUNDLE_PATH = '/bundle/directory-bundle.json';
const HTML = '<!doctype html><title>Sign in to Wi-Fi</title>';

const previousBundle = createBundle({ version: getBuiltInBundle().version + 1 });
const publishedBundle = createBundle({ version: previousBundle.version + 1 });

let server, proxyUrl, fileStorage, responses, requestedPaths;

function serializeBundle(overrides = {}) {
  return JSON.stringify({ ...publishedBundle, ...overrides });
}

function serializeWithLine(overrides) {
  return serializeBundle({ lines: [createLifeline(), createLine(overrides)] });
}

function serializeWithByteCount(byteCount) {
  return serializeBundle().padEnd(byteCount);
}

function sendServerError(response) {
  response.writeHead(500).end(serializeBundle());
}

function download() {
  return downloadNewerBundle({ proxyUrl, fileStorage, activeVersion: previousBundle.version });
}

async function expectPreviousBundleKept() {
  expect(await download()).toBeNull();
  expect(await loadActiveBundle(fileStorage)).toEqual(previousBundle);
}

beforeEach(async () => {
  await AsyncStorage.clear();
  fileStorage = createMemoryFileStorage();
  await storeBundle(fileStorage, previousBundle);
  requestedPaths = [];
  // Each response is a body or a function that writes one.
  responses = {
    [MANIFEST_PATH]: JSON.stringify({ version: publishedBundle.version }),
    [BUNDLE_PATH]: serializeBundle(),
  };
  server = createServer(({ url }, response) => {
    requestedPaths.push(url);
    return typeof responses[url] === 'function' ? responses[url](response) : response.end(responses[url]);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  proxyUrl = `http://127.0.0.1:${server.address().port}`;
});

afterEach(() => {
  jest.useRealTimers();
  server.close();
  server.closeAllConnections();
});

describe('downloadNewerBundle', () => {
  it('returns a newer bundle', async () => {
    expect(await download()).toEqual(publishedBundle);
  });

  it('stores a newer bundle for the next launch', async () => {
    await download();

    expect(await loadActiveBundle(fileStorage)).toEqual(publishedBundle);
  });

  it('ignores unknown fields', async () => {
    responses[BUNDLE_PATH] = serializeWithLine({ videoUrl: 'https://example.org/' });

    expect(await download()).toEqual(publishedBundle);
  });

  it('accepts a bundle of exactly 1 MB', async () => {
    responses[BUNDLE_PATH] = serializeWithByteCount(1_000_000);

    expect(await download()).toEqual(publishedBundle);
  });

  it('accepts a proxyUrl with a trailing slash', async () => {
    proxyUrl += '/';

    expect(await download()).toEqual(publishedBundle);
  });

  it('returns a newer bundle that cannot be stored', async () => {
    fileStorage.writeFile = () => Promise.reject(new Error('Disk is full'));
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('Disk is full'));

    expect(await download()).toEqual(publishedBundle);
  });

  it.each([
    ['the active version', JSON.stringify({ version: previousBundle.version })],
    ['an older version', JSON.stringify({ version: previousBundle.version - 1 })],
    ['a version that is not an integer', '{"version":"latest"}'],
    ['HTML', HTML],
    ['an empty body', ''],
    ['status 500', sendServerError],
  ])('requests no bundle when the manifest has %s', async (_name, response) => {
    responses[MANIFEST_PATH] = response;

    await expectPreviousBundleKept();
    expect(requestedPaths).toEqual([MANIFEST_PATH]);
  });

  it.each([
    ['is malformed', serializeBundle({ lines: 'none' })],
    ['is truncated', serializeBundle().slice(0, -20)],
    ['is HTML', HTML],
    ['is one byte over 1 MB', serializeWithByteCount(1_000_001)],
    ['is over 1 MB in bytes but not in characters', serializeBundle({ padding: '危'.repeat(400_000) })],
    ['is older than the active bundle', serializeBundle({ version: previousBundle.version - 1 })],
    ['has another version than the manifest', serializeBundle({ version: publishedBundle.version + 1 })],
    ['has an empty body', ''],
    ['has no lines', serializeBundle({ lines: [] })],
    ['lacks 988', serializeBundle({ lines: [createLine()] })],
    ['changes the number of 988', serializeBundle({ lines: [createLifeline({ phone: '+18005550100' })] })],
    ['has duplicate ids', serializeBundle({ lines: [createLifeline(), createLine(), createLine()] })],
    ['lacks an English string', serializeWithLine({ descriptionKey: 'missing.description' })],
    ['has a chat URL that is not https', serializeWithLine({ chatUrl: 'http://example.org/chat' })],
    ['has an undialable number', serializeWithLine({ phone: '555-0100' })],
    ['has status 500', sendServerError],
    ['loses its connection', (response) => response.write('{', () => response.destroy())],
  ])('keeps the previous bundle when the download %s', async (_name, response) => {
    responses[BUNDLE_PATH] = response;

    await expectPreviousBundleKept();
    expect(requestedPaths).toEqual([MANIFEST_PATH, BUNDLE_PATH]);
  });

  it('keeps the previous bundle when the connection is refused', async () => {
    await once(server.close(), 'close');

    await expectPreviousBundleKept();
  });

  it('keeps the previous bundle when the download stalls until the timeout', async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
    responses[BUNDLE_PATH] = (response) =>
      response.write('{', () => jest.advanceTimersByTime(REQUEST_TIMEOUT_MS));

    await expectPreviousBundleKept();
  });
});
