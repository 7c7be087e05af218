import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { GoalSettings, Phase } from '@/api/schema.gen';
import { Column, Icon, Pill, playSelectionHaptic, Row, Text, Touchable } from '@/components';
import type { WeekWithVolume } from '@/domain/plan/weekVolumes';
import { joinDetails, useTrainingText } from '@/features/training/trainingText';
import { useFormat } from '@/i18n/useFormat';
import { chartColors, createStyles, spacing } from '@/theme';

const PLOT_HEIGHT = 104;
const MIN_BAR_HEIGHT = 4;
const MAX_BAR_WIDTH = 44;
const LABEL_SIZE = 22;
const MIN_LABELED_COLUMN_WIDTH = 18;
const SPARSE_LABEL_SPACING = 24;
const PAST_OPACITY = 0.45;

interface PhaseChartProps {
  goal: Pick<GoalSettings, 'type' | 'targetDate'>;
  phases: readonly Phase[];
  weeks: readonly WeekWithVolume[];
  /** Earlier weeks are dimmed. */
  currentWeek?: number;
  selectedWeek?: number;
  onSelectWeek?: (week: number) => void;
}

/** One bar per week in its phase's color. A reduced week is orange, under the outline of its baseline. */
export function PhaseChart({
  goal,
  phases,
  weeks,
  currentWeek = 0,
  selectedWeek,
  onSelectWeek,
}: PhaseChartProps): ReactElement {
  const { t } = useTranslation(['plan', 'training']);
  const format = useFormat();
  const text = useTrainingText();
  const styles = useStyles();
  const [width, setWidth] = useState(0);

  const isRace = goal.type === 'race';
  // Intro days without a training day have nothing to show.
  const bars = weeks
    .filter((week) => week.week > 0 || week.baselineSetCount + week.baselineMinutes > 0)
    .map((week) => ({
      ...week,
      value: isRace ? week.minutes : week.setCount,
      baselineValue: isRace ? week.baselineMinutes : week.baselineSetCount,
    }));
  const maxValue = Math.max(1, ...bars.flatMap(({ value, baselineValue }) => [value, baselineValue]));
  const toHeight = (value: number): number => Math.max(MIN_BAR_HEIGHT, (value / maxValue) * PLOT_HEIGHT);
  const columnWidth = width / bars.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, columnWidth * (columnWidth < 12 ? 0.72 : 0.82));
  const barShape = { width: barWidth, borderRadius: Math.min(7, barWidth / 2.5) };
  // With narrow columns, only every few weeks have a number, and none is drawn against the selected one.
  const isNarrow = columnWidth < MIN_LABELED_COLUMN_WIDTH;
  const labelStride = isNarrow ? Math.ceil(SPARSE_LABEL_SPACING / Math.max(1, columnWidth)) : 1;
  // The flag is wider than a narrow column, so it also clears the bar before the last.
  const flagOffset = isNarrow ? Math.max(0, toHeight(bars.at(-2)?.value ?? 0) - toHeight(bars.at(-1)?.value ?? 0)) : 0;
  const hasLabel = (week: number): boolean =>
    week % labelStride === 0 &&
    week > 0 &&
    (selectedWeek === undefined || Math.abs(week - selectedWeek) >= labelStride);
  const nextReducedWeek = bars.find(({ week, value, baselineValue }) => week >= currentWeek && value < baselineValue);
  const formatVolume = (value: number): string =>
    isRace ? format.minutes(value) : t('training:setCount', { count: value });

  return (
    <Column>
      <Row justify="space-between" align="flex-start" isWrapping>
        <Column gap="none">
          <Text role="heading" variant="bodyStrong">
            {t(isRace ? 'chart.minutes' : 'chart.sets')}
          </Text>
          <Text variant="caption" color="secondary">
            {t('chart.goalDate', { date: format.inlineDate(goal.targetDate, 'full') })}
          </Text>
        </Column>
        {nextReducedWeek && nextReducedWeek.week > 0 && (
          <Pill tone="effort" label={t('chart.adjusted', { week: text.week(nextReducedWeek.week) })} />
        )}
      </Row>

      <Row
        gap="none"
        align="flex-end"
        style={styles.plot}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {bars.map(({ week, phase, value, baselineValue }, index) => {
          const isReduced = value < baselineValue;
          const isSelected = week === selectedWeek;
          const amount = isReduced
            ? t('chart.reducedFrom', { amount: formatVolume(value), baseline: format.number(baselineValue) })
            : formatVolume(value);
          const label = joinDetails(text.week(week), t(`training:phase.${phase}`), amount);
          const content = (
            <>
              {index === bars.length - 1 && (
                <View style={{ marginBottom: flagOffset, marginLeft: isNarrow ? spacing.sm : 0 }}>
                  <Icon name="flag" size={15} />
                </View>
              )}
              <View
                style={[
                  styles.barStack,
                  { height: toHeight(Math.max(value, baselineValue)) },
                  week < currentWeek && !isSelected && { opacity: PAST_OPACITY },
                ]}
              >
                {isReduced && <View style={[styles.baselineOutline, barShape]} />}
                <View
                  style={[
                    barShape,
                    { height: toHeight(value), backgroundColor: chartColors[isReduced ? 'adjusted' : phase] },
                  ]}
                />
              </View>
              <View style={[styles.weekLabel, isSelected && styles.selectedWeekLabel]}>
                {(isSelected || hasLabel(week)) && (
                  <Text
                    variant="captionStrong"
                    color="secondary"
                    allowFontScaling={false}
                    style={isSelected && styles.selectedWeekText}
                  >
                    {week}
                  </Text>
                )}
              </View>
            </>
          );
          return onSelectWeek ? (
            <Touchable
              key={week}
              aria-label={label}
              style={styles.column}
              onPress={() => {
                playSelectionHaptic();
                onSelectWeek(week);
              }}
            >
              {content}
            </Touchable>
          ) : (
            <View key={week} accessible role="img" aria-label={label} style={styles.column}>
              {content}
            </View>
          );
        })}
      </Row>

      <Row justify="center" isWrapping style={styles.legend}>
        {phases.map(({ name, startWeek, endWeek }) => (
          <Row key={name} gap="xs">
            <View style={[styles.legendDot, { backgroundColor: chartColors[name] }]} />
            <Text variant="caption" color="secondary">
              {`${t(`training:phase.${name}`)} ${startWeek === endWeek ? startWeek : `${startWeek}–${endWeek}`}`}
            </Text>
          </Row>
        ))}
      </Row>
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  plot: { minHeight: PLOT_HEIGHT + LABEL_SIZE + spacing.md },
  column: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
  barStack: { justifyContent: 'flex-end' },
  baselineOutline: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: chartColors.adjusted,
  },
  weekLabel: {
    width: LABEL_SIZE,
    height: LABEL_SIZE,
    borderRadius: LABEL_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  selectedWeekLabel: { backgroundColor: colors.text },
  selectedWeekText: { color: colors.card },
  legend: { rowGap: spacing.xs },
  legendDot: { width: 8, height: 8, borderRadius: 4 },
}));
