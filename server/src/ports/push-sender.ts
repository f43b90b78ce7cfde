import type { NotificationTarget } from '@vos/domain/notifications/target';

export interface PushMessage {
  to: string;
  title: string;
  body: string;
  data: NotificationTarget;
  priority: 'normal' | 'high';
}

export type PushResult = { status: 'accepted' } | { status: 'device-not-registered' };

export interface PushSender {
  /** Resolves with one result per message, in order. Rejects when the call should be retried. */
  sendMessages(messages: PushMessage[]): Promise<PushResult[]>;
}
