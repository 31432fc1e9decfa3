import { spawnSync } from 'node:child_process';
import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const ROOT_DIRECTORY = path.join(__dirname, '../..');

export function createTemporaryDirectory() {
  return mkdtempSync(path.join(tmpdir(), 'nearlight-build-'));
}

/** Runs the Expo CLI offline, without .env files. Throws an error that holds its output when it fails. */
export function runExpo(cliArguments, { projectDirectory = ROOT_DIRECTORY, proxyUrl = '' } = {}) {
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), ...cliArguments],
    {
      cwd: projectDirectory,
      encoding: 'utf8',
      env: {
        ...process.env,
        CI: '1',
        EXPO_NO_DOTENV: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_OFFLINE: '1',
        EXPO_PUBLIC_PROXY_URL: proxyUrl,
        NODE_ENV: 'production',
      },
    },
  );
  if (status !== 0) throw new Error(`expo ${cliArguments[0]} failed: status=${status}\n${stdout}${stderr}`);
}
