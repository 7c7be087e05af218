import fc from 'fast-check';
import { allergenValues, dietTypeValues } from '@/api/schema.gen';
import { FOOD_CATALOG } from '@/catalog/foodCatalog';
import { CHICKEN_BOWL_ITEMS, NO_RESTRICTIONS } from '@/testing/nutritionFixtures';
import { isDietCompatible } from './diet';
import { calculateItemsMacros } from './meal';
import { calculateSwap, listSwapOptions, rebalanceMeal, resizeItem } from './swap';

const [CHICKEN, RICE] = CHICKEN_BOWL_ITEMS;

function swapItem(item, ingredientId) {
  return calculateSwap(item, FOOD_CATALOG.ingredients.get(ingredientId), FOOD_CATALOG);
}

it('swaps 150 g of chicken for 195 g of tofu, within 2 g of protein', () => {
  const actual = swapItem(CHICKEN, 'tofu_firm');

  expect(actual.item.grams).toBe(195);
  expect(Math.abs(actual.macroChange.proteinG)).toBeLessThanOrEqual(2);
});

it('matches energy for an item that is not a protein source', () => {
  expect(swapItem({ ingredientId: 'olive_oil', grams: 20, role: 'fat' }, 'butter').item.grams).toBe(25);
});

it('never rounds below 5 g', () => {
  expect(swapItem({ ingredientId: 'lime_juice', grams: 5, role: 'extra' }, 'mayonnaise').item.grams).toBe(5);
});

it('caps at the largest multiple of 5 g within three times the original, and reports the shortfall', () => {
  const actual = swapItem({ ...RICE, grams: 33 }, 'potato');

  expect(actual.item.grams).toBe(95);
  expect(actual.shortfall).toBeCloseTo(0.33 * 365 - 0.95 * 77);
});

it('refuses an ingredient without protein for a protein source', () => {
  expect(swapItem(CHICKEN, 'olive_oil')).toBeNull();
});

it('refuses an ingredient without energy for an item with energy', () => {
  const water = { ...FOOD_CATALOG.ingredients.get('tea'), per100: { kcal: 0, proteinG: 0, carbsG: 0, fatG: 0 } };

  expect(calculateSwap(RICE, water, FOOD_CATALOG)).toBeNull();
});

it('returns to the original grams after repeated swaps', () => {
  const actual = ['mussels', 'textured_soy', 'cod', 'chicken_breast'].reduce((item, id) => swapItem(item, id).item, {
    ...CHICKEN,
    grams: 152,
  });

  expect(actual).toEqual({ ...CHICKEN, grams: 152 });
});

it('starts a swap from the edited grams', () => {
  const editedTofu = resizeItem(swapItem(CHICKEN, 'tofu_firm').item, 390);

  expect(swapItem(editedTofu, 'chicken_breast').item.grams).toBe(300);
});

it('rebalances the other items so that energy holds', () => {
  const tofu = swapItem(CHICKEN, 'tofu_firm').item;

  const actual = rebalanceMeal(CHICKEN_BOWL_ITEMS, 0, tofu, FOOD_CATALOG);

  const expectedKcal = calculateItemsMacros(CHICKEN_BOWL_ITEMS, FOOD_CATALOG).kcal;
  expect(Math.abs(calculateItemsMacros(actual, FOOD_CATALOG).kcal - expectedKcal)).toBeLessThan(10);
  expect(actual[0]).toEqual(tofu);
});

it('never offers a swap that conflicts with an allergy or the diet', () => {
  const ingredientIds = fc.constantFrom(...FOOD_CATALOG.ingredients.keys());
  fc.assert(
    fc.property(
      ingredientIds,
      fc.constantFrom(...dietTypeValues),
      fc.subarray([...allergenValues]),
      (ingredientId, dietType, allergies) => {
        const items = [{ ingredientId, grams: 100, role: 'extra' }];

        const options = listSwapOptions(items, 0, { ...NO_RESTRICTIONS, dietType, allergies }, FOOD_CATALOG);

        const actual = options.filter(
          ({ ingredient }) =>
            !isDietCompatible(ingredient.strictestDiet, dietType) ||
            allergies.some((allergen) => ingredient.allergens.includes(allergen)),
        );
        expect(actual).toEqual([]);
      },
    ),
    { seed: 8, numRuns: 500 },
  );
});
