import { getExtendedPeriod } from '@vos/domain/warranty/cover-period';
import { findIneligibility } from '@vos/domain/warranty/eligibility';
import { getEarliestCheckTime } from '@vos/domain/warranty/settlement';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { runTransaction, type Queryable } from '../../db/database';
import { getOnlyRow } from '../../db/rows';
import { ApiError, requireFound } from '../../http/api-error';
import type { RouteRequest } from '../../http/router';
import { users } from '../auth/tables';
import { vehicles } from '../vehicles/tables';
import { listLivePurchases } from './list-live-purchases';
import { warrantyPlans as plans, warrantyPurchases as purchases } from './tables';

type PurchaseRequest = RouteRequest<'POST /warranty-purchases'>;

async function findReplayedPurchase(tx: Queryable, { userId, idempotencyKey }: PurchaseRequest) {
  if (!idempotencyKey) return undefined;
  const [purchase] = await tx
    .select()
    .from(purchases)
    .where(and(eq(purchases.userId, userId), eq(purchases.idempotencyKey, idempotencyKey)));
  return purchase;
}

async function lockVehicleWithPlan(tx: Queryable, { userId, body }: PurchaseRequest) {
  const [row] = await tx
    .select({ vehicle: vehicles, plan: plans })
    .from(vehicles)
    .innerJoin(plans, eq(plans.model, vehicles.model))
    .where(
      and(eq(vehicles.id, body.vehicleId), eq(vehicles.userId, userId), eq(plans.id, body.planId)),
    )
    .for('no key update', { of: vehicles });
  return requireFound(row);
}

async function insertPurchase(tx: Queryable, request: PurchaseRequest) {
  const { userId, idempotencyKey, now } = request;
  const { odometerKm, price } = request.body;
  const { vehicle, plan } = await lockVehicleWithPlan(tx, request);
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
    // Orders this request against its own replays and against deletion of the account.
    await tx
      .select({ id: users.id })
      .from(users)
      .where(eq(users.id, request.userId))
      .for('no key update');
    return (await findReplayedPurchase(tx, request)) ?? insertPurchase(tx, request);
  });
}
