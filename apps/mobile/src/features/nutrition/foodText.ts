import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import type { IngredientPortion, Macros } from '@/api/schema.gen';
import { FOOD_CATALOG } from '@/catalog/foodCatalog';
import { requireIngredient, type HouseholdUnit, type Ingredient } from '@/domain/nutrition/food';
import { GRAMS_PER_OUNCE, GRAMS_PER_POUND } from '@/domain/units';
import type { Formatter } from '@/i18n/formatter';
import { useFormat } from '@/i18n/useFormat';

const MIN_MEASURE_COUNT = 0.35;
const MAX_FRACTIONAL_COUNT = 4;

/** Words amounts of food in one language. Like `Formatter`, each method is named after what it formats. */
export class FoodText {
  constructor(
    private readonly t: TFunction<'nutrition'>,
    private readonly format: Formatter,
  ) {}

  /** 150 g or 1.25 kg. 1185 g stays in grams, because "1,185 kg" reads as over a thousand. */
  grams(grams: number): string {
    const isKilograms = grams >= 1000 && Math.round(grams) % 10 === 0;
    return isKilograms ? this.format.quantity(grams / 1000, 'kg', 2) : this.format.quantity(grams, 'g');
  }

  /** The unit that a store uses: as `grams`, or 14.1 oz or 2.2 lb. */
  storeWeight(grams: number): string {
    if (this.format.units === 'metric') return this.grams(grams);
    const pounds = grams / GRAMS_PER_POUND;
    return pounds >= 1 ? this.format.quantity(pounds, 'lb', 1) : this.format.quantity(grams / GRAMS_PER_OUNCE, 'oz', 1);
  }

  /** 690 kcal or 47 g */
  macroValue(macro: keyof Macros, value: number): string {
    return this.format.quantity(value, macro === 'kcal' ? 'kcal' : 'g');
  }

  /** +13 g, −2 g or 0 g */
  macroChange(macro: keyof Macros, change: number): string {
    const size = Math.round(Math.abs(change));
    const sign = change > 0 ? '+' : '−';
    return `${size === 0 ? '' : sign}${this.macroValue(macro, size)}`;
  }

  /** 690 kcal or 47 g protein */
  macroAmount(macro: keyof Macros, value: number): string {
    return this.t(`macroAmount.${macro}`, { amount: this.macroValue(macro, value) });
  }

  /** 690 kcal · 47 g protein */
  macroSummary(macros: Macros): string {
    return `${this.macroAmount('kcal', macros.kcal)} · ${this.macroAmount('proteinG', macros.proteinG)}`;
  }

  /** 1½ cups, for a multiple of one half */
  unitCount(unit: HouseholdUnit, count: number): string {
    const amount = `${Math.floor(count) || ''}${Number.isInteger(count) ? '' : '½'}`;
    return this.t(`units.${unit}`, { amount, count: Math.ceil(count) });
  }

  /** "About 1½ cups", or undefined when the measure says nothing about `grams`. */
  householdMeasure({ measure }: Ingredient, grams: number): string | undefined {
    const exactCount = grams / measure.grams;
    if (measure.unit === 'serving' || exactCount < MIN_MEASURE_COUNT) return undefined;
    const count = exactCount > MAX_FRACTIONAL_COUNT ? Math.round(exactCount) : Math.round(exactCount * 2) / 2;
    return this.t('about', { measure: this.unitCount(measure.unit, count) });
  }

  /** 80 g of carrot and 50 g of onion */
  portions(portions: readonly IngredientPortion[]): string {
    return this.format.list(
      portions.map(({ ingredientId, grams }) =>
        this.t('portion', {
          grams: this.grams(grams),
          name: this.format.text(requireIngredient(FOOD_CATALOG, ingredientId).shortName),
        }),
      ),
    );
  }
}

export function useFoodText(): FoodText {
  return new FoodText(useTranslation('nutrition').t, useFormat());
}
