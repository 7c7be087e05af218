import type { EatenFood, Weight } from '@/api/schema.gen';
import { toQueryContext, type CommandContext } from '@/database';
import type { CalendarDate } from '@/domain/calendar';
import type { MealKey, PlannedMeal } from '@/domain/nutrition/meal';
import { createNaturalId, createRandomId } from '@/domain/recordId';
import { writeBodyWeight } from '@/features/profile/commands';
import { planCurrentWeeks, planWeek } from './mealPlanning';
import { isMealVisible, loadStoredMeals, requireMeal, writeUserMeal } from './mealRecords';
import { loadFoodRestrictions } from './profileQueries';

/** The limits of EatenFood and MealItem in the API contract. */
const MAX_FOOD_NAME_LENGTH = 300;
const MAX_STORED_GRAMS = 10_000;

function validateGrams(grams: number): void {
  if (!(grams >= 0 && grams <= MAX_STORED_GRAMS))
    throw new RangeError(`grams ${grams} is outside 0 to ${MAX_STORED_GRAMS}`);
}

/** Generates missing meals, replaces those that conflict with a restriction, and follows a changed target. */
export function updateMealPlan(context: CommandContext): Promise<void> {
  const { today } = toQueryContext(context);
  return context.database.runTransaction((transaction) => planCurrentWeeks(transaction, today, 'update'));
}

/** Updates the plan only if an upcoming meal conflicts, as one from a phone that lacked a restriction can. */
export async function replaceConflictingMeals(context: CommandContext): Promise<void> {
  const { reader, today } = toQueryContext(context);
  const restrictions = await loadFoodRestrictions(reader);
  const meals = await loadStoredMeals(reader, { fromDate: today });
  if (!meals.every((meal) => isMealVisible(meal, restrictions))) await updateMealPlan(context);
}

/** Generates a week anew from today on, keeping eaten meals. Without `weekStart`, that is every planned week. */
export function regenerateMeals(context: CommandContext, weekStart: CalendarDate | undefined): Promise<void> {
  const { today } = toQueryContext(context);
  return context.database.runTransaction((transaction) =>
    weekStart
      ? planWeek(transaction, { today, weekStart, mode: 'regenerate' })
      : planCurrentWeeks(transaction, today, 'regenerate'),
  );
}

export function setMealEaten(
  { database, clock }: CommandContext,
  { isEaten, ...key }: MealKey & { isEaten: boolean },
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const meal = await requireMeal(transaction, key);
    const eatenAt = isEaten ? (meal.eatenAt ?? clock.getNow().toISOString()) : null;
    await writeUserMeal(transaction, { ...meal, eatenAt });
  });
}

/** Stores a swap, edited grams or another recipe. An eaten meal stays eaten. */
export function saveMealContent({ database }: CommandContext, meal: PlannedMeal): Promise<void> {
  return database.runTransaction(async (transaction) => {
    for (const item of meal.items) validateGrams(item.grams);
    const { eatenAt } = await requireMeal(transaction, meal);
    await writeUserMeal(transaction, { ...meal, eatenAt });
  });
}

/** Stops suggesting an ingredient and replaces the upcoming meals that have it. */
export function excludeIngredient(context: CommandContext, ingredientId: string): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    await transaction.saveRecord('excludedIngredient', {
      id: createNaturalId('excludedIngredient', ingredientId),
      ingredientId,
    });
    await planCurrentWeeks(transaction, toQueryContext(context).today, 'update');
  });
}

export function allowIngredient({ database }: CommandContext, ingredientId: string): Promise<void> {
  const id = createNaturalId('excludedIngredient', ingredientId);
  return database.runTransaction((transaction) => transaction.deleteRecord('excludedIngredient', id));
}

export function logBodyWeight(context: CommandContext, weight: Weight): Promise<void> {
  const { today } = toQueryContext(context);
  return context.database.runTransaction(async (transaction) => {
    await writeBodyWeight(transaction, today, weight);
    await planCurrentWeeks(transaction, today, 'update');
  });
}

type EatenFoodInput = Pick<EatenFood, 'name' | 'source' | 'foodId' | 'grams' | 'macros'> &
  Partial<Pick<EatenFood, 'id' | 'date' | 'eatenAt'>>;

/** Logs a food, today unless `date` is given, and returns its id. Saving the same `id` again replaces the entry. */
export async function logEatenFood(context: CommandContext, input: EatenFoodInput): Promise<string> {
  const { id = createRandomId(), date = toQueryContext(context).today, source, foodId, grams, macros } = input;
  validateGrams(grams);
  const name = input.name.slice(0, MAX_FOOD_NAME_LENGTH);
  const eatenAt = input.eatenAt ?? context.clock.getNow().toISOString();
  await context.database.runTransaction((transaction) =>
    transaction.saveRecord('eatenFood', { id, date, name, source, foodId, grams, macros, eatenAt }),
  );
  return id;
}

export function deleteEatenFood({ database }: CommandContext, id: string): Promise<void> {
  return database.runTransaction((transaction) => transaction.deleteRecord('eatenFood', id));
}
