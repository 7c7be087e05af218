import type { Allergen, DietType, Macros, MealItemRole, MealSlot } from '@/api/schema.gen';
import type { LocalizedText } from '../localizedText';

/** In the order that a day shows them. */
export const MEAL_SLOTS: readonly MealSlot[] = ['breakfast', 'lunch', 'snack', 'dinner'];

/** In the order that a shopping list shows them. */
export const STORE_SECTIONS = [
  'produce',
  'meat',
  'fish',
  'dairy',
  'chilled',
  'bakery',
  'dry_goods',
  'canned',
  'nuts',
  'condiments',
  'frozen',
  'drinks',
] as const;
export type StoreSection = (typeof STORE_SECTIONS)[number];

/** Ingredients of one group can replace each other in a meal. */
export type SwapGroup =
  | 'main_protein'
  | 'cold_protein'
  | 'egg'
  | 'cooked_legume'
  | 'dry_legume'
  | 'protein_powder'
  | 'yogurt'
  | 'milk'
  | 'cheese'
  | 'grain'
  | 'tuber'
  | 'bread'
  | 'cereal'
  | 'flour'
  | 'vegetable'
  | 'salad'
  | 'tomato_sauce'
  | 'fruit'
  | 'dried_fruit'
  | 'nut'
  | 'nut_butter'
  | 'oil'
  | 'topping'
  | 'sweet'
  | 'condiment'
  | 'drink';

export type HouseholdUnit =
  | 'piece'
  | 'fillet'
  | 'slice'
  | 'thin_slice'
  | 'cup'
  | 'glass'
  | 'tablespoon'
  | 'teaspoon'
  | 'can'
  | 'container'
  | 'handful'
  | 'scoop'
  | 'serving';

/** The grams of an ingredient in one meal. Every value is a multiple of `step`, which is a multiple of 5. */
export interface PortionRange {
  minimum: number;
  typical: number;
  maximum: number;
  step: number;
}

export interface Ingredient {
  id: string;
  /** Includes the state in which it is weighed: "Chicken breast, raw". */
  name: LocalizedText;
  /** The name inside a sentence: "chicken breast". */
  shortName: LocalizedText;
  usdaId: string;
  /** True when USDA has no entry for the food and `per100` is derived from a similar one. */
  isEstimate: boolean;
  per100: Macros;
  group: SwapGroup;
  storeSection: StoreSection;
  allergens: readonly Allergen[];
  strictestDiet: DietType;
  portion: PortionRange;
  measure: { unit: HouseholdUnit; grams: number };
}

export interface IngredientChoice {
  /** Equally good ingredient ids. Each week uses one. */
  options: readonly string[];
  /** Used when the pantry holds one, or when the user can eat none of `options`. */
  fallbacks: readonly string[];
}

export interface RecipeComponent extends IngredientChoice {
  role: MealItemRole;
  /** Multiplies the ingredient's typical portion. */
  portionFactor: number;
}

/** `name` and `steps` refer to components by role; see recipeText.ts. */
export interface Recipe {
  id: string;
  name: LocalizedText;
  slots: readonly MealSlot[];
  minutes: number;
  components: readonly RecipeComponent[];
  steps: readonly LocalizedText[];
}

export interface FoodCatalog {
  ingredients: ReadonlyMap<string, Ingredient>;
  recipes: ReadonlyMap<string, Recipe>;
  /** What can be served beside a recipe when the day needs more than its recipes provide. */
  sides: Readonly<Record<MealSlot, readonly RecipeComponent[]>>;
}

export function requireIngredient(catalog: FoodCatalog, ingredientId: string): Ingredient {
  const ingredient = catalog.ingredients.get(ingredientId);
  if (!ingredient) throw new Error(`Unknown ingredientId "${ingredientId}"`);
  return ingredient;
}
