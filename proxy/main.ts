import { pino } from 'pino';
import { parseConfig } from './config';
import { createServer } from './server';
import { LocatorSource } from './sources/locator/locatorSource';
import { RegisterSource } from './sources/register/registerSource';

async function startProxy(): Promise<void> {
  const config = parseConfig(process.env);
  const logger = pino({ base: null });
  const locator = new LocatorSource({ url: config.LOCATOR_URL, logger });
  const register = new RegisterSource({ url: config.REGISTER_URL, logger });
  const server = await createServer({
    getSources: () => ({ locator, register }),
    logger,
    rateLimitPerMinute: config.RATE_LIMIT_PER_MINUTE,
    trustedProxies: config.TRUST_PROXY,
  });

  // A kept-alive connection would otherwise delay the exit until its idle timeout.
  let isClosing = false;
  server.addHook('onSend', (_request, reply, _payload, done) => {
    if (isClosing) reply.header('Connection', 'close');
    done();
  });
  // Fastify runs this hook after the requests in progress are answered.
  server.addHook('onClose', () => {
    locator.close();
    register.close();
  });
  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.once(signal, () => {
      isClosing = true;
      logger.info('Shutting down');
      void server.close();
    });
  }

  await server.listen({ host: config.HOST, port: config.PORT });
  locator.startRefreshing();
}

startProxy().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
