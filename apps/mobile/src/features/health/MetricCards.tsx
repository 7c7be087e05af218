import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { HealthMetric } from '@/api/schema.gen';
import { Card, Column, Icon, Row, Text } from '@/components';
import type { MetricSummary, TrendPoint } from '@/domain/health/metricSummary';
import { useFormat } from '@/i18n/useFormat';
import { useToday } from '@/services/useNow';
import { spacing, useIsNarrowScreen, useTheme } from '@/theme';
import { METRIC_STYLES } from './healthStyles';
import { useHealthText } from './healthText';
import { MetricValue } from './MetricValue';

export function openMetric(metric: HealthMetric): void {
  router.push({ pathname: '/health/[metric]', params: { metric } });
}

interface TrendBarsProps {
  trend: TrendPoint[];
  color: string;
  isDetailed?: boolean;
}

/** One bar per day, with today's in color. A day without data is a dot, never a bar. */
function TrendBars({ trend, color, isDetailed }: TrendBarsProps): ReactElement {
  const { colors } = useTheme();
  const format = useFormat();
  const height = isDetailed ? 48 : 26;
  const values = trend.flatMap(({ value }) => value ?? []);
  // Bars from zero would all look alike for a metric such as the pulse.
  const origin = Math.min(...values) * 0.75;
  const span = Math.max(...values) - origin;
  return (
    <Row gap="xs" align="flex-end" aria-hidden>
      {trend.map(({ date, value }, index) => (
        <Column key={date} gap="xs" isFlexible>
          <View style={[styles.barSlot, { height }]}>
            {value === null ? (
              <View style={[styles.gap, { backgroundColor: colors.divider }]} />
            ) : (
              <View
                style={[
                  styles.bar,
                  {
                    height: (height * (value - origin)) / span,
                    backgroundColor: index === trend.length - 1 ? color : colors.fill,
                  },
                ]}
              />
            )}
          </View>
          {isDetailed && (
            <Text variant="captionStrong" color="secondary" align="center" maxFontSizeMultiplier={1.2}>
              {format.date(date, 'weekdayInitial')}
            </Text>
          )}
        </Column>
      ))}
    </Row>
  );
}

function MetricCard({ summary, isDetailed }: { summary: MetricSummary; isDetailed?: boolean }): ReactElement {
  const { t } = useTranslation('health');
  const { tones } = useTheme();
  const format = useFormat();
  const text = useHealthText();
  const today = useToday();
  const isNarrow = useIsNarrowScreen();
  const { metric, latestSample, trend, status } = summary;
  const { icon, tone } = METRIC_STYLES[metric];
  const hasStatusLabel = status !== 'no_data' && status !== 'no_range';
  const notes = [
    latestSample && latestSample.date !== today && format.date(latestSample.date, 'short'),
    isDetailed && hasStatusLabel && t(`detail.status.${status}`),
  ].filter(Boolean);
  return (
    <Card testID={`metric-${metric}`} onPress={() => openMetric(metric)} style={styles.card}>
      <Column gap="sm">
        <Row gap="xs" style={isNarrow && styles.narrowTitle}>
          <Icon name={icon} size={16} color={tone} />
          <Text variant="label" color={tone} isFlexible>
            {t(`metrics.${metric}.name`)}
          </Text>
        </Row>
        <Column gap="none">
          {latestSample ? (
            <MetricValue text={text.value(metric, latestSample.value)} />
          ) : (
            <Text variant="heading" color="secondary">
              {t('noData')}
            </Text>
          )}
          {notes.length > 0 && (
            <Text variant="caption" color="secondary">
              {notes.join(' · ')}
            </Text>
          )}
        </Column>
      </Column>
      <TrendBars trend={trend} color={tones[tone].solid} isDetailed={isDetailed} />
    </Card>
  );
}

/** The chosen metrics in two columns. `isDetailed` adds weekdays and each value's status. */
export function MetricCards({
  summaries,
  isDetailed,
}: {
  summaries: MetricSummary[];
  isDetailed?: boolean;
}): ReactElement {
  return (
    <Row gap="md" align="stretch" isWrapping>
      {summaries.map((summary) => (
        <MetricCard key={summary.metric} summary={summary} isDetailed={isDetailed} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexBasis: '40%', justifyContent: 'space-between', gap: spacing.sm },
  // Two lines, so that the values of both columns align when one title wraps.
  narrowTitle: { minHeight: 36 },
  barSlot: { justifyContent: 'flex-end' },
  bar: { minHeight: 3, borderRadius: 5 },
  gap: { alignSelf: 'center', width: 5, height: 5, borderRadius: 3 },
});
