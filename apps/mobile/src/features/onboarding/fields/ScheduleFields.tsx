import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup, Pill, SegmentedControl } from '@/components';
import { addDays, DAYS_PER_WEEK, getWeekStart } from '@/domain/calendar';
import { toggleItem } from '@/domain/collections';
import { useFormat } from '@/i18n/useFormat';
import { useToday } from '@/services/useNow';

import { FieldCard } from './FieldCard';
import { useGoalField } from './useGoalField';

const SESSION_MINUTES = [30, 45, 60, 75, 90];

export function ScheduleFields(): ReactElement {
  const { t } = useTranslation('onboarding');
  const format = useFormat();
  const monday = getWeekStart(useToday());
  const isRace = useGoalField('type').value === 'race';
  const weekdays = useGoalField('weekdays');
  const sessionMinutes = useGoalField('sessionMinutes');
  return (
    <>
      <FieldCard
        title={t('schedule.weekdays')}
        accessory={<Pill tone="training" label={t('schedule.dayCount', { count: weekdays.value.length })} />}
        error={weekdays.error}
      >
        <ChipGroup
          options={Array.from({ length: DAYS_PER_WEEK }, (_, index) => ({
            value: index + 1,
            label: format.date(addDays(monday, index), 'weekday'),
          }))}
          selectedValues={weekdays.value}
          onSelect={(weekday) => weekdays.onChange(toggleItem(weekdays.value, weekday).sort())}
        />
      </FieldCard>
      <FieldCard title={t('schedule.sessionMinutes')} hint={isRace ? t('schedule.longRun') : undefined}>
        <SegmentedControl
          label={t('schedule.sessionMinutes')}
          options={SESSION_MINUTES.map((value) => ({ value, label: String(value) }))}
          value={sessionMinutes.value}
          onChange={sessionMinutes.onChange}
        />
      </FieldCard>
    </>
  );
}
