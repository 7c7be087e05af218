import type { ReactElement } from 'react';

import { Column, Text } from '@/components';
import type { CalendarDate } from '@/domain/calendar';
import { useFormat } from '@/i18n/useFormat';

/** A weekday above its day of the month, at the start of a row. */
export function DayLabel({ date }: { date: CalendarDate }): ReactElement {
  const format = useFormat();
  return (
    <Column gap="none" align="center" style={{ minWidth: 34 }}>
      <Text variant="caption" color="secondary">
        {format.date(date, 'weekdayShort')}
      </Text>
      <Text variant="bodyStrong" isTabular>
        {format.date(date, 'day')}
      </Text>
    </Column>
  );
}
