import { existsSync } from 'node:fs';
import { getStoredImagePath, uploadDocument } from '../../support/builders/documents';
import { createCustomerWithHistory } from '../../support/builders/privacy';
import { createRoadsideRequest, updateRoadsideRequest } from '../../support/builders/roadside';
import { countBookedSeats } from '../../support/builders/service';
import {
  cancelPurchase,
  createPurchase,
  createVehicleWithPlan,
} from '../../support/builders/warranty';
import { signInCustomer } from '../../support/customers';
import { waitForJobs } from '../../support/jobs';
import { openLiveSocket } from '../../support/live-socket';
import { waitForBlockedQuery } from '../../support/lock-table';
import { setUpBackend } from '../../support/set-up-backend';
import { waitUntil } from '../../support/wait-until';

const backend = setUpBackend();
let history;
let customer;

beforeEach(async () => {
  history = await createCustomerWithHistory(backend);
  customer = history.customer;
});

/** The keys of `details` whose value occurs in any table that the hourly purge does not empty. */
async function listStoredDetails(details) {
  const { rows } = await backend.admin.query(`
    SELECT query_to_xml(format('TABLE %I', tablename), false, false, '')
    FROM pg_tables
    WHERE schemaname = 'public' AND tablename NOT IN ('one_time_codes', 'rate_limit_counters')`);
  return Object.keys(details).filter((key) => JSON.stringify(rows).includes(details[key]));
}

test('every session and socket ends', async () => {
  const secondSession = await signInCustomer(backend, { phone: customer.phone });
  const connection = await openLiveSocket(backend.url, secondSession.token);
  await customer.delete('/me');
  expect((await secondSession.get('/me')).status).toBe(401);
  expect(await waitUntil(() => connection.closeCode)).toBe(4401);
});

test('no table keeps the name, e-mail, push token, notes or position', async () => {
  expect(await listStoredDetails(history.details)).toEqual(Object.keys(history.details));
  await customer.delete('/me');
  expect(await listStoredDetails({ ...history.details, id: customer.id })).toEqual([]);
});

test("another customer's data stays", async () => {
  const { details } = await createCustomerWithHistory(backend);
  await customer.delete('/me');
  expect(await listStoredDetails(details)).toEqual(Object.keys(details));
});

test('document images are erased', async () => {
  const imagePath = getStoredImagePath(backend, customer, history.booking);
  expect(existsSync(imagePath)).toBe(true);
  await customer.delete('/me');
  await waitForJobs(backend);
  expect(existsSync(imagePath)).toBe(false);
});

test('a booked seat is freed', async () => {
  expect(await countBookedSeats(backend, history.slot)).toBe(1);
  await customer.delete('/me');
  expect(await countBookedSeats(backend, history.slot)).toBe(0);
});

describe('a customer who comes back', () => {
  let newAccount;

  beforeEach(async () => {
    await customer.delete('/me');
    newAccount = await signInCustomer(backend, { phone: customer.phone });
  });

  test('starts with an empty Home', async () => {
    expect((await newAccount.get('/home')).body).toMatchObject({
      bookings: [],
      vehicles: [],
      hasUnreadNotifications: false,
    });
  });

  test('finds the documents MISSING and can upload again', async () => {
    await newAccount.post('/bookings/link', { reference: history.booking.booking_no });
    const { documents } = (await newAccount.get(`/bookings/${history.booking.id}`)).body;
    expect(documents.map(({ status }) => status)).toEqual(Array(4).fill('MISSING'));
    expect((await uploadDocument(newAccount, history.booking)).body.status).toBe('UPLOADED');
  });

  test('still has the warranty', async () => {
    await newAccount.post('/bookings/link', { reference: history.vehicle.vin });
    expect((await newAccount.get(`/vehicles/${history.vehicle.id}`)).body).toMatchObject({
      warrantyPurchases: [{ status: 'ACTIVE', certificateNo: history.purchase.certificateNo }],
    });
  });
});

test('deletion waits for a PENDING payment', async () => {
  const { order } = await createVehicleWithPlan(backend, customer);
  const purchase = await createPurchase(customer, order);
  expect((await customer.delete('/me')).body.code).toBe('DELETION_BLOCKED_BY_PAYMENT');
  await cancelPurchase(customer, purchase);
  expect((await customer.delete('/me')).status).toBe(204);
});

test.each(['OPEN', 'ASSIGNED', 'EN_ROUTE'])(
  'deletion waits for a roadside request that is %s',
  async (status) => {
    const request = await createRoadsideRequest(customer, history.vehicle);
    await updateRoadsideRequest(backend, request, { status });
    expect((await customer.delete('/me')).body.code).toBe('DELETION_BLOCKED_BY_ROADSIDE');
  },
);

test('deletion sees a roadside request that commits while it runs', async () => {
  const client = await backend.admin.connect();
  await client.query('BEGIN');
  await client.query(
    `INSERT INTO roadside_requests (vehicle_id, user_id, issue, landmark) VALUES ($1, $2, 'FUEL', 'Toll')`,
    [history.vehicle.id, customer.id],
  );
  const deletion = customer.delete('/me');
  await waitForBlockedQuery(backend);
  await client.query('COMMIT');
  client.release();
  expect((await deletion).body.code).toBe('DELETION_BLOCKED_BY_ROADSIDE');
});

test('deletion does not deadlock with a staff write that notifies the customer', async () => {
  const client = await backend.staff.connect();
  await client.query('BEGIN');
  await client.query('SELECT FROM bookings WHERE id = $1 FOR NO KEY UPDATE', [history.booking.id]);
  const deletion = customer.delete('/me');
  await waitForBlockedQuery(backend);

  await client.query(`UPDATE bookings SET stage = 'ALLOTTED' WHERE id = $1`, [history.booking.id]);
  await client.query('COMMIT');
  client.release();

  expect((await deletion).status).toBe(204);
});
