import type { EnduranceBlock, EnduranceIntervals } from '@/api/schema.gen';

const INTERVAL_ROUNDING_SECONDS = 5;
export const STANDARD_WARM_UP_MINUTES = 10;
export const STANDARD_COOL_DOWN_MINUTES = 5;

/** Returns the whole minutes of an interval session, with a recovery between each two repeats. */
export function calculateIntervalMinutes(intervals: EnduranceIntervals): number {
  const { warmUpMinutes, repeatCount, workSeconds, recoverySeconds, coolDownMinutes } = intervals;
  const repeatSeconds = repeatCount * workSeconds + (repeatCount - 1) * recoverySeconds;
  return Math.max(1, warmUpMinutes + Math.round(repeatSeconds / 60) + coolDownMinutes);
}

export function replaceIntervals(block: EnduranceBlock, intervals: EnduranceIntervals): EnduranceBlock {
  return { ...block, intervals, minutes: calculateIntervalMinutes(intervals) };
}

/**
 * Scales the warm-up and the cool-down, but not below their standard lengths. They hold the rest of the run's minutes,
 * which in the base phase is most of them.
 */
export function scaleEasyMinutes(intervals: EnduranceIntervals, percent: number): EnduranceIntervals {
  const scaleMinutes = (minutes: number, standardMinutes: number): number =>
    Math.max(Math.min(minutes, standardMinutes), Math.floor((minutes * percent) / 100));
  return {
    ...intervals,
    warmUpMinutes: scaleMinutes(intervals.warmUpMinutes, STANDARD_WARM_UP_MINUTES),
    coolDownMinutes: scaleMinutes(intervals.coolDownMinutes, STANDARD_COOL_DOWN_MINUTES),
  };
}

/** Scales continuous minutes, rounded down, and each repeat's length, to the nearest 5 s. Paces stay. */
export function scaleEndurance(block: EnduranceBlock, percent: number): EnduranceBlock {
  if (!block.intervals) return { ...block, minutes: Math.max(1, Math.floor((block.minutes * percent) / 100)) };
  const unitCount = Math.round((block.intervals.workSeconds * percent) / (100 * INTERVAL_ROUNDING_SECONDS));
  const workSeconds = Math.max(1, unitCount) * INTERVAL_ROUNDING_SECONDS;
  return replaceIntervals(block, { ...scaleEasyMinutes(block.intervals, percent), workSeconds });
}

export function isRun(block: EnduranceBlock | undefined): block is EnduranceBlock {
  return block !== undefined && block.kind !== 'cardio';
}
