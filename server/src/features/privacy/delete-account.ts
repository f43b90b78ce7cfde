import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { runTransaction } from '../../db/database';
import { ApiError } from '../../http/api-error';
import type { Session } from '../../http/authenticator';
import { users } from '../auth/tables';
import { eraseCustomerDocuments } from '../documents/erase-customer-documents';
import { isRequestLive } from '../roadside/select-requests';
import { roadsideRequests } from '../roadside/tables';
import { warrantyPurchases } from '../warranty/tables';

export async function deleteAccount({ db }: Context, { userId }: Session): Promise<void> {
  const isPendingPurchase = and(
    eq(warrantyPurchases.userId, userId),
    eq(warrantyPurchases.status, 'PENDING'),
  );
  const isLiveRequest = and(eq(roadsideRequests.userId, userId), isRequestLive);

  await runTransaction(db, async (tx) => {
    // FOR UPDATE conflicts with foreign key checks, so no purchase or request appears after ours.
    await tx.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('update');
    if (await tx.$count(warrantyPurchases, isPendingPurchase))
      throw new ApiError('DELETION_BLOCKED_BY_PAYMENT');
    if (await tx.$count(roadsideRequests, isLiveRequest))
      throw new ApiError('DELETION_BLOCKED_BY_ROADSIDE');

    await eraseCustomerDocuments(tx, userId);
    // Foreign keys and their triggers end sessions, free seats, and erase notes and positions.
    await tx.delete(users).where(eq(users.id, userId));
  });
}
