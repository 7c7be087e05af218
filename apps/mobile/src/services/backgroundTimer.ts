export interface BackgroundTimer {
  /** Calls `callback` after the delay, also while the app is in the background. Returns the function that cancels it. */
  schedule(callback: () => void, delayMilliseconds: number): () => void;
}
