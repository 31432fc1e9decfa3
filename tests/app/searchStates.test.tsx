import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { searchResponseSchema } from '@/domain/listing';
import {
  advanceTime,
  emitDeviceEvent,
  getAnnouncements,
  getButton,
  pressButton,
  queryButton,
  setConnected,
  setUpApp,
  t,
  waitForText,
  waitUntil,
} from '@/tests/support/app';
import { createListing, createListings } from '@/tests/support/builders';
import { device } from '@/tests/support/device';
import {
  enterLocation,
  getCardNames,
  searchCare,
  searchNearby,
  waitForListings,
} from '@/tests/support/flows';
import {
  leavePending,
  respondWithPage,
  respondWithStatus,
  setUpScriptedProxy,
} from '@/tests/support/scriptedProxy';

const OFFLINE_MESSAGE = 'Nearby search needs a connection.';
const UNREACHABLE_MESSAGE = "Couldn't reach the directory. Try again.";
const PARTIAL_MESSAGE = 'One source is unavailable.';
const EMERGENCY_ROOM = 'Emergency room near me';

const proxy = setUpScriptedProxy();
setUpApp(proxy);

describe('a search', () => {
  it('announces that it is loading, then its result count', async () => {
    proxy.respond = leavePending;
    await searchNearby();
    await waitUntil(() => proxy.searches.length > 0);
    expect(screen.getByRole('progressbar', { name: 'Searching…' })).toBeOnTheScreen();

    respondWithPage(createListings(['A', 'B']))(proxy.searches[0].response);
    await waitForListings();
    expect(getAnnouncements().slice(-2)).toEqual(['Searching…', 'Results shown: 2']);
    expect(screen.getByText('Call ahead.')).toBeOnTheScreen();
  });

  it('shows the listings of the latest location when an earlier search answers last', async () => {
    const parseResponse = jest.spyOn(searchResponseSchema, 'parse');
    proxy.respond = leavePending;
    await searchNearby();
    await waitUntil(() => proxy.searches.length === 1);
    await enterLocation('78701');
    await waitUntil(() => proxy.searches.length === 2);

    respondWithPage(createListings(['Later']))(proxy.searches[1].response);
    await waitForListings();
    respondWithPage(createListings(['Earlier']))(proxy.searches[0].response);
    await waitUntil(() => parseResponse.mock.calls.length === 2);
    expect(getCardNames('listing-card')).toEqual(['Later']);
  });

  it.each([
    ['a captive portal', (response) => response.end('<!doctype html><title>Sign in</title>'), 'unreachable'],
    ['status 503', respondWithStatus(503), 'unreachable'],
    ['status 429', respondWithStatus(429), 'rateLimited'],
    ['a partial page without listings', respondWithPage([], { partial: true }), 'unreachable'],
  ])('shows an announced error, not an empty result, for %s', async (_cause, respond, failure) => {
    proxy.respond = respond;
    await searchCare();
    await waitForText(t(`search.${failure}`));

    expect(getAnnouncements()).toContain(t(`search.${failure}`));
    expect(getButton('Retry')).toBeOnTheScreen();
    expect(screen.queryByText('No matches in this radius')).toBeNull();
  });

  it('fails within 10 s when the response arrives one byte a second', async () => {
    proxy.respond = (response) => response.write(' ');
    await searchNearby();
    await waitUntil(() => proxy.searches.length > 0);
    for (let second = 0; second < 9; second++) {
      await advanceTime(1000);
      proxy.searches[0].response.write(' ');
    }
    await advanceTime(900);

    expect(await waitForText(UNREACHABLE_MESSAGE)).toBeOnTheScreen();
    expect(getButton(EMERGENCY_ROOM)).toBeOnTheScreen();
  });

  it('shows the available listings and a notice when a source is unavailable', async () => {
    proxy.respond = respondWithPage(createListings(['A']), { partial: true });
    await searchCare();
    await waitForText(PARTIAL_MESSAGE);

    expect(getCardNames('listing-card')).toEqual(['A']);
  });
});

describe('a search without a connection', () => {
  beforeEach(() => {
    device.isConnected = false;
  });

  it('sends nothing, and runs when the connection returns', async () => {
    await searchCare();
    expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
    expect(proxy.requestedUrls).toEqual([]);

    await setConnected(true);
    expect(await waitForListings()).toHaveLength(1);
  });

  it('is sent by Retry although the device still reports offline', async () => {
    await searchNearby();
    await pressButton('Retry');

    expect(await waitForListings()).toHaveLength(1);
    expect(screen.queryByText(OFFLINE_MESSAGE)).toBeNull();
  });

  it('runs on return to the foreground when the offline state was stale', async () => {
    await searchNearby();
    device.isConnected = true;
    await emitDeviceEvent('appStateChange', 'active');

    expect(await waitForListings()).toHaveLength(1);
  });

  it('runs when the connection state is unknown, and keeps its listings when it drops', async () => {
    device.isConnected = null;
    await searchCare();
    await waitForListings();
    await setConnected(false);

    expect(getCardNames('listing-card')).toEqual(['Sample Center']);
  });
});

describe('the nearby section', () => {
  it('offers 988 and an emergency room search when it is empty', async () => {
    proxy.respond = respondWithPage([]);
    await searchNearby();
    await waitForText(t('urgent.emptyTitle', { miles: 50 }));
    await pressButton(EMERGENCY_ROOM);

    const mapsUrl = Platform.select({ ios: 'https://maps.apple.com/', android: 'geo:0,0' });
    expect(device.openUrl).toHaveBeenCalledWith(`${mapsUrl}?q=emergency%20room`);
    expect(screen.getAllByRole('button', { name: 'Call 9 8 8' })).toHaveLength(2);
  });

  it.each([
    [[], true],
    [['veteran'], false],
  ])(
    'with a veterans-only listing and flags %j has the emergency room action: %s',
    async (flags, isExpected) => {
      proxy.respond = respondWithPage([createListing({ restrictions: ['veteransOnly'] })]);
      await searchNearby({ flags });
      await waitForText('Veterans only');

      expect(queryButton(EMERGENCY_ROOM) !== null).toBe(isExpected);
    },
  );
});

it('keeps its listings when the next page fails, and appends that page on Retry', async () => {
  proxy.respond = respondWithPage(createListings(['A', 'B']), { hasMore: true });
  await searchCare();
  await waitForListings();

  proxy.respond = leavePending;
  await pressButton('Show more');
  await waitUntil(() => proxy.searches.length === 2);
  expect(screen.getByRole('progressbar')).toBeOnTheScreen();

  respondWithStatus(503)(proxy.searches[1].response);
  await waitForText(UNREACHABLE_MESSAGE);
  expect(getCardNames('listing-card')).toEqual(['A', 'B']);

  proxy.respond = respondWithPage(createListings(['B', 'C']), { page: 2 });
  await pressButton('Retry');
  await waitForText('End of the list');
  expect(getCardNames('listing-card')).toEqual(['A', 'B', 'C']);
  expect(proxy.searches.map(({ body }) => body.page)).toEqual([1, 2, 2]);
});
