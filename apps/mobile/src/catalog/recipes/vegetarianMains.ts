import type { Recipe } from '@/domain/nutrition/food';
import {
  BEANS,
  CANNED_TOMATO,
  COOKING_LEAVES,
  MINCE_OR_PLANT,
  MUSHROOMS,
  OIL,
  ONION,
  PASTA,
  PEPPER,
  RICE,
  SALAD_GRAIN,
  SALAD_LEAVES,
  SEEDS,
  SLICED_CHEESE,
  SOY_SAUCE,
  TORTILLAS,
  TUBER,
  WOK_VEGETABLE,
} from './choices';
import { createChoice, createComponent } from './recipeBuilders';

export const VEGETARIAN_MAIN_RECIPES: readonly Recipe[] = [
  {
    id: 'fried_rice',
    name: {
      en: 'Fried {carbohydrate} with {protein} and {vegetable}',
      es: '{carbohydrate} salteado con {protein} y {vegetable}',
    },
    slots: ['lunch', 'dinner'],
    minutes: 20,
    components: [
      createComponent('protein', createChoice(['egg'], ['tofu_firm', 'seitan'])),
      createComponent('carbohydrate', RICE, 1.1),
      createComponent('vegetable', 'peas'),
      createComponent('vegetable', 'carrot'),
      createComponent('extra', SOY_SAUCE),
      createComponent('fat', OIL),
    ],
    steps: [
      { en: 'Boil {carbohydrate} until tender, and drain well.', es: 'Cuece {carbohydrate} y escurre bien.' },
      {
        en: 'Stir-fry {vegetables} in {fat} for 4 minutes, add {protein} and stir until cooked.',
        es: 'Saltea {vegetables} en {fat} 4 minutos, añade {protein} y remueve hasta que se haga.',
      },
      { en: 'Toss everything over high heat with {extra}.', es: 'Mezcla todo a fuego fuerte con {extra}.' },
    ],
  },
  {
    id: 'dal',
    name: { en: 'Dal with {protein} and {carbohydrate}', es: 'Dal de {protein} con {carbohydrate}' },
    slots: ['lunch', 'dinner'],
    minutes: 25,
    components: [
      createComponent('protein', createChoice(['red_lentils'], ['lentils', 'split_peas'])),
      createComponent('carbohydrate', RICE, 0.7),
      createComponent('vegetable', COOKING_LEAVES),
      createComponent('vegetable', CANNED_TOMATO, 0.7),
      createComponent('fat', OIL),
    ],
    steps: [
      {
        en: 'Warm {fat} with garlic, ginger, cumin and turmeric.',
        es: 'Calienta {fat} con ajo, jengibre, comino y cúrcuma.',
      },
      {
        en: 'Add {protein}, {vegetable2} and two glasses of water. Simmer until soft, then stir in {vegetable}.',
        es: 'Añade {protein}, {vegetable2} y dos vasos de agua. Cuece hasta que espese e incorpora {vegetable}.',
      },
      { en: 'Meanwhile, boil {carbohydrate} until tender.', es: 'Mientras tanto, cuece {carbohydrate}.' },
    ],
  },
  {
    id: 'burrito_bowl',
    name: { en: 'Burrito bowl with {protein}', es: 'Bol mexicano de {protein}' },
    slots: ['lunch', 'dinner'],
    minutes: 20,
    components: [
      createComponent('protein', BEANS),
      createComponent('carbohydrate', RICE, 0.9),
      createComponent('vegetable', 'tomato'),
      createComponent('vegetable', PEPPER),
      createComponent('fat', 'avocado'),
    ],
    steps: [
      {
        en: 'Boil {carbohydrate} until tender. Warm {protein} with cumin and paprika.',
        es: 'Cuece {carbohydrate}. Calienta {protein} con comino y pimentón.',
      },
      {
        en: 'Dice {vegetables} and {fat}, and serve on top with lime.',
        es: 'Pica {vegetables} y {fat}, y sirve por encima con lima.',
      },
    ],
  },
  {
    id: 'grain_salad',
    name: { en: '{carbohydrate} salad with {protein}', es: 'Ensalada de {carbohydrate} con {protein}' },
    slots: ['lunch', 'dinner'],
    minutes: 20,
    components: [
      createComponent('protein', createChoice(['chickpeas'], ['cooked_lentils', 'edamame'])),
      createComponent('carbohydrate', SALAD_GRAIN, 0.8),
      createComponent('vegetable', 'cucumber'),
      createComponent('vegetable', 'tomato'),
      createComponent('fat', OIL),
    ],
    steps: [
      {
        en: 'Cook {carbohydrate} as the packet says, and cool.',
        es: 'Prepara {carbohydrate} según el envase y deja enfriar.',
      },
      {
        en: 'Toss with {protein}, {vegetables}, {fat}, lemon and mint.',
        es: 'Mezcla con {protein}, {vegetables}, {fat}, limón y menta.',
      },
    ],
  },
  {
    id: 'lentil_feta_salad',
    name: { en: 'Salad with {protein} and {fat}', es: 'Ensalada de {protein} con {fat}' },
    slots: ['lunch', 'dinner'],
    minutes: 10,
    components: [
      createComponent('protein', createChoice(['cooked_lentils'], ['chickpeas']), 1.3),
      createComponent('fat', createChoice(['feta'], ['goat_cheese', 'queso_fresco', 'avocado'])),
      createComponent('vegetable', 'tomato'),
      createComponent('vegetable', 'cucumber'),
      createComponent('fat', OIL, 0.7),
    ],
    steps: [
      { en: 'Rinse {protein}, and dice {vegetables}.', es: 'Enjuaga {protein} y pica {vegetables}.' },
      { en: 'Toss with {fat}, {fat2}, lemon and oregano.', es: 'Mezcla con {fat}, {fat2}, limón y orégano.' },
    ],
  },
  {
    id: 'caprese_pasta',
    name: { en: '{carbohydrate} with {protein} and {vegetable}', es: '{carbohydrate} con {protein} y {vegetable}' },
    slots: ['lunch', 'dinner'],
    minutes: 15,
    components: [
      createComponent('protein', 'mozzarella', 1.3),
      createComponent('carbohydrate', PASTA, 1.1),
      createComponent('vegetable', 'tomato', 1.5),
      createComponent('fat', OIL, 0.5),
    ],
    steps: [
      { en: 'Boil {carbohydrate} until just tender.', es: 'Cuece {carbohydrate} al dente.' },
      {
        en: 'Dice {protein} and {vegetable}, and toss everything with {fat} and basil.',
        es: 'Corta en dados {protein} y {vegetable}, y mezcla todo con {fat} y albahaca.',
      },
    ],
  },
  {
    id: 'frittata',
    name: { en: 'Frittata with {vegetable} and {fat}', es: 'Frittata de {vegetable} y {fat}' },
    slots: ['dinner'],
    minutes: 20,
    components: [
      createComponent('protein', 'egg'),
      createComponent('protein', 'egg_white', 1.5),
      createComponent('vegetable', createChoice(['zucchini'], ['mushrooms', 'spinach'])),
      createComponent('fat', createChoice(['feta'], ['mozzarella', 'goat_cheese']), 0.8),
      createComponent('fat', OIL, 0.5),
    ],
    steps: [
      { en: 'Slice {vegetable} and soften in {fat2}.', es: 'Corta {vegetable} en láminas y pocha en {fat2}.' },
      {
        en: 'Beat {protein} with {protein2}, pour in and add {fat}.',
        es: 'Bate {protein} con {protein2}, vierte y añade {fat}.',
      },
      { en: 'Cover and cook over low heat for 10 minutes, until set.', es: 'Tapa y cuaja a fuego lento 10 minutos.' },
    ],
  },
  {
    id: 'bean_quesadillas',
    name: { en: 'Quesadillas with {protein}', es: 'Quesadillas de {protein}' },
    slots: ['dinner'],
    minutes: 15,
    components: [
      createComponent('protein', BEANS, 0.8),
      createComponent('fat', SLICED_CHEESE),
      createComponent('carbohydrate', TORTILLAS),
      createComponent('vegetable', 'tomato'),
    ],
    steps: [
      {
        en: 'Mash {protein} with cumin, spread on {carbohydrate} and add {fat}.',
        es: 'Chafa {protein} con comino, extiende sobre {carbohydrate} y añade {fat}.',
      },
      {
        en: 'Fold, toast for 2 minutes a side and serve with {vegetable}, diced.',
        es: 'Dobla, tuesta 2 minutos por lado y sirve con {vegetable} en dados.',
      },
    ],
  },
  {
    id: 'red_lentil_soup',
    name: { en: 'Soup with {protein} and {vegetable}', es: 'Crema de {protein} y {vegetable}' },
    slots: ['dinner'],
    minutes: 30,
    components: [
      createComponent('protein', createChoice(['red_lentils'], ['split_peas'])),
      createComponent('vegetable', createChoice(['pumpkin', 'carrot'], ['butternut_squash']), 1.5),
      createComponent('vegetable', ONION),
      createComponent('fat', OIL, 0.7),
      createComponent('fat', SEEDS, 0.6),
    ],
    steps: [
      { en: 'Soften {vegetables} in {fat} with cumin.', es: 'Pocha {vegetables} en {fat} con comino.' },
      {
        en: 'Add {protein} and two glasses of water, simmer until soft and blend.',
        es: 'Añade {protein} y dos vasos de agua, cuece 20 minutos y tritura.',
      },
      { en: 'Serve with {fat2}, toasted.', es: 'Sirve con {fat2} por encima.' },
    ],
  },
  {
    id: 'plant_stir_fry',
    name: { en: '{protein} stir-fry with {vegetable}', es: 'Salteado de {protein} con {vegetable}' },
    slots: ['lunch', 'dinner'],
    minutes: 15,
    components: [
      createComponent('protein', createChoice([], ['tofu_firm', 'tempeh', 'seitan']), 1.25),
      createComponent('vegetable', WOK_VEGETABLE),
      createComponent('vegetable', MUSHROOMS),
      createComponent('extra', SOY_SAUCE),
      createComponent('fat', OIL, 0.7),
    ],
    steps: [
      {
        en: 'Dice {protein} and brown in {fat} with garlic and ginger.',
        es: 'Corta {protein} en dados y dora en {fat} con ajo y jengibre.',
      },
      {
        en: 'Add {vegetables}, stir-fry for 5 minutes and finish with {extra}.',
        es: 'Añade {vegetables}, saltea 5 minutos y termina con {extra}.',
      },
    ],
  },
  {
    id: 'seitan_with_peppers',
    name: { en: '{protein} with onions and {carbohydrate}', es: '{protein} encebollado con {carbohydrate}' },
    slots: ['lunch', 'dinner'],
    minutes: 25,
    components: [
      createComponent('protein', createChoice([], ['seitan'])),
      createComponent('carbohydrate', TUBER),
      createComponent('vegetable', PEPPER, 1.3),
      createComponent('vegetable', ONION, 1.5),
      createComponent('fat', OIL),
    ],
    steps: [
      { en: 'Dice {carbohydrate} and boil for 12 minutes.', es: 'Corta {carbohydrate} en dados y cuece 12 minutos.' },
      {
        en: 'Soften {vegetables} in {fat}, add {protein} in slices and brown with paprika.',
        es: 'Pocha {vegetables} en {fat}, añade {protein} en filetes y dora con pimentón.',
      },
    ],
  },
  {
    id: 'lupin_salad',
    name: { en: 'Salad with {protein} and {fat}', es: 'Ensalada de {protein} y {fat}' },
    slots: ['lunch', 'dinner'],
    minutes: 10,
    components: [
      createComponent('protein', createChoice([], ['lupin_beans', 'edamame']), 1.6),
      createComponent('vegetable', SALAD_LEAVES),
      createComponent('vegetable', 'tomato'),
      createComponent('fat', 'hemp_seeds'),
      createComponent('fat', OIL, 0.7),
    ],
    steps: [
      { en: 'Rinse {protein}, and chop {vegetables}.', es: 'Enjuaga {protein} y trocea {vegetables}.' },
      { en: 'Toss with {fat}, {fat2}, lemon and cumin.', es: 'Mezcla con {fat}, {fat2}, limón y comino.' },
    ],
  },
  {
    id: 'lettuce_wraps',
    name: { en: 'Lettuce wraps with {protein}', es: 'Tacos de lechuga con {protein}' },
    slots: ['lunch', 'dinner'],
    minutes: 20,
    components: [
      createComponent('protein', MINCE_OR_PLANT, 1.2),
      createComponent('vegetable', createChoice(['romaine'], ['iceberg']), 1.5),
      createComponent('vegetable', MUSHROOMS, 0.8),
      createComponent('extra', SOY_SAUCE),
      createComponent('fat', OIL),
    ],
    steps: [
      {
        en: 'Brown {protein} and {vegetable2} in {fat} with garlic and ginger (soak dry protein first).',
        es: 'Dora {protein} y {vegetable2} en {fat} con ajo y jengibre (si es proteína seca, hidrátala antes).',
      },
      {
        en: 'Add {extra} and spoon into {vegetable}, leaf by leaf.',
        es: 'Añade {extra} y reparte sobre {vegetable}, hoja a hoja.',
      },
    ],
  },
  {
    id: 'protein_vegetable_soup',
    name: { en: 'Cream of {vegetable} with {fat}', es: 'Crema de {vegetable} con {fat}' },
    slots: ['dinner'],
    minutes: 25,
    components: [
      createComponent('vegetable', createChoice(['zucchini', 'broccoli'], ['cauliflower']), 1.6),
      createComponent('vegetable', ONION),
      createComponent('protein', createChoice([], ['pea_protein', 'soy_protein']), 1.2),
      createComponent('fat', 'hemp_seeds'),
      createComponent('fat', OIL, 0.7),
    ],
    steps: [
      {
        en: 'Soften {vegetables} in {fat2}, cover with water and simmer for 15 minutes.',
        es: 'Pocha {vegetables} en {fat2}, cubre con agua y cuece 15 minutos.',
      },
      {
        en: 'Off the heat, blend with {protein} (unflavored), salt and nutmeg. Top with {fat}.',
        es: 'Fuera del fuego, tritura con {protein} sin sabor, sal y nuez moscada. Sirve con {fat}.',
      },
    ],
  },
];
