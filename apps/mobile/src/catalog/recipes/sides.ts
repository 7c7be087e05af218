import type { FoodCatalog } from '@/domain/nutrition/food';
import { BANANA, DRIED_FRUIT, NUTS, PROTEIN_POWDER, TABLE_FRUIT, YOGURT, BREAD } from './choices';
import { createChoice, createComponent } from './recipeBuilders';

const BREAD_SIDE = createComponent(
  'carbohydrate',
  createChoice(BREAD.options, [...BREAD.fallbacks, 'rice_cakes']),
  0.8,
);
const LUNCH_FRUIT_SIDE = createComponent('fruit', createChoice(['orange', 'mandarin'], TABLE_FRUIT.fallbacks));
const DINNER_FRUIT_SIDE = createComponent('fruit', createChoice(['kiwi', 'grapes'], TABLE_FRUIT.fallbacks));
const YOGURT_SIDE = createComponent('protein', YOGURT, 0.75);
const SHAKE_SIDE = createComponent('protein', PROTEIN_POWDER);
const NUT_SIDE = createComponent('fat', NUTS);

export const SIDES: FoodCatalog['sides'] = {
  breakfast: [createComponent('fruit', BANANA), createComponent('extra', 'orange_juice'), SHAKE_SIDE, NUT_SIDE],
  lunch: [BREAD_SIDE, LUNCH_FRUIT_SIDE, YOGURT_SIDE, NUT_SIDE],
  snack: [createComponent('fruit', BANANA), createComponent('fruit', DRIED_FRUIT), SHAKE_SIDE, NUT_SIDE],
  dinner: [BREAD_SIDE, DINNER_FRUIT_SIDE, YOGURT_SIDE, NUT_SIDE],
};
