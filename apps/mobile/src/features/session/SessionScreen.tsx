import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Column,
  EmptyState,
  ListCard,
  NavigationHeader,
  PageTitle,
  Pill,
  QueryView,
  Row,
  Screen,
  SectionHeader,
} from '@/components';
import type { PlanView } from '@/domain/adaptation/planView';
import { isPerformedSet } from '@/domain/adaptation/TrainingHistory';
import { AdjustmentRow } from '@/features/adjustments/AdjustmentRow';
import { EventGuidance } from '@/features/goal/EventGuidance';
import { openPlayer } from '@/features/plan/navigation';
import { SessionStatusPill } from '@/features/plan/SessionStatusPill';
import { describePerformedSets } from '@/features/training/describePerformedSets';
import { usePlan, useSession } from '@/features/training/hooks';
import type { SessionDetail } from '@/features/training/queries';
import { joinDetails, useTrainingText } from '@/features/training/trainingText';
import { useFormat } from '@/i18n/useFormat';
import { useToday } from '@/services/useNow';

import { LoggedContent } from './LoggedContent';
import { PlannedContent } from './PlannedContent';
import { SessionActions } from './SessionActions';

export function SessionScreen(): ReactElement {
  const { t } = useTranslation('plan');
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  const sessionQuery = useSession(sessionId);
  const planQuery = usePlan();

  if (sessionQuery.data && planQuery.data) return <SessionOverview detail={sessionQuery.data} plan={planQuery.data} />;
  return (
    <Screen header={<NavigationHeader title={t('title')} />}>
      <QueryView<unknown> query={planQuery.isSuccess ? sessionQuery : planQuery}>
        {() => (
          <EmptyState
            icon="calendar-outline"
            title={t('session.notFoundTitle')}
            message={t('session.notFoundMessage')}
            action={{ label: t('session.openPlan'), onPress: () => router.dismissTo('/plan') }}
          />
        )}
      </QueryView>
    </Screen>
  );
}

function SessionOverview({ detail, plan }: { detail: SessionDetail; plan: PlanView }): ReactElement {
  const { t } = useTranslation(['plan', 'training']);
  const format = useFormat();
  const text = useTrainingText();
  const today = useToday();
  const { session } = detail;
  const { prescription, status, log } = session;
  const isInCurrentPlan = plan.sessions.some(({ id }) => id === session.id);
  const isEditable = isInCurrentPlan && plan.goal.status === 'active';

  const summary = log?.finishedAt
    ? describePerformedSets(format, prescription, detail.sets.filter(isPerformedSet))
    : text.sessionSummary(prescription);

  function renderFooter(): ReactNode {
    if (prescription.event) {
      const label = t(isEditable ? 'goalReached.action' : 'goalCompleted.action');
      return (
        isInCurrentPlan && today >= session.date && <Button label={label} onPress={() => router.push('/goal/result')} />
      );
    }
    if (!isEditable) return null;
    if (status === 'in_progress')
      return <Button icon="play" label={t('session.resume')} onPress={() => openPlayer(session.id)} />;
    return ['planned', 'missed', 'skipped'].includes(status) && <SessionActions plan={plan} session={session} />;
  }

  function renderContent(): ReactElement {
    if (prescription.event) return <EventGuidance event={prescription.event} plan={plan} />;
    return log?.finishedAt ? (
      <LoggedContent detail={detail} isEditable={isEditable} />
    ) : (
      <PlannedContent session={session} />
    );
  }

  return (
    <Screen
      header={
        <NavigationHeader
          title={format.date(session.date, 'full')}
          subtitle={joinDetails(text.week(session.week), t(`training:phase.${session.phase}`))}
        />
      }
      footer={renderFooter()}
    >
      <Column gap="sm">
        <PageTitle title={text.sessionTitle(prescription)} subtitle={summary} />
        <Row isWrapping>
          <SessionStatusPill session={session} />
          {session.date !== session.originalDate && (
            <Pill label={t('session.movedFrom', { date: format.inlineDate(session.originalDate, 'medium') })} />
          )}
        </Row>
      </Column>
      {renderContent()}
      {session.adjustments.length > 0 && (
        <>
          <SectionHeader title={t('session.changes')} />
          <ListCard>
            {session.adjustments.map((adjustment) => (
              <AdjustmentRow key={adjustment.id} adjustment={adjustment} />
            ))}
          </ListCard>
        </>
      )}
    </Screen>
  );
}
