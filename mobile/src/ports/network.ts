export interface Network {
  /** Reports the current state and then each change. Returns a function that unsubscribes. */
  subscribeToState(listener: (hasNetwork: boolean) => void): () => void;
}
