import rateLimit from '@fastify/rate-limit';
import { fastify, LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { sendError, sendUnexpectedError } from './errorResponses';
import { runSearch, type Sources } from './search/runSearch';
import { serializePage } from './search/serializePage';
import directoryBundle from '@/content/directory-bundle.json';
import manifest from '@/content/manifest.json';
import { searchRequestSchema } from '@/domain/searchRequest';

const BODY_LIMIT_BYTES = 4096;
const REQUEST_TIMEOUT_MS = 10_000;
/** Leaves time to build the response within 8 s, which is before the app's 10 s timeout. */
const DEFAULT_SEARCH_TIMEOUT_MS = 7500;

interface ServerOptions {
  getSources: () => Sources;
  logger: FastifyBaseLogger;
  rateLimitPerMinute: number;
  trustedProxies?: string[];
  /** The longest time that a search waits for the sources. */
  searchTimeoutMs?: number;
}

export async function createServer({
  getSources,
  logger,
  rateLimitPerMinute,
  trustedProxies = [],
  searchTimeoutMs = DEFAULT_SEARCH_TIMEOUT_MS,
}: ServerOptions): Promise<FastifyInstance> {
  const server = fastify({
    loggerInstance: logger,
    // Fastify's own request log holds the URL and the client's address.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: trustedProxies.length > 0 && trustedProxies,
    frameworkErrors: sendUnexpectedError,
  });

  server.addHook('onRequest', (_request, reply, done) => {
    reply.header('Cache-Control', 'no-store');
    done();
  });
  server.addHook('onResponse', (request, reply, done) => {
    const route = request.routeOptions.url ?? null;
    logger.info({ route, status: reply.statusCode, durationMs: Math.round(reply.elapsedTime) });
    done();
  });
  server.setErrorHandler(sendUnexpectedError);
  server.setNotFoundHandler((_request, reply) => sendError(reply, 404));
  await server.register(rateLimit, { global: false });

  server.get('/bundle/manifest.json', () => manifest);
  server.get('/bundle/directory-bundle.json', () => directoryBundle);

  server.post(
    '/search',
    { config: { rateLimit: { max: rateLimitPerMinute, timeWindow: '1 minute' } } },
    async (request, reply) => {
      const parsedBody = searchRequestSchema.safeParse(request.body);
      if (!parsedBody.success) {
        const fields = parsedBody.error.issues.map((issue) => String(issue.path[0] ?? 'body'));
        return sendError(reply, 400, { fields: [...new Set(fields)] });
      }
      const search = parsedBody.data;
      const page = await runSearch(search, getSources(), Date.now() + searchTimeoutMs);
      // An empty page would tell the user that there is no care nearby, which is unknown here.
      if (page.partial && page.matches.length === 0) return sendError(reply, 503);
      reply.type('application/json; charset=utf-8');
      return serializePage(page, search.path === 'care' ? search.concerns : []);
    },
  );

  return server;
}
