import type { CommandContext } from '@/database';
import { toCalendarDate, type CalendarDate } from '@/domain/calendar';
import { evaluatePlan, RULE_INPUT_ENTITY_TYPES } from '@/features/training/evaluation';
import { repairSessionLogs } from '@/features/training/repairSessionLogs';
import { loadPullCompletionTime } from '@/sync/pullChanges';

export interface RuleScheduler {
  afterPull(outcome: { isComplete: boolean }): Promise<void>;
  stop(): void;
}

/**
 * Evaluates the rules after the first pull of each date, finished or failed, and after a completed pull that brought
 * a record. Adjustments alone do not start them, or two phones would answer each other in a loop.
 */
export function startRuleScheduler(context: CommandContext): RuleScheduler {
  let evaluationDate: CalendarDate | null = null;
  let hasRemoteRecords = false;
  const subscription = context.database.changes$.subscribe(({ origin, entityTypes }) => {
    hasRemoteRecords ||= origin === 'remote' && RULE_INPUT_ENTITY_TYPES.some((type) => entityTypes.has(type));
  });

  return {
    async afterPull({ isComplete }) {
      // A half-restored phone would take the rows that it lacks for missed sessions.
      if (!(await loadPullCompletionTime(context.database))) return;
      const today = toCalendarDate(context.clock.getNow());
      if (today === evaluationDate && !(isComplete && hasRemoteRecords)) return;
      if (isComplete) await repairSessionLogs(context);
      await evaluatePlan(context);
      evaluationDate = today;
      hasRemoteRecords = false;
    },
    stop: () => subscription.unsubscribe(),
  };
}
