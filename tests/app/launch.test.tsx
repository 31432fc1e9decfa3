import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import * as tableLoaders from '@/domain/geo/tableLoaders';
import { createLifeline } from '@/domain/lines/__fixtures__/bundle';
import * as locales from '@/locales';
import { i18n } from '@/services/i18n';
import {
  advanceTime,
  emitDeviceEvent,
  getButton,
  getHeading,
  launchApp,
  pressButton,
  setUpApp,
  t,
} from '@/tests/support/app';
import { device } from '@/tests/support/device';
import {
  completeUrgentSteps,
  expectWorkingCrisisBar,
  getBuiltInLineName,
  getCardNames,
  installLines,
} from '@/tests/support/flows';
import { leavePending, setUpScriptedProxy } from '@/tests/support/scriptedProxy';
import { failStorage, hangStorage, READ_METHODS, WRITE_METHODS } from '@/tests/support/storage';

const LAUNCH_TIMEOUT_MS = 2000;
const RENDER_ERROR_MESSAGE = 'Simulated render failure';

jest.mock('@/domain/geo/tableLoaders');

const proxy = setUpScriptedProxy();
setUpApp(proxy);

async function corruptStoredBundle() {
  await installLines([createLifeline()]);
  const { files } = device.fileStorage;
  for (const [fileName, json] of files) files.set(fileName, json.slice(0, 100));
  await AsyncStorage.setItem('bundle/copy', '\0');
}

describe('the first screen', () => {
  it('waits for no request and loads no geo table', async () => {
    proxy.respondToBundleRequest = leavePending;
    await launchApp();

    expect(getHeading(t('home.title'))).toBeOnTheScreen();
    const { loadZipTable, loadCityTable, loadBoundaryTable, loadLargestCityIndexes } = tableLoaders;
    for (const loadTable of [loadZipTable, loadCityTable, loadBoundaryTable, loadLargestCityIndexes]) {
      expect(loadTable).not.toHaveBeenCalled();
    }
  });

  it('loads only the active and the fallback locale', async () => {
    const loadLocaleModule = jest.spyOn(locales, 'loadLocaleModule');
    device.languageTags = ['ko-KR'];
    await launchApp();

    expect(new Set(loadLocaleModule.mock.calls.flat())).toEqual(new Set(['ko']));
    expect(Object.keys(i18n.store.data)).toEqual(['en', 'ko']);
  });

  it('uses the system font when the fonts fail', async () => {
    device.loadFonts.mockRejectedValue(new Error('Font is unreadable'));
    device.areFontsLoaded = false;
    await launchApp();

    const { fontFamily, fontWeight } = StyleSheet.flatten(screen.getByText(t('home.title')).props.style);
    expect({ fontFamily, fontWeight }).toEqual({ fontFamily: undefined, fontWeight: '700' });
    await expectWorkingCrisisBar();
  });
});

it.each([
  ['storage rejects', () => failStorage([...READ_METHODS, ...WRITE_METHODS])],
  ['storage hangs', () => hangStorage([...READ_METHODS, ...WRITE_METHODS])],
  ['the fonts hang', () => device.loadFonts.mockReturnValue(new Promise(() => undefined))],
  ['the stored bundle is corrupt', corruptStoredBundle],
  ['the stored language is corrupt', () => AsyncStorage.setItem('settings/uiLanguage', '{')],
])('launches within 2 s with the crisis bar and the lines when %s', async (_fault, injectFault) => {
  await injectFault();
  await launchApp();
  await advanceTime(LAUNCH_TIMEOUT_MS);
  expect(device.hideSplashScreen).toHaveBeenCalled();
  await expectWorkingCrisisBar();

  await pressButton(t('home.urgentTitle'));
  await completeUrgentSteps();
  expect(getCardNames('line-card')).toContain(getBuiltInLineName('988-lifeline'));
});

describe("when a screen's render throws", () => {
  function throwRenderError() {
    throw new Error(RENDER_ERROR_MESSAGE);
  }

  const routeOverrides = { about: throwRenderError };
  let reportError;

  // React's development build reports each error that a boundary catches.
  beforeEach(() => {
    reportError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  });

  afterEach(() => {
    const reports = reportError.mock.calls.map((values) => values.join(' '));
    reportError.mockRestore();
    expect(reports.filter((report) => !report.includes(RENDER_ERROR_MESSAGE))).toEqual([]);
  });

  it('the crisis bar and Call 911 still work', async () => {
    await launchApp('/about', routeOverrides);

    expect(getHeading(t('crash.title'))).toBeOnTheScreen();
    expect(getButton('Call 9 1 1')).toBeOnTheScreen();
    expect(device.hideSplashScreen).toHaveBeenCalled();
    await expectWorkingCrisisBar();
  });

  it('Try again keeps the crisis bar when Home itself fails', async () => {
    await launchApp(null, { index: throwRenderError });
    await pressButton('Try again');

    expect(getHeading(t('crash.title'))).toBeOnTheScreen();
    await expectWorkingCrisisBar();
  });

  it.each([
    ['a deep link', () => launchApp('/about', routeOverrides)],
    [
      'a deep link into the running app',
      () => launchApp(null, routeOverrides).then(() => emitDeviceEvent('url', { url: 'nearlight://about' })),
    ],
    ['a tap', () => launchApp(null, routeOverrides).then(() => pressButton('About'))],
  ])('after %s, Try again leads to a working Home', async (_trigger, openBrokenScreen) => {
    await openBrokenScreen();
    await pressButton('Try again');
    await pressButton(t('home.urgentTitle'));

    expect(getHeading(t('situation.title'))).toBeOnTheScreen();
  });
});
