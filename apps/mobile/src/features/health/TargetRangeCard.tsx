import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Column, Text } from '@/components';
import { clamp } from '@/domain/collections';
import type { MetricSummary } from '@/domain/health/metricSummary';
import { BASELINE_TOLERANCE_PERCENTS, type TargetRange } from '@/domain/health/targetRange';
import { MIN_BASELINE_DAY_COUNT } from '@/domain/readiness/baseline';
import { createStyles, radius } from '@/theme';
import { useHealthText } from './healthText';

const MARKER_SIZE = 18;

/** Draws `range` as the middle half of a track, with a marker at `value`. */
function RangeBar({ range, value }: { range: TargetRange; value: number | undefined }): ReactElement {
  const styles = useStyles();
  const markerPercent =
    value === undefined ? null : clamp(25 + (50 * (value - range.minimum)) / (range.maximum - range.minimum), 3, 97);
  return (
    <View aria-hidden style={styles.track}>
      <View style={styles.range} />
      {markerPercent !== null && <View style={[styles.marker, { left: `${markerPercent}%` }]} />}
    </View>
  );
}

export function TargetRangeCard({
  summary: { metric, ranges, latestSample },
}: {
  summary: MetricSummary;
}): ReactElement {
  const { t } = useTranslation('health');
  const text = useHealthText();
  return (
    <Card testID="target-range">
      <Text role="heading" variant="bodyStrong">
        {t('detail.rangeTitle')}
      </Text>
      {ranges.length === 0 && <Text color="secondary">{t('detail.noRange', { count: MIN_BASELINE_DAY_COUNT })}</Text>}
      {ranges.map((range, index) => (
        <Column key={range.basis} gap="sm">
          <Column gap="none">
            <Text variant="caption" color="secondary">
              {t(`detail.basis.${metric === 'sleep_min' ? 'age' : range.basis}`, {
                percent: BASELINE_TOLERANCE_PERCENTS[metric],
              })}
            </Text>
            <Text variant={index === 0 ? 'heading' : 'bodyStrong'}>{text.range(metric, range)}</Text>
          </Column>
          <RangeBar range={range} value={latestSample?.value} />
        </Column>
      ))}
      <Text variant="caption" color="secondary">
        {t(`metrics.${metric}.source`)}
      </Text>
    </Card>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  track: {
    height: 10,
    marginVertical: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.fill,
    justifyContent: 'center',
  },
  range: {
    height: 10,
    width: '50%',
    alignSelf: 'center',
    borderRadius: radius.pill,
    backgroundColor: tones.nutrition.solid,
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.card,
    backgroundColor: colors.text,
  },
}));
