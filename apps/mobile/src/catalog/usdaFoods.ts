import type { UsdaFoodTable } from '@/domain/nutrition/usdaSearch';

/** Returns the full USDA SR28 table. `require` evaluates it at the first call, so it adds nothing to launch. */
export function getUsdaFoodTable(): UsdaFoodTable {
  return require('./usdaFoods.gen.json') as UsdaFoodTable;
}
