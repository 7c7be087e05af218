import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button, ChipGroup, FormField } from '@/components';
import type { Ingredient } from '@/domain/nutrition/food';
import { GRAMS_PER_OUNCE, GRAMS_PER_POUND } from '@/domain/units';
import { createNumberSchema } from '@/i18n/numberSchema';
import { useFormat } from '@/i18n/useFormat';
import { useFoodText } from './foodText';

export interface Measure {
  label: string;
  grams: number;
}

interface AmountUnit extends Measure {
  symbol?: string;
}

interface AmountFormProps {
  /** Null leaves the field empty. */
  initialGrams: number | null;
  minimumGrams?: number;
  maximumGrams: number;
  /** Offers kilograms or pounds, for amounts that are bought. */
  hasBulkUnit?: boolean;
  /** Offers this ingredient's household measure. */
  ingredient?: Ingredient;
  measures?: readonly Measure[];
  submitLabel: string;
  isSubmitting: boolean;
  onSubmit: (grams: number) => void;
  /** Shown above the button, for the grams typed so far (0 while the text is invalid). */
  children?: (grams: number) => ReactNode;
}

const GRAM_UNIT_INDEX = 0;
const THOUSANDS_PATTERN = /^([1-9]\d{0,2})[.,](\d{3})$/;

/** Food is not weighed to the milligram, so "1.500" and "1,500" grams are both 1500. */
function removeThousandsSeparator(text: string): string {
  return text.trim().replace(THOUSANDS_PATTERN, '$1$2');
}

function useAmountUnits({ hasBulkUnit, ingredient, measures = [] }: AmountFormProps): AmountUnit[] {
  const { t } = useTranslation('nutrition');
  const isMetric = useFormat().units === 'metric';
  const foodText = useFoodText();
  const units: AmountUnit[] = [{ label: t('amount.grams'), symbol: 'g', grams: 1 }];
  if (!isMetric) units.push({ label: t('amount.ounces'), symbol: 'oz', grams: GRAMS_PER_OUNCE });
  if (hasBulkUnit && isMetric) units.push({ label: t('amount.kilograms'), symbol: 'kg', grams: 1000 });
  if (hasBulkUnit && !isMetric) units.push({ label: t('amount.pounds'), symbol: 'lb', grams: GRAMS_PER_POUND });
  const householdMeasures = ingredient
    ? [{ label: foodText.unitCount(ingredient.measure.unit, 1), grams: ingredient.measure.grams }]
    : measures;
  return [
    ...units,
    ...householdMeasures.map(({ label, grams }) => ({ label: `${label} (${foodText.grams(grams)})`, grams })),
  ];
}

/** An amount of food, typed in grams or in another unit, and submitted in whole grams. */
export function AmountForm(props: AmountFormProps): ReactElement {
  const { initialGrams, minimumGrams = 1, maximumGrams, submitLabel, isSubmitting, onSubmit, children } = props;
  const { t } = useTranslation('nutrition');
  const format = useFormat();
  const units = useAmountUnits(props);
  const [unitIndex, setUnitIndex] = useState(GRAM_UNIT_INDEX);
  const { grams: unitGrams = 1, symbol } = units[unitIndex] ?? {};
  const amountSchema = createNumberSchema(format, {
    minimum: Math.ceil((minimumGrams / unitGrams) * 100) / 100,
    maximum: Math.floor(maximumGrams / unitGrams),
  });
  const gramsSchema = z
    .string()
    .transform((text) => (unitIndex === GRAM_UNIT_INDEX ? removeThousandsSeparator(text) : text))
    .pipe(amountSchema)
    .transform((amount) => Math.round(amount * unitGrams));
  const form = useForm({
    defaultValues: { amount: initialGrams === null ? '' : format.inputNumber(Math.round(initialGrams)) },
    resolver: zodResolver(z.object({ amount: gramsSchema })),
  });
  const typedGrams = gramsSchema.safeParse(useWatch({ control: form.control, name: 'amount' })).data;
  const submit = form.handleSubmit(({ amount }) => onSubmit(amount));

  // A typed number stays, since "2" then "cups" means two cups. The initial amount is converted or becomes one measure.
  function selectUnit(index: number): void {
    const unit = units[index];
    setUnitIndex(index);
    form.clearErrors();
    if (!unit || initialGrams === null || form.getFieldState('amount').isDirty) return;
    const amount = unit.symbol ? Math.round((initialGrams / unit.grams) * 1000) / 1000 : 1;
    form.reset({ amount: format.inputNumber(amount) });
  }

  return (
    <>
      <FormField
        control={form.control}
        name="amount"
        label={t('amount.label')}
        unit={symbol ?? `× ${format.quantity(unitGrams, 'g', 1)}`}
        inputMode="decimal"
        maxLength={10}
        selectTextOnFocus
        onSubmitEditing={() => void submit()}
      />
      {units.length > 1 && (
        <ChipGroup
          isSingleChoice
          options={units.map(({ label }, value) => ({ label, value }))}
          selectedValues={[unitIndex]}
          onSelect={selectUnit}
        />
      )}
      {children?.(typedGrams ?? 0)}
      <Button label={submitLabel} isLoading={isSubmitting} onPress={() => void submit()} />
    </>
  );
}
