import { toQueryContext } from '@/database';
import { sumBy } from '@/domain/collections';
import { regenerateMeals, saveMealContent, setMealEaten, updateMealPlan } from '@/features/nutrition/commands';
import { moveCheckedToPantry, setLineChecked } from '@/features/shopping/commands';
import { loadShoppingList } from '@/features/shopping/queries';
import { createTestContext } from '@/testing/createTestContext';
import { CHICKEN_BOWL_ITEMS } from '@/testing/nutritionFixtures';
import { createTestPlan } from '@/testing/trainingDriver';
import { addToPantry, deletePantryItem, savePantryItem } from './commands';
import { loadPantry } from './queries';

const MONDAY = '2027-01-04';
const LUNCH = { date: MONDAY, slot: 'lunch' };
const RICE = { ingredientId: 'white_rice', quantityG: 500 };
const RICE_PRODUCT = { ...RICE, product: { name: 'Arroz largo', barcode: '8480000050014', allergens: [] } };

let context;

beforeEach(async () => {
  context = await createTestContext();
  await createTestPlan(context);
  await updateMealPlan(context);
});

/** Eats a lunch with 100 g of rice. */
async function eatRice() {
  context.clock.advance(1000);
  await saveMealContent(context, { ...LUNCH, recipeId: 'rice_bowl', items: CHICKEN_BOWL_ITEMS });
  await setMealEaten(context, { ...LUNCH, isEaten: true });
  context.clock.advance(1000);
}

async function loadTotalStock() {
  return sumBy(await loadPantry(toQueryContext(context)), (stock) => stock.stockGrams);
}

it('adds to what is left', async () => {
  await addToPantry(context, RICE);
  await eatRice();

  await addToPantry(context, RICE);

  expect(await loadTotalStock()).toBe(900);
});

it('returns the grams when a meal is marked as not eaten', async () => {
  await addToPantry(context, RICE);
  await eatRice();

  await setMealEaten(context, { ...LUNCH, isEaten: false });

  expect(await loadTotalStock()).toBe(500);
});

it('keeps the stock when the week is regenerated twice', async () => {
  await addToPantry(context, RICE);

  await regenerateMeals(context, MONDAY);
  await regenerateMeals(context, MONDAY);

  expect(await loadTotalStock()).toBe(500);
});

it.each([
  ['2028-01-04', { stockGrams: 500, isExpired: false }],
  ['2028-01-05', { stockGrams: 0, isExpired: true }],
])('reads a count of 2027-01-04 on %s as %j', async (date, expected) => {
  await addToPantry(context, RICE);

  context.clock.setDate(date);

  expect(await loadPantry(toQueryContext(context))).toMatchObject([expected]);
});

describe('with two items of one ingredient', () => {
  let openedStock;

  beforeEach(async () => {
    await addToPantry(context, RICE);
    await addToPantry(context, RICE_PRODUCT);
    await eatRice();
    openedStock = (await loadPantry(toQueryContext(context))).find((stock) => stock.stockGrams === 400);
  });

  it('does not subtract a meal from the other item after a recount', async () => {
    await savePantryItem(context, { ...openedStock.item, quantityG: 400 });

    expect(await loadTotalStock()).toBe(900);
  });

  it('does not subtract a meal from the other item after a deletion', async () => {
    await deletePantryItem(context, openedStock.item);

    expect(await loadTotalStock()).toBe(500);
  });
});

it('plans meals with a linked product and takes it off the shopping list', async () => {
  await addToPantry(context, RICE_PRODUCT);

  await regenerateMeals(context, MONDAY);

  const { lines, coveredLines } = await loadShoppingList(toQueryContext(context), MONDAY);
  expect([...lines, ...coveredLines].find((line) => line.ingredient.id === 'white_rice').pantryGrams).toBe(500);
});

it('moves only what is left of a checked line', async () => {
  await setLineChecked(context, { weekStart: MONDAY, ingredientId: 'white_rice', grams: 400 });
  await eatRice();

  await moveCheckedToPantry(context, MONDAY);

  expect(await loadTotalStock()).toBe(300);
});

it('moves a checked line to the pantry once', async () => {
  const [line] = (await loadShoppingList(toQueryContext(context), MONDAY)).lines;
  await setLineChecked(context, { weekStart: MONDAY, ingredientId: line.ingredient.id, grams: line.missingGrams });

  await moveCheckedToPantry(context, MONDAY);
  await moveCheckedToPantry(context, MONDAY);

  expect(await loadTotalStock()).toBe(line.missingGrams);
});
