import type { IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createServer } from '@/proxy/server';
import { LocatorSource } from '@/proxy/sources/locator/locatorSource';
import { RegisterSource } from '@/proxy/sources/register/registerSource';
import cors from '@fastify/cors';
import { pino } from 'pino';
import { z } from 'zod';
import { createLocatorStub, readRecordedRows } from './locatorStub';
import { addModeHooks } from './modeHooks';
import { STUB_MODES, type StubMode } from './modes';
import { createRegisterStub } from './registerStub';
import { sendJson, startSourceStub } from './sourceStub';

/** Longer than the app's timeout. */
const DEFAULT_SLOW_DELAY_MS = 12_000;

const modeBodySchema = z.object({ mode: z.enum(STUB_MODES) });

interface StubServerOptions {
  host?: string;
  /** 0 selects a free port. */
  port?: number;
  /** A recorded locator response to replay instead of the locator fixtures. */
  locatorDataPath?: string;
  /** Endpoints to use instead of the stubs of both federal APIs. */
  sourceUrls?: { locator: string; register: string };
  slowDelayMs?: number;
  searchTimeoutMs?: number;
}

export interface StubServer {
  /** The loopback URL, without a trailing slash. */
  url: string;
  port: number;
  setMode: (mode: StubMode) => void;
  /** The requests received from the app, oldest first, except those for `/dev/mode`. */
  requests: { method: string; url: string; headers: IncomingHttpHeaders; body: unknown }[];
  close: () => Promise<void>;
}

/** Starts the real proxy, wired to loopback stubs of both federal APIs. Regions load on first search. */
export async function startStubServer({
  host = '127.0.0.1',
  port = 0,
  locatorDataPath,
  sourceUrls,
  slowDelayMs = DEFAULT_SLOW_DELAY_MS,
  searchTimeoutMs,
}: StubServerOptions = {}): Promise<StubServer> {
  const recordedRows = locatorDataPath === undefined ? undefined : readRecordedRows(locatorDataPath);
  const locatorStub = await startSourceStub(createLocatorStub(recordedRows));
  const registerStub = await startSourceStub(createRegisterStub());
  const failingStub = await startSourceStub((_params, response) => sendJson(response, {}, 500));

  const logger = pino({ enabled: false });
  const locator = new LocatorSource({ url: sourceUrls?.locator ?? locatorStub.url, logger });
  const register = new RegisterSource({ url: sourceUrls?.register ?? registerStub.url, logger });
  // It has its own cache, which stays empty, so `partial` also works after a successful search.
  const failingRegister = new RegisterSource({ url: failingStub.url, logger });

  let mode: StubMode = 'normal';
  const requests: StubServer['requests'] = [];
  const server = await createServer({
    getSources: () => ({ locator, register: mode === 'partial' ? failingRegister : register }),
    logger,
    rateLimitPerMinute: Number.MAX_SAFE_INTEGER,
    searchTimeoutMs,
  });

  await server.register(cors, { methods: ['GET', 'POST', 'PUT'] });
  server.addHook('preValidation', ({ method, url, headers, body }, _reply, done) => {
    if (url !== '/dev/mode') requests.push({ method, url, headers, body });
    done();
  });
  addModeHooks(server, () => mode, slowDelayMs);

  const stubDataLabel =
    recordedRows === undefined ? 'Sample listings' : 'Recorded facilities, sample clinicians';
  const getStatus = () => ({ mode, dataLabel: sourceUrls === undefined ? stubDataLabel : 'Live listings' });
  server.get('/dev/mode', getStatus);
  server.put('/dev/mode', (request, reply) => {
    const parsedBody = modeBodySchema.safeParse(request.body);
    if (!parsedBody.success)
      return reply.code(400).send({ error: `mode must be one of: ${STUB_MODES.join(', ')}` });
    mode = parsedBody.data.mode;
    return getStatus();
  });

  await server.listen({ host, port });
  const boundPort = (server.server.address() as AddressInfo).port;
  return {
    url: `http://127.0.0.1:${boundPort}`,
    port: boundPort,
    setMode: (nextMode) => {
      mode = nextMode;
    },
    requests,
    close: async () => {
      for (const source of [locator, register, failingRegister]) source.close();
      const closePromise = server.close();
      server.server.closeAllConnections();
      await Promise.all([closePromise, locatorStub.close(), registerStub.close(), failingStub.close()]);
    },
  };
}
