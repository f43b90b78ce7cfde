import { runWithClient } from '@vos/server/db/database';
import { execFile, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { dropDatabase, getSiblingDatabaseUrl } from '../../../dev/database/prepare-database';
import { acceptMessages } from '../../fakes/expo-responses';
import { setUpProviderServer } from '../../fakes/provider-server';
import { createApiClient } from '../../support/api-client';
import { runDuringOutage } from '../../support/database-outage';
import { waitUntil } from '../../support/wait-until';

const SAMPLE_NAMES = ['models', 'dealers', 'centres', 'plans', 'owners', 'bookings'];

const msg91 = setUpProviderServer(() => ({ body: { type: 'success' } }));
const expo = setUpProviderServer(acceptMessages);
const databaseUrls = [];
let settings;
let server;

async function createEmptyDatabase() {
  const name = `vehicle_owner_test_${randomBytes(6).toString('hex')}`;
  await runWithClient(getSiblingDatabaseUrl('postgres'), (client) =>
    client.query(`CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`),
  );
  databaseUrls.push(getSiblingDatabaseUrl(name));
  return databaseUrls.at(-1);
}

function buildEnvironment(overrides) {
  const loginVariables = Object.entries(process.env).filter(([name]) => name.startsWith('PG'));
  return { ...Object.fromEntries(loginVariables), ...settings, ...overrides };
}

function runNode(args, overrides) {
  return new Promise((resolve) => {
    execFile(
      process.execPath,
      args,
      { env: buildEnvironment(overrides) },
      (error, stdout, stderr) => resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    );
  });
}

const runOperator = (args, overrides) => runNode(['server/dist/cli.js', ...args], overrides);
const runQuery = (query) => runWithClient(settings.DATABASE_URL, (client) => client.query(query));

async function startBuiltServer() {
  const child = spawn(process.execPath, ['server/dist/main.js'], { env: buildEnvironment() });
  server = { child, log: '', exit: once(child, 'exit') };
  child.stdout.on('data', (chunk) => (server.log += chunk));
  server.url = await waitUntil(() => /listening at (http:[^"]+)/.exec(server.log)?.[1]);
}

async function signInThroughMsg91(phone) {
  await createApiClient(server.url).post('/auth/code', { phone });
  const [{ code }] = JSON.parse(msg91.requests.at(-1).text).recipients;
  const { body } = await createApiClient(server.url).post('/auth/session', { phone, code });
  return createApiClient(server.url, body.token);
}

beforeAll(async () => {
  settings = {
    DATABASE_URL: await createEmptyDatabase(),
    FILES_DIR: await mkdtemp(join(tmpdir(), 'vehicle-owner-')),
    CODE_HASH_KEY: randomBytes(32).toString('hex'),
    PORT: '0',
    SMS_SENDER: 'msg91',
    MSG91_BASE_URL: msg91.url,
    MSG91_AUTH_KEY: 'key',
    MSG91_TEMPLATE_ID_EN: 'en',
    MSG91_TEMPLATE_ID_HI: 'hi',
    PUSH_SENDER: 'expo',
    EXPO_PUSH_BASE_URL: expo.url,
    EXPO_ACCESS_TOKEN: 'token',
  };
  expect(await runNode(['--import', 'tsx', 'server/build.ts'])).toMatchObject({ exitCode: 0 });
  const imports = SAMPLE_NAMES.map((name) => ['import', name, `docs/samples/${name}.csv`]);
  for (const args of [['migrate'], ...imports])
    expect(await runOperator(args)).toMatchObject({ exitCode: 0 });
});

afterEach(() => void server?.child.kill('SIGKILL'));

afterAll(() =>
  Promise.all([...databaseUrls.map(dropDatabase), rm(settings.FILES_DIR, { recursive: true })]),
);

test('an imported owner signs in through MSG91 and books a service', async () => {
  await startBuiltServer();
  const owner = await signInThroughMsg91('9800000011');
  const { vehicleId } = (await owner.post('/bookings/link', { reference: 'MH12AB4521' })).body;
  const [centre] = (await owner.get('/service-centres?lat=18.52&lng=73.85')).body.items;
  const slot = await waitUntil(
    async () => (await owner.get(`/service-centres/${centre.id}/slots`)).body.openSlots[0],
  );

  const { body } = await owner.post('/appointments', {
    vehicleId,
    centreId: centre.id,
    slotStart: slot.start,
    serviceType: 'PERIODIC',
    odometerKm: 32_000,
  });

  expect(body.status).toBe('REQUESTED');
});

test('the server exits cleanly on SIGTERM', async () => {
  await startBuiltServer();

  server.child.kill('SIGTERM');

  expect(await server.exit).toEqual([0, null]);
});

test('the server survives a job that ends during a database outage', async () => {
  await startBuiltServer();
  const buyer = await signInThroughMsg91('9800000021');
  await buyer.post('/bookings/link', { reference: 'BK-310001' });
  await buyer.put('/me/push-token', { pushToken: 'ExponentPushToken[a]' });
  let answerPush;
  expo.respond = () => new Promise((resolve) => (answerPush = resolve));
  await runQuery(`UPDATE bookings SET stage = 'READY' WHERE booking_no = 'BK-310001'`);
  await waitUntil(() => answerPush);

  await runDuringOutage({ settings }, async () => {
    answerPush({ status: 503 });
    await waitUntil(() => server.log.includes('background query failed'));
  });

  expect((await buyer.get('/home')).status).toBe(200);
});

test.each([
  ['CODE_HASH_KEY is not set', () => ({ CODE_HASH_KEY: '' })],
  ['FILES_DIR is unusable', () => ({ FILES_DIR: 'package.json/files' })],
  ['PORT is unusable', () => ({ PORT: new URL(msg91.url).port })],
  ['DATABASE_URL is unusable', () => ({ DATABASE_URL: getSiblingDatabaseUrl('no_such_database') })],
  ['pending migrations', async () => ({ DATABASE_URL: await createEmptyDatabase() })],
])('the server refuses to start with "%s"', async (message, buildOverrides) => {
  expect(await runNode(['server/dist/main.js'], await buildOverrides())).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining(message),
  });
});

test('of two migrations at once, one applies everything and the other nothing', async () => {
  const overrides = { DATABASE_URL: await createEmptyDatabase() };

  const runs = await Promise.all([1, 2].map(() => runOperator(['migrate'], overrides)));

  expect(runs.map(({ stdout }) => stdout).sort()).toEqual([
    'Migrations applied: 0\n',
    expect.stringMatching(/^Migrations applied: [1-9]/),
  ]);
});

test("the server's own role cannot become the staff role", async () => {
  const { rows } = await runQuery('SELECT current_user');

  expect((await runOperator(['grant-staff-role', rows[0].current_user])).stderr).toContain(
    'create a separate one',
  );
});

test.each([
  [['grant-staff-role', 'public'], 'Role public does not exist'],
  [['import', 'owners', 'missing.csv'], 'Cannot read the file'],
  [['crash-reports', '--days', 'many'], 'positive integer'],
])('the command %j fails with "%s"', async (args, message) => {
  expect(await runOperator(args)).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining(message),
  });
});
