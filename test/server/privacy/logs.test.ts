import { contract } from '@vos/domain/contract';
import { TEST_CARDS } from '../../../dev/payments/test-cards';
import { moveBooking } from '../../support/builders/bookings';
import { buildCrashReport } from '../../support/builders/crash-reports';
import { uploadDocument } from '../../support/builders/documents';
import { createCustomerWithHistory } from '../../support/builders/privacy';
import { buyPlan, createVehicleWithPlan } from '../../support/builders/warranty';
import { generatePhone, readLatestCode, signInCustomer } from '../../support/customers';
import { drawQuadrants } from '../../support/images';
import { retryFailedJobs } from '../../support/jobs';
import { findPersonalData } from '../../support/personal-data';
import { setUpBackend } from '../../support/set-up-backend';
import { waitUntil } from '../../support/wait-until';
import { routeCases } from '../route-cases';

const backend = setUpBackend({ LOG_LEVEL: 'debug' });
let history;
let customer;

beforeEach(async () => {
  backend.logLines.length = 0;
  history = await createCustomerWithHistory(backend);
  customer = history.customer;
});

function readLogs() {
  return backend.logLines.map((line) => JSON.parse(line));
}

/** One request, as a function, for each route that `createCustomerWithHistory` does not call. */
async function prepareRequests() {
  const requests = [];
  for (const [name, buildCase] of Object.entries(routeCases)) {
    const owner = await signInCustomer(backend);
    const { path, body, headers } = await buildCase(backend, owner);
    requests.push(() => owner.sendRequest(name.split(' ')[0], path, body, headers));
  }
  const listPaths = Object.keys(contract).flatMap((name) => /^GET ([^:]+)$/.exec(name)?.[1] ?? []);
  return [
    ...requests,
    ...listPaths.map((path) => () => customer.get(`${path}?lat=18.5204&lng=73.8567`)),
    () => customer.post('/auth/code', { phone: generatePhone() }),
    () => customer.post('/me/email/code', { email: 'new@example.com' }),
    () => customer.put('/me/push-token', { pushToken: history.details.pushToken }),
    () => customer.post('/crash-reports', buildCrashReport()),
    () => customer.delete('/me/email'),
    () => customer.delete('/me'),
    () => customer.delete('/auth/session'),
  ];
}

/** Runs `ALTER TABLE <name> <clause>` on each table. */
async function alterTables(clause) {
  const { rows } = await backend.admin.query(`
    SELECT tablename
    FROM pg_tables
    WHERE schemaname = 'public' AND tablename <> 'rate_limit_counters'`);
  for (const { tablename } of rows) await backend.admin.query(`ALTER TABLE ${tablename} ${clause}`);
}

test('the search finds each kind of personal data', async () => {
  const samples = {
    phone: customer.phone,
    code: readLatestCode(backend, customer.phone),
    token: customer.token,
    card: TEST_CARDS.approved.number,
    position: history.details.lat,
    image: await drawQuadrants().jpeg().toBuffer(),
    email: history.details.email,
  };
  const kinds = findPersonalData(backend, samples).map((finding) => finding.split(':')[0]);
  expect(kinds).toEqual(Object.keys(samples));
});

test('no route logs personal data', async () => {
  for (const sendRequest of await prepareRequests()) await sendRequest();
  await waitUntil(() =>
    readLogs().some(({ method, route }) => method === 'DELETE' && route === '/auth/session'),
  );

  const loggedRoutes = readLogs().map(({ method, route }) => `${method} ${route}`);
  expect(Object.keys(contract).filter((name) => !loggedRoutes.includes(name))).toEqual([]);
  expect(findPersonalData(backend, readLogs())).toEqual([]);
});

test('writes that PostgreSQL refuses, quoting the row, log no personal data', async () => {
  const requests = await prepareRequests();
  await alterTables('ADD CONSTRAINT injected_fault CHECK (false) NOT VALID');
  for (const sendRequest of requests) await sendRequest();
  await alterTables('DROP CONSTRAINT injected_fault');

  const failures = backend.logLines.filter((line) => line.includes('injected_fault'));
  expect(failures.length).toBeGreaterThan(10);
  expect(findPersonalData(backend, readLogs())).toEqual([]);
});

test('bad requests log no personal data', async () => {
  const { phone, token } = customer;
  const truncatedImage = (await drawQuadrants().jpeg().toBuffer()).subarray(0, 200);
  const responses = await Promise.all([
    customer.get(`/customers/${phone}?token=${token}`),
    customer.get(`/bookings/%${phone}`),
    customer.get('/service-centres?lat=98.5204&lng=73.8567'),
    customer.post('/auth/code', Buffer.from(`{${phone}`), { 'content-type': 'application/json' }),
    customer.post('/auth/session', { phone, code: readLatestCode(backend, phone) }),
    customer.post('/bookings/link', { reference: TEST_CARDS.approved.number }),
    customer.post('/crash-reports', buildCrashReport({ code: phone })),
    uploadDocument(customer, history.booking, { image: truncatedImage }),
  ]);

  expect(responses.map(({ status }) => status)).toEqual([404, 400, 400, 400, 422, 404, 400, 422]);
  expect(findPersonalData(backend, readLogs())).toEqual([]);
});

test('failures of the SMS, mail, push and payment providers log no personal data', async () => {
  for (const provider of [backend.sms, backend.mail, backend.push]) provider.isDown = true;
  backend.payments.mode = 'down';
  await customer.post('/auth/code', { phone: generatePhone() });
  await customer.post('/me/email/code', { email: 'other@example.com' });
  await buyPlan(backend, customer, (await createVehicleWithPlan(backend, customer)).order);
  await moveBooking(backend, history.booking, 'READY');
  await retryFailedJobs(backend, backend.resetStandIns);

  expect(readLogs().filter(({ err }) => err).length).toBeGreaterThanOrEqual(4);
  expect(findPersonalData(backend, readLogs())).toEqual([]);
});
