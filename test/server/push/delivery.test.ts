import {
  createLinkedBooking,
  moveBooking,
  setEstimatedDate,
} from '../../support/builders/bookings';
import { readPushToken } from '../../support/builders/pushes';
import { signInCustomer, subscribeToPushes } from '../../support/customers';
import { retryFailedJobs, waitForJobs } from '../../support/jobs';
import { setUpBackend } from '../../support/set-up-backend';
import { waitUntil } from '../../support/wait-until';

const backend = setUpBackend();
let customer;
let booking;
let listPushes;

beforeEach(async () => {
  customer = await signInCustomer(backend);
  booking = await createLinkedBooking(backend, customer);
  listPushes = await subscribeToPushes(backend, customer);
});

test('a stage change is pushed with the screen to open', async () => {
  await moveBooking(backend, booking, 'IN_TRANSIT');

  expect(await waitUntil(() => listPushes()[0])).toMatchObject({
    title: 'Your Shikhar order',
    body: 'Your car is on its way to the dealer.',
    data: { screen: 'DeliveryTracking', id: booking.id },
  });
});

test('a change of the estimate is pushed', async () => {
  await setEstimatedDate(backend, booking, '2027-02-10');

  expect((await waitUntil(() => listPushes()[0])).body).toBe('Now expected on 10 Feb 2027.');
});

test('a repeated stage is pushed once', async () => {
  await moveBooking(backend, booking, 'ALLOTTED');
  await moveBooking(backend, booking, 'ALLOTTED');
  await waitForJobs(backend);

  expect(listPushes()).toHaveLength(1);
});

test('a rolled-back change is not pushed', async () => {
  await backend.staff.query(
    `BEGIN; UPDATE bookings SET stage = 'READY' WHERE id = '${booking.id}'; ROLLBACK`,
  );
  await waitForJobs(backend);

  expect(listPushes()).toEqual([]);
});

test('a failed push is retried, in the language chosen by then', async () => {
  backend.push.isDown = true;
  await moveBooking(backend, booking, 'READY');
  await customer.patch('/me', { language: 'hi' });

  await retryFailedJobs(backend, () => (backend.push.isDown = false));

  expect((await waitUntil(() => listPushes()[0])).body).toBe('आपकी कार डिलीवरी के लिए तैयार है।');
});

test('a muted category is not pushed', async () => {
  await customer.patch('/me', { mutedCategories: ['ORDER'] });

  await moveBooking(backend, booking, 'READY');
  await waitForJobs(backend);

  expect(listPushes()).toEqual([]);
});

test('an unregistered device loses its token', async () => {
  backend.push.unregisteredTokens.add(await readPushToken(backend, customer));

  await moveBooking(backend, booking, 'READY');
  await waitForJobs(backend);

  expect(await readPushToken(backend, customer)).toBeNull();
});

test('signing out removes the token', async () => {
  await customer.delete('/auth/session');

  expect(await readPushToken(backend, customer)).toBeNull();
});

test('a token leaves its previous customer when the next one registers it', async () => {
  await subscribeToPushes(
    backend,
    await signInCustomer(backend),
    await readPushToken(backend, customer),
  );

  expect(await readPushToken(backend, customer)).toBeNull();
});
