import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { CommandContext } from '../command';
import { calculateChecksum } from '../content';
import { REFERRAL_LINE_ID } from '@/constants/hotlines';
import { createBundle, createLifeline, createLine } from '@/domain/lines/__fixtures__/bundle';
import { directoryBundleSchema, type DirectoryBundle } from '@/domain/lines/bundle';
import type { CrisisLine } from '@/domain/lines/crisisLine';

export const BUNDLE_FILE_NAME = 'directory-bundle.json';

/** Creates a temporary content directory with a published bundle of three unverified lines. */
export function createContentDirectory() {
  const contentDirectory = mkdtempSync(join(tmpdir(), 'nearlight-content-'));
  const output: string[] = [];
  const context: CommandContext = {
    contentDirectory,
    now: new Date(2027, 5, 1, 12),
    print: (message) => output.push(message),
  };

  const readText = (fileName = BUNDLE_FILE_NAME) => readFileSync(join(contentDirectory, fileName), 'utf8');
  const writeText = (text: string | Uint8Array, fileName = BUNDLE_FILE_NAME) =>
    writeFileSync(join(contentDirectory, fileName), text);
  const readBundle = () => JSON.parse(readText()) as DirectoryBundle;
  const editBundle = (overrides: Partial<DirectoryBundle>) =>
    writeText(JSON.stringify({ ...readBundle(), ...overrides }, null, 2));
  const isSampleLine = (line: CrisisLine) => line.id === createLine().id;

  const lines = [createLifeline(), createLine({ id: REFERRAL_LINE_ID, phone: '+18005550199' }), createLine()];
  const bundle = directoryBundleSchema.parse(createBundle({ lines }));
  const state = { publishedChecksum: calculateChecksum(bundle), untranslatedKeys: [], verifiedChecksums: {} };
  writeText(JSON.stringify(bundle, null, 2));
  writeText(JSON.stringify({ version: bundle.version }), 'manifest.json');
  writeText(JSON.stringify(state), 'curation-state.json');

  return {
    context,
    readText,
    writeText,
    readBundle,
    editBundle,
    readSampleLine: () => readBundle().lines.find(isSampleLine),
    editSampleLine: (overrides: Partial<CrisisLine>) =>
      editBundle({
        lines: readBundle().lines.map((line) => (isSampleLine(line) ? { ...line, ...overrides } : line)),
      }),
    getOutput: () => output.join('\n'),
    remove: () => rmSync(contentDirectory, { recursive: true }),
  };
}
