import type { Macros, MealSlot } from '@/api/schema.gen';
import type { CalendarDate } from '../calendar';
import { clamp } from '../collections';
import { createDishBuilder, portionDishes, type Dish, type DishBuilder, type PortionedDishes } from './dish';
import {
  calculateFitCost,
  calculatePantryBonus,
  calculatePantryUrgency,
  calculateSameDayCost,
  calculateWeekCost,
  summarizeUsage,
  type PantryOutlook,
} from './dishRanking';
import type { FoodCatalog, Ingredient } from './food';
import { subtractMacros } from './macros';
import { calculateItemsMacros, getDayTolerance, type PlannedMeal } from './meal';
import { createRandom } from './random';
import type { FoodRestrictions } from './restrictions';

const MAX_ATTEMPT_COUNT = 16;
const RANDOM_COST = 4;
/** Portions of a pantry ingredient grow with the urgency of using it up. */
const PANTRY_PORTION_FACTOR = 2;
const MAX_PANTRY_PORTION_FACTOR = 1.6;
/** The day's carbohydrate target at which one meal takes about one typical portion of a staple. */
const TYPICAL_PORTION_CARBS_G = 230;
/** Main meals are chosen first, since they matter most to variety and to the pantry. */
const SLOT_SELECTION_ORDER: readonly MealSlot[] = ['lunch', 'dinner', 'breakfast', 'snack'];

export interface MealRequest {
  catalog: FoodCatalog;
  restrictions: FoodRestrictions;
  target: Macros;
  /** The dates to plan, ascending and within one week. */
  dates: readonly CalendarDate[];
  /** The week's meals that must not change, on any of its dates. */
  keptMeals: readonly PlannedMeal[];
  /** Meals on `dates` whose recipe and ingredients stay if new grams can reach the target. */
  resizableMeals: readonly PlannedMeal[];
  /** Pantry grams that no other meal has reserved, by ingredient id. */
  stock: ReadonlyMap<string, number>;
  seed: string;
}

interface Candidate {
  dish: Dish;
  fitCost: number;
}

interface Planner {
  request: MealRequest;
  builder: DishBuilder;
  random: () => number;
  getCandidates(slot: MealSlot): readonly Candidate[];
}

function listIngredientIds(meals: readonly PlannedMeal[]): string[] {
  return meals.flatMap((meal) => meal.items.map((item) => item.ingredientId));
}

function createPlanner(request: MealRequest): Planner {
  const { catalog, restrictions, stock, target } = request;
  const random = createRandom(request.seed);
  const usedIds = new Set(listIngredientIds([...request.keptMeals, ...request.resizableMeals]));
  const builder = createDishBuilder({ catalog, restrictions, random, usedIds, stockedIds: new Set(stock.keys()) });
  const candidatesBySlot: Partial<Record<MealSlot, Candidate[]>> = {};
  const getCandidates = (slot: MealSlot): Candidate[] =>
    (candidatesBySlot[slot] ??= builder
      .listDishes(slot)
      .map((dish) => ({ dish, fitCost: calculateFitCost(dish, target) })));
  return { request, builder, random, getCandidates };
}

/** Returns the candidate with the lowest cost, or null if every cost is infinite. */
function findCheapestDish(candidates: readonly Candidate[], getCost: (candidate: Candidate) => number): Dish | null {
  let cheapestDish: Dish | null = null;
  let lowestCost = Infinity;
  for (const candidate of candidates) {
    const cost = getCost(candidate);
    if (cost < lowestCost) [cheapestDish, lowestCost] = [candidate.dish, cost];
  }
  return cheapestDish;
}

/** Tries combinations of dishes until one is within tolerance. Each attempt gives the macro fit more weight. */
function planDay(planner: Planner, date: CalendarDate, weekMeals: PlannedMeal[], pantry: PantryOutlook): PlannedMeal[] {
  const { catalog, target: dayTarget, keptMeals, resizableMeals } = planner.request;
  const dayKeptMeals = keptMeals.filter((meal) => meal.date === date);
  const keptItems = dayKeptMeals.flatMap((meal) => meal.items);
  const target = subtractMacros(dayTarget, calculateItemsMacros(keptItems, catalog));
  const openSlots = SLOT_SELECTION_ORDER.filter((slot) => !dayKeptMeals.some((meal) => meal.slot === slot));
  const restoredDishes = resizableMeals
    .filter((meal) => meal.date === date)
    .map((meal) => planner.builder.restoreDish(meal.slot, meal));
  const usage = summarizeUsage(weekMeals, date);
  const getPortionFactor = (ingredient: Ingredient): number =>
    clamp(PANTRY_PORTION_FACTOR * calculatePantryUrgency(ingredient, pantry), 1, MAX_PANTRY_PORTION_FACTOR);

  function chooseDishes(fixedDishes: readonly Dish[], fitWeight: number): Dish[] {
    const dishes = [...fixedDishes];
    for (const slot of openSlots.filter((openSlot) => !fixedDishes.some((dish) => dish.slot === openSlot))) {
      const sameDayIds = new Set([
        ...[...dayKeptMeals, ...dishes].map((meal) => meal.recipeId),
        ...listIngredientIds(dayKeptMeals),
        ...dishes.flatMap((dish) => dish.parts.map((part) => part.ingredient.id)),
      ]);
      const cheapestDish = findCheapestDish(planner.getCandidates(slot), ({ dish, fitCost }) => {
        const varietyCost = calculateWeekCost(dish, usage, pantry) + calculateSameDayCost(dish, sameDayIds);
        const randomCost = RANDOM_COST * planner.random();
        return (
          fitWeight * (fitCost + randomCost) +
          varietyCost -
          Math.sqrt(fitWeight) * calculatePantryBonus(dish, pantry, sameDayIds)
        );
      });
      if (cheapestDish) dishes.push(cheapestDish);
    }
    return dishes;
  }

  let best: PortionedDishes | null = null;
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT && !(best && best.errorRatio <= 1); attempt++) {
    // Next to a meal that the user changed, the target can be out of reach, which is no reason to replace recipes.
    const keepsRecipes = attempt < MAX_ATTEMPT_COUNT / 2 || dayKeptMeals.length > 0;
    const dishes = chooseDishes(keepsRecipes ? restoredDishes : [], 1 + attempt ** 2 / 10);
    const result = portionDishes(dishes, {
      target,
      dayTarget,
      tolerance: getDayTolerance(dayTarget),
      getPortionFactor,
    });
    if (!best || result.errorRatio < best.errorRatio) best = result;
  }
  return (best?.meals ?? []).map((meal) => ({ date, ...meal }));
}

/**
 * Returns a meal for each slot of `request.dates` that has no kept meal. The result depends only on `request`.
 * A slot stays empty if the restrictions leave it no recipe.
 */
export function generateMeals(request: MealRequest): PlannedMeal[] {
  const planner = createPlanner(request);
  const stock = new Map(request.stock);
  const twoMealUrgency = request.target.carbsG / TYPICAL_PORTION_CARBS_G;
  const generatedMeals: PlannedMeal[] = [];
  for (const [index, date] of request.dates.entries()) {
    const laterMeals = request.resizableMeals.filter((meal) => meal.date > date);
    const weekMeals = [...request.keptMeals, ...generatedMeals, ...laterMeals];
    const meals = planDay(planner, date, weekMeals, {
      stock,
      remainingDayCount: request.dates.length - index,
      twoMealUrgency,
    });
    for (const { ingredientId, grams } of meals.flatMap((meal) => meal.items)) {
      const stockGrams = stock.get(ingredientId);
      if (stockGrams !== undefined) stock.set(ingredientId, stockGrams - grams);
    }
    generatedMeals.push(...meals);
  }
  return generatedMeals;
}
