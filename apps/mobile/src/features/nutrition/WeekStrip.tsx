import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Column, IconButton, playSelectionHaptic, Row, Text, Touchable } from '@/components';
import { addDays, DAYS_PER_WEEK, getWeekStart, listDates, type CalendarDate } from '@/domain/calendar';
import { useFormat } from '@/i18n/useFormat';
import { createStyles, radius, spacing } from '@/theme';

interface WeekStripProps {
  date: CalendarDate;
  today: CalendarDate;
  onChange: (date: CalendarDate) => void;
}

/** Chooses a date of any past week, this week or the next. */
export function WeekStrip({ date, today, onChange }: WeekStripProps): ReactElement {
  const { t } = useTranslation('nutrition');
  const format = useFormat();
  const styles = useStyles();
  const weekStart = getWeekStart(date);
  const weekEnd = addDays(weekStart, DAYS_PER_WEEK - 1);
  const isNextWeek = weekStart > today;
  const weekName =
    weekEnd < today ? format.dateRange(weekStart, weekEnd) : t(isNextWeek ? 'week.next' : 'week.current');

  function showWeek(nearestDate: CalendarDate): void {
    onChange(getWeekStart(nearestDate) === getWeekStart(today) ? today : nearestDate);
  }

  return (
    <Column gap="none">
      <Row style={styles.weekRow}>
        <IconButton
          icon="chevron-back"
          variant="text"
          label={t('week.previous')}
          onPress={() => showWeek(addDays(weekStart, -1))}
        />
        <Text variant="label" color="secondary" align="center" isFlexible>
          {weekName}
        </Text>
        <IconButton
          icon="chevron-forward"
          variant="text"
          label={t('week.following')}
          disabled={isNextWeek}
          onPress={() => showWeek(addDays(weekEnd, 1))}
        />
      </Row>
      <Row role="radiogroup" gap="none" style={styles.dayRow}>
        {listDates(weekStart, weekEnd).map((day) => {
          const isSelected = day === date;
          return (
            <Touchable
              key={day}
              role="radio"
              aria-checked={isSelected}
              aria-label={format.date(day, 'full')}
              onPress={() => {
                playSelectionHaptic();
                onChange(day);
              }}
              style={styles.dayButton}
            >
              <View style={[styles.day, isSelected && styles.selectedDay]}>
                <Text
                  variant="caption"
                  color="secondary"
                  maxFontSizeMultiplier={1.4}
                  style={isSelected && styles.selectedText}
                >
                  {format.date(day, 'weekdayInitial')}
                </Text>
                <Text
                  variant="bodyStrong"
                  color={day === today ? 'training' : 'primary'}
                  maxFontSizeMultiplier={1.4}
                  style={isSelected && styles.selectedText}
                >
                  {format.date(day, 'day')}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </Row>
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  weekRow: { marginTop: -spacing.md },
  dayRow: { marginHorizontal: -spacing.xs },
  dayButton: { flex: 1, paddingHorizontal: spacing.xs },
  day: { minHeight: 50, alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
  selectedDay: { backgroundColor: colors.text },
  selectedText: { color: colors.background },
}));
