// The test backend as a child process, because the server does not load under jest-expo's presets.
import { createLinkedBooking } from '../builders/bookings';
import { readStoredImage } from '../builders/documents';
import { createSlot } from '../builders/service';
import { createOwnedVehicle } from '../builders/vehicles';
import { readLatestCode, signInCustomer } from '../customers';
import { readQuadrants } from '../images';
import { startTestBackend } from '../start-test-backend';

const backend = await startTestBackend();
const slot = await createSlot(backend, { capacity: 10 });

const commands = {
  async createOwner() {
    const customer = await signInCustomer(backend);
    // Lifts the resend wait, so that the app can request a code at once.
    await backend.admin.query('DELETE FROM one_time_codes');
    return {
      id: customer.id,
      phone: customer.phone,
      booking: await createLinkedBooking(backend, customer),
      vehicle: await createOwnedVehicle(backend, customer),
    };
  },
  readLatestCode: (phone) => readLatestCode(backend, phone),
  readStoredQuadrants: async (owner) =>
    readQuadrants(await readStoredImage(backend, owner, owner.booking)),
  queryRows: async (text, values) => (await backend.admin.query(text, values)).rows,
};

process.on('message', async ({ name, parameters }) => {
  try {
    process.send({ result: await commands[name](...parameters) });
  } catch (error) {
    process.send({ error: error.stack });
  }
});
process.once('disconnect', () => backend.stop());
process.send({ result: { url: backend.url, slot } });
