import { SECOND_MS } from '@vos/domain/values/duration';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { userInfo } from 'node:os';
import pg from 'pg';
import { parseIntoClientConfig } from 'pg-connection-string';

/** The pool, or one connection inside a transaction. */
export type Queryable = Omit<NodePgDatabase, 'transaction'>;
export type Database = Queryable & { $client: pg.Pool };

const CONNECTION_TIMEOUT_MS = 3 * SECOND_MS;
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

export function createPool(databaseUrl: string, config: pg.PoolConfig = {}): pg.Pool {
  const pool = new pg.Pool({ ...getConnectionConfig(databaseUrl), ...config });
  // A lost connection rejects its query and leaves the pool; unhandled, its event ends the process.
  const ignoreError = () => undefined;
  pool.on('error', ignoreError);
  pool.on('connect', (client) => client.on('error', ignoreError));
  return pool;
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
    return await drizzle(client, DRIZZLE_CONFIG).transaction(work);
  } finally {
    client.release();
  }
}
