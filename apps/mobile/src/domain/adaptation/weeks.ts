import type { BaselineWeek } from '@/api/schema.gen';

import type { CalendarDate } from '../calendar';

/** Returns the week that holds `date`, or the nearest week for a date outside the plan. */
export function findWeek<Week extends BaselineWeek>(weeks: readonly Week[], date: CalendarDate): Week {
  let low = 0;
  let high = weeks.length - 1;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((weeks[middle] as Week).endDate < date) low = middle + 1;
    else high = middle;
  }
  const week = weeks[low];
  if (!week) throw new Error(`cannot find the week of date ${date}: weeks is empty`);
  return week;
}
