import type { LoadChange, SessionLog } from '@/api/schema.gen';

import { stressesAnyArea } from '../../exercise';
import { isRise, suggestLoad } from '../loadSuggestion';
import { getPainfulAreas } from '../restrictions';
import { citeCause, citeContext, createSource, type RuleInput, type RuleResult, type RuleScope } from '../rule';
import { LARGE_MISS_REP_COUNT, LOAD_DROP_PERCENT, LOAD_RISE_PERCENT } from '../thresholds';

const THRESHOLDS = {
  risePercent: LOAD_RISE_PERCENT,
  dropPercent: LOAD_DROP_PERCENT,
  largeMissRepCount: LARGE_MISS_REP_COUNT,
};

function evaluateSession(log: SessionLog, { history, catalog }: RuleInput): RuleResult | null {
  const { sessionId, date, prescription } = log;
  if (!log.finishedAt || prescription.titleCode === 'emergency') return null;

  const checkIn = history.getCheckIn(sessionId);
  const sessionSets = history.listPerformedSets(sessionId);
  const causes = [createSource('cause', 'sessionLog', log, { sessionId, date, titleCode: prescription.titleCode })];
  const planChanges: LoadChange[] = [];
  for (const slot of prescription.exercises) {
    const { exerciseId } = slot;
    const exercise = catalog.get(exerciseId);
    const sets = sessionSets.filter((set) => set.exerciseId === exerciseId);
    if (!exercise || slot.loadPercent || sets.length === 0) continue;

    const suggestion = suggestLoad(exercise, slot, sets, stressesAnyArea(exercise, getPainfulAreas(checkIn)));
    planChanges.push({ type: 'load', exerciseId, startDate: date, ...suggestion });
    for (const set of sets) {
      causes.push(citeCause('loggedSet', set, ['exerciseId', 'setIndex', 'reps', 'load', 'durationSeconds']));
    }
  }
  if (planChanges.length === 0) return null;
  if (checkIn && planChanges.some(({ reason }) => reason === 'held_pain')) {
    causes.push(citeCause('checkIn', checkIn, ['sessionId', 'date', 'pain', 'painAreas']));
  }

  const raisedCount = planChanges.filter(({ reason }) => isRise(reason)).length;
  const droppedCount = planChanges.filter(({ reason }) => reason === 'dropped').length;
  const heldCount = planChanges.length - raisedCount - droppedCount;
  return {
    planChanges,
    causes,
    thresholds: THRESHOLDS,
    evidenceRef: 'load_progression',
    explain: () => ({ code: 'load_change', parameters: { raisedCount, heldCount, droppedCount } }),
  };
}

/** A finished session sets the working load of each exercise that it trained on a heavy day, in one entry. */
export function listLoadChangeScopes(input: RuleInput): RuleScope[] {
  const { history } = input;
  return history.logs.map((log) => ({
    scopeKey: log.sessionId,
    scopeDate: log.date,
    scopeTime: log.startedAt,
    evaluate: () => evaluateSession(log, input),
    listContext: () => [
      ...citeContext('sessionLog', [log]),
      ...citeContext('checkIn', [history.getCheckIn(log.sessionId)]),
      ...citeContext(
        'loggedSet',
        history.listSetVersions(log.sessionId).filter(({ isWarmUp }) => !isWarmUp),
      ),
    ],
  }));
}
