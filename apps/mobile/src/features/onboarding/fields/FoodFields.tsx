import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type Allergen, allergenValues, type DietType, dietTypeValues } from '@/api/schema.gen';
import { ChipGroup } from '@/components';
import { toggleItem } from '@/domain/collections';

import { FieldCard } from './FieldCard';

export interface FoodValues {
  dietType: DietType;
  allergies: Allergen[];
}

/** Diet and allergies, inside a `FormProvider` whose values include `FoodValues`. */
export function FoodFields(): ReactElement {
  const { t } = useTranslation('onboarding');
  const { field: diet } = useController<FoodValues, 'dietType'>({ name: 'dietType' });
  const { field: allergies } = useController<FoodValues, 'allergies'>({ name: 'allergies' });
  return (
    <>
      <FieldCard title={t('diet.title')}>
        <ChipGroup
          isSingleChoice
          tone="nutrition"
          options={dietTypeValues.map((value) => ({ value, label: t(`diet.${value}`) }))}
          selectedValues={[diet.value]}
          onSelect={diet.onChange}
        />
      </FieldCard>
      <FieldCard title={t('allergies.title')} hint={t('allergies.hint')}>
        <ChipGroup
          tone="health"
          options={allergenValues.map((value) => ({ value, label: t(`allergen.${value}`) }))}
          selectedValues={allergies.value}
          onSelect={(allergen) => allergies.onChange(toggleItem(allergies.value, allergen))}
        />
      </FieldCard>
    </>
  );
}
