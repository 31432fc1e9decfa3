import { createHash } from 'node:crypto';
import { join } from 'node:path';
import { z } from 'zod';
import { isObject, validateFile } from './faults';
import { readJsonFile, writeJsonFile, type JsonFile } from './jsonFile';
import { directoryBundleSchema, manifestSchema, type DirectoryBundle } from '@/domain/lines/bundle';

const BUNDLE_FILE_NAME = 'directory-bundle.json';
const MANIFEST_FILE_NAME = 'manifest.json';
const STATE_FILE_NAME = 'curation-state.json';

/** Written only by the commands, and never sent to phones. */
const curationStateSchema = z.object({
  /** The checksum of the bundle when it was last published. */
  publishedChecksum: z.string(),
  /** The text keys that lacked a translation when the bundle was last published. */
  untranslatedKeys: z.array(z.string()),
  /** By line id, the checksum of the details that a person confirmed. */
  verifiedChecksums: z.record(z.string(), z.string()),
});

export interface Content {
  bundle: DirectoryBundle;
  manifest: z.infer<typeof manifestSchema>;
  state: z.infer<typeof curationStateSchema>;
  /** The source of `bundle`, for locating faults. */
  bundleFile: JsonFile;
}

function sortKeys(_key: string, value: unknown): unknown {
  return isObject(value) && !Array.isArray(value)
    ? Object.fromEntries(Object.entries(value).sort(([first], [second]) => (first < second ? -1 : 1)))
    : value;
}

/** Returns a checksum that does not depend on the order of object keys. */
export function calculateChecksum(value: unknown): string {
  return createHash('sha256').update(JSON.stringify(value, sortKeys)).digest('hex');
}

/** Throws a `ContentError` when a file is not valid JSON or does not match its schema. */
export async function readContent(contentDirectory: string): Promise<Content> {
  const readFile = (fileName: string) => readJsonFile(join(contentDirectory, fileName));
  const bundleFile = await readFile(BUNDLE_FILE_NAME);
  return {
    bundle: validateFile(bundleFile, directoryBundleSchema),
    manifest: validateFile(await readFile(MANIFEST_FILE_NAME), manifestSchema),
    state: validateFile(await readFile(STATE_FILE_NAME), curationStateSchema),
    bundleFile,
  };
}

export async function writeContent(contentDirectory: string, content: Content): Promise<void> {
  await writeJsonFile(join(contentDirectory, BUNDLE_FILE_NAME), content.bundle);
  await writeJsonFile(join(contentDirectory, MANIFEST_FILE_NAME), content.manifest);
  await writeJsonFile(join(contentDirectory, STATE_FILE_NAME), content.state);
}
