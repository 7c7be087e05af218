import type { QueryContext } from '@/database';
import type { PlanSession } from '@/domain/adaptation/planView';
import type { CalendarDate } from '@/domain/calendar';
import {
  calculateTrainingStreak,
  classifyTrainingDays,
  isPerformed,
  type TrainingDays,
} from '@/domain/progress/streak';
import { loadPlan } from '@/features/training/queries';
import { loadGoals } from '@/features/training/records';

function affectsStreak(session: PlanSession, closingDate: CalendarDate | undefined): boolean {
  if (isPerformed(session)) return true;
  // A race whose result has not been entered yet is not a missed day.
  if (session.prescription.event && session.status === 'missed') return false;
  return closingDate === undefined || session.date < closingDate;
}

/** Classifies the days of each goal, newest goal first, until `isSufficient` accepts the days so far. */
async function collectTrainingDays(
  context: QueryContext,
  isSufficient: (days: TrainingDays) => boolean,
): Promise<TrainingDays> {
  const goals = (await loadGoals(context.reader)).reverse();
  const sessions: PlanSession[] = [];
  let days: TrainingDays = new Map();
  for (const [index, goal] of goals.entries()) {
    // A goal's remaining sessions are no longer due once it has a result or a successor.
    const closingDate = goal.result?.date ?? goals[index - 1]?.startDate;
    const plan = await loadPlan(context, goal.id);
    sessions.push(...(plan?.sessions ?? []).filter((session) => affectsStreak(session, closingDate)));
    days = classifyTrainingDays(sessions, context.today);
    if (isSufficient(days)) break;
  }
  return days;
}

export function loadTrainingDays(context: QueryContext): Promise<TrainingDays> {
  return collectTrainingDays(context, () => false);
}

/** Returns the current streak. Goals before the last missed day cannot affect it and are not read. */
export async function loadStreakLength(context: QueryContext): Promise<number> {
  const days = await collectTrainingDays(context, (daysSoFar) => [...daysSoFar.values()].includes('missed'));
  return calculateTrainingStreak(days).currentLength;
}
