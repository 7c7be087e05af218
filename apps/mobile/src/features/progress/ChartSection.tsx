import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getExercise } from '@/catalog/exercises';
import {
  Card,
  Column,
  DividedList,
  Icon,
  LinkButton,
  ListCard,
  ListRow,
  Row,
  SectionHeader,
  SegmentedControl,
  Sheet,
  Text,
} from '@/components';
import { TrendChart } from '@/components/TrendChart';
import type { DatedValue, OneRepMaxSeries } from '@/domain/progress/trainingStatistics';
import { convertWeight, getMetersPerDistanceUnit } from '@/domain/units';
import { MetricValue } from '@/features/health/MetricValue';
import { BodyWeightSheet } from '@/features/nutrition/targets/BodyWeightSheet';
import type { Formatter } from '@/i18n/formatter';
import { useFormat } from '@/i18n/useFormat';
import type { Tone } from '@/theme';
import type { ProgressCharts } from './queries';

function convertKilogramPoints(format: Formatter, points: DatedValue[]): DatedValue[] {
  return points.map(({ date, value }) => ({
    date,
    value: convertWeight({ value, unit: 'kg' }, format.weightUnit).value,
  }));
}

function hasAnyValue(points: DatedValue[]): boolean {
  return points.some(({ value }) => value > 0);
}

interface ChartCardProps {
  title: string;
  tone: Tone;
  /** A line shows the change since its first point, and bars show the current week. */
  kind: 'line' | 'bar';
  /** In display units. */
  points: DatedValue[];
  unit: string;
  action?: ReactNode;
  children?: ReactNode;
}

function ChartCard({ title, tone, kind, points, unit, action, children }: ChartCardProps): ReactElement | null {
  const { t } = useTranslation('progress');
  const format = useFormat();
  const [first] = points;
  const last = points.at(-1);
  if (!first || !last) return null;

  const formatValue = (value: number): string => format.quantity(value, unit, value < 1000 ? 1 : 0);
  const difference = last.value - first.value;
  const changeText = t('charts.change', {
    change: `${difference < 0 ? '−' : '+'}${formatValue(Math.abs(difference))}`,
    date: format.inlineDate(first.date, 'short'),
  });
  const caption = kind === 'bar' ? t('charts.thisWeek') : changeText;
  return (
    <Card>
      <Column gap="xs">
        <Row justify="space-between" isWrapping>
          <Text role="heading" variant="label" color={tone}>
            {title}
          </Text>
          {action}
        </Row>
        <MetricValue text={formatValue(last.value)} />
        <Text variant="caption" color="secondary">
          {points.length > 1 ? caption : t('charts.onePoint')}
        </Text>
      </Column>
      {points.length > 1 && <TrendChart kind={kind} label={title} points={points} tone={tone} />}
      {children}
    </Card>
  );
}

function OneRepMaxCard({ seriesList }: { seriesList: OneRepMaxSeries[] }): ReactElement | null {
  const { t } = useTranslation('progress');
  const format = useFormat();
  const [chosenId, setChosenId] = useState<string | null>(null);
  const [isChoosing, setIsChoosing] = useState(false);
  const series = seriesList.find(({ exerciseId }) => exerciseId === chosenId) ?? seriesList[0];
  if (!series) return null;

  const getName = (exerciseId: string): string => format.text(getExercise(exerciseId).name);
  return (
    <ChartCard
      title={t('charts.oneRepMax')}
      tone="training"
      kind="line"
      points={convertKilogramPoints(format, series.points)}
      unit={format.weightUnit}
      action={<LinkButton label={getName(series.exerciseId)} icon="chevron-down" onPress={() => setIsChoosing(true)} />}
    >
      {isChoosing && (
        <Sheet title={t('charts.changeExercise')} onClose={() => setIsChoosing(false)}>
          <DividedList>
            {seriesList.map(({ exerciseId, points }) => (
              <ListRow
                key={exerciseId}
                title={getName(exerciseId)}
                value={format.weight({ value: points.at(-1)?.value ?? 0, unit: 'kg' }, 1)}
                trailing={
                  exerciseId === series.exerciseId ? <Icon name="checkmark" size={18} color="training" /> : undefined
                }
                onPress={() => {
                  setChosenId(exerciseId);
                  setIsChoosing(false);
                }}
              />
            ))}
          </DividedList>
        </Sheet>
      )}
    </ChartCard>
  );
}

function VolumeCard({ charts: { weeklySetCounts, weeklyLiftedKilograms } }: { charts: ProgressCharts }): ReactElement {
  const { t } = useTranslation('progress');
  const format = useFormat();
  const [measure, setMeasure] = useState<'sets' | 'lifted'>('sets');
  const series =
    measure === 'sets'
      ? { points: weeklySetCounts, unit: t('charts.setUnit', { count: weeklySetCounts.at(-1)?.value ?? 0 }) }
      : { points: convertKilogramPoints(format, weeklyLiftedKilograms), unit: format.weightUnit };
  return (
    <ChartCard title={t('charts.volume')} tone="recovery" kind="bar" {...series}>
      {hasAnyValue(weeklyLiftedKilograms) && (
        <SegmentedControl
          label={t('charts.volume')}
          options={(['sets', 'lifted'] as const).map((value) => ({ value, label: t(`charts.${value}`) }))}
          value={measure}
          onChange={setMeasure}
        />
      )}
    </ChartCard>
  );
}

export function ChartSection({ charts }: { charts: ProgressCharts }): ReactElement {
  const { t } = useTranslation('progress');
  const format = useFormat();
  const { oneRepMaxSeries, weeklySetCounts, weeklyRunMeters, bodyWeights } = charts;
  const [isLoggingWeight, setIsLoggingWeight] = useState(false);
  const hasTraining = oneRepMaxSeries.length > 0 || hasAnyValue([...weeklySetCounts, ...weeklyRunMeters]);
  return (
    <>
      <SectionHeader title={t('charts.title')} />
      {!hasTraining && (
        <ListCard>
          <ListRow icon="stats-chart" title={t('charts.empty.title')} subtitle={t('charts.empty.message')} />
        </ListCard>
      )}
      {hasAnyValue(weeklyRunMeters) && (
        <ChartCard
          title={t('charts.running')}
          tone="nutrition"
          kind="bar"
          points={weeklyRunMeters.map(({ date, value }) => ({
            date,
            value: value / getMetersPerDistanceUnit(format.units),
          }))}
          unit={format.distanceUnit}
        />
      )}
      <OneRepMaxCard seriesList={oneRepMaxSeries} />
      {hasAnyValue(weeklySetCounts) && <VolumeCard charts={charts} />}
      <ChartCard
        title={t('charts.bodyWeight')}
        tone="health"
        kind="line"
        points={bodyWeights.map(({ date, weight }) => ({
          date,
          value: convertWeight(weight, format.weightUnit).value,
        }))}
        unit={format.weightUnit}
        action={<LinkButton label={t('charts.logWeight')} icon="add" onPress={() => setIsLoggingWeight(true)} />}
      />
      {isLoggingWeight && (
        <BodyWeightSheet latestWeight={bodyWeights.at(-1)?.weight} onClose={() => setIsLoggingWeight(false)} />
      )}
    </>
  );
}
