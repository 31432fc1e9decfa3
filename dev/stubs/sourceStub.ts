import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

/** Answers one request to a federal API. */
export type SourceHandler = (params: URLSearchParams, response: ServerResponse) => void;

interface SourceStub {
  url: string;
  close: () => Promise<void>;
}

export function sendJson(response: ServerResponse, body: unknown, status = 200): void {
  response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
}

/** Serves `handler` on loopback. Port 0 selects a free one. */
export async function startSourceStub(handler: SourceHandler, port = 0): Promise<SourceStub> {
  const server = createServer((request, response) => {
    handler(new URL(request.url ?? '', 'http://127.0.0.1').searchParams, response);
  });
  // Clients close idle connections first. Otherwise a request can race with the server's close.
  server.keepAliveTimeout = 60_000;
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/`,
    close: async () => {
      const closeEvent = once(server.close(), 'close');
      server.closeAllConnections();
      await closeEvent;
    },
  };
}
