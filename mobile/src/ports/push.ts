import type { PUSH_CHANNELS } from '@vos/domain/notifications/channels';

export interface Push {
  /** Prompts only while the permission is undecided. */
  requestPermission(channelNames: Record<keyof typeof PUSH_CHANNELS, string>): Promise<void>;
  /** Resolves with undefined unless notifications are allowed. */
  getToken(): Promise<string | undefined>;
  /** Reports the tap that launched the app, then later ones. Returns a function that unsubscribes. */
  subscribeToTaps(listener: (data: Record<string, unknown>) => void): () => void;
  dismissNotifications(): Promise<void>;
}
