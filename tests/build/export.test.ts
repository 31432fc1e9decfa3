import { readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { createTemporaryDirectory, runExpo } from './expoCli';

const PROXY_URL = 'https://proxy.nearlight.test';
const MAX_BYTECODE_SIZE = 6_500_000;
const EXPORT_TIMEOUT_MS = 900_000;
/** The Linux build of the Hermes compiler is for x86-64 only. */
const CAN_COMPILE_BYTECODE = !(process.platform === 'linux' && process.arch.startsWith('arm'));
const TRACKING_PACKAGE =
  /\/node_modules\/(@[^/]+\/)?[^/]*(analytics|amplitude|appsflyer|bugsnag|datadog|firebase|insights|mixpanel|posthog|sentry|expo-observe|expo-updates)[^/]*\//;

let outputDirectory;

beforeAll(() => {
  outputDirectory = createTemporaryDirectory();
});

afterAll(() => rmSync(outputDirectory, { recursive: true }));

function exportApp(proxyUrl) {
  const platformOptions = ['--platform', 'ios', '--platform', 'android'];
  const bytecodeOptions = CAN_COMPILE_BYTECODE ? [] : ['--no-bytecode'];
  runExpo(
    ['export', ...platformOptions, ...bytecodeOptions, '--source-maps', '--output-dir', outputDirectory],
    { proxyUrl },
  );
}

describe('production export without an https proxy URL', () => {
  it.each(['', 'http://proxy.nearlight.test', 'https://'])('fails for %j', (proxyUrl) => {
    expect(() => exportApp(proxyUrl)).toThrow('EXPO_PUBLIC_PROXY_URL must be the https URL');
  });
});

describe('production export', () => {
  beforeAll(() => exportApp(PROXY_URL), EXPORT_TIMEOUT_MS);

  describe.each(['ios', 'android'])('for %s', (platform) => {
    function readBundleFile(suffix = '') {
      const metadata = JSON.parse(readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'));
      return readFileSync(path.join(outputDirectory, metadata.fileMetadata[platform].bundle + suffix));
    }

    function readSourcePaths() {
      return JSON.parse(readBundleFile('.map').toString()).sources;
    }

    it('contains the routes', () => {
      expect(readSourcePaths()).toContain('/app/_layout.tsx');
    });

    it('contains the proxy URL', () => {
      expect(readBundleFile().includes(PROXY_URL)).toBe(true);
    });

    it('contains nothing from dev, tests, scripts or proxy', () => {
      expect(readSourcePaths().filter((source) => /^\/(dev|tests|scripts|proxy)\//.test(source))).toEqual([]);
    });

    it('contains no analytics library', () => {
      expect(readSourcePaths().filter((source) => TRACKING_PACKAGE.test(source))).toEqual([]);
    });

    (CAN_COMPILE_BYTECODE ? it : it.skip)('has under 6.5 MB of bytecode', () => {
      expect(readBundleFile().length).toBeLessThan(MAX_BYTECODE_SIZE);
    });
  });
});
