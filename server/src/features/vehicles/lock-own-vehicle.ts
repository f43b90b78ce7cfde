import { and, eq } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { requireFound } from '../../http/api-error';
import { vehicles } from './tables';

/** Throws NOT_FOUND unless `userId` owns the vehicle. A resale waits until `tx` ends. */
export async function lockOwnVehicle(tx: Queryable, userId: string, vehicleId: string) {
  const [vehicle] = await tx
    .select()
    .from(vehicles)
    .where(and(eq(vehicles.id, vehicleId), eq(vehicles.userId, userId)))
    .for('no key update');
  return requireFound(vehicle);
}
