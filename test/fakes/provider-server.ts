import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';

/**
 * A loopback HTTP server in a provider's place. `respond(request)` returns `{status, headers, body}`,
 * or undefined to leave the request unanswered. Each test starts with `defaultRespond`.
 */
export function setUpProviderServer(defaultRespond) {
  const provider = { url: '', requests: [], respond: defaultRespond };

  const server = createServer(async (incoming, response) => {
    const bytes = await buffer(incoming);
    const isCompressed = incoming.headers['content-encoding'] === 'gzip';
    const request = {
      path: incoming.url,
      headers: incoming.headers,
      text: (isCompressed ? gunzipSync(bytes) : bytes).toString(),
      receivedAt: performance.now(),
    };
    provider.requests.push(request);

    const answer = await provider.respond(request);
    if (!answer) return;
    const { status = 200, headers = {}, body = '' } = answer;
    response.writeHead(status, headers).end(typeof body === 'string' ? body : JSON.stringify(body));
  });

  beforeAll(async () => {
    await once(server.listen(0, '127.0.0.1'), 'listening');
    provider.url = `http://127.0.0.1:${server.address().port}`;
  });
  beforeEach(() => void Object.assign(provider, { requests: [], respond: defaultRespond }));
  afterAll(() => server.close().closeAllConnections());

  return provider;
}
