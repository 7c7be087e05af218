import type { QueryContext } from '@/database';
import type { PlanSession, PlanView } from '@/domain/adaptation/planView';
import type { CalendarDate } from '@/domain/calendar';
import {
  calculateTrainingStreak,
  classifyTrainingDays,
  isPerformed,
  type TrainingDays,
} from '@/domain/progress/streak';
import { loadPlan } from '@/features/training/queries';
import { loadGoals } from '@/features/training/records';

export const INHERITED_STREAK_KEY = 'inheritedStreak';

/** The streak that earlier goals pass on to `goalId`. It is cached, because it can span years of plans. */
export interface InheritedStreak {
  goalId: string;
  dates: CalendarDate[];
}

/** A goal's remaining sessions are no longer due once it has a result, or from `successorStartDate`. */
function listStreakSessions(plan: PlanView | null, successorStartDate?: CalendarDate): PlanSession[] {
  const closingDate = plan?.goal.result?.date ?? successorStartDate;
  return (plan?.sessions ?? []).filter((session) => {
    if (isPerformed(session)) return true;
    // A race whose result has not been entered yet is not a missed day.
    if (session.prescription.event && session.status === 'missed') return false;
    return closingDate === undefined || session.date < closingDate;
  });
}

/** Collects the sessions of the goals before the current one, newest goal first, until `isSufficient` accepts them. */
async function loadEarlierSessions(
  context: QueryContext,
  isSufficient: (sessions: PlanSession[]) => boolean,
): Promise<PlanSession[]> {
  const [currentGoal, ...earlierGoals] = (await loadGoals(context.reader)).reverse();
  const sessions: PlanSession[] = [];
  let successor = currentGoal;
  for (const goal of earlierGoals) {
    sessions.push(...listStreakSessions(await loadPlan(context, goal.id), successor?.startDate));
    if (isSufficient(sessions)) break;
    successor = goal;
  }
  return sessions;
}

function hasMissedDay(days: TrainingDays): boolean {
  return [...days.values()].includes('missed');
}

/** Classifies the days of every goal. */
export async function loadTrainingDays(context: QueryContext): Promise<TrainingDays> {
  const earlierSessions = await loadEarlierSessions(context, () => false);
  return classifyTrainingDays([...earlierSessions, ...listStreakSessions(await loadPlan(context))], context.today);
}

/** Returns the dates of the streak at the end of the earlier goals. Goals before the last missed day are not read. */
export async function calculateInheritedDates(context: QueryContext): Promise<CalendarDate[]> {
  const classify = (sessions: PlanSession[]): TrainingDays => classifyTrainingDays(sessions, context.today);
  const earlierSessions = await loadEarlierSessions(context, (sessions) => hasMissedDay(classify(sessions)));
  return calculateTrainingStreak(classify(earlierSessions)).currentDates;
}

/** Returns the length of the current streak. `plan` is the current goal's. */
export async function loadStreakLength(context: QueryContext, plan: PlanView | null): Promise<number> {
  const cached = await context.reader.getLocalValue<InheritedStreak>(INHERITED_STREAK_KEY);
  const inheritedDates =
    cached && cached.goalId === plan?.goal.id ? cached.dates : await calculateInheritedDates(context);
  const sessions = [...inheritedDates.map((date) => ({ date, status: 'done' as const })), ...listStreakSessions(plan)];
  return calculateTrainingStreak(classifyTrainingDays(sessions, context.today)).currentDates.length;
}
