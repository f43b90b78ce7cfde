import { createLinkedBooking, moveBooking } from '../support/builders/bookings';
import { rejectDocument, uploadDocument } from '../support/builders/documents';
import { createRoadsideRequest, updateRoadsideRequest } from '../support/builders/roadside';
import { createAppointment, updateAppointment } from '../support/builders/service';
import { createOwnedVehicle } from '../support/builders/vehicles';
import { buyPlan, createVehicleWithPlan } from '../support/builders/warranty';
import { waitUntil } from '../support/wait-until';
import { expect, test } from './support/fixtures';
import { waitForLiveChannel } from './support/wait-for-live-channel';

/** Each causes one notification, and returns a text that only the screen it opens shows. */
const CAUSES = {
  'a stage change': async (backend, customer) => {
    const booking = await createLinkedBooking(backend, customer);
    await moveBooking(backend, booking, 'ALLOTTED');
    return booking.booking_no;
  },
  'a document rejection': async (backend, customer) => {
    const booking = await createLinkedBooking(backend, customer);
    await uploadDocument(customer, booking);
    await rejectDocument(backend, booking, { reason: 'A corner is cut off' });
    return 'A corner is cut off';
  },
  'an appointment confirmation': async (backend, customer) => {
    const vehicle = await createOwnedVehicle(backend, customer);
    await updateAppointment(backend, await createAppointment(backend, vehicle), {
      status: 'CONFIRMED',
    });
    return 'Reschedule';
  },
  'a change of roadside status': async (backend, customer) => {
    const request = await createRoadsideRequest(
      customer,
      await createOwnedVehicle(backend, customer),
    );
    await updateRoadsideRequest(backend, request, {
      status: 'ASSIGNED',
      responder_name: 'Imran Shaikh',
    });
    return 'Imran Shaikh';
  },
  'a warranty activation': async (backend, customer) => {
    const { order } = await createVehicleWithPlan(backend, customer);
    return (await buyPlan(backend, customer, order)).certificateNo;
  },
};

for (const [name, causeNotification] of Object.entries(CAUSES)) {
  test(`${name} opens its screen from the banner and from the push`, async ({
    phone,
    page,
    backend,
    customer,
  }) => {
    await Promise.all([waitForLiveChannel(page), phone.signIn(customer)]);
    const listPushes = await phone.waitForPushRegistration();
    const expectedText = await causeNotification(backend, customer);

    await page.getByRole('region', { name: 'New notification' }).getByRole('link').click();
    await expect(phone.getText(expectedText)).toBeVisible();

    await phone.launch((await waitUntil(() => listPushes()[0])).data);
    await expect(phone.getText(expectedText)).toBeVisible();
  });
}
