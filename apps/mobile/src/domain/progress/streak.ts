import type { PlanSession } from '../adaptation/planView';
import type { CalendarDate } from '../calendar';

export type TrainingDayStatus = 'trained' | 'missed' | 'paused' | 'planned';

/** Rest days have no entry. */
export type TrainingDays = ReadonlyMap<CalendarDate, TrainingDayStatus>;

export interface TrainingStreak {
  /** The trained dates since the last missed one, oldest first. */
  currentDates: CalendarDate[];
  longestLength: number;
}

export type DatedSession = Pick<PlanSession, 'date' | 'status'>;

export function isPerformed({ status }: DatedSession): boolean {
  return status === 'done' || status === 'emergency';
}

function getDayStatus(session: DatedSession, today: CalendarDate): TrainingDayStatus | null {
  if (isPerformed(session)) return 'trained';
  switch (session.status) {
    case 'paused':
    case 'missed':
      return session.status;
    // A skip can be undone until its day is over.
    case 'skipped':
      return session.date < today ? 'missed' : null;
    case 'rest':
      return null;
    default:
      return 'planned';
  }
}

/** Classifies the dates of `sessions`. One performed session makes its date trained, whatever else was due. */
export function classifyTrainingDays(sessions: readonly DatedSession[], today: CalendarDate): TrainingDays {
  const days = new Map<CalendarDate, TrainingDayStatus>();
  for (const session of sessions) {
    const status = getDayStatus(session, today);
    if (status && days.get(session.date) !== 'trained') days.set(session.date, status);
  }
  return days;
}

/** Counts trained days since the last missed one. Rest days and pauses neither add to a streak nor end it. */
export function calculateTrainingStreak(days: TrainingDays): TrainingStreak {
  let currentDates: CalendarDate[] = [];
  let longestLength = 0;
  for (const date of [...days.keys()].sort()) {
    const status = days.get(date);
    if (status === 'missed') currentDates = [];
    if (status === 'trained') currentDates.push(date);
    longestLength = Math.max(longestLength, currentDates.length);
  }
  return { currentDates, longestLength };
}
