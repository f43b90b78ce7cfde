import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { runTransaction, type Queryable } from '../../db/database';
import { isLockTimeout } from '../../db/errors';
import { ApiError } from '../../http/api-error';
import type { Session } from '../../http/authenticator';
import { lockCustomer } from '../auth/lock-customer';
import { users } from '../auth/tables';
import { eraseCustomerDocuments } from '../documents/erase-customer-documents';
import { isRequestLive } from '../roadside/select-requests';
import { roadsideRequests } from '../roadside/tables';
import { warrantyPurchases } from '../warranty/tables';

const MAX_ATTEMPTS = 10;

async function requireNothingOpen(tx: Queryable, userId: string): Promise<void> {
  const isPendingPurchase = and(
    eq(warrantyPurchases.userId, userId),
    eq(warrantyPurchases.status, 'PENDING'),
  );
  const isLiveRequest = and(eq(roadsideRequests.userId, userId), isRequestLive);

  if (await tx.$count(warrantyPurchases, isPendingPurchase))
    throw new ApiError('DELETION_BLOCKED_BY_PAYMENT');
  if (await tx.$count(roadsideRequests, isLiveRequest))
    throw new ApiError('DELETION_BLOCKED_BY_ROADSIDE');
}

async function deleteCustomer(tx: Queryable, userId: string): Promise<void> {
  await lockCustomer(tx, userId, 'update');
  // A staff write locks in the opposite order: its row, then the customer that it notifies. With a
  // timeout below PostgreSQL's deadlock_timeout of 1 s, this transaction is aborted and not that one.
  await tx.execute(sql`SET LOCAL lock_timeout = '200ms'`);

  await requireNothingOpen(tx, userId);
  await eraseCustomerDocuments(tx, userId);
  // Foreign keys and their triggers end sessions, free seats, and erase notes and positions.
  await tx.delete(users).where(eq(users.id, userId));
}

export async function deleteAccount({ db }: Context, { userId }: Session): Promise<void> {
  for (let attempt = 1; ; attempt += 1) {
    try {
      await runTransaction(db, (tx) => deleteCustomer(tx, userId));
      return;
    } catch (error) {
      if (!isLockTimeout(error) || attempt === MAX_ATTEMPTS) throw error;
    }
  }
}
