import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Logger, runMigrations } from 'graphile-worker';
import { MIGRATIONS_DIRECTORY } from '../paths';
import { createPool } from './database';

/** Applies pending migrations. Concurrent calls wait for each other on an advisory lock. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const pool = createPool(databaseUrl, { max: 2 });
  try {
    const client = await pool.connect();
    try {
      await client.query("SELECT pg_advisory_lock(hashtext('migrations'))");
      await runMigrations({ pgPool: pool, logger: new Logger(() => () => undefined) });
      await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
    } finally {
      client.release();
    }
  } finally {
    await pool.end();
  }
}
