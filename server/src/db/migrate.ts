import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Logger, runMigrations } from 'graphile-worker';
import type pg from 'pg';
import { MIGRATIONS_DIRECTORY } from '../paths';
import { createPool, runWithClient } from './database';

const MIGRATION_CONFIG = { migrationsFolder: MIGRATIONS_DIRECTORY };
const MIGRATION_TABLE = 'drizzle.__drizzle_migrations';

async function migrateJobQueue(databaseUrl: string): Promise<void> {
  const pool = createPool(databaseUrl, { max: 1 });
  try {
    await runMigrations({ pgPool: pool, logger: new Logger(() => () => undefined) });
  } finally {
    await pool.end();
  }
}

async function readLastMigrationTime(client: pg.ClientBase): Promise<number> {
  const table = await client.query('SELECT WHERE to_regclass($1) IS NOT NULL', [MIGRATION_TABLE]);
  if (table.rowCount === 0) return 0;
  const { rows } = await client.query<{ time: string | null }>(
    `SELECT max(created_at) AS time FROM ${MIGRATION_TABLE}`,
  );
  return Number(rows[0]?.time ?? 0);
}

/** A database that is ahead of this build has none, so old servers can restart during an upgrade. */
export async function countPendingMigrations(client: pg.ClientBase): Promise<number> {
  const lastTime = await readLastMigrationTime(client);
  return readMigrationFiles(MIGRATION_CONFIG).filter((file) => file.folderMillis > lastTime).length;
}

/** Applies pending migrations and returns their count. Concurrent calls wait on an advisory lock. */
export function migrateDatabase(databaseUrl: string): Promise<number> {
  return runWithClient(databaseUrl, async (client) => {
    await client.query('SET statement_timeout = 0');
    await client.query("SELECT pg_advisory_lock(hashtext('migrations'))");
    const pendingCount = await countPendingMigrations(client);
    await migrateJobQueue(databaseUrl);
    await migrate(drizzle(client), MIGRATION_CONFIG);
    return pendingCount;
  });
}
