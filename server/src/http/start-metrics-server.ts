import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Registry } from 'prom-client';

const METRICS_PATH = '/metrics';

/** Serves `registry` on a port of its own, so that no proxy rule can expose it with the API. */
export async function startMetricsServer(
  registry: Registry,
  address: { host: string; port: number },
) {
  const server = createServer((request, response) => {
    if (request.url !== METRICS_PATH) {
      response.writeHead(404).end();
      return;
    }
    registry.metrics().then(
      (text) => response.writeHead(200, { 'content-type': registry.contentType }).end(text),
      () => response.writeHead(500).end(),
    );
  });
  await once(server.listen(address), 'listening');

  async function stop(): Promise<void> {
    server.close().closeAllConnections();
    await once(server, 'close');
  }

  const { port } = server.address() as AddressInfo;
  return { url: `http://${address.host}:${port}${METRICS_PATH}`, stop };
}
