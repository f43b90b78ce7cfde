import { startDesk } from '../../dev/desk/start-desk';
import { createLinkedBooking, moveBooking } from '../support/builders/bookings';
import { terminateChangeListeners } from '../support/database-faults';
import { BROWSER_EXPORT_DIRECTORY } from '../support/export-browser-app';
import { waitUntil } from '../support/wait-until';
import { expect, test } from './support/fixtures';

// Records are arranged through the first server, and the phone talks only to a second one.
let secondServer;
let booking;
let socketLink;

test.beforeEach(async ({ phone, page, backend, customer }) => {
  secondServer = await backend.startAnotherServer();
  phone.desk = await startDesk({ ...backend, url: secondServer.url }, 0, {
    exportDirectory: BROWSER_EXPORT_DIRECTORY,
  });
  socketLink = { isDown: false, socket: undefined };
  await page.routeWebSocket('**/api/live', (socket) => {
    if (socketLink.isDown) return socket.close();
    socket.connectToServer().onMessage((message) => {
      socketLink.socket = socket;
      socket.send(message);
    });
  });

  booking = await createLinkedBooking(backend, customer);
  await phone.signIn(customer);
  await waitUntil(() => socketLink.socket);
  await moveBooking(backend, booking, 'ALLOTTED');
  await phone.getText('Allotted').waitFor();
});

test.afterEach(async ({ phone, page }) => {
  await page.close();
  await phone.desk.stop();
  await secondServer.stop();
});

test('a change made while the socket was down reaches the screen', async ({ phone, backend }) => {
  socketLink.isDown = true;
  await socketLink.socket.close();

  await moveBooking(backend, booking, 'INVOICED');
  socketLink.isDown = false;

  await expect(phone.getText('Invoiced')).toBeVisible();
});

test('a change made while LISTEN was down reaches the screen', async ({ phone, backend }) => {
  expect((await terminateChangeListeners(backend)).rowCount).toBe(2);

  await moveBooking(backend, booking, 'INVOICED');

  await expect(phone.getText('Invoiced')).toBeVisible();
});

test('a change made while the phone was offline reaches the screen', async ({ phone, backend }) => {
  await phone.goOffline();
  await phone.getText('You are offline').waitFor();

  await moveBooking(backend, booking, 'INVOICED');
  await phone.goOnline();

  await expect(phone.getText('Invoiced')).toBeVisible();
});
