import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DatePicker, Pill, SegmentedControl } from '@/components';
import { countPlanWeeks } from '@/domain/plan/planCalendar';
import { useFormat } from '@/i18n/useFormat';
import { useToday } from '@/services/useNow';

import { FieldCard } from './FieldCard';
import { getTargetDateRange, suggestTargetDate } from './goalValues';
import { useGoalField } from './useGoalField';

const SHORTCUT_WEEK_COUNTS = [8, 12, 16, 24];

export function TargetDateField(): ReactElement {
  const { t } = useTranslation('onboarding');
  const format = useFormat();
  const today = useToday();
  const field = useGoalField('targetDate');
  const shortcuts = SHORTCUT_WEEK_COUNTS.map((count) => ({
    value: suggestTargetDate(today, count),
    label: String(count),
  }));
  return (
    <>
      <FieldCard
        title={format.date(field.value, 'full')}
        accessory={
          <Pill
            tone="training"
            icon="flag"
            label={t('date.weekCount', { count: countPlanWeeks(today, field.value) })}
          />
        }
        error={field.error}
      >
        <DatePicker {...getTargetDateRange(today)} value={field.value} onChange={field.onChange} />
      </FieldCard>
      <FieldCard title={t('date.weeksFromNow')}>
        <SegmentedControl
          label={t('date.weeksFromNow')}
          options={shortcuts}
          value={field.value}
          onChange={field.onChange}
        />
      </FieldCard>
    </>
  );
}
