import { router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, ListRow, Pill, Row, Text } from '@/components';
import type { PlanSession, PlanView } from '@/domain/adaptation/planView';
import { openPlayer, openSession } from '@/features/plan/navigation';
import { startSession } from '@/features/training/commands';
import { joinDetails, useTrainingText } from '@/features/training/trainingText';
import { useFormat } from '@/i18n/useFormat';
import { useCommand } from '@/providers/useCommand';

/** The current week and phase, beside the day's status. */
export function CardOverline({ plan, status }: { plan: PlanView; status: ComponentProps<typeof Pill> }): ReactElement {
  const { t } = useTranslation('training');
  const text = useTrainingText();
  const { currentWeek, weeks } = plan;
  return (
    <Row justify="space-between" isWrapping>
      {currentWeek && (
        <Text variant="label" color="training">
          {joinDetails(text.week(currentWeek.week, weeks.at(-1)?.week), t(`phase.${currentWeek.phase}`))}
        </Text>
      )}
      <Pill {...status} />
    </Row>
  );
}

export function NextSessionRow({ session }: { session: PlanSession | null }): ReactElement | null {
  const { t } = useTranslation('today');
  const text = useTrainingText();
  const format = useFormat();
  if (!session) return null;
  return (
    <ListRow
      icon="calendar"
      title={text.sessionTitle(session.prescription)}
      subtitle={t('next', { date: format.inlineDate(session.date, 'full') })}
      onPress={() => openSession(session.id)}
    />
  );
}

/** Starts or resumes `session` and opens the player. */
export function StartButton({
  session,
  ...props
}: { session: PlanSession } & ComponentProps<typeof Button>): ReactElement {
  const start = useCommand(startSession);
  return (
    <Button
      icon="play"
      isLoading={start.isRunning}
      onPress={() => start.run(session.id, () => openPlayer(session.id))}
      style={styles.action}
      {...props}
    />
  );
}

export function EmergencyButton(): ReactElement {
  const { t } = useTranslation('today');
  return (
    <Button
      label={t('emergencyRoutine')}
      variant="secondary"
      isCompact
      onPress={() => router.push('/emergency')}
      style={styles.compactAction}
    />
  );
}

// Two actions share a row where their labels fit, and otherwise each takes a row.
const styles = StyleSheet.create({
  action: { flexGrow: 1 },
  compactAction: { flexGrow: 1, minHeight: 50 },
});
