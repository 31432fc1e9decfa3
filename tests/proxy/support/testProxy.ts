import { pino } from 'pino';
import { createLocatorStub } from '@/dev/stubs/locatorStub';
import { createRegisterStub } from '@/dev/stubs/registerStub';
import { startSourceStub } from '@/dev/stubs/sourceStub';
import { createServer } from '@/proxy/server';
import { LocatorSource } from '@/proxy/sources/locator/locatorSource';
import { RegisterSource } from '@/proxy/sources/register/registerSource';

const closeCallbacks = [];

/** Closes every proxy that `startTestProxy` started. */
export async function closeTestProxies() {
  await Promise.all(closeCallbacks.splice(0).map((close) => close()));
}

/** Starts a source stub that records its requests and whose `handler` a test can replace. */
export async function startRecordingStub(handler) {
  const handleRequest = (params, response) => {
    stub.requests.push({ params: Object.fromEntries(params), headers: response.req.headers });
    stub.handler(params, response);
  };
  let server = await startSourceStub(handleRequest);
  const stub = {
    url: server.url,
    handler,
    requests: [],
    /** Makes connections be refused until `restart`. */
    async stop() {
      await server?.close();
      server = null;
    },
    async restart() {
      server ??= await startSourceStub(handleRequest, Number(new URL(stub.url).port));
    },
  };
  return stub;
}

/** Starts the real proxy against loopback stubs. The long default timeout suits a slow machine. */
export async function startTestProxy({
  locatorHandler = createLocatorStub(),
  registerHandler = createRegisterStub(),
  sourceOptions = {},
  ...serverOptions
} = {}) {
  const logLines = [];
  const logger = pino({ base: null, timestamp: false }, { write: (line) => logLines.push(JSON.parse(line)) });
  const locatorStub = await startRecordingStub(locatorHandler);
  const registerStub = await startRecordingStub(registerHandler);
  const locator = new LocatorSource({ url: locatorStub.url, logger, ...sourceOptions });
  const register = new RegisterSource({ url: registerStub.url, logger, ...sourceOptions });
  const server = await createServer({
    getSources: () => ({ locator, register }),
    logger,
    rateLimitPerMinute: 1_000_000,
    searchTimeoutMs: 50_000,
    ...serverOptions,
  });
  closeCallbacks.push(async () => {
    locator.close();
    register.close();
    await Promise.all([server.close(), locatorStub.stop(), registerStub.stop()]);
  });

  async function search(body, injectOptions = {}) {
    const response = await server.inject({ method: 'POST', url: '/search', payload: body, ...injectOptions });
    return { status: response.statusCode, ...response.json() };
  }
  return { server, locator, register, locatorStub, registerStub, logLines, search };
}

/** Moves `Date.now` forward, leaving timers real. `jest.restoreAllMocks` undoes it. */
export function advanceClock(durationMs) {
  const offsetMs = Date.now() - new Date().getTime() + durationMs;
  jest.spyOn(Date, 'now').mockImplementation(() => new Date().getTime() + offsetMs);
}

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;
