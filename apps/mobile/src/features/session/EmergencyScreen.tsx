import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EXERCISE_CATALOG } from '@/catalog/exercises';
import { Button, NavigationHeader, Notice, PageTitle, Screen, SegmentedControl } from '@/components';
import type { PlanView } from '@/domain/adaptation/planView';
import { EMERGENCY_MINUTES } from '@/domain/adaptation/thresholds';
import { buildEmergencyRoutine } from '@/domain/plan/emergencyRoutine';
import { FieldCard } from '@/features/onboarding/fields/FieldCard';
import { ActivePlanGate } from '@/features/plan/ActivePlanGate';
import { startEmergencyRoutine } from '@/features/training/commands';
import { useTrainingText } from '@/features/training/trainingText';
import { useFormat } from '@/i18n/useFormat';
import { useCommand } from '@/providers/useCommand';

import { ExerciseList } from './ExerciseList';

export function EmergencyScreen(): ReactElement {
  const { t } = useTranslation('training');
  return <ActivePlanGate title={t('title.emergency')}>{(plan) => <RoutinePreview plan={plan} />}</ActivePlanGate>;
}

function RoutinePreview({ plan }: { plan: PlanView }): ReactElement {
  const { t } = useTranslation(['plan', 'training']);
  const format = useFormat();
  const text = useTrainingText();
  const start = useCommand(startEmergencyRoutine);
  // It stays undefined until chosen, so that a routine that low readiness put in place keeps its own entry.
  const [chosenMinutes, setChosenMinutes] = useState<number>();
  const minutes = chosenMinutes ?? EMERGENCY_MINUTES.default;

  const restrictedAreas = plan.restrictions.map(({ area }) => area);
  const { experience } = plan.baseline.athlete;
  const startedRoutine = plan.todaySessions.find(({ log }) => log?.prescription.titleCode === 'emergency');
  const routine =
    startedRoutine?.prescription ??
    buildEmergencyRoutine({
      goalType: plan.goal.type,
      experience,
      restrictedAreas,
      minutes,
      catalog: EXERCISE_CATALOG,
    });
  const replaced = plan.todaySessions.find(
    ({ status, prescription }) => status === 'planned' && !prescription.event,
  )?.baseline;

  function renderAction(): ReactElement {
    if (startedRoutine?.status === 'emergency') {
      const params = { sessionId: startedRoutine.id };
      return (
        <Button
          label={t('emergency.review')}
          onPress={() => router.replace({ pathname: '/session/[sessionId]', params })}
        />
      );
    }
    return (
      <Button
        icon="play"
        label={t(startedRoutine ? 'session.resume' : 'emergency.start')}
        isLoading={start.isRunning}
        onPress={() =>
          start.run({ minutes: chosenMinutes }, ({ sessionId }) =>
            router.replace({ pathname: '/player/[sessionId]', params: { sessionId } }),
          )
        }
      />
    );
  }

  return (
    <Screen header={<NavigationHeader title={t('training:title.emergency')} />} footer={renderAction()}>
      <PageTitle title={t('emergency.title')} subtitle={t('emergency.subtitle')} />
      {!startedRoutine && (
        <FieldCard
          title={t('emergency.minutes')}
          hint={replaced ? t('emergency.replaces', { title: text.sessionTitle(replaced) }) : t('emergency.added')}
        >
          <SegmentedControl<number>
            label={t('emergency.minutes')}
            options={Object.values(EMERGENCY_MINUTES).map((value) => ({ value, label: format.minutes(value) }))}
            value={minutes}
            onChange={setChosenMinutes}
          />
        </FieldCard>
      )}
      {!startedRoutine && plan.inProgressSession && (
        <Notice icon="warning" tone="effort" message={t('emergency.closesSession')} />
      )}
      {restrictedAreas.length > 0 && (
        <Notice
          icon="bandage"
          tone="health"
          message={t('emergency.spares', {
            areas: format.list(restrictedAreas.map((area) => t(`training:bodyArea.${area}`).toLowerCase())),
          })}
        />
      )}
      <ExerciseList exercises={routine.exercises} />
    </Screen>
  );
}
