import type { PushMessage, PushResult, PushSender } from '@vos/server/ports/push-sender';

export class CapturingPushSender implements PushSender {
  /** Newest first. */
  readonly messages: PushMessage[] = [];
  readonly unregisteredTokens = new Set<string>();
  isDown = false;

  sendMessages(messages: PushMessage[]): Promise<PushResult[]> {
    if (this.isDown) return Promise.reject(new Error('Push provider is unavailable'));
    const results = messages.map((message): PushResult => {
      if (this.unregisteredTokens.has(message.to)) return { status: 'device-not-registered' };
      this.messages.unshift(message);
      return { status: 'accepted' };
    });
    return Promise.resolve(results);
  }
}
