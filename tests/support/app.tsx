// Runs the real routes and production services. Time is fake and moves only when a test moves it.
import { performance } from 'node:perf_hooks';
import { setTimeout as delay } from 'node:timers/promises';
import { act, cleanupAsync, fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { AccessibilityInfo, DeviceEventEmitter } from 'react-native';
import { START_TIME } from './builders';
import { device, emitNetworkState, resetDevice } from './device';
import { restoreStorage } from './storage';
import { ServicesContext } from '@/hooks/useServices';
import { deviceServices } from '@/services/appServices';
import { i18n } from '@/services/i18n';

const FRAME_MS = 16;
const POLL_INTERVAL_MS = 20;
const WAIT_TIMEOUT_MS = 20_000;

let activeProxy;

/** Translates into the app's current locale. */
export const t = (key, values) => i18n.t(key, values);

/** Gives each test of the calling file a fresh install that uses the server at `proxy.url`. */
export function setUpApp(proxy) {
  beforeEach(async () => {
    activeProxy = proxy;
    jest.useFakeTimers({ now: START_TIME, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
    jest.clearAllMocks();
    restoreStorage();
    await resetDevice();
  });

  afterEach(async () => {
    await cleanupAsync();
    jest.useRealTimers();
  });
}

/** Runs `action`, then the promises and renders that it causes, then one frame of timers. */
export async function runAction(action) {
  await act(async () => void action());
  await advanceTime(FRAME_MS);
}

export async function advanceTime(durationMs) {
  await act(async () => void jest.advanceTimersByTime(durationMs));
}

/** Lets real I/O run until `isMet` returns a truthy value or the wait times out. Fake time stands still. */
async function pollCondition(isMet) {
  const deadline = performance.now() + WAIT_TIMEOUT_MS;
  while (!isMet() && performance.now() < deadline) await act(() => delay(POLL_INTERVAL_MS));
}

export async function waitUntil(isMet) {
  await pollCondition(isMet);
  if (!isMet()) throw new Error(`Condition was not met: isMet=${isMet}`);
}

export async function waitForText(text) {
  await pollCondition(() => screen.queryByText(text));
  return screen.getByText(text);
}

/** Starts the app, after a force-quit when it is running. A `path` launches it by a deep link. */
export async function launchApp(path = null, routeOverrides = {}) {
  await cleanupAsync();
  await i18n.changeLanguage('en');
  device.launchUrl = path && `nearlight:/${path}`;
  emitNetworkState();
  render(
    <ServicesContext value={{ ...deviceServices, proxyUrl: activeProxy.url }}>
      <ExpoRoot context={getMockContext({ appDir: './app', overrides: routeOverrides })} />
    </ServicesContext>,
  );
  await advanceTime(FRAME_MS);
  await advanceTime(FRAME_MS);
}

export function getButton(name, container = screen) {
  return container.getByRole('button', { name });
}

export function queryButton(name, container = screen) {
  return container.queryByRole('button', { name });
}

export function getHeading(name) {
  return screen.getByRole('heading', { name });
}

export function pressElement(element) {
  return runAction(() => fireEvent.press(element));
}

export function pressButton(name, container = screen) {
  return pressElement(getButton(name, container));
}

export function pressOption(role, name) {
  return pressElement(screen.getByRole(role, { name }));
}

export function enterText(label, text) {
  return runAction(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

export function emitDeviceEvent(eventName, payload) {
  return runAction(() => DeviceEventEmitter.emit(eventName, payload));
}

export function setConnected(isConnected) {
  device.isConnected = isConnected;
  return runAction(emitNetworkState);
}

export function getAnnouncements() {
  return AccessibilityInfo.announceForAccessibility.mock.calls.map(([message]) => message);
}
