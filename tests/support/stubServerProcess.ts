import { fork } from 'node:child_process';
import { once } from 'node:events';
import { act } from '@testing-library/react-native';

/**
 * Runs the real proxy over stub sources for the calling file. It has its own process, so the fake timers
 * and the phone's globals do not apply to it.
 */
export function setUpStubServer() {
  let child;

  async function sendMessage(message) {
    child.send(message);
    // The app can receive a response during this wait.
    const [reply] = await act(() => once(child, 'message'));
    return reply;
  }

  const stubServer = {
    url: null,
    setMode: (mode) => sendMessage({ mode }),
    /** Returns the requests received since the previous call. */
    takeRequests: () => sendMessage({}),
  };

  beforeAll(async () => {
    child = fork(require.resolve('./stubServerMain'), { execArgv: ['--import', 'tsx'] });
    [stubServer.url] = await once(child, 'message');
  });

  beforeEach(async () => {
    await stubServer.setMode('normal');
    await stubServer.takeRequests();
  });

  afterAll(async () => {
    child.disconnect();
    await once(child, 'exit');
  });

  return stubServer;
}
