import type { DishCandidate, Macros, Product, ScanResult } from '@/api/schema.gen';
import type { LocalizedText } from '@/domain/localizedText';
import { calculatePortionMacros } from '@/domain/nutrition/macros';
import { assessDish, assessProduct, type Assessment, type VerdictCriteria } from '@/domain/scanner/verdict';

const DEFAULT_SERVING_GRAMS = 100;

export type ScannedFood = { product: Product; dish?: undefined } | { dish: DishCandidate; product?: undefined };

export function toScannedFood({ id, product, dish }: ScanResult): ScannedFood {
  if (product) return { product };
  if (dish) return { dish };
  throw new Error(`scan ${id} has neither a product nor a dish`);
}

/** An imported product can lack a name, and is then called by its brand or barcode. */
export function getFoodName({ product, dish }: ScannedFood): LocalizedText {
  if (dish) return { en: dish.label, es: dish.labelEs };
  const name = product.name || (product.brand ?? product.barcode);
  return { en: name, es: name };
}

export function getServingGrams({ product, dish }: ScannedFood): number {
  return (product ?? dish).servingG ?? DEFAULT_SERVING_GRAMS;
}

export function assessServing(
  { product, dish }: ScannedFood,
  grams: number,
  criteria: VerdictCriteria,
): Assessment & { macros: Macros | undefined } {
  if (dish) {
    const macros = calculatePortionMacros(dish.per100, grams);
    return { macros, ...assessDish(dish, macros, criteria) };
  }
  const macros = product.per100 && calculatePortionMacros(product.per100, grams);
  return { macros, ...assessProduct(product, macros, criteria) };
}
