import { z } from 'zod';
import { allergenValues, type PantryItem } from '@/api/schema.gen';
import { FOOD_CATALOG } from '@/catalog/foodCatalog';
import type { Language } from '@/domain/localizedText';
import { MAX_PANTRY_GRAMS } from './commands';

/** An item that is being added or edited. */
export type PantryDraft = Pick<PantryItem, 'ingredientId' | 'product'> & { quantityG: number | null };

const MAX_PRODUCT_NAME_LENGTH = 300;

const productParametersSchema = z.object({
  productName: z.string().trim().min(1),
  barcode: z.string().min(1).max(32).optional().catch(undefined),
  allergens: z.string().catch(''),
  quantityG: z.coerce.number().min(1).max(MAX_PANTRY_GRAMS).nullable().catch(null),
});

/** Returns the scanned product that the route's parameters describe, or null if they describe none. */
export function parseProductParameters(parameters: unknown): PantryDraft | null {
  const { data } = productParametersSchema.safeParse(parameters);
  if (!data) return null;
  const allergens = allergenValues.filter((allergen) => data.allergens.split(',').includes(allergen));
  const product = { name: data.productName.slice(0, MAX_PRODUCT_NAME_LENGTH), barcode: data.barcode, allergens };
  return { product, ingredientId: null, quantityG: data.quantityG };
}

export function getPantryItemName(
  { product, ingredientId }: Omit<PantryDraft, 'quantityG'>,
  language: Language,
): string {
  return product?.name ?? FOOD_CATALOG.ingredients.get(ingredientId ?? '')?.name[language] ?? '';
}
