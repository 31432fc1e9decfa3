import { cpSync, existsSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { AndroidConfig, XML } from 'expo/config-plugins';
import { createTemporaryDirectory, ROOT_DIRECTORY, runExpo } from './expoCli';
import { LOCALES } from '@/domain/enums';
import packageLock from '@/package-lock.json';

const CONFIG_INPUTS = [
  'app.config.ts',
  'package.json',
  'tsconfig.json',
  'assets',
  'domain',
  'locales',
  'plugins',
  'styles',
];
const LOCATION_USAGE_KEY = 'NSLocationWhenInUseUsageDescription';

let projectDirectory;

beforeAll(() => {
  projectDirectory = createTemporaryDirectory();
  for (const input of CONFIG_INPUTS) {
    cpSync(path.join(ROOT_DIRECTORY, input), path.join(projectDirectory, input), { recursive: true });
  }
  symlinkSync(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  runExpo(['prebuild', '--no-install'], { projectDirectory });
}, 300_000);

afterAll(() => rmSync(projectDirectory, { recursive: true }));

function readOutput(relativePath) {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

/** Returns the paths that exist under any installed package. */
function findPackageFiles(relativePath) {
  return Object.keys(packageLock.packages)
    .filter((directory) => directory.startsWith('node_modules/'))
    .map((directory) => path.join(ROOT_DIRECTORY, directory, relativePath))
    .filter((file) => existsSync(file));
}

describe('Android prebuild', () => {
  const getManifestFile = () => path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml');

  async function readApplicationAttributes() {
    const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(getManifestFile());
    return AndroidConfig.Manifest.getMainApplicationOrThrow(manifest).$;
  }

  async function readPermissions(manifestFile) {
    const { manifest } = await XML.readXMLAsync({ path: manifestFile });
    return (manifest['uses-permission'] ?? []).map(({ $ }) => ({
      name: $['android:name'],
      isRemoved: $['tools:node'] === 'remove',
    }));
  }

  it('has only location and network permissions after the library manifests merge', async () => {
    const manifestFiles = [getManifestFile(), ...findPackageFiles('android/src/main/AndroidManifest.xml')];
    const permissions = (await Promise.all(manifestFiles.map(readPermissions))).flat();
    const removedNames = permissions.filter(({ isRemoved }) => isRemoved).map(({ name }) => name);
    const mergedNames = permissions.map(({ name }) => name).filter((name) => !removedNames.includes(name));

    expect([...new Set(mergedNames)].sort()).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.INTERNET',
    ]);
  });

  it('turns backup off', async () => {
    expect((await readApplicationAttributes())['android:allowBackup']).toBe('false');
  });

  it.each(['cloud-backup', 'device-transfer'])(
    'excludes app data from %s on Android 12+',
    async (channel) => {
      const resourcePath = (await readApplicationAttributes())['android:dataExtractionRules'].replace(
        '@',
        '',
      );
      const xml = await XML.parseXMLAsync(readOutput(`android/app/src/main/res/${resourcePath}.xml`));

      expect(xml['data-extraction-rules'][channel]).toEqual([
        {
          exclude: expect.arrayContaining(
            ['root', 'file', 'database', 'sharedpref'].map((domain) => ({ $: { domain, path: '.' } })),
          ),
        },
      ]);
    },
  );

  it('supports right-to-left layout without overriding the direction', async () => {
    expect((await readApplicationAttributes())['android:supportsRtl']).toBe('true');
    expect(readOutput('android/app/src/main/res/values/strings.xml')).not.toContain('ExpoLocalization');
  });

  it('declares the supported locales', () => {
    const localeConfig = readOutput('android/app/src/main/res/xml/locales_config.xml');
    expect([...localeConfig.matchAll(/android:name="(.+?)"/g)].map(([, locale]) => locale)).toEqual(LOCALES);
  });
});

describe('iOS prebuild', () => {
  const readInfoPlist = () => readOutput('ios/Nearlight/Info.plist');
  const readLocalizedStrings = (locale) =>
    readOutput(`ios/Nearlight/Supporting/${locale}.lproj/InfoPlist.strings`);

  function findPrivacyReasons(privacyManifest) {
    return privacyManifest.match(/\b[0-9A-F]{4}\.1\b/g) ?? [];
  }

  it('asks only for foreground location', () => {
    expect(readInfoPlist().match(/\w+UsageDescription|UIBackgroundModes/g)).toEqual([LOCATION_USAGE_KEY]);
  });

  it('says that the location is never stored', () => {
    expect(readInfoPlist()).toContain(
      'Nearlight uses your location once to find help near you. It is never stored.',
    );
  });

  it('has a different location text for each locale', () => {
    const localizedStrings = LOCALES.map(readLocalizedStrings);
    expect(localizedStrings).toEqual(
      LOCALES.map(() => expect.stringMatching(`^${LOCATION_USAGE_KEY} = ".+";$`)),
    );
    expect(new Set(localizedStrings).size).toBe(LOCALES.length);
  });

  it('excludes saved items from backup', () => {
    expect(readInfoPlist()).toMatch(/<key>RCTAsyncStorageExcludeFromBackup<\/key>\s*<true\/>/);
  });

  it('does not override the layout direction', () => {
    expect(readInfoPlist()).not.toContain('ExpoLocalization');
  });

  it('declares no tracking', () => {
    expect(readOutput('ios/Nearlight/PrivacyInfo.xcprivacy')).toMatch(
      /<key>NSPrivacyTracking<\/key>\s*<false\/>/,
    );
  });

  it('declares every API reason of the library privacy manifests', () => {
    const libraryManifests = findPackageFiles('ios/PrivacyInfo.xcprivacy').map((file) =>
      readFileSync(file, 'utf8'),
    );
    const libraryReasons = libraryManifests.flatMap(findPrivacyReasons);

    expect(libraryReasons).not.toEqual([]);
    expect(findPrivacyReasons(readOutput('ios/Nearlight/PrivacyInfo.xcprivacy'))).toEqual(
      expect.arrayContaining(libraryReasons),
    );
  });
});
