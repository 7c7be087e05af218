import type { Meal } from '@/api/schema.gen';
import { FOOD_CATALOG } from '@/catalog/foodCatalog';
import type { RecordFilter, RecordReader, Transaction } from '@/database';
import { selectCurrentMeals, type MealKey, type PlannedMeal } from '@/domain/nutrition/meal';
import { isMealAllowed, type FoodRestrictions } from '@/domain/nutrition/restrictions';
import { createNaturalId } from '@/domain/recordId';

type DateRange = Pick<RecordFilter, 'fromDate' | 'toDate'>;

export function createMealId({ date, slot }: MealKey, source: Meal['source']): string {
  return createNaturalId('meal', date, slot, source);
}

/** Returns the current meal of each date and slot in `range`, whether or not the user can still eat it. */
export async function loadStoredMeals(reader: RecordReader, range: DateRange): Promise<Meal[]> {
  return selectCurrentMeals(await reader.listRecords('meal', range));
}

/** An eaten meal is history, and stays visible whatever the restrictions are now. */
export function isMealVisible(meal: Meal, restrictions: FoodRestrictions): boolean {
  if (meal.eatenAt === null) return isMealAllowed(meal, restrictions, FOOD_CATALOG);
  return meal.items.every((item) => FOOD_CATALOG.ingredients.has(item.ingredientId));
}

/** Filters on reading, so that a conflicting meal is hidden even before the plan has been updated. */
export async function loadVisibleMeals(
  reader: RecordReader,
  range: DateRange,
  restrictions: FoodRestrictions,
): Promise<Meal[]> {
  return (await loadStoredMeals(reader, range)).filter((meal) => isMealVisible(meal, restrictions));
}

export async function requireMeal(reader: RecordReader, { date, slot }: MealKey): Promise<Meal> {
  const meals = await loadStoredMeals(reader, { fromDate: date, toDate: date });
  const meal = meals.find((candidate) => candidate.slot === slot);
  if (!meal) throw new Error(`No meal for date ${date} and slot ${slot}`);
  return meal;
}

export async function writeUserMeal(
  transaction: Transaction,
  { date, slot, recipeId, items, eatenAt }: PlannedMeal & Pick<Meal, 'eatenAt'>,
): Promise<void> {
  const id = createMealId({ date, slot }, 'user');
  await transaction.saveRecord('meal', { id, date, slot, source: 'user', recipeId, items, eatenAt });
}
