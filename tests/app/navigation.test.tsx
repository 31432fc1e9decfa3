import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { getBuiltInBundle } from '@/services/bundle/builtInBundle';
import {
  emitDeviceEvent,
  getButton,
  getHeading,
  launchApp,
  pressButton,
  pressOption,
  runAction,
  setUpApp,
  t,
} from '@/tests/support/app';
import { device } from '@/tests/support/device';
import {
  chooseConcern,
  completeUrgentSteps,
  enterLocation,
  expectWorkingCrisisBar,
  getCrisisBar,
  getLocationField,
  HONOLULU_ZIP,
  openCarePreferences,
  searchCare,
  searchNearby,
  waitForListings,
} from '@/tests/support/flows';
import { setUpScriptedProxy } from '@/tests/support/scriptedProxy';

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { version: '1.2.3' } },
}));

setUpApp(setUpScriptedProxy());

function pressTwice(name) {
  const button = getButton(name);
  return runAction(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

/** Goes back without the app's Back button: by Android's hardware button, or by the swipe on iOS. */
function goBackWithSystemControl() {
  if (Platform.OS === 'android') return emitDeviceEvent('hardwareBackPress');
  const topScreen = screen.UNSAFE_getAllByType('RNSScreen').at(-1);
  return runAction(() => fireEvent(topScreen, 'dismissed', { nativeEvent: { dismissCount: 1 } }));
}

describe('the search criteria', () => {
  it.each([
    ['Back', () => pressButton('Back')],
    ["the system's back control", goBackWithSystemControl],
  ])('are cleared when the user leaves the urgent results by %s', async (_control, goBack) => {
    await searchNearby({ forWhom: 'other', flags: ['veteran'] });
    await waitForListings();
    await goBack();
    await pressButton('Panic');

    expect(screen.getByRole('radio', { name: 'Me' })).toBeChecked();
    expect(screen.queryAllByRole('checkbox', { checked: true })).toHaveLength(0);
    await pressButton('Next');
    expect(getLocationField()).toHaveDisplayValue('');
  });

  it('are cleared when the user leaves the care results', async () => {
    await searchCare();
    await waitForListings();
    await pressButton('Back');

    expect(screen.queryAllByRole('checkbox', { checked: true })).toHaveLength(0);
    await chooseConcern();
    expect(getLocationField()).toHaveDisplayValue('');
  });

  it('are kept between the steps of a path, and cleared when it is abandoned', async () => {
    await openCarePreferences();
    await enterLocation(HONOLULU_ZIP);
    await pressButton('Back');
    expect(screen.getByRole('checkbox', { name: 'Anxiety' })).toBeChecked();

    await pressButton('Back');
    await pressButton(t('home.careTitle'));
    await chooseConcern();
    expect(getLocationField()).toHaveDisplayValue('');
  });

  it('are cleared when the urgent path is abandoned', async () => {
    await launchApp('/urgent');
    await pressButton('Panic');
    await pressOption('checkbox', 'LGBTQ+');
    await pressButton('Back');
    await pressButton('Back');
    await pressButton(t('home.urgentTitle'));
    await pressButton('Panic');

    expect(screen.getByRole('checkbox', { name: 'LGBTQ+' })).not.toBeChecked();
  });
});

describe('a deep link', () => {
  it.each([
    ['/urgent/who', 'situation.title'],
    ['/urgent/results', 'situation.title'],
    ['/care/preferences', 'concern.title'],
    ['/care/results', 'concern.title'],
    ['/care/edit', 'concern.title'],
    ['/lines/unknown', 'line.removedTitle'],
    ['/unknown', 'notFound.title'],
  ])('to %s shows %s above Home, with the crisis bar', async (path, titleKey) => {
    await launchApp(path);
    expect(getHeading(t(titleKey))).toBeOnTheScreen();
    await expectWorkingCrisisBar();

    await pressButton('Back');
    expect(getHeading(t('home.title'))).toBeOnTheScreen();
  });

  it('to the listing detail shows Home', async () => {
    await launchApp('/listing');

    expect(getHeading(t('home.title'))).toBeOnTheScreen();
  });

  it('to a later step of the running app leads through the path to its results', async () => {
    await launchApp();
    await emitDeviceEvent('url', { url: 'nearlight://urgent/results' });
    await completeUrgentSteps();

    expect(getHeading(t('urgent.title'))).toBeOnTheScreen();
  });
});

it('leads from the not-found screen to Home', async () => {
  await launchApp('/unknown');
  await pressButton(t('notFound.goHome'));

  expect(getHeading(t('home.title'))).toBeOnTheScreen();
});

describe('a double tap', () => {
  it('on a tile navigates once', async () => {
    await launchApp();
    await pressTwice(t('home.urgentTitle'));
    await pressButton('Back');

    expect(getHeading(t('home.title'))).toBeOnTheScreen();
  });

  it('on Back goes back one step', async () => {
    await openCarePreferences();
    await pressTwice('Back');

    expect(getHeading(t('concern.title'))).toBeOnTheScreen();
  });
});

it("closes a call's fallback on navigation", async () => {
  await launchApp();
  await pressButton('Call 9 8 8', getCrisisBar());
  await pressButton('About');

  expect(screen.queryByTestId('feedback-panel')).toBeNull();
});

it('shows the sources, privacy statement, disclaimer and versions on About, offline', async () => {
  device.isConnected = false;
  await launchApp('/about');

  for (const topic of [
    'subtitle',
    'directory',
    'device',
    'server',
    'federalSources',
    'locator',
    'register',
    'geography',
    'translations',
  ]) {
    expect(screen.getByText(t(`about.${topic}`))).toBeOnTheScreen();
  }
  expect(screen.getByText('App version 1.2.3')).toBeOnTheScreen();
  expect(
    screen.getByText(new RegExp(`version ${getBuiltInBundle().version} · \\w{3} \\d+, \\d{4}$`)),
  ).toBeOnTheScreen();
});
