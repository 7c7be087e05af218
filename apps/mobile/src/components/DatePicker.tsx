import { createContext, use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';
import { addDays, DAYS_PER_WEEK, getWeekStart, listDates, type CalendarDate } from '@/domain/calendar';
import { useFormat } from '@/i18n/useFormat';
import { createStyles, MIN_TOUCH_SIZE, radius } from '@/theme';
import { IconButton } from './Button';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

interface MonthCalendarProps {
  /** The month of this date is shown. */
  initialDate: CalendarDate;
  minDate: CalendarDate;
  maxDate: CalendarDate;
  renderDay: (date: CalendarDate) => ReactElement;
}

// The library memoizes its header and days, so their props reach them through a context.
const CalendarContext = createContext<MonthCalendarProps | null>(null);

/** A month grid from Monday to Sunday, with arrows for the months from `minDate` to `maxDate`. */
export function MonthCalendar(props: MonthCalendarProps): ReactElement {
  return (
    <CalendarContext value={props}>
      <Calendar
        initialDate={props.initialDate}
        firstDay={1}
        hideExtraDays
        customHeader={MonthHeader}
        dayComponent={DayCell}
        theme={CALENDAR_THEME}
        style={{ paddingLeft: 0, paddingRight: 0 }}
      />
    </CalendarContext>
  );
}

interface MonthHeaderProps {
  month: { toString(pattern: string): string };
  addMonth: (monthCount: number) => void;
}

function MonthHeader({ month, addMonth }: MonthHeaderProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const calendar = use(CalendarContext);
  const yearMonth = month.toString('yyyy-MM');
  const monday = getWeekStart(`${yearMonth}-01`);
  return (
    <Column gap="xs">
      <Row>
        <Text role="heading" variant="bodyStrong" isFlexible>
          {format.date(`${yearMonth}-01`, 'monthYear')}
        </Text>
        <IconButton
          icon="chevron-back"
          variant="secondary"
          label={t('previousMonth')}
          disabled={calendar?.minDate.startsWith(yearMonth)}
          onPress={() => addMonth(-1)}
        />
        <IconButton
          icon="chevron-forward"
          variant="secondary"
          label={t('nextMonth')}
          disabled={calendar?.maxDate.startsWith(yearMonth)}
          onPress={() => addMonth(1)}
        />
      </Row>
      <Row gap="none" aria-hidden style={styles.weekdayRow}>
        {listDates(monday, addDays(monday, DAYS_PER_WEEK - 1)).map((date) => (
          <Text key={date} variant="captionStrong" color="secondary" align="center" isFlexible>
            {format.date(date, 'weekdayInitial')}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

function DayCell({ date }: { date?: DateData }): ReactElement {
  const calendar = use(CalendarContext);
  return <View style={useStyles().cell}>{date && calendar?.renderDay(date.dateString)}</View>;
}

interface DatePickerProps extends Pick<MonthCalendarProps, 'minDate' | 'maxDate'> {
  value: CalendarDate | undefined;
  /** Tints the days of the period that `value` starts or ends. */
  range?: { startDate: CalendarDate; endDate: CalendarDate };
  onChange: (date: CalendarDate) => void;
}

export function DatePicker({ value, range, minDate, maxDate, onChange }: DatePickerProps): ReactElement {
  const format = useFormat();
  const styles = useStyles();
  return (
    <MonthCalendar
      initialDate={value ?? minDate}
      minDate={minDate}
      maxDate={maxDate}
      renderDay={(date) => (
        <Touchable
          role="radio"
          aria-checked={date === value}
          aria-label={format.date(date, 'full')}
          testID={`date-${date}`}
          disabled={date < minDate || date > maxDate}
          onPress={() => onChange(date)}
          style={[
            styles.day,
            range && date >= range.startDate && date <= range.endDate && styles.rangeDay,
            date === value && styles.selectedDay,
          ]}
        >
          <Text
            variant={date === value ? 'bodyStrong' : 'body'}
            color={date === value ? 'onPrimary' : 'primary'}
            maxFontSizeMultiplier={1.4}
            isTabular
          >
            {format.date(date, 'day')}
          </Text>
        </Touchable>
      )}
    />
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  weekdayRow: { height: 28 },
  cell: { width: '100%', height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  day: {
    width: '100%',
    maxWidth: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radius.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  rangeDay: { backgroundColor: tones.training.tint },
  selectedDay: { backgroundColor: colors.primary },
}));
