import { searchFoods } from './foodSearch';

it.each([
  ['platano', 'banana'],
  ['PLÁTANO', 'banana'],
  ['brocolli', 'broccoli'],
  [' chicken breast ', 'chicken_breast'],
  ['huevos', 'egg'],
  ['arroz blanco', 'white_rice'],
])('finds the curated ingredient for "%s"', (query, expected) => {
  const actual = searchFoods(query).ingredients.slice(0, 3);

  expect(actual.map(({ id }) => id)).toContain(expected);
});

it('finds a USDA food by its words in any order, with its measures', () => {
  const [actual] = searchFoods('butter croissants').usdaFoods;

  expect(actual).toMatchObject({ description: 'Croissants, butter', per100: { kcal: 406 } });
  expect(actual.measures[0]).toEqual({ label: '1 oz', grams: 28.35 });
});

it('does not repeat a curated ingredient among the USDA foods', () => {
  expect(searchFoods('banana').usdaFoods.map(({ id }) => id)).not.toContain('09040');
});

it.each(['', '(*[\\', 'zzqqxx'])('finds nothing for "%s"', (query) => {
  expect(searchFoods(query)).toEqual({ ingredients: [], usdaFoods: [] });
});
