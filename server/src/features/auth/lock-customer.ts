import { eq } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { ApiError } from '../../http/api-error';
import { users } from './tables';

export interface Customer {
  id: string;
  phone: string;
}

/**
 * Serializes a customer's writes with their replays and with the deletion of the account. Take it
 * before any other row lock. The strength `update` also blocks inserts that reference the customer.
 */
export async function lockCustomer(
  tx: Queryable,
  userId: string,
  strength: 'no key update' | 'update' = 'no key update',
): Promise<Customer> {
  const [user] = await tx
    .select({ phone: users.phone })
    .from(users)
    .where(eq(users.id, userId))
    .for(strength);
  if (!user?.phone) throw new ApiError('UNAUTHENTICATED');
  return { id: userId, phone: user.phone };
}
