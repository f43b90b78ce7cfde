import { createPool } from '@vos/server/db/database';
import { getDatabaseName, getSiblingDatabaseUrl } from '../../dev/database/prepare-database';

/** Runs `work` while the backend's database has no connections and accepts none. */
export async function runDuringOutage(backend, work) {
  const name = getDatabaseName(backend.settings.DATABASE_URL);
  const maintenance = createPool(getSiblingDatabaseUrl('postgres'));
  await maintenance.query(`ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
  await maintenance.query(
    'SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user',
    [name],
  );
  try {
    return await work();
  } finally {
    await maintenance.query(`ALTER DATABASE ${name} ALLOW_CONNECTIONS true`);
    await maintenance.end();
  }
}
