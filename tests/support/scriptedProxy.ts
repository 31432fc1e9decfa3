import { once } from 'node:events';
import { createServer } from 'node:http';
import { createListing, createSearchResponse } from './builders';

/** Returns a responder that sends `listings` as one page. */
export function respondWithPage(listings, overrides) {
  return (response) => response.end(JSON.stringify(createSearchResponse(listings, overrides)));
}

export function leavePending() {}

export function respondWithStatus(status) {
  return (response) => response.writeHead(status).end('{}');
}

/**
 * Serves each test of the calling file a loopback HTTP server, for responses that the real proxy cannot be
 * made to send. `respond` answers each search, `searches` records them, and no newer bundle is published.
 */
export function setUpScriptedProxy() {
  const proxy = {};
  let server;

  function handleRequest(request, response) {
    proxy.requestedUrls.push(request.url);
    if (request.url !== '/search') {
      proxy.respondToBundleRequest(response);
      return;
    }
    const chunks = [];
    request.on('data', (chunk) => chunks.push(chunk));
    request.on('end', () => {
      proxy.searches.push({ body: JSON.parse(Buffer.concat(chunks).toString()), response });
      proxy.respond(response);
    });
  }

  beforeEach(async () => {
    server = createServer(handleRequest).listen(0, '127.0.0.1');
    await once(server, 'listening');
    proxy.url = `http://127.0.0.1:${server.address().port}`;
    proxy.requestedUrls = [];
    proxy.searches = [];
    proxy.respond = respondWithPage([createListing()]);
    proxy.respondToBundleRequest = (response) => response.end(JSON.stringify({ version: 1 }));
  });

  afterEach(() => {
    server.close();
    server.closeAllConnections();
  });

  return proxy;
}
