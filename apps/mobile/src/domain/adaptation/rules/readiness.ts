import type { PlanChange, TriggerSource } from '@/api/schema.gen';

import type { CalendarDate } from '../../calendar';
import {
  calculateReadiness,
  LOW_READINESS_LIMIT,
  REDUCED_READINESS_LIMIT,
  type Readiness,
} from '../../readiness/readiness';
import { isTrainable, type AdjustedSession } from '../AdjustedPlan';
import { citeCause, citeContext, type RuleInput, type RuleResult, type RuleScope } from '../rule';
import { READINESS_CUT_PERCENT } from '../thresholds';
import type { TrainingHistory } from '../TrainingHistory';
import { compareVolume, listVolumeChanges } from '../volumeChanges';
import { citeRestrictions, createRoutineChange } from './emergencyRoutine';

const THRESHOLDS = { low: LOW_READINESS_LIMIT, reduced: REDUCED_READINESS_LIMIT, cutPercent: READINESS_CUT_PERCENT };

function scoreDay(date: CalendarDate, history: TrainingHistory): Readiness {
  const ratings = [...history.listRecords('checkIn'), ...history.listRecords('morningCheck')];
  return calculateReadiness({ date, samples: history.listRecords('healthSample'), ratings });
}

/** Cites the inputs of the score. The samples of earlier days only form the baselines, so they are context. */
function citeInputs({ sourceIds }: Readiness, date: CalendarDate, history: TrainingHistory): TriggerSource[] {
  const samples = history.listRecords('healthSample');
  const checkIns = history.listRecords('checkIn');
  const morningChecks = history.listRecords('morningCheck');
  return sourceIds.flatMap((sourceId) => {
    const isSource = ({ id }: { id: string }): boolean => id === sourceId;
    const sample = samples.find(isSource);
    if (sample && sample.date < date) return citeContext('healthSample', [sample]);
    if (sample) return [citeCause('healthSample', sample, ['metric', 'date', 'value'])];
    const checkIn = checkIns.find(isSource);
    if (checkIn) return [citeCause('checkIn', checkIn, ['sessionId', 'date', 'energy', 'sleep'])];
    return morningChecks.filter(isSource).map((check) => citeCause('morningCheck', check, ['date', 'energy', 'sleep']));
  });
}

/** Cites the user's choice to keep `session`. Starting it early is that choice too, in place of the routine. */
function citeOverrides({ id, date }: AdjustedSession, isLow: boolean, history: TrainingHistory): TriggerSource[] {
  const isForSession = (record: { sessionId: string; date: string }): boolean =>
    record.sessionId === id && record.date === date;
  const choice = history.listRecords('routineChoice').find(isForSession);
  if (choice?.choice === 'keep_planned') return [citeCause('routineChoice', choice, ['sessionId', 'date', 'choice'])];
  const move = history.listRecords('scheduleChange').find(isForSession);
  const isEarlyStart = isLow && move?.action === 'start_early';
  return isEarlyStart ? [citeCause('scheduleChange', move, ['sessionId', 'date', 'action'])] : [];
}

function evaluateSession(session: AdjustedSession, input: RuleInput): RuleResult | null {
  const { history, today } = input;
  const readiness = scoreDay(today, history);
  const { score, band } = readiness;
  if (score === null || band === 'ready' || !isTrainable(session)) return null;

  const isLow = band === 'low';
  const overrides = citeOverrides(session, isLow, history);
  const code = overrides.length > 0 ? 'readiness_overridden' : isLow ? 'readiness_emergency' : 'readiness_reduced';
  let planChanges: PlanChange[] = [];
  if (code === 'readiness_emergency')
    planChanges = [createRoutineChange({ sessionId: session.id, date: today }, input)];
  if (code === 'readiness_reduced') planChanges = listVolumeChanges([session], 100 - READINESS_CUT_PERCENT);

  const factors = readiness.factors.map(({ input: name, origin, value, baseline, points }) => ({
    input: name,
    origin,
    value,
    baseline,
    points: Math.round(points),
  }));
  return {
    planChanges,
    causes: [...citeInputs(readiness, today, history).filter(({ role }) => role === 'cause'), ...overrides],
    thresholds: THRESHOLDS,
    facts: { date: today, score, factors },
    causeDate: today,
    evidenceRef: 'readiness',
    explain: (changes) => ({
      code,
      parameters: { score, cutPercent: READINESS_CUT_PERCENT, volume: compareVolume([session], changes) },
    }),
  };
}

/**
 * A score below 40 replaces today's session with the emergency routine, and one from 40 to 60 cuts it by 30%, unless
 * the user keeps the planned session. New data revises the entry until the session starts or its day ends.
 */
export function listReadinessScopes(input: RuleInput): RuleScope[] {
  const { plan, history, entries, today } = input;
  const todayScopes = plan
    .listSessions()
    .filter((session) => session.date === today && !history.getLog(session.id))
    .map((session): RuleScope => ({
      scopeKey: session.id,
      scopeDate: today,
      evaluate: () => evaluateSession(session, input),
      listContext: () => [
        ...citeInputs(scoreDay(today, history), today, history).map((source): TriggerSource => ({
          ...source,
          role: 'context',
          values: {},
        })),
        ...citeRestrictions(today, input),
      ],
    }));
  // An entry stays while its session keeps that date. Once the session moves, the scope is unlisted and so reversed.
  const closedScopes = [...entries.readiness.values()]
    .filter(
      ({ scopeKey, scopeDate }) =>
        history.getLog(scopeKey) ?? (scopeDate !== today && plan.getSession(scopeKey)?.date === scopeDate),
    )
    .map(({ scopeKey, scopeDate }): RuleScope => ({ scopeKey, scopeDate, isClosed: true, evaluate: () => null }));
  return [...todayScopes, ...closedScopes];
}
