import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { allergenValues, type ProductLabel } from '@/api/schema.gen';
import { Card, ChipGroup, Column, FormField, SegmentedControl, Text } from '@/components';
import { toggleItem } from '@/domain/collections';
import { capitalize } from '@/i18n/formatter';
import type { LabelValues } from './labelSchema';

// The order of a European nutrition table.
const MACRO_FIELDS = ['fatG', 'carbsG', 'proteinG'] as const;
const DIET_CHOICES = ['unknown', 'vegan', 'vegetarian', 'pescatarian', 'omnivore'] as const;

interface FieldsProps {
  control: Control<LabelValues, unknown, ProductLabel>;
}

function FieldGroup({ title, hint, children }: { title: string; hint?: string; children: ReactElement }): ReactElement {
  return (
    <Card>
      <Column gap="none">
        <Text role="heading" variant="bodyStrong">
          {title}
        </Text>
        {hint ? (
          <Text variant="caption" color="secondary">
            {hint}
          </Text>
        ) : null}
      </Column>
      <Column role="group" aria-label={title}>
        {children}
      </Column>
    </Card>
  );
}

export function NutritionFields({ control }: FieldsProps): ReactElement {
  const { t } = useTranslation(['scanner', 'nutrition']);
  const basis = useController({ control, name: 'basis', rules: { deps: ['servingG', 'energy', 'proteinG'] } }).field;
  const energyUnit = useController({ control, name: 'energyUnit', rules: { deps: 'energy' } }).field;
  return (
    <FieldGroup title={t('label.nutrition')} hint={t('label.nutritionHint')}>
      <>
        <SegmentedControl
          label={t('label.basis')}
          options={[
            { value: 'per100', label: t('label.per100') },
            { value: 'serving', label: t('label.perServing') },
          ]}
          value={basis.value}
          onChange={basis.onChange}
        />
        <FormField
          control={control}
          name="servingG"
          label={t(basis.value === 'serving' ? 'label.serving' : 'label.optionalServing')}
          unit="g"
          inputMode="decimal"
        />
        <FormField
          control={control}
          name="energy"
          label={t('label.energy')}
          unit={energyUnit.value === 'kj' ? 'kJ' : 'kcal'}
          inputMode="decimal"
        />
        <SegmentedControl
          label={t('label.energyUnit')}
          options={[
            { value: 'kcal', label: 'kcal' },
            { value: 'kj', label: 'kJ' },
          ]}
          value={energyUnit.value}
          onChange={energyUnit.onChange}
        />
        {MACRO_FIELDS.map((name) => (
          <FormField
            key={name}
            control={control}
            name={name}
            label={t(`nutrition:macros.${name}`)}
            unit="g"
            inputMode="decimal"
          />
        ))}
      </>
    </FieldGroup>
  );
}

export function AllergenFields({ control }: FieldsProps): ReactElement {
  const { t } = useTranslation('scanner');
  const allergens = useController({ control, name: 'allergens' }).field;
  const traces = useController({ control, name: 'traces' }).field;
  const diet = useController({ control, name: 'strictestDiet' }).field;
  const options = allergenValues.map((value) => ({ value, label: capitalize(t(`allergens.${value}`)) }));

  // "None" and an allergen exclude each other.
  function toggleAllergen(choice: LabelValues['allergens'][number]): void {
    const compatibleChoices = allergens.value.filter((other) => (other === 'none') === (choice === 'none'));
    allergens.onChange(toggleItem(compatibleChoices, choice));
  }

  return (
    <>
      <FieldGroup title={t('label.contains')} hint={t('label.containsHint')}>
        <ChipGroup
          tone="health"
          options={[{ value: 'none', label: t('label.noAllergens') }, ...options]}
          selectedValues={allergens.value}
          onSelect={toggleAllergen}
        />
      </FieldGroup>
      <FieldGroup title={t('label.traces')} hint={t('label.tracesHint')}>
        <ChipGroup
          tone="effort"
          options={options}
          selectedValues={traces.value}
          onSelect={(allergen) => traces.onChange(toggleItem(traces.value, allergen))}
        />
      </FieldGroup>
      <FieldGroup title={t('label.diet')}>
        <ChipGroup
          isSingleChoice
          options={DIET_CHOICES.map((value) => ({ value, label: t(`label.diets.${value}`) }))}
          selectedValues={[diet.value]}
          onSelect={diet.onChange}
        />
      </FieldGroup>
    </>
  );
}
