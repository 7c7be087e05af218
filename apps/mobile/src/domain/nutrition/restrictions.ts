import type { Allergen, DietType } from '@/api/schema.gen';
import { isDietCompatible } from './diet';
import type { FoodCatalog, Ingredient } from './food';
import type { MealContent } from './meal';

export interface FoodRestrictions {
  dietType: DietType;
  allergies: readonly Allergen[];
  excludedIngredientIds: ReadonlySet<string>;
}

/** Lupin can cause anaphylaxis in people with a peanut allergy, who rarely know to declare it. */
function isAllergenAvoided(allergen: Allergen, allergies: readonly Allergen[]): boolean {
  return allergies.includes(allergen) || (allergen === 'lupin' && allergies.includes('peanuts'));
}

export function isIngredientAllowed(ingredient: Ingredient, restrictions: FoodRestrictions): boolean {
  return (
    isDietCompatible(ingredient.strictestDiet, restrictions.dietType) &&
    !ingredient.allergens.some((allergen) => isAllergenAvoided(allergen, restrictions.allergies)) &&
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
