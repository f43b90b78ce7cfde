import { VEHICLE_BATCH_SIZE } from '@vos/server/features/reminders/send-reminders';
import { ensureModel } from '../../support/builders/catalogue';
import { getSlotStart } from '../../support/builders/service';
import { signInCustomer } from '../../support/customers';
import { setUpBackend } from '../../support/set-up-backend';

const backend = setUpBackend();

test('every linked vehicle is reminded once, across batches', async () => {
  const customer = await signInCustomer(backend);
  const linkedCount = VEHICLE_BATCH_SIZE + 1;
  await backend.admin.query(
    `INSERT INTO vehicles (user_id, registered_phone, vin, model, delivered_on)
     SELECT CASE WHEN index > 0 THEN $1::uuid END, $2, lpad(index::text, 17, '0'), $3, to_india_date(now())
     FROM generate_series(0, $4::integer) AS index`,
    [customer.id, customer.phone, await ensureModel(backend), linkedCount],
  );
  backend.clock.freezeAt(getSlotStart(backend, 360, '12:00'));

  await backend.runTask('send_reminders');

  const { rows } = await backend.admin.query(
    'SELECT count(*)::integer AS total, count(DISTINCT target_id)::integer AS distinct FROM notifications',
  );
  expect(rows).toEqual([{ total: linkedCount, distinct: linkedCount }]);
});
