import type { PUSH_CHANNELS } from '@vos/domain/notifications/channels';

export interface Push {
  /** Asks for permission if it is undecided. Resolves with undefined when it is denied. */
  requestToken(
    channelNames: Record<keyof typeof PUSH_CHANNELS, string>,
  ): Promise<string | undefined>;
  /** Reports the tap that launched the app, then later ones. Returns a function that unsubscribes. */
  subscribeToTaps(listener: (data: Record<string, unknown>) => void): () => void;
  dismissNotifications(): Promise<void>;
}
