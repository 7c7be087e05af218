import type { BaselineWeek, Phase, PhaseName } from '@/api/schema.gen';

import { addDays, type CalendarDate, countDaysBetween, DAYS_PER_WEEK, getWeekStart } from '../calendar';

export const MIN_PLAN_DAYS = 28;
export const MAX_PLAN_DAYS = 364;
export const PHASE_VOLUME_PERCENT: Readonly<Record<PhaseName, number>> = { base: 100, build: 110, peak: 95, taper: 60 };

const TWO_WEEK_TAPER_MIN_WEEKS = 8;
const PEAK_SHARE_PERCENT = 20;
const BUILD_SHARE_PERCENT = 40;

export interface PlanCalendar {
  phases: Phase[];
  weeks: BaselineWeek[];
}

export function countPlanWeeks(startDate: CalendarDate, targetDate: CalendarDate): number {
  return Math.round(countDaysBetween(startDate, targetDate) / DAYS_PER_WEEK);
}

/** Splits weeks 1 through `weekCount` into the four phases. */
export function splitPhases(weekCount: number): Phase[] {
  const taperWeekCount = weekCount < TWO_WEEK_TAPER_MIN_WEEKS ? 1 : 2;
  const peakEndWeek = weekCount - taperWeekCount;
  const buildEndWeek = peakEndWeek - Math.round((peakEndWeek * PEAK_SHARE_PERCENT) / 100);
  const baseEndWeek = buildEndWeek - Math.round((peakEndWeek * BUILD_SHARE_PERCENT) / 100);
  const createPhase = (name: PhaseName, startWeek: number, endWeek: number): Phase => ({
    name,
    startWeek,
    endWeek,
    volumeFactor: PHASE_VOLUME_PERCENT[name] / 100,
  });

  return [
    createPhase('base', 1, baseEndWeek),
    createPhase('build', baseEndWeek + 1, buildEndWeek),
    createPhase('peak', buildEndWeek + 1, peakEndWeek),
    createPhase('taper', peakEndWeek + 1, weekCount),
  ];
}

/** Counts Monday-to-Sunday weeks backward from the Sunday nearest `targetDate`. Earlier days become week 0. */
export function buildPlanCalendar(startDate: CalendarDate, targetDate: CalendarDate): PlanCalendar {
  const weekCount = countPlanWeeks(startDate, targetDate);
  const phases = splitPhases(weekCount);
  // A target from Monday to Wednesday extends the previous week, and three days earlier is always in the last week.
  const lastMonday = getWeekStart(addDays(targetDate, -3));

  const weeks: BaselineWeek[] = [];
  for (let week = 0; week <= weekCount; week += 1) {
    const monday = addDays(lastMonday, (week - weekCount) * DAYS_PER_WEEK);
    const endDate = week === weekCount ? targetDate : addDays(monday, DAYS_PER_WEEK - 1);
    if (endDate < startDate) continue;
    const phase = phases.find(({ endWeek }) => week <= endWeek)?.name ?? 'taper';
    weeks.push({ week, startDate: monday < startDate ? startDate : monday, endDate, phase });
  }
  return { phases, weeks };
}
