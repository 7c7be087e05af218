import type { IngredientTable } from './ingredientTable';

// prettier-ignore
export const STARCH_TABLES: readonly IngredientTable[] = [
  {
    group: 'grain', storeSection: 'dry_goods', portion: [40, 80, 170, 5],
    rows: [
      ['white_rice', '20044', 'white rice, dry', 'arroz blanco, en seco', 'cup', 185],
      ['brown_rice', '20036', 'brown rice, dry', 'arroz integral, en seco', 'cup', 185],
      ['short_grain_rice', '20052', 'short-grain rice, dry', 'arroz redondo, en seco', 'cup', 200],
      ['wild_rice', '20088', 'wild rice, dry', 'arroz salvaje, en seco', 'cup', 160],
      ['quinoa', '20035', 'quinoa, dry', 'quinoa, en seco', 'cup', 170],
      ['millet', '20031', 'millet, dry', 'mijo, en seco', 'cup', 200],
      ['buckwheat', '20009', 'buckwheat, dry', 'trigo sarraceno, en seco', 'cup', 164],
      ['polenta', '20022', 'polenta, dry', 'polenta, en seco', 'cup', 157],
      ['rice_noodles', '20133', 'rice noodles, dry', 'fideos de arroz, en seco', 'serving', 57],
      ['corn_pasta', '20091', 'gluten-free pasta, dry', 'pasta sin gluten, en seco', 'cup', 105],
      ['pasta', '20120', 'pasta, dry', 'pasta, en seco', 'cup', 91, { allergens: ['gluten'] }],
      ['whole_wheat_pasta', '20124', 'whole-wheat pasta, dry', 'pasta integral, en seco', 'cup', 91, { allergens: ['gluten'] }],
      ['egg_noodles', '20109', 'egg noodles, dry', 'tallarines al huevo, en seco', 'cup', 38, { strictestDiet: 'vegetarian', allergens: ['gluten', 'eggs'] }],
      ['soba', '20114', 'soba noodles, dry', 'fideos soba, en seco', 'serving', 57, { allergens: ['gluten'] }],
      ['couscous', '20028', 'couscous, dry', 'cuscús, en seco', 'cup', 173, { allergens: ['gluten'] }],
      ['bulgur', '20012', 'bulgur, dry', 'bulgur, en seco', 'cup', 140, { allergens: ['gluten'] }],
      ['pearl_barley', '20005', 'pearl barley, dry', 'cebada perlada, en seco', 'cup', 200, { allergens: ['gluten'] }],
      ['spelt', '20140', 'spelt, dry', 'espelta, en seco', 'cup', 174, { allergens: ['gluten'] }],
    ],
  },
  {
    group: 'tuber', storeSection: 'produce', portion: [100, 250, 450, 10],
    rows: [
      ['potato', '11352', 'potatoes, raw', 'patata, cruda', 'piece', 213],
      ['sweet_potato', '11507', 'sweet potato, raw', 'boniato, crudo', 'piece', 130, { portion: [100, 220, 450, 10] }],
      ['parsnip', '11298', 'parsnips, raw', 'chirivía, cruda', 'cup', 133],
      ['cassava', '11134', 'cassava, raw', 'yuca, cruda', 'cup', 206, { portion: [80, 150, 300, 10] }],
      ['plantain', '09277', 'plantain, raw', 'plátano macho, crudo', 'piece', 179, { portion: [80, 150, 300, 10] }],
    ],
  },
  {
    group: 'bread', storeSection: 'bakery', allergens: ['gluten'], portion: [30, 70, 160, 10],
    rows: [
      ['whole_wheat_bread', '18075', 'whole-wheat bread', 'pan integral', 'slice', 32],
      ['baguette', '18029', 'crusty bread', 'pan de barra', 'slice', 32],
      ['white_bread', '18069', 'white sandwich bread', 'pan de molde', 'slice', 29, { allergens: ['gluten', 'soy'] }],
      ['rye_bread', '18060', 'rye bread', 'pan de centeno', 'slice', 32],
      ['pita', '18041', 'pita bread', 'pan de pita', 'piece', 60, { portion: [60, 60, 180, 30] }],
      ['bagel', '18001', 'bagel', 'bagel', 'piece', 105, { allergens: ['gluten', 'sesame'] }],
      ['wheat_tortilla', '18364', 'flour tortillas', 'tortillas de trigo', 'piece', 45, { portion: [45, 90, 180, 45] }],
      ['corn_tortilla', '18363', 'corn tortillas', 'tortillas de maíz', 'piece', 25, { allergens: [], portion: [50, 75, 175, 25] }],
      ['gluten_free_bread', '28369', 'gluten-free bread', 'pan sin gluten', 'slice', 30, { strictestDiet: 'vegetarian', allergens: ['eggs', 'soy'] }],
      ['rice_cakes', '19051', 'rice cakes', 'tortitas de arroz', 'piece', 9, { storeSection: 'dry_goods', allergens: [], portion: [20, 30, 60, 10] }],
      ['rye_crispbread', '18216', 'rye crispbread', 'pan crujiente de centeno', 'piece', 10, { storeSection: 'dry_goods', portion: [20, 30, 70, 10] }],
    ],
  },
  {
    group: 'cereal', storeSection: 'dry_goods', allergens: ['gluten'], portion: [25, 60, 130, 5],
    rows: [
      ['oats', '08120', 'rolled oats, dry', 'copos de avena, en seco', 'cup', 81],
      ['oat_bran', '20033', 'oat bran, dry', 'salvado de avena, en seco', 'cup', 94],
      ['buckwheat_flakes', '20008', 'buckwheat flakes, dry', 'copos de trigo sarraceno, en seco', 'serving', 40, { allergens: [] }],
      ['corn_flakes', '08506', 'corn flakes', 'copos de maíz', 'cup', 28, { portion: [25, 45, 90, 5] }],
      ['puffed_rice', '08156', 'puffed rice', 'arroz inflado', 'cup', 14, { allergens: [], portion: [15, 30, 60, 5] }],
      ['granola', '08037', 'granola', 'granola', 'cup', 122, { strictestDiet: 'vegetarian', allergens: ['gluten', 'peanuts', 'tree_nuts', 'sesame'], portion: [20, 40, 80, 5] }],
    ],
  },
  {
    group: 'flour', storeSection: 'dry_goods', portion: [30, 60, 110, 5],
    rows: [
      ['wheat_flour', '20081', 'wheat flour', 'harina de trigo', 'cup', 125, { allergens: ['gluten'] }],
      ['whole_wheat_flour', '20080', 'whole-wheat flour', 'harina integral', 'cup', 120, { allergens: ['gluten'] }],
      ['chickpea_flour', '16157', 'chickpea flour', 'harina de garbanzo', 'cup', 92],
      ['rice_flour', '20061', 'rice flour', 'harina de arroz', 'cup', 158],
    ],
  },
];
