import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import type { FileStorage } from '../fileStorage';
import { readSetting, writeSetting } from '../settingsStorage';
import { getBuiltInBundle } from './builtInBundle';
import { directoryBundleSchema, type DirectoryBundle } from '@/domain/lines/bundle';

const FORMAT_VERSION = 1;
const FILE_NAME_PREFIX = 'directory-bundle-';
const COPY_STORAGE_KEY = 'bundle/copy';

/** Reads only the version, so that a bundle that will not be used is not validated. */
const recordSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  bundle: z.looseObject({ version: z.int() }),
});

function getFileName(version: number): string {
  return `${FILE_NAME_PREFIX}${version}.json`;
}

async function readBundleFile(fileStorage: FileStorage): Promise<string | null> {
  const version = await readSetting('bundleVersion');
  return version === null ? null : fileStorage.readFile(getFileName(version));
}

/** The setting changes only after the file is complete, so an interrupted write leaves the previous file active. */
async function writeBundleFile(fileStorage: FileStorage, version: number, json: string): Promise<void> {
  const fileName = getFileName(version);
  await fileStorage.writeFile(fileName, json);
  await writeSetting('bundleVersion', version);
  const obsoleteFileNames = (await fileStorage.listFileNames()).filter(
    (name) => name.startsWith(FILE_NAME_PREFIX) && name !== fileName,
  );
  await Promise.all(obsoleteFileNames.map((name) => fileStorage.deleteFile(name)));
}

/** Returns the stored bundle when it is readable, valid and newer than `currentBundle`, else `currentBundle`. */
async function selectNewerBundle(
  currentBundle: DirectoryBundle,
  readRecord: () => Promise<string | null>,
): Promise<DirectoryBundle> {
  try {
    const json = await readRecord();
    if (json === null) {
      return currentBundle;
    }
    const { bundle } = recordSchema.parse(JSON.parse(json));
    return bundle.version > currentBundle.version ? directoryBundleSchema.parse(bundle) : currentBundle;
  } catch {
    return currentBundle;
  }
}

/** Returns the newest valid one of the built-in bundle, the downloaded file and its copy. Never rejects. */
export async function loadActiveBundle(fileStorage: FileStorage): Promise<DirectoryBundle> {
  const bundle = await selectNewerBundle(getBuiltInBundle(), () => readBundleFile(fileStorage));
  return selectNewerBundle(bundle, () => AsyncStorage.getItem(COPY_STORAGE_KEY));
}

/** Writes the file and its copy independently, because either one restores the bundle. Never rejects. */
export async function storeBundle(fileStorage: FileStorage, bundle: DirectoryBundle): Promise<void> {
  const json = JSON.stringify({ formatVersion: FORMAT_VERSION, bundle });
  await Promise.allSettled([
    writeBundleFile(fileStorage, bundle.version, json),
    AsyncStorage.setItem(COPY_STORAGE_KEY, json),
  ]);
}
