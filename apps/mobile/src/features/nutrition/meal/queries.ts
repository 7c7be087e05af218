import { FOOD_CATALOG } from '@/catalog/foodCatalog';
import type { QueryContext } from '@/database';
import { addDays, DAYS_PER_WEEK, getWeekStart } from '@/domain/calendar';
import { listMealAlternatives } from '@/domain/nutrition/listMealAlternatives';
import type { MealContent, PlannedMeal } from '@/domain/nutrition/meal';
import { sumFreeStock } from '@/domain/nutrition/pantry';
import { loadPantry } from '@/features/pantry/queries';
import { loadStoredMeals } from '../mealRecords';
import { loadFoodRestrictions, loadTargetCalculation } from '../profileQueries';

/** Lists the recipes that could replace `meal`, made from the pantry and the week's shopping where possible. */
export async function loadMealAlternatives(context: QueryContext, meal: PlannedMeal): Promise<MealContent[]> {
  const calculation = await loadTargetCalculation(context);
  if (!calculation) return [];
  const restrictions = await loadFoodRestrictions(context.reader);
  const fromDate = getWeekStart(meal.date);
  const weekMeals = await loadStoredMeals(context.reader, { fromDate, toDate: addDays(fromDate, DAYS_PER_WEEK - 1) });
  return listMealAlternatives(meal, calculation.macros, {
    catalog: FOOD_CATALOG,
    restrictions,
    stockedIds: new Set(sumFreeStock(await loadPantry(context)).keys()),
    usedIds: new Set(weekMeals.flatMap(({ items }) => items.map((item) => item.ingredientId))),
  });
}
