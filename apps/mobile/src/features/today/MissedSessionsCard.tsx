import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow } from '@/components';
import { listMoveDates } from '@/domain/adaptation/moveDates';
import type { PlanView } from '@/domain/adaptation/planView';
import { MAX_PAUSE_BACKDATE_DAY_COUNT } from '@/domain/adaptation/thresholds';
import { countDaysBetween } from '@/domain/calendar';
import { openSession } from '@/features/plan/navigation';
import { joinDetails, useTrainingText } from '@/features/training/trainingText';
import { useFormat } from '@/i18n/useFormat';
import { useToday } from '@/services/useNow';
import { listMissedSessions } from './todayState';

/** Offers a free day for one missed session, and a backdated pause for several. */
export function MissedSessionsCard({ plan }: { plan: PlanView }): ReactElement | null {
  const { t } = useTranslation('today');
  const format = useFormat();
  const text = useTrainingText();
  const today = useToday();
  const sessions = listMissedSessions(plan, today);
  const [first] = sessions;
  if (!first || countDaysBetween(first.date, today) > MAX_PAUSE_BACKDATE_DAY_COUNT) return null;

  if (sessions.length > 1) {
    return (
      <ListCard>
        <ListRow
          icon="pause"
          tone="effort"
          title={t('missed.severalTitle', { sessionCount: sessions.length })}
          subtitle={t('missed.severalMessage')}
          onPress={() => router.push({ pathname: '/pause', params: { startDate: first.date } })}
        />
      </ListCard>
    );
  }
  if (!listMoveDates(plan, first, today).includes(today)) return null;
  return (
    <ListCard>
      <ListRow
        icon="calendar"
        tone="effort"
        title={t('missed.title', { date: format.inlineDate(first.date, 'medium') })}
        subtitle={joinDetails(text.sessionTitle(first.prescription), t('missed.message'))}
        onPress={() => openSession(first.id)}
      />
    </ListCard>
  );
}
