import type { BaselineWeek } from '@/api/schema.gen';

import { type CalendarDate, DAYS_PER_WEEK, getWeekday, listDates } from '../calendar';
import { sumBy } from '../collections';

export interface TrainingDay {
  date: CalendarDate;
  weekday: number;
}

export function listTrainingDays(week: BaselineWeek, weekdays: readonly number[]): TrainingDay[] {
  return listDates(week.startDate, week.endDate)
    .map((date) => ({ date, weekday: getWeekday(date) }))
    .filter(({ weekday }) => weekdays.includes(weekday));
}

/** Lists every choice of `size` items, each in the order of `items`. */
export function listCombinations(items: readonly number[], size: number): number[][] {
  if (size === 0) return [[]];
  return items.flatMap((item, index) =>
    listCombinations(items.slice(index + 1), size - 1).map((rest) => [item, ...rest]),
  );
}

/** Returns the days from each of the ascending `weekdays` to the next, the last one wrapping into the next week. */
export function listWeekdayGaps(weekdays: readonly number[]): number[] {
  return weekdays.map((weekday, index) => (weekdays[index + 1] ?? (weekdays[0] ?? 0) + DAYS_PER_WEEK) - weekday);
}

/** Returns the first of `options` whose weekdays are spread most evenly over the week. */
export function findMostEvenSpread(options: readonly number[][]): number[] {
  const sumSquaredGaps = (weekdays: number[]): number => sumBy(listWeekdayGaps(weekdays), (gap) => gap * gap);
  return options.reduce((best, option) => (sumSquaredGaps(option) < sumSquaredGaps(best) ? option : best));
}
