import type { QueryContext, RecordReader, Transaction } from '@/database';
import type { PlanSession, PlanView } from '@/domain/adaptation/planView';
import type { CalendarDate } from '@/domain/calendar';
import {
  calculateTrainingStreak,
  classifyTrainingDays,
  isPerformed,
  type DatedSession,
  type TrainingDays,
} from '@/domain/progress/streak';
import { loadPlan } from '@/features/training/queries';
import { loadGoals } from '@/features/training/records';
import { FINISHED_SESSION_FILTER } from './queries';

export const INHERITED_STREAK_KEY = 'inheritedStreak';
const EARLIER_SESSIONS_KEY = 'earlierSessions';

/** The streak that earlier goals pass on to `goalId`. It is cached, because it can span years of plans. */
export interface InheritedStreak {
  goalId: string;
  dates: CalendarDate[];
}

/** The sessions of every goal before the current one. Today does not read them, so they have their own key. */
interface EarlierSessions {
  fingerprint: string;
  sessions: DatedSession[];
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
async function collectEarlierSessions(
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

/** Returns a string that changes when a goal is added, or when an earlier goal or the number of its rows changes. */
async function calculateFingerprint(reader: RecordReader): Promise<string> {
  const goals = await loadGoals(reader);
  const parts: (string | number)[] = [goals.at(-1)?.id ?? ''];
  for (const { id: goalId, updatedAt } of goals.slice(0, -1)) {
    parts.push(
      updatedAt,
      await reader.countRecords('planBaseline', { goalId }),
      await reader.countRecords('adjustment', { goalId }),
      await reader.countRecords('sessionLog', { ...FINISHED_SESSION_FILTER, goalId }),
    );
  }
  return parts.join();
}

/** Returns the cached sessions if they are current, and otherwise builds the plan of every earlier goal. */
async function loadEarlierSessions(context: QueryContext): Promise<EarlierSessions> {
  const fingerprint = await calculateFingerprint(context.reader);
  const cached = await context.reader.getLocalValue<EarlierSessions>(EARLIER_SESSIONS_KEY);
  if (cached?.fingerprint === fingerprint) return cached;
  const sessions = await collectEarlierSessions(context, () => false);
  return { fingerprint, sessions: sessions.map(({ date, status }) => ({ date, status })) };
}

/** Stores what the goals before `goalId`, the current one, contribute to the streak and its calendar. */
export async function cacheEarlierGoals(
  transaction: Transaction,
  context: QueryContext,
  goalId: string,
): Promise<void> {
  const earlierSessions = await loadEarlierSessions(context);
  const { currentDates } = calculateTrainingStreak(classifyTrainingDays(earlierSessions.sessions, context.today));
  const streak: InheritedStreak = { goalId, dates: currentDates };
  await transaction.setLocalValue(EARLIER_SESSIONS_KEY, earlierSessions);
  await transaction.setLocalValue(INHERITED_STREAK_KEY, streak);
}

/** Classifies the days of every goal. */
export async function loadTrainingDays(context: QueryContext): Promise<TrainingDays> {
  const { sessions } = await loadEarlierSessions(context);
  return classifyTrainingDays([...sessions, ...listStreakSessions(await loadPlan(context))], context.today);
}

/** Returns the dates of the streak at the end of the earlier goals. Goals before the last missed day are not read. */
async function calculateInheritedDates(context: QueryContext): Promise<CalendarDate[]> {
  const classify = (sessions: PlanSession[]): TrainingDays => classifyTrainingDays(sessions, context.today);
  const earlierSessions = await collectEarlierSessions(context, (sessions) => hasMissedDay(classify(sessions)));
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
