import type { Experience, RaceDistance } from '@/api/schema.gen';

export interface Workout {
  readonly kind: 'intervals' | 'tempo' | 'race_pace';
  readonly repeatCount: number;
  readonly workSeconds: number;
  readonly recoverySeconds: number;
}

interface RaceProfile {
  readonly longestRunMinutes: Readonly<Record<Experience, number>>;
  readonly buildWorkout: Workout;
  readonly peakWorkout: Workout;
  /** The second quality session of an advanced runner's week. */
  readonly secondWorkout: Workout;
  readonly noviceMinWeeks: number;
  readonly noviceMinDays: number;
}

function defineWorkout(
  kind: Workout['kind'],
  repeatCount: number,
  workMinutes: number,
  recoveryMinutes: number,
): Workout {
  return { kind, repeatCount, workSeconds: workMinutes * 60, recoverySeconds: recoveryMinutes * 60 };
}

export const BASE_WORKOUT = defineWorkout('intervals', 6, 0.75, 1.5);
export const BASE_SECOND_WORKOUT = defineWorkout('tempo', 2, 6, 2);
const SPEED_WORKOUT = defineWorkout('intervals', 5, 3, 2);

export const RACE_PROFILES: Readonly<Record<RaceDistance, RaceProfile>> = {
  '5k': {
    longestRunMinutes: { novice: 40, intermediate: 60, advanced: 75 },
    buildWorkout: SPEED_WORKOUT,
    peakWorkout: defineWorkout('race_pace', 5, 4, 2),
    secondWorkout: defineWorkout('tempo', 2, 10, 2),
    noviceMinWeeks: 8,
    noviceMinDays: 2,
  },
  '10k': {
    longestRunMinutes: { novice: 60, intermediate: 80, advanced: 95 },
    buildWorkout: defineWorkout('tempo', 3, 8, 2),
    peakWorkout: defineWorkout('race_pace', 4, 6, 2),
    secondWorkout: SPEED_WORKOUT,
    noviceMinWeeks: 10,
    noviceMinDays: 2,
  },
  half_marathon: {
    longestRunMinutes: { novice: 100, intermediate: 120, advanced: 130 },
    buildWorkout: defineWorkout('tempo', 2, 12, 3),
    peakWorkout: defineWorkout('race_pace', 2, 20, 3),
    secondWorkout: SPEED_WORKOUT,
    noviceMinWeeks: 12,
    noviceMinDays: 3,
  },
  marathon: {
    longestRunMinutes: { novice: 170, intermediate: 180, advanced: 180 },
    buildWorkout: defineWorkout('tempo', 2, 15, 3),
    peakWorkout: defineWorkout('race_pace', 1, 60, 0),
    secondWorkout: SPEED_WORKOUT,
    noviceMinWeeks: 18,
    noviceMinDays: 4,
  },
};
