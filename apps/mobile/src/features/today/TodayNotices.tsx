import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Adjustment } from '@/api/schema.gen';
import { ListCard, ListRow, Notice } from '@/components';
import type { PlanView } from '@/domain/adaptation/planView';
import { XP_PER_CHECK_IN } from '@/domain/progress/level';
import { AdjustmentRow } from '@/features/adjustments/AdjustmentRow';
import { RestrictionNotice } from '@/features/training/RestrictionNotice';
import { useToday } from '@/services/useNow';
import { findUnratedSession } from './todayState';

/** What needs the user's attention besides today's session. */
export function TodayNotices({
  plan,
  latestChange,
}: {
  plan: PlanView;
  latestChange: Adjustment | null;
}): ReactElement {
  const { t } = useTranslation(['today', 'training']);
  const unratedSession = findUnratedSession(plan, useToday());
  return (
    <>
      {unratedSession && (
        <ListCard>
          <ListRow
            icon="clipboard"
            tone="recovery"
            title={t('checkIn.title')}
            subtitle={t('checkIn.subtitle', {
              session: t(`training:title.${unratedSession.prescription.titleCode}`),
              xp: XP_PER_CHECK_IN,
            })}
            onPress={() => router.push({ pathname: '/check-in/[sessionId]', params: { sessionId: unratedSession.id } })}
          />
        </ListCard>
      )}
      {latestChange && (
        <ListCard testID="latest-change">
          <AdjustmentRow adjustment={latestChange} />
        </ListCard>
      )}
      {plan.restrictions.map((restriction) => (
        <RestrictionNotice key={restriction.area} restriction={restriction} />
      ))}
      {plan.suggestion && (
        <Notice
          tone="effort"
          icon="calendar"
          message={t(`suggestion.${plan.suggestion}`)}
          action={{ label: t('suggestion.action'), onPress: () => router.push('/goal/edit') }}
        />
      )}
    </>
  );
}
