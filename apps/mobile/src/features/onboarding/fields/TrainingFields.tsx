import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { equipmentValues, type Experience, experienceValues } from '@/api/schema.gen';
import { ChipGroup, Column, FieldError, type IconName, LinkButton, OptionCard } from '@/components';
import { toggleItem } from '@/domain/collections';

import { FieldCard } from './FieldCard';
import { useGoalField } from './useGoalField';

const EXPERIENCE_ICONS: Readonly<Record<Experience, IconName>> = {
  novice: 'leaf',
  intermediate: 'trending-up',
  advanced: 'ribbon',
};

/** Experience and equipment. */
export function TrainingFields(): ReactElement {
  const { t } = useTranslation(['onboarding', 'training']);
  const experience = useGoalField('experience');
  const equipment = useGoalField('equipment');
  const hasEverything = equipment.value.length === equipmentValues.length;
  return (
    <>
      <Column role="radiogroup" aria-label={t('experience.title')}>
        {experienceValues.map((value) => (
          <OptionCard
            key={value}
            title={t(`training:experience.${value}`)}
            subtitle={t(`experience.${value}`)}
            icon={EXPERIENCE_ICONS[value]}
            isSelected={experience.value === value}
            onPress={() => experience.onChange(value)}
          />
        ))}
        <FieldError message={experience.error} />
      </Column>
      <FieldCard
        title={t('equipment.title')}
        accessory={
          <LinkButton
            label={t(hasEverything ? 'equipment.clear' : 'equipment.selectAll')}
            onPress={() => equipment.onChange(hasEverything ? [] : [...equipmentValues])}
          />
        }
        hint={equipment.value.length === 0 ? t('equipment.none') : undefined}
      >
        <ChipGroup
          options={equipmentValues.map((value) => ({ value, label: t(`training:equipment.${value}`) }))}
          selectedValues={equipment.value}
          onSelect={(item) => equipment.onChange(toggleItem(equipment.value, item).sort())}
        />
      </FieldCard>
    </>
  );
}
