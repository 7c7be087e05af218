import { capitalize } from '@/domain/localizedText';
import type { FoodCatalog, Ingredient } from '@/domain/nutrition/food';
import { scaleMacros } from '@/domain/nutrition/macros';
import { INGREDIENT_TABLES } from './ingredients';
import type { IngredientTable } from './ingredients/ingredientTable';
import { USDA_MACROS_BY_ID } from './ingredients/usdaMacros.gen';
import { BREAKFAST_RECIPES } from './recipes/breakfasts';
import { MEAT_AND_FISH_MAIN_RECIPES } from './recipes/meatAndFishMains';
import { SIDES } from './recipes/sides';
import { SNACK_RECIPES } from './recipes/snacks';
import { SPANISH_MAIN_RECIPES } from './recipes/spanishMains';
import { VEGETARIAN_MAIN_RECIPES } from './recipes/vegetarianMains';

function removeQualifiers(name: string): string {
  return name.replace(/,.*/, '');
}

function buildIngredients({ rows, ...sharedTraits }: IngredientTable): Ingredient[] {
  return rows.map(([id, usdaId, englishName, spanishName, unit, unitGrams, traitOverrides]) => {
    const traits = { ...sharedTraits, ...traitOverrides };
    const [minimum, typical, maximum, step] = traits.portion;
    const usdaMacros = USDA_MACROS_BY_ID[usdaId];
    if (!usdaMacros)
      throw new Error(`No macros for usdaId "${usdaId}"; run the generate:foods script of tools/catalogs`);
    return {
      id,
      name: { en: capitalize(englishName), es: capitalize(spanishName) },
      shortName: { en: removeQualifiers(englishName), es: removeQualifiers(spanishName) },
      usdaId,
      isEstimate: traits.estimateFactor !== undefined,
      per100: scaleMacros(usdaMacros, traits.estimateFactor ?? 1),
      group: traits.group,
      storeSection: traits.storeSection,
      allergens: traits.allergens ?? [],
      strictestDiet: traits.strictestDiet ?? 'vegan',
      portion: { minimum, typical, maximum, step },
      measure: { unit, grams: unitGrams },
    };
  });
}

const RECIPES = [
  ...BREAKFAST_RECIPES,
  ...SNACK_RECIPES,
  ...SPANISH_MAIN_RECIPES,
  ...MEAT_AND_FISH_MAIN_RECIPES,
  ...VEGETARIAN_MAIN_RECIPES,
];

export const FOOD_CATALOG: FoodCatalog = {
  ingredients: new Map(INGREDIENT_TABLES.flatMap(buildIngredients).map((ingredient) => [ingredient.id, ingredient])),
  recipes: new Map(RECIPES.map((recipe) => [recipe.id, recipe])),
  sides: SIDES,
};
