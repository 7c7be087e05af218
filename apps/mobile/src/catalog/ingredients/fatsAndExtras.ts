import type { IngredientTable } from './ingredientTable';

// prettier-ignore
export const FAT_AND_EXTRA_TABLES: readonly IngredientTable[] = [
  {
    group: 'nut', storeSection: 'nuts', allergens: ['tree_nuts'], portion: [10, 20, 50, 5],
    rows: [
      ['almonds', '12061', 'almonds', 'almendras', 'handful', 28],
      ['walnuts', '12155', 'walnuts', 'nueces', 'handful', 28],
      ['hazelnuts', '12120', 'hazelnuts', 'avellanas', 'handful', 28],
      ['cashews', '12087', 'cashews', 'anacardos', 'handful', 28],
      ['pistachios', '12151', 'pistachios, shelled', 'pistachos, sin cáscara', 'handful', 28],
      ['pecans', '12142', 'pecans', 'nueces pecanas', 'handful', 28],
      ['brazil_nuts', '12078', 'Brazil nuts', 'nueces de Brasil', 'piece', 5, { portion: [5, 10, 15, 5] }],
      ['pine_nuts', '12147', 'pine nuts', 'piñones', 'tablespoon', 9],
      ['peanuts', '16087', 'peanuts', 'cacahuetes', 'handful', 28, { allergens: ['peanuts'] }],
      ['pumpkin_seeds', '12014', 'pumpkin seeds', 'pipas de calabaza', 'handful', 28, { allergens: [] }],
      ['sunflower_seeds', '12036', 'sunflower seeds', 'pipas de girasol', 'handful', 28, { allergens: [] }],
      ['hemp_seeds', '12012', 'hemp seeds, hulled', 'semillas de cáñamo, peladas', 'tablespoon', 10, { allergens: [] }],
      ['chia_seeds', '12006', 'chia seeds', 'semillas de chía', 'tablespoon', 12, { allergens: [], portion: [10, 20, 40, 5] }],
      ['flaxseed', '12220', 'flaxseed, ground', 'lino, molido', 'tablespoon', 7, { allergens: [], portion: [5, 10, 25, 5] }],
      ['sesame_seeds', '12023', 'sesame seeds', 'sésamo', 'tablespoon', 9, { allergens: ['sesame'], portion: [5, 10, 20, 5] }],
    ],
  },
  {
    group: 'nut_butter', storeSection: 'nuts', portion: [10, 20, 45, 5],
    rows: [
      ['peanut_butter', '16098', 'peanut butter', 'crema de cacahuete', 'tablespoon', 16, { allergens: ['peanuts'] }],
      ['almond_butter', '12195', 'almond butter', 'crema de almendra', 'tablespoon', 16, { allergens: ['tree_nuts'] }],
      ['cashew_butter', '12088', 'cashew butter', 'crema de anacardo', 'tablespoon', 16, { allergens: ['tree_nuts'] }],
      ['sunflower_butter', '12040', 'sunflower seed butter', 'crema de pipas de girasol', 'tablespoon', 16],
      ['tahini', '12166', 'tahini', 'tahini', 'tablespoon', 15, { allergens: ['sesame'] }],
    ],
  },
  {
    group: 'oil', storeSection: 'condiments', portion: [5, 10, 25, 5],
    rows: [
      ['olive_oil', '04053', 'olive oil', 'aceite de oliva', 'tablespoon', 14],
      ['sunflower_oil', '04506', 'sunflower oil', 'aceite de girasol', 'tablespoon', 14],
      ['canola_oil', '04582', 'canola oil', 'aceite de colza', 'tablespoon', 14],
      ['coconut_oil', '04047', 'coconut oil', 'aceite de coco', 'tablespoon', 14],
      ['sesame_oil', '04058', 'sesame oil', 'aceite de sésamo', 'tablespoon', 14, { allergens: ['sesame'] }],
      ['butter', '01145', 'butter, unsalted', 'mantequilla, sin sal', 'tablespoon', 14, { storeSection: 'dairy', strictestDiet: 'vegetarian', allergens: ['milk'] }],
    ],
  },
  {
    group: 'topping', storeSection: 'canned', portion: [20, 30, 70, 10],
    rows: [
      ['avocado', '09037', 'avocado', 'aguacate', 'piece', 140, { storeSection: 'produce', portion: [30, 60, 140, 10] }],
      ['green_olives', '09195', 'green olives, pitted', 'aceitunas verdes, sin hueso', 'piece', 3],
      ['black_olives', '09193', 'black olives, pitted', 'aceitunas negras, sin hueso', 'piece', 4],
      ['hummus', '16158', 'hummus', 'hummus', 'tablespoon', 15, { storeSection: 'chilled', allergens: ['sesame'], portion: [30, 60, 140, 10] }],
      ['coconut_milk', '12118', 'coconut milk, canned', 'leche de coco, en lata', 'cup', 226, { portion: [30, 60, 130, 10] }],
    ],
  },
  {
    group: 'sweet', storeSection: 'condiments', portion: [5, 15, 35, 5],
    rows: [
      ['honey', '19296', 'honey', 'miel', 'tablespoon', 21, { strictestDiet: 'vegetarian' }],
      ['maple_syrup', '19353', 'maple syrup', 'sirope de arce', 'tablespoon', 20],
      ['jam', '19297', 'jam', 'mermelada', 'tablespoon', 20],
      ['sugar', '19335', 'sugar', 'azúcar', 'teaspoon', 4],
      ['cocoa_powder', '19165', 'cocoa powder, unsweetened', 'cacao en polvo, sin azúcar', 'tablespoon', 5, { portion: [5, 5, 15, 5] }],
      ['dark_chocolate', '19904', 'dark chocolate, 70–85%', 'chocolate negro, 70–85 %', 'piece', 10, { strictestDiet: 'vegetarian', allergens: ['milk', 'soy', 'tree_nuts'] }],
    ],
  },
  {
    group: 'condiment', storeSection: 'condiments', portion: [5, 10, 20, 5],
    rows: [
      ['soy_sauce', '16123', 'soy sauce', 'salsa de soja', 'tablespoon', 16, { allergens: ['soy', 'gluten'] }],
      ['tamari', '16124', 'tamari, gluten-free', 'tamari, sin gluten', 'tablespoon', 18, { allergens: ['soy'] }],
      ['lime_juice', '09160', 'lime juice', 'zumo de lima', 'tablespoon', 15, { storeSection: 'produce' }],
      ['lemon_juice', '09152', 'lemon juice', 'zumo de limón', 'tablespoon', 15, { storeSection: 'produce' }],
      ['balsamic_vinegar', '02069', 'balsamic vinegar', 'vinagre balsámico', 'tablespoon', 16, { allergens: ['sulphites'] }],
      ['mustard', '02046', 'mustard', 'mostaza', 'teaspoon', 5, { allergens: ['mustard', 'sulphites'] }],
      ['ketchup', '11935', 'ketchup', 'kétchup', 'tablespoon', 17, { allergens: ['celery'] }],
      ['mayonnaise', '04025', 'mayonnaise', 'mayonesa', 'tablespoon', 14, { strictestDiet: 'vegetarian', allergens: ['eggs', 'mustard', 'soy'] }],
      ['garlic', '11215', 'garlic, raw', 'ajo, crudo', 'piece', 3, { storeSection: 'produce' }],
    ],
  },
  {
    group: 'drink', storeSection: 'drinks', portion: [150, 200, 400, 50],
    rows: [
      ['orange_juice', '09206', 'orange juice', 'zumo de naranja', 'glass', 248],
      ['apple_juice', '09016', 'apple juice', 'zumo de manzana', 'glass', 248],
      ['coffee', '14209', 'black coffee, brewed', 'café solo, de filtro', 'cup', 237],
      ['tea', '14355', 'tea, brewed', 'té, en infusión', 'cup', 237],
    ],
  },
];
