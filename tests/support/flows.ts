import { screen, within } from '@testing-library/react-native';
import { enterText, getButton, launchApp, pressButton, pressElement, pressOption, t, waitUntil } from './app';
import { device } from './device';
import { createBundle } from '@/domain/lines/__fixtures__/bundle';
import { getLineText } from '@/domain/lines/bundle';
import { getBuiltInBundle } from '@/services/bundle/builtInBundle';
import { storeBundle } from '@/services/bundle/bundleStorage';

export const HONOLULU_ZIP = '96813';

export function getCrisisBar() {
  return within(screen.getByTestId('crisis-bar'));
}

export function getFeedbackPanel() {
  return within(screen.getByTestId('feedback-panel'));
}

export function getLocationField() {
  return screen.getByLabelText(t('location.label'));
}

export function enterLocation(locationQuery) {
  return enterText(t('location.label'), locationQuery);
}

/** Returns the name on each card, in screen order. It is the first text of the first button. */
export function getCardNames(testID) {
  return screen
    .queryAllByTestId(testID)
    .map((card) => within(within(card).getAllByRole('button')[0]).getAllByText(/./)[0].props.children);
}

/** Returns the queries of each rendered listing card. */
export async function waitForListings() {
  await waitUntil(() => screen.queryAllByTestId('listing-card').length > 0);
  return screen.getAllByTestId('listing-card').map(within);
}

export function openCard(name) {
  return pressElement(screen.getAllByText(name)[0]);
}

export function getBuiltInLineName(lineId) {
  const bundle = getBuiltInBundle();
  const line = bundle.lines.find(({ id }) => id === lineId);
  return getLineText(bundle, line, 'en').name;
}

/** Stores a downloaded bundle of `lines`, each named by its id, so that a test is independent of curated data. */
export async function installLines(lines) {
  const names = Object.fromEntries(lines.map(({ id }) => [`${id}.name`, id]));
  const bundle = createBundle({
    version: getBuiltInBundle().version + 1,
    lines: lines.map((line) => ({ ...line, nameKey: `${line.id}.name` })),
    translations: {
      en: { ...names, 'sample.description': 'Sample support.', 'sample.eligibility': 'For sample callers.' },
    },
  });
  await storeBundle(device.fileStorage, bundle);
}

/** Goes from the first urgent step to the results. */
export async function completeUrgentSteps({ situation = 'suicidal', forWhom = 'self', flags = [] } = {}) {
  await pressButton(t(`situation.${situation}.title`));
  if (forWhom !== 'self') await pressOption('radio', t(`who.${forWhom}`));
  for (const flag of flags) await pressOption('checkbox', t(`who.${flag}`));
  await pressButton(t('common.next'));
}

export async function openUrgentResults(criteria) {
  await launchApp('/urgent');
  await completeUrgentSteps(criteria);
}

export async function searchNearby(criteria) {
  await openUrgentResults(criteria);
  await enterLocation(HONOLULU_ZIP);
}

/** Goes from the first care step to the preferences. */
export async function chooseConcern(concern = 'anxiety') {
  await pressOption('checkbox', t(`concerns.${concern}`));
  await pressButton(t('concern.nextWithCount', { total: 1 }));
}

export async function openCarePreferences(concern) {
  await launchApp('/care');
  await chooseConcern(concern);
}

export async function submitCareSearch(locationQuery = HONOLULU_ZIP) {
  await enterLocation(locationQuery);
  await pressButton(t('preferences.submit'));
}

export async function searchCare(concern) {
  await openCarePreferences(concern);
  await submitCareSearch();
}

export async function expectWorkingCrisisBar() {
  await pressButton('Call 9 8 8', getCrisisBar());
  expect(device.openUrl).toHaveBeenLastCalledWith('tel:988');
  expect(getButton('Text 9 8 8', getCrisisBar())).toBeOnTheScreen();
  expect(getButton('Chat with 9 8 8', getCrisisBar())).toBeOnTheScreen();
}
