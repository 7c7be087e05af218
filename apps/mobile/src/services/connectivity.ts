export interface Connectivity {
  isOnline(): boolean;
  /** Calls `listener` after each change, and returns the function that stops it. */
  subscribe(listener: () => void): () => void;
}
