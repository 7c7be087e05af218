import fc from 'fast-check';
import { allergenValues, dietTypeValues, goalTypeValues } from '@/api/schema.gen';
import { FOOD_CATALOG } from '@/catalog/foodCatalog';
import { CHICKEN_BOWL_ITEMS, NO_RESTRICTIONS } from '@/testing/nutritionFixtures';
import { listDates } from '../calendar';
import { groupBy, sumBy } from '../collections';
import { isDietCompatible } from './diet';
import { generateMeals } from './generateMeals';
import { calculateItemsMacros, findTargetDeviations } from './meal';
import { calculateTargets } from './targets';

const DATES = listDates('2027-01-04', '2027-01-10');
const TARGET = { kcal: 2400, proteinG: 140, carbsG: 334, fatG: 56 };
const PROPERTY_OPTIONS = { seed: 8, numRuns: 60 };

const targets = fc
  .record({
    sex: fc.constantFrom('female', 'male'),
    age: fc.integer({ min: 16, max: 80 }),
    heightCm: fc.integer({ min: 150, max: 195 }),
    bmi: fc.integer({ min: 17, max: 35 }),
    trainingDayCount: fc.integer({ min: 2, max: 6 }),
    goalType: fc.constantFrom(...goalTypeValues),
  })
  .map(
    ({ bmi, ...input }) =>
      calculateTargets({ ...input, weightKg: bmi * (input.heightCm / 100) ** 2, isPregnantOrBreastfeeding: false })
        .macros,
  );

function createRequests(maxAllergyCount) {
  const restrictions = fc
    .record({
      dietType: fc.constantFrom(...dietTypeValues),
      allergies: fc.subarray([...allergenValues], { maxLength: maxAllergyCount }),
    })
    .map((overrides) => ({ ...NO_RESTRICTIONS, ...overrides }));
  return fc.record({ target: targets, restrictions, seed: fc.string() });
}

function generateWeek(overrides = {}) {
  const defaults = { catalog: FOOD_CATALOG, restrictions: NO_RESTRICTIONS, target: TARGET, dates: DATES, seed: 'seed' };
  return generateMeals({ ...defaults, keptMeals: [], resizableMeals: [], stock: new Map(), ...overrides });
}

function listItems(meals) {
  return meals
    .flatMap((meal) => meal.items)
    .map((item) => ({ ...item, ...FOOD_CATALOG.ingredients.get(item.ingredientId) }));
}

function listDeviations(meals, target) {
  return [...groupBy(meals, (meal) => meal.date).values()].flatMap((dayMeals) =>
    findTargetDeviations(calculateItemsMacros(listItems(dayMeals), FOOD_CATALOG), target),
  );
}

it('never conflicts with the diet or with any number of allergies', () => {
  fc.assert(
    fc.property(createRequests(allergenValues.length), (request) => {
      const { dietType, allergies } = request.restrictions;

      const actual = listItems(generateWeek(request)).filter(
        (item) =>
          !isDietCompatible(item.strictestDiet, dietType) ||
          allergies.some((allergen) => item.allergens.includes(allergen)),
      );

      expect(actual).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

it('plans no lupin for a peanut allergy', () => {
  const restrictions = { ...NO_RESTRICTIONS, dietType: 'vegan', allergies: ['soy', 'peanuts'] };

  const actual = listItems(generateWeek({ restrictions, stock: new Map([['lupin_beans', 500]]) }));

  expect(actual.filter((item) => item.allergens.includes('lupin'))).toEqual([]);
});

it('plans four meals a day within tolerance, for any body, goal and diet with up to two allergies', () => {
  fc.assert(
    fc.property(createRequests(2), (request) => {
      const actual = generateWeek(request);

      expect(actual).toHaveLength(28);
      expect(listDeviations(actual, request.target)).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

it.each(dietTypeValues)('stays within tolerance for a %s diet with every pair of allergies', (dietType) => {
  const pairs = allergenValues.flatMap((first, index) =>
    allergenValues.slice(index + 1).map((second) => [first, second]),
  );

  const actual = pairs.filter((allergies) => {
    const meals = generateWeek({ restrictions: { ...NO_RESTRICTIONS, dietType, allergies }, dates: DATES.slice(0, 2) });
    return listDeviations(meals, TARGET).length > 0;
  });

  expect(actual).toEqual([]);
});

it('keeps every portion in 5 g steps and inside its range', () => {
  fc.assert(
    fc.property(createRequests(2), (request) => {
      const actual = listItems(generateWeek(request)).filter(
        ({ grams, portion }) => grams % 5 !== 0 || grams < portion.minimum || grams > portion.maximum,
      );

      expect(actual).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

it('serves no dinner more than twice', () => {
  fc.assert(
    fc.property(createRequests(4), (request) => {
      const dinners = generateWeek(request).filter((meal) => meal.slot === 'dinner');

      const actual = [...groupBy(dinners, (meal) => meal.recipeId).values()].map((group) => group.length);

      expect(Math.max(...actual)).toBeLessThanOrEqual(2);
    }),
    PROPERTY_OPTIONS,
  );
});

it('needs about 35 ingredients a week on average', () => {
  const requests = fc.sample(createRequests(2), PROPERTY_OPTIONS);

  const actual =
    sumBy(requests, (request) => new Set(listItems(generateWeek(request)).map(({ id }) => id)).size) / requests.length;

  expect(actual).toBeLessThanOrEqual(38);
});

it('reports a shortfall for a target that no portions can reach', () => {
  const target = { kcal: 9000, proteinG: 400, carbsG: 1490, fatG: 160 };

  const actual = listDeviations(generateWeek({ target, dates: DATES.slice(0, 1) }), target);

  expect(actual.find(({ macro }) => macro === 'kcal').difference).toBeLessThan(0);
});

it('returns the same week for the same seed', () => {
  expect(generateWeek()).toEqual(generateWeek());
});

it('returns another week for another seed', () => {
  expect(generateWeek({ seed: 'other' })).not.toEqual(generateWeek());
});

it.each(dietTypeValues)('uses up 500 g of pantry rice on a %s diet', (dietType) => {
  const meals = generateWeek({ restrictions: { ...NO_RESTRICTIONS, dietType }, stock: new Map([['white_rice', 500]]) });

  const actual = sumBy(listItems(meals), (item) => (item.id === 'white_rice' ? item.grams : 0));

  expect(actual).toBeGreaterThanOrEqual(500);
});

it('plans the other meals of a day around a kept meal', () => {
  const keptMeals = [{ date: DATES[0], slot: 'lunch', recipeId: 'rice_bowl', items: CHICKEN_BOWL_ITEMS }];

  const actual = generateWeek({ keptMeals, dates: DATES.slice(0, 1) });

  expect(actual.map((meal) => meal.slot).sort()).toEqual(['breakfast', 'dinner', 'snack']);
  expect(listDeviations([...keptMeals, ...actual], TARGET)).toEqual([]);
});

it('returns no meals when every ingredient is excluded', () => {
  const excludedIngredientIds = new Set(FOOD_CATALOG.ingredients.keys());

  expect(generateWeek({ restrictions: { ...NO_RESTRICTIONS, excludedIngredientIds } })).toEqual([]);
});
