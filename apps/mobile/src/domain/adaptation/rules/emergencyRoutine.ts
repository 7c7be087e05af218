import type { RoutineChange, RoutineChoice } from '@/api/schema.gen';

import type { CalendarDate } from '../../calendar';
import { buildEmergencyRoutine } from '../../plan/emergencyRoutine';
import { isTrainable } from '../AdjustedPlan';
import { coversDate, listPainEpisodes, listRestrictedAreas } from '../restrictions';
import { citeCause, citeContext, type RuleInput, type RuleResult, type RuleScope } from '../rule';
import { parseSessionId } from '../sessionId';
import { EMERGENCY_MINUTES } from '../thresholds';

/** Returns the change that makes a session the emergency routine, suited to the goal and to that day's restrictions. */
export function createRoutineChange(
  { sessionId, date, minutes = EMERGENCY_MINUTES.default }: Pick<RoutineChoice, 'sessionId' | 'date' | 'minutes'>,
  { plan, history, catalog }: RuleInput,
): RoutineChange {
  const after = buildEmergencyRoutine({
    goalType: plan.baseline.goalSettings.type,
    experience: plan.baseline.athlete.experience,
    restrictedAreas: listRestrictedAreas(listPainEpisodes(history), date),
    minutes,
    catalog,
  });
  const content = plan.getSession(sessionId)?.content;
  const before = content && {
    titleCode: content.titleCode,
    exercises: content.exercises,
    endurance: content.endurance,
  };
  return { type: 'routine', sessionId, date, before, after };
}

/** Cites the pain reports that shape the routine of `date`. */
export function citeRestrictions(date: CalendarDate, { history }: RuleInput): RuleResult['causes'] {
  return listPainEpisodes(history)
    .filter((episode) => coversDate(episode, date))
    .flatMap(({ entityType, record }) => citeContext(entityType, [record]));
}

function evaluateChoice(choice: RoutineChoice, input: RuleInput): RuleResult | null {
  const { sessionId, date } = choice;
  const replacesSession = !parseSessionId(sessionId).isAdded;
  const session = input.plan.getSession(sessionId);
  const isValid =
    !replacesSession || input.history.getLog(sessionId) || (session?.date === date && isTrainable(session));
  if (!isValid) return null;
  return {
    planChanges: [createRoutineChange(choice, input)],
    causes: [citeCause('routineChoice', choice, ['sessionId', 'date', 'choice', 'minutes'])],
    evidenceRef: 'minimal_dose',
    explain: () => ({ code: 'emergency_routine', parameters: { date, replacesSession } }),
  };
}

/** The emergency routine, when the user chooses it, replaces the day's session or is added to a day without one. */
export function listEmergencyRoutineScopes(input: RuleInput): RuleScope[] {
  return input.history
    .listRecords('routineChoice')
    .filter(({ choice }) => choice === 'emergency')
    .map((choice) => ({
      scopeKey: choice.sessionId,
      scopeDate: choice.date,
      evaluate: () => evaluateChoice(choice, input),
      listContext: () => citeRestrictions(choice.date, input),
    }));
}
