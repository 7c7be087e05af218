import { findNamedAllergens, inferStrictestDiet, splitTraceWarning } from './ingredientText';

describe('findNamedAllergens', () => {
  it.each([
    ['Maíz, CACAHUETES, sal', ['peanuts']],
    ['cacahuate tostado', ['peanuts']],
    ['MANÍ 30%', ['peanuts']],
    ['Cacahuètes grillées', ['peanuts']],
    ['_peanuts_95%', ['peanuts']],
    ['groundnut oil', ['peanuts']],
    ['peanut butter', ['peanuts']],
    ['harina de trigo, huevos, leche en polvo', ['gluten', 'eggs', 'milk']],
    ['almond milk', ['tree_nuts']],
    ['Hazelnut milk chocolate', ['milk', 'tree_nuts']],
    ['whole milk free from additives', ['milk']],
    ['tomate, mozzarella, albahaca', ['milk']],
    ['suero en polvo, albúmina', ['eggs', 'milk']],
    ['albahaca, piñones', ['tree_nuts']],
    ['lubina, chipirones, nécoras', ['crustaceans', 'fish', 'molluscs']],
    ['egg free range', ['eggs']],
    ['leche sin lactosa', ['milk']],
    ['avena sin gluten', ['gluten']],
    ['vino, conservador E-220', ['sulphites']],
    ['ajonjolí, mostaza, apio, altramuces', ['celery', 'mustard', 'sesame', 'lupin']],
    ['atún, gambas, mejillones, salsa de soja', ['crustaceans', 'fish', 'soy', 'molluscs']],
  ])('finds in %j the allergens %j', (text, expected) => {
    expect(findNamedAllergens(text)).toEqual(expected);
  });

  it.each([
    'coconut milk, cocoa butter, cream of tartar',
    'leche de coco, manteca de cacao, nuez moscada',
    'buckwheat, trigo sarraceno, maltodextrin',
    'eggplant, nutmeg, butternut squash, oyster mushrooms',
    'Arroz. Sin gluten. Gluten-free',
    'manitol, manioc, cacao, cacaoboter',
  ])('finds none in %j', (text) => {
    expect(findNamedAllergens(text)).toEqual([]);
  });
});

describe('splitTraceWarning', () => {
  it('separates the warning from the ingredients', () => {
    const actual = splitTraceWarning('Cacao, azúcar. Puede contener leche.');

    expect(actual).toEqual({ ingredients: 'Cacao, azúcar. ', traceWarning: 'Puede contener leche.' });
  });
});

describe('inferStrictestDiet', () => {
  it.each([
    ['azúcar, gelatina', 'omnivore'],
    ['azúcar, colorante: cochinilla', 'omnivore'],
    ['crab meat, salt', 'pescatarian'],
    ['oats, honey', 'vegetarian'],
    ['garbanzos, agua, sal', 'vegan'],
  ])('reads %j as %s', (text, expected) => {
    expect(inferStrictestDiet(text, [])).toBe(expected);
  });
});
