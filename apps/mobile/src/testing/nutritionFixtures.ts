import type { Meal, MealItem, PantryItem } from '@/api/schema.gen';
import type { FoodRestrictions } from '@/domain/nutrition/restrictions';

const RECORD_FIELDS = { updatedAt: '2027-01-04T08:00:00.000Z', deletedAt: null, deviceId: 'device' };

export const NO_RESTRICTIONS: FoodRestrictions = {
  dietType: 'omnivore',
  allergies: [],
  excludedIngredientIds: new Set(),
};

/** The items of the recipe `rice_bowl`. */
export const CHICKEN_BOWL_ITEMS: MealItem[] = [
  { ingredientId: 'chicken_breast', grams: 150, role: 'protein' },
  { ingredientId: 'white_rice', grams: 100, role: 'carbohydrate' },
  { ingredientId: 'broccoli', grams: 160, role: 'vegetable' },
  { ingredientId: 'olive_oil', grams: 10, role: 'fat' },
];

/** Returns an uneaten lunch on 4 January 2027 that has only `riceGrams` of rice. */
export function createRiceMeal(riceGrams: number, overrides: Partial<Meal> = {}): Meal {
  const items: MealItem[] = [{ ingredientId: 'white_rice', grams: riceGrams, role: 'carbohydrate' }];
  const content = {
    date: '2027-01-04',
    slot: 'lunch',
    source: 'generated',
    recipeId: 'rice_bowl',
    eatenAt: null,
  } as const;
  return { ...RECORD_FIELDS, ...content, id: 'meal', items, ...overrides };
}

/** Returns a pantry item of rice that was counted at 08:00 UTC on 4 January 2027. */
export function createRiceStock(quantityG: number, overrides: Partial<PantryItem> = {}): PantryItem {
  const count = { countedAt: '2027-01-04T08:00:00.000Z', countedDate: '2027-01-04' };
  return { ...RECORD_FIELDS, ...count, id: 'rice', ingredientId: 'white_rice', quantityG, ...overrides };
}
