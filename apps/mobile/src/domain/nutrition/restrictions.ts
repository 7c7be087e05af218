import type { Allergen, DietType } from '@/api/schema.gen';
import { isDietCompatible } from './diet';
import type { FoodCatalog, Ingredient } from './food';
import type { MealContent } from './meal';

export interface FoodRestrictions {
  dietType: DietType;
  allergies: readonly Allergen[];
  excludedIngredientIds: ReadonlySet<string>;
}

export function isIngredientAllowed(ingredient: Ingredient, restrictions: FoodRestrictions): boolean {
  return (
    isDietCompatible(ingredient.strictestDiet, restrictions.dietType) &&
    !ingredient.allergens.some((allergen) => restrictions.allergies.includes(allergen)) &&
    !restrictions.excludedIngredientIds.has(ingredient.id)
  );
}

/** An ingredient that `catalog` lacks (written by a newer app) has unknown allergens and is not allowed. */
export function isMealAllowed(meal: MealContent, restrictions: FoodRestrictions, catalog: FoodCatalog): boolean {
  return meal.items.every((item) => {
    const ingredient = catalog.ingredients.get(item.ingredientId);
    return ingredient !== undefined && isIngredientAllowed(ingredient, restrictions);
  });
}
