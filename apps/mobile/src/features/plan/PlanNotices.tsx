import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Pause } from '@/api/schema.gen';
import { Button, Card, ListRow, Notice, Row } from '@/components';
import type { PlanView } from '@/domain/adaptation/planView';
import { endPause } from '@/features/training/commands';
import { RestrictionNotice } from '@/features/training/RestrictionNotice';
import { useFormat } from '@/i18n/useFormat';
import { useToday } from '@/services/useNow';
import { showToast } from '@/store/toastStore';

import { openSession } from './navigation';
import { PreviewSheet } from './PreviewSheet';

/** What needs attention today: the goal date, restrictions, a pause, or the offer of a pause or a later date. */
export function PlanNotices({ plan }: { plan: PlanView }): ReactElement {
  const today = useToday();
  const { goal, restrictions, pauses, suggestion } = plan;
  const isCompleted = goal.status !== 'active';
  const eventId = plan.todaySessions.find(({ prescription }) => prescription.event)?.id;
  if (isCompleted || today >= goal.targetDate) return <GoalDateCard isCompleted={isCompleted} eventId={eventId} />;

  const pause = pauses.find(({ endDate }) => endDate >= today);
  return (
    <>
      {restrictions.map((restriction) => (
        <RestrictionNotice key={restriction.area} restriction={restriction} />
      ))}
      {pause && <PauseNotice pause={pause} />}
      {suggestion && !pause && <SuggestionCard suggestion={suggestion} />}
    </>
  );
}

function GoalDateCard({ isCompleted, eventId }: { isCompleted: boolean; eventId?: string }): ReactElement {
  const { t } = useTranslation('plan');
  const key = isCompleted ? 'goalCompleted' : 'goalReached';
  return (
    <Card>
      <ListRow
        icon={isCompleted ? 'trophy' : 'flag'}
        tone="nutrition"
        title={t(`${key}.title`)}
        subtitle={t(`${key}.message`)}
      />
      {isCompleted && <Button label={t('inactive.action')} onPress={() => router.push('/onboarding')} />}
      <Button
        label={t(`${key}.action`)}
        variant={isCompleted ? 'secondary' : 'primary'}
        onPress={() => router.push('/goal/result')}
      />
      {!isCompleted && eventId && (
        <Button label={t('goalReached.guidance')} variant="secondary" onPress={() => openSession(eventId)} />
      )}
    </Card>
  );
}

function PauseNotice({ pause }: { pause: Pause }): ReactElement {
  const { t } = useTranslation('plan');
  const format = useFormat();
  const hasStarted = pause.date <= useToday();
  const [isEnding, setIsEnding] = useState(false);
  return (
    <>
      <Notice
        icon="pause-circle"
        tone="recovery"
        title={
          hasStarted
            ? t('pause.activeTitle', { date: format.inlineDate(pause.endDate, 'full') })
            : t('pause.upcomingTitle', { dates: format.dateRange(pause.date, pause.endDate) })
        }
        message={t('pause.activeMessage')}
        action={{ label: t(hasStarted ? 'pause.end' : 'pause.cancel'), onPress: () => setIsEnding(true) }}
      />
      {isEnding && (
        <PreviewSheet
          title={t('pause.endTitle')}
          message={t('pause.endMessage')}
          confirmLabel={t('pause.endConfirm')}
          command={endPause}
          input={pause.id}
          onConfirmed={() => showToast({ message: t('pause.ended') })}
          onClose={() => setIsEnding(false)}
        />
      )}
    </>
  );
}

/** Offers a later date after a long break, and also a pause after two reduced weeks. */
function SuggestionCard({ suggestion }: { suggestion: NonNullable<PlanView['suggestion']> }): ReactElement {
  const { t } = useTranslation('plan');
  const buttonProps = { variant: 'secondary', isCompact: true, style: { flexGrow: 1 } } as const;
  return (
    <Card>
      <ListRow
        icon="calendar"
        tone="effort"
        title={t(`suggestion.${suggestion}.title`)}
        subtitle={t(`suggestion.${suggestion}.message`)}
      />
      <Row isWrapping>
        {suggestion === 'pause_or_later_date' && (
          <Button {...buttonProps} label={t('suggestion.pause')} onPress={() => router.push('/pause')} />
        )}
        <Button
          {...buttonProps}
          label={t('suggestion.laterDate')}
          onPress={() => router.push({ pathname: '/goal/edit', params: { offer: 'later_date' } })}
        />
      </Row>
    </Card>
  );
}
