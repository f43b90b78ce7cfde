import { createPool } from '@vos/server/db/database';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import {
  dropDatabase,
  getSiblingDatabaseUrl,
  prepareDatabase,
} from '../../dev/database/prepare-database';

async function runStatement(databaseName, statement) {
  const pool = createPool(getSiblingDatabaseUrl(databaseName));
  await pool.query(statement).finally(() => pool.end());
}

test("a database with someone else's tables is refused", async () => {
  const name = `vehicle_owner_test_${randomBytes(6).toString('hex')}`;
  await runStatement('postgres', `CREATE DATABASE ${name}`);
  await runStatement(name, 'CREATE TABLE invoices ()');
  const databaseUrl = getSiblingDatabaseUrl(name);

  const preparation = prepareDatabase(databaseUrl).finally(() => dropDatabase(databaseUrl));

  await expect(preparation).rejects.toThrow('holds tables that the dev tools did not create');
});

test('an address where PostgreSQL does not answer is explained', async () => {
  const server = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  await once(server, 'listening');

  const preparation = prepareDatabase(`postgres://127.0.0.1:${server.address().port}/dev`).finally(
    () => server.close(),
  );

  await expect(preparation).rejects.toThrow(
    /^PostgreSQL is not answering at 127.0.0.1:\d+: start it/,
  );
});

test('a refused login is explained with the command that creates it', async () => {
  const url = new URL(getSiblingDatabaseUrl('vehicle_owner_unused'));
  url.username = 'vehicle_owner_unknown_login';

  await expect(prepareDatabase(url.href)).rejects.toThrow('createuser --createdb --createrole');
});
