import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { writeSavedItem } from '@/services/saved/savedItemStorage';
import {
  advanceTime,
  emitDeviceEvent,
  getButton,
  launchApp,
  pressButton,
  pressOption,
  runAction,
  setUpApp,
  t,
} from '@/tests/support/app';
import { createSavedListing } from '@/tests/support/builders';
import { PHONE_SCREEN, setScreen } from '@/tests/support/device';
import {
  expectWorkingCrisisBar,
  openCard,
  openCarePreferences,
  openUrgentResults,
  searchCare,
  searchNearby,
  waitForListings,
} from '@/tests/support/flows';
import { setUpScriptedProxy } from '@/tests/support/scriptedProxy';

const TRANSITION_MS = 500;
const UNSPELLED_NUMBER_PATTERN = /\b(988|911|711)\b|\d{3}-\d{4}/;

const SCREENS = {
  home: () => launchApp(),
  situation: () => launchApp('/urgent'),
  who: () => launchApp('/urgent').then(() => pressButton('Possible overdose')),
  urgentResults: () => searchNearby({ forWhom: 'other' }).then(waitForListings),
  concern: () => launchApp('/care'),
  preferences: () => openCarePreferences(),
  careResults: () => searchCare().then(waitForListings),
  listingDetail: () => launchApp('/saved').then(() => openCard('Sample Center')),
  lineDetail: () => launchApp('/lines/988-lifeline'),
  saved: () => launchApp('/saved'),
  language: () => launchApp('/language'),
  languageHelp: () => launchApp('/language-help'),
  about: () => launchApp('/about'),
};

setUpApp(setUpScriptedProxy());

function findHostElements(isMatch) {
  return screen.UNSAFE_root.findAll((element) => typeof element.type === 'string' && isMatch(element));
}

/** Returns the name of each pressable or editable element that lacks a role, a spoken name or a state. */
function findFaultyControls() {
  return findHostElements(({ type, props }) => type === 'TextInput' || (props.accessible && props.onClick))
    .filter(({ type, props: { role, accessibilityLabel: name, accessibilityState: state } }) => {
      const lacksState = ['checkbox', 'radio'].includes(role) && typeof state.checked !== 'boolean';
      return (type !== 'TextInput' && !role) || !name || UNSPELLED_NUMBER_PATTERN.test(name) || lacksState;
    })
    .filter((element) => !isHiddenFromAccessibility(element))
    .map(({ props }) => String(props.accessibilityLabel));
}

function getParentStyle({ parent }) {
  return typeof parent.type === 'string' ? StyleSheet.flatten(parent.props.style) : getParentStyle(parent);
}

function getFocusedView() {
  const [view, eventType] = AccessibilityInfo.sendAccessibilityEvent.mock.lastCall;
  expect(eventType).toBe('focus');
  return view;
}

it.each(Object.keys(SCREENS))(
  '%s focuses its title, names each control and has the crisis bar',
  async (name) => {
    await writeSavedItem(createSavedListing());
    await SCREENS[name]();
    await advanceTime(TRANSITION_MS);

    expect(screen.getAllByRole('heading')[0]).toHaveAccessibleName(getFocusedView().props['aria-label']);
    expect(findFaultyControls()).toEqual([]);
    expect(screen.getAllByRole('button')[0]).toHaveAccessibleName(
      name === 'home' ? t('home.urgentTitle') : 'Back',
    );
    await expectWorkingCrisisBar();
  },
);

it('moves the focus to Nearby today from the header shortcut', async () => {
  await openUrgentResults();
  await pressButton('Nearby today');

  expect(getFocusedView().props.children.props.children).toBe('Nearby today');
});

it('remeasures text and keeps selections when the font scale changes', async () => {
  await launchApp('/care');
  await pressOption('checkbox', 'Grief');
  const previousText = screen.getByText('Grief');
  await runAction(() => setScreen({ ...PHONE_SCREEN, fontScale: 2 }));

  expect(screen.getByText('Grief') === previousText).toBe(false);
  expect(screen.getByRole('checkbox', { name: 'Grief' })).toBeChecked();
});

it('stacks the buttons of a card at 200% font scale', async () => {
  const getRowDirection = () => getParentStyle(getButton('Directions: Sample Center')).flexDirection;
  await writeSavedItem(createSavedListing());
  await launchApp('/saved');
  expect(getRowDirection()).toBe('row');

  await runAction(() => setScreen({ ...PHONE_SCREEN, fontScale: 2 }));
  expect(getRowDirection()).toBeUndefined();
});

it.each([
  ['the urgent results', openUrgentResults],
  ['the preferences', openCarePreferences],
])(
  'keeps the crisis bar above the keyboard on %s, where the first tap counts',
  async (_screen, openScreen) => {
    const keyboardHeight = 300;
    const endCoordinates = {
      screenX: 0,
      screenY: PHONE_SCREEN.height - keyboardHeight,
      height: keyboardHeight,
    };
    await openScreen();
    const [shell] = findHostElements(({ props }) => StyleSheet.flatten(props.style)?.direction);
    await runAction(() =>
      shell.props.onLayout({ persist() {}, nativeEvent: { layout: { y: 0, ...PHONE_SCREEN } } }),
    );
    await emitDeviceEvent('keyboardWillShow', { endCoordinates });
    await emitDeviceEvent('keyboardDidShow', { endCoordinates });

    expect(shell).toHaveStyle({ paddingBottom: keyboardHeight });
    expect(shell).toContainElement(screen.getByTestId('crisis-bar'));
    const scrollViews = findHostElements(({ type }) => type === 'RCTScrollView');
    expect(new Set(scrollViews.map(({ props }) => props.keyboardShouldPersistTaps))).toEqual(
      new Set(['handled']),
    );
    await expectWorkingCrisisBar();
    await emitDeviceEvent('keyboardDidHide', { endCoordinates });
  },
);
