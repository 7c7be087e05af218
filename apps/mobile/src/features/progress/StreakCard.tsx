import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Column, IconTile, MonthCalendar, Row, Text } from '@/components';
import type { CalendarDate } from '@/domain/calendar';
import { calculateTrainingStreak, type TrainingDays, type TrainingDayStatus } from '@/domain/progress/streak';
import { useFormat } from '@/i18n/useFormat';
import { useToday } from '@/services/useNow';
import { createStyles, lightTheme, radius, spacing } from '@/theme';

const LEGEND_STATUSES: TrainingDayStatus[] = ['trained', 'planned', 'missed', 'paused'];

function CalendarDay({ date, status }: { date: CalendarDate; status: TrainingDayStatus | undefined }): ReactElement {
  const { t } = useTranslation('progress');
  const format = useFormat();
  const styles = useStyles();
  const isToday = useToday() === date;
  return (
    <View
      accessible
      role="img"
      aria-label={`${format.date(date, 'long')}: ${t(`streak.days.${status ?? 'rest'}`)}`}
      style={styles.cell}
    >
      <View style={[styles.day, status && styles[status]]}>
        <Text
          variant={status || isToday ? 'label' : 'caption'}
          color={status === 'planned' || isToday ? 'primary' : 'secondary'}
          maxFontSizeMultiplier={1.2}
          style={[status === 'trained' && styles.trainedLabel, status === 'missed' && styles.missedLabel]}
        >
          {format.date(date, 'day')}
        </Text>
      </View>
      {isToday && <View style={styles.todayMarker} />}
    </View>
  );
}

export function StreakCard({ days }: { days: TrainingDays }): ReactElement {
  const { t } = useTranslation('progress');
  const styles = useStyles();
  const today = useToday();
  const { currentDates, longestLength } = calculateTrainingStreak(days);
  const dates = [today, ...days.keys()].sort();
  return (
    <Card testID="streak">
      <Row gap="md">
        <IconTile name="flame" tone="effort" size={48} />
        <Column gap="none" isFlexible>
          <Text role="heading" variant="heading">
            {currentDates.length === 0 ? t('streak.none') : t('streak.length', { count: currentDates.length })}
          </Text>
          <Text variant="caption" color="secondary">
            {longestLength === 0 ? t('streak.start') : t('streak.longest', { count: longestLength })}
          </Text>
        </Column>
      </Row>
      <MonthCalendar
        key={today}
        initialDate={today}
        minDate={dates[0] ?? today}
        maxDate={dates.at(-1) ?? today}
        renderDay={(date) => <CalendarDay date={date} status={days.get(date)} />}
      />
      <Row justify="center" gap="md" isWrapping aria-hidden>
        {LEGEND_STATUSES.map((status) => (
          <Row key={status} gap="xs">
            <View style={[styles.swatch, styles[status]]} />
            <Text variant="caption" color="secondary">
              {t(`streak.days.${status}`)}
            </Text>
          </Row>
        ))}
      </Row>
      <Text variant="caption" color="secondary" align="center">
        {t('streak.explanation')}
      </Text>
    </Card>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  cell: { height: 40, alignItems: 'center' },
  day: { width: 32, height: 32, borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
  swatch: { width: 14, height: 14, borderRadius: radius.pill },
  trained: { backgroundColor: tones.effort.solid },
  planned: { borderWidth: 1.5, borderColor: tones.training.text },
  missed: { borderWidth: 1.5, borderStyle: 'dashed', borderColor: tones.neutral.solid },
  paused: { borderRadius: spacing.xs, backgroundColor: colors.fill },
  // The orange fill is the same in both themes, so its label is too.
  trainedLabel: { color: lightTheme.colors.text },
  missedLabel: { textDecorationLine: 'line-through' },
  todayMarker: { width: 14, height: 3, marginTop: 2, borderRadius: radius.pill, backgroundColor: colors.text },
}));
