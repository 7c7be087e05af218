import { Fragment, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Column, Divider, Notice, Row, Text, Touchable, type Pill } from '@/components';
import type { PlanSession, PlanView } from '@/domain/adaptation/planView';
import { LOW_READINESS_LIMIT } from '@/domain/readiness/readiness';
import { AdjustmentRow } from '@/features/adjustments/AdjustmentRow';
import { ExerciseThumbnail } from '@/features/library/ExerciseThumbnail';
import { openSession } from '@/features/plan/navigation';
import { loadPerformedSets } from '@/features/plan/queries';
import { keepPlannedSession } from '@/features/training/commands';
import { describePerformedSets } from '@/features/training/describePerformedSets';
import { useTrainingText } from '@/features/training/trainingText';
import { useFormat } from '@/i18n/useFormat';
import { useCommand } from '@/providers/useCommand';
import { useLocalQuery } from '@/providers/useLocalQuery';
import { spacing } from '@/theme';
import { CardOverline, EmergencyButton, NextSessionRow, StartButton } from './cardParts';
import { OpenSessionActions } from './OpenSessionActions';

interface SessionCardProps {
  kind: 'planned' | 'low_readiness' | 'in_progress' | 'finished';
  plan: PlanView;
  session: PlanSession;
}

function useStatusPill({ kind, session }: SessionCardProps): ComponentProps<typeof Pill> {
  const { t } = useTranslation('today');
  if (kind === 'low_readiness') return { label: t('status.lowReadiness'), tone: 'health', icon: 'battery-dead' };
  if (kind === 'in_progress') return { label: t('status.inProgress'), tone: 'training', icon: 'stopwatch' };
  if (kind === 'finished') return { label: t('status.done'), tone: 'nutrition', icon: 'checkmark-circle' };
  return session.adjustments.length > 0
    ? { label: t('status.adjusted'), tone: 'effort', icon: 'options' }
    : { label: t('status.asPlanned'), tone: 'nutrition', icon: 'checkmark' };
}

/** Describes what was done once the session has finished, and until then what is prescribed. */
function useSessionSummary({ kind, session: { id, prescription } }: SessionCardProps): string {
  const format = useFormat();
  const text = useTrainingText();
  const sessionIds = kind === 'finished' ? [id] : [];
  const query = useLocalQuery(['todayPerformedSets', sessionIds], (context) => loadPerformedSets(context, sessionIds));
  return kind === 'finished'
    ? describePerformedSets(format, prescription, query.data?.[id] ?? [])
    : text.sessionSummary(prescription);
}

function SessionActions({ kind, plan, session }: SessionCardProps): ReactElement {
  const { t } = useTranslation('today');
  const keepPlanned = useCommand(keepPlannedSession);
  switch (kind) {
    case 'planned':
      return (
        <Row isWrapping align="stretch">
          <StartButton session={session} label={t('startSession')} />
          <EmergencyButton />
        </Row>
      );
    case 'low_readiness':
      return (
        <Column gap="sm">
          <StartButton session={session} label={t('lowReadiness.start')} />
          <Button
            label={t('lowReadiness.keep')}
            variant="secondary"
            isLoading={keepPlanned.isRunning}
            onPress={() => keepPlanned.run(session.id)}
          />
        </Column>
      );
    case 'in_progress':
      return <OpenSessionActions session={session} />;
    case 'finished':
      return (
        <Column gap="none">
          <Text color="secondary" style={styles.finishedMessage}>
            {t('finished.message')}
          </Text>
          {plan.nextSession && <Divider />}
          <NextSessionRow session={plan.nextSession} />
          <Button label={t('viewSummary')} variant="secondary" onPress={() => openSession(session.id)} />
        </Column>
      );
  }
}

export function SessionCard(props: SessionCardProps): ReactElement {
  const { kind, plan, session } = props;
  const { t } = useTranslation('today');
  const text = useTrainingText();
  const { prescription } = session;
  const summary = useSessionSummary(props);
  const firstExerciseId = (prescription.endurance ?? prescription.exercises[0])?.exerciseId;
  return (
    <Card testID="today-card">
      <CardOverline plan={plan} status={useStatusPill(props)} />
      <Touchable onPress={() => openSession(session.id)} style={styles.summary}>
        <Column gap="none" isFlexible>
          <Text variant="heading">{text.sessionTitle(prescription)}</Text>
          <Text variant="caption" color="secondary">
            {summary}
          </Text>
        </Column>
        {firstExerciseId && <ExerciseThumbnail exerciseId={firstExerciseId} size={58} />}
      </Touchable>
      {kind === 'low_readiness' && (
        <Notice tone="health" icon="moon" message={t('lowReadiness.message', { limit: LOW_READINESS_LIMIT })} />
      )}
      <SessionActions {...props} />
      {kind === 'planned' && session.adjustments.length > 0 && (
        <View style={styles.reasons}>
          {session.adjustments.map((adjustment) => (
            <Fragment key={adjustment.id}>
              <Divider />
              <AdjustmentRow adjustment={adjustment} />
            </Fragment>
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  reasons: { marginBottom: -spacing.md },
  finishedMessage: { paddingBottom: spacing.md },
});
