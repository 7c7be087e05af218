import type { Macros, Product, ProductLabel } from '@/api/schema.gen';
import { KCAL_PER_GRAM } from '../nutrition/macros';

const ROUNDING_ALLOWANCE_KCAL = 5;
const KILOJOULES_PER_KCAL = 4.184;
export const MAX_KCAL_PER_100 = 900;
export const MAX_MACRO_GRAMS_PER_100 = 100;

/** A nutrition table as it is printed. */
interface PrintedNutrition {
  /** The amount that the values are for: 100, or the serving size. */
  basisG: number;
  energy: number;
  energyUnit: 'kcal' | 'kj';
  proteinG: number;
  carbsG: number;
  fatG: number;
}

export function convertLabelToPer100(printed: PrintedNutrition): Macros {
  const factor = 100 / printed.basisG;
  const kcal = printed.energyUnit === 'kj' ? printed.energy / KILOJOULES_PER_KCAL : printed.energy;
  const convertGrams = (grams: number): number => Math.round(grams * factor * 100) / 100;
  return {
    kcal: Math.round(kcal * factor),
    proteinG: convertGrams(printed.proteinG),
    carbsG: convertGrams(printed.carbsG),
    fatG: convertGrams(printed.fatG),
  };
}

/** Returns the part of `per100` that no food can have, by the server's rule, or null. */
export function findImplausibleValue({ kcal, proteinG, carbsG, fatG }: Macros): 'energy' | 'macros' | null {
  if (kcal > MAX_KCAL_PER_100) return 'energy';
  // Labels round each value, so the sum for a real food can pass 100 g by a fraction of a gram.
  const macroGrams = Math.max(Math.round(proteinG + carbsG + fatG), proteinG, carbsG, fatG);
  return macroGrams > MAX_MACRO_GRAMS_PER_100 ? 'macros' : null;
}

/**
 * Detects "1,570" or "1.570" typed as printed, which reads as 1.57. Carbohydrate is left out,
 * because the sweeteners that labels count in it can have no energy.
 */
export function hasTooLittleEnergy({ kcal, proteinG, fatG }: Macros): boolean {
  return kcal < (proteinG * KCAL_PER_GRAM.proteinG + fatG * KCAL_PER_GRAM.fatG) / 2 - ROUNDING_ALLOWANCE_KCAL;
}

function uniteLists<Item>(first: readonly Item[] = [], second: readonly Item[] = []): Item[] {
  return [...new Set([...first, ...second])];
}

/** Lays the user's own label over the server's product. The user's values win, and no warning is removed. */
export function applyUserLabel(barcode: string, label: ProductLabel, serverProduct: Product | null): Product {
  return {
    ...serverProduct,
    ...label,
    barcode,
    source: serverProduct?.source === 'open_food_facts' ? 'open_food_facts' : 'user',
    allergens: uniteLists(label.allergens, serverProduct?.allergens),
    traces: uniteLists(label.traces, serverProduct?.traces),
    unsuitableDiets: uniteLists(label.unsuitableDiets, serverProduct?.unsuitableDiets),
  };
}
