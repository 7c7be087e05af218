import { useEffect } from 'react';
import type { EntityType } from '@/database';
import { useCommandContext } from '@/providers/DatabaseProvider';
import { useErrorReporter } from '@/providers/useErrorReporter';
import { useToday } from '@/services/useNow';
import { useIsPullSettled } from '@/sync/syncStore';
import { replaceConflictingMeals, updateMealPlan } from './commands';

// Meals and targets are not inputs: phones with different target rules would otherwise answer each other without end.
const INPUT_ENTITY_TYPES: readonly EntityType[] = ['setting', 'allergy', 'bodyWeight', 'goal', 'excludedIngredient'];

/** Keeps the meal plan current. It waits for the day's first pull, which can bring meals that another phone planned. */
export function useMealPlanUpdates(): void {
  const context = useCommandContext();
  const reportError = useErrorReporter();
  const today = useToday();
  const isPullSettled = useIsPullSettled();

  useEffect(() => {
    if (isPullSettled) updateMealPlan(context).catch(reportError);
    const subscription = context.database.changes$.subscribe(({ origin, entityTypes }) => {
      if (origin === 'remote' && !isPullSettled) return;
      if (INPUT_ENTITY_TYPES.some((entityType) => entityTypes.has(entityType))) {
        updateMealPlan(context).catch(reportError);
      } else if (origin === 'remote' && entityTypes.has('meal')) {
        replaceConflictingMeals(context).catch(reportError);
      }
    });
    return () => subscription.unsubscribe();
  }, [context, isPullSettled, reportError, today]);
}
