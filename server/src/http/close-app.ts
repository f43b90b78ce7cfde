import type { FastifyInstance } from 'fastify';

const IDLE_CHECK_INTERVAL_MS = 50;

/** Stops listening, and gives the requests in progress `timeoutMs` to finish. */
export async function closeApp(app: FastifyInstance, timeoutMs: number): Promise<void> {
  // Node closes idle connections only once, so one that becomes idle later would stay open.
  const idleTimer = setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const deadlineTimer = setTimeout(() => app.server.closeAllConnections(), timeoutMs);
  try {
    await app.close();
  } finally {
    clearInterval(idleTimer);
    clearTimeout(deadlineTimer);
  }
}
