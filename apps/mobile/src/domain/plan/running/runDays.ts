import type { Experience } from '@/api/schema.gen';

import { findMostEvenSpread, listCombinations, listWeekdayGaps } from '../weekdays';

const ONE_QUALITY_MIN_DAYS = 3;
const TWO_QUALITY_MIN_DAYS = 5;

export interface RunDays {
  longWeekday: number;
  qualityWeekdays: number[];
  easyWeekdays: number[];
}

function countQualityDays(dayCount: number, experience: Experience): number {
  if (dayCount >= TWO_QUALITY_MIN_DAYS && experience === 'advanced') return 2;
  return dayCount >= ONE_QUALITY_MIN_DAYS ? 1 : 0;
}

/** Puts the long run as late in the week as possible, with no two hard days adjacent. `weekdays` is ascending. */
export function assignRunDays(weekdays: readonly number[], experience: Experience): RunDays {
  // Any three weekdays include two that are not adjacent, and any five include three.
  const options = listCombinations(weekdays, 1 + countQualityDays(weekdays.length, experience)).filter((option) =>
    listWeekdayGaps(option).every((gap) => gap > 1),
  );
  const longWeekday = Math.max(...options.flat());
  const hardWeekdays = findMostEvenSpread(options.filter((option) => option.includes(longWeekday)));
  return {
    longWeekday,
    qualityWeekdays: hardWeekdays.filter((weekday) => weekday !== longWeekday),
    easyWeekdays: weekdays.filter((weekday) => !hardWeekdays.includes(weekday)),
  };
}
