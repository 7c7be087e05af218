import type { Allergen, DietType } from '@/api/schema.gen';
import type { HouseholdUnit, StoreSection, SwapGroup } from '@/domain/nutrition/food';

interface IngredientTraits {
  group: SwapGroup;
  storeSection: StoreSection;
  /** Defaults to vegan. */
  strictestDiet?: DietType;
  allergens?: readonly Allergen[];
  portion: readonly [minimum: number, typical: number, maximum: number, step: number];
  /** Marks a food that USDA lacks: its macros are those of `usdaId` times this factor. */
  estimateFactor?: number;
}

/** Names are in mid-sentence case, and the part before the comma is the short name. */
type IngredientRow = readonly [
  id: string,
  usdaId: string,
  englishName: string,
  spanishName: string,
  unit: HouseholdUnit,
  unitGrams: number,
  traitOverrides?: Partial<IngredientTraits>,
];

/** Ingredients that share their traits. Nutrients are not typed here: tools/catalogs copies them from USDA. */
export interface IngredientTable extends IngredientTraits {
  rows: readonly IngredientRow[];
}
