import type { Adjustment, CoachAdjustment, CoachChange } from '@/api/schema.gen';
import type { LogEntry, PlanView } from '@/domain/adaptation/planView';
import { addDays, DAYS_PER_WEEK, type CalendarDate } from '@/domain/calendar';
import { describeAdjustment } from '@/features/adjustments/describeAdjustment';
import { listCauseEvents } from '@/features/adjustments/wording/causes';
import { listLoadLines, listSessionChanges } from '@/features/adjustments/wording/changeList';
import type { WordingContext } from '@/features/adjustments/wording/context';

const MAX_ADJUSTMENT_COUNT = 30;
const MAX_CHANGE_COUNT = 40;
const MAX_TRIGGER_SESSION_COUNT = 14;

/** Returns the first and the last day that the entry affects. */
function getAffectedDates(
  { explanation, scopeDate }: Adjustment,
  plan: PlanView,
): { startDate: CalendarDate; endDate: CalendarDate } {
  const { parameters } = explanation;
  if ('weekStartDate' in parameters) {
    const startDate = parameters.weekStartDate;
    const week = plan.weeks.find((other) => other.startDate === startDate);
    return { startDate, endDate: week?.endDate ?? addDays(startDate, DAYS_PER_WEEK - 1) };
  }
  return { startDate: scopeDate, endDate: 'endDate' in parameters ? parameters.endDate : scopeDate };
}

/** Lists loads, swaps and runs, without repeats. Set counts are given only as a total. */
function listChanges(adjustment: Adjustment, plan: PlanView, context: WordingContext): CoachChange[] {
  const sessionLines = listSessionChanges(adjustment, plan.sessions, context).flatMap(({ label, lines }) =>
    lines.map((line) => ({ ...line, label })),
  );
  const changes = new Map<string, CoachChange>();
  for (const { label = '', before, after, exerciseId } of [...sessionLines, ...listLoadLines(adjustment, context)]) {
    const key = [exerciseId ?? label, before, after].join();
    if (before !== after && !changes.has(key)) changes.set(key, { label, before, after, exerciseId });
  }
  return [...changes.values()].slice(0, MAX_CHANGE_COUNT);
}

function describeEntry(adjustment: Adjustment, plan: PlanView, context: WordingContext): CoachAdjustment {
  const { title, explanation } = describeAdjustment(adjustment, context.format);
  const { parameters } = adjustment.explanation;
  const triggerSessions = listCauseEvents(adjustment, plan.sessions, context).flatMap((event) =>
    event.rating?.name === 'effort' ? { date: event.date, title: event.title, effort: event.rating.value } : [],
  );
  return {
    id: adjustment.id,
    rule: adjustment.rule,
    title,
    explanation,
    evidenceTopic: adjustment.evidenceRef,
    ...getAffectedDates(adjustment, plan),
    areas: 'areas' in parameters ? parameters.areas : undefined,
    triggerSessions: triggerSessions.slice(-MAX_TRIGGER_SESSION_COUNT),
    setCount:
      adjustment.rule === 'volume_down' && 'volume' in parameters
        ? { before: parameters.volume.setCountBefore, after: parameters.volume.setCountAfter }
        : undefined,
    changes: listChanges(adjustment, plan, context),
  };
}

interface AdjustmentSelection {
  plan: PlanView;
  entries: readonly LogEntry[];
  today: CalendarDate;
  /** The entry that the question is about, which can be old or belong to an earlier goal. */
  subject?: Adjustment;
}

/** Describes the newest active entries, newest first. Those that still affect the plan are kept before older ones. */
export function describeAdjustments(
  { plan, entries, today, subject }: AdjustmentSelection,
  context: WordingContext,
): CoachAdjustment[] {
  const active = entries
    .map(({ adjustment }) => adjustment)
    .filter(({ explanation }) => explanation.code !== 'reversed');
  const current = active.filter((adjustment) => getAffectedDates(adjustment, plan).endDate >= today);
  const subjects = subject ? [subject] : [];
  const selectedIds = [...new Set([...subjects, ...current, ...active].map(({ id }) => id))].slice(
    0,
    MAX_ADJUSTMENT_COUNT,
  );
  return [
    ...active.filter(({ id }) => selectedIds.includes(id)),
    ...subjects.filter(({ id }) => !active.some((adjustment) => adjustment.id === id)),
  ].map((adjustment) => describeEntry(adjustment, plan, context));
}
