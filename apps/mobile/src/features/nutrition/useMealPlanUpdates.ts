import { useEffect } from 'react';
import { filter } from 'rxjs';
import type { CommandContext, EntityType } from '@/database';
import { useCommandContext } from '@/providers/DatabaseProvider';
import { useToday } from '@/services/useNow';
import { useIsPullSettled } from '@/sync/syncStore';
import { updateMealPlan } from './commands';

// Meals and targets are not inputs: phones with different catalogs would otherwise answer each other without end.
const INPUT_ENTITY_TYPES: readonly EntityType[] = ['setting', 'allergy', 'bodyWeight', 'goal', 'excludedIngredient'];

function runUpdate(context: CommandContext): void {
  updateMealPlan(context).catch((error: unknown) => console.warn('updateMealPlan failed', error));
}

/** Keeps the meal plan current. It waits for the day's first pull, which can bring meals that another phone planned. */
export function useMealPlanUpdates(): void {
  const context = useCommandContext();
  const today = useToday();
  const isPullSettled = useIsPullSettled();

  useEffect(() => {
    if (isPullSettled) runUpdate(context);
    const subscription = context.database.changes$
      .pipe(
        filter(({ origin }) => isPullSettled || origin === 'local'),
        filter(({ entityTypes }) => INPUT_ENTITY_TYPES.some((entityType) => entityTypes.has(entityType))),
      )
      .subscribe(() => runUpdate(context));
    return () => subscription.unsubscribe();
  }, [context, isPullSettled, today]);
}
