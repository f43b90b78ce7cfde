import { getExtendedPeriod } from '@vos/domain/warranty/cover-period';
import { findIneligibility } from '@vos/domain/warranty/eligibility';
import { getEarliestCheckTime } from '@vos/domain/warranty/settlement';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { runTransaction, type Queryable } from '../../db/database';
import { matchIdempotencyKey } from '../../db/idempotency';
import { getOnlyRow } from '../../db/rows';
import { ApiError, requireFound } from '../../http/api-error';
import type { RouteRequest } from '../../http/router';
import { lockCustomer } from '../auth/lock-customer';
import { lockOwnVehicle } from '../vehicles/lock-own-vehicle';
import { listLivePurchases } from './list-live-purchases';
import { warrantyPlans as plans, warrantyPurchases as purchases } from './tables';

type PurchaseRequest = RouteRequest<'POST /warranty-purchases'>;

async function getPlan(tx: Queryable, model: string, planId: string) {
  const [plan] = await tx
    .select()
    .from(plans)
    .where(and(eq(plans.id, planId), eq(plans.model, model)));
  return requireFound(plan);
}

async function insertPurchase(tx: Queryable, request: PurchaseRequest) {
  const { userId, body, idempotencyKey, now } = request;
  const vehicle = await lockOwnVehicle(tx, userId, body.vehicleId);
  const plan = await getPlan(tx, vehicle.model, body.planId);
  const { odometerKm = vehicle.odometerKm, price = plan.price } = body;
  const warrantyPurchases = await listLivePurchases(tx, vehicle.id);

  const pending = warrantyPurchases.find(({ status }) => status === 'PENDING');
  if (pending) {
    const existingId = pending.userId === userId ? pending.id : undefined;
    throw new ApiError('PURCHASE_PENDING', { existingId });
  }
  if (plan.isWithdrawn) throw new ApiError('PLAN_WITHDRAWN');
  if (odometerKm < vehicle.odometerKm) throw new ApiError('ODOMETER_BELOW_RECORD');
  const ineligibility = findIneligibility({ ...vehicle, odometerKm, warrantyPurchases }, plan, now);
  if (ineligibility) throw new ApiError(ineligibility);
  if (price !== plan.price) throw new ApiError('PRICE_CHANGED');

  return tx
    .insert(purchases)
    .values({
      userId,
      vehicleId: vehicle.id,
      planId: plan.id,
      ...getExtendedPeriod(vehicle, plan.years),
      years: plan.years,
      kmLimit: plan.kmLimit,
      price: plan.price,
      coveredParts: plan.coveredParts,
      odometerKm,
      idempotencyKey,
      createdAt: now,
      nextCheckAt: getEarliestCheckTime(now),
    })
    .returning()
    .then(getOnlyRow);
}

export async function createPurchase({ db, paymentGateway }: Context, request: PurchaseRequest) {
  if (!paymentGateway) throw new ApiError('PAYMENTS_UNAVAILABLE');

  return runTransaction(db, async (tx) => {
    await lockCustomer(tx, request.userId);
    const [replayed] = await tx
      .select()
      .from(purchases)
      .where(matchIdempotencyKey(purchases, request));
    return replayed ?? insertPurchase(tx, request);
  });
}
