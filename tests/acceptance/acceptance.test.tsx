import { screen } from '@testing-library/react-native';
import { I18nManager, StyleSheet } from 'react-native';
import { directoryBundleSchema } from '@/domain/lines/bundle';
import { loadLocaleModule } from '@/locales';
import { getBuiltInBundle } from '@/services/bundle/builtInBundle';
import {
  advanceTime,
  enterText,
  getButton,
  launchApp,
  pressButton,
  pressOption,
  setUpApp,
  waitForText,
  waitUntil,
} from '@/tests/support/app';
import { device } from '@/tests/support/device';
import {
  chooseConcern,
  completeUrgentSteps,
  enterLocation,
  getBuiltInLineName,
  getCardNames,
  getCrisisBar,
  getLocationField,
  HONOLULU_ZIP,
  openCard,
  openCarePreferences,
  openUrgentResults,
  searchCare,
  searchNearby,
  submitCareSearch,
  waitForListings,
} from '@/tests/support/flows';
import { getLayoutDirection } from '@/tests/support/layout';
import { readStorage, readStoredItems } from '@/tests/support/storage';
import { setUpStubServer } from '@/tests/support/stubServerProcess';

const UNREACHABLE_MESSAGE = "Couldn't reach the directory. Try again.";
const SOURCE_PATTERN = /^Source: (FindTreatment\.gov · Retrieved|NPI Registry · Updated) \w{3} \d+, \d{4}$/;

const stubServer = setUpStubServer();
setUpApp(stubServer);

async function takeSearches() {
  return (await stubServer.takeRequests()).filter(({ url }) => !url.startsWith('/bundle/'));
}

it('Acceptance check 01: crisis lines show offline', async () => {
  device.isConnected = false;
  await launchApp();
  await pressButton('I need help right now');
  await pressButton('Possible overdose');
  await pressOption('radio', 'Me');
  await pressButton('Next');

  expect(getCardNames('line-card').slice(0, 2)).toEqual(
    ['poison-help', '988-lifeline'].map(getBuiltInLineName),
  );
  expect(screen.getByText('Nearby search needs a connection.')).toBeOnTheScreen();
  expect(await stubServer.takeRequests()).toEqual([]);
});

it('Acceptance check 02: the crisis bar texts 988 from the preferences step', async () => {
  await openCarePreferences();
  await pressButton('Text 9 8 8', getCrisisBar());

  expect(device.openUrl.mock.calls).toEqual([['sms:988']]);
});

it('Acceptance check 03: the Hawaii line shows for a Hawaii ZIP and not for a Texas ZIP', async () => {
  await searchNearby();
  await waitForListings();
  expect(getCardNames('line-card')).toContain(getBuiltInLineName('hi-cares'));

  await enterLocation('78701');
  expect(getLocationField()).toHaveDisplayValue('Austin, TX 78701');
  expect(getCardNames('line-card')).not.toContain(getBuiltInLineName('hi-cares'));
});

it('Acceptance check 04: a search is a POST whose URL carries no criteria', async () => {
  await searchCare('ptsd');
  await waitForListings();

  expect(await takeSearches()).toMatchObject([
    { method: 'POST', url: '/search', body: { concerns: ['ptsd'] } },
  ]);
});

it('Acceptance check 05: a denied permission leads to the manual field', async () => {
  device.requestLocationPermission.mockResolvedValue({ granted: false });
  await openUrgentResults();
  await pressButton('Use my location');

  expect(screen.getByText('Location off — enter a ZIP or city.')).toBeOnTheScreen();
  await enterLocation(HONOLULU_ZIP);
  expect(await waitForListings()).not.toHaveLength(0);
  expect(device.requestLocationPermission).toHaveBeenCalledTimes(1);
});

it('Acceptance check 06: an empty search reruns at 50 miles', async () => {
  await openCarePreferences('eatingDisorders');
  await pressOption('radio', '5 mi');
  await submitCareSearch('79843');
  await waitForText('No matches in this radius');
  await pressButton('Widen to 50 miles');
  await waitForListings();

  expect((await takeSearches()).map(({ body }) => body.radiusMi)).toEqual([5, 50]);
});

it.each([
  ['care', searchCare],
  ['urgent', searchNearby],
])('Acceptance check 07: every %s card shows its source and data date', async (_path, runSearch) => {
  await runSearch();

  for (const card of await waitForListings()) expect(card.getByText(SOURCE_PATTERN)).toBeOnTheScreen();
});

it('Acceptance check 08: a listing is saved, annotated, edited and removed', async () => {
  await searchNearby();
  await waitForListings();
  const [name] = getCardNames('listing-card');
  await openCard(name);
  await pressButton('Save');
  await launchApp();
  await pressButton('Saved');

  await enterText(/^Private note/, 'call Monday');
  expect(await readStoredItems()).toMatchObject([{ note: 'call Monday', snapshot: { name } }]);
  await enterText(/^Private note/, 'call Tuesday');
  expect(await readStoredItems()).toMatchObject([{ note: 'call Tuesday' }]);
  await pressButton(/^Remove: /);
  expect(screen.getByText('Nothing saved yet.')).toBeOnTheScreen();
  expect(await readStoredItems()).toEqual([]);
});

it('Acceptance check 09: Arabic is right-to-left, with Back at the top right', async () => {
  const forceRtl = jest.spyOn(I18nManager, 'forceRTL');
  await launchApp('/language');
  await pressOption('radio', 'العربية');

  // The first child of a right-to-left row is at its right edge.
  const header = screen.getByTestId('screen-header');
  const backButton = getButton(loadLocaleModule('ar').translation.common.back);
  expect(getLayoutDirection(backButton)).toBe('rtl');
  expect(StyleSheet.flatten(header.props.style).flexDirection).toBe('row');
  expect(header).toContainElement(backButton);
  expect(screen.getAllByRole('button')[0]).toBe(backButton);
  expect(forceRtl).toHaveBeenLastCalledWith(true);
});

it('Acceptance check 10: nothing is prefilled after a force-quit', async () => {
  await searchCare('ptsd');
  await waitForListings();
  await launchApp();
  await pressButton("I'm looking for ongoing care");

  expect(screen.queryAllByRole('checkbox', { checked: true })).toEqual([]);
  await chooseConcern();
  expect(getLocationField()).toHaveDisplayValue('');
  expect(await readStorage()).toEqual({});
});

describe('Acceptance check 11: a proxy failure', () => {
  it('shows the error and a working Retry when the proxy is stopped', async () => {
    await stubServer.setMode('stopped');
    await searchNearby();
    await waitForText(UNREACHABLE_MESSAGE);

    await stubServer.setMode('normal');
    await pressButton('Retry');
    expect(await waitForListings()).not.toHaveLength(0);
  });

  it('shows the error and Retry within 10 s when the proxy does not answer', async () => {
    await stubServer.setMode('slow');
    await openUrgentResults();
    const deadline = Date.now() + 10_000;
    await enterLocation(HONOLULU_ZIP);
    await advanceTime(deadline - Date.now());

    expect(screen.getByText(UNREACHABLE_MESSAGE)).toBeOnTheScreen();
    expect(getButton('Retry')).toBeOnTheScreen();
  });
});

it('Acceptance check 12: a malformed bundle leaves the previous version and its lines', async () => {
  const previousVersionPattern = new RegExp(`^Crisis lines version ${getBuiltInBundle().version + 1} `);
  await stubServer.setMode('newerBundle');
  await launchApp('/about');
  await waitForText(previousVersionPattern);

  await stubServer.setMode('malformedBundle');
  const parseBundle = jest.spyOn(directoryBundleSchema, 'parse');
  await launchApp('/about');
  await waitUntil(() => parseBundle.mock.results.some(({ type }) => type === 'throw'));

  expect(screen.getByText(previousVersionPattern)).toBeOnTheScreen();
  await launchApp('/urgent');
  await completeUrgentSteps();
  expect(getCardNames('line-card')).toContain(getBuiltInLineName('988-lifeline'));
});
