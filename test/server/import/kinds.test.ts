import { IMPORT_KINDS } from '@vos/server/commands/import/kinds/index';
import { generateVin } from '../../support/builders/vehicles';
import { signInCustomer } from '../../support/customers';
import { importCsv, importSamples, readSample } from '../../support/import-csv';
import { setUpBackend } from '../../support/set-up-backend';

const backend = setUpBackend();
let buyer;

beforeAll(async () => {
  buyer = await signInCustomer(backend, { phone: '+919800000022' });
  await importSamples(backend);
});

const queryRows = async (query) => (await backend.admin.query(query)).rows;

function importEditedSample(kindName, oldText, newText) {
  return importCsv(backend, kindName, readSample(kindName).replace(oldText, newText));
}

test.each(Object.keys(IMPORT_KINDS))(
  'repeating the %s sample changes nothing',
  async (kindName) => {
    const sample = readSample(kindName);

    expect(await importCsv(backend, kindName, sample)).toEqual({
      addedCount: 0,
      updatedCount: 0,
      unchangedCount: sample.trim().split('\n').length - 1,
    });
  },
);

test('an import notifies nobody', async () => {
  expect(await queryRows('SELECT FROM notifications')).toEqual([]);
});

test('an imported booking can be linked and read', async () => {
  const { body } = await buyer.post('/bookings/link', { reference: 'BK-310002' });

  expect((await buyer.get(`/bookings/${body.bookingId}`)).body).toMatchObject({
    stage: 'IN_TRANSIT',
    amountPaid: 2_100_000,
    etaDate: '2026-01-15',
    stageHistory: [{ stage: 'BOOKED', at: '2025-11-16T18:30:00.000Z' }],
  });
});

test("a delivered booking is joined to its owner's vehicle", async () => {
  const rows = await queryRows(`
    SELECT booking_no, delivered_on::text FROM bookings JOIN vehicles ON vehicles.id = vehicle_id`);

  expect(rows).toEqual([{ booking_no: 'BK-310003', delivered_on: '2025-12-20' }]);
});

test('a delivered booking without a vehicle is refused', async () => {
  const result = importEditedSample('bookings', /BK-310003(.*),\w+/, `BK-9$1,${generateVin()}`);

  await expect(result).rejects.toThrow('Row 4, column vin: a DELIVERED booking needs');
});

test('repeating the owners does not undo a resale', async () => {
  await backend.staff.query(
    `UPDATE vehicles SET registered_phone = '+919800000099' WHERE reg_no = 'MH 12 AB 4521'`,
  );

  await importSamples(backend, ['owners']);

  expect(
    await queryRows(`SELECT registered_phone FROM vehicles WHERE reg_no = 'MH 12 AB 4521'`),
  ).toEqual([{ registered_phone: '+919800000099' }]);
});

test("a new vehicle with a stored vehicle's plate is refused", async () => {
  await expect(importEditedSample('owners', 'MAT7RG00000900001', generateVin())).rejects.toThrow(
    'Row 2, column reg_no: belongs to a stored vehicle',
  );
});

test('a delivery in the future is refused', async () => {
  await expect(importEditedSample('owners', '17/01/2024', '17/01/2094')).rejects.toThrow(
    'Row 2, column delivered_on: is in the future',
  );
});

test('a changed price updates its plan', async () => {
  const counts = await importEditedSample('plans', '₹14,500', '₹15,000');

  expect(counts).toMatchObject({ addedCount: 0, updatedCount: 1 });
  expect(await queryRows(`SELECT price FROM warranty_plans WHERE model = 'Lehar'`)).toEqual([
    { price: '1500000' },
  ]);
});

test('a model written in another case is the same model', async () => {
  expect(await importEditedSample('models', 'Lehar', 'LEHAR')).toMatchObject({ addedCount: 0 });
});

test("an empty optional cell keeps a dealer's stored value", async () => {
  await importEditedSample('dealers', '18.559,73.7868', ',');

  expect(await queryRows(`SELECT lat FROM dealers WHERE code = 'PNQ-01'`)).toEqual([
    { lat: 18.559 },
  ]);
});

test("changed hours replace a centre's stored hours", async () => {
  const counts = await importEditedSample('centres', '09:00-13:00', '"08:00-11:00, 12:00-14:00"');

  expect(counts).toMatchObject({ addedCount: 0, updatedCount: 1 });
  expect(
    await queryRows(`
      SELECT opens_at, closes_at
      FROM service_centre_hours JOIN service_centres ON id = centre_id
      WHERE code = 'PNQ-S1' AND weekday = 7
      ORDER BY opens_at`),
  ).toEqual([
    { opens_at: '08:00:00', closes_at: '11:00:00' },
    { opens_at: '12:00:00', closes_at: '14:00:00' },
  ]);
});
