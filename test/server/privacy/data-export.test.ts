import { createCustomerWithHistory } from '../../support/builders/privacy';
import { signInCustomer } from '../../support/customers';
import { setUpBackend } from '../../support/set-up-backend';

const backend = setUpBackend();
let history;
let exportedData;

beforeAll(async () => {
  await createCustomerWithHistory(backend);
  history = await createCustomerWithHistory(backend);
  exportedData = (await history.customer.get('/me/data')).body;
});

test("the export holds each of the customer's records, and nobody else's", () => {
  const { customer, details, booking, vehicle, purchase } = history;
  expect(exportedData).toMatchObject({
    profile: { phone: customer.phone, name: details.name, email: details.email },
    sessions: [{ createdAt: expect.any(String) }],
    bookings: [{ bookingNo: booking.booking_no, amountPaid: 5_100_000 }],
    documents: [{ type: 'PAN', status: 'REJECTED', rejectReason: 'Blurred' }],
    documentViews: [{ type: 'PAN', staffName: 'Kavita Rao' }],
    vehicles: [{ vin: vehicle.vin }],
    appointments: [{ notes: details.notes, centre: 'Tarang Service Baner' }],
    roadsideRequests: [{ issue: 'FLAT_TYRE', status: 'RESOLVED' }],
    warrantyPurchases: [{ status: 'ACTIVE', certificateNo: purchase.certificateNo }],
  });
  expect(exportedData.notifications).toHaveLength(3);
});

test('the export holds no position, landmark, image or token', () => {
  expect(JSON.stringify(exportedData)).not.toMatch(/"(lat|lng|landmark)"|\.jpg|token/i);
});

test('a customer can export 10 times an hour', async () => {
  const customer = await signInCustomer(backend);
  const responses = await Promise.all(Array.from({ length: 11 }, () => customer.get('/me/data')));
  expect(responses.flatMap(({ body }) => body.code ?? [])).toEqual(['RATE_LIMITED']);
});
