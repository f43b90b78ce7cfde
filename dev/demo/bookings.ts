import { ORDER_STAGES } from '@vos/domain/bookings/stages';
import { DAY_MS } from '@vos/domain/values/duration';
import { toIndiaDate } from '@vos/domain/values/india-time';
import type pg from 'pg';
import { insertRow } from '../database/insert-row';
import { NEW_BUYER, OWNER, WAITING_BUYER } from './customers';
import type { DemoStep } from './demo-step';

function getTimeInDays(dayCount: number): Date {
  return new Date(Date.now() + dayCount * DAY_MS);
}

function buildStageHistory(dayOffsets: number[]): string {
  return JSON.stringify(
    dayOffsets.map((offset, index) => ({ stage: ORDER_STAGES[index], at: getTimeInDays(offset) })),
  );
}

async function findDealerId(client: pg.PoolClient, code: string) {
  const { rows } = await client.query<{ id: string }>('SELECT id FROM dealers WHERE code = $1', [
    code,
  ]);
  return rows[0]?.id;
}

async function addNewBuyer(client: pg.PoolClient): Promise<void> {
  await insertRow(client, 'bookings', {
    booking_no: 'BK-240117',
    registered_phone: NEW_BUYER.phone,
    customer_name: NEW_BUYER.name,
    model: 'Shikhar',
    variant: 'ZX Automatic',
    colour: 'Monsoon Blue',
    dealer_id: await findDealerId(client, 'PNQ-01'),
    amount_paid: 5_100_000,
  });
}

async function addWaitingBuyer(client: pg.PoolClient): Promise<void> {
  const user = await insertRow(client, 'users', {
    phone: WAITING_BUYER.phone,
    name: WAITING_BUYER.name,
  });
  const etaDate = toIndiaDate(getTimeInDays(6));
  const booking = await insertRow(client, 'bookings', {
    booking_no: 'BK-240093',
    user_id: user.id,
    registered_phone: WAITING_BUYER.phone,
    customer_name: WAITING_BUYER.name,
    model: 'Sarit',
    variant: 'VX Hybrid',
    colour: 'Thar Copper',
    dealer_id: await findDealerId(client, 'LKO-01'),
    amount_paid: 10_000_000,
    stage: 'IN_TRANSIT',
    stage_history: buildStageHistory([-24.3, -22.2, -12.4, -6.3, -3.4]),
    eta_date: etaDate,
  });

  const etaHistory = [
    { etaDate, reason: 'Fog on the highway', at: getTimeInDays(-1.2) },
    { etaDate: toIndiaDate(getTimeInDays(4)), reason: null, at: getTimeInDays(-12.4) },
  ];
  await client.query('UPDATE bookings SET eta_history = $1 WHERE id = $2', [
    JSON.stringify(etaHistory),
    booking.id,
  ]);

  const updates = [
    {
      leg: 'FACTORY',
      lat: 18.7603,
      lng: 73.8635,
      note: 'Loaded at the Chakan plant',
      at: getTimeInDays(-3.4),
    },
    {
      leg: 'STOCKYARD',
      lat: 25.4484,
      lng: 78.5685,
      note: 'Reached the Jhansi stockyard',
      at: getTimeInDays(-0.3),
    },
  ];
  for (const update of updates)
    await insertRow(client, 'delivery_updates', { booking_id: booking.id, ...update });
}

async function addOwner(client: pg.PoolClient): Promise<void> {
  const user = await insertRow(client, 'users', { phone: OWNER.phone, name: OWNER.name });
  const car = {
    user_id: user.id,
    registered_phone: OWNER.phone,
    vin: OWNER.vin,
    model: 'Shikhar',
    variant: 'VX Manual',
    colour: 'Nilgiri Green',
    dealer_id: await findDealerId(client, 'PNQ-01'),
  };
  const vehicle = await insertRow(client, 'vehicles', {
    ...car,
    reg_no: 'MH 12 TR 4821',
    delivered_on: toIndiaDate(getTimeInDays(-540)),
    odometer_km: 12_000,
  });
  await insertRow(client, 'bookings', {
    ...car,
    booking_no: 'BK-230482',
    customer_name: OWNER.name,
    amount_paid: 5_100_000,
    stage: 'DELIVERED',
    stage_history: buildStageHistory([-580, -578, -565, -556, -551, -543, -540]),
    vehicle_id: vehicle.id,
    created_at: getTimeInDays(-580),
  });
}

export const addDemoBookings: DemoStep = async (client) => {
  await addNewBuyer(client);
  await addWaitingBuyer(client);
  await addOwner(client);
};
