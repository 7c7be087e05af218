import type { RaceDetails, RaceDistance } from '@/api/schema.gen';

export const RACE_METERS: Readonly<Record<RaceDistance, number>> = {
  '5k': 5000,
  '10k': 10_000,
  half_marathon: 21_097.5,
  marathon: 42_195,
};

const RIEGEL_EXPONENT = 1.06;
// Most runners can hold their threshold pace for a race of about this length.
const TEMPO_METERS = 15_000;
const EASY_PERCENT_OF_MARATHON_PACE = 115;
// Slower than this is a walk, which needs no pace.
const SLOWEST_EASY_PACE_SECONDS = 570;

type RaceResult = NonNullable<RaceDetails['recentResult']>;

/** Seconds per kilometer. */
export interface TrainingPaces {
  easy?: number;
  tempo?: number;
  intervals?: number;
  race?: number;
}

/** Predicts the time for `meters` from `result` by Riegel's formula. */
export function predictRaceSeconds(result: RaceResult, meters: number): number {
  return Math.round(result.seconds * (meters / RACE_METERS[result.distance]) ** RIEGEL_EXPONENT);
}

/** Returns the paces that follow from a recent result. Without one there are none, and runs go by feel. */
export function calculateTrainingPaces({ distance, recentResult }: RaceDetails): TrainingPaces {
  if (!recentResult) return {};
  const predictPace = (meters: number): number =>
    Math.round((predictRaceSeconds(recentResult, meters) * 1000) / meters);
  const easy = Math.round((predictPace(RACE_METERS.marathon) * EASY_PERCENT_OF_MARATHON_PACE) / 100);
  return {
    ...(easy <= SLOWEST_EASY_PACE_SECONDS && { easy }),
    tempo: predictPace(TEMPO_METERS),
    intervals: predictPace(RACE_METERS['5k']),
    race: predictPace(RACE_METERS[distance]),
  };
}
