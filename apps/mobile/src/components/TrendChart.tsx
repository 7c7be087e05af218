import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { BarChart, LineChart, type CartesianChartTheme } from 'react-native-chart-kit/v2';
import { toCalendarDate, toLocalInstant, type CalendarDate } from '@/domain/calendar';
import { useFormat } from '@/i18n/useFormat';
import { fonts, useTheme, type Tone } from '@/theme';

const HEIGHT = 180;
const MAX_DOTTED_POINT_COUNT = 31;

interface TrendChartProps {
  kind: 'line' | 'bar';
  /** Names the chart for screen readers. */
  label: string;
  /** In display units and in date order. A null value leaves a gap. */
  points: readonly { date: CalendarDate; value: number | null }[];
  tone: Tone;
  /** A range shaded behind a line. */
  band?: { minimum: number; maximum: number };
}

/** A chart of values over dates that fills its parent's width. */
export function TrendChart({ kind, label, points, tone, band }: TrendChartProps): ReactElement {
  const { colors, tones } = useTheme();
  const format = useFormat();
  const [width, setWidth] = useState(0);
  const theme: CartesianChartTheme = {
    background: colors.card,
    plotBackground: colors.card,
    grid: colors.divider,
    axis: colors.divider,
    text: colors.text,
    mutedText: colors.secondaryText,
    series: [tones[tone].solid],
    typography: { fontFamily: fonts.regular, axisLabelSize: 11 },
  };
  const sharedProps = {
    width,
    height: HEIGHT,
    theme,
    xKey: 'date',
    yKey: 'value',
    showHorizontalGridLines: true,
    accessibilityLabel: label,
    formatYLabel: (value: number) => format.number(value, 1),
  } as const;
  const values = [...points.flatMap(({ value }) => value ?? []), ...(band ? [band.minimum, band.maximum] : [])];
  const [minimum, maximum] = [Math.min(...values), Math.max(...values)];
  // The margin keeps a band distinct from the plot area, and small changes from filling it.
  const margin = Math.max((maximum - minimum) / 4, maximum / 100);

  return (
    <View
      testID="trend-chart"
      style={{ height: HEIGHT }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && kind === 'bar' && (
        <BarChart
          {...sharedProps}
          data={[...points]}
          barRadius={6}
          yTickCount={4}
          formatXLabel={(date) => format.date(String(date), 'short')}
        />
      )}
      {width > 0 && kind === 'line' && (
        <LineChart
          {...sharedProps}
          // Date objects select a time scale, which spaces irregular entries correctly.
          data={points.map(({ date, value }) => ({ date: toLocalInstant(date), value }))}
          formatXLabel={(instant) => format.date(toCalendarDate(new Date(instant)), 'short')}
          yDomain={{ min: Math.max(0, minimum - margin), max: maximum + margin, nice: true }}
          referenceBands={band && [{ y1: band.minimum, y2: band.maximum, color: tones.nutrition.solid, opacity: 0.14 }]}
          curve="monotone"
          area={!band}
          connectNulls={false}
          showDots={points.length <= MAX_DOTTED_POINT_COUNT}
          labelStrategy="skip"
          labelMinGap={16}
        />
      )}
    </View>
  );
}
