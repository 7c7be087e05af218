import isEqual from 'fast-deep-equal';

import { goalEditFieldValues, type GoalEditField, type PlanBaseline } from '@/api/schema.gen';

import { citeCause, type RuleInput, type RuleScope } from '../rule';

type PlanInputs = Pick<PlanBaseline, 'goalSettings' | 'athlete'>;

export function listChangedFields(before: PlanInputs, after: PlanInputs): GoalEditField[] {
  const valuesBefore = { ...before.athlete, ...before.goalSettings };
  const valuesAfter = { ...after.athlete, ...after.goalSettings };
  return goalEditFieldValues.filter((field) => !isEqual(valuesBefore[field], valuesAfter[field]));
}

/** Each later baseline replaces the one before it, so the newest edit decides the plan. */
export function listGoalEditScopes({ history, plan }: RuleInput): RuleScope[] {
  const baselines = history.listRecords('planBaseline');
  return baselines
    .filter((baseline) => baseline.previousBaselineId)
    .map((baseline) => ({
      scopeKey: baseline.id,
      scopeDate: baseline.effectiveDate,
      scopeTime: baseline.createdAt,
      evaluate: () => ({
        planChanges: [{ type: 'baseline', before: baseline.previousBaselineId, after: baseline.id }],
        causes: [citeCause('planBaseline', baseline, ['goalSettings', 'athlete'])],
        evidenceRef: 'periodization',
        explain: () => ({
          code: 'goal_edited',
          parameters: {
            changedFields: listChangedFields(
              baselines.find(({ id }) => id === baseline.previousBaselineId) ?? plan.baseline,
              baseline,
            ),
            effectiveDate: baseline.effectiveDate,
            targetDate: baseline.goalSettings.targetDate,
            weekCount: baseline.weeks.at(-1)?.week ?? 0,
          },
        }),
      }),
    }));
}
