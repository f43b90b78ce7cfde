import { and, eq, isNull, or, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import type { Customer } from '../auth/lock-customer';
import { vehicles } from './tables';

/** Links the vehicle that matches `condition` if it is registered to the customer's phone. */
export async function claimVehicle(
  tx: Queryable,
  customer: Customer,
  condition: SQL,
): Promise<string | null> {
  const [vehicle] = await tx
    .update(vehicles)
    .set({ userId: customer.id })
    .where(
      and(
        condition,
        eq(vehicles.registeredPhone, customer.phone),
        or(isNull(vehicles.userId), eq(vehicles.userId, customer.id)),
      ),
    )
    .returning({ id: vehicles.id });
  return vehicle?.id ?? null;
}
