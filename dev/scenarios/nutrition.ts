import type { Settings } from '@/api/schema.gen';
import {
  logEatenFood,
  regenerateMeals,
  saveMealContent,
  setMealEaten,
  updateMealPlan,
} from '@/features/nutrition/commands';
import { addToPantry } from '@/features/pantry/commands';
import type { TestContext } from '@/testing/createTestContext';
import { CHICKEN_BOWL_ITEMS } from '@/testing/nutritionFixtures';
import { createTestPlan } from '@/testing/trainingDriver';
import type { DevScenario } from './scenario';

const MONDAY = '2027-01-04';

/** A planned week with a pantry, on Monday afternoon. Dinner has 150 g of chicken. */
async function runNutritionWeek(context: TestContext, settings?: unknown): Promise<void> {
  context.clock.setDate(MONDAY);
  await createTestPlan(context, { type: 'strength', weekdays: [1, 4] }, settings as Settings | undefined);
  await addToPantry(context, { ingredientId: 'white_rice', quantityG: 500 });
  await addToPantry(context, { ingredientId: 'olive_oil', quantityG: 900 });
  await addToPantry(context, { ingredientId: null, product: { name: 'Gazpacho', allergens: [] }, quantityG: 1000 });
  await updateMealPlan(context);
  await saveMealContent(context, { date: MONDAY, slot: 'dinner', recipeId: 'rice_bowl', items: CHICKEN_BOWL_ITEMS });
  // Regenerating keeps an eaten meal, so the day's other meals are sized around this dinner.
  await setMealEaten(context, { date: MONDAY, slot: 'dinner', isEaten: true });
  await regenerateMeals(context, MONDAY);
  await setMealEaten(context, { date: MONDAY, slot: 'dinner', isEaten: false });
  context.clock.setDate(MONDAY, 15);
  await setMealEaten(context, { date: MONDAY, slot: 'breakfast', isEaten: true });
  await setMealEaten(context, { date: MONDAY, slot: 'lunch', isEaten: true });
  const macros = { kcal: 89, proteinG: 1.09, carbsG: 22.84, fatG: 0.33 };
  await logEatenFood(context, { name: 'Banana', source: 'search', foodId: 'banana', grams: 100, macros });
}

export const NUTRITION_SCENARIOS: readonly DevScenario[] = [
  { id: 'nutritionWeek', label: 'Meals and pantry', run: runNutritionWeek },
];
