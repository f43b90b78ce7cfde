import { getDistanceKm } from '@vos/domain/values/position';
import {
  addCentreGrid,
  createAppointment,
  createCentre,
  createSlot,
  getSlotStart,
  signInOwner,
} from '../../support/builders/service';
import { signInCustomer } from '../../support/customers';
import { setUpBackend } from '../../support/set-up-backend';

const backend = setUpBackend();
beforeAll(async () => {
  await addCentreGrid(backend, 1000);
  await createCentre(backend, { name: 'Sai Motors', address: 'Canal Road', city: 'Kota' });
});

async function listCentres(customer, query, offset = 0) {
  const { body } = await customer.get(
    `/service-centres?${new URLSearchParams({ ...query, offset })}`,
  );
  return body.nextOffset
    ? [...body.items, ...(await listCentres(customer, query, body.nextOffset))]
    : body.items;
}

test('1,000 centres come nearest first, each once', async () => {
  const origin = { lat: 21.146, lng: 79.088 };

  const centres = await listCentres(await signInCustomer(backend), { ...origin, search: 'grid' });

  const distances = centres.map((centre) => getDistanceKm(origin, centre));
  expect(new Set(centres.map(({ id }) => id)).size).toBe(1000);
  expect(distances).toEqual(distances.toSorted((first, second) => first - second));
});

test('without a position the first 50 centres come by name', async () => {
  const { body } = await (await signInCustomer(backend)).get('/service-centres');

  expect([body.items.at(0).name, body.items.at(-1).name, body.nextOffset]).toEqual([
    'Grid Centre 0001',
    'Grid Centre 0050',
    50,
  ]);
});

test.each(['sai', 'KOTA', ' canal,  sai ', 'sai\\', 'sai%'])(
  'a search for %j finds the centre',
  async (search) => {
    const centres = await listCentres(await signInCustomer(backend), { search });

    expect(centres.map(({ name }) => name)).toEqual(['Sai Motors']);
  },
);

test('an inactive centre is not listed', async () => {
  await createCentre(backend, { name: 'Shuttered Garage', is_active: false });

  expect(await listCentres(await signInCustomer(backend), { search: 'shuttered' })).toEqual([]);
});

test('the last centre used is that of the latest appointment that was not cancelled', async () => {
  const owner = await signInOwner(backend);
  const addVisit = async (dayOffset, fields) =>
    createAppointment(backend, owner.vehicle, {
      slot: await createSlot(backend, { start: getSlotStart(backend, dayOffset) }),
      ...fields,
    });
  const latestVisit = await addVisit(-20, { status: 'COMPLETED', final_odometer_km: 11_000 });
  await addVisit(-90, { status: 'COMPLETED', final_odometer_km: 6000 });
  await addVisit(-5, { status: 'CANCELLED' });

  const { body } = await owner.get('/service-centres');

  expect(body.lastUsed.id).toBe(latestVisit.centre_id);
});
