/** Sends crash reports. No method throws, and a report that cannot be sent is dropped. */
export interface CrashReporter {
  /** Null after sign-out. */
  setUserId(userId: string | null): void;
  reportError(error: unknown): void;
}
