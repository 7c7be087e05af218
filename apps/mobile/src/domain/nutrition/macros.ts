import type { Macros } from '@/api/schema.gen';

export const KCAL_PER_GRAM = { proteinG: 4, carbsG: 4, fatG: 9 } as const;
export const ZERO_MACROS: Macros = { kcal: 0, proteinG: 0, carbsG: 0, fatG: 0 };

export function scaleMacros(macros: Macros, factor: number): Macros {
  return {
    kcal: macros.kcal * factor,
    proteinG: macros.proteinG * factor,
    carbsG: macros.carbsG * factor,
    fatG: macros.fatG * factor,
  };
}

/** Returns the macros in `grams` of a food whose macros per 100 g are `per100`. */
export function calculatePortionMacros(per100: Macros, grams: number): Macros {
  return scaleMacros(per100, grams / 100);
}

export function sumMacros(macrosList: readonly Macros[]): Macros {
  const total = { ...ZERO_MACROS };
  for (const macros of macrosList) {
    total.kcal += macros.kcal;
    total.proteinG += macros.proteinG;
    total.carbsG += macros.carbsG;
    total.fatG += macros.fatG;
  }
  return total;
}

/** Returns `minuend` minus `subtrahend`. Values can be negative. */
export function subtractMacros(minuend: Macros, subtrahend: Macros): Macros {
  return sumMacros([minuend, scaleMacros(subtrahend, -1)]);
}
