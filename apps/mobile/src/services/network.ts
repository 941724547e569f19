export interface Network {
  /** Calls `listener` when the phone goes from offline to online. Returns the unsubscribe function. */
  onReconnect(listener: () => void): () => void;
}
