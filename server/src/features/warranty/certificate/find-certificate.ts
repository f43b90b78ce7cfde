import { and, eq, sql } from 'drizzle-orm';
import type { Queryable } from '../../../db/database';
import { users } from '../../auth/tables';
import { vehicles } from '../../vehicles/tables';
import { warrantyPurchases as purchases } from '../tables';

export type Certificate = NonNullable<Awaited<ReturnType<typeof findCertificate>>>;

/** A certificate is made out to the vehicle's present owner, so an unlinked vehicle has none. */
export async function findCertificate(db: Queryable, purchaseId: string) {
  const [certificate] = await db
    .select({
      number: sql<string>`${purchases.certificateNo}`,
      purchase: purchases,
      vehicle: vehicles,
      owner: { id: users.id, name: users.name, email: users.email, language: users.language },
    })
    .from(purchases)
    .innerJoin(vehicles, eq(vehicles.id, purchases.vehicleId))
    .innerJoin(users, eq(users.id, vehicles.userId))
    .where(and(eq(purchases.id, purchaseId), eq(purchases.status, 'ACTIVE')));
  return certificate;
}
