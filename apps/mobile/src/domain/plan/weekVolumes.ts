import type { BaselineWeek, PlanContent } from '@/api/schema.gen';

import { sumBy } from '../collections';
import { countSets } from './sessionDuration';

export interface WeekWithVolume extends BaselineWeek {
  setCount: number;
  minutes: number;
  baselineSetCount: number;
  baselineMinutes: number;
}

/** Totals the weeks of a plan that has no adjustments yet. */
export function listBaselineVolumes({ weeks, sessions }: PlanContent): WeekWithVolume[] {
  return weeks.map((week) => {
    const weekSessions = sessions.filter(({ date }) => date >= week.startDate && date <= week.endDate);
    const setCount = sumBy(weekSessions, ({ exercises }) => countSets(exercises));
    const minutes = sumBy(weekSessions, ({ endurance }) => endurance?.minutes ?? 0);
    return { ...week, setCount, minutes, baselineSetCount: setCount, baselineMinutes: minutes };
  });
}
