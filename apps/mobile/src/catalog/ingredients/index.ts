import { DAIRY_TABLES } from './dairy';
import { FAT_AND_EXTRA_TABLES } from './fatsAndExtras';
import { PRODUCE_TABLES } from './produce';
import { PROTEIN_TABLES } from './proteins';
import { STARCH_TABLES } from './starches';

export const INGREDIENT_TABLES = [
  ...PROTEIN_TABLES,
  ...DAIRY_TABLES,
  ...STARCH_TABLES,
  ...PRODUCE_TABLES,
  ...FAT_AND_EXTRA_TABLES,
];
