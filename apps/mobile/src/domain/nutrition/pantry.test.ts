import fc from 'fast-check';
import { createRiceMeal, createRiceStock } from '@/testing/nutritionFixtures';
import { addDays } from '../calendar';
import { sumBy } from '../collections';
import { calculatePantry } from './pantry';

const TODAY = '2027-01-04';
const AFTER_COUNT = '2027-01-04T13:00:00.000Z';

function calculateStocks(items, meals, allergies = []) {
  return calculatePantry({ items, meals, allergies, today: TODAY });
}

it('subtracts a meal eaten after the count', () => {
  const [actual] = calculateStocks([createRiceStock(500)], [createRiceMeal(120, { eatenAt: AFTER_COUNT })]);

  expect(actual.stockGrams).toBe(380);
});

it('does not subtract a meal eaten before the count', () => {
  const [actual] = calculateStocks(
    [createRiceStock(500)],
    [createRiceMeal(120, { eatenAt: '2027-01-04T07:00:00.000Z' })],
  );

  expect(actual.stockGrams).toBe(500);
});

it('does not subtract a meal of an earlier date that is marked after the count', () => {
  const [actual] = calculateStocks(
    [createRiceStock(500)],
    [createRiceMeal(120, { date: '2027-01-03', eatenAt: AFTER_COUNT })],
  );

  expect(actual.stockGrams).toBe(500);
});

it('reserves stock in date order', () => {
  const meals = [createRiceMeal(100, { date: '2027-01-06' }), createRiceMeal(100, { date: '2027-01-05' })];

  const [actual] = calculateStocks([createRiceStock(150)], meals);

  expect(actual.reservations).toEqual([
    { date: '2027-01-05', slot: 'lunch', grams: 100 },
    { date: '2027-01-06', slot: 'lunch', grams: 50 },
  ]);
});

it('reserves nothing for a past meal that was not eaten', () => {
  const [actual] = calculateStocks([createRiceStock(500)], [createRiceMeal(100, { date: '2027-01-03' })]);

  expect(actual.freeGrams).toBe(500);
});

it('does not draw on a linked product that has one of the allergies', () => {
  const product = { name: 'Rice mix', allergens: ['peanuts'] };

  const [actual] = calculateStocks([createRiceStock(500, { product })], [createRiceMeal(100)], ['peanuts']);

  expect(actual).toMatchObject({ hasAllergen: true, reservations: [] });
});

it('takes each gram once and never goes below zero, for any stocks and meals', () => {
  const quantities = fc.array(fc.nat(600), { minLength: 1, maxLength: 3 });
  const portions = fc.array(fc.record({ grams: fc.nat(200), isEaten: fc.boolean() }), { maxLength: 14 });
  fc.assert(
    fc.property(quantities, portions, (stockQuantities, mealPortions) => {
      const items = stockQuantities.map((grams, index) => createRiceStock(grams, { id: String(index) }));
      const meals = mealPortions.map(({ grams, isEaten }, index) =>
        createRiceMeal(grams, { date: addDays(TODAY, index), eatenAt: isEaten ? AFTER_COUNT : null }),
      );

      const actual = calculateStocks(items, meals);

      const totalGrams = sumBy(items, (item) => item.quantityG);
      const eatenGrams = sumBy(mealPortions, ({ grams, isEaten }) => (isEaten ? grams : 0));
      const neededGrams = sumBy(mealPortions, ({ grams }) => grams);
      expect(Math.min(...actual.map((stock) => stock.freeGrams))).toBeGreaterThanOrEqual(0);
      expect(sumBy(actual, (stock) => stock.stockGrams)).toBe(Math.max(0, totalGrams - eatenGrams));
      expect(sumBy(actual, (stock) => stock.freeGrams)).toBe(Math.max(0, totalGrams - neededGrams));
    }),
    { seed: 8, numRuns: 300 },
  );
});
