import { and, eq, isNull, or, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { vehicles } from './tables';

export interface Claimant {
  id: string;
  phone: string;
}

/** Links the vehicle that matches `condition` if it is registered to the claimant's phone. */
export async function claimVehicle(
  tx: Queryable,
  claimant: Claimant,
  condition: SQL,
): Promise<string | null> {
  const [vehicle] = await tx
    .update(vehicles)
    .set({ userId: claimant.id })
    .where(
      and(
        condition,
        eq(vehicles.registeredPhone, claimant.phone),
        or(isNull(vehicles.userId), eq(vehicles.userId, claimant.id)),
      ),
    )
    .returning({ id: vehicles.id });
  return vehicle?.id ?? null;
}
