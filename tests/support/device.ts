// The state of the simulated phone, and the mocks of the native modules that read it.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState, DeviceEventEmitter, Dimensions, Linking, NativeModules, Share } from 'react-native';
import { createMemoryFileStorage } from './memoryFileStorage';

export const PHONE_SCREEN = { width: 390, height: 844, scale: 3, fontScale: 1 };
export const TABLET_SCREEN = { width: 600, height: 960, scale: 2, fontScale: 1 };
export const HONOLULU_COORDINATES = { latitude: 21.306944, longitude: -157.858337 };

function createDeviceState() {
  return {
    isConnected: true,
    languageTags: ['en-US'],
    launchUrl: null,
    fileStorage: createMemoryFileStorage(),
    openUrl: jest.fn(async () => true),
    canOpenUrl: jest.fn(async () => false),
    openBrowser: jest.fn(async () => ({ type: 'opened' })),
    share: jest.fn(async () => ({ action: 'sharedAction' })),
    writeClipboard: jest.fn(async () => true),
    requestLocationPermission: jest.fn(async () => ({ granted: true })),
    hasLocationServices: jest.fn(async () => true),
    getPosition: jest.fn(async () => ({ coords: HONOLULU_COORDINATES })),
    loadFonts: jest.fn(async () => undefined),
    areFontsLoaded: true,
    hideSplashScreen: jest.fn(),
  };
}

const mockDevice = createDeviceState();
export const device = mockDevice;

jest.mock('expo-linking', () => ({
  createURL: (path) => `nearlight://${path}`,
  getLinkingURL: () => mockDevice.launchUrl,
  addEventListener: (type, listener) =>
    jest.requireActual('react-native').DeviceEventEmitter.addListener(type, listener),
  openURL: (url) => mockDevice.openUrl(url),
  canOpenURL: (url) => mockDevice.canOpenUrl(url),
}));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: (url) => mockDevice.openBrowser(url) }));
jest.mock('expo-clipboard', () => ({ setStringAsync: (text) => mockDevice.writeClipboard(text) }));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-localization', () => ({
  getLocales: () => mockDevice.languageTags.map((languageTag) => ({ languageTag })),
}));
jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  requestForegroundPermissionsAsync: () => mockDevice.requestLocationPermission(),
  hasServicesEnabledAsync: () => mockDevice.hasLocationServices(),
  getCurrentPositionAsync: () => mockDevice.getPosition(),
}));
jest.mock('expo-font', () => ({
  loadAsync: () => mockDevice.loadFonts(),
  isLoaded: () => mockDevice.areFontsLoaded,
}));
jest.mock('expo-splash-screen', () => ({
  preventAutoHideAsync: async () => true,
  hide: () => mockDevice.hideSplashScreen(),
}));
jest.mock('expo-file-system', () => ({
  Paths: { document: { list: () => [...mockDevice.fileStorage.files.keys()].map((name) => ({ name })) } },
  File: function File(_directory, fileName) {
    this.text = () => mockDevice.fileStorage.readFile(fileName);
    this.write = (content) => mockDevice.fileStorage.writeFile(fileName, content);
    this.delete = () => mockDevice.fileStorage.deleteFile(fileName);
  },
}));

function getNetworkState() {
  return { type: device.isConnected === false ? 'none' : 'wifi', isConnected: device.isConnected };
}

// NetInfo's JavaScript runs unmocked, because its reachability check is what would contact another host.
Object.assign(NativeModules.RNCNetInfo, {
  configure: () => undefined,
  getCurrentState: async () => getNetworkState(),
});

AppState.addEventListener = (_type, listener) => DeviceEventEmitter.addListener('appStateChange', listener);
Linking.getInitialURL = async () => device.launchUrl;
Share.share = (content) => device.share(content);

export function emitNetworkState() {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', getNetworkState());
}

export function setScreen(metrics) {
  Dimensions.set({ window: metrics, screen: metrics });
}

/** Returns the device to a fresh install on a connected phone. */
export async function resetDevice() {
  Object.assign(device, createDeviceState());
  setScreen(PHONE_SCREEN);
  await AsyncStorage.clear();
}
