import AsyncStorage from '@react-native-async-storage/async-storage';
import storedBundleV1 from './__fixtures__/storedBundleV1.json';
import { getBuiltInBundle } from './builtInBundle';
import { loadActiveBundle, storeBundle } from './bundleStorage';
import { createBundle } from '@/domain/lines/__fixtures__/bundle';
import { getLineText } from '@/domain/lines/bundle';
import { createMemoryFileStorage } from '@/tests/support/memoryFileStorage';

const builtInBundle = getBuiltInBundle();
const newerBundle = createBundle({ version: builtInBundle.version + 1 });
const newestBundle = createBundle({ version: builtInBundle.version + 2 });
const newerFileName = `directory-bundle-${newerBundle.version}.json`;
const storageError = new Error('Storage is unavailable');

let fileStorage;

beforeEach(async () => {
  fileStorage = createMemoryFileStorage();
  await AsyncStorage.clear();
});

describe('loadActiveBundle', () => {
  it('returns the built-in bundle on a fresh install', async () => {
    expect(await loadActiveBundle(fileStorage)).toBe(builtInBundle);
  });

  it('returns a stored bundle that is newer than the built-in one', async () => {
    await storeBundle(fileStorage, newerBundle);

    expect(await loadActiveBundle(fileStorage)).toEqual(newerBundle);
  });

  it('returns the built-in bundle when the stored one has the same version', async () => {
    await storeBundle(fileStorage, createBundle({ version: builtInBundle.version }));

    expect(await loadActiveBundle(fileStorage)).toBe(builtInBundle);
  });

  it('returns the built-in bundle after an app update makes it newer than the stored one', async () => {
    await storeBundle(fileStorage, newerBundle);
    const replacedVersion = jest.replaceProperty(builtInBundle, 'version', newestBundle.version);

    const activeBundle = await loadActiveBundle(fileStorage);
    replacedVersion.restore();

    expect(activeBundle).toBe(builtInBundle);
  });

  it.each([
    ['truncated', (json) => json.slice(0, 200)],
    ['empty', () => ''],
    ['invalid', (json) => json.replace('+18005550100', '555')],
    ['of an unknown format version', (json) => json.replace('"formatVersion":1', '"formatVersion":2')],
  ])('returns the copy when the file is %s', async (_name, corrupt) => {
    await storeBundle(fileStorage, newerBundle);
    fileStorage.files.set(newerFileName, corrupt(fileStorage.files.get(newerFileName)));

    expect(await loadActiveBundle(fileStorage)).toEqual(newerBundle);
  });

  it('returns the copy when the file is missing', async () => {
    await storeBundle(fileStorage, newerBundle);
    fileStorage.files.clear();

    expect(await loadActiveBundle(fileStorage)).toEqual(newerBundle);
  });

  it('returns the file when the copy is corrupt', async () => {
    await storeBundle(fileStorage, newerBundle);
    await AsyncStorage.setItem('bundle/copy', '{');

    expect(await loadActiveBundle(fileStorage)).toEqual(newerBundle);
  });

  it('returns the built-in bundle when the file and the copy are corrupt', async () => {
    await storeBundle(fileStorage, newerBundle);
    fileStorage.files.set(newerFileName, '{');
    await AsyncStorage.setItem('bundle/copy', '{');

    expect(await loadActiveBundle(fileStorage)).toBe(builtInBundle);
  });

  it('returns the built-in bundle when AsyncStorage rejects', async () => {
    await storeBundle(fileStorage, newerBundle);
    AsyncStorage.getItem.mockRejectedValueOnce(storageError).mockRejectedValueOnce(storageError);

    expect(await loadActiveBundle(fileStorage)).toBe(builtInBundle);
  });
});

describe('storeBundle over a previous download', () => {
  beforeEach(() => storeBundle(fileStorage, newerBundle));

  it('deletes the previous bundle file and no other file', async () => {
    fileStorage.files.set('other.json', '{}');

    await storeBundle(fileStorage, newestBundle);

    expect(await fileStorage.listFileNames()).toEqual([
      'other.json',
      `directory-bundle-${newestBundle.version}.json`,
    ]);
  });

  it('keeps the previous bundle when the process ends during the writes', async () => {
    const neverSettles = new Promise(() => {});
    const writeFile = (fileName, content) => {
      fileStorage.files.set(fileName, content.slice(0, 200));
      return neverSettles;
    };
    AsyncStorage.setItem.mockReturnValueOnce(neverSettles);

    storeBundle({ ...fileStorage, writeFile }, newestBundle);

    expect(await loadActiveBundle(fileStorage)).toEqual(newerBundle);
  });

  it('keeps the previous bundle when only the file is written', async () => {
    AsyncStorage.setItem.mockRejectedValueOnce(storageError).mockRejectedValueOnce(storageError);

    await storeBundle(fileStorage, newestBundle);

    expect(await loadActiveBundle(fileStorage)).toEqual(newerBundle);
  });

  it('activates the new bundle when only the copy is written', async () => {
    await storeBundle({ ...fileStorage, writeFile: () => Promise.reject(storageError) }, newestBundle);

    expect(await loadActiveBundle(fileStorage)).toEqual(newestBundle);
  });

  it('activates the new bundle when only the copy is not written', async () => {
    AsyncStorage.setItem.mockRejectedValueOnce(storageError);

    await storeBundle(fileStorage, newestBundle);

    expect(await loadActiveBundle(fileStorage)).toEqual(newestBundle);
  });
});

// Installed apps hold data in this format, so the fixture, the keys and the file name must never change.
describe('stored format version 1', () => {
  const json = JSON.stringify(storedBundleV1);

  it('loads from the file', async () => {
    fileStorage.files.set('directory-bundle-1000000.json', json);
    await AsyncStorage.setItem('settings/bundleVersion', '{"formatVersion":1,"value":1000000}');

    expect(await loadActiveBundle(fileStorage)).toMatchObject(storedBundleV1.bundle);
  });

  it('loads from the copy', async () => {
    await AsyncStorage.setItem('bundle/copy', json);

    const bundle = await loadActiveBundle(fileStorage);

    expect(getLineText(bundle, bundle.lines[1], 'es')).toEqual({
      name: 'Sample Line',
      description: 'Apoyo de muestra.',
      eligibility: 'For a child, call 211.',
    });
  });
});
