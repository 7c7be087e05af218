import {
  adjustmentRuleValues,
  type Adjustment,
  type EnduranceChange,
  type PlanChange,
  type SetCountChange,
} from '@/api/schema.gen';
import { getSlotId, isSessionChange } from '@/domain/adaptation/AdjustedPlan';
import type { PlanSession } from '@/domain/adaptation/planView';
import { groupBy, sortBy, sumBy } from '@/domain/collections';
import { joinDetails } from '@/features/training/trainingText';
import { compareExercise, compareLoad, filterChanges, type Comparison } from './changes';
import type { WordingContext } from './context';

type SessionChange = Extract<PlanChange, { sessionId: string }>;

export interface ChangeLine extends Comparison {
  label?: string;
  /** The reason for a load. */
  note?: string;
  exerciseId?: string;
}

export interface SessionChanges {
  sessionId: string;
  label: string;
  /** The session's total, when the entry changes its sets. */
  setCount?: Comparison;
  setCountLines: ChangeLine[];
  /** Every other change. */
  lines: ChangeLine[];
}

/** Counts the sets that `adjustment` left alone, as they were before a later rule changed the session again. */
function countUnchangedSets(session: PlanSession, { rule }: Adjustment, changes: readonly SetCountChange[]): number {
  const laterChanges = session.adjustments
    .filter((other) => adjustmentRuleValues.indexOf(other.rule) > adjustmentRuleValues.indexOf(rule))
    .flatMap(({ planChanges }) => planChanges.filter(isSessionChange))
    .filter(({ sessionId }) => sessionId === session.id);
  const { exercises } = filterChanges(laterChanges, 'routine')[0]?.before ?? session.prescription;
  return sumBy(exercises, (slot) => {
    const isSlot = ({ slotId }: SetCountChange): boolean => slotId === getSlotId(slot);
    if (changes.some(isSlot)) return 0;
    return filterChanges(laterChanges, 'set_count').find(isSlot)?.before ?? slot.setCount;
  });
}

function describeEndurance(change: EnduranceChange, context: WordingContext): ChangeLine {
  const { format, training } = context;
  const { before, after } = change;
  if (after?.exerciseId !== before.exerciseId) return compareExercise(change, context);
  const formatBlock = (block: typeof before): string =>
    block.intervals ? training.endurance(block) : format.minutes(block.minutes);
  return { label: training.exerciseName(before.exerciseId), before: formatBlock(before), after: formatBlock(after) };
}

function describeChange(change: SessionChange, context: WordingContext): ChangeLine {
  const { t, format, training } = context;
  switch (change.type) {
    case 'date':
      return { before: format.date(change.before, 'medium'), after: format.date(change.after, 'medium') };
    case 'availability':
      return { before: t(`training:status.${change.before}`), after: t(`training:status.${change.after}`) };
    case 'exercise':
      return { ...compareExercise(change, context), exerciseId: change.before.exerciseId };
    case 'set_count':
      return { label: training.exerciseName(change.exerciseId), before: `${change.before}`, after: `${change.after}` };
    case 'endurance':
      return describeEndurance(change, context);
    case 'routine':
      return {
        before: change.before ? training.sessionSummary(change.before, { isShort: true }) : t('training:status.rest'),
        after: training.sessionSummary(change.after, { isShort: true }),
      };
  }
}

/** Groups the entry's changes by session, in date order. */
export function listSessionChanges(
  adjustment: Adjustment,
  sessions: readonly PlanSession[],
  context: WordingContext,
): SessionChanges[] {
  const { format, training } = context;
  const sortedChanges = sortBy(adjustment.planChanges.filter(isSessionChange), ({ date }) => date);
  return [...groupBy(sortedChanges, ({ sessionId }) => sessionId)].map(([sessionId, changes]) => {
    const session = sessions.find(({ id }) => id === sessionId);
    const setChanges = filterChanges(changes, 'set_count');
    const unchangedSetCount = session ? countUnchangedSets(session, adjustment, setChanges) : 0;
    const formatTotal = (side: keyof Comparison): string =>
      String(unchangedSetCount + sumBy(setChanges, (change) => change[side]));
    return {
      sessionId,
      label: joinDetails(
        format.date((changes[0] as SessionChange).date, 'medium'),
        session && training.sessionTitle(session.baseline ?? session.prescription),
      ),
      setCount:
        session && setChanges.length > 0 ? { before: formatTotal('before'), after: formatTotal('after') } : undefined,
      setCountLines: setChanges.map((change) => describeChange(change, context)),
      lines: changes.filter(({ type }) => type !== 'set_count').map((change) => describeChange(change, context)),
    };
  });
}

/** Lists the entry's loads. Weekly progress also lists the rises that its week's sessions had already earned. */
export function listLoadLines({ explanation, planChanges }: Adjustment, context: WordingContext): ChangeLine[] {
  const changes =
    explanation.code === 'progress_made' ? explanation.parameters.rises : filterChanges(planChanges, 'load');
  return changes.map((change) => ({
    ...compareLoad(change, context),
    label: context.training.exerciseName(change.exerciseId),
    note: context.t(`loadReason.${change.reason}`),
    exerciseId: change.exerciseId,
  }));
}
