import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { GoalEvent, RaceDistance } from '@/api/schema.gen';
import { getExercise } from '@/catalog/exercises';
import { Card, ListCard, ListRow, Notice, SectionHeader, StatisticRow, Text } from '@/components';
import type { PlanView } from '@/domain/adaptation/planView';
import { planAttempts } from '@/domain/plan/goalEvent';
import { predictRaceSeconds, RACE_METERS } from '@/domain/plan/running/paces';
import { ExerciseRow } from '@/features/session/ExerciseList';
import { joinDetails, useTrainingText } from '@/features/training/trainingText';
import { useFormat } from '@/i18n/useFormat';

/** The parts of a race, each with its pace as a percentage of the average. */
const RACE_SEGMENTS = [
  { key: 'opening', icon: 'leaf', tone: 'nutrition', pacePercent: 102 },
  { key: 'middle', icon: 'pulse', tone: 'training', pacePercent: 100 },
  { key: 'finish', icon: 'flag', tone: 'health', pacePercent: 98 },
] as const;
const LONG_DISTANCES: readonly RaceDistance[] = ['half_marathon', 'marathon'];

/** Pacing for a race, or attempts for a strength test. */
export function EventGuidance({ event, plan }: { event: GoalEvent; plan: PlanView }): ReactElement {
  return event.raceDistance ? (
    <RaceGuidance distance={event.raceDistance} pace={event.paceSecondsPerKm} plan={plan} />
  ) : (
    <TestGuidance exerciseIds={event.exerciseIds} plan={plan} />
  );
}

function RaceGuidance({
  distance,
  pace,
  plan,
}: {
  distance: RaceDistance;
  pace?: number;
  plan: PlanView;
}): ReactElement {
  const { t } = useTranslation('goal');
  const format = useFormat();
  const recentResult = plan.goal.race?.recentResult;
  return (
    <>
      {pace && recentResult ? (
        <Card>
          <StatisticRow
            statistics={[
              {
                label: t('event.predictedTime'),
                value: format.clock(predictRaceSeconds(recentResult, RACE_METERS[distance])),
              },
              { label: t('event.averagePace'), value: format.pace(pace) },
            ]}
          />
          <Text variant="caption" color="secondary">
            {t('event.predictionNote')}
          </Text>
        </Card>
      ) : null}
      <SectionHeader title={t('event.pacing')} />
      <ListCard>
        {RACE_SEGMENTS.map(({ key, icon, tone, pacePercent }) => (
          <ListRow
            key={key}
            icon={icon}
            tone={tone}
            title={joinDetails(t(`event.${key}.title`), pace ? format.pace((pace * pacePercent) / 100) : null)}
            subtitle={t(`event.${key}.message`)}
          />
        ))}
      </ListCard>
      <Notice
        title={t('event.advice')}
        message={t(LONG_DISTANCES.includes(distance) ? 'event.longRaceAdvice' : 'event.shortRaceAdvice')}
      />
    </>
  );
}

function TestGuidance({ exerciseIds, plan }: { exerciseIds: readonly string[]; plan: PlanView }): ReactElement {
  const { t } = useTranslation('goal');
  const format = useFormat();
  const text = useTrainingText();
  const { experience } = plan.baseline.athlete;
  return (
    <>
      <SectionHeader title={t('event.attempts')} />
      <ListCard>
        {exerciseIds.map((exerciseId) => {
          const attempts = planAttempts(
            getExercise(exerciseId),
            plan.workingLoads.get(exerciseId),
            experience,
            format.weightUnit,
          );
          const detail = joinDetails(...attempts.map((attempt) => text.loggedSet(attempt))) || t('event.maxReps');
          return <ExerciseRow key={exerciseId} exerciseId={exerciseId} detail={detail} />;
        })}
      </ListCard>
      <Notice title={t('event.advice')} message={`${t('event.testAdvice')} ${t('event.attemptsNote')}`} />
    </>
  );
}
