import { addDeliveryUpdate, createLinkedBooking, moveBooking } from '../support/builders/bookings';
import { signInCustomer } from '../support/customers';
import { terminateChangeListeners } from '../support/database-faults';
import { openLiveSocket, waitForChange } from '../support/live-socket';
import { setUpBackend } from '../support/set-up-backend';
import { waitUntil } from '../support/wait-until';

const backend = setUpBackend();

async function connectBuyer(serverUrl = backend.url) {
  const customer = await signInCustomer(backend);
  await customer.patch('/me', { name: 'Asha' });
  const connection = await openLiveSocket(serverUrl, customer.token);
  const booking = await createLinkedBooking(backend, customer);
  await waitForChange(connection, 'booking');
  connection.messages.length = 0;
  return { customer, booking, connection };
}

test('a staff UPDATE reaches the socket as a hint with no data', async () => {
  const { booking, connection } = await connectBuyer();

  await moveBooking(backend, booking, 'ALLOTTED');

  expect(await waitForChange(connection, 'booking')).toEqual({
    type: 'change',
    topic: 'booking',
    id: booking.id,
  });
});

test('a delivery update reaches a socket on another server', async () => {
  const otherServer = await backend.startAnotherServer();
  const { booking, connection } = await connectBuyer(otherServer.url);

  await addDeliveryUpdate(backend, booking, { leg: 'STOCKYARD' });
  const change = await waitForChange(connection, 'booking');
  await otherServer.stop();

  expect(change.id).toBe(booking.id);
});

test("another customer's id never appears on the socket", async () => {
  const buyer = await connectBuyer();
  const otherBuyer = await connectBuyer();

  await moveBooking(backend, otherBuyer.booking, 'ALLOTTED');
  await addDeliveryUpdate(backend, buyer.booking, {});
  await waitForChange(buyer.connection, 'booking');

  expect(buyer.connection.messages.map(({ id }) => id)).toEqual([buyer.booking.id]);
});

test('an unknown token closes the socket with 4401', async () => {
  expect((await openLiveSocket(backend.url, 'unknown-token')).closeCode).toBe(4401);
});

test('signing out closes the socket with 4401', async () => {
  const { customer, connection } = await connectBuyer();

  await customer.delete('/auth/session');

  expect(await waitUntil(() => connection.closeCode)).toBe(4401);
});

test('an oversize message closes only its own socket', async () => {
  const { customer, connection } = await connectBuyer();

  connection.socket.send('x'.repeat(2000));
  await waitUntil(() => connection.closeCode);

  expect((await customer.get('/me')).status).toBe(200);
});

test('a ping is answered', async () => {
  const { connection } = await connectBuyer();

  connection.socket.send(JSON.stringify({ type: 'ping' }));

  expect(await waitUntil(() => connection.messages[0])).toEqual({ type: 'pong' });
});

test('a server that lost its LISTEN connection tells its sockets to resync', async () => {
  const { connection } = await connectBuyer();

  await terminateChangeListeners(backend);

  expect(await waitUntil(() => connection.messages[0])).toEqual({ type: 'resync' });
});

test('a session that ended while LISTEN was down loses its socket', async () => {
  const { customer, connection } = await connectBuyer();

  await terminateChangeListeners(backend);
  await customer.delete('/auth/session');

  expect(await waitUntil(() => connection.closeCode)).toBe(4401);
});
