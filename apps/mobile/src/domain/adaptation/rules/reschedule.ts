import type { Pause, PlanChange, ScheduleChange } from '@/api/schema.gen';

import type { CalendarDate } from '../../calendar';
import { citeCause, citeContext, type RuleInput, type RuleResult, type RuleScope } from '../rule';
import { parseSessionId } from '../sessionId';
import { MAX_MOVE_DAY_COUNT } from '../thresholds';

export function findPause(pauses: readonly Pause[], date: CalendarDate): Pause | undefined {
  return pauses.find((pause) => pause.date <= date && date <= pause.endDate);
}

function evaluateScheduleChange(record: ScheduleChange, { plan }: RuleInput): RuleResult | null {
  const session = plan.getSession(record.sessionId);
  if (!session || session.content.event) return null;

  const { sessionId, date, action } = record;
  const { originalDate } = session;
  const planChanges: PlanChange[] = [];
  if (date !== originalDate) planChanges.push({ type: 'date', sessionId, date, before: originalDate, after: date });
  if (action === 'skip')
    planChanges.push({ type: 'availability', sessionId, date, before: 'planned', after: 'skipped' });
  return {
    planChanges,
    causes: [citeCause('scheduleChange', record, ['sessionId', 'date', 'action'])],
    thresholds: { maxMoveDayCount: MAX_MOVE_DAY_COUNT },
    evidenceRef: 'periodization',
    explain: () =>
      action === 'skip'
        ? { code: 'session_skipped', parameters: { date } }
        : {
            code: action === 'move' ? 'session_moved' : 'session_started_early',
            parameters: { fromDate: originalDate, toDate: date },
          },
  };
}

function createPauseScope(pause: Pause, scheduleChanges: readonly ScheduleChange[], { plan }: RuleInput): RuleScope {
  return {
    scopeKey: pause.id,
    scopeDate: pause.date,
    endDate: pause.endDate,
    evaluate() {
      // A move can be applied before or after the pause, so its record gives the session's date.
      const changesBySessionId = new Map(scheduleChanges.map((change) => [change.sessionId, change]));
      const planChanges = plan.listSessions().flatMap(({ id: sessionId, originalDate, content }): PlanChange[] => {
        const { date = originalDate, action } = changesBySessionId.get(sessionId) ?? {};
        if (content.event || action === 'skip' || !findPause([pause], date)) return [];
        return [{ type: 'availability', sessionId, date, before: 'planned', after: 'paused' }];
      });
      const { reason, date: startDate, endDate } = pause;
      return {
        planChanges,
        causes: [citeCause('pause', pause, ['date', 'endDate', 'reason'])],
        evidenceRef: 'detraining',
        explain: ({ length }) => ({
          code: 'plan_paused',
          parameters: { reason, startDate, endDate, sessionCount: length },
        }),
      };
    },
    listContext: () =>
      citeContext(
        'scheduleChange',
        scheduleChanges.filter(
          ({ sessionId, date }) =>
            findPause([pause], date) ?? findPause([pause], parseSessionId(sessionId).originalDate),
        ),
      ),
  };
}

/** A session can be moved, started early or skipped, and a pause marks its days as rest. The event stays. */
export function listRescheduleScopes(input: RuleInput): RuleScope[] {
  const scheduleChanges = input.history.listRecords('scheduleChange');
  const sessionScopes = scheduleChanges.map((record): RuleScope => ({
    scopeKey: record.sessionId,
    scopeDate: parseSessionId(record.sessionId).originalDate,
    evaluate: () => evaluateScheduleChange(record, input),
  }));
  const pauseScopes = input.history
    .listRecords('pause')
    .map((pause) => createPauseScope(pause, scheduleChanges, input));
  return [...sessionScopes, ...pauseScopes];
}
