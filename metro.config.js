const { getDefaultConfig } = require('expo/metro-config');

// Only production bundles use this file; dev/ has its own. Expo inlines the URL into the bundle.
const proxyUrl = process.env.EXPO_PUBLIC_PROXY_URL ?? '';
if (!/^https:\/\/\S+$/.test(proxyUrl) || !URL.canParse(proxyUrl)) {
  throw new Error(
    `EXPO_PUBLIC_PROXY_URL must be the https URL of the search proxy: value="${proxyUrl}". ` +
      'For development, run "npm run dev".',
  );
}

const config = getDefaultConfig(__dirname);

// Metro's transform cache ignores environment variables, and would reuse the URL of an earlier build.
config.cacheVersion = proxyUrl;

module.exports = config;
