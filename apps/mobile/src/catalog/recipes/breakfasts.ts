import type { Recipe } from '@/domain/nutrition/food';
import {
  BANANA,
  BERRIES,
  BREAD,
  BREAD_OR_TORTILLAS,
  COLD_CUTS,
  COOKING_LEAVES,
  MILK,
  MUSHROOMS,
  NUTS,
  NUT_BUTTER,
  OATS,
  OIL,
  ONION,
  PROTEIN_POWDER,
  SLICED_CHEESE,
  SYRUP,
  TABLE_FRUIT,
  YOGURT,
} from './choices';
import { createChoice, createComponent } from './recipeBuilders';

export const BREAKFAST_RECIPES: readonly Recipe[] = [
  {
    id: 'porridge',
    name: { en: 'Porridge with {fruit} and {fat}', es: 'Gachas con {fruit} y {fat}' },
    slots: ['breakfast'],
    minutes: 10,
    components: [
      createComponent('carbohydrate', OATS),
      createComponent('extra', MILK),
      createComponent('fruit', BANANA),
      createComponent('fat', NUTS, 0.75),
    ],
    steps: [
      {
        en: 'Simmer {carbohydrate} in {extra} for 5 minutes, stirring.',
        es: 'Cuece {carbohydrate} en {extra} 5 minutos, sin dejar de remover.',
      },
      { en: 'Top with {fruit}, {fat} and a pinch of cinnamon.', es: 'Sirve con {fruit}, {fat} y una pizca de canela.' },
    ],
  },
  {
    id: 'protein_porridge',
    name: { en: 'Protein porridge with {fruit}', es: 'Gachas proteicas con {fruit}' },
    slots: ['breakfast'],
    minutes: 10,
    components: [
      createComponent('carbohydrate', OATS),
      createComponent('protein', PROTEIN_POWDER),
      createComponent('fruit', BERRIES),
      createComponent('fat', NUT_BUTTER, 0.75),
    ],
    steps: [
      {
        en: 'Simmer {carbohydrate} in a large glass of water for 5 minutes.',
        es: 'Cuece {carbohydrate} en un vaso grande de agua 5 minutos.',
      },
      { en: 'Off the heat, stir in {protein}.', es: 'Fuera del fuego, incorpora {protein}.' },
      { en: 'Top with {fruit} and {fat}.', es: 'Sirve con {fruit} y {fat}.' },
    ],
  },
  {
    id: 'overnight_oats',
    name: { en: 'Overnight {carbohydrate} with {fruit}', es: 'Vasito de {carbohydrate} con {fruit}' },
    slots: ['breakfast'],
    minutes: 5,
    components: [
      createComponent('carbohydrate', OATS),
      createComponent('protein', createChoice(['greek_yogurt'], ['soy_yogurt', 'plain_yogurt']), 0.75),
      createComponent('fat', 'chia_seeds', 0.5),
      createComponent('fruit', BERRIES),
      createComponent('extra', SYRUP),
    ],
    steps: [
      {
        en: 'The night before, mix {carbohydrate}, {protein}, {fat} and half a glass of water. Refrigerate.',
        es: 'La noche anterior, mezcla {carbohydrate}, {protein}, {fat} y medio vaso de agua. Guarda en la nevera.',
      },
      { en: 'In the morning, add {fruit} and {extra}.', es: 'Por la mañana, añade {fruit} y {extra}.' },
    ],
  },
  {
    id: 'yogurt_bowl',
    name: { en: '{protein} with {fruit} and {carbohydrate}', es: '{protein} con {fruit} y {carbohydrate}' },
    slots: ['breakfast'],
    minutes: 5,
    components: [
      createComponent('protein', YOGURT, 1.25),
      createComponent('carbohydrate', createChoice(['oats'], ['granola', 'corn_flakes', 'puffed_rice']), 0.75),
      createComponent('fruit', TABLE_FRUIT),
      createComponent('fat', NUTS),
    ],
    steps: [
      {
        en: 'Spoon {protein} into a bowl and stir in {carbohydrate}.',
        es: 'Pon {protein} en un bol y mezcla con {carbohydrate}.',
      },
      { en: 'Chop {fruit} over it and finish with {fat}.', es: 'Trocea {fruit} por encima y termina con {fat}.' },
    ],
  },
  {
    id: 'yogurt_and_berries',
    name: { en: '{protein} with {fruit} and {fat}', es: '{protein} con {fruit} y {fat}' },
    slots: ['breakfast'],
    minutes: 5,
    components: [
      createComponent('protein', YOGURT, 1.5),
      createComponent('fruit', BERRIES),
      createComponent('fat', NUTS, 1.25),
    ],
    steps: [
      { en: 'Spoon {protein} into a bowl.', es: 'Pon {protein} en un bol.' },
      { en: 'Top with {fruit} and {fat}.', es: 'Añade por encima {fruit} y {fat}.' },
    ],
  },
  {
    id: 'tomato_toast_with_ham',
    name: { en: 'Tomato toast with {protein}', es: 'Tostada de tomate con {protein}' },
    slots: ['breakfast'],
    minutes: 5,
    components: [
      createComponent('carbohydrate', BREAD),
      createComponent('protein', createChoice(['cured_ham'], ['sliced_turkey', 'cooked_ham'])),
      createComponent('vegetable', 'tomato', 0.75),
      createComponent('fat', OIL, 0.5),
    ],
    steps: [
      {
        en: 'Toast {carbohydrate} and grate {vegetable} over it.',
        es: 'Tuesta {carbohydrate} y ralla encima {vegetable}.',
      },
      { en: 'Drizzle with {fat} and add {protein}.', es: 'Riega con {fat} y añade {protein}.' },
    ],
  },
  {
    id: 'scrambled_eggs_on_toast',
    name: { en: 'Scrambled {protein} on toast', es: 'Revuelto de {protein} con tostada' },
    slots: ['breakfast'],
    minutes: 10,
    components: [
      createComponent('protein', 'egg'),
      createComponent('carbohydrate', BREAD_OR_TORTILLAS),
      createComponent('vegetable', 'tomato', 0.75),
      createComponent('fat', OIL, 0.5),
    ],
    steps: [
      {
        en: 'Beat {protein} with salt and stir over low heat in {fat} until set.',
        es: 'Bate {protein} con sal y cuaja a fuego lento en {fat}.',
      },
      {
        en: 'Toast {carbohydrate} and serve with {vegetable}, sliced.',
        es: 'Tuesta {carbohydrate} y sirve con {vegetable} en rodajas.',
      },
    ],
  },
  {
    id: 'avocado_egg_toast',
    name: { en: 'Toast with {fat} and {protein}', es: 'Tostada de {fat} y {protein}' },
    slots: ['breakfast'],
    minutes: 10,
    components: [
      createComponent('carbohydrate', BREAD),
      createComponent('fat', 'avocado'),
      createComponent('protein', createChoice(['egg'], ['smoked_salmon'])),
    ],
    steps: [
      {
        en: 'Toast {carbohydrate} and mash {fat} on it with salt and lemon.',
        es: 'Tuesta {carbohydrate} y chafa encima {fat} con sal y limón.',
      },
      {
        en: 'Top with {protein}. Boil eggs for 9 minutes first.',
        es: 'Cubre con {protein}. Si es huevo, cuécelo antes 9 minutos.',
      },
    ],
  },
  {
    id: 'spinach_omelet',
    name: { en: 'Omelet with {vegetable} and {vegetable2}', es: 'Tortilla de {vegetable} y {vegetable2}' },
    slots: ['breakfast'],
    minutes: 10,
    components: [
      createComponent('protein', 'egg'),
      createComponent('protein', 'egg_white'),
      createComponent('vegetable', COOKING_LEAVES, 0.6),
      createComponent('vegetable', MUSHROOMS, 0.7),
      createComponent('fat', OIL, 0.5),
    ],
    steps: [
      { en: 'Sauté {vegetables} in {fat} for 3 minutes.', es: 'Saltea {vegetables} en {fat} 3 minutos.' },
      {
        en: 'Beat {protein} with {protein2}, pour in, cook until set and fold.',
        es: 'Bate {protein} con {protein2}, vierte, deja cuajar y dobla.',
      },
    ],
  },
  {
    id: 'banana_pancakes',
    name: { en: 'Pancakes with {fruit}', es: 'Tortitas de {fruit}' },
    slots: ['breakfast'],
    minutes: 15,
    components: [
      createComponent('carbohydrate', OATS),
      createComponent('fruit', 'banana'),
      createComponent('protein', 'egg', 0.75),
      createComponent('protein', 'egg_white'),
      createComponent('extra', SYRUP),
    ],
    steps: [
      {
        en: 'Blend {carbohydrate}, {fruit}, {protein} and {protein2}.',
        es: 'Tritura {carbohydrate}, {fruit}, {protein} y {protein2}.',
      },
      {
        en: 'Cook small ladlefuls in a nonstick pan, 2 minutes a side.',
        es: 'Haz tortitas pequeñas en una sartén antiadherente, 2 minutos por lado.',
      },
      { en: 'Serve with {extra}.', es: 'Sirve con {extra}.' },
    ],
  },
  {
    id: 'cottage_cheese_toast',
    name: { en: 'Toast with {protein} and {fruit}', es: 'Tostada de {protein} con {fruit}' },
    slots: ['breakfast'],
    minutes: 5,
    components: [
      createComponent('carbohydrate', BREAD),
      createComponent('protein', createChoice(['cottage_cheese'], ['ricotta'])),
      createComponent('fruit', BERRIES),
      createComponent('extra', SYRUP, 0.7),
    ],
    steps: [
      { en: 'Toast {carbohydrate} and spread with {protein}.', es: 'Tuesta {carbohydrate} y unta con {protein}.' },
      { en: 'Top with {fruit} and {extra}.', es: 'Añade por encima {fruit} y {extra}.' },
    ],
  },
  {
    id: 'toasted_sandwich',
    name: { en: 'Toasted {protein} and {fat} sandwich', es: 'Sándwich caliente de {protein} y {fat}' },
    slots: ['breakfast'],
    minutes: 10,
    components: [
      createComponent('carbohydrate', BREAD),
      createComponent('protein', COLD_CUTS),
      createComponent('fat', SLICED_CHEESE, 0.7),
      createComponent('vegetable', 'tomato', 0.5),
    ],
    steps: [
      {
        en: 'Fill {carbohydrate} with {protein}, {fat} and {vegetable}.',
        es: 'Rellena {carbohydrate} con {protein}, {fat} y {vegetable}.',
      },
      { en: 'Toast in a pan for 2 minutes a side.', es: 'Tuesta en la sartén 2 minutos por lado.' },
    ],
  },
  {
    id: 'tofu_scramble',
    name: { en: 'Scrambled {protein} with {vegetable}', es: 'Revuelto de {protein} con {vegetable}' },
    slots: ['breakfast'],
    minutes: 10,
    components: [
      createComponent('protein', createChoice([], ['tofu_firm'])),
      createComponent('vegetable', COOKING_LEAVES, 0.6),
      createComponent('vegetable', 'tomato', 0.7),
      createComponent('carbohydrate', BREAD_OR_TORTILLAS, 0.8),
    ],
    steps: [
      {
        en: 'Crumble {protein} into a nonstick pan with turmeric and salt, and cook for 5 minutes.',
        es: 'Desmenuza {protein} en una sartén antiadherente con cúrcuma y sal, y saltea 5 minutos.',
      },
      { en: 'Add {vegetables} and cook for 2 minutes more.', es: 'Añade {vegetables} y cocina 2 minutos más.' },
      { en: 'Toast {carbohydrate} and serve.', es: 'Tuesta {carbohydrate} y sirve.' },
    ],
  },
  {
    id: 'chickpea_omelet',
    name: { en: 'Chickpea omelet with {vegetable}', es: 'Tortilla de garbanzo con {vegetable}' },
    slots: ['breakfast'],
    minutes: 15,
    components: [
      createComponent('protein', createChoice([], ['chickpea_flour'])),
      createComponent('vegetable', COOKING_LEAVES, 0.6),
      createComponent('vegetable', ONION, 0.6),
      createComponent('fat', OIL, 0.5),
    ],
    steps: [
      {
        en: 'Whisk {protein} with half a glass of water and salt.',
        es: 'Bate {protein} con medio vaso de agua y sal.',
      },
      {
        en: 'Soften {vegetables} in {fat}, pour in the batter and cook for 4 minutes a side.',
        es: 'Pocha {vegetables} en {fat}, vierte la masa y cocina 4 minutos por lado.',
      },
    ],
  },
  {
    id: 'breakfast_smoothie',
    name: { en: 'Breakfast smoothie with {fruit}', es: 'Batido de desayuno con {fruit}' },
    slots: ['breakfast'],
    minutes: 5,
    components: [
      createComponent('extra', MILK),
      createComponent('fruit', BANANA),
      createComponent('carbohydrate', OATS, 0.7),
      createComponent('protein', PROTEIN_POWDER),
      createComponent('fat', NUT_BUTTER, 0.75),
    ],
    steps: [
      {
        en: 'Blend {extra}, {fruit}, {carbohydrate}, {protein} and {fat} until smooth.',
        es: 'Tritura {extra}, {fruit}, {carbohydrate}, {protein} y {fat} hasta que no queden grumos.',
      },
    ],
  },
  {
    id: 'chia_pudding',
    name: { en: 'Protein pudding with {fat} and {fruit}', es: 'Pudin proteico de {fat} con {fruit}' },
    slots: ['breakfast'],
    minutes: 5,
    components: [
      createComponent('fat', 'chia_seeds', 1.25),
      createComponent('extra', MILK, 0.8),
      createComponent('protein', PROTEIN_POWDER, 1.2),
      createComponent('fruit', BERRIES),
    ],
    steps: [
      {
        en: 'The night before, whisk {extra} with {protein} and {fat}. Refrigerate.',
        es: 'La noche anterior, bate {extra} con {protein} y {fat}. Guarda en la nevera.',
      },
      { en: 'Stir, and top with {fruit}.', es: 'Remueve y sirve con {fruit}.' },
    ],
  },
  {
    id: 'nut_butter_toast',
    name: { en: 'Toast with {fat} and {fruit}', es: 'Tostada con {fat} y {fruit}' },
    slots: ['breakfast'],
    minutes: 5,
    components: [
      createComponent('carbohydrate', BREAD),
      createComponent('fat', NUT_BUTTER),
      createComponent('fruit', BANANA),
      createComponent('extra', MILK),
    ],
    steps: [
      {
        en: 'Toast {carbohydrate}, spread with {fat} and slice {fruit} on top.',
        es: 'Tuesta {carbohydrate}, unta con {fat} y pon encima {fruit} en rodajas.',
      },
      { en: 'Drink {extra} with it, with coffee if you like.', es: 'Acompaña con {extra}, con café si te apetece.' },
    ],
  },
  {
    id: 'seed_and_berry_shake',
    name: { en: 'Protein shake with {fruit} and {fat}', es: 'Batido proteico con {fruit} y {fat}' },
    slots: ['breakfast'],
    minutes: 5,
    components: [
      createComponent('protein', PROTEIN_POWDER, 1.5),
      createComponent('fruit', BERRIES),
      createComponent('fat', 'hemp_seeds'),
    ],
    steps: [
      {
        en: 'Blend {protein}, {fruit} and {fat} with a large glass of cold water.',
        es: 'Tritura {protein}, {fruit} y {fat} con un vaso grande de agua fría.',
      },
    ],
  },
];
