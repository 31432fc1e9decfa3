import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

const DEV_DIRECTORY = path.join(__dirname, '..');

export const PREVIEW_DIRECTORY = path.join(DEV_DIRECTORY, 'dist');

/** Builds the dev entry point for the browser into `PREVIEW_DIRECTORY`. */
export async function exportPreview(): Promise<void> {
  const expoCliPath = require.resolve('expo/bin/cli');
  await promisify(execFile)(
    process.execPath,
    [expoCliPath, 'export', '--platform', 'web', '--output-dir', PREVIEW_DIRECTORY],
    {
      cwd: DEV_DIRECTORY,
      env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
}
