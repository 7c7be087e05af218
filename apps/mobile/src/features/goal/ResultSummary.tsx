import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BrandMark,
  Button,
  Card,
  Column,
  Divider,
  IconButton,
  ListCard,
  NavigationHeader,
  Notice,
  Screen,
  SectionHeader,
  StatisticRow,
  Text,
} from '@/components';
import { predictRaceSeconds, RACE_METERS } from '@/domain/plan/running/paces';
import { type Change, ChangeRow } from '@/features/plan/ChangeRow';
import { PhaseChart } from '@/features/plan/PhaseChart';
import { joinDetails, useTrainingText } from '@/features/training/trainingText';
import { useFormat } from '@/i18n/useFormat';
import { spacing } from '@/theme';

import type { GoalSummary } from './queries';

export function ResultSummary({ summary, onEdit }: { summary: GoalSummary; onEdit: () => void }): ReactElement {
  const { t } = useTranslation(['goal', 'plan']);
  const format = useFormat();
  const text = useTrainingText();
  const { plan, bodyWeight, longestRunSeconds, lifts } = summary;
  const { goal } = plan;
  const { race, result } = goal;
  const raceSeconds = result?.raceSeconds;

  function compare<Value>(
    label: string,
    values: { before: Value; after: Value } | null,
    describe: (value: Value) => string,
  ): Change[] {
    return values ? [{ label, before: describe(values.before), after: describe(values.after) }] : [];
  }

  const raceTimes =
    race?.recentResult && raceSeconds
      ? { before: predictRaceSeconds(race.recentResult, RACE_METERS[race.distance]), after: raceSeconds }
      : null;
  const changes = [
    ...compare(t('summary.predictedTime'), raceTimes, (seconds) => format.clock(seconds)),
    ...compare(t('summary.longestRun'), longestRunSeconds, (seconds) => format.minutes(seconds / 60)),
    ...lifts.flatMap((lift) => compare(text.exerciseName(lift.exerciseId), lift, (set) => text.loggedSet(set))),
    ...compare(t('summary.bodyWeight'), bodyWeight, (weight) => format.weight(weight)),
  ];

  return (
    <Screen
      header={
        <NavigationHeader
          title={t('summary.title')}
          action={<IconButton icon="create-outline" label={t('result.edit')} onPress={onEdit} />}
        />
      }
      footer={<Button label={t('plan:inactive.action')} onPress={() => router.push('/onboarding')} />}
    >
      <Card>
        <Column align="center" gap="sm" style={{ paddingVertical: spacing.md }}>
          <BrandMark height={56} />
          <Text role="heading" variant="heading" align="center">
            {t('summary.headline')}
          </Text>
          <Text color="secondary" align="center">
            {joinDetails(text.goal(goal), format.dateRange(goal.startDate, goal.targetDate))}
          </Text>
          {race && raceSeconds ? (
            <Column gap="none" align="center">
              <Text variant="title" color="training" isTabular>
                {format.clock(raceSeconds)}
              </Text>
              <Text variant="label" color="secondary">
                {format.pace((raceSeconds * 1000) / RACE_METERS[race.distance])}
              </Text>
            </Column>
          ) : null}
        </Column>
        <Divider />
        <StatisticRow
          statistics={[
            { label: t('summary.weeks'), value: format.number(plan.weeks.at(-1)?.week ?? 0) },
            { label: t('summary.sessions'), value: `${summary.doneSessionCount} / ${summary.plannedSessionCount}` },
            race
              ? { label: t('summary.hours'), value: format.number(summary.runSeconds / 3600, 1) }
              : { label: t('summary.sets'), value: format.number(summary.setCount) },
          ]}
        />
      </Card>
      <SectionHeader title={t('summary.comparison')} />
      {changes.length === 0 ? (
        <Notice tone="neutral" message={t('summary.noComparison')} />
      ) : (
        <ListCard testID="before-and-after">
          {changes.map((change) => (
            <ChangeRow key={change.label} {...change} />
          ))}
        </ListCard>
      )}
      {result?.note ? (
        <Notice icon="chatbox-ellipses" tone="recovery" title={t('result.note')} message={result.note} />
      ) : null}
      <Card>
        <PhaseChart goal={goal} phases={plan.baseline.phases} weeks={plan.weeks} />
      </Card>
    </Screen>
  );
}
