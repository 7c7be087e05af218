import { createChoice } from './recipeBuilders';

// Ingredients that work in the same dishes. Plant proteins are fallbacks of meat, so one recipe serves every diet.

const PLANT_FILLETS = ['tofu_firm', 'seitan', 'tempeh'];

export const POULTRY = createChoice(['chicken_breast', 'turkey_breast'], ['chicken_thigh', 'duck']);
export const POULTRY_OR_PLANT = createChoice(['chicken_breast'], ['turkey_breast', 'chicken_thigh', ...PLANT_FILLETS]);
export const STEAK = createChoice(['beef_sirloin'], ['veal', 'lamb_leg', 'venison']);
export const PORK = createChoice(['pork_tenderloin', 'pork_loin']);
export const MINCE = createChoice(['ground_beef', 'ground_turkey'], ['ground_chicken', 'ground_pork']);
export const MINCE_OR_PLANT = createChoice(MINCE.options, [...MINCE.fallbacks, 'textured_soy', 'textured_pea']);
export const WHITE_FISH = createChoice(
  ['hake', 'cod', 'sea_bass'],
  ['haddock', 'pollock', 'monkfish', 'sole', 'snapper', 'turbot', 'tilapia'],
);
export const OILY_FISH = createChoice(['salmon'], ['trout', 'mackerel', 'tuna_steak']);
export const SHELLFISH = createChoice(['shrimp'], ['squid', 'cuttlefish', 'scallops', 'mussels', 'clams']);
export const CANNED_FISH = createChoice(['canned_tuna'], ['canned_tuna_in_oil', 'canned_mackerel', 'canned_sardines']);
export const COLD_CUTS = createChoice(['sliced_turkey', 'cooked_ham'], ['roast_chicken']);
export const BEANS = createChoice(['black_beans', 'kidney_beans'], ['pinto_beans', 'black_eyed_peas', 'white_beans']);
export const PROTEIN_POWDER = createChoice(['whey_protein'], ['soy_protein', 'pea_protein']);
export const YOGURT = createChoice(['greek_yogurt'], ['whole_greek_yogurt', 'plain_yogurt', 'nonfat_yogurt', 'kefir']);
export const MILK = createChoice(['milk'], ['soy_milk', 'almond_milk', 'rice_milk', 'skim_milk', 'whole_milk']);
export const SLICED_CHEESE = createChoice(['mozzarella', 'edam'], ['gouda', 'cheddar', 'swiss_cheese']);

export const RICE = createChoice(['white_rice'], ['brown_rice', 'short_grain_rice', 'wild_rice']);
export const PAELLA_RICE = createChoice(['white_rice'], ['short_grain_rice']);
export const PASTA = createChoice(['pasta', 'whole_wheat_pasta'], ['corn_pasta', 'egg_noodles']);
export const NOODLES = createChoice(['rice_noodles'], ['egg_noodles', 'soba']);
export const SALAD_GRAIN = createChoice(
  ['quinoa', 'couscous'],
  ['bulgur', 'millet', 'buckwheat', 'spelt', 'pearl_barley'],
);
export const TUBER = createChoice(['potato', 'sweet_potato'], ['parsnip']);
export const BREAD = createChoice(['whole_wheat_bread'], ['gluten_free_bread', 'baguette', 'rye_bread', 'white_bread']);
export const BREAD_OR_TORTILLAS = createChoice(BREAD.options, [...BREAD.fallbacks, 'corn_tortilla']);
export const TORTILLAS = createChoice(['wheat_tortilla', 'corn_tortilla']);
export const OATS = createChoice(['oats'], ['buckwheat_flakes', 'oat_bran']);

export const GREEN_VEGETABLE = createChoice(
  ['broccoli', 'green_beans'],
  ['asparagus', 'brussels_sprouts', 'snow_peas'],
);
export const ROASTING_VEGETABLE = createChoice(
  ['zucchini', 'eggplant'],
  ['pumpkin', 'butternut_squash', 'cauliflower', 'fennel', 'artichoke'],
);
export const WOK_VEGETABLE = createChoice(['broccoli'], ['bok_choy', 'cabbage', 'snow_peas', 'bean_sprouts']);
export const PEPPER = createChoice(['red_pepper'], ['green_pepper', 'yellow_pepper']);
export const ONION = createChoice(['onion'], ['leek', 'scallion']);
export const MUSHROOMS = createChoice(['mushrooms'], ['oyster_mushrooms', 'shiitake']);
export const COOKING_LEAVES = createChoice(['spinach'], ['chard', 'kale']);
export const SALAD_LEAVES = createChoice(
  ['romaine', 'lambs_lettuce'],
  ['arugula', 'iceberg', 'escarole', 'watercress'],
);
export const CANNED_TOMATO = createChoice(['crushed_tomatoes'], ['tomato_sauce']);

export const BERRIES = createChoice(['strawberries', 'blueberries', 'raspberries'], ['blackberries', 'cherries']);
export const TABLE_FRUIT = createChoice(
  ['apple', 'pear'],
  [
    'orange',
    'mandarin',
    'kiwi',
    'peach',
    'nectarine',
    'grapes',
    'melon',
    'watermelon',
    'pineapple',
    'mango',
    'plum',
    'persimmon',
  ],
);
export const BANANA = createChoice(['banana'], ['mango', 'peach']);
export const DRIED_FRUIT = createChoice(['dates', 'raisins'], ['dried_apricots', 'dried_figs', 'prunes']);

export const OIL = createChoice(['olive_oil'], ['canola_oil', 'sunflower_oil']);
export const NUTS = createChoice(
  ['almonds', 'walnuts'],
  ['pumpkin_seeds', 'sunflower_seeds', 'hazelnuts', 'cashews', 'pistachios', 'peanuts'],
);
export const SEEDS = createChoice(['pumpkin_seeds'], ['hemp_seeds', 'sunflower_seeds']);
export const NUT_BUTTER = createChoice(['peanut_butter'], ['almond_butter', 'sunflower_butter', 'cashew_butter']);
export const OLIVES = createChoice(['green_olives'], ['black_olives']);
export const SYRUP = createChoice(['honey'], ['maple_syrup']);
export const SOY_SAUCE = createChoice(['soy_sauce'], ['tamari', 'lime_juice']);
