import type { Adjustment, BaselineWeek, Goal, Prescription, SessionLog } from '@/api/schema.gen';

import type { CalendarDate } from '../calendar';
import { groupBy, sortBy, sumBy } from '../collections';
import { countSets } from '../plan/sessionDuration';
import { applyAdjustments, isRestDay, type AdjustedPlan, type AdjustedSession } from './AdjustedPlan';
import type { PlanSession, PlanView, PlanWeek, SessionStatus } from './planView';
import { resolvePrescription } from './resolvePrescription';
import { listPainEpisodes, listRestrictions } from './restrictions';
import { findPause } from './rules/reschedule';
import { parseSessionId } from './sessionId';
import { READINESS_CUT_PERCENT } from './thresholds';
import type { TrainingHistory } from './TrainingHistory';
import { countEnduranceMinutes } from './volumeChanges';
import { findWeek } from './weeks';

export interface PlanViewInput {
  goal: Goal;
  history: TrainingHistory;
  adjustments: readonly Adjustment[];
  today: CalendarDate;
}

function getStatus(session: AdjustedSession, log: SessionLog | null, { goal, today }: PlanViewInput): SessionStatus {
  if (log && !log.finishedAt) return 'in_progress';
  if (log) return log.prescription.titleCode === 'emergency' ? 'emergency' : 'done';
  if (session.availability !== 'planned') return session.availability;
  if (isRestDay(session.content)) return 'rest';
  if (session.content.event && goal.result) return 'done';
  return session.date < today ? 'missed' : 'planned';
}

function getReadinessApplied(adjustments: readonly Adjustment[]): number {
  const code = adjustments.find(({ rule }) => rule === 'readiness')?.explanation.code;
  if (code === 'readiness_emergency') return 0;
  return code === 'readiness_reduced' ? (100 - READINESS_CUT_PERCENT) / 100 : 1;
}

/** Returns the plan's sessions, and the logged sessions that its baseline lacks. */
function listAllSessions(plan: AdjustedPlan, history: TrainingHistory): AdjustedSession[] {
  const unlistedSessions = history.logs
    .filter(({ sessionId }) => !plan.getSession(sessionId))
    .map(({ sessionId: id, date, prescription: content }): AdjustedSession => ({
      id,
      originalDate: parseSessionId(id).originalDate,
      baseline: null,
      adjustmentIds: [],
      date,
      availability: 'planned',
      content,
    }));
  return [...plan.listSessions(), ...unlistedSessions];
}

/** Returns a function that presents one session of `plan`. */
function createSessionPresenter(plan: AdjustedPlan, input: PlanViewInput): (session: AdjustedSession) => PlanSession {
  const { history } = input;
  const adjustmentsById = new Map(input.adjustments.map((adjustment) => [adjustment.id, adjustment]));
  return (session) => {
    const { id, originalDate, baseline } = session;
    const log = history.getLog(id) ?? null;
    const { week, phase } = findWeek(plan.baseline.weeks, originalDate);
    const adjustments = session.adjustmentIds.flatMap((adjustmentId) => adjustmentsById.get(adjustmentId) ?? []);
    return {
      id,
      date: log?.date ?? session.date,
      originalDate,
      week,
      phase,
      status: getStatus(session, log, input),
      prescription: log?.prescription ?? resolvePrescription(plan, session),
      baseline,
      adjustments,
      readinessApplied: getReadinessApplied(adjustments),
      log,
      checkIn: history.getCheckIn(id) ?? null,
    };
  };
}

function findReduction(sessions: readonly PlanSession[]): Adjustment | null {
  const adjustments = sessions.flatMap((session) => session.adjustments);
  return (
    adjustments.find(({ explanation: { code } }) => code === 'detraining' || code.startsWith('volume_down')) ?? null
  );
}

function buildWeek(week: BaselineWeek, sessions: PlanSession[]): PlanWeek {
  const baselines = sessions.flatMap(({ baseline }) => baseline ?? []);
  const prescriptions = sessions.flatMap(({ id, status, baseline, prescription }): Prescription[] =>
    status === 'paused' || (!baseline && parseSessionId(id).isAdded) ? [] : [prescription],
  );
  return {
    ...week,
    sessions,
    baselineSetCount: sumBy(baselines, ({ exercises }) => countSets(exercises)),
    setCount: sumBy(prescriptions, ({ exercises }) => countSets(exercises)),
    baselineMinutes: sumBy(baselines, countEnduranceMinutes),
    minutes: sumBy(prescriptions, countEnduranceMinutes),
    reduction: findReduction(sessions),
  };
}

/** Looks at this week and the next. An edit of the goal after the cause has answered the suggestion. */
function findSuggestion(weeks: readonly PlanWeek[], plan: AdjustedPlan, today: CalendarDate): PlanView['suggestion'] {
  const upcomingReductions = weeks
    .filter(({ endDate }) => endDate >= today)
    .slice(0, 2)
    .flatMap(({ reduction }) => (reduction && reduction.createdAt >= plan.baseline.createdAt ? [reduction] : []));
  for (const { explanation } of upcomingReductions) {
    if (explanation.code === 'detraining' && explanation.parameters.suggestsLaterDate) return 'later_date';
    if ('suggestsPause' in explanation.parameters && explanation.parameters.suggestsPause) return 'pause_or_later_date';
  }
  return null;
}

/** Builds one session as `buildPlanView` would, without the cost of the others. */
export function buildPlanSession(input: PlanViewInput, sessionId: string): PlanSession | null {
  const plan = applyAdjustments(input.history.listRecords('planBaseline'), input.adjustments);
  const session = listAllSessions(plan, input.history).find(({ id }) => id === sessionId);
  return session ? createSessionPresenter(plan, input)(session) : null;
}

/** Builds the plan that every screen shows: started sessions from their logs, the others from the adjusted baseline. */
export function buildPlanView(input: PlanViewInput): PlanView {
  const { goal, history, adjustments, today } = input;
  const plan = applyAdjustments(history.listRecords('planBaseline'), adjustments);
  const { baseline } = plan;
  const sessions = sortBy(
    listAllSessions(plan, history).map(createSessionPresenter(plan, input)),
    ({ date, log, originalDate }) => `${date} ${log ? 0 : 1} ${log?.startedAt ?? originalDate}`,
  );
  const sessionsByWeek = groupBy(sessions, ({ week }) => week);
  const weeks = baseline.weeks.map((week) => buildWeek(week, sessionsByWeek.get(week.week) ?? []));
  const pauses = sortBy(history.listRecords('pause'), ({ date }) => date);
  const { targetDate } = baseline.goalSettings;

  return {
    goal: { ...goal, race: undefined, ...baseline.goalSettings },
    baseline,
    weeks,
    sessions,
    currentWeek: today > targetDate ? null : findWeek(weeks, today),
    todaySessions: sessions.filter(({ date }) => date === today),
    inProgressSession: sessions.findLast(({ status }) => status === 'in_progress') ?? null,
    nextSession: sessions.find(({ status }) => status === 'planned') ?? null,
    restrictions: listRestrictions(listPainEpisodes(history), today),
    pauses,
    currentPause: findPause(pauses, today) ?? null,
    suggestion: findSuggestion(weeks, plan, today),
    workingLoads: new Map(plan.listLoads(targetDate).map((load) => [load.exerciseId, load.workingLoad])),
  };
}
