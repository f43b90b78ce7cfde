import { createPool } from '@vos/server/db/database';
import { features } from '@vos/server/features/index';
import { readSettings } from '@vos/server/settings';
import { startServer } from '@vos/server/start-server';
import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { dropDatabase, getSiblingDatabaseUrl } from '../../dev/database/prepare-database';
import { startBackend } from '../../dev/server/start-backend';
import { AdjustableClock } from '../fakes/adjustable-clock';

/** The dev backend on a database and a files directory of its own, with a clock that tests can move. */
export async function startTestBackend(environment = {}, services = {}) {
  const databaseUrl = getSiblingDatabaseUrl(`vehicle_owner_test_${randomBytes(6).toString('hex')}`);
  const filesDirectory = await mkdtemp(join(tmpdir(), 'vehicle-owner-'));
  const clock = new AdjustableClock();
  const logLines = [];

  const backend = await startBackend(
    {
      DATABASE_URL: databaseUrl,
      DATABASE_POOL_SIZE: '5',
      FILES_DIR: filesDirectory,
      PORT: '0',
      CODES_PER_ADDRESS_PER_HOUR: '10000',
      ...environment,
    },
    { clock, logDestination: { write: (line) => logLines.push(line) }, ...services },
  );
  const admin = createPool(databaseUrl, { max: 2, connectionTimeoutMillis: 20_000 });

  return {
    ...backend,
    clock,
    logLines,
    /** Connections as the database's owner, for what staff may not read or write. */
    admin,

    /** Another server on the same database, files and stand-ins. The caller stops it. */
    startAnotherServer: (overrides = {}) =>
      startServer(readSettings({ ...backend.environment, ...overrides }), backend.services),

    /** Runs a job's handler now, without waiting for its schedule. */
    runTask(name, payload = {}) {
      const tasks = Object.assign(
        {},
        ...features.map((feature) => feature.createTasks?.(backend.server.context)),
      );
      return tasks[name](payload);
    },

    resetStandIns() {
      clock.reset();
      for (const standIn of [backend.sms, backend.push, backend.mail]) standIn.isDown = false;
      backend.payments.mode = 'up';
    },

    async stop() {
      await Promise.all([backend.stop(), admin.end()]);
      await Promise.all([dropDatabase(databaseUrl), rm(filesDirectory, { recursive: true })]);
    },
  };
}
