import type { HealthMetric, HrvMethod, Sex } from '@/api/schema.gen';

interface AgeBand {
  /** The band lasts until the next band's `minAge`. */
  minAge: number;
  minimum: number;
  maximum: number;
}

type AgeBands = readonly [AgeBand, ...AgeBand[]];

export interface HealthNorms {
  sleepMinutes: AgeBands;
  restingHeartRate: Record<Sex, AgeBands>;
  vo2max: Record<Sex, AgeBands>;
  hrv: Record<HrvMethod, Record<Sex, AgeBands>>;
}

export interface TargetRange {
  basis: 'population' | 'baseline';
  minimum: number;
  maximum: number;
}

/** The half-width of a range around the user's own baseline. Other metrics use published ranges only. */
export const BASELINE_TOLERANCE_PERCENTS: Partial<Record<HealthMetric, number>> = {
  hrv: 10,
  distance_m: 25,
  active_kcal: 25,
};

interface TargetRangeInput {
  metric: HealthMetric;
  person: { sex: Sex; age: number } | null;
  hrvMethod: HrvMethod | undefined;
  baseline: number | null;
}

function findPopulationRange(norms: HealthNorms, { metric, person, hrvMethod }: TargetRangeInput): TargetRange | null {
  if (!person) return null;
  const bandsByMetric: Partial<Record<HealthMetric, AgeBands>> = {
    sleep_min: norms.sleepMinutes,
    rhr: norms.restingHeartRate[person.sex],
    vo2max: norms.vo2max[person.sex],
    hrv: hrvMethod && norms.hrv[hrvMethod][person.sex],
  };
  const bands = bandsByMetric[metric];
  if (!bands) return null;
  // An age outside the table takes the nearest band.
  const { minimum, maximum } = bands.filter(({ minAge }) => minAge <= person.age).at(-1) ?? bands[0];
  return { basis: 'population', minimum, maximum };
}

/** Lists the ranges that apply. The first is the target: a baseline precedes norms that are not from wearables. */
export function listTargetRanges(norms: HealthNorms, input: TargetRangeInput): TargetRange[] {
  const tolerancePercent = BASELINE_TOLERANCE_PERCENTS[input.metric];
  const baselineRange: TargetRange | null =
    tolerancePercent === undefined || input.baseline === null
      ? null
      : {
          basis: 'baseline',
          minimum: (input.baseline * (100 - tolerancePercent)) / 100,
          maximum: (input.baseline * (100 + tolerancePercent)) / 100,
        };
  return [baselineRange, findPopulationRange(norms, input)].filter((range) => range !== null);
}
