import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { healthMetricValues, type HealthMetric } from '@/api/schema.gen';
import {
  Card,
  Column,
  IconTile,
  NavigationHeader,
  Pill,
  QueryView,
  Row,
  Screen,
  SegmentedControl,
  Text,
} from '@/components';
import { TrendChart } from '@/components/TrendChart';
import type { MetricSummary } from '@/domain/health/metricSummary';
import { getMetersPerDistanceUnit } from '@/domain/units';
import { NotFoundScreen } from '@/features/shell/NotFoundScreen';
import { useFormat } from '@/i18n/useFormat';
import { useLocalQuery } from '@/providers/useLocalQuery';
import { METRIC_STYLES } from './healthStyles';
import { useHealthText } from './healthText';
import { MetricValue } from './MetricValue';
import { loadMetricSummary, LONG_TREND_DAY_COUNT, SHORT_TREND_DAY_COUNT } from './queries';
import { TargetRangeCard } from './TargetRangeCard';

export function MetricDetailScreen(): ReactElement {
  const parameters = useLocalSearchParams<{ metric: string }>();
  const metric = healthMetricValues.find((value) => value === parameters.metric);
  return metric ? <MetricDetail metric={metric} /> : <NotFoundScreen />;
}

function MetricDetail({ metric }: { metric: HealthMetric }): ReactElement {
  const { t } = useTranslation('health');
  const query = useLocalQuery(['metricSummary', metric], (context) => loadMetricSummary(context, metric));
  return (
    <Screen header={<NavigationHeader title={t(`metrics.${metric}.name`)} />}>
      <QueryView query={query} skeletonHeights={[330, 110, 150]}>
        {(summary) => (
          <>
            <TrendCard summary={summary} />
            <AdviceCard summary={summary} />
            <TargetRangeCard summary={summary} />
            <Card>
              <Text role="heading" variant="bodyStrong">
                {t('detail.aboutTitle')}
              </Text>
              <Text color="secondary">{t(`metrics.${metric}.about`)}</Text>
            </Card>
            <Text variant="caption" color="secondary" align="center">
              {t('detail.disclaimer')}
            </Text>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function TrendCard({ summary }: { summary: MetricSummary }): ReactElement {
  const { t } = useTranslation('health');
  const format = useFormat();
  const text = useHealthText();
  const {
    metric,
    latestSample,
    status,
    trend,
    ranges: [range],
  } = summary;
  const [dayCount, setDayCount] = useState(metric === 'vo2max' ? LONG_TREND_DAY_COUNT : SHORT_TREND_DAY_COUNT);
  // The axis shows hours and kilometers or miles, where minutes and meters are stored.
  const divisors: Partial<Record<HealthMetric, number>> = {
    sleep_min: 60,
    distance_m: getMetersPerDistanceUnit(format.units),
  };
  const divisor = divisors[metric] ?? 1;
  const points = trend
    .slice(-dayCount)
    .map(({ date, value }) => ({ date, value: value === null ? null : value / divisor }));

  return (
    <Card>
      <Row justify="space-between" isWrapping>
        <Column gap="none">
          {latestSample && (
            <Text variant="caption" color="secondary">
              {format.date(latestSample.date, 'full')}
            </Text>
          )}
          {latestSample ? (
            <MetricValue text={text.value(metric, latestSample.value)} />
          ) : (
            <Text variant="heading">{t('noData')}</Text>
          )}
        </Column>
        {status !== 'no_data' && status !== 'no_range' && (
          <Pill label={t(`detail.status.${status}`)} tone={status === 'within' ? 'nutrition' : 'neutral'} />
        )}
      </Row>
      {points.some(({ value }) => value !== null) ? (
        <TrendChart
          kind="line"
          label={t('detail.chartLabel', { name: t(`metrics.${metric}.name`), count: dayCount })}
          points={points}
          tone={METRIC_STYLES[metric].tone}
          band={range && { minimum: range.minimum / divisor, maximum: range.maximum / divisor }}
        />
      ) : (
        <Text color="secondary">{t('detail.emptyChart')}</Text>
      )}
      {latestSample && (
        <SegmentedControl
          label={t('detail.period')}
          options={[SHORT_TREND_DAY_COUNT, LONG_TREND_DAY_COUNT].map((count) => ({
            value: count,
            label: t('detail.dayCount', { count }),
          }))}
          value={dayCount}
          onChange={setDayCount}
        />
      )}
    </Card>
  );
}

function AdviceCard({ summary }: { summary: MetricSummary }): ReactElement {
  const { t } = useTranslation('health');
  const text = useHealthText();
  return (
    <Card>
      <Row gap="md" align="flex-start">
        <IconTile name="bulb" tone={METRIC_STYLES[summary.metric].tone} />
        <Column gap="xs" isFlexible>
          <Text role="heading" variant="bodyStrong">
            {t('detail.adviceTitle')}
          </Text>
          <Text color="secondary">{text.advice(summary)}</Text>
        </Column>
      </Row>
    </Card>
  );
}
