import { MINUTE_MS } from '@vos/domain/values/duration';
import type { Context } from '../../context';
import { queueJob } from '../../jobs/queue-job';
import { recordPushFailure } from './record-push-failure';

const CHECK_DELAY_MS = 15 * MINUTE_MS;
const MAX_ATTEMPTS = 4;

export interface Ticket {
  id: string;
  /** The push token that the message went to. */
  to: string;
}

export interface ReceiptCheck {
  tickets: Ticket[];
  /** Counts from 1. */
  attempt: number;
}

export async function queueReceiptCheck(
  { db, clock }: Context,
  check: ReceiptCheck,
): Promise<void> {
  if (check.tickets.length === 0 || check.attempt > MAX_ATTEMPTS) return;
  const runAt = new Date(clock.now().getTime() + CHECK_DELAY_MS);
  await queueJob(db, 'check_push_receipts', check, { runAt });
}

/** An uninstalled app usually shows only here, after the provider has accepted the message. */
export async function checkPushReceipts(
  context: Context,
  { tickets, attempt }: ReceiptCheck,
): Promise<void> {
  if (!context.pushSender) return;
  const receipts = await context.pushSender.fetchReceipts(tickets.map(({ id }) => id));

  for (const { id, to } of tickets) {
    const receipt = receipts.get(id);
    if (receipt && receipt.status !== 'accepted') await recordPushFailure(context, to, receipt);
  }
  await queueReceiptCheck(context, {
    tickets: tickets.filter(({ id }) => !receipts.has(id)),
    attempt: attempt + 1,
  });
}
