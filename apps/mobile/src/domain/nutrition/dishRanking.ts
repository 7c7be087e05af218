import type { Macros } from '@/api/schema.gen';
import { countDaysBetween, type CalendarDate } from '../calendar';
import { portionDishes, type Dish } from './dish';
import type { Ingredient, SwapGroup } from './food';
import { scaleMacros } from './macros';
import { getDayTolerance, SLOT_ENERGY_SHARE, type PlannedMeal } from './meal';

// Costs are relative to one another. A dish with the lowest total is chosen.
const NEW_INGREDIENT_COST = 1.7;
const SUBSTITUTE_COST = 2.5;
const SUPPLEMENT_COST = 1.5;
const SAME_DAY_COST = 7;
const PREVIOUS_DAY_COST = 2.5;
const FREQUENT_PROTEIN_COST = 0.8;
const PANTRY_BONUS = 5;
/** Aiming to finish a stock early leaves days to make up for small portions. */
const PANTRY_MARGIN_DAYS = 1.5;
/** By the number of times that the week already has the recipe. A second time is cheap: it reuses the shopping. */
const MAIN_REPETITION_COSTS = [0, 1.5, 12, 20, 30];
const SMALL_MEAL_REPETITION_COSTS = [0, 0.5, 2, 6, 10];
const MAX_DINNER_REPETITIONS = 2;
/** A single meal need not have the day's macro split, since the others make up for it. */
const SINGLE_MEAL_TOLERANCE_FACTOR = 2;

/** The groups whose repetition a person notices. */
const CENTRAL_GROUPS: ReadonlySet<SwapGroup> = new Set([
  'main_protein',
  'cold_protein',
  'egg',
  'cooked_legume',
  'dry_legume',
  'grain',
  'tuber',
  'bread',
  'yogurt',
  'protein_powder',
  'fruit',
]);

/** Returns how badly `dish` suits its slot's share of `dayTarget`. */
export function calculateFitCost(dish: Dish, dayTarget: Macros): number {
  const { errorRatio, portionCost } = portionDishes([dish], {
    dayTarget,
    target: scaleMacros(dayTarget, SLOT_ENERGY_SHARE[dish.slot]),
    tolerance: scaleMacros(getDayTolerance(dayTarget), SINGLE_MEAL_TOLERANCE_FACTOR),
  });
  return portionCost / 3 + 10 * errorRatio ** 2;
}

/** What the week's other meals mean for the meals of one date. */
export interface WeekUsage {
  /** Meals per ingredient id. */
  ingredientCounts: Map<string, number>;
  recipeCounts: Map<string, number>;
  dinnerCounts: Map<string, number>;
  /** The ingredient ids and recipe ids of the day before and the day after. */
  adjacentIds: Set<string>;
}

function incrementCount(counts: Map<string, number>, key: string): void {
  counts.set(key, (counts.get(key) ?? 0) + 1);
}

export function summarizeUsage(weekMeals: readonly PlannedMeal[], date: CalendarDate): WeekUsage {
  const usage: WeekUsage = {
    ingredientCounts: new Map(),
    recipeCounts: new Map(),
    dinnerCounts: new Map(),
    adjacentIds: new Set(),
  };
  for (const meal of weekMeals) {
    const isAdjacent = Math.abs(countDaysBetween(meal.date, date)) === 1;
    incrementCount(usage.recipeCounts, meal.recipeId);
    if (meal.slot === 'dinner') incrementCount(usage.dinnerCounts, meal.recipeId);
    if (isAdjacent) usage.adjacentIds.add(meal.recipeId);
    for (const item of meal.items) {
      incrementCount(usage.ingredientCounts, item.ingredientId);
      if (isAdjacent && !item.isSide) usage.adjacentIds.add(item.ingredientId);
    }
  }
  return usage;
}

export interface PantryOutlook {
  /** Grams that no planned meal uses yet, by ingredient id. */
  stock: ReadonlyMap<string, number>;
  remainingDayCount: number;
  /** The urgency above which one meal a day cannot use a stock up. */
  twoMealUrgency: number;
}

/** Returns the typical portions per day that use the stock up, or 0 if there is none or too much to use up. */
export function calculatePantryUrgency(
  { id, portion }: Ingredient,
  { stock, remainingDayCount }: PantryOutlook,
): number {
  const grams = Math.max(0, stock.get(id) ?? 0);
  if (grams / remainingDayCount > 2 * portion.maximum) return 0;
  return grams / portion.typical / Math.max(0.5, remainingDayCount - PANTRY_MARGIN_DAYS);
}

/** Returns how strongly the pantry favors `dish`. A second use in a day is favored only when one is not enough. */
export function calculatePantryBonus(dish: Dish, pantry: PantryOutlook, sameDayIds: ReadonlySet<string>): number {
  let bonus = 0;
  for (const { ingredient } of dish.parts) {
    if ((pantry.stock.get(ingredient.id) ?? 0) <= 0) continue;
    const urgency = calculatePantryUrgency(ingredient, pantry);
    if (sameDayIds.has(ingredient.id) && urgency < pantry.twoMealUrgency) continue;
    bonus += PANTRY_BONUS * (1 + 2 * urgency);
  }
  return bonus;
}

/** Returns the cost of `dish` for variety and shopping. It is infinite for a third identical dinner. */
export function calculateWeekCost(dish: Dish, usage: WeekUsage, pantry: PantryOutlook): number {
  if (dish.slot === 'dinner' && (usage.dinnerCounts.get(dish.recipeId) ?? 0) >= MAX_DINNER_REPETITIONS) return Infinity;
  const isMain = dish.slot === 'lunch' || dish.slot === 'dinner';
  const repetitionCosts = isMain ? MAIN_REPETITION_COSTS : SMALL_MEAL_REPETITION_COSTS;
  const repetitionCount = Math.min(usage.recipeCounts.get(dish.recipeId) ?? 0, repetitionCosts.length - 1);
  let cost = repetitionCosts[repetitionCount] ?? 0;
  if (usage.adjacentIds.has(dish.recipeId)) cost += PREVIOUS_DAY_COST;
  for (const { ingredient, role, isSubstitute } of dish.parts) {
    const useCount = usage.ingredientCounts.get(ingredient.id) ?? 0;
    if (useCount === 0 && !pantry.stock.has(ingredient.id)) cost += NEW_INGREDIENT_COST;
    if (ingredient.group === 'protein_powder') cost += SUPPLEMENT_COST;
    if (isSubstitute && role === 'protein') cost += SUBSTITUTE_COST;
    if (isMain && role === 'protein') cost += FREQUENT_PROTEIN_COST * useCount;
    if (isMain && CENTRAL_GROUPS.has(ingredient.group) && usage.adjacentIds.has(ingredient.id))
      cost += PREVIOUS_DAY_COST;
  }
  return cost;
}

/** Returns the cost of serving `dish` on a day that already has `sameDayIds` (recipe and ingredient ids). */
export function calculateSameDayCost(dish: Dish, sameDayIds: ReadonlySet<string>): number {
  if (sameDayIds.has(dish.recipeId)) return Infinity;
  let cost = 0;
  for (const { ingredient } of dish.parts) {
    if (sameDayIds.has(ingredient.id) && CENTRAL_GROUPS.has(ingredient.group)) cost += SAME_DAY_COST;
  }
  return cost;
}
