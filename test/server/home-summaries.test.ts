import { matchesSummary } from '../../mobile/src/features/offline/cache-entries';
import { createCustomerWithHistory } from '../support/builders/privacy';
import { setUpBackend } from '../support/set-up-backend';

// A summary that never matched its record would make the app prefetch it after every fetch of Home.
const backend = setUpBackend();
let customer;
let home;

beforeAll(async () => {
  ({ customer } = await createCustomerWithHistory(backend));
  home = (await customer.get('/home')).body;
});

test('a booking matches its summary on Home', async () => {
  const [summary] = home.bookings;
  const booking = (await customer.get(`/bookings/${summary.id}`)).body;
  expect(matchesSummary(booking, summary)).toBe(true);
});

test('a vehicle matches its summary and its appointment on Home', async () => {
  const [{ appointmentId, ...summary }] = home.vehicles;
  const vehicle = (await customer.get(`/vehicles/${summary.id}`)).body;
  expect(matchesSummary(vehicle, { ...summary, appointment: home.appointments[0] })).toBe(true);
});
