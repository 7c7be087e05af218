import type { EatenFood, Macros, Meal, MealItem } from '@/api/schema.gen';
import { FOOD_CATALOG } from '@/catalog/foodCatalog';
import type { QueryContext } from '@/database';
import { listDates, type CalendarDate } from '@/domain/calendar';
import { sortBy } from '@/domain/collections';
import type { LocalizedText } from '@/domain/localizedText';
import { calculateAdherence, type NutritionAdherence } from '@/domain/nutrition/adherence';
import { requireIngredient, type Ingredient } from '@/domain/nutrition/food';
import { calculatePortionMacros, subtractMacros, sumMacros } from '@/domain/nutrition/macros';
import type { MealKey } from '@/domain/nutrition/meal';
import { formatMealName } from '@/domain/nutrition/recipeText';
import { loadVisibleMeals } from './mealRecords';
import { loadFoodRestrictions, loadTargetLookup } from './profileQueries';

export interface MealItemView extends MealItem {
  ingredient: Ingredient;
  macros: Macros;
}

export interface MealView extends MealKey {
  /** The stored row, which commands take. */
  record: Meal;
  name: LocalizedText;
  items: MealItemView[];
  macros: Macros;
  isEaten: boolean;
}

export interface NutritionDay {
  date: CalendarDate;
  target: Macros | null;
  /** The eaten meals and the logged foods. */
  eaten: Macros;
  /** Every meal, eaten or not. */
  planned: Macros;
  meals: MealView[];
  eatenFoods: EatenFood[];
}

function toMealView(record: Meal): MealView {
  const items = record.items.map((item) => {
    const ingredient = requireIngredient(FOOD_CATALOG, item.ingredientId);
    return { ...item, ingredient, macros: calculatePortionMacros(ingredient.per100, item.grams) };
  });
  return {
    record,
    items,
    date: record.date,
    slot: record.slot,
    name: formatMealName(record, FOOD_CATALOG),
    macros: sumMacros(items.map((item) => item.macros)),
    isEaten: record.eatenAt !== null,
  };
}

export async function loadNutritionDays(
  context: QueryContext,
  fromDate: CalendarDate,
  toDate: CalendarDate,
): Promise<NutritionDay[]> {
  const { reader } = context;
  const getTarget = await loadTargetLookup(context, fromDate, toDate);
  const allMeals = await loadVisibleMeals(reader, { fromDate, toDate }, await loadFoodRestrictions(reader));
  const allFoods = sortBy(await reader.listRecords('eatenFood', { fromDate, toDate }), (food) => food.eatenAt);
  return listDates(fromDate, toDate).map((date) => {
    const meals = allMeals.filter((meal) => meal.date === date).map(toMealView);
    const eatenFoods = allFoods.filter((food) => food.date === date);
    const eaten = sumMacros([...meals.filter((meal) => meal.isEaten), ...eatenFoods].map((entry) => entry.macros));
    return {
      date,
      meals,
      eatenFoods,
      eaten,
      target: getTarget(date),
      planned: sumMacros(meals.map((meal) => meal.macros)),
    };
  });
}

export async function loadNutritionDay(context: QueryContext, date: CalendarDate): Promise<NutritionDay> {
  const [day] = await loadNutritionDays(context, date, date);
  return day as NutritionDay;
}

/** Returns the target minus what was eaten, which can be negative, or null while there is no target. */
export async function loadRemainingMacros(context: QueryContext, date: CalendarDate): Promise<Macros | null> {
  const { target, eaten } = await loadNutritionDay(context, date);
  return target && subtractMacros(target, eaten);
}

export async function loadNutritionAdherence(
  context: QueryContext,
  startDate: CalendarDate,
  endDate: CalendarDate,
): Promise<NutritionAdherence> {
  return calculateAdherence(await loadNutritionDays(context, startDate, endDate));
}
