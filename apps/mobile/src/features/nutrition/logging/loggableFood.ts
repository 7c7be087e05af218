import type { EatenFood, EatenFoodSource, Macros } from '@/api/schema.gen';
import { FOOD_CATALOG } from '@/catalog/foodCatalog';
import type { QueryContext } from '@/database';
import { addDays } from '@/domain/calendar';
import { sortBy } from '@/domain/collections';
import type { Language } from '@/domain/localizedText';
import type { Ingredient } from '@/domain/nutrition/food';
import { scaleMacros } from '@/domain/nutrition/macros';
import type { UsdaFood } from '@/domain/nutrition/usdaSearch';

const DEFAULT_GRAMS = 100;
const RECENT_DAY_COUNT = 30;
const MAX_RECENT_FOOD_COUNT = 12;

/** A food from any source, in the form that the logging sheet needs. */
export interface LoggableFood {
  foodId?: string;
  name: string;
  source: EatenFoodSource;
  per100: Macros;
  initialGrams: number;
  /** Set for curated foods, the only ones with allergen and diet data. */
  ingredient?: Ingredient;
  measures?: UsdaFood['measures'];
}

export function convertIngredient(ingredient: Ingredient, language: Language): LoggableFood {
  const { id, name, per100, portion } = ingredient;
  return { foodId: id, name: name[language], source: 'search', per100, initialGrams: portion.typical, ingredient };
}

export function convertUsdaFood({ id, description, per100, measures }: UsdaFood): LoggableFood {
  return { foodId: id, name: description, source: 'search', per100, initialGrams: DEFAULT_GRAMS, measures };
}

export function convertEatenFood({ foodId, name, source, grams, macros }: EatenFood, language: Language): LoggableFood {
  const ingredient = FOOD_CATALOG.ingredients.get(foodId ?? '');
  const per100 = scaleMacros(macros, grams > 0 ? 100 / grams : 0);
  return { foodId, name: ingredient?.name[language] ?? name, source, per100, initialGrams: grams, ingredient };
}

/** Returns the latest entry of each recently logged food, newest first. */
export async function loadRecentFoods({ reader, today }: QueryContext): Promise<EatenFood[]> {
  const foods = await reader.listRecords('eatenFood', { fromDate: addDays(today, -RECENT_DAY_COUNT) });
  const latestByFood = new Map(sortBy(foods, (food) => food.eatenAt).map((food) => [food.foodId ?? food.name, food]));
  return sortBy([...latestByFood.values()], (food) => food.eatenAt)
    .reverse()
    .slice(0, MAX_RECENT_FOOD_COUNT);
}
