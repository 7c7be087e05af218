import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type PauseReason, pauseReasonValues } from '@/api/schema.gen';
import {
  Button,
  ChipGroup,
  DatePicker,
  navigateBack,
  NavigationHeader,
  Notice,
  Pill,
  Screen,
  SegmentedControl,
} from '@/components';
import type { PlanView } from '@/domain/adaptation/planView';
import { LONG_BREAK, MAX_PAUSE_BACKDATE_DAY_COUNT, SHORT_BREAK } from '@/domain/adaptation/thresholds';
import { addDays, type CalendarDate, countDaysBetween, listDates } from '@/domain/calendar';
import { clamp } from '@/domain/collections';
import { FieldCard } from '@/features/onboarding/fields/FieldCard';
import { pausePlan } from '@/features/training/commands';
import { useFormat } from '@/i18n/useFormat';
import { useToday } from '@/services/useNow';
import { showToast } from '@/store/toastStore';

import { ActivePlanGate } from './ActivePlanGate';
import { PreviewSheet } from './PreviewSheet';

const DEFAULT_DAY_COUNT = 3;

export function PauseScreen(): ReactElement {
  const { t } = useTranslation('plan');
  return <ActivePlanGate title={t('pause.title')}>{(plan) => <PauseForm plan={plan} />}</ActivePlanGate>;
}

function PauseForm({ plan: { goal } }: { plan: PlanView }): ReactElement {
  const { t } = useTranslation(['plan', 'training']);
  const format = useFormat();
  const today = useToday();
  const [reason, setReason] = useState<PauseReason>('illness');
  const earliestDate = addDays(today, -Math.min(MAX_PAUSE_BACKDATE_DAY_COUNT, countDaysBetween(goal.startDate, today)));
  const params = useLocalSearchParams<{ startDate?: string }>();
  const [startDate, setStartDate] = useState(
    () => listDates(earliestDate, today).find((date) => date === params.startDate) ?? today,
  );
  // A pause that opens with a past start date covers the days through yesterday.
  const [chosenDayCount, setChosenDayCount] = useState(countDaysBetween(startDate, today) || DEFAULT_DAY_COUNT);
  const [editedEnd, setEditedEnd] = useState<'from' | 'until'>('until');
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);

  const dayCount = clamp(chosenDayCount, 1, countDaysBetween(startDate, goal.targetDate) + 1);
  const endDate = addDays(startDate, dayCount - 1);
  const trainingBreak = [LONG_BREAK, SHORT_BREAK].find(({ minDayCount }) => dayCount >= minDayCount);

  function selectDate(date: CalendarDate): void {
    if (editedEnd === 'until') return setChosenDayCount(countDaysBetween(startDate, date) + 1);
    setStartDate(date);
    setEditedEnd('until');
  }

  return (
    <Screen
      header={<NavigationHeader title={t('pause.title')} />}
      footer={<Button label={t('preview.button')} onPress={() => setIsPreviewOpen(true)} />}
    >
      <FieldCard title={t('pause.reason')} hint={t('pause.subtitle')}>
        <ChipGroup
          isSingleChoice
          options={pauseReasonValues.map((value) => ({ value, label: t(`training:pauseReason.${value}`) }))}
          selectedValues={[reason]}
          onSelect={setReason}
        />
      </FieldCard>
      <FieldCard
        title={format.dateRange(startDate, endDate)}
        accessory={<Pill tone="recovery" label={t('pause.dayCount', { count: dayCount })} />}
      >
        <SegmentedControl
          label={t('pause.title')}
          options={[
            { value: 'from', label: t('pause.from') },
            { value: 'until', label: t('pause.until') },
          ]}
          value={editedEnd}
          onChange={setEditedEnd}
        />
        <DatePicker
          key={editedEnd}
          value={editedEnd === 'from' ? startDate : endDate}
          minDate={editedEnd === 'from' ? earliestDate : startDate}
          maxDate={goal.targetDate}
          range={{ startDate, endDate }}
          onChange={selectDate}
        />
      </FieldCard>
      {isPreviewOpen && (
        <PreviewSheet
          title={t('pause.confirmTitle', { dates: format.dateRange(startDate, endDate) })}
          message={t('pause.confirmMessage')}
          confirmLabel={t('pause.confirm')}
          command={pausePlan}
          input={{ startDate, endDate, reason }}
          onConfirmed={() => {
            showToast({ message: t('pause.saved') });
            navigateBack();
          }}
          onClose={() => setIsPreviewOpen(false)}
        >
          {trainingBreak && (
            <Notice icon="trending-down" tone="effort" message={t('pause.returnWeek', trainingBreak)} />
          )}
        </PreviewSheet>
      )}
    </Screen>
  );
}
