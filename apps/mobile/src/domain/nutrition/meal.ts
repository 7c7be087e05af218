import type { IngredientPortion, Macros, Meal, MealSlot } from '@/api/schema.gen';
import { sortBy } from '../collections';
import { MEAL_SLOTS, requireIngredient, type FoodCatalog } from './food';
import { calculatePortionMacros, scaleMacros, subtractMacros, sumMacros } from './macros';

export type MealKey = Pick<Meal, 'date' | 'slot'>;
export type MealContent = Pick<Meal, 'recipeId' | 'items'>;
export type PlannedMeal = MealKey & MealContent;

export const MACRO_KEYS = ['kcal', 'proteinG', 'carbsG', 'fatG'] as const satisfies readonly (keyof Macros)[];

export const SLOT_ENERGY_SHARE: Record<MealSlot, number> = { breakfast: 0.24, lunch: 0.34, snack: 0.13, dinner: 0.29 };

const ENERGY_TOLERANCE = 0.05;
const MACRO_TOLERANCE = 0.1;

export function calculateItemsMacros(items: readonly IngredientPortion[], catalog: FoodCatalog): Macros {
  return sumMacros(
    items.map((item) => calculatePortionMacros(requireIngredient(catalog, item.ingredientId).per100, item.grams)),
  );
}

/** Returns how far a planned day may be from `target`, in kcal and grams. */
export function getDayTolerance(target: Macros): Macros {
  return { ...scaleMacros(target, MACRO_TOLERANCE), kcal: target.kcal * ENERGY_TOLERANCE };
}

export interface TargetDeviation {
  macro: keyof Macros;
  /** Planned minus target: negative for a shortfall. */
  difference: number;
}

/** Lists the macros of `planned` that are outside the day's tolerance. */
export function findTargetDeviations(planned: Macros, target: Macros): TargetDeviation[] {
  const difference = subtractMacros(planned, target);
  const tolerance = getDayTolerance(target);
  return MACRO_KEYS.filter((macro) => Math.abs(difference[macro]) > tolerance[macro]).map((macro) => ({
    macro,
    difference: difference[macro],
  }));
}

/** Returns a string that identifies a meal and sorts by date, then slot. */
export function formatMealKey({ date, slot }: MealKey): string {
  return `${date}:${MEAL_SLOTS.indexOf(slot)}`;
}

/** Returns one row per date and slot, in that order. A user's row hides the generated one. */
export function selectCurrentMeals(rows: readonly Meal[]): Meal[] {
  const mealsByKey = new Map<string, Meal>();
  for (const row of rows) {
    const key = formatMealKey(row);
    if (row.source === 'user' || !mealsByKey.has(key)) mealsByKey.set(key, row);
  }
  return sortBy([...mealsByKey], ([key]) => key).map(([, meal]) => meal);
}
