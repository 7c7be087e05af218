import type { CalendarDate } from '../calendar';

/** A date with a finished session is `trained`, even if another session of that date was not done. */
export type TrainingDayStatus = 'trained' | 'missed' | 'paused' | 'planned';

/** Rest days have no entry. */
export type TrainingDays = ReadonlyMap<CalendarDate, TrainingDayStatus>;

export interface TrainingStreak {
  currentLength: number;
  longestLength: number;
}

/** Counts trained days since the last missed one. Rest days and pauses neither add to a streak nor end it. */
export function calculateTrainingStreak(days: TrainingDays): TrainingStreak {
  let currentLength = 0;
  let longestLength = 0;
  for (const date of [...days.keys()].sort()) {
    const status = days.get(date);
    if (status === 'missed') currentLength = 0;
    if (status === 'trained') currentLength += 1;
    longestLength = Math.max(longestLength, currentLength);
  }
  return { currentLength, longestLength };
}
