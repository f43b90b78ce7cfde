import { SECOND_MS } from '@vos/domain/values/duration';
import pg from 'pg';
import type { Logger } from 'pino';
import { getConnectionConfig } from '../db/database';
import type { Change, SocketRegistry } from './socket-registry';

const RECONNECT_DELAY_MS = SECOND_MS / 2;
const PROBE_INTERVAL_MS = 10 * SECOND_MS;

/**
 * Forwards the database's change notifications to `registry`, and returns a function that stops.
 * Notifications sent while disconnected are lost, so each reconnection tells all sockets to resync.
 */
export async function startChangeListener(
  databaseUrl: string,
  registry: SocketRegistry,
  logger: Logger,
) {
  let isStopped = false;
  let client: pg.Client;
  let reconnectTimer: NodeJS.Timeout | undefined;

  function forwardNotification({ payload = '' }: pg.Notification): void {
    try {
      registry.forwardChange(JSON.parse(payload) as Change);
    } catch (error) {
      logger.warn({ err: error }, 'malformed change notification');
    }
  }

  async function connectClient(): Promise<void> {
    const current = new pg.Client({
      ...getConnectionConfig(databaseUrl),
      application_name: 'change-listener',
      query_timeout: PROBE_INTERVAL_MS,
    });
    client = current;

    function dropConnection(error: unknown): void {
      if (!isStopped) logger.warn({ err: error }, 'change listener disconnected');
      void current.end();
    }

    // Only a query reveals a connection that a firewall dropped silently.
    const probeTimer = setInterval(
      () => void current.query('SELECT 1').catch(dropConnection),
      PROBE_INTERVAL_MS,
    );
    current.on('notification', forwardNotification).on('error', dropConnection);
    current.once('end', () => {
      clearInterval(probeTimer);
      if (!isStopped) reconnectTimer = setTimeout(() => void connectClient(), RECONNECT_DELAY_MS);
    });

    try {
      await current.connect();
      await current.query('LISTEN customer_changes');
      await registry.resyncSockets();
    } catch (error) {
      dropConnection(error);
    }
  }

  await connectClient();

  return async function stopChangeListener(): Promise<void> {
    isStopped = true;
    clearTimeout(reconnectTimer);
    await client.end();
  };
}
