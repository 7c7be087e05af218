import { MEAL_SLOTS } from '@/domain/nutrition/food';
import { formatMealName, formatRecipeSteps } from '@/domain/nutrition/recipeText';
import { FOOD_CATALOG } from './foodCatalog';
import { INGREDIENT_TABLES } from './ingredients';
import { getUsdaFoodTable } from './usdaFoods';

const ingredients = [...FOOD_CATALOG.ingredients.values()];
const recipes = [...FOOD_CATALOG.recipes.values()];

function createMeal(recipe) {
  const items = recipe.components.map(({ role, options, fallbacks }) => ({
    role,
    ingredientId: options[0] ?? fallbacks[0],
    grams: 100,
  }));
  return { recipeId: recipe.id, items };
}

it('has at least 250 ingredients and 60 recipes', () => {
  expect(ingredients.length).toBeGreaterThanOrEqual(250);
  expect(recipes.length).toBeGreaterThanOrEqual(60);
});

it('has no duplicate ingredient id', () => {
  expect(INGREDIENT_TABLES.flatMap((table) => table.rows)).toHaveLength(ingredients.length);
});

it.each([
  ['chicken_breast', '05062', { kcal: 120, proteinG: 22.5, carbsG: 0, fatG: 2.62 }],
  ['tofu_firm', '16426', { kcal: 144, proteinG: 17.27, carbsG: 2.78, fatG: 8.72 }],
  ['white_rice', '20044', { kcal: 365, proteinG: 7.13, carbsG: 79.95, fatG: 0.66 }],
])('has the USDA figures of %s', (id, usdaId, per100) => {
  expect(FOOD_CATALOG.ingredients.get(id)).toMatchObject({ usdaId, per100 });
});

it('has all 8,789 foods of SR28 for search', () => {
  expect(getUsdaFoodTable().descriptions).toHaveLength(8789);
});

it('has portion ranges whose limits are multiples of a step of 5 g or more', () => {
  const actual = ingredients.filter(
    ({ portion: { minimum, typical, maximum, step } }) =>
      step % 5 !== 0 || minimum % step !== 0 || maximum % step !== 0 || typical < minimum || typical > maximum,
  );

  expect(actual.map(({ id }) => id)).toEqual([]);
});

it.each([
  ['milk', 'vegan'],
  ['eggs', 'vegan'],
  ['fish', 'vegetarian'],
  ['crustaceans', 'vegetarian'],
  ['molluscs', 'vegetarian'],
])('has no ingredient with %s that is marked %s', (allergen, dietType) => {
  const actual = ingredients.filter(
    ({ allergens, strictestDiet }) => allergens.includes(allergen) && [dietType, 'vegan'].includes(strictestDiet),
  );

  expect(actual).toEqual([]);
});

it('refers only to ingredients that exist', () => {
  const components = [
    ...recipes.flatMap((recipe) => recipe.components),
    ...MEAL_SLOTS.flatMap((slot) => FOOD_CATALOG.sides[slot]),
  ];

  const actual = components.flatMap(({ options, fallbacks }) => [...options, ...fallbacks]);

  expect(actual.filter((id) => !FOOD_CATALOG.ingredients.has(id))).toEqual([]);
});

describe.each(['en', 'es'])('recipe text in %s', (language) => {
  it('uses every ingredient in the steps, and no placeholder without one', () => {
    const actual = recipes.filter((recipe) => {
      const meal = createMeal(recipe);
      const formatItems = (items) =>
        items.length === 0 ? 'MISSING' : items.map((item) => `<${item.ingredientId}>`).join();
      const text = formatRecipeSteps(meal, FOOD_CATALOG, language, formatItems).join();
      return /MISSING|[{}]/.test(text) || !meal.items.every((item) => text.includes(`<${item.ingredientId}>`));
    });

    expect(actual.map(({ id }) => id)).toEqual([]);
  });

  it('fills every placeholder of a name', () => {
    const actual = recipes.map((recipe) => formatMealName(createMeal(recipe), FOOD_CATALOG)[language]);

    expect(actual.filter((name) => /^ | $| {2}|[{}]/.test(name))).toEqual([]);
  });
});
