import { FOOD_CATALOG } from '@/catalog/foodCatalog';
import { createRiceMeal, createRiceStock } from '@/testing/nutritionFixtures';
import { listDates } from '../calendar';
import { calculatePantry } from './pantry';
import { buildShoppingList } from './shoppingList';

const TODAY = '2027-01-04';

function buildLines({ meals, items = [], checkedItems = [], weekStart = TODAY }) {
  const pantry = calculatePantry({ items, meals, allergies: [], today: TODAY });
  return buildShoppingList({ weekStart, today: TODAY, meals, pantry, checkedItems, catalog: FOOD_CATALOG });
}

it('sums an ingredient of seven meals into one line', () => {
  const meals = listDates(TODAY, '2027-01-10').map((date) => createRiceMeal(100, { date }));

  expect(buildLines({ meals })).toMatchObject([{ missingGrams: 700 }]);
});

it('lists 400 g when 900 g are needed and 500 g are in stock', () => {
  const actual = buildLines({ meals: [createRiceMeal(900)], items: [createRiceStock(500)] });

  expect(actual).toMatchObject([{ neededGrams: 900, pantryGrams: 500, missingGrams: 400 }]);
});

it('gives next week only the stock that this week leaves', () => {
  const meals = [createRiceMeal(400), createRiceMeal(300, { date: '2027-01-11' })];

  const actual = buildLines({ meals, items: [createRiceStock(500)], weekStart: '2027-01-11' });

  expect(actual).toMatchObject([{ missingGrams: 200 }]);
});

it('leaves out eaten meals', () => {
  expect(buildLines({ meals: [createRiceMeal(100, { eatenAt: '2027-01-04T13:00:00.000Z' })] })).toEqual([]);
});

it('keeps a checked line that no meal needs any more', () => {
  const actual = buildLines({ meals: [], checkedItems: [{ ingredientId: 'salmon', grams: 300 }] });

  expect(actual).toMatchObject([{ ingredient: { id: 'salmon' }, checkedGrams: 300 }]);
});
