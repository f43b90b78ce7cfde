/** Hands over to other apps, and receives deep links from them. */
export interface Launcher {
  dialNumber(number: string): Promise<void>;
  openUrl(url: string): Promise<void>;
  openSettings(): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Reports the link that launched the app, then later ones. Returns a function that unsubscribes. */
  subscribeToLinks(listener: (url: string) => void): () => void;
}
