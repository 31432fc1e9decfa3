import { setTimeout as delay } from 'node:timers/promises';
import directoryBundle from '@/content/directory-bundle.json';
import type { FastifyInstance } from 'fastify';
import type { StubMode } from './modes';

/** The malformed version is the higher, so that an app that took the newer bundle still downloads it. */
const BUNDLES_BY_MODE: Partial<Record<StubMode, { version: number; lines: unknown }>> = {
  newerBundle: { ...directoryBundle, version: directoryBundle.version + 1 },
  malformedBundle: { ...directoryBundle, version: directoryBundle.version + 2, lines: [{ id: 'malformed' }] },
};

/** Applies the modes that act in front of the proxy, and so regardless of its caches. */
export function addModeHooks(server: FastifyInstance, getMode: () => StubMode, slowDelayMs: number): void {
  server.addHook('preHandler', async (request, reply) => {
    const mode = getMode();
    const route = request.routeOptions.url;
    const bundle = BUNDLES_BY_MODE[mode];
    if (bundle && route === '/bundle/manifest.json') return reply.send({ version: bundle.version });
    if (bundle && route === '/bundle/directory-bundle.json') return reply.send(bundle);
    if (mode === 'slow' && route === '/search') await delay(slowDelayMs, undefined, { ref: false });
    if (mode === 'stopped' && route !== '/dev/mode') {
      reply.hijack();
      request.socket.destroy();
    }
    return undefined;
  });
}
