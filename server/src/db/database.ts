import { SECOND_MS } from '@vos/domain/values/duration';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { userInfo } from 'node:os';
import pg from 'pg';
import { parseIntoClientConfig } from 'pg-connection-string';
import type { Settings } from '../settings';
import { isDatabaseUnavailable } from './errors';

/** The pool, or one connection inside a transaction. */
export type Queryable = Omit<NodePgDatabase, 'transaction'>;
export type Database = Queryable & { $client: pg.Pool };

const CONNECTION_TIMEOUT_MS = 3 * SECOND_MS;
const IDLE_TRANSACTION_TIMEOUT_MS = 30 * SECOND_MS;
const DRIZZLE_CONFIG = { casing: 'snake_case' } as const;

export function getConnectionConfig(databaseUrl: string): pg.ClientConfig {
  const { user, ...config } = parseIntoClientConfig(databaseUrl);
  return {
    ...config,
    // psql defaults to the operating system's user; pg reads only $USER, which may be unset.
    user: [user, process.env.PGUSER].find(Boolean) ?? userInfo().username,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  };
}

// A lost connection rejects its query; unhandled, its `error` event would also end the process.
const ignoreError = () => undefined;

export function createPool(databaseUrl: string, config: pg.PoolConfig = {}): pg.Pool {
  const pool = new pg.Pool({ ...getConnectionConfig(databaseUrl), ...config });
  pool.on('error', ignoreError);
  pool.on('connect', (client) => client.on('error', ignoreError));
  return pool;
}

/** The pool of requests and job handlers, on which every wait is bounded. */
export function createRequestPool(settings: Settings): pg.Pool {
  return createPool(settings.DATABASE_URL, {
    max: settings.DATABASE_POOL_SIZE,
    statement_timeout: settings.STATEMENT_TIMEOUT_MS,
    // Enforced by the client, for a database host that no longer answers.
    query_timeout: settings.STATEMENT_TIMEOUT_MS + CONNECTION_TIMEOUT_MS,
    // Releases the locks of a server that froze or lost its network inside a transaction.
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  });
}

/** Runs `work` on a connection of its own. Closing it rolls back an uncommitted transaction. */
export async function runWithClient<Result>(
  databaseUrl: string,
  work: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client(getConnectionConfig(databaseUrl)).on('error', ignoreError);
  try {
    await client.connect();
    return await work(client);
  } finally {
    await client.end();
  }
}

export function createDatabase(pool: pg.Pool): Database {
  return drizzle(pool, DRIZZLE_CONFIG);
}

/** Replaces Drizzle's `transaction`, which leaks its pool connection when BEGIN fails (0.45). */
export async function runTransaction<Result>(
  db: Database,
  work: (tx: Queryable) => Promise<Result>,
): Promise<Result> {
  const client = await db.$client.connect();
  try {
    const result = await drizzle(client, DRIZZLE_CONFIG).transaction(work);
    client.release();
    return result;
  } catch (error) {
    // After a timeout the ROLLBACK may not have run, so that connection is destroyed, not reused.
    client.release(isDatabaseUnavailable(error));
    throw error;
  }
}
