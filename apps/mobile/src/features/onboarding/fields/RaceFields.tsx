import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { raceDistanceValues } from '@/api/schema.gen';
import { ChipGroup, FormField, ListCard, SwitchRow } from '@/components';

import { FieldCard } from './FieldCard';
import type { GoalValues } from './goalValues';
import { RaceTimeFields } from './RaceTimeFields';
import { useGoalField } from './useGoalField';

export function RaceFields(): ReactElement {
  const { t } = useTranslation(['onboarding', 'training']);
  const { control } = useFormContext<GoalValues>();
  const distance = useGoalField('raceDistance');
  const hasResult = useGoalField('hasRecentResult');
  const resultDistance = useGoalField('resultDistance');
  const options = raceDistanceValues.map((value) => ({ value, label: t(`training:raceDistance.${value}`) }));
  const minuteProps = { control, unit: 'min', inputMode: 'numeric', maxLength: 6 } as const;
  return (
    <>
      <FieldCard title={t('race.distance')} error={distance.error}>
        <ChipGroup
          isSingleChoice
          options={options}
          selectedValues={distance.value ? [distance.value] : []}
          onSelect={distance.onChange}
        />
      </FieldCard>
      <FieldCard title={t('race.fitness')} hint={t('race.weeklyMinutesHint')}>
        <FormField {...minuteProps} name="weeklyMinutes" label={t('race.weeklyMinutes')} />
        <FormField {...minuteProps} name="longestRunMinutes" label={t('race.longestRunMinutes')} />
      </FieldCard>
      <ListCard>
        <SwitchRow
          title={t('race.hasResult')}
          subtitle={t('race.hasResultHint')}
          value={hasResult.value}
          onChange={hasResult.onChange}
        />
      </ListCard>
      {hasResult.value && (
        <FieldCard title={t('race.resultDistance')}>
          <ChipGroup
            isSingleChoice
            options={options}
            selectedValues={[resultDistance.value]}
            onSelect={resultDistance.onChange}
          />
          <RaceTimeFields />
        </FieldCard>
      )}
    </>
  );
}
