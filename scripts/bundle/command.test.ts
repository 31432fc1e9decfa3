import { spawnSync } from 'node:child_process';
import { cpSync } from 'node:fs';
import { createContentDirectory } from './__fixtures__/contentDirectory';

let directory;

function runScript(name, args = [], input = '') {
  const scriptArgs = [`scripts/bundle/${name}.ts`, '--content-directory', directory.context.contentDirectory];
  return spawnSync(process.execPath, ['--import', 'tsx', ...scriptArgs, ...args], {
    input,
    encoding: 'utf8',
  });
}

beforeEach(() => {
  directory = createContentDirectory();
});

afterEach(() => directory.remove());

describe('curator commands', () => {
  it('check exits with 0 when there are only warnings', () => {
    expect(runScript('check')).toMatchObject({ status: 0, stdout: expect.stringContaining('no faults') });
  });

  it('check --require-verified exits with 1 and prints no stack trace', () => {
    expect(runScript('check', ['--require-verified'])).toMatchObject({
      status: 1,
      stderr: 'Faults (1):\nNot ready for release: Not verified by a person\n',
    });
  });

  it('verify reads answers from standard input', () => {
    runScript('verify', ['--id', 'sample-line'], 'y\r\ny\r\ny\r\n');

    expect(directory.readSampleLine().verificationStatus).toBe('verified');
  });

  it('publish writes a copy of the real content in the Prettier format of the repository', () => {
    const { contentDirectory } = directory.context;
    cpSync('content', contentDirectory, { recursive: true });
    const prettierArgs = [
      'node_modules/prettier/bin/prettier.cjs',
      '--config',
      '.prettierrc.json',
      '--check',
    ];

    expect(runScript('publish').status).toBe(0);
    expect(spawnSync(process.execPath, [...prettierArgs, contentDirectory]).status).toBe(0);
  });
});
