import type { CommandContext, RecordReader } from '@/database';

const LOCAL_KEY = 'playerState';

export interface Countdown {
  kind: 'rest' | 'work';
  /** Epoch milliseconds. A stored end time stays right while the app is suspended or closed. */
  endTime: number;
  totalSeconds: number;
}

/** Where the user is in a session. It is stored on the phone, so the player resumes after the system ends the app. */
export interface PlayerState {
  sessionId: string;
  /** Null selects the first exercise with an open set. */
  stepIndex: number | null;
  /** The set counts that the user has raised, by exercise id. */
  setCounts: Record<string, number>;
  countdown: Countdown | null;
  /** When the running stopwatch showed zero, in epoch milliseconds. It is null while the stopwatch is stopped. */
  stopwatchStartTime: number | null;
  /** The elapsed time at which the stopwatch was last stopped. */
  stopwatchSeconds?: number;
}

export type StopwatchState = Pick<PlayerState, 'stopwatchStartTime' | 'stopwatchSeconds'>;

export async function loadPlayerState(reader: RecordReader, sessionId: string): Promise<PlayerState> {
  const stored = await reader.getLocalValue<PlayerState>(`${LOCAL_KEY}:${sessionId}`);
  return stored ?? { sessionId, stepIndex: null, setCounts: {}, countdown: null, stopwatchStartTime: null };
}

export function updatePlayerState(
  { database }: CommandContext,
  changes: Partial<PlayerState> & Pick<PlayerState, 'sessionId'>,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const state = await loadPlayerState(transaction, changes.sessionId);
    await transaction.setLocalValue(`${LOCAL_KEY}:${changes.sessionId}`, { ...state, ...changes });
  });
}

export function clearPlayerState({ database }: CommandContext, sessionId: string): Promise<void> {
  return database.runTransaction((transaction) => transaction.setLocalValue(`${LOCAL_KEY}:${sessionId}`, null));
}

export function createCountdown(kind: Countdown['kind'], now: Date, totalSeconds: number): Countdown {
  return { kind, totalSeconds, endTime: now.getTime() + totalSeconds * 1000 };
}
