import type { NotificationTarget } from '@vos/domain/notifications/target';

export const MAX_PUSH_BATCH_SIZE = 100;

export interface PushMessage {
  to: string;
  title: string;
  body: string;
  data: NotificationTarget;
  priority: 'normal' | 'high';
}

export type PushResult =
  | { status: 'accepted'; ticketId: string }
  | { status: 'device-not-registered' }
  /** Sending the message again later may succeed. */
  | { status: 'deferred'; code: string }
  | { status: 'refused'; code: string };

export interface PushSender {
  /**
   * Takes at most `MAX_PUSH_BATCH_SIZE` messages and resolves with one result each, in order.
   * Rejects when the call should be retried.
   */
  sendMessages(messages: PushMessage[]): Promise<PushResult[]>;
  /** Resolves with Apple's and Google's results by ticket id, omitting those not yet known. */
  fetchReceipts(ticketIds: string[]): Promise<Map<string, PushResult>>;
}
