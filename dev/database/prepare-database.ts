import { createDatabase, createPool } from '@vos/server/db/database';
import { grantStaffRole } from '@vos/server/db/grant-staff-role';
import { migrateDatabase } from '@vos/server/db/migrate';
import { staffGrants } from '@vos/server/features/index';
import { ConfigurationError, parseEnvironment } from '@vos/server/settings';
import { url } from 'envalid';
import pg from 'pg';
import { explainDatabaseFailure } from './explain-database-failure';

const DEFAULT_DATABASE_URL = 'postgres://localhost/vehicle_owner_dev';
const STAFF_ROLE = 'vehicle_owner_dev_staff';
const DATABASE_MARK = 'Disposable: made by the dev tools of Vehicle Owner Service';

export function readDatabaseUrl(): string {
  return parseEnvironment(process.env, { DATABASE_URL: url({ default: DEFAULT_DATABASE_URL }) })
    .DATABASE_URL;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** The address of the database `name` on the server that `databaseUrl` points to. */
export function getSiblingDatabaseUrl(name: string, databaseUrl = readDatabaseUrl()) {
  const siblingUrl = new URL(databaseUrl);
  siblingUrl.pathname = `/${name}`;
  return siblingUrl.href;
}

async function withPool(
  databaseUrl: string,
  work: (pool: pg.Pool) => Promise<unknown>,
): Promise<void> {
  const pool = createPool(databaseUrl, { max: 1, connectionTimeoutMillis: 20_000 });
  try {
    await work(pool);
  } finally {
    await pool.end();
  }
}

async function createMissingDatabase(pool: pg.Pool, name: string): Promise<void> {
  const { rowCount } = await pool.query('SELECT FROM pg_database WHERE datname = $1', [name]);
  if (rowCount === 0)
    await pool.query(
      `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
}

async function createMissingStaffRole(pool: pg.Pool): Promise<void> {
  await pool.query(`DO $$ BEGIN
    PERFORM pg_advisory_xact_lock(hashtext('${STAFF_ROLE}'));
    IF to_regrole('${STAFF_ROLE}') IS NULL THEN CREATE ROLE ${STAFF_ROLE}; END IF;
    IF NOT pg_has_role('${STAFF_ROLE}', 'USAGE') THEN GRANT ${STAFF_ROLE} TO CURRENT_USER; END IF;
  END $$`);
}

async function markEmptyDatabase(pool: pg.Pool, name: string): Promise<void> {
  const { rows } = await pool.query<{ mark: string | null; hasTables: boolean }>(`
    SELECT shobj_description(oid, 'pg_database') AS mark,
           EXISTS (SELECT FROM pg_stat_user_tables) AS "hasTables"
    FROM pg_database
    WHERE datname = current_database()`);
  if (rows[0]?.mark === DATABASE_MARK) return;
  if (rows[0]?.hasTables) {
    throw new ConfigurationError(
      `Database ${name} holds tables that the dev tools did not create: set DATABASE_URL to a new or empty database.`,
    );
  }
  await pool.query(
    `COMMENT ON DATABASE ${pg.escapeIdentifier(name)} IS ${pg.escapeLiteral(DATABASE_MARK)}`,
  );
}

/** Creates, marks and migrates a disposable database, and grants the staff role on it. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  try {
    await withPool(getSiblingDatabaseUrl('postgres', databaseUrl), async (pool) => {
      await createMissingDatabase(pool, name);
      await createMissingStaffRole(pool);
    });
    await withPool(databaseUrl, async (pool) => {
      await markEmptyDatabase(pool, name);
      await migrateDatabase(databaseUrl);
      await grantStaffRole(createDatabase(pool), STAFF_ROLE, staffGrants);
    });
  } catch (error) {
    throw explainDatabaseFailure(error, databaseUrl);
  }
}

/** Only for a database that `prepareDatabase` accepted. */
export async function dropDatabase(databaseUrl: string): Promise<void> {
  await withPool(getSiblingDatabaseUrl('postgres', databaseUrl), (pool) =>
    pool.query(`DROP DATABASE ${pg.escapeIdentifier(getDatabaseName(databaseUrl))} WITH (FORCE)`),
  );
}

/** Connections with no more privileges than the staff console has. */
export function createStaffPool(databaseUrl: string): pg.Pool {
  return createPool(databaseUrl, {
    max: 4,
    options: `-c role=${STAFF_ROLE}`,
    connectionTimeoutMillis: 20_000,
  });
}
