import type { Macros } from '@/api/schema.gen';
import { createDishBuilder, portionDishes, type DishBuilderOptions } from './dish';
import { scaleMacros } from './macros';
import { calculateItemsMacros, formatMealKey, getDayTolerance, type MealContent, type PlannedMeal } from './meal';
import { createRandom } from './random';

/** One meal gets half of the day's tolerance, so that replacing it leaves the day close to its target. */
const TOLERANCE_SHARE = 0.5;

/** Lists the other recipes of `meal`'s slot, each sized to the macros of `meal`, closest first. */
export function listMealAlternatives(
  meal: PlannedMeal,
  dayTarget: Macros,
  options: Omit<DishBuilderOptions, 'random'>,
): MealContent[] {
  const builder = createDishBuilder({ ...options, random: createRandom(formatMealKey(meal)) });
  const target = calculateItemsMacros(meal.items, options.catalog);
  const tolerance = scaleMacros(getDayTolerance(dayTarget), TOLERANCE_SHARE);
  return builder
    .listDishes(meal.slot)
    .filter((dish) => dish.recipeId !== meal.recipeId)
    .map((dish) => {
      const { meals, errorRatio, portionCost } = portionDishes([dish], { target, tolerance, dayTarget });
      const substituteCount = dish.parts.filter((part) => part.isSubstitute && part.role === 'protein').length;
      return { meals, cost: errorRatio + portionCost / 10 + substituteCount };
    })
    .sort((first, second) => first.cost - second.cost)
    .flatMap(({ meals }) => meals.map(({ recipeId, items }) => ({ recipeId, items })));
}
