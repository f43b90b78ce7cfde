import type { PushMessage, PushResult, PushSender } from '@vos/server/ports/push-sender';

/** A message's ticket id is its push token. */
export class CapturingPushSender implements PushSender {
  /** Newest first. */
  readonly messages: PushMessage[] = [];
  readonly unregisteredTokens = new Set<string>();
  isDown = false;

  async sendMessages(messages: PushMessage[]): Promise<PushResult[]> {
    if (this.isDown) throw new Error('Push provider is unavailable');
    return messages.map((message) => {
      const result = this.getResult(message.to);
      if (result.status === 'accepted') this.messages.unshift(message);
      return result;
    });
  }

  async fetchReceipts(ticketIds: string[]): Promise<Map<string, PushResult>> {
    return new Map(ticketIds.map((ticketId) => [ticketId, this.getResult(ticketId)]));
  }

  private getResult(pushToken: string): PushResult {
    return this.unregisteredTokens.has(pushToken)
      ? { status: 'device-not-registered' }
      : { status: 'accepted', ticketId: pushToken };
  }
}
