import { toQueryContext } from '@/database';
import { findTargetDeviations } from '@/domain/nutrition/meal';
import { saveSettings, writeAllergies } from '@/features/profile/commands';
import { createTestContext } from '@/testing/createTestContext';
import { CHICKEN_BOWL_ITEMS } from '@/testing/nutritionFixtures';
import { createTestPlan } from '@/testing/trainingDriver';
import {
  excludeIngredient,
  logBodyWeight,
  logEatenFood,
  regenerateMeals,
  replaceConflictingMeals,
  saveMealContent,
  setMealEaten,
  updateMealPlan,
} from './commands';
import { loadNutritionDay, loadNutritionDays, loadRemainingMacros } from './queries';

const MONDAY = '2027-01-04';
const TUESDAY = '2027-01-05';
const NEXT_MONDAY = '2027-01-11';
const LUNCH = { date: MONDAY, slot: 'lunch' };
const CHICKEN_LUNCH = { ...LUNCH, recipeId: 'rice_bowl', items: CHICKEN_BOWL_ITEMS };
const SNACK = { name: 'Bar', source: 'search', grams: 50, macros: { kcal: 200, proteinG: 10, carbsG: 20, fatG: 9 } };

async function createPlannedContext(date = MONDAY) {
  const context = await createTestContext({ date });
  await createTestPlan(context);
  await updateMealPlan(context);
  return context;
}

function loadDays(context) {
  return loadNutritionDays(toQueryContext(context), MONDAY, '2027-01-17');
}

async function loadMeals(context) {
  return (await loadDays(context)).flatMap((day) => day.meals);
}

async function loadContents(context) {
  return (await loadMeals(context)).map(({ record: { id, recipeId, items } }) => ({ id, recipeId, items }));
}

async function loadIngredients(context) {
  return (await loadMeals(context)).flatMap((meal) => meal.items.map((item) => item.ingredient));
}

async function loadLunch(context) {
  return (await loadNutritionDay(toQueryContext(context), MONDAY)).meals.find((meal) => meal.slot === 'lunch');
}

describe('updateMealPlan', () => {
  it('plans nothing before onboarding', async () => {
    const context = await createTestContext();

    await updateMealPlan(context);

    expect(await loadMeals(context)).toEqual([]);
  });

  it('plans from today to Sunday', async () => {
    const actual = await loadMeals(await createPlannedContext('2027-01-08'));

    expect([...new Set(actual.map((meal) => meal.date))]).toEqual(['2027-01-08', '2027-01-09', '2027-01-10']);
  });

  it('also plans next week from Saturday on', async () => {
    const actual = await loadMeals(await createPlannedContext('2027-01-09'));

    expect(actual.at(-1).date).toBe('2027-01-17');
  });

  it('writes the same rows on two phones', async () => {
    expect(await loadContents(await createPlannedContext())).toEqual(await loadContents(await createPlannedContext()));
  });

  it('writes nothing the second time', async () => {
    const context = await createPlannedContext();
    const onChange = jest.fn();
    context.database.changes$.subscribe(onChange);

    await updateMealPlan(context);

    expect(onChange).not.toHaveBeenCalled();
  });

  it('replaces conflicting meals in both planned weeks after a change of diet, edited ones included', async () => {
    const context = await createPlannedContext();
    await regenerateMeals(context, NEXT_MONDAY);
    await saveMealContent(context, CHICKEN_LUNCH);
    await saveSettings(context, { dietType: 'vegan' });

    await updateMealPlan(context);

    expect(await loadMeals(context)).toHaveLength(56);
    expect((await loadIngredients(context)).filter((ingredient) => ingredient.strictestDiet !== 'vegan')).toEqual([]);
  });
});

it('hides a meal with a new allergen before the plan is updated', async () => {
  const context = await createPlannedContext();

  await context.database.runTransaction((transaction) => writeAllergies(transaction, ['gluten']));

  expect((await loadIngredients(context)).filter((ingredient) => ingredient.allergens.includes('gluten'))).toEqual([]);
});

it('keeps an eaten meal when another phone later writes a generated one for its slot', async () => {
  const context = await createPlannedContext();
  const { record } = await loadLunch(context);
  await setMealEaten(context, { ...LUNCH, isEaten: true });
  context.clock.advance(60_000);

  await context.database.runTransaction((transaction) =>
    transaction.saveRecord('meal', { ...record, ...CHICKEN_LUNCH }),
  );

  expect(await loadLunch(context)).toMatchObject({ isEaten: true, record: { items: record.items } });
});

it('replaces a conflicting meal that another phone wrote', async () => {
  const context = await createPlannedContext();
  await excludeIngredient(context, 'chicken_breast');
  await saveMealContent(context, CHICKEN_LUNCH);

  await replaceConflictingMeals(context);

  expect(await loadMeals(context)).toHaveLength(28);
});

describe('regenerateMeals', () => {
  it('keeps eaten meals', async () => {
    const context = await createPlannedContext();
    await setMealEaten(context, { ...LUNCH, isEaten: true });
    const expected = await loadLunch(context);

    await regenerateMeals(context, MONDAY);

    expect(await loadLunch(context)).toEqual(expected);
  });

  it('gives other meals', async () => {
    const context = await createPlannedContext();
    const previous = await loadContents(context);

    await regenerateMeals(context, MONDAY);

    expect(await loadContents(context)).not.toEqual(previous);
  });
});

describe('logBodyWeight', () => {
  it('recalculates future targets and keeps past ones', async () => {
    const context = await createPlannedContext();
    context.clock.setDate(TUESDAY);

    await logBodyWeight(context, { value: 85, unit: 'kg' });

    const actual = (await loadDays(context)).slice(0, 3).map((day) => day.target.proteinG);
    expect(actual).toEqual([156, 170, 170]);
  });

  it('brings the planned days back within tolerance', async () => {
    const context = await createPlannedContext();

    await logBodyWeight(context, { value: 62, unit: 'kg' });

    const days = (await loadDays(context)).slice(0, 7);
    expect(days.flatMap((day) => findTargetDeviations(day.planned, day.target))).toEqual([]);
  });

  it('leaves the meals alone after a small change', async () => {
    const context = await createPlannedContext();
    const expected = await loadContents(context);

    await logBodyWeight(context, { value: 78.4, unit: 'kg' });

    expect(await loadContents(context)).toEqual(expected);
  });
});

it('replaces the meals that have an excluded ingredient', async () => {
  const context = await createPlannedContext();

  await excludeIngredient(context, 'onion');

  expect(await loadMeals(context)).toHaveLength(28);
  expect((await loadIngredients(context)).map(({ id }) => id)).not.toContain('onion');
});

it('subtracts what was eaten from the target, and not what is planned', async () => {
  const context = await createPlannedContext();
  await setMealEaten(context, { ...LUNCH, isEaten: true });
  await logEatenFood(context, SNACK);

  const actual = await loadRemainingMacros(toQueryContext(context), MONDAY);

  const [{ target }] = await loadDays(context);
  expect(actual.kcal).toBeCloseTo(target.kcal - (await loadLunch(context)).macros.kcal - 200);
});

it('logs one entry when the same id is saved twice', async () => {
  const context = await createPlannedContext();

  await logEatenFood(context, { ...SNACK, id: await logEatenFood(context, SNACK) });

  expect((await loadDays(context))[0].eatenFoods).toHaveLength(1);
});

it.each([-1, NaN, 10_001])('refuses to log %d grams', async (grams) => {
  await expect(logEatenFood(await createTestContext(), { ...SNACK, grams })).rejects.toThrow(`grams ${grams}`);
});
