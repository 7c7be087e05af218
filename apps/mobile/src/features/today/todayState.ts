import type { Adjustment, Goal, Pause } from '@/api/schema.gen';
import type { LogEntry, PlanSession, PlanView } from '@/domain/adaptation/planView';
import { addDays, type CalendarDate } from '@/domain/calendar';
import { isPerformed } from '@/domain/progress/streak';

/** After this many days, ratings from memory are no longer worth asking for. */
const CHECK_IN_PROMPT_DAY_COUNT = 3;

export type RestReason = 'scheduled' | 'skipped' | 'restriction';

export type TodayState =
  | { kind: 'no_goal' }
  | { kind: 'goal_day' | 'goal_passed' | 'goal_finished'; goal: Goal }
  | { kind: 'planned' | 'low_readiness' | 'in_progress' | 'finished'; session: PlanSession }
  | { kind: 'paused'; pause: Pause }
  | { kind: 'rest'; reason: RestReason };

function getRestReason(todaySessions: readonly PlanSession[]): RestReason {
  if (todaySessions.some(({ status }) => status === 'skipped')) return 'skipped';
  return todaySessions.some(({ status }) => status === 'rest') ? 'restriction' : 'scheduled';
}

/** Selects what Today's main card shows. The order of the conditions is their precedence. */
export function getTodayState(plan: PlanView | null, today: CalendarDate): TodayState {
  if (!plan) return { kind: 'no_goal' };
  const { goal, inProgressSession, currentPause, todaySessions } = plan;
  if (goal.status !== 'active') return { kind: 'goal_finished', goal };
  if (inProgressSession) return { kind: 'in_progress', session: inProgressSession };
  if (today >= goal.targetDate) return { kind: today === goal.targetDate ? 'goal_day' : 'goal_passed', goal };

  const plannedSession = todaySessions.find(({ status }) => status === 'planned');
  if (plannedSession) {
    return { kind: plannedSession.readinessApplied === 0 ? 'low_readiness' : 'planned', session: plannedSession };
  }
  const finishedSession = todaySessions.filter(isPerformed).at(-1);
  if (finishedSession) return { kind: 'finished', session: finishedSession };
  return currentPause
    ? { kind: 'paused', pause: currentPause }
    : { kind: 'rest', reason: getRestReason(todaySessions) };
}

/** Returns false for a new plan, and for the result of a week without sessions, such as a paused one. */
function isNoteworthy({ rule, explanation }: Adjustment): boolean {
  return explanation.code === 'progress_withheld' ? explanation.parameters.sessionCount > 0 : rule !== 'plan_created';
}

/** Returns the newest entry that the session card does not list. A lighter next week outranks any newer entry. */
export function findLatestChange(plan: PlanView, log: readonly LogEntry[], state: TodayState): Adjustment | null {
  const nextWeek = plan.currentWeek && plan.weeks[plan.weeks.indexOf(plan.currentWeek) + 1];
  if (nextWeek?.reduction) return nextWeek.reduction;
  const listedIds = state.kind === 'planned' ? state.session.adjustments.map(({ id }) => id) : [];
  return (
    log.find(({ adjustment }) => isNoteworthy(adjustment) && !listedIds.includes(adjustment.id))?.adjustment ?? null
  );
}

/** Returns the latest recently finished session without a check-in. */
export function findUnratedSession(plan: PlanView, today: CalendarDate): PlanSession | null {
  if (plan.goal.status !== 'active') return null;
  const startDate = addDays(today, -CHECK_IN_PROMPT_DAY_COUNT);
  return (
    plan.sessions.filter(({ date, log, checkIn }) => date >= startDate && log?.finishedAt && !checkIn).at(-1) ?? null
  );
}

/** Returns the sessions missed since the user last trained, paused or skipped, oldest first. */
export function listMissedSessions(plan: PlanView, today: CalendarDate): PlanSession[] {
  // Once only the event is left, rest serves the goal better than a late session.
  if (plan.currentPause || !plan.nextSession || plan.nextSession.prescription.event) return [];
  const sessions = plan.sessions.filter(
    ({ date, status }) => date <= today && status !== 'planned' && status !== 'rest',
  );
  return sessions.slice(sessions.findLastIndex(({ status }) => status !== 'missed') + 1);
}
