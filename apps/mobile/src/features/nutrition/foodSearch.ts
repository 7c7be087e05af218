import { FOOD_CATALOG } from '@/catalog/foodCatalog';
import { getUsdaFoodTable } from '@/catalog/usdaFoods';
import type { Ingredient } from '@/domain/nutrition/food';
import { createUsdaSearch, type UsdaFood } from '@/domain/nutrition/usdaSearch';
import { createSearch } from '@/domain/search';

// Both are built at the first search, so that neither slows launch.
let ingredientSearch: ((query: string) => Ingredient[]) | undefined;
let usdaSearch: ((query: string) => UsdaFood[]) | undefined;

/** Searches the curated ingredients in both languages, best match first. */
export function searchIngredients(query: string): Ingredient[] {
  ingredientSearch ??= createSearch([...FOOD_CATALOG.ingredients.values()], ({ name, shortName }) => ({
    name: `${shortName.en} ${shortName.es}`,
    keywords: `${name.en} ${name.es}`,
  }));
  return ingredientSearch(query);
}

const MAX_INGREDIENT_RESULTS = 12;

export interface FoodSearchResults {
  ingredients: Ingredient[];
  usdaFoods: UsdaFood[];
}

/** Searches the curated ingredients and the rest of the USDA table. */
export function searchFoods(query: string): FoodSearchResults {
  usdaSearch ??= createUsdaSearch(getUsdaFoodTable());
  const ingredients = searchIngredients(query).slice(0, MAX_INGREDIENT_RESULTS);
  const listedIds = new Set(ingredients.filter((ingredient) => !ingredient.isEstimate).map(({ usdaId }) => usdaId));
  return { ingredients, usdaFoods: usdaSearch(query).filter((food) => !listedIds.has(food.id)) };
}
