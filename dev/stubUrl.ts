import Constants from 'expo-constants';

// Expo Go reports the development machine in `hostUri`. A browser and a debug build have it in `location`.
const hostname = Constants.expoConfig?.hostUri?.split(':')[0] ?? window.location.hostname;

// `npm run dev` sets the variable. A static export for browser tests is served from the stub server's own port.
const port = process.env.EXPO_PUBLIC_STUB_PORT ?? window.location.port;

export const STUB_URL = `http://${hostname}:${port}`;
