import type { Adjustment, AdjustmentRule } from '@/api/schema.gen';
import type { LogEntry } from '@/domain/adaptation/planView';

export const LOG_FILTERS = ['all', 'volume', 'pain', 'load', 'readiness', 'choices'] as const;
export type LogFilter = (typeof LOG_FILTERS)[number];

const FILTER_BY_RULE: Record<AdjustmentRule, LogFilter> = {
  plan_created: 'choices',
  goal_edit: 'choices',
  reschedule: 'choices',
  manual_swap: 'choices',
  pain_swap: 'pain',
  load_change: 'load',
  progress: 'load',
  detraining: 'volume',
  volume_down: 'volume',
  readiness: 'readiness',
  emergency_routine: 'choices',
};

export function filterEntries(entries: readonly LogEntry[], filter: LogFilter): LogEntry[] {
  return entries.filter(({ adjustment }) => filter === 'all' || FILTER_BY_RULE[adjustment.rule] === filter);
}

/** Returns whether the entry lightens a whole week. The log highlights those among its many load changes. */
export function isWeekReduction({ rule, explanation, planChanges }: Adjustment): boolean {
  return FILTER_BY_RULE[rule] === 'volume' && explanation.code !== 'reversed' && planChanges.length > 0;
}
