import { and, eq, sql } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { queueJob } from '../../jobs/queue-job';
import { isBookingFinal } from '../bookings/select-bookings';
import { bookings } from '../bookings/tables';
import { documentRequirements } from './tables';

/**
 * Returns the documents that `userId` uploaded to MISSING; only a closed booking keeps its approvals.
 * `tx` must hold the customer's lock. A job deletes the images after the commit.
 */
export async function eraseCustomerDocuments(tx: Queryable, userId: string): Promise<void> {
  const { status, bookingId, uploadedBy } = documentRequirements;

  await tx
    .update(documentRequirements)
    .set({
      status: sql`CASE WHEN ${isBookingFinal} AND ${status} = 'APPROVED' THEN ${status} ELSE 'MISSING' END`,
      rejectReason: null,
      fileKey: null,
      uploadedBy: null,
      updatedAt: sql`now()`,
    })
    .from(bookings)
    .where(and(eq(bookings.id, bookingId), eq(uploadedBy, userId)));
  await queueJob(tx, 'delete_customer_images', { userId });
}
