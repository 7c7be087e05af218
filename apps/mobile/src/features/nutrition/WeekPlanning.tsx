import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, EmptyState } from '@/components';
import { addDays, DAYS_PER_WEEK, type CalendarDate } from '@/domain/calendar';
import { useFormat } from '@/i18n/useFormat';
import { useCommand } from '@/providers/useCommand';
import { useToday } from '@/services/useNow';
import { showToast } from '@/store/toastStore';
import { regenerateMeals } from './commands';

/** The empty state of a current or future week without meals. */
export function UnplannedWeek({ weekStart }: { weekStart: CalendarDate }): ReactElement {
  const { t } = useTranslation('nutrition');
  const regenerate = useCommand(regenerateMeals);
  const label = t(weekStart > useToday() ? 'week.planNext' : 'week.plan');
  return (
    <EmptyState
      icon="restaurant"
      tone="nutrition"
      title={t('week.emptyTitle')}
      message={t('week.emptyMessage')}
      action={{ label, onPress: () => regenerate.run(weekStart) }}
    />
  );
}

/** Without `weekStart`, it regenerates every planned week. */
export function RegenerateSheet({
  weekStart,
  onClose,
}: {
  weekStart?: CalendarDate;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('nutrition');
  const format = useFormat();
  const regenerate = useCommand(regenerateMeals);
  const week = weekStart && format.dateRange(weekStart, addDays(weekStart, DAYS_PER_WEEK - 1));
  return (
    <ConfirmSheet
      title={week ? t('week.regenerateTitle', { week }) : t('week.regenerateAllTitle')}
      message={t('week.regenerateMessage')}
      confirmLabel={t('week.regenerateConfirm')}
      isLoading={regenerate.isRunning}
      onClose={onClose}
      onConfirm={() =>
        regenerate.run(weekStart, () => {
          showToast({ message: t('week.regenerated') });
          onClose();
        })
      }
    />
  );
}
