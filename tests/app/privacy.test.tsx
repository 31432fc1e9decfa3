import { Socket } from 'node:net';
import { fireEvent, screen } from '@testing-library/react-native';
import { getBuiltInBundle } from '@/services/bundle/builtInBundle';
import {
  advanceTime,
  launchApp,
  pressButton,
  pressOption,
  runAction,
  setUpApp,
  waitUntil,
} from '@/tests/support/app';
import { device } from '@/tests/support/device';
import {
  chooseConcern,
  completeUrgentSteps,
  getCardNames,
  openCard,
  submitCareSearch,
  waitForListings,
} from '@/tests/support/flows';
import { readStorage, readStoredItems } from '@/tests/support/storage';
import { setUpStubServer } from '@/tests/support/stubServerProcess';

const SNAPSHOT_FIELDS = `address dataDate directionsAddress id kind languages lat lon name payments phone
  phoneExtension restrictions services source stateCode`.split(/\s+/);

const stubServer = setUpStubServer();
setUpApp(stubServer);

// `Socket` is shared with the worker's other test files.
afterAll(() => jest.restoreAllMocks());

async function saveFirstListing() {
  await waitForListings();
  await openCard(getCardNames('listing-card')[0]);
  await pressButton('Save');
}

async function runWholeSession() {
  await stubServer.setMode('newerBundle');
  await launchApp('/urgent');
  await waitUntil(() => device.fileStorage.files.size > 0);
  await completeUrgentSteps({ situation: 'selfHarm', forWhom: 'other', flags: ['lgbtq'] });
  await pressButton('Use my location');
  await saveFirstListing();

  await launchApp('/care');
  await chooseConcern('ptsd');
  await submitCareSearch('96720');
  await saveFirstListing();

  await launchApp('/saved');
  await runAction(() => fireEvent.changeText(screen.getAllByLabelText(/^Private note/)[0], 'call Monday'));
  await pressButton('Back');
  await pressButton('Language');
  await pressOption('radio', /^Español/);
  // NetInfo's default reachability check repeats every 60 s.
  await advanceTime(61_000);
}

// The test setup fails any test that logs, which covers the logs of this session too.
it('keeps no search data and contacts only the proxy during a whole session', async () => {
  const sendFetch = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Unexpected fetch'));
  const connectSocket = jest.spyOn(Socket.prototype, 'connect');
  await runWholeSession();

  const items = await readStoredItems();
  expect(items).toHaveLength(2);
  expect(Object.keys(await readStorage()).sort()).toEqual(
    [
      'bundle/copy',
      'settings/bundleVersion',
      'settings/uiLanguage',
      ...items.map(({ id }) => `saved/${id}`),
    ].sort(),
  );
  for (const item of items) {
    expect(Object.keys(item).sort()).toEqual(['id', 'note', 'refType', 'savedAt', 'snapshot']);
    expect(Object.keys(item.snapshot).sort()).toEqual(SNAPSHOT_FIELDS);
  }
  expect(JSON.stringify(items)).not.toMatch(/selfHarm|lgbtq|ptsd|21\.307,|-157\.858,/);

  const bundle = { ...getBuiltInBundle(), version: getBuiltInBundle().version + 1 };
  const storedBundles = [...device.fileStorage.files.values(), (await readStorage())['bundle/copy']];
  expect(storedBundles.map((json) => JSON.parse(json))).toEqual(Array(2).fill({ formatVersion: 1, bundle }));

  const hosts = connectSocket.mock.calls.map(([[{ host, port }]]) => `http://${host}:${port}`);
  expect(new Set(hosts)).toEqual(new Set([stubServer.url]));
  expect(sendFetch).not.toHaveBeenCalled();

  const requests = await stubServer.takeRequests();
  expect(new Set(requests.map(({ url, headers }) => `${url} ${headers['cache-control']}`))).toEqual(
    new Set(['/search no-store', '/bundle/manifest.json no-store', '/bundle/directory-bundle.json no-store']),
  );
});
