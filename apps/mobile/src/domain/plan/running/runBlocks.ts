import type { EnduranceBlock, EnduranceIntervals } from '@/api/schema.gen';

import { calculateIntervalMinutes, STANDARD_COOL_DOWN_MINUTES, STANDARD_WARM_UP_MINUTES } from '../endurance';
import type { TrainingPaces } from './paces';
import type { Workout } from './raceProfiles';

export const RUNNING_ID = 'running';

/** Seconds of running and of walking, one stage a week. */
const RUN_WALK_STAGES = [
  [60, 90],
  [120, 90],
  [180, 90],
  [300, 90],
  [480, 60],
  [600, 60],
] as const;
// A runner skips one stage for each such number of minutes in their longest recent run.
const MINUTES_PER_SKIPPED_STAGE = 8;
const RUN_WALK_WARM_UP_MINUTES = 3;
const MIN_WORK_SECONDS = 15;
const MIN_REPEAT_COUNT = 3;
const QUALITY_WARM_UP = { percentOfRun: 25, maxMinutes: STANDARD_WARM_UP_MINUTES };
const QUALITY_COOL_DOWN = { percentOfRun: 15, maxMinutes: STANDARD_COOL_DOWN_MINUTES };

type Repeats = Pick<EnduranceIntervals, 'repeatCount' | 'workSeconds' | 'recoverySeconds'>;
type RunWalkStage = (typeof RUN_WALK_STAGES)[number];

/** Rounds down to a length that is easy to read on a watch. */
function roundWorkSeconds(seconds: number): number {
  const unit = seconds >= 240 ? 60 : MIN_WORK_SECONDS;
  return Math.max(MIN_WORK_SECONDS, Math.floor(seconds / unit) * unit);
}

function calculateRepeatMinutes(repeats: Repeats): number {
  return calculateIntervalMinutes({ ...repeats, warmUpMinutes: 0, coolDownMinutes: 0 });
}

export function createContinuousRun(kind: 'easy' | 'long', minutes: number, paces: TrainingPaces): EnduranceBlock {
  return { exerciseId: RUNNING_ID, kind, minutes, ...(paces.easy && { paceSecondsPerKm: paces.easy }) };
}

/** Returns a novice's stage `weekIndex` weeks in, or undefined once they run continuously. */
export function findRunWalkStage(longestRunMinutes: number, weekIndex: number): RunWalkStage | undefined {
  const firstIndex = Math.min(RUN_WALK_STAGES.length - 1, Math.floor(longestRunMinutes / MINUTES_PER_SKIPPED_STAGE));
  return RUN_WALK_STAGES[firstIndex + weekIndex];
}

export function createRunWalk(minutes: number, [runSeconds, recoverySeconds]: RunWalkStage): EnduranceBlock {
  const warmUpMinutes = Math.min(RUN_WALK_WARM_UP_MINUTES, Math.floor(minutes / 4));
  const cycleSeconds = (minutes - warmUpMinutes) * 60 + recoverySeconds;
  const repeatCount = Math.max(1, Math.round(cycleSeconds / (runSeconds + recoverySeconds)));
  const workSeconds = roundWorkSeconds(Math.min(runSeconds, cycleSeconds / repeatCount - recoverySeconds));
  const repeats = { repeatCount, workSeconds, recoverySeconds };
  const coolDownMinutes = minutes - warmUpMinutes - calculateRepeatMinutes(repeats);
  return {
    exerciseId: RUNNING_ID,
    kind: 'run_walk',
    minutes,
    intervals: { ...repeats, warmUpMinutes, coolDownMinutes },
  };
}

/** Fits `workout` into `minutes` and `maxHardSeconds`: first with fewer repeats, then with shorter ones. */
export function createQualityRun(
  workout: Workout,
  minutes: number,
  maxHardSeconds: number,
  paces: TrainingPaces,
): EnduranceBlock {
  const reservedMinutes = [QUALITY_WARM_UP, QUALITY_COOL_DOWN].reduce(
    (total, { percentOfRun, maxMinutes }) => total + Math.min(maxMinutes, Math.ceil((minutes * percentOfRun) / 100)),
    0,
  );
  const { kind, recoverySeconds } = workout;
  const findLongestWork = (count: number): number =>
    Math.min(maxHardSeconds, (minutes - reservedMinutes) * 60 - (count - 1) * recoverySeconds) / count;

  let { repeatCount } = workout;
  while (repeatCount > MIN_REPEAT_COUNT && findLongestWork(repeatCount) < workout.workSeconds) repeatCount -= 1;
  while (repeatCount > 1 && findLongestWork(repeatCount) < Math.min(workout.workSeconds, recoverySeconds))
    repeatCount -= 1;
  const workSeconds = roundWorkSeconds(Math.min(workout.workSeconds, findLongestWork(repeatCount)));
  const repeats = { repeatCount, workSeconds, recoverySeconds };

  const easyMinutes = minutes - calculateRepeatMinutes(repeats);
  const warmUpMinutes = Math.ceil((easyMinutes * 3) / 5);
  const paceSecondsPerKm = kind === 'race_pace' ? paces.race : paces[kind];
  return {
    ...createContinuousRun('easy', minutes, paces),
    kind,
    intervals: {
      ...repeats,
      warmUpMinutes,
      coolDownMinutes: easyMinutes - warmUpMinutes,
      ...(paceSecondsPerKm && { paceSecondsPerKm }),
    },
  };
}
