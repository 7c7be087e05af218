import isEqual from 'fast-deep-equal';
import type { Macros, Meal } from '@/api/schema.gen';
import { FOOD_CATALOG } from '@/catalog/foodCatalog';
import type { Transaction } from '@/database';
import { addDays, DAYS_PER_WEEK, getWeekday, getWeekStart, listDates, type CalendarDate } from '@/domain/calendar';
import { MEAL_SLOTS } from '@/domain/nutrition/food';
import { generateMeals } from '@/domain/nutrition/generateMeals';
import { calculateItemsMacros, findTargetDeviations, formatMealKey } from '@/domain/nutrition/meal';
import { calculatePantry, sumFreeStock } from '@/domain/nutrition/pantry';
import { createNaturalId } from '@/domain/recordId';
import { loadPantryInput } from '@/features/pantry/queries';
import { createMealId, isMealVisible, loadStoredMeals } from './mealRecords';
import { loadFoodRestrictions, loadTargetCalculation } from './profileQueries';

/** The first weekday on which next week is planned without being asked for, in time for the weekend's shopping. */
const SATURDAY = 6;

/** `update` changes only what is missing, conflicting or off a changed target. `regenerate` keeps only eaten meals. */
type PlanningMode = 'update' | 'regenerate';

interface WeekPlanning {
  today: CalendarDate;
  weekStart: CalendarDate;
  mode: PlanningMode;
}

/** Stores `target` for `dates`, which fixes it once they are past. Returns the dates whose target changed. */
async function writeTargets(transaction: Transaction, dates: CalendarDate[], target: Macros): Promise<CalendarDate[]> {
  const rows = await transaction.listRecords('macroTarget', { fromDate: dates[0], toDate: dates.at(-1) });
  const changedDates = dates.filter((date) => !rows.some((row) => row.date === date && isEqual(row.macros, target)));
  await transaction.saveRecords(
    'macroTarget',
    changedDates.map((date) => ({ id: createNaturalId('macroTarget', date), date, macros: target })),
  );
  return changedDates;
}

function isOffTarget(meals: readonly Meal[], target: Macros): boolean {
  const items = meals.flatMap((meal) => meal.items);
  return findTargetDeviations(calculateItemsMacros(items, FOOD_CATALOG), target).length > 0;
}

/** Plans one week from today on. Past dates never change. */
export async function planWeek(transaction: Transaction, { today, weekStart, mode }: WeekPlanning): Promise<void> {
  const context = { reader: transaction, today };
  const target = (await loadTargetCalculation(context))?.macros;
  const weekEnd = addDays(weekStart, DAYS_PER_WEEK - 1);
  if (!target || weekEnd < today) return;

  const restrictions = await loadFoodRestrictions(transaction);
  const openDates = listDates(weekStart, weekEnd).filter((date) => date >= today);
  const retargetedDates = await writeTargets(transaction, openDates, target);
  const storedMeals = await loadStoredMeals(transaction, { fromDate: weekStart, toDate: weekEnd });
  const isOpen = (meal: Meal): boolean => meal.date >= today && meal.eatenAt === null;
  const validMeals = storedMeals.filter(
    (meal) => isMealVisible(meal, restrictions) && !(mode === 'regenerate' && isOpen(meal)),
  );
  const dates = openDates.filter((date) => {
    const dayMeals = validMeals.filter((meal) => meal.date === date);
    return dayMeals.length < MEAL_SLOTS.length || (retargetedDates.includes(date) && isOffTarget(dayMeals, target));
  });
  if (dates.length === 0) return;

  const resizableMeals = validMeals.filter((meal) => meal.source === 'generated' && dates.includes(meal.date));
  const keptMeals = validMeals.filter((meal) => !resizableMeals.includes(meal));
  const pantryInput = await loadPantryInput(context);
  // Earlier weeks and the kept meals reserve stock first. Later weeks get what is left.
  const reservingMeals = [...pantryInput.meals.filter((meal) => meal.date < weekStart), ...keptMeals];
  const stock = sumFreeStock(calculatePantry({ ...pantryInput, meals: reservingMeals }));
  // The stored recipes are part of the seed, so that regenerating gives another week and two phones give the same.
  const seed = [weekStart, ...storedMeals.map((meal) => meal.recipeId)].join();
  const meals = generateMeals({
    catalog: FOOD_CATALOG,
    restrictions,
    target,
    dates,
    keptMeals,
    resizableMeals,
    stock,
    seed,
  });

  const generatedKeys = new Set(meals.map(formatMealKey));
  for (const meal of storedMeals.filter((stored) => isOpen(stored) && !validMeals.includes(stored))) {
    if (meal.source === 'user' || !generatedKeys.has(formatMealKey(meal)))
      await transaction.deleteRecord('meal', meal.id);
  }
  await transaction.saveRecords(
    'meal',
    meals.map((meal) => ({
      ...meal,
      id: createMealId(meal, 'generated'),
      source: 'generated' as const,
      eatenAt: null,
    })),
  );
}

/** Plans the current week, and the next one if it is the weekend or the user has already planned it. */
export async function planCurrentWeeks(
  transaction: Transaction,
  today: CalendarDate,
  mode: PlanningMode,
): Promise<void> {
  const weekStart = getWeekStart(today);
  const nextWeekStart = addDays(weekStart, DAYS_PER_WEEK);
  await planWeek(transaction, { today, weekStart, mode });
  const nextWeekMeals = await transaction.listRecords('meal', { fromDate: nextWeekStart });
  if (nextWeekMeals.length > 0 || getWeekday(today) >= SATURDAY) {
    await planWeek(transaction, { today, weekStart: nextWeekStart, mode });
  }
}
