import { z } from 'zod';
import { allergenValues, dietTypeValues, type DietType, type Product, type ProductLabel } from '@/api/schema.gen';
import { isDietCompatible } from '@/domain/nutrition/diet';
import {
  convertLabelToPer100,
  findImplausibleValue,
  hasTooLittleEnergy,
  MAX_KCAL_PER_100,
  MAX_MACRO_GRAMS_PER_100,
} from '@/domain/scanner/label';
import type { Formatter } from '@/i18n/formatter';
import { i18n } from '@/i18n/i18n';
import { createNumberSchema } from '@/i18n/numberSchema';

export const MAX_NAME_LENGTH = 200;
const MAX_SERVING_GRAMS = 5000;
const MAX_PRINTED_ENERGY = 20_000;

export interface LabelValues {
  name: string;
  basis: 'per100' | 'serving';
  servingG: string;
  energy: string;
  energyUnit: 'kcal' | 'kj';
  proteinG: string;
  carbsG: string;
  fatG: string;
  /** `none` is the user's statement that the label declares no allergen. An empty list means unknown. */
  allergens: (Product['allergens'][number] | 'none')[];
  traces: Product['allergens'];
  strictestDiet: DietType | 'unknown';
}

/** Returns the form's values for correcting `product`, or empty ones. */
export function toLabelValues(product: Product | null, format: Formatter): LabelValues {
  const toText = (value: number | undefined): string => (value === undefined ? '' : format.inputNumber(value));
  const declaresNone = product?.hasAllergenData && product.allergens.length === 0;
  return {
    name: product?.name ?? '',
    basis: 'per100',
    servingG: toText(product?.servingG),
    energy: toText(product?.per100?.kcal),
    energyUnit: 'kcal',
    proteinG: toText(product?.per100?.proteinG),
    carbsG: toText(product?.per100?.carbsG),
    fatG: toText(product?.per100?.fatG),
    allergens: declaresNone ? ['none'] : (product?.allergens ?? []),
    traces: product?.traces ?? [],
    strictestDiet: [...dietTypeValues].reverse().find((diet) => product?.suitableDiets?.includes(diet)) ?? 'unknown',
  };
}

function toDietLists(strictestDiet: LabelValues['strictestDiet']): Partial<ProductLabel> {
  if (strictestDiet === 'unknown') return {};
  return {
    suitableDiets: dietTypeValues.filter((diet) => isDietCompatible(strictestDiet, diet)),
    unsuitableDiets: dietTypeValues.filter((diet) => !isDietCompatible(strictestDiet, diet)),
  };
}

export function createLabelSchema(format: Formatter): z.ZodType<ProductLabel, LabelValues> {
  const t = i18n.getFixedT(format.language, 'scanner');
  const grams = createNumberSchema(format, { minimum: 0, maximum: MAX_SERVING_GRAMS });
  const servingGrams = createNumberSchema(format, { minimum: 0.1, maximum: MAX_SERVING_GRAMS });
  return z
    .object({
      name: z.string().trim().min(1, t('label.nameError')).max(MAX_NAME_LENGTH),
      basis: z.enum(['per100', 'serving']),
      servingG: z
        .string()
        .transform((text) => text.trim() || undefined)
        .pipe(servingGrams.optional()),
      energy: createNumberSchema(format, { minimum: 0, maximum: MAX_PRINTED_ENERGY }),
      energyUnit: z.enum(['kcal', 'kj']),
      proteinG: grams,
      carbsG: grams,
      fatG: grams,
      allergens: z.array(z.enum([...allergenValues, 'none'])),
      traces: z.array(z.enum(allergenValues)),
      strictestDiet: z.enum([...dietTypeValues, 'unknown']),
    })
    .transform((values, context) => {
      const refuseField = (name: keyof LabelValues, message: string): never => {
        context.addIssue({ code: 'custom', path: [name], message });
        return z.NEVER;
      };
      const basisG = values.basis === 'per100' ? 100 : values.servingG;
      if (basisG === undefined) return refuseField('servingG', t('label.servingError'));
      const per100 = convertLabelToPer100({ ...values, basisG });
      const implausibleValue = findImplausibleValue(per100);
      if (implausibleValue === 'energy') {
        return refuseField(
          'energy',
          t('label.energyError', { kcal: format.number(per100.kcal), maximum: MAX_KCAL_PER_100 }),
        );
      }
      if (implausibleValue)
        return refuseField('proteinG', t('label.macrosError', { maximum: MAX_MACRO_GRAMS_PER_100 }));
      if (hasTooLittleEnergy(per100)) return refuseField('energy', t('label.lowEnergyError'));
      return {
        name: values.name,
        per100,
        ...(values.servingG !== undefined && { servingG: values.servingG }),
        allergens: values.allergens.filter((allergen) => allergen !== 'none'),
        hasAllergenData: values.allergens.length > 0,
        traces: values.traces,
        ...toDietLists(values.strictestDiet),
      };
    });
}
