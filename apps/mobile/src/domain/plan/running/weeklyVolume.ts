import type { BaselineWeek, RaceDetails } from '@/api/schema.gen';

import { clamp, sumBy } from '../../collections';
import { PHASE_VOLUME_PERCENT } from '../planCalendar';

const MAX_WEEKLY_GROWTH_PERCENT = 110;
const MAX_LONG_RUN_GROWTH_MINUTES = 10;
const RECOVERY_WEEK_INTERVAL = 4;
const RECOVERY_WEEK_PERCENT = 80;
const FIRST_RUN_MINUTES = 15;
const FIRST_LONG_RUN_MINUTES = 20;
const MIN_RUN_MINUTES = 10;
/** The long run's usual largest share of a week, by the number of other runs. */
const MAX_LONG_RUN_PERCENTS = [100, 70, 60, 55, 50, 45];
const MAX_SHORT_RUN_PERCENT_OF_LONG = 85;
// After the base phase, a quality run needs more time than an easy one to hold its warm-up and repeats.
const QUALITY_RUN_WEIGHT = 1.5;
const PEAK_SHORT_RUN = { percentOfLong: 50, minMinutes: 30, maxMinutes: 75 };
// A long peak phase alternates its longest runs with shorter ones.
const STEP_BACK = { minPeakWeeks: 4, minLongRunMinutes: 90, percent: 75 };
const LAST_LONG_RUN_PERCENT = 40;

interface VolumeLimits {
  race: RaceDetails;
  targetLongRunMinutes: number;
  qualityRunCount: number;
  /** The time available for each run other than the long one, quality runs first. */
  shortRunLimits: readonly number[];
}

/** The runs of a Monday-to-Sunday week, also when the plan's week has more or fewer days. */
export interface WeekVolume {
  week: BaselineWeek;
  longRunMinutes: number;
  /** In the order of `shortRunLimits`. */
  shortRunMinutes: number[];
}

const takePercent = (value: number, percent: number): number => Math.floor((value * percent) / 100);
const sumMinutes = (minutes: readonly number[]): number => sumBy(minutes, (value) => value);

/** Shares `totalMinutes` by weight, and passes what a run's limit refuses on to the other runs. */
function shareMinutes(totalMinutes: number, runs: readonly { limit: number; weight: number }[]): number[] {
  const shares = runs.map((run) => ({ ...run, minutes: 0 }));
  let remainingMinutes = totalMinutes;
  let remainingWeight = sumBy(runs, ({ weight }) => weight);
  for (const share of [...shares].sort((first, second) => first.limit / first.weight - second.limit / second.weight)) {
    const weightedMinutes = Math.floor((remainingMinutes * share.weight) / remainingWeight);
    share.minutes = Math.min(share.limit, Math.max(MIN_RUN_MINUTES, weightedMinutes));
    remainingMinutes -= share.minutes;
    remainingWeight -= share.weight;
  }
  return shares.map(({ minutes }) => minutes);
}

function splitWeek(week: BaselineWeek, totalMinutes: number, longLimit: number, limits: VolumeLimits): WeekVolume {
  const { shortRunLimits, qualityRunCount } = limits;
  const usualShare = takePercent(totalMinutes, MAX_LONG_RUN_PERCENTS[shortRunLimits.length] ?? 100);
  const longRunMinutes = Math.min(
    longLimit,
    // The long run also takes the minutes that the session length denies the other runs.
    Math.max(usualShare, totalMinutes - sumMinutes(shortRunLimits)),
    Math.max(MIN_RUN_MINUTES, totalMinutes - shortRunLimits.length * MIN_RUN_MINUTES),
  );
  const shortLimit = Math.max(MIN_RUN_MINUTES, takePercent(longRunMinutes, MAX_SHORT_RUN_PERCENT_OF_LONG));
  const shortRunTotal = totalMinutes - longRunMinutes;
  const hasLongWorkouts = week.phase !== 'base' && shortRunTotal >= shortRunLimits.length * FIRST_RUN_MINUTES;
  const shortRuns = shortRunLimits.map((limit, index) => ({
    limit: Math.min(limit, shortLimit),
    weight: hasLongWorkouts && index < qualityRunCount ? QUALITY_RUN_WEIGHT : 1,
  }));
  return { week, longRunMinutes, shortRunMinutes: shareMinutes(shortRunTotal, shortRuns) };
}

/** Returns the first week's long run and total: what the runner does now, or the least that is worth doing. */
function findStartingVolume({ race, targetLongRunMinutes, shortRunLimits }: VolumeLimits): [number, number] {
  const minShortMinutes = shortRunLimits.length * FIRST_RUN_MINUTES;
  const currentLongRun = Math.min(race.longestRunMinutes, race.weeklyMinutes - minShortMinutes);
  const longRun = clamp(currentLongRun, FIRST_LONG_RUN_MINUTES, targetLongRunMinutes);
  return [
    longRun,
    Math.max(longRun + minShortMinutes, Math.min(race.weeklyMinutes, longRun + sumMinutes(shortRunLimits))),
  ];
}

/** Returns the minutes of the week that holds the longest run. */
function calculatePeakMinutes({ targetLongRunMinutes, shortRunLimits }: VolumeLimits): number {
  const { percentOfLong, minMinutes, maxMinutes } = PEAK_SHORT_RUN;
  const shortRunMinutes = clamp(takePercent(targetLongRunMinutes, percentOfLong), minMinutes, maxMinutes);
  return targetLongRunMinutes + sumBy(shortRunLimits, (limit) => Math.min(limit, shortRunMinutes));
}

function markRecoveryWeek(week: BaselineWeek): BaselineWeek {
  const isLoadingPhase = week.phase === 'base' || week.phase === 'build';
  return isLoadingPhase && week.week > 0 && week.week % RECOVERY_WEEK_INTERVAL === 0
    ? { ...week, isRecovery: true }
    : week;
}

/**
 * Grows a reference volume and the long run in equal steps from current fitness to the last peak week, applies the
 * phase factors, and holds every week within the growth caps.
 */
export function planWeeklyVolumes(calendarWeeks: readonly BaselineWeek[], limits: VolumeLimits): WeekVolume[] {
  const { race, targetLongRunMinutes } = limits;
  const weeks = calendarWeeks.map(markRecoveryWeek);
  const [firstLongRun, firstMinutes] = findStartingVolume(limits);
  const lastReference = Math.max(firstMinutes, (calculatePeakMinutes(limits) * 100) / PHASE_VOLUME_PERCENT.peak);

  const peakWeeks = weeks.filter(({ phase }) => phase === 'peak');
  const hasStepBacks =
    peakWeeks.length >= STEP_BACK.minPeakWeeks && targetLongRunMinutes >= STEP_BACK.minLongRunMinutes;
  const stepBackWeeks = hasStepBacks ? peakWeeks.filter((_, index) => (peakWeeks.length - index) % 2 === 0) : [];
  // The first week, and any week that began before the runner reported their fitness, stays at the starting level.
  const isStarting = ({ week, startDate }: BaselineWeek): boolean =>
    week <= 1 || startDate <= (race.reportedDate ?? '');
  const growthWeeks = weeks
    .filter((week) => !isStarting(week))
    .filter((week) => week.phase !== 'taper' && !week.isRecovery && !stepBackWeeks.includes(week));

  let reference = firstMinutes;
  let highestMinutes = 0;
  let highestLongRun = 0;
  return weeks.map((week, index) => {
    const phasePercent = PHASE_VOLUME_PERCENT[week.phase];
    const maxMinutes = isStarting(week) ? firstMinutes : takePercent(highestMinutes, MAX_WEEKLY_GROWTH_PERCENT);
    const progress = (growthWeeks.indexOf(week) + 1) / growthWeeks.length;
    let longLimit = highestLongRun || firstLongRun;

    if (progress > 0) {
      const plannedReference = firstMinutes + (lastReference - firstMinutes) * progress;
      const maxReference = Math.min((reference * MAX_WEEKLY_GROWTH_PERCENT) / 100, (maxMinutes * 100) / phasePercent);
      reference = Math.min(plannedReference, maxReference);
      const plannedLongRun = Math.round(firstLongRun + (targetLongRunMinutes - firstLongRun) * progress);
      longLimit = Math.min(plannedLongRun, longLimit + MAX_LONG_RUN_GROWTH_MINUTES);
    }

    let totalMinutes = Math.min(maxMinutes, Math.round((reference * phasePercent) / 100));
    if (week.isRecovery) {
      totalMinutes = takePercent(highestMinutes, RECOVERY_WEEK_PERCENT);
      longLimit = takePercent(longLimit, RECOVERY_WEEK_PERCENT);
    } else if (stepBackWeeks.includes(week)) {
      longLimit = takePercent(longLimit, STEP_BACK.percent);
    } else if (week.phase === 'taper') {
      totalMinutes = Math.min(totalMinutes, takePercent(highestMinutes, phasePercent));
      longLimit = takePercent(longLimit, phasePercent);
    }

    const volume = splitWeek(week, totalMinutes, longLimit, limits);
    highestMinutes = Math.max(highestMinutes, volume.longRunMinutes + sumMinutes(volume.shortRunMinutes));
    highestLongRun = Math.max(highestLongRun, volume.longRunMinutes);
    if (index < weeks.length - 1) return volume;
    return { ...volume, longRunMinutes: Math.max(MIN_RUN_MINUTES, takePercent(highestLongRun, LAST_LONG_RUN_PERCENT)) };
  });
}
