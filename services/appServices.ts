import * as Linking from 'expo-linking';
import * as WebBrowser from 'expo-web-browser';
import { AccessibilityInfo, Share, useWindowDimensions, type View } from 'react-native';
import { deviceFileStorage, type FileStorage } from './fileStorage';

/** The capabilities that an entry point can replace. Components read them with `useServices`. */
export interface AppServices {
  proxyUrl: string;
  fileStorage: FileStorage;
  /** Opens a `tel:`, `sms:` or maps URL. */
  openUrl: (url: string) => Promise<unknown>;
  openWebPage: (url: string) => Promise<unknown>;
  shareText: (text: string) => Promise<unknown>;
  moveAccessibilityFocus: (view: View) => void;
  useFontScale: () => number;
}

export const deviceServices: AppServices = {
  // metro.config.js fails the build when this variable is not an https URL.
  proxyUrl: String(process.env.EXPO_PUBLIC_PROXY_URL),
  fileStorage: deviceFileStorage,
  // `canOpenURL` is never consulted: its result is wrong for `tel:` on Android 11+ and on Wi-Fi iPads.
  openUrl: (url) => Linking.openURL(url),
  // `showInRecents` keeps a chat reachable on Android after the user switches apps.
  openWebPage: (url) => WebBrowser.openBrowserAsync(url, { showInRecents: true }),
  shareText: (text) => Share.share({ message: text }),
  moveAccessibilityFocus: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
  useFontScale: () => useWindowDimensions().fontScale,
};
