import type { ExerciseSwap, PlanChange } from '@/api/schema.gen';

import { hasRequiredEquipment } from '../../exercise';
import type { AdjustedSession } from '../AdjustedPlan';
import { citeCause, type RuleInput, type RuleResult, type RuleScope } from '../rule';
import { parseSessionId } from '../sessionId';
import { createEnduranceChange, createExerciseChange, listExerciseIds } from '../substitutes';

export function coversSession(swap: ExerciseSwap, session: AdjustedSession): boolean {
  return session.id === swap.sessionId || (swap.scope === 'from_now_on' && session.date >= swap.date);
}

function evaluateSwap(swap: ExerciseSwap, { plan, catalog }: RuleInput): RuleResult | null {
  const { exerciseId, replacementId, scope } = swap;
  const { athlete } = plan.baseline;
  const replacement = catalog.get(replacementId);
  if (!replacement || !hasRequiredEquipment(replacement, athlete.equipment)) return null;

  const planChanges = plan.listSessions().flatMap((session): PlanChange[] => {
    if (!coversSession(swap, session) || listExerciseIds(session.content).includes(replacementId)) return [];
    const { endurance, exercises } = session.content;
    if (endurance?.exerciseId === exerciseId) return [createEnduranceChange(session, endurance, replacement)];
    const slot = exercises.find((other) => other.exerciseId === exerciseId);
    return slot ? [createExerciseChange(session, slot, replacement, athlete)] : [];
  });
  return {
    planChanges,
    causes: [citeCause('exerciseSwap', swap, ['sessionId', 'date', 'exerciseId', 'replacementId', 'scope'])],
    evidenceRef: 'volume',
    explain: () => ({ code: 'exercise_swapped', parameters: { exerciseId, replacementId, scope } }),
  };
}

/** A swap replaces an exercise in one session or from its date on, while the replacement's equipment is available. */
export function listManualSwapScopes(input: RuleInput): RuleScope[] {
  return input.history.listRecords('exerciseSwap').map((swap) => {
    const { originalDate } = parseSessionId(swap.sessionId);
    return {
      scopeKey: swap.id,
      scopeDate: swap.date,
      scopeTime: swap.createdAt,
      // This holds for a swap from now on too: only a move across its date changes which sessions it covers.
      endDate: originalDate > swap.date ? originalDate : swap.date,
      evaluate: () => evaluateSwap(swap, input),
    };
  });
}
