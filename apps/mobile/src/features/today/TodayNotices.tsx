import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Adjustment } from '@/api/schema.gen';
import { ListCard, ListRow } from '@/components';
import type { PlanView } from '@/domain/adaptation/planView';
import { XP_PER_CHECK_IN } from '@/domain/progress/level';
import { AdjustmentRow } from '@/features/adjustments/AdjustmentRow';
import { openCheckIn } from '@/features/plan/navigation';
import { PlanNotices } from '@/features/plan/PlanNotices';
import { RestrictionNotice } from '@/features/training/RestrictionNotice';
import { useToday } from '@/services/useNow';
import { MissedSessionsCard } from './MissedSessionsCard';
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
  const today = useToday();
  const unratedSession = findUnratedSession(plan, today);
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
            onPress={() => openCheckIn(unratedSession.id)}
          />
        </ListCard>
      )}
      <MissedSessionsCard plan={plan} />
      {latestChange && (
        <ListCard testID="latest-change">
          <AdjustmentRow adjustment={latestChange} />
        </ListCard>
      )}
      {/* The main card already presents a pause and the goal date, which PlanNotices would repeat. */}
      {plan.currentPause || today >= plan.goal.targetDate ? (
        plan.restrictions.map((restriction) => <RestrictionNotice key={restriction.area} restriction={restriction} />)
      ) : (
        <PlanNotices plan={plan} />
      )}
    </>
  );
}
