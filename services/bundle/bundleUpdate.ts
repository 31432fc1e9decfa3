import { z } from 'zod';
import type { FileStorage } from '../fileStorage';
import { sendRequest } from '../httpClient';
import { storeBundle } from './bundleStorage';
import {
  directoryBundleSchema,
  manifestSchema,
  MAX_BUNDLE_BYTES,
  type DirectoryBundle,
} from '@/domain/lines/bundle';

interface BundleUpdateOptions {
  proxyUrl: string;
  fileStorage: FileStorage;
  activeVersion: number;
}

/** Measures the body itself, because axios's XHR adapter, which phones use, ignores `maxContentLength`. */
async function downloadJson(proxyUrl: string, fileName: string): Promise<unknown> {
  const body = await sendRequest({ baseURL: proxyUrl, url: `/bundle/${fileName}`, responseType: 'text' });
  const json = z.string().parse(body);
  const byteCount = new TextEncoder().encode(json).length;
  if (byteCount > MAX_BUNDLE_BYTES) {
    throw new Error(`Response is too large: fileName=${fileName}, byteCount=${byteCount}`);
  }
  return JSON.parse(json);
}

/**
 * Downloads, validates and stores the published bundle when it is newer than `activeVersion`. Returns it even
 * when storage fails, so that a corrected number applies at once. Returns null otherwise and never rejects.
 */
export async function downloadNewerBundle({
  proxyUrl,
  fileStorage,
  activeVersion,
}: BundleUpdateOptions): Promise<DirectoryBundle | null> {
  try {
    const manifest = manifestSchema.parse(await downloadJson(proxyUrl, 'manifest.json'));
    if (manifest.version <= activeVersion) {
      return null;
    }
    const bundle = directoryBundleSchema.parse(await downloadJson(proxyUrl, 'directory-bundle.json'));
    if (bundle.version !== manifest.version) {
      return null;
    }
    await storeBundle(fileStorage, bundle);
    return bundle;
  } catch {
    return null;
  }
}
