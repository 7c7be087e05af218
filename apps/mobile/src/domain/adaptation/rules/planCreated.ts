import { citeCause, type RuleInput, type RuleScope } from '../rule';

/** A goal's first baseline opens its log. */
export function listPlanCreatedScopes({ history }: RuleInput): RuleScope[] {
  return history
    .listRecords('planBaseline')
    .filter((baseline) => !baseline.previousBaselineId)
    .map((baseline) => ({
      scopeKey: baseline.id,
      scopeDate: baseline.effectiveDate,
      evaluate: () => ({
        planChanges: [{ type: 'baseline', after: baseline.id }],
        causes: [citeCause('planBaseline', baseline, ['goalSettings', 'athlete'])],
        evidenceRef: 'periodization',
        explain: () => ({
          code: 'plan_created',
          parameters: {
            goalType: baseline.goalSettings.type,
            targetDate: baseline.goalSettings.targetDate,
            weekCount: baseline.weeks.at(-1)?.week ?? 0,
            sessionCount: baseline.sessions.length,
          },
        }),
      }),
    }));
}
