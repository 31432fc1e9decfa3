import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { parseConfig } from '@/proxy/config';
import { startStubServer } from './stubs/stubServer';

const EXPO_CLI_PATH = require.resolve('expo/bin/cli');
/** Lets Expo start with no internet connection. The caller's environment overrides these. */
const EXPO_DEFAULTS = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Headless mode omits the QR code that opens the app on a phone, so a terminal does not use it.
  EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? '0' : '1',
};

/** Separates this script's options from those that it passes to `expo start`. */
function parseArguments(args: string[]) {
  const expoArguments = args.filter((argument) => argument !== '--live');
  const dataIndex = expoArguments.indexOf('--locator-data');
  const locatorDataPath = dataIndex < 0 ? undefined : expoArguments.splice(dataIndex, 2)[1];
  const isLive = args.includes('--live');
  if (dataIndex >= 0 && !locatorDataPath) throw new Error('--locator-data requires a file path');
  if (dataIndex >= 0 && isLive) throw new Error('--locator-data cannot be combined with --live');
  return { isLive, locatorDataPath, expoArguments };
}

function getLiveSourceUrls() {
  const { LOCATOR_URL, REGISTER_URL } = parseConfig(process.env);
  return { locator: LOCATOR_URL, register: REGISTER_URL };
}

async function startDevelopment(): Promise<void> {
  const { isLive, locatorDataPath, expoArguments } = parseArguments(process.argv.slice(2));
  const stubServer = await startStubServer({
    // All interfaces by default, so that a phone on the same network can connect.
    host: process.env.HOST ?? '0.0.0.0',
    locatorDataPath,
    sourceUrls: isLive ? getLiveSourceUrls() : undefined,
  });
  console.log(`Search proxy (${isLive ? 'live federal sources' : 'stub sources'}): ${stubServer.url}`);

  const expo = spawn(process.execPath, [EXPO_CLI_PATH, 'start', ...expoArguments], {
    cwd: __dirname,
    env: { ...EXPO_DEFAULTS, ...process.env, EXPO_PUBLIC_STUB_PORT: String(stubServer.port) },
    stdio: 'inherit',
  });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) {
    process.on(signal, () => expo.kill(signal));
  }
  try {
    await once(expo, 'exit');
    process.exitCode = expo.exitCode ?? 0;
  } finally {
    await stubServer.close();
  }
}

startDevelopment().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
});
