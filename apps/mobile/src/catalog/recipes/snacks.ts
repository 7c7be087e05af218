import type { Recipe } from '@/domain/nutrition/food';
import {
  BANANA,
  BREAD,
  CANNED_FISH,
  COLD_CUTS,
  DRIED_FRUIT,
  MILK,
  NUTS,
  NUT_BUTTER,
  OLIVES,
  PROTEIN_POWDER,
  SYRUP,
  TABLE_FRUIT,
  YOGURT,
} from './choices';
import { createChoice, createComponent } from './recipeBuilders';

export const SNACK_RECIPES: readonly Recipe[] = [
  {
    id: 'fruit_and_nuts',
    name: { en: '{fruit} and {fat}', es: '{fruit} con {fat}' },
    slots: ['snack'],
    minutes: 2,
    components: [createComponent('fruit', TABLE_FRUIT), createComponent('fat', NUTS)],
    steps: [{ en: 'Pack {fruit} and {fat}.', es: 'Prepara {fruit} y {fat} para llevar.' }],
  },
  {
    id: 'yogurt_with_honey',
    name: { en: '{protein} with {fruit} and {extra}', es: '{protein} con {fruit} y {extra}' },
    slots: ['snack'],
    minutes: 2,
    components: [
      createComponent('protein', YOGURT, 0.9),
      createComponent('fruit', BANANA),
      createComponent('extra', SYRUP, 0.7),
    ],
    steps: [
      {
        en: 'Slice {fruit} over {protein} and drizzle with {extra}.',
        es: 'Trocea {fruit} sobre {protein} y riega con {extra}.',
      },
    ],
  },
  {
    id: 'yogurt_with_nuts',
    name: { en: '{protein} with {fat}', es: '{protein} con {fat}' },
    slots: ['snack'],
    minutes: 2,
    components: [createComponent('protein', YOGURT), createComponent('fat', NUTS)],
    steps: [
      {
        en: 'Chop {fat} and stir into {protein} with a pinch of cinnamon.',
        es: 'Pica {fat} y mezcla con {protein} y una pizca de canela.',
      },
    ],
  },
  {
    id: 'recovery_shake',
    name: { en: 'Recovery shake with {fruit}', es: 'Batido de recuperación con {fruit}' },
    slots: ['snack'],
    minutes: 3,
    components: [
      createComponent('protein', PROTEIN_POWDER),
      createComponent('extra', MILK),
      createComponent('fruit', BANANA),
    ],
    steps: [
      {
        en: 'Blend {protein}, {extra} and {fruit} with a few ice cubes.',
        es: 'Tritura {protein}, {extra} y {fruit} con un poco de hielo.',
      },
    ],
  },
  {
    id: 'shake_and_nuts',
    name: { en: 'Protein shake and {fat}', es: 'Batido de proteína y {fat}' },
    slots: ['snack'],
    minutes: 2,
    components: [createComponent('protein', PROTEIN_POWDER, 1.2), createComponent('fat', NUTS)],
    steps: [
      {
        en: 'Shake {protein} with a large glass of cold water.',
        es: 'Agita {protein} con un vaso grande de agua fría.',
      },
      { en: 'Eat {fat} with it.', es: 'Acompaña con {fat}.' },
    ],
  },
  {
    id: 'small_sandwich',
    name: { en: 'Small {protein} sandwich', es: 'Bocadillo de {protein}' },
    slots: ['snack'],
    minutes: 5,
    components: [
      createComponent('carbohydrate', BREAD, 0.9),
      createComponent('protein', COLD_CUTS),
      createComponent('vegetable', 'tomato', 0.5),
    ],
    steps: [
      {
        en: 'Slice {vegetable} onto {carbohydrate} and fill with {protein}.',
        es: 'Corta {vegetable} sobre {carbohydrate} y rellena con {protein}.',
      },
    ],
  },
  {
    id: 'tuna_toast',
    name: { en: 'Toast with {protein}', es: 'Tosta de {protein}' },
    slots: ['snack'],
    minutes: 5,
    components: [
      createComponent('carbohydrate', BREAD, 0.8),
      createComponent('protein', CANNED_FISH, 0.6),
      createComponent('vegetable', 'tomato', 0.5),
    ],
    steps: [
      {
        en: 'Toast {carbohydrate} and top with {vegetable} and {protein}.',
        es: 'Tuesta {carbohydrate} y cubre con {vegetable} y {protein}.',
      },
    ],
  },
  {
    id: 'hummus_and_vegetables',
    name: { en: '{fat} with {vegetable} and {carbohydrate}', es: '{fat} con {vegetable} y {carbohydrate}' },
    slots: ['snack'],
    minutes: 5,
    components: [
      createComponent('fat', 'hummus'),
      createComponent('vegetable', createChoice(['carrot'], ['cucumber', 'celery']), 1.25),
      createComponent('carbohydrate', createChoice(['whole_wheat_bread'], ['pita', 'rice_cakes']), 0.7),
    ],
    steps: [
      {
        en: 'Cut {vegetable} into sticks and serve with {carbohydrate} and {fat}.',
        es: 'Corta {vegetable} en bastones y sirve con {carbohydrate} y {fat}.',
      },
    ],
  },
  {
    id: 'apple_with_nut_butter',
    name: { en: '{fruit} with {fat}', es: '{fruit} con {fat}' },
    slots: ['snack'],
    minutes: 3,
    components: [createComponent('fruit', createChoice(['apple', 'pear'])), createComponent('fat', NUT_BUTTER)],
    steps: [{ en: 'Slice {fruit} and spread with {fat}.', es: 'Corta {fruit} en gajos y unta con {fat}.' }],
  },
  {
    id: 'rice_cakes_with_banana',
    name: { en: '{carbohydrate} with {fat} and {fruit}', es: '{carbohydrate} con {fat} y {fruit}' },
    slots: ['snack'],
    minutes: 3,
    components: [
      createComponent('carbohydrate', createChoice(['rice_cakes'], ['rye_crispbread'])),
      createComponent('fat', NUT_BUTTER, 0.75),
      createComponent('fruit', BANANA),
    ],
    steps: [
      {
        en: 'Spread {carbohydrate} with {fat} and top with {fruit}.',
        es: 'Unta {carbohydrate} con {fat} y pon encima {fruit}.',
      },
    ],
  },
  {
    id: 'cottage_cheese_and_fruit',
    name: { en: '{protein} with {fruit}', es: '{protein} con {fruit}' },
    slots: ['snack'],
    minutes: 3,
    components: [
      createComponent('protein', createChoice(['cottage_cheese'], ['ricotta'])),
      createComponent('fruit', TABLE_FRUIT),
    ],
    steps: [{ en: 'Chop {fruit} and serve over {protein}.', es: 'Trocea {fruit} y sirve sobre {protein}.' }],
  },
  {
    id: 'trail_mix',
    name: { en: 'Trail mix of {fruit} and {fat}', es: 'Mezcla de {fruit} y {fat}' },
    slots: ['snack'],
    minutes: 2,
    components: [createComponent('fruit', DRIED_FRUIT, 1.3), createComponent('fat', NUTS)],
    steps: [{ en: 'Mix {fruit} with {fat} in a small box.', es: 'Mezcla {fruit} con {fat} en un táper pequeño.' }],
  },
  {
    id: 'edamame_bowl',
    name: { en: '{protein} with sea salt', es: '{protein} con sal en escamas' },
    slots: ['snack'],
    minutes: 5,
    components: [createComponent('protein', 'edamame')],
    steps: [
      {
        en: 'Boil {protein} for 3 minutes, drain and season with salt and lemon.',
        es: 'Hierve {protein} 3 minutos, escurre y aliña con sal y limón.',
      },
    ],
  },
  {
    id: 'lupin_aperitivo',
    name: { en: '{protein} and {fat}', es: 'Aperitivo de {protein} y {fat}' },
    slots: ['snack'],
    minutes: 2,
    components: [createComponent('protein', 'lupin_beans'), createComponent('fat', OLIVES)],
    steps: [{ en: 'Rinse {protein} and serve with {fat}.', es: 'Enjuaga {protein} y sirve con {fat}.' }],
  },
  {
    id: 'cereal_bowl',
    name: { en: '{carbohydrate} with {extra} and {fruit}', es: '{carbohydrate} con {extra} y {fruit}' },
    slots: ['snack'],
    minutes: 2,
    components: [
      createComponent('carbohydrate', createChoice(['corn_flakes'], ['puffed_rice'])),
      createComponent('extra', MILK),
      createComponent('fruit', BANANA),
    ],
    steps: [
      {
        en: 'Pour {extra} over {carbohydrate} and add {fruit}.',
        es: 'Vierte {extra} sobre {carbohydrate} y añade {fruit}.',
      },
    ],
  },
];
