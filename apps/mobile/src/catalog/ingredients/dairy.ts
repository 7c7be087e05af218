import type { IngredientTable } from './ingredientTable';

// prettier-ignore
export const DAIRY_TABLES: readonly IngredientTable[] = [
  {
    group: 'yogurt', storeSection: 'dairy', strictestDiet: 'vegetarian', allergens: ['milk'], portion: [100, 200, 400, 25],
    rows: [
      ['greek_yogurt', '01256', 'Greek yogurt, nonfat', 'yogur griego, 0 % de grasa', 'container', 170],
      ['whole_greek_yogurt', '01293', 'whole-milk Greek yogurt', 'yogur griego entero', 'container', 125],
      ['plain_yogurt', '01116', 'plain yogurt', 'yogur natural', 'container', 125],
      ['nonfat_yogurt', '01118', 'nonfat yogurt', 'yogur desnatado', 'container', 125],
      ['kefir', '01289', 'kefir, low-fat', 'kéfir, semidesnatado', 'glass', 245],
      ['cottage_cheese', '01015', 'cottage cheese, 2% fat', 'queso cottage, 2 % de grasa', 'cup', 226, { portion: [75, 150, 300, 25] }],
      ['soy_yogurt', '16252', 'soy yogurt', 'yogur de soja', 'container', 125, { storeSection: 'chilled', strictestDiet: 'vegan', allergens: ['soy'] }],
      ['silken_tofu', '16162', 'silken tofu', 'tofu sedoso', 'serving', 84, { storeSection: 'chilled', strictestDiet: 'vegan', allergens: ['soy'] }],
    ],
  },
  {
    group: 'milk', storeSection: 'dairy', strictestDiet: 'vegetarian', allergens: ['milk'], portion: [150, 250, 400, 25],
    rows: [
      ['milk', '01079', 'milk, 2% fat', 'leche, semidesnatada', 'glass', 244],
      ['skim_milk', '01085', 'skim milk', 'leche desnatada', 'glass', 245],
      ['whole_milk', '01077', 'whole milk', 'leche entera', 'glass', 244],
      ['goat_milk', '01106', 'goat milk', 'leche de cabra', 'glass', 244],
      ['soy_milk', '16222', 'soy milk, unsweetened', 'bebida de soja, sin azúcar', 'glass', 243, { strictestDiet: 'vegan', allergens: ['soy'] }],
      ['almond_milk', '14091', 'almond milk, unsweetened', 'bebida de almendra, sin azúcar', 'glass', 262, { strictestDiet: 'vegan', allergens: ['tree_nuts'] }],
      ['rice_milk', '14639', 'rice milk, unsweetened', 'bebida de arroz, sin azúcar', 'glass', 240, { strictestDiet: 'vegan', allergens: [] }],
      ['coconut_drink', '14171', 'coconut drink', 'bebida de coco', 'glass', 240, { strictestDiet: 'vegan', allergens: [] }],
    ],
  },
  {
    group: 'cheese', storeSection: 'dairy', strictestDiet: 'vegetarian', allergens: ['milk'], portion: [15, 30, 70, 5],
    rows: [
      ['mozzarella', '01028', 'mozzarella, part-skim', 'mozzarella, semidesnatada', 'thin_slice', 28, { portion: [30, 60, 125, 5] }],
      ['feta', '01019', 'feta', 'queso feta', 'serving', 28, { portion: [20, 40, 80, 5] }],
      ['ricotta', '01037', 'ricotta, part-skim', 'requesón', 'cup', 246, { portion: [50, 100, 200, 10] }],
      ['queso_fresco', '01228', 'queso fresco', 'queso fresco', 'thin_slice', 30, { portion: [25, 50, 100, 5] }],
      ['goat_cheese', '01159', 'goat cheese, soft', 'queso de cabra, de rulo', 'thin_slice', 28],
      ['cheddar', '01009', 'cheddar', 'queso cheddar', 'thin_slice', 28],
      ['gouda', '01022', 'Gouda', 'queso gouda', 'thin_slice', 28],
      ['edam', '01018', 'Edam', 'queso edam', 'thin_slice', 28],
      ['swiss_cheese', '01040', 'Swiss cheese', 'queso emmental', 'thin_slice', 28],
      ['brie', '01006', 'Brie', 'queso brie', 'serving', 28],
      ['cream_cheese', '01017', 'cream cheese', 'queso crema', 'tablespoon', 15],
      // Parmesan is made with animal rennet.
      ['parmesan', '01033', 'Parmesan', 'queso parmesano', 'tablespoon', 5, { strictestDiet: 'pescatarian', portion: [10, 15, 35, 5] }],
    ],
  },
];
